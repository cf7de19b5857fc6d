import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { moveFocus } from '../../../lib/moveFocus';
import { useRoomStatus } from '../../../lib/useRoomStatus';
import { styles } from '../RoomDetails.styles';
import type { RoomDetailsProps } from '../RoomDetails.typings';

interface HeaderProps extends Pick<RoomDetailsProps, 'onStep' | 'onClose'> {
  /** The one that is open. */
  room: HomeRoom;
  /** Null if there is no other room to step to. */
  neighbours: Record<'previous' | 'next', HomeRoom> | null;
}

const STEPS = [
  { side: 'previous', icon: 'chevron-left' },
  { side: 'next', icon: 'chevron-right' },
] as const;

export function RoomDetailsHeader({ room, neighbours, onStep, onClose }: HeaderProps) {
  const { t } = useFormat();
  const { sentence } = useRoomStatus(room);
  const title = useRef<View>(null);
  useEffect(() => moveFocus(title.current), []);
  return (
    <View>
      <View style={styles.titleLine}>
        <View ref={title} accessible tabIndex={-1} style={styles.title}>
          <Text variant="title" role="heading" aria-level={2}>
            {room.name}
          </Text>
        </View>
        <View style={styles.buttons}>
          {neighbours &&
            STEPS.map(({ side, icon }) => (
              <IconButton
                key={side}
                testID={`room-${side}`}
                icon={icon}
                label={t(`rooms.${side}`, { name: neighbours[side].name })}
                onPress={() => onStep(neighbours[side].key)}
              />
            ))}
          <IconButton
            testID="room-close"
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      </View>
      <Text testID="room-sentence" tone={sentence.tone} aria-live="polite" style={styles.sentence}>
        {sentence.text}
      </Text>
    </View>
  );
}
