import { useMemo } from 'react';
import { View } from 'react-native';

import { isTray } from '@/domain/rooms/homeRooms';
import { findNeighbours } from '@/domain/rooms/roomOrder';
import { useHomeRooms } from '@/hooks/useHome';

import { useOrderedRooms } from '../../lib/useOrderedRooms';
import { RoomDetailsBody } from './-Body';
import { RoomDetailsHeader } from './-Header';
import { styles } from './RoomDetails.styles';
import type { RoomDetailsProps } from './RoomDetails.typings';

/** One room, for the map, the overview and the 3D view. Its host scrolls it. */
export function RoomDetails({ roomKey, origin, onStep, onClose }: RoomDetailsProps) {
  const { byKey } = useHomeRooms();
  const listed = useOrderedRooms();
  const room = byKey.get(roomKey) ?? listed.find(({ key }) => key === roomKey);
  const neighbours = useMemo(() => {
    // A plan can step only to what is drawn on it, and 3D leaves out the trays.
    const trays = origin === 'map' ? [...byKey.values()].filter(isTray) : [];
    const drawn = [...listed.filter((each) => each.drawn), ...trays];
    return findNeighbours(origin === 'rooms' ? listed : drawn, roomKey);
  }, [origin, byKey, listed, roomKey]);
  if (!room) return null;

  return (
    <View testID="room-details" role="region" aria-label={room.name} style={styles.details}>
      <RoomDetailsHeader room={room} neighbours={neighbours} onStep={onStep} onClose={onClose} />
      <RoomDetailsBody key={room.key} room={room} origin={origin} />
    </View>
  );
}
