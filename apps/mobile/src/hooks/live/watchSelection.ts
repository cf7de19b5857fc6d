import { replaceEqualDeep } from '@tanstack/react-query';

import type { LiveAccessories, LiveAccessory } from './liveAccessories';
import type { UpdateGate } from './updateGate';

export type Select<T> = (
  accessories: LiveAccessory[],
  getAccessory: (id: string) => LiveAccessory | undefined,
) => T;

/** A source for `useSyncExternalStore` whose value keeps its identity while it is deeply equal. */
export function watchSelection<T>(
  live: LiveAccessories,
  gate: UpdateGate,
  ids: readonly string[],
  select: Select<T>,
) {
  let value: T;
  let version = -1;
  let isStale = true;
  return {
    read(): T {
      if (isStale) {
        value = replaceEqualDeep(value, select(live.getAll(ids), live.get));
        version = live.version;
        isStale = false;
      }
      return value;
    },
    subscribe(listener: () => void) {
      isStale ||= version !== live.version;
      const markStale = (notify: () => void) =>
        live.subscribeSummary(ids, () => {
          isStale = true;
          notify();
        });
      return gate.pass(markStale, listener);
    },
  };
}
