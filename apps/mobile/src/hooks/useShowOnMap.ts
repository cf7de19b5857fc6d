import { router } from 'expo-router';
import { useCallback } from 'react';

import { useMapFocusStore, useMapStore, type MapTab } from '@/store/mapStore';

export interface MapTarget {
  /** The floor to show. The one in view if null. */
  floorLevel: number | null;
  /** The room to zoom in on. */
  roomKey?: string;
  /** Controls, unless given. */
  tab?: MapTab;
}

/** Goes to the map from any screen. */
export function useShowOnMap(): (target: MapTarget) => void {
  return useCallback(({ floorLevel, roomKey, tab = 'controls' }) => {
    if (floorLevel !== null) void useMapStore.save({ floorLevel });
    useMapFocusStore.setState({ roomKey: roomKey ?? null, tab });
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }, []);
}
