import { useCallback, useMemo } from 'react';

import type { AccessoryInfo, Metric, Range } from '@/domain/accessory/accessory.typings';
import { readMetric } from '@/domain/comfort/comfortBands';
import { rankSensors } from '@/domain/comfort/roomClimate';
import type { SeriesKey } from '@/domain/history/history.typings';
import { listSeriesKeys } from '@/domain/history/samples';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import type { RoomSettings } from '@/domain/rooms/homeSettings';
import type { Select } from '@/hooks/live/watchSelection';
import { useAccessories } from '@/hooks/useAccessory';
import { useHomeRooms } from '@/hooks/useHome';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

export interface Sensor extends SeriesKey {
  /** The accessory's. */
  name: string;
  /** Absent for one in no room. */
  roomName?: string;
  /** The room's own band. Null for what is not indoor air, which is not rated. */
  band?: Range | null;
  /** A thermostat, which may or may not report this metric. */
  isThermostat: boolean;
}

function listSensors(accessory: AccessoryInfo, room?: HomeRoom, settings?: RoomSettings): Sensor[] {
  const isThermostat = accessory.type === 'climate';
  const isRated = (metric: Metric) =>
    room
      ? room.drawn?.kind !== 'outdoor' &&
        (accessory.traits.ambient ||
          isThermostat ||
          rankSensors(room, metric, settings).includes(accessory.id))
      : accessory.traits.ambient;
  return listSeriesKeys([accessory]).map((key) => ({
    ...key,
    name: accessory.name,
    roomName: room?.name,
    band: isRated(key.metric) ? settings?.band : null,
    isThermostat,
  }));
}

/** Everything that can be charted, room by room, with what is not a room's air last. */
export function useSensors(): Sensor[] {
  const { rooms, roomless } = useHomeRooms();
  const settings = useHomeSettingsStore();
  const all = useMemo(
    () =>
      [
        ...rooms.flatMap((room) =>
          room.accessories.flatMap((each) => listSensors(each, room, settings.rooms[room.key])),
        ),
        ...roomless.flatMap((each) => listSensors(each)),
      ]
        .filter(({ accessoryId }) => !settings.accessories[accessoryId]?.hidden)
        .sort((a, b) => Number(a.band === null) - Number(b.band === null)),
    [rooms, roomless, settings],
  );

  const ids = useMemo(
    () => all.filter(({ isThermostat }) => isThermostat).map(({ accessoryId }) => accessoryId),
    [all],
  );
  const select = useCallback<Select<Sensor[]>>(
    (_, get) =>
      all.filter(({ accessoryId, metric, isThermostat }) => {
        const thermostat = isThermostat && get(accessoryId);
        if (!thermostat) return true;
        if (!thermostat.reachable) return metric === 'temp';
        return readMetric(thermostat.state, metric) !== undefined;
      }),
    [all],
  );
  return useAccessories(ids, select);
}
