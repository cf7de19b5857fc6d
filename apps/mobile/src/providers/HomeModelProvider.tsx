import { useQuery } from '@tanstack/react-query';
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
import { useServices } from '@/hooks/useServices';
import { useLink, useSession } from '@/hooks/useSession';
import { useHomeInfoStore } from '@/store/homeStore';

import { getDirectoryQuery, NO_LISTS } from './directoryQuery';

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
  const enabled = useLink() === 'live';
  const { data, isError } = useQuery({ ...getDirectoryQuery(useSession()), enabled });
  const hasFailed = data ? data.refusedCount !== undefined : isError;
  return useMemo(() => {
    const lists = data ?? NO_LISTS;
    const byId = new Map(lists.accessories.map((accessory) => [accessory.id, accessory]));
    const status = data ? 'ready' : 'loading';
    return { ...lists, byId, status: hasFailed ? 'failed' : status };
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
