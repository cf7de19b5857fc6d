import { useMemo, type ReactNode } from 'react';

import type { Home } from '@/domain/home/home.typings';
import { gatherHomeRooms } from '@/domain/rooms/homeRooms';
import { createFormat } from '@/hooks/format/createFormat';
import {
  DirectoryContext,
  FormatContext,
  HomeContext,
  HomeRoomsContext,
  type Directory,
} from '@/hooks/homeModel';
import { usePlan } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useHomeInfoStore } from '@/store/homeStore';

import { readDirectory } from './readDirectory';

function useKnownHome(): Home {
  const { homeId } = useSession();
  const { timeZone } = useServices().locale;
  const { home, ownLocation } = useHomeInfoStore();
  return useMemo(
    () => ({
      id: homeId,
      name: '',
      timeZone,
      temperatureUnit: 'C',
      canAdminister: false,
      ...home,
      location: ownLocation ?? home?.location ?? null,
    }),
    [homeId, timeZone, home, ownLocation],
  );
}

function useDirectoryQuery(): Directory {
  const { data, isError } = usePlatformQuery(['directory'], readDirectory, { staleTime: Infinity });
  const hasFailed = isError && !data;
  return useMemo(() => {
    const lists = data ?? { floors: [], rooms: [], accessories: [] };
    const byId = new Map(lists.accessories.map((accessory) => [accessory.id, accessory]));
    const unready = hasFailed ? 'failed' : 'loading';
    return { ...lists, byId, status: data ? 'ready' : unready };
  }, [data, hasFailed]);
}

/** Works out once, for every screen, what the home has and which room each thing is in. */
export function HomeModelProvider({ children }: { children: ReactNode }) {
  const home = useKnownHome();
  const directory = useDirectoryQuery();
  const { rooms, placements } = usePlan();
  const homeRooms = useMemo(
    () => gatherHomeRooms({ rooms, placements }, directory, directory.accessories),
    [rooms, placements, directory],
  );

  const language = useLanguage();
  const { uses24Hours } = useServices().locale;
  const { temperatureUnit: unit, timeZone } = home;
  const format = useMemo(
    () => createFormat({ language, unit, timeZone, uses24Hours }),
    [language, unit, timeZone, uses24Hours],
  );

  return (
    <HomeContext value={home}>
      <DirectoryContext value={directory}>
        <HomeRoomsContext value={homeRooms}>
          <FormatContext value={format}>{children}</FormatContext>
        </HomeRoomsContext>
      </DirectoryContext>
    </HomeContext>
  );
}
