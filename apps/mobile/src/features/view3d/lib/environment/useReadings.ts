import { useMemo } from 'react';

import { pickReading } from '@/domain/comfort/roomClimate';
import { useHomeRooms } from '@/hooks/useHome';
import { useRoomClimates } from '@/hooks/useRoomClimate';
import { useMapStore } from '@/store/mapStore';

import type { Storey } from '../mesh/mesh.typings';
import type { RoomReadings } from './readings';

/** What the rooms of some storeys are tinted by. */
export function useReadings(storeys: readonly Storey[]): RoomReadings {
  const { byDrawnId } = useHomeRooms();
  const aspect = useMapStore((state) => state.aspect);
  const rooms = useMemo(
    () =>
      storeys.flatMap(({ geometry }) =>
        geometry.rooms.flatMap(({ room }) => byDrawnId.get(room.id) ?? []),
      ),
    [storeys, byDrawnId],
  );
  const climates = useRoomClimates(rooms);
  return useMemo(
    () =>
      Object.fromEntries(
        rooms.map(({ key, drawn }) => [drawn?.id, pickReading(climates[key] ?? {}, aspect)]),
      ),
    [rooms, climates, aspect],
  );
}
