import type { Accessory, AccessoryInfo, Metric } from '../accessory/accessory.typings';
import { isTray, type HomeRoom } from '../rooms/homeRooms';
import type { RoomSettings } from '../rooms/homeSettings';
import {
  AIR_METRICS,
  ASPECT_LEVELS,
  METRICS,
  rateReading,
  readMetric,
  type Aspect,
  type ComfortLevel,
} from './comfortBands';

export interface RoomReading {
  /** What was measured. */
  metric: Metric;
  /** In the app's units. */
  value: number;
  /** Against the room's own band. */
  level: ComfortLevel;
  /** The accessory that speaks for the room. */
  accessoryId: string;
}

/** A metric is absent where the room has no data. */
export type RoomClimate = Partial<Record<Metric, RoomReading>>;

/**
 * The accessories that may speak for a room, best first: the user's choice alone, else the hub's,
 * then sensors of the room's air, then thermostats.
 */
export function rankSensors(room: HomeRoom, metric: Metric, settings?: RoomSettings): string[] {
  if (isTray(room)) return [];
  const chosen = settings?.sensors?.[metric];
  if (chosen !== undefined && room.accessoryIds.includes(chosen)) return [chosen];

  const hubChoices: Partial<Record<Metric, string | null>> = {
    temp: room.platformRoom?.temperatureSensorId,
    humidity: room.platformRoom?.humiditySensorId,
  };
  const ambient = room.accessories.filter(({ kind, traits }) => kind === metric && traits.ambient);
  const thermostats = room.accessories.filter(
    (accessory) => accessory.type === 'climate' && canMeasure(accessory, metric),
  );
  const hubChoice = room.accessories.filter(({ id }) => id === hubChoices[metric]);
  return [...new Set([...hubChoice, ...ambient, ...thermostats].map(({ id }) => id))];
}

export function canMeasure({ type, kind }: AccessoryInfo, metric: Metric): boolean {
  return kind === metric || (type === 'climate' && (metric === 'temp' || metric === 'humidity'));
}

/** The one answer for a room's readings, on the map, in the overview and in 3D. */
export function readRoomClimate(
  room: HomeRoom,
  getAccessory: (id: string) => Accessory | undefined,
  settings?: RoomSettings,
): RoomClimate {
  const climate: RoomClimate = {};
  for (const metric of METRICS) {
    for (const accessoryId of rankSensors(room, metric, settings)) {
      const value = readMetric(getAccessory(accessoryId)?.state ?? {}, metric);
      if (value === undefined) continue;
      const level = rateReading(metric, value, settings?.band);
      climate[metric] = { metric, value, level, accessoryId };
      break;
    }
  }
  return climate;
}

/** A room's air is the worst of the air readings it has. */
export function pickReading(climate: RoomClimate, aspect: Aspect): RoomReading | undefined {
  if (aspect !== 'air') return climate[aspect];
  const rank = ({ level }: RoomReading) => ASPECT_LEVELS.air.indexOf(level);
  return AIR_METRICS.flatMap((metric) => climate[metric] ?? []).sort(
    (a, b) => rank(b) - rank(a),
  )[0];
}
