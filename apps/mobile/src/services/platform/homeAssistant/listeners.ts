import type { Unsubscribe } from '@/domain/platform/platform.typings';

export interface Listeners<Args extends unknown[]> {
  add(listener: (...args: Args) => void): Unsubscribe;
  notify(...args: Args): void;
  isEmpty(): boolean;
}

export function createListeners<Args extends unknown[]>(): Listeners<Args> {
  // Wrapped, so that one function can be added twice and removed once.
  const entries = new Set<{ listener: (...args: Args) => void }>();
  return {
    add(listener) {
      const entry = { listener };
      entries.add(entry);
      return () => void entries.delete(entry);
    },
    notify(...args) {
      for (const { listener } of entries) {
        try {
          listener(...args);
        } catch (error) {
          // One frame carries many changes, and a faulty listener must not lose the rest.
          console.error(error);
        }
      }
    },
    isEmpty: () => entries.size === 0,
  };
}
