import { useState } from 'react';
import { View } from 'react-native';

import type { ActivityEntry } from '@/domain/history/history.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { shortenName } from '@/domain/rooms/shortName';
import { describeState } from '@/hooks/format/describeState';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { usePalette } from '@/theme';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { describeCause, describePastTime } from '../../../lib/describeCause';
import { styles } from '../RoomDevices.styles';

const FIRST_ENTRIES = 5;
const PAGE = 20;

export function RoomDevicesActivity(props: { room: HomeRoom; activity: ActivityEntry[] }) {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const borderColor = usePalette().border;
  const { byId } = useDirectory();
  const settings = useHomeSettingsStore((state) => state.accessories);
  const [count, setCount] = useState(FIRST_ENTRIES);
  const entries = props.activity
    .filter(({ accessoryId }) => !settings[accessoryId]?.hidden)
    .reverse();

  return (
    <View testID="room-activity" style={[styles.group, { borderColor }]}>
      <Text variant="label" tone="muted" role="heading" aria-level={3} style={styles.title}>
        {t('rooms.activity')}
      </Text>
      {entries.length === 0 && <Text variant="caption">{t('rooms.noActivity')}</Text>}
      {entries.slice(0, count).map(({ accessoryId, at, state, cause }, index) => {
        const info = byId.get(accessoryId);
        if (!info) return null;
        const words = describeState({ ...info, state, reachable: true }, format);
        return (
          <View key={index} accessible style={styles.entry}>
            <Text variant="caption" tone="muted" style={styles.entryWords}>
              <Text variant="label">{shortenName(info.name, props.room.name)}</Text>
              {` · ${describeCause(words, cause, format)}`}
            </Text>
            <Text variant="caption" tone="muted" style={styles.entryTime}>
              {describePastTime(at, now, format)}
            </Text>
          </View>
        );
      })}
      {entries.length > count && (
        <Button variant="text" label={t('common.expand')} onPress={() => setCount(count + PAGE)} />
      )}
    </View>
  );
}
