import { createContext, type ReactNode } from 'react';

interface Outlets {
  /** What the frontmost outlet shows. */
  overlay: ReactNode;
  /** Outlets inside open sheets, frontmost last. */
  ids: string[];
  /** Adds or removes one. */
  setIds(change: (ids: string[]) => string[]): void;
}

export const OutletsContext = createContext<Outlets>({
  overlay: null,
  ids: [],
  setIds: () => undefined,
});
