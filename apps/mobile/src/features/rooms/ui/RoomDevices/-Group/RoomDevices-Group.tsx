import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { ActivityEntry } from '@/domain/history/history.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { getSharedBrightness, isLamp, listDimActions } from '@/domain/rooms/roomActions';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useLink, useSession } from '@/hooks/useSession';
import { usePalette } from '@/theme';
import { Button } from '@/ui/Button';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';

import { useUsefulIds } from '../../../lib/useUsefulIds';
import { DeviceRow } from '../../DeviceRow';
import { styles } from '../RoomDevices.styles';

interface GroupProps {
  /** The room that they are in. */
  room: HomeRoom;
  /** Its heading. */
  title: string;
  /** One row each. */
  members: AccessoryInfo[];
  /** Each accessory's last change. */
  latest: ReadonlyMap<string, ActivityEntry>;
}

const FIRST_ROWS = 9;
/** These paint with the top of the details, and the rest a moment later. */
const EARLY_ROWS = 2;

function SharedDimmer({ ids }: { ids: string[] }) {
  const { t, percent } = useFormat();
  const { live, commands } = useSession();
  const isLive = useLink() === 'live';
  const brightness = useAccessories(ids, getSharedBrightness);
  const dim = (level: number) =>
    void commands.sendAll(listDimActions(live.getAll(ids), level), {
      describe: (count) => t('rooms.actions.dimmed', { count, level: percent(level) }),
    });
  return (
    <View style={styles.shared}>
      <Text aria-hidden variant="label" style={styles.sharedLabel}>
        {t('rooms.actions.all')}
      </Text>
      <View style={styles.slider}>
        <Slider
          testID="room-dimmer"
          label={t('rooms.actions.dim')}
          value={brightness}
          min={0}
          max={100}
          step={5}
          disabled={!isLive}
          describe={percent}
          onCommit={dim}
        />
      </View>
    </View>
  );
}

export function RoomDevicesGroup({ room, title, members, latest }: GroupProps) {
  const { t } = useFormat();
  const borderColor = usePalette().border;
  const ids = useMemo(() => members.map(({ id }) => id), [members]);
  const lampIds = useMemo(() => {
    const lamps = members.filter(isLamp);
    return lamps.filter(({ traits }) => traits.brightness).length > 1 && lamps.map(({ id }) => id);
  }, [members]);
  const { shown, restCount, showMore } = useUsefulIds(ids, FIRST_ROWS);
  const isComplete = useDeferredValue(true, false);

  return (
    <View style={[styles.group, { borderColor }]}>
      {title !== room.name && (
        <Text variant="label" tone="muted" role="heading" aria-level={3} style={styles.title}>
          {title}
        </Text>
      )}
      {lampIds && <SharedDimmer ids={lampIds} />}
      {(isComplete ? shown : shown.slice(0, EARLY_ROWS)).map((id) => (
        <DeviceRow key={id} id={id} room={room} entry={latest.get(id)} />
      ))}
      {restCount > 0 && (
        <Button variant="text" label={t('rooms.more', { count: restCount })} onPress={showMore} />
      )}
    </View>
  );
}
