import type { Home, PlatformRooms } from '@/domain/home/home.typings';
import type { Census } from '@/domain/platform/platform.typings';

import { isSame } from '../wireValues';
import { getStableId, getUnit, ROWLESS_PREFIX } from './accessoryBuilder';
import { isRunning, isSameInfo, type Directory } from './directory';

export function readHome({ registries }: Directory): Omit<Home, 'id'> {
  const { location_name, latitude, longitude, time_zone } = registries.config;
  // A hub that was never told where it is reports 0, 0.
  const isLocated = latitude !== null && longitude !== null && (latitude !== 0 || longitude !== 0);
  return {
    name: location_name,
    location: isLocated ? { latitude, longitude } : null,
    timeZone: time_zone,
    temperatureUnit: getUnit(registries),
    canAdminister: registries.user.is_admin,
  };
}

export function readRooms({ registries, get }: Directory): PlatformRooms {
  const findSensor = (entityId: string | null) =>
    (entityId && get(getStableId(registries, entityId))?.id) || null;
  return {
    floors: registries.floors.map(({ floor_id, name, level }) => ({ id: floor_id, name, level })),
    rooms: registries.areas.map((area) => ({
      id: area.area_id,
      name: area.name,
      floorId: area.floor_id,
      temperatureSensorId: findSensor(area.temperature_entity_id),
      humiditySensorId: findSensor(area.humidity_entity_id),
    })),
  };
}

export function readCensus({ registries, list }: Directory): Census | null {
  if (!isRunning(registries)) return null;
  const ids = new Set(list().map(({ id }) => id));
  for (const { id } of registries.entities.values()) ids.add(id);
  return { ids, covers: (accessoryId) => !accessoryId.startsWith(ROWLESS_PREFIX) };
}

/** Whether listing the home, its rooms, accessories and census again would show nothing new. */
export function listsTheSame(before: Directory, after: Directory): boolean {
  const accessories = after.list();
  return (
    isRunning(before.registries) === isRunning(after.registries) &&
    before.registries.entities.size === after.registries.entities.size &&
    before.list().length === accessories.length &&
    isSame(readHome(before), readHome(after)) &&
    isSame(readRooms(before), readRooms(after)) &&
    accessories.every((accessory) => {
      const known = before.get(accessory.id);
      return known !== undefined && isSameInfo(known, accessory);
    })
  );
}
