import { View } from 'react-native';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Point } from '@/domain/plan/plan.schema';
import { usePalette } from '@/theme';
import { getAccessoryIcon } from '@/ui/AccessoryBadge';
import { Icon } from '@/ui/Icon';

import { styles } from '../placement.styles';

interface DeviceDotProps {
  /** Only what it is shows here, never its state. */
  accessory: AccessoryInfo;
  /** Chosen, or being dragged. */
  isInHand?: boolean;
  /** Floats it, centred on this point of its parent. */
  at?: Point;
  /** For end-to-end tests. */
  testID?: string;
}

export function DeviceDot({ accessory, isInHand, at, testID }: DeviceDotProps) {
  const palette = usePalette();
  const look = isInHand
    ? { backgroundColor: palette.button, borderColor: palette.button }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <View
      testID={testID}
      style={[styles.dot, look, at && [styles.floating, { left: at.x, top: at.y }]]}
    >
      <Icon
        name={getAccessoryIcon(accessory)}
        size={20}
        color={isInHand ? palette.onButton : palette.text}
      />
    </View>
  );
}
