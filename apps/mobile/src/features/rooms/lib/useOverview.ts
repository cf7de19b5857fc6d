import { useMemo } from 'react';

import { groupBy } from '@/domain/plan/groupBy';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { isPlace } from '@/domain/rooms/roomOrder';
import { createHomeSearch } from '@/domain/rooms/searchHome';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, usePlan } from '@/hooks/useHome';

import type { CardModel, OverviewSection } from './overviewLines';
import { useFilteredIds, type Filter } from './useFindings';
import { useOrderedRooms } from './useOrderedRooms';

function useCards(query: string, filter: Filter | null): CardModel[] {
  const rooms = useOrderedRooms();
  const search = useMemo(() => createHomeSearch(rooms), [rooms]);
  const filtered = useFilteredIds(filter);

  return useMemo(() => {
    const matches = query === '' ? null : search(query);
    const isPicked = (id: string) =>
      (matches?.accessoryIds.has(id) ?? true) && (filtered?.has(id) ?? true);
    return rooms.flatMap<CardModel>((room) => {
      if (!filtered && (matches?.roomKeys.has(room.key) ?? true)) return { room, pickedIds: null };
      const pickedIds = room.accessoryIds.filter(isPicked);
      return pickedIds.length > 0 ? { room, pickedIds } : [];
    });
  }, [rooms, search, query, filtered]);
}

function getSectionKey(room: HomeRoom) {
  return isPlace(room) ? (room.floorLevel ?? 'otherRooms') : 'roomless';
}

/** The cards that match a search and a filter, by floor. */
export function useOverview(query: string, filter: Filter | null): OverviewSection[] {
  const { t, floorName } = useFormat();
  const cards = useCards(query, filter);
  const rooms = useOrderedRooms();
  const drawnFloors = usePlan().floors;
  const platformFloors = useDirectory().floors;

  return useMemo(() => {
    const hasPlaces = rooms.some(isPlace);
    const isDivided = new Set(rooms.map(getSectionKey)).size > 1;
    const describe = (key: ReturnType<typeof getSectionKey>) => {
      if (!hasPlaces) return { title: t('rooms.byType'), caption: t('rooms.byTypeHint') };
      if (!isDivided) return { title: null };
      if (typeof key === 'string') return { title: t(`rooms.${key}`) };
      const floor = [...drawnFloors, ...platformFloors].find(({ level }) => level === key);
      return { title: floorName({ level: key, name: floor?.name ?? null }) };
    };
    return [...groupBy(cards, ({ room }) => getSectionKey(room))].map(([key, members]) => ({
      key: `section-${key}`,
      cards: members,
      ...describe(key),
    }));
  }, [cards, rooms, drawnFloors, platformFloors, t, floorName]);
}
