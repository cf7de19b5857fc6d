import { memo } from 'react';
import { Path } from 'react-native-svg';

import type { FloorGeometry, RoomGeometry } from '@/domain/geometry/geometry.typings';
import { shapesPath } from '@/domain/geometry/svgPath';
import { PLAN_COLORS, useScheme } from '@/theme';
import { PlanOpenings, PlanWalls } from '@/ui/PlanDrawing';
import { ViewportSvg, type Frame } from '@/ui/Viewport';

import { useOpeningStatuses } from '../../../lib/useOpeningStatuses';

const OUTLINE_WIDTH = 3;

function LiveOpenings({ floor }: { floor: FloorGeometry }) {
  const colors = PLAN_COLORS[useScheme()];
  return <PlanOpenings floor={floor} colors={colors} statuses={useOpeningStatuses(floor)} />;
}

interface FloorMapWallsProps {
  frame: Frame;
  floor: FloorGeometry;
  openShape: RoomGeometry | undefined;
}

/** Walls, doors and windows, and the outline of the open room. */
export const FloorMapWalls = memo(function FloorMapWalls(props: FloorMapWallsProps) {
  const { frame, floor, openShape } = props;
  const colors = PLAN_COLORS[useScheme()];
  return (
    <ViewportSvg frame={frame}>
      <PlanWalls floor={floor} colors={colors} />
      {openShape && (
        <Path
          d={shapesPath(openShape.shapes)}
          fill="none"
          stroke={colors.selection}
          strokeWidth={OUTLINE_WIDTH / frame.scale}
          strokeLinejoin="round"
        />
      )}
      <LiveOpenings floor={floor} />
    </ViewportSvg>
  );
});
