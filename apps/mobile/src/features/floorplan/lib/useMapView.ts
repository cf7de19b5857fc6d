import { useCallback, useState } from 'react';

import { useBackPress } from '@/hooks/useBackPress';
import { useFloorInView } from '@/hooks/useFloorInView';
import { useHeldWhileBehind } from '@/hooks/useHeldWhileBehind';
import { useHomeRooms } from '@/hooks/useHome';
import { useMapFocusStore } from '@/store/mapStore';

import { closeRoom } from './mapActions';
import { useSceneScheme } from './useSceneScheme';

export type MapView = ReturnType<typeof useMapView>;

/** What the phone's and the tablet's layouts share. */
export function useMapView() {
  const floor = useHeldWhileBehind(useFloorInView());
  const { scheme } = useSceneScheme();
  const { byKey } = useHomeRooms();
  const roomKey = useMapFocusStore((state) => byKey.get(state.roomKey ?? '')?.key ?? null);
  useBackPress(roomKey ? closeRoom : null);

  // A move counts only until the view is next framed afresh.
  const [fitCount, setFitCount] = useState(0);
  const framing = `${floor.geometry.level} ${roomKey} ${fitCount}`;
  const [move, setMove] = useState({ framing, isMoved: false });
  if (move.framing !== framing) setMove({ framing, isMoved: false });
  const onMoved = useCallback(
    () => setMove((last) => (last.isMoved ? last : { ...last, isMoved: true })),
    [],
  );

  return {
    floor,
    sceneScheme: scheme,
    roomKey,
    isMoved: move.isMoved,
    fitCount,
    onMoved,
    fit: () => setFitCount(fitCount + 1),
  };
}
