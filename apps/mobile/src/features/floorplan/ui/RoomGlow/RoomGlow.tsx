import { memo, useCallback, useMemo } from 'react';
import { G } from 'react-native-svg';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isCounted } from '@/domain/accessory/accessoryRules';
import { intersectBounds } from '@/domain/geometry/bounds';
import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import { shapesPath } from '@/domain/geometry/svgPath';
import type { Placement } from '@/domain/plan/plan.schema';
import { useDirectory } from '@/hooks/useHome';
import { ViewportSvg, type Frame } from '@/ui/Viewport';

import { listGlows } from '../../lib/roomGlows';
import { useShownAccessories } from '../../lib/useShownAccessories';
import { RoomGlowPool } from './-Pool';

/** A room smaller than this on screen, in square points, gets one glow for all its lamps. */
const SMALL_ROOM = 100 * 100;

interface RoomGlowProps {
  frame: Frame;
  shape: RoomGeometry;
  placements: Placement[];
}

/** Each lamp fills the room's own shape, so no light leaks. A change redraws this room alone. */
export const RoomGlow = memo(function RoomGlow({ frame, shape, placements }: RoomGlowProps) {
  const { byId } = useDirectory();
  const { ids, spots } = useMemo(() => {
    const lamps = placements.filter(({ accessoryId }) => {
      const accessory = byId.get(accessoryId);
      return accessory?.type === 'light' && isCounted(accessory);
    });
    const own = new Map(lamps.map((spot) => [spot.accessoryId, spot]));
    return { spots: own, ids: [...own.keys()] };
  }, [placements, byId]);

  const isSmall = ids.length > 2 && shape.area * frame.scale ** 2 < SMALL_ROOM;
  const middle = isSmall ? shape.centre : undefined;
  const select = useCallback(
    (lamps: Accessory[]) => listGlows(lamps, spots, middle),
    [spots, middle],
  );
  const glows = useShownAccessories(ids, select);
  if (glows.length === 0) return null;

  const path = shapesPath(shape.shapes);
  return (
    <ViewportSvg frame={{ ...frame, window: intersectBounds(frame.window, shape.bounds) }}>
      <G fillOpacity={1 / Math.sqrt(Math.max(1, glows.length / 2))}>
        {glows.map(({ lampId, ...glow }) => (
          <RoomGlowPool key={lampId} path={path} {...glow} />
        ))}
      </G>
    </ViewportSvg>
  );
});
