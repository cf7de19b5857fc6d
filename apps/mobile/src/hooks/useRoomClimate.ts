import { useCallback, useMemo } from 'react';

import type { Accessory, AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { METRICS } from '@/domain/comfort/comfortBands';
import { canMeasure, readRoomClimate, type RoomClimate } from '@/domain/comfort/roomClimate';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

import { useAccessories } from './useAccessory';

const measures = (accessory: AccessoryInfo) =>
  METRICS.some((metric) => canMeasure(accessory, metric));

/** By room key. A room's entry keeps its identity while its readings hold. Keep `rooms` stable. */
export function useRoomClimates(rooms: readonly HomeRoom[]): Record<string, RoomClimate> {
  const settings = useHomeSettingsStore((state) => state.rooms);
  const ids = useMemo(
    () => rooms.flatMap((room) => room.accessories.filter(measures).map(({ id }) => id)),
    [rooms],
  );
  const select = useCallback(
    (_: unknown, getAccessory: (id: string) => Accessory | undefined) =>
      Object.fromEntries(
        rooms.map((room) => [room.key, readRoomClimate(room, getAccessory, settings[room.key])]),
      ),
    [rooms, settings],
  );
  return useAccessories(ids, select);
}

export function useRoomClimate(room: HomeRoom): RoomClimate {
  const rooms = useMemo(() => [room], [room]);
  return useRoomClimates(rooms)[room.key] as RoomClimate;
}
