import { View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { shapesPath } from '@/domain/geometry/svgPath';
import type { Point } from '@/domain/plan/plan.schema';
import { PLAN_COLORS, usePalette, useScheme } from '@/theme';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { PlanFloors, PlanFurniture, PlanOpenings, PlanWalls } from '@/ui/PlanDrawing';

import { styles } from '../Welcome.styles';
import { DARK_LAMP, LIT_LAMP, PICTURE_BOX, PICTURE_PLAN } from './Welcome-Picture.const';

const { x, y, width, height } = PICTURE_BOX;

function Lamp({ at, isOn }: { at: Point; isOn: boolean }) {
  const lamp: Accessory = {
    id: '',
    name: '',
    type: 'light',
    kind: 'light',
    roomPlatformId: null,
    traits: {},
    reachable: true,
    changedAt: null,
    state: { on: isOn },
  };
  const left = `${((at.x - x) / width) * 100}%` as const;
  const top = `${((at.y - y) / height) * 100}%` as const;
  return (
    <View style={[styles.lamp, { left, top }]}>
      <AccessoryBadge accessory={lamp} />
    </View>
  );
}

/** A small flat with one lamp lit, drawn as the map draws. */
export function WelcomePicture() {
  const floor = deriveFloor(PICTURE_PLAN, 0);
  const colors = PLAN_COLORS[useScheme()];
  const { lamp } = usePalette();
  return (
    <View aria-hidden style={styles.half}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <Defs>
          <RadialGradient
            id="welcome"
            gradientUnits="userSpaceOnUse"
            cx={LIT_LAMP.x}
            cy={LIT_LAMP.y}
            r={4}
          >
            <Stop offset={0} stopColor={lamp} stopOpacity={0.7} />
            <Stop offset={1} stopColor={lamp} stopOpacity={0.05} />
          </RadialGradient>
        </Defs>
        <PlanFloors floor={floor} colors={colors} />
        <PlanFurniture floor={floor} colors={colors} />
        <Path d={shapesPath(floor.rooms[0]?.shapes ?? [])} fill="url(#welcome)" />
        <PlanWalls floor={floor} colors={colors} />
        <PlanOpenings floor={floor} colors={colors} />
      </Svg>
      <Lamp at={LIT_LAMP} isOn />
      <Lamp at={DARK_LAMP} isOn={false} />
    </View>
  );
}
