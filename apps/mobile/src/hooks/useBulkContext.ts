import { useMemo } from 'react';

import type { BulkContext } from '@/domain/accessory/turnOffAll';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

import { usePlan } from './useHome';

/** What decides whether an accessory joins a bulk action. */
export function useBulkContext(): Omit<BulkContext, 'types'> {
  const settings = useHomeSettingsStore((state) => state.accessories);
  const { placements } = usePlan();
  return useMemo(() => {
    const placed = placements.filter(({ byUser, hidden }) => byUser && !hidden);
    return { settings, placedByUser: new Set(placed.map(({ accessoryId }) => accessoryId)) };
  }, [settings, placements]);
}
