import { Fragment, memo, useMemo } from 'react';

import { boundsAround, boundsMeet } from '@/domain/geometry/bounds';
import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import { groupBy } from '@/domain/plan/groupBy';
import { SuggestionPins } from '@/features/suggestions';
import type { FloorInView } from '@/hooks/useFloorInView';
import { useHomeRooms } from '@/hooks/useHome';
import { useMapFocusStore } from '@/store/mapStore';
import { Later } from '@/ui/Later';
import { toLayer, type Frame } from '@/ui/Viewport';

import type { MarkerSpot } from '../../../lib/clusterMarkers';
import { useMarkerSpots } from '../../../lib/useMarkerSpots';
import { Cluster } from '../../Cluster';
import { Marker } from '../../Marker';
import { RoomGlow } from '../../RoomGlow';
import { RoomLabel } from '../../RoomLabel';
import { FloorMapGround } from '../-Ground';
import { FloorMapWalls } from '../-Walls';

interface FloorMapLayersProps {
  frame: Frame;
  floor: FloorInView;
  openShape: RoomGeometry | undefined;
  isEvening: boolean;
  onCluster(spot: MarkerSpot): void;
}

/** Bottom to top. Only what lies in the frame's window is mounted. */
export const FloorMapLayers = memo(function FloorMapLayers(props: FloorMapLayersProps) {
  const { frame, floor, openShape, isEvening, onCluster } = props;
  const { geometry, placements } = floor;
  const { byDrawnId } = useHomeRooms();
  const tab = useMapFocusStore((state) => state.tab);
  const spots = useMarkerSpots(floor, frame.scale);
  const placedIn = useMemo(() => groupBy(placements, ({ roomId }) => roomId), [placements]);
  const spotsIn = useMemo(() => groupBy(spots, ({ roomId }) => roomId), [spots]);
  const rooms = geometry.rooms.filter(({ bounds }) => boundsMeet(bounds, frame.window));

  function drawSpot(spot: MarkerSpot) {
    if (!boundsMeet(boundsAround(spot, 0), frame.window)) return null;
    const [id = ''] = spot.ids;
    const shared = { ...toLayer(frame, spot), isMoving: frame.isMoving };
    if (spot.ids.length === 1) return <Marker key={id} id={id} {...shared} />;
    return <Cluster key={`+${id}`} spot={spot} onOpen={onCluster} {...shared} />;
  }

  return (
    <>
      <FloorMapGround frame={frame} floor={geometry} isTinted={tab === 'environment'} />
      {isEvening && (tab === 'controls' || tab === 'ai') && (
        <Later>
          {rooms.map((shape) => {
            const own = placedIn.get(shape.room.id);
            return (
              own && <RoomGlow key={shape.room.id} frame={frame} shape={shape} placements={own} />
            );
          })}
        </Later>
      )}
      <FloorMapWalls frame={frame} floor={geometry} openShape={openShape} />
      {rooms.map((shape) => {
        const room = byDrawnId.get(shape.room.id);
        return (
          room && (
            <RoomLabel
              key={shape.room.id}
              frame={frame}
              shape={shape}
              room={room}
              markers={spotsIn.get(shape.room.id)}
              strays={spotsIn.get(null)}
              hasReading={tab === 'environment' && shape.room.kind !== 'tray'}
            />
          )
        );
      })}
      {/* React visits every sibling of a marker that changes, so a room's markers stand apart. */}
      {[...spotsIn].map(([roomId, own]) => (
        <Fragment key={roomId ?? ''}>{own.map(drawSpot)}</Fragment>
      ))}
      {tab === 'ai' && <SuggestionPins frame={frame} floorLevel={geometry.level} />}
    </>
  );
});
