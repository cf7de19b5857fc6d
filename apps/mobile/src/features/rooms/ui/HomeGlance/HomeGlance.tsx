import { View } from 'react-native';

import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { AccessoryRow } from '@/features/accessories';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useLink } from '@/hooks/useSession';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { describeBattery } from '../../lib/describeBattery';
import { useFindings } from '../../lib/useFindings';
import { useRoomStatus } from '../../lib/useRoomStatus';
import { RoomPicture } from '../RoomPicture';
import { styles } from './HomeGlance.styles';

/** The chips over the list lead to the rest. */
const MOST_ROWS = 4;

function RoomRow({ room, onOpen }: { room: HomeRoom; onOpen(roomKey: string): void }) {
  const { sentence } = useRoomStatus(room);
  return (
    <Row
      title={room.name}
      caption={sentence.text}
      leading={<RoomPicture room={room} />}
      onPress={() => onOpen(room.key)}
    />
  );
}

function FoundRow({ id }: { id: string }) {
  const format = useFormat();
  const accessory = useAccessory(id);
  const room = useHomeRooms().byAccessoryId.get(id);
  const place = [room?.name, accessory && describeBattery(accessory, format)];
  return <AccessoryRow id={id} place={place.filter(Boolean).join(' · ')} />;
}

/** What a tablet's side panel shows while no room is open. */
export function HomeGlance({ onOpen }: { onOpen(roomKey: string): void }) {
  const { t } = useFormat();
  const { ids, uneasyRooms } = useFindings();
  const { status } = useDirectory();
  const isKnown = useLink() === 'live' && status === 'ready';
  const lists = (['open', 'comfort', 'battery', 'silent'] as const).filter(
    (finding) => isKnown && ids[finding].length > 0,
  );

  if (lists.length === 0) {
    return (
      <View style={styles.glance}>
        <EmptyState
          icon={isKnown ? 'check' : 'lan-disconnect'}
          title={t(isKnown ? 'rooms.glance.calm' : 'rooms.unlinked.title')}
          message={t('rooms.glance.hint')}
        />
      </View>
    );
  }
  return (
    <View testID="home-glance" style={styles.glance}>
      <Section title={t('rooms.glance.title')} caption={t('rooms.glance.hint')} />
      {lists.map((finding) => {
        const rest = (finding === 'comfort' ? uneasyRooms : ids[finding]).length - MOST_ROWS;
        return (
          <View key={finding} style={styles.finding}>
            <Text variant="label" tone="muted" role="heading" aria-level={3}>
              {t(`rooms.glance.${finding}`)}
            </Text>
            {finding === 'comfort'
              ? uneasyRooms
                  .slice(0, MOST_ROWS)
                  .map((room) => <RoomRow key={room.key} room={room} onOpen={onOpen} />)
              : ids[finding].slice(0, MOST_ROWS).map((id) => <FoundRow key={id} id={id} />)}
            {rest > 0 && (
              <Text variant="caption" tone="muted">
                {t('rooms.more', { count: rest })}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
