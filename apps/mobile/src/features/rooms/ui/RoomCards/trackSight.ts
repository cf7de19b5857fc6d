import type { ViewToken } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export type SightStore = StoreApi<{ first: number; last: number }>;

/** Which lines of a list are on the screen. Until the list says, all of them count. */
export function trackSight() {
  const sight: SightStore = createStore(() => ({ first: 0, last: Infinity }));
  const onViewableItemsChanged = ({ viewableItems }: { viewableItems: ViewToken[] }) =>
    sight.setState({
      first: viewableItems[0]?.index ?? 0,
      last: viewableItems.at(-1)?.index ?? Infinity,
    });
  return { sight, onViewableItemsChanged };
}
