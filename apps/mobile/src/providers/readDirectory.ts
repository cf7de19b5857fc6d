import { replaceEqualDeep } from '@tanstack/react-query';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { PlatformRooms } from '@/domain/home/home.typings';
import type { Session } from '@/hooks/session';
import { useHomeInfoStore } from '@/store/homeStore';

/** Hands the states to the live mirror, and returns the rest. */
export async function readDirectory({
  platform,
  homeId,
  live,
}: Session): Promise<PlatformRooms & { accessories: AccessoryInfo[] }> {
  const [homes, rooms] = await Promise.all([platform.listHomes(), platform.listRooms(homeId)]);
  // Listed last and handed over at once, so that no change can slip in between.
  const accessories = await platform.listAccessories(homeId);
  live.replaceAll(accessories);

  const known = useHomeInfoStore.getState().home;
  const home = replaceEqualDeep(known, homes.find(({ id }) => id === homeId) ?? known);
  if (home !== known) void useHomeInfoStore.save({ home });

  return {
    ...rooms,
    accessories: accessories.map(({ id, name, type, kind, roomPlatformId, traits }) => {
      return { id, name, type, kind, roomPlatformId, traits };
    }),
  };
}
