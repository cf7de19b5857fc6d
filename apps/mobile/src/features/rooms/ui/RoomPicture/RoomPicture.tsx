import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { padBounds } from '@/domain/geometry/bounds';
import { ringPath } from '@/domain/geometry/svgPath';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { isPlace } from '@/domain/rooms/roomOrder';
import { usePlan } from '@/hooks/useHome';
import { PLAN_COLORS, usePalette, useScheme } from '@/theme';
import { Icon } from '@/ui/Icon';

import { getFloorSketch } from '../../lib/floorSketch';
import { PICTURE_SIZE, TYPE_ICONS } from './RoomPicture.const';
import { styles } from './RoomPicture.styles';

/** The room picked out on its floor, or an icon for what is not drawn. */
export const RoomPicture = memo(function RoomPicture({ room }: { room: HomeRoom }) {
  const palette = usePalette();
  const colors = PLAN_COLORS[useScheme()];
  const { rooms } = usePlan();
  const { drawn } = room;
  const sketch = drawn && getFloorSketch(rooms, drawn.floorLevel);

  if (!drawn || !sketch) {
    const type = isPlace(room) ? undefined : room.accessories[0]?.type;
    return (
      <View style={[styles.icon, { backgroundColor: palette.inset }]}>
        <Icon name={type ? TYPE_ICONS[type] : 'floor-plan'} tone="muted" />
      </View>
    );
  }

  const line = Math.max(sketch.bounds.width, sketch.bounds.height) / PICTURE_SIZE;
  const { x, y, width, height } = padBounds(sketch.bounds, line);
  return (
    <View aria-hidden>
      <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox={`${x} ${y} ${width} ${height}`}>
        <Path
          d={sketch.path}
          fill={palette.inset}
          stroke={colors.furnitureLine}
          strokeWidth={line}
        />
        <Path d={ringPath(drawn.polygon)} fill={palette.accentWash} />
      </Svg>
    </View>
  );
});
