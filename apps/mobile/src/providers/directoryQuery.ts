import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { MOST_ACCESSORIES } from '@/domain/home/limits';
import type { Directory } from '@/hooks/homeModel';
import type { Session } from '@/hooks/session';
import { useHomeInfoStore } from '@/store/homeStore';

type Lists = Omit<Directory, 'status' | 'byId'>;

export const NO_LISTS: Lists = { floors: [], rooms: [], accessories: [] };

function dropState({ id, name, type, kind, roomPlatformId, traits }: AccessoryInfo): AccessoryInfo {
  return { id, name, type, kind, roomPlatformId, traits };
}

/** Hands the states to the live mirror, and returns the rest. */
async function readDirectory({ platform, homeId, live }: Session): Promise<Lists> {
  const [homes, rooms] = await Promise.all([platform.listHomes(), platform.listRooms(homeId)]);
  // Listed last and handed over at once, so that no change can slip in between.
  const accessories = await platform.listAccessories(homeId);
  const isTooLarge = accessories.length > MOST_ACCESSORIES;
  live.replaceAll(isTooLarge ? [] : accessories);

  const known = useHomeInfoStore.getState().home;
  const home = replaceEqualDeep(known, homes.find(({ id }) => id === homeId) ?? known);
  if (home !== known) void useHomeInfoStore.save({ home });

  if (isTooLarge) return { ...NO_LISTS, refusedCount: accessories.length };
  return { ...rooms, accessories: accessories.map(dropState) };
}

export const getDirectoryQuery = (session: Session) =>
  queryOptions({
    queryKey: [session.id, 'directory'],
    queryFn: () => readDirectory(session),
    staleTime: Infinity,
  });
