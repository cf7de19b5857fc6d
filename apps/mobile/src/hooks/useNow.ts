import { useContext, useCallback, useSyncExternalStore } from 'react';

import { UpdateGateContext } from './live/updateGate';
import { readMinute, watchMinute } from './minuteClock';

/** The time, renewed as each minute turns. Every screen shares one timer. */
export function useNow(): number {
  const gate = useContext(UpdateGateContext);
  const subscribe = useCallback((listener: () => void) => gate.pass(watchMinute, listener), [gate]);
  return useSyncExternalStore(subscribe, readMinute);
}
