import { useMemo } from 'react';

import { isTray } from '@/domain/rooms/homeRooms';
import type { FloorInView } from '@/hooks/useFloorInView';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useMapFocusStore } from '@/store/mapStore';

import { clusterMarkers, type MarkerSpot } from './clusterMarkers';
import { showsMarker } from './markerRules';
import { useFilterTypes } from './useFilterTypes';

/** Points between marker centres, below which they cluster. */
const MARKER_REACH = 44;

/** The markers and clusters of the tab in front, at a scale in points per metre. */
export function useMarkerSpots({ placements, geometry }: FloorInView, scale: number): MarkerSpot[] {
  const { byId } = useDirectory();
  const { byDrawnId } = useHomeRooms();
  const tab = useMapFocusStore((state) => state.tab);
  // Elsewhere, sensors would crowd the lamps of an open room, whose details list them anyway.
  const closeUpKey = useMapFocusStore((state) =>
    state.tab === 'environment' ? state.roomKey : null,
  );
  const { types } = useFilterTypes();

  return useMemo(() => {
    const spots = placements.flatMap(({ accessoryId, roomId, x, y }) => {
      const accessory = byId.get(accessoryId);
      const room = byDrawnId.get(roomId ?? '');
      const isCloseUp = room !== undefined && (room.key === closeUpKey || isTray(room));
      const isShown = accessory && showsMarker(accessory, { tab, types, isCloseUp });
      return isShown ? { x, y, roomId, ids: [accessoryId] } : [];
    });
    const rooms = new Map(geometry.rooms.map((shape) => [shape.room.id, shape]));
    return clusterMarkers(spots, MARKER_REACH / scale, rooms);
  }, [placements, geometry, scale, byId, byDrawnId, tab, closeUpKey, types]);
}
