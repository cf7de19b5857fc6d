import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';

import type { LiveAccessory } from './live/liveAccessories';
import { UpdateGateContext } from './live/updateGate';
import { watchSelection, type Select } from './live/watchSelection';
import { useSession } from './useSession';

/** Re-renders when this accessory changes, and for no other. */
export function useAccessory(id: string): LiveAccessory | undefined {
  const { live } = useSession();
  const gate = useContext(UpdateGateContext);
  const subscribe = useCallback(
    (listener: () => void) => gate.pass((notify) => live.subscribe([id], notify), listener),
    [gate, live, id],
  );
  return useSyncExternalStore(subscribe, () => live.get(id));
}

/**
 * A summary of several accessories, which re-renders only when it differs. Keep `ids` and `select`
 * stable, and return plain objects and arrays.
 */
export function useAccessories<T>(ids: readonly string[], select: Select<T>): T {
  const { live } = useSession();
  const gate = useContext(UpdateGateContext);
  const source = useMemo(() => watchSelection(live, gate, ids, select), [live, gate, ids, select]);
  return useSyncExternalStore(source.subscribe, source.read);
}
