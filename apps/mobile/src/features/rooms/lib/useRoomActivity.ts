import { keepPreviousData } from '@tanstack/react-query';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { METRICS } from '@/domain/comfort/comfortBands';
import type { ActivityEntry } from '@/domain/history/history.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { DAY, SECOND } from '@/domain/time';
import { useAccessories } from '@/hooks/useAccessory';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';

/** A hub writes its logbook a few seconds after the change. */
const RECORDING_MS = 10 * SECOND;
const RETRY_MS = 3 * SECOND;

const hasActivity = ({ kind }: Accessory) =>
  kind !== 'battery' && !METRICS.some((metric) => metric === kind);

/** Rounded up, so that a burst of changes is one request. */
function findLastChange(accessories: Accessory[]): number {
  const times = accessories.filter(hasActivity).map(({ changedAt }) => changedAt ?? 0);
  return Math.ceil(Math.max(0, ...times) / SECOND) * SECOND;
}

/** The last day's changes in a room, oldest first. Undefined until the platform has answered. */
export function useRoomActivity({ key, accessoryIds }: HomeRoom): ActivityEntry[] | undefined {
  const changedAt = useAccessories(accessoryIds, findLastChange);
  return usePlatformQuery<ActivityEntry[]>(
    ['history', 'activity', key, accessoryIds.length, changedAt],
    ({ platform }) =>
      platform.listActivity(accessoryIds, { from: Date.now() - DAY, to: Date.now() + SECOND }),
    {
      gcTime: RECORDING_MS,
      placeholderData: keepPreviousData,
      refetchInterval: () => Math.abs(Date.now() - changedAt) < RECORDING_MS && RETRY_MS,
    },
  ).data;
}
