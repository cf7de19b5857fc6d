import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import { shapesPath } from '@/domain/geometry/svgPath';
import { groupBy } from '@/domain/plan/groupBy';

import { roundedOutline } from './glyphPen';
import type { PlanFloorsProps } from './PlanDrawing.typings';

const TRAY_RADIUS_M = 0.35;
const EDGE_M = 0.04;

const pathOf = ({ room, shapes }: RoomGeometry) =>
  room.kind === 'tray' ? roundedOutline(room.polygon, TRAY_RADIUS_M) : shapesPath(shapes);

/** Room floors, as one path for each colour. Rooms with no walls get a thin edge. */
export const PlanFloors = memo(function PlanFloors({ floor, colors, fills }: PlanFloorsProps) {
  const usual = { indoor: colors.floor, outdoor: colors.outdoor, tray: colors.tray };
  const byFill = groupBy(floor.rooms, ({ room }) => fills?.[room.id] ?? usual[room.kind]);
  const unwalled = floor.rooms.filter(({ room }) => room.kind !== 'indoor');
  return (
    <G>
      <Path d={shapesPath(floor.footprint)} fill={colors.floor} />
      {[...byFill].map(([fill, rooms]) => (
        <Path key={fill} d={rooms.map(pathOf).join('')} fill={fill} />
      ))}
      {unwalled.length > 0 && (
        <Path
          d={unwalled.map(pathOf).join('')}
          fill="none"
          stroke={colors.door}
          strokeOpacity={0.4}
          strokeWidth={EDGE_M}
          strokeLinejoin="round"
        />
      )}
    </G>
  );
});
