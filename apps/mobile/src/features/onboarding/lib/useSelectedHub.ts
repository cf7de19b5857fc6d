import { useHubsStore, type KnownHub } from '@/store/connectionStore';

/** Undefined for the demo home, and before any home is chosen. */
export function useSelectedHub(): KnownHub | undefined {
  return useHubsStore(({ hubs, selected }) =>
    hubs.find(({ homeId }) => homeId === selected?.homeId),
  );
}
