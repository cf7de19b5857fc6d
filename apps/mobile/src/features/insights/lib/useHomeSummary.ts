import { useMemo } from 'react';

import { isCounted } from '@/domain/accessory/accessoryRules';
import { listSeriesKeys } from '@/domain/history/samples';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useSeries } from '@/hooks/useSeries';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

import { MOST_SUMMARISED, summariseHome, type HomeSummary } from './summariseHome';

const selectAll = (accessories: LiveAccessory[]) => accessories;

/** Leaves out what the user has hidden, and groups and settings. Empty, at no cost, unless wanted. */
export function useHomeSummary(isWanted: boolean): HomeSummary {
  const format = useFormat();
  const { rooms, roomless, byAccessoryId } = useHomeRooms();
  const settings = useHomeSettingsStore((state) => state.accessories);
  const { ids, keys, leftOut } = useMemo(() => {
    const offered = [...rooms.flatMap((room) => room.accessories), ...roomless].filter(
      (accessory) => isCounted(accessory) && !settings[accessory.id]?.hidden,
    );
    const taken = isWanted ? offered.slice(0, MOST_SUMMARISED) : [];
    return {
      ids: taken.map(({ id }) => id),
      keys: listSeriesKeys(taken),
      leftOut: offered.length - taken.length,
    };
  }, [isWanted, rooms, roomless, settings]);
  const accessories = useAccessories(ids, selectAll);
  const { series } = useSeries(keys, '24h');

  return useMemo(() => {
    const getRoomName = (id: string) => byAccessoryId.get(id)?.name;
    return summariseHome({ accessories, leftOut, series, getRoomName }, format);
  }, [accessories, leftOut, series, byAccessoryId, format]);
}
