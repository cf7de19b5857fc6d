import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { searchRooms } from '@/domain/geometry/findRoomAt';
import type { Bounds, RoomGeometry } from '@/domain/geometry/geometry.typings';
import { isInShapes } from '@/domain/geometry/polygon';
import { PLAN_COLORS, TYPE, useScheme } from '@/theme';

import { PlanFloors, PlanFurniture, PlanOpenings, PlanWalls } from '../../PlanDrawing';
import { Text } from '../../Text';
import { toLayer, ViewportSvg, type Frame } from '../../Viewport';
import { styles } from '../PlanCanvas.styles';
import type { PlanCanvasProps } from '../PlanCanvas.typings';

const CLOSEST_LINES_PT = 10;
const NARROWEST_NAME_PT = 44;
const NAME_FROM_WALL_M = 0.45;

type DrawingProps = Pick<PlanCanvasProps, 'floor' | 'below' | 'gridSize' | 'fills'> & {
  frame: Frame;
};

/** Lines thin out as the view zooms away. */
function drawGrid({ x, y, width, height }: Bounds, gridSize: number, scale: number): string {
  const step =
    gridSize * 2 ** Math.max(0, Math.ceil(Math.log2(CLOSEST_LINES_PT / (gridSize * scale))));
  const linesOver = (from: number, length: number) =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_, index) => (Math.ceil(from / step) + index) * step,
    );
  return [
    ...linesOver(x, width).map((at) => `M${at} ${y}v${height}`),
    ...linesOver(y, height).map((at) => `M${x} ${at}h${width}`),
  ].join('');
}

/** At the bottom of a room, clear of its devices, unless its shape has no floor there. */
function findNameSpot({ bounds, centre, shapes }: RoomGeometry) {
  const low = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height - NAME_FROM_WALL_M };
  const hasFloor = [-0.3, 0.3].every((share) =>
    isInShapes({ ...low, x: low.x + bounds.width * share }, shapes),
  );
  return hasFloor ? low : centre;
}

export const PlanCanvasDrawing = memo(function PlanCanvasDrawing(props: DrawingProps) {
  const { frame, floor, below, gridSize, fills } = props;
  const colors = PLAN_COLORS[useScheme()];
  const { window, scale } = frame;
  const named = searchRooms(floor.rooms)(window).filter(
    ({ bounds, area }) => area > 0 && bounds.width * scale >= NARROWEST_NAME_PT,
  );
  return (
    <>
      <ViewportSvg frame={frame}>
        <PlanFloors floor={floor} colors={colors} fills={fills} />
        {gridSize !== undefined && (
          <Path
            d={drawGrid(window, gridSize, scale)}
            stroke={colors.door}
            strokeOpacity={0.2}
            strokeWidth={1 / scale}
          />
        )}
        {below && (
          <G opacity={0.18}>
            <PlanWalls floor={below} colors={colors} />
          </G>
        )}
        <PlanFurniture floor={floor} colors={colors} />
        <PlanWalls floor={floor} colors={colors} />
        <PlanOpenings floor={floor} colors={colors} />
      </ViewportSvg>
      {named.map((geometry) => {
        const width = geometry.bounds.width * scale - 8;
        const at = toLayer(frame, findNameSpot(geometry));
        const place = { width, left: at.x - width / 2, top: at.y - TYPE.tag.lineHeight / 2 };
        return (
          <Text key={geometry.room.id} variant="tag" numberOfLines={1} style={[styles.name, place]}>
            {geometry.room.name}
          </Text>
        );
      })}
    </>
  );
});
