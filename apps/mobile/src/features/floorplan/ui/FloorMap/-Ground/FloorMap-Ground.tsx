import { memo, useMemo } from 'react';

import { pickReading } from '@/domain/comfort/roomClimate';
import type { FloorGeometry } from '@/domain/geometry/geometry.typings';
import { isTray } from '@/domain/rooms/homeRooms';
import { useHomeRooms } from '@/hooks/useHome';
import { useRoomClimates } from '@/hooks/useRoomClimate';
import { useMapStore } from '@/store/mapStore';
import { COMFORT_COLORS, PLAN_COLORS, useScheme } from '@/theme';
import { Later } from '@/ui/Later';
import { PlanFloors, PlanFurniture } from '@/ui/PlanDrawing';
import { ViewportSvg, type Frame } from '@/ui/Viewport';

/** Below this many points per metre, furniture is only noise. */
const FURNITURE_SCALE = 14;

function TintedFloors({ floor }: { floor: FloorGeometry }) {
  const scheme = useScheme();
  const aspect = useMapStore((state) => state.aspect);
  const { byDrawnId } = useHomeRooms();
  const rooms = useMemo(
    () =>
      floor.rooms
        .flatMap(({ room }) => byDrawnId.get(room.id) ?? [])
        .filter((room) => !isTray(room)),
    [floor, byDrawnId],
  );
  const climates = useRoomClimates(rooms);
  const fills = rooms.map(({ key, drawn }) => {
    const level = pickReading(climates[key] ?? {}, aspect)?.level ?? 'noData';
    return [drawn?.id, COMFORT_COLORS[scheme][level]];
  });
  return (
    <PlanFloors floor={floor} colors={PLAN_COLORS[scheme]} fills={Object.fromEntries(fills)} />
  );
}

interface FloorMapGroundProps {
  frame: Frame;
  floor: FloorGeometry;
  isTinted: boolean;
}

/** Floors and furniture, or floors tinted by their rooms' readings. */
export const FloorMapGround = memo(function FloorMapGround(props: FloorMapGroundProps) {
  const { frame, floor, isTinted } = props;
  const colors = PLAN_COLORS[useScheme()];
  return (
    <ViewportSvg frame={frame}>
      {isTinted ? <TintedFloors floor={floor} /> : <PlanFloors floor={floor} colors={colors} />}
      {!isTinted && frame.scale >= FURNITURE_SCALE && (
        <Later>
          <PlanFurniture floor={floor} colors={colors} />
        </Later>
      )}
    </ViewportSvg>
  );
});
