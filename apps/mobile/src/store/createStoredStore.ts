import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { openStoredValue, type StoredFormat, type StoredValue } from '@/services/storage';

import { reportStorageProblem } from './promptStore';
import { onScopeOpened, type ScopeKind } from './scopes';

export type StoredStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Shows a change at once and stores it. Resolves false, after telling the user, if it could not. */
  save(change: Partial<T> | ((state: T) => Partial<T>)): Promise<boolean>;
  /** For work that may start while a home is still opening. */
  whenLoaded(): Promise<unknown>;
};

interface StoredStoreOptions<T> extends StoredFormat<T> {
  /** Whether there is one for the app, or one for each home. */
  scope: ScopeKind;
  /** The state until something is stored. */
  defaults: T;
}

/** A zustand store that is kept in storage. */
export function createStoredStore<T extends object>(
  options: StoredStoreOptions<T>,
): StoredStore<T> {
  const store = create<T>(() => options.defaults);
  let stored: StoredValue<T> | null = null;

  const whenLoaded = onScopeOpened(options.scope, async (scope, isCurrent) => {
    stored = null;
    const opened = await openStoredValue(scope, options, reportStorageProblem);
    if (!isCurrent()) return;
    stored = opened;
    store.setState(opened.value ?? options.defaults, true);
  });

  const save: StoredStore<T>['save'] = async (change) => {
    if (!stored) await whenLoaded();
    store.setState(change);
    return stored?.write(store.getState()) ?? false;
  };
  return Object.assign(store, { save, whenLoaded });
}
