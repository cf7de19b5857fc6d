import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useAccessory } from '@/hooks/useAccessory';
import { useMapFocusStore } from '@/store/mapStore';

/** As it is now, or as it is expected to be at the previewed hour. */
export function useShownAccessory(id: string): LiveAccessory | undefined {
  const accessory = useAccessory(id);
  const expected = useMapFocusStore(({ preview }) => preview?.states[id]);
  return accessory?.reachable && expected ? { ...accessory, state: expected } : accessory;
}
