import { useCallback, useMemo, useState } from 'react';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import {
  findDevices,
  listComfortDevices,
  listDiscomforts,
  type Finding,
} from '@/domain/rooms/findings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useAccessories } from '@/hooks/useAccessory';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useRoomClimates } from '@/hooks/useRoomClimate';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

export type Filter = Finding | 'hidden';

export interface Findings {
  /** The accessories behind each answer. `open` includes the unlocked ones. */
  ids: Record<Filter | 'unlocked', string[]>;
  /** The rooms that are out of comfort. */
  uneasyRooms: HomeRoom[];
}

const getIds = (accessories: { id: string }[]) => accessories.map(({ id }) => id);

/** The whole home's answers. With `isWanted` false it watches nothing, and finds nothing. */
export function useFindings(isWanted = true): Findings {
  const directory = useDirectory();
  const homeRooms = useHomeRooms();
  const settings = useHomeSettingsStore((state) => state.accessories);
  const rooms = useMemo(() => (isWanted ? homeRooms.rooms : []), [isWanted, homeRooms]);
  const ids = useMemo(() => (isWanted ? getIds(directory.accessories) : []), [isWanted, directory]);

  const select = useCallback(
    (accessories: Accessory[]) => {
      const { on, open, unlocked, silent, battery } = findDevices(accessories, settings);
      return {
        on: getIds(on),
        open: getIds([...open, ...unlocked]),
        unlocked: getIds(unlocked),
        silent: getIds(silent),
        battery: getIds(battery),
        hidden: getIds(accessories.filter(({ id }) => settings[id]?.hidden)),
      };
    },
    [settings],
  );
  const devices = useAccessories(ids, select);
  const climates = useRoomClimates(rooms);

  return useMemo(() => {
    const getClimate = ({ key }: HomeRoom) => climates[key] ?? {};
    const uneasyRooms = rooms.filter((room) => listDiscomforts(room, getClimate(room)).length > 0);
    const comfort = uneasyRooms.flatMap((room) => listComfortDevices(room, getClimate(room)));
    return { ids: { ...devices, comfort }, uneasyRooms };
  }, [devices, rooms, climates]);
}

/** What a filter shows. Whatever is put right stays listed, so that nothing moves under a finger. */
export function useFilteredIds(filter: Filter | null): ReadonlySet<string> | null {
  const { ids } = useFindings(filter !== null);
  const [seen, setSeen] = useState({ filter, ids: new Set<string>() });
  const present = filter ? ids[filter] : [];
  if (seen.filter !== filter) setSeen({ filter, ids: new Set(present) });
  else if (present.some((id) => !seen.ids.has(id))) {
    setSeen({ filter, ids: new Set([...seen.ids, ...present]) });
  }
  return filter && seen.ids;
}
