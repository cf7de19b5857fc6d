import { View } from 'react-native';

import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { moveRoom, orderRooms } from '@/domain/rooms/roomOrder';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import type { SectionEnds } from '../../lib/overviewLines';
import { RoomPicture } from '../RoomPicture';
import { styles } from './ArrangeRow.styles';

interface ArrangeRowProps {
  /** The one to move. */
  room: HomeRoom;
  /** The ways in which it can go no further. */
  ends: SectionEnds;
}

const MOVES = [
  { way: 'up', icon: 'arrow-up', step: -1 },
  { way: 'down', icon: 'arrow-down', step: 1 },
] as const;

export function ArrangeRow({ room, ends }: ArrangeRowProps) {
  const { t } = useFormat();
  const { rooms } = useHomeRooms();
  const move = (step: -1 | 1) =>
    void useHomeSettingsStore.save(({ roomOrder }) => ({
      roomOrder: moveRoom(orderRooms(rooms, roomOrder), room.key, step),
    }));

  return (
    <Card style={styles.row}>
      <RoomPicture room={room} />
      <Text variant="heading" style={styles.name}>
        {room.name}
      </Text>
      <View style={styles.buttons}>
        {MOVES.map(({ way, icon, step }) => (
          <IconButton
            key={way}
            testID={`move-${way}-${room.key}`}
            icon={icon}
            variant="outlined"
            label={t(`rooms.arrange.${way}`, { name: room.name })}
            disabled={ends[way]}
            onPress={() => move(step)}
          />
        ))}
      </View>
    </Card>
  );
}
