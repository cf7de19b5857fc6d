import { memo } from 'react';
import { View } from 'react-native';

import { pickReading } from '@/domain/comfort/roomClimate';
import { listDiscomforts } from '@/domain/rooms/findings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useFormat } from '@/hooks/useFormat';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { useRoomStatus } from '../../../lib/useRoomStatus';
import { RoomPicture } from '../../RoomPicture';
import { styles } from '../RoomCard.styles';

const LEVEL_TONES = { cold: 'cool', warm: 'accent' } as const;

export const RoomCardSummary = memo(function RoomCardSummary(props: {
  room: HomeRoom;
  onOpen(roomKey: string): void;
}) {
  const { room, onOpen } = props;
  const { t, reading, shortReading } = useFormat();
  const { climate, sentence } = useRoomStatus(room);
  const readings = [climate.temp, climate.humidity, pickReading(climate, 'air')].flatMap(
    (each) => each ?? [],
  );
  const { temp } = climate;
  const others = readings.filter((each) => each !== temp);
  const level = listDiscomforts(room, climate)[0]?.level;
  const spoken = readings.map(
    ({ metric, value }) => `${t(`comfort.metric.${metric}`)} ${reading(metric, value)}`,
  );

  return (
    <Tappable
      testID={`room-open-${room.key}`}
      label={[room.name, sentence.text, ...spoken].join('. ')}
      onPress={() => onOpen(room.key)}
      style={styles.summary}
    >
      <RoomPicture room={room} />
      <View style={styles.columns}>
        <View style={styles.words}>
          <Text variant="heading">{room.name}</Text>
          <Text variant="caption" tone={sentence.tone}>
            {sentence.text}
          </Text>
        </View>
        <View style={styles.readings}>
          {temp && (
            <Text
              variant="reading"
              tone={level === 'cold' || level === 'warm' ? LEVEL_TONES[level] : 'text'}
              style={styles.figures}
            >
              {shortReading('temp', temp.value)}
            </Text>
          )}
          {others.length > 0 && (
            <Text variant="small" tone="muted" style={styles.figures}>
              {others.map(({ metric, value }) => reading(metric, value)).join(' · ')}
            </Text>
          )}
          {readings.length === 0 && <Icon name="chevron-right" size={20} tone="muted" />}
        </View>
      </View>
    </Tappable>
  );
});
