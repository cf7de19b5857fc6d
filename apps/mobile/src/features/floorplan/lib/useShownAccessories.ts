import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { useAccessories } from '@/hooks/useAccessory';
import { useMapFocusStore } from '@/store/mapStore';

/** A summary of accessories as they are now, or as they are expected at the previewed hour. */
export function useShownAccessories<T>(ids: string[], select: (accessories: Accessory[]) => T): T {
  const expected = useMapFocusStore(
    useShallow(({ preview }) => (preview ? ids.map((id) => preview.states[id]) : null)),
  );
  const selectShown = useCallback(
    (accessories: Accessory[]) => {
      if (!expected) return select(accessories);
      const states = new Map(ids.map((id, index) => [id, expected[index]]));
      return select(
        accessories.map((now) => {
          const state = now.reachable && states.get(now.id);
          return state ? { ...now, state } : now;
        }),
      );
    },
    [ids, expected, select],
  );
  return useAccessories(ids, selectShown);
}
