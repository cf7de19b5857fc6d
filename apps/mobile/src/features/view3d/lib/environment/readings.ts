import type { Accessory, Metric } from '@/domain/accessory/accessory.typings';
import { getAspect, METRICS, type Aspect } from '@/domain/comfort/comfortBands';
import { rankSensors, readRoomClimate, type RoomReading } from '@/domain/comfort/roomClimate';
import type { SeriesKey } from '@/domain/history/history.typings';
import type { Trend } from '@/domain/history/seriesValues';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import type { RoomSettings } from '@/domain/rooms/homeSettings';

export interface ShownReading extends RoomReading {
  /** Over the hour before. Null if too little is known. */
  trend: Trend | null;
}

/** By the id of the drawn room. Absent where there is no data. */
export type RoomReadings = Readonly<Record<string, ShownReading | undefined>>;

/** Every series that may speak for a room on one aspect. */
export function listRoomSeries(room: HomeRoom, aspect: Aspect, settings?: RoomSettings) {
  return METRICS.filter((metric) => getAspect(metric) === aspect).flatMap((metric) =>
    rankSensors(room, metric, settings).map((accessoryId): SeriesKey => ({ accessoryId, metric })),
  );
}

/** A room's climate from recorded values, by the same rules as its live one. */
export function readPastClimate(
  room: HomeRoom,
  getValue: (key: SeriesKey) => number | null,
  settings?: RoomSettings,
) {
  function recall(accessoryId: string): Accessory | undefined {
    const info = room.accessories.find(({ id }) => id === accessoryId);
    const read = (metric: Metric) => getValue({ accessoryId, metric }) ?? undefined;
    const state = {
      currentTemp: read('temp'),
      humidity: read('humidity'),
      aqi: read('aqi'),
      co2: read('co2'),
      pm25: read('pm25'),
    };
    return info && { ...info, state, reachable: true, changedAt: null };
  }
  return readRoomClimate(room, recall, settings);
}
