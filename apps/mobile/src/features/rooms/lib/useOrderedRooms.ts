import { useMemo } from 'react';

import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { groupRoomless, orderRooms } from '@/domain/rooms/roomOrder';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

/** Every room in the user's order, then a group for each type of accessory that is in none. */
export function useOrderedRooms(): HomeRoom[] {
  const { t } = useFormat();
  const { rooms, roomless } = useHomeRooms();
  const order = useHomeSettingsStore((state) => state.roomOrder);
  const groups = useMemo(
    () => groupRoomless(roomless, (type) => t(`common.type.${type}`)),
    [roomless, t],
  );
  return useMemo(() => [...orderRooms(rooms, order), ...groups], [rooms, order, groups]);
}
