import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useHomeRooms } from '@/hooks/useHome';

import { openRoom } from './openRoom';
import { LAYERS, replay, showLayer, showOverview } from './viewStore';

/** Follows `?room=` and `?layer=`, and leaves no room open and no replay for the next visit. */
export function useViewParams(): void {
  const params = useLocalSearchParams<{ room?: string; layer?: string }>();
  const room = useHomeRooms().byKey.get(params.room ?? '');
  const followed = useRef<string>(undefined);

  useEffect(() => {
    const layer = LAYERS.find((known) => known === params.layer);
    if (layer) showLayer(layer);
  }, [params.layer]);

  useEffect(() => {
    if (room?.key !== followed.current) openRoom(room);
    followed.current = room?.key;
  }, [room]);

  useEffect(
    () => () => {
      followed.current = undefined;
      showOverview();
      replay(null);
    },
    [],
  );
}
