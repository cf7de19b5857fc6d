import { RoomDetails } from '@/features/rooms';
import { useHomeRooms } from '@/hooks/useHome';

import { closeRoom, openRoom } from '../../lib/mapActions';

export function OpenRoom({ roomKey }: { roomKey: string }) {
  const { byKey } = useHomeRooms();
  function step(key: string) {
    const room = byKey.get(key);
    if (room) openRoom(room);
  }
  return <RoomDetails roomKey={roomKey} origin="map" onStep={step} onClose={closeRoom} />;
}
