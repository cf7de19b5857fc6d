import { useCallback, useMemo, useState } from 'react';

import { boundsOf, mergeBounds, padBounds } from '@/domain/geometry/bounds';
import { findRoomAt } from '@/domain/geometry/findRoomAt';
import type { Point } from '@/domain/plan/plan.schema';
import { useHomeRooms } from '@/hooks/useHome';
import { useMapFocusStore } from '@/store/mapStore';
import { SchemeContext, useScheme } from '@/theme';
import { Viewport } from '@/ui/Viewport';

import type { MarkerSpot } from '../../lib/clusterMarkers';
import { closeRoom, openRoom } from '../../lib/mapActions';
import { useSceneScheme } from '../../lib/useSceneScheme';
import { ClusterSheet } from '../ClusterSheet';
import { FloorMapLayers } from './-Layers';
import type { FloorMapProps } from './FloorMap.typings';

const EXTENT_MARGIN_M = 1.5;
const ROOM_MARGIN_M = 0.35;

/** The floor in view, live. It shows the open room, or else all of the floor. */
export function FloorMap({ floor, fitCount, ...viewport }: FloorMapProps) {
  const { geometry, placements } = floor;
  const { byKey, byDrawnId } = useHomeRooms();
  const roomKey = useMapFocusStore((state) => state.roomKey);
  const openId = byKey.get(roomKey ?? '')?.drawn?.id;
  const openShape = geometry.rooms.find(({ room }) => room.id === openId);
  const [listedIds, setListedIds] = useState<string[] | null>(null);
  const ownScheme = useScheme();
  const { scheme, isEvening } = useSceneScheme();

  const { x, y, width, height } =
    placements.length > 0 ? mergeBounds([geometry.bounds, boundsOf(placements)]) : geometry.bounds;
  const whole = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);
  const extent = useMemo(() => padBounds(whole, EXTENT_MARGIN_M), [whole]);
  // A new object moves the view, so each press of the fit button makes one.
  const focus = useMemo(
    () => ({ ...(openShape ? padBounds(openShape.bounds, ROOM_MARGIN_M) : whole), fitCount }),
    [openShape, whole, fitCount],
  );

  function handleTap(point: Point) {
    const room = byDrawnId.get(findRoomAt(geometry, point)?.room.id ?? '');
    if (room) openRoom(room);
    else closeRoom();
  }

  /** A cluster zooms in on its room, or if that cannot part it, lists what it holds. */
  const openCluster = useCallback(
    ({ ids, roomId }: MarkerSpot) => {
      const room = byDrawnId.get(roomId ?? '');
      if (room && room.key !== useMapFocusStore.getState().roomKey) openRoom(room);
      else setListedIds(ids);
    },
    [byDrawnId],
  );

  return (
    <SchemeContext value={scheme}>
      <Viewport {...viewport} key={geometry.level} extent={extent} focus={focus} onTap={handleTap}>
        {(frame) => (
          <FloorMapLayers
            frame={frame}
            floor={floor}
            openShape={openShape}
            isEvening={isEvening}
            onCluster={openCluster}
          />
        )}
      </Viewport>
      <SchemeContext value={ownScheme}>
        {listedIds && <ClusterSheet ids={listedIds} onClose={() => setListedIds(null)} />}
      </SchemeContext>
    </SchemeContext>
  );
}
