import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Metric } from '@/domain/accessory/accessory.typings';
import { METRICS } from '@/domain/comfort/comfortBands';
import { canMeasure, rankSensors } from '@/domain/comfort/roomClimate';
import { hasComfortBand } from '@/domain/rooms/findings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useFormat } from '@/hooks/useFormat';
import { useRoomClimate } from '@/hooks/useRoomClimate';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { usePalette } from '@/theme';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { ReadingSheet } from '../ReadingSheet';
import { RoomReadingsTile } from './-Tile';
import { styles } from './RoomReadings.styles';

/** A tile for each thing that the room measures, also while its sensor is silent. */
export function RoomReadings({ room }: { room: HomeRoom }) {
  const { t } = useFormat();
  const palette = usePalette();
  const climate = useRoomClimate(room);
  const settings = useHomeSettingsStore((state) => state.rooms[room.key]);
  const [openMetric, setOpenMetric] = useState<Metric | null>(null);
  const kinds = useMemo(() => new Map(room.accessories.map(({ id, kind }) => [id, kind])), [room]);

  const keys = METRICS.flatMap((metric) => {
    const [first] = rankSensors(room, metric, settings);
    // Most thermostats have no hygrometer, so their silence about humidity is no news.
    const isExpected = metric === 'temp' || kinds.get(first ?? '') === metric;
    const isChosen = settings?.sensors?.[metric] === first;
    const accessoryId = climate[metric]?.accessoryId ?? ((isExpected || isChosen) && first);
    return accessoryId ? { accessoryId, metric } : [];
  });
  const hasTemperature = keys.some(({ metric }) => metric === 'temp');
  const canChoose = !hasTemperature && room.accessories.some((each) => canMeasure(each, 'temp'));

  return (
    <>
      {keys.length > 0 && (
        <View style={styles.tiles}>
          {keys.map((key) => (
            <RoomReadingsTile
              {...key}
              key={key.metric}
              level={hasComfortBand(room) ? climate[key.metric]?.level : undefined}
              onOpen={setOpenMetric}
            />
          ))}
        </View>
      )}
      {(keys.length === 0 || canChoose) && (
        <View testID="no-sensor" style={[styles.note, { backgroundColor: palette.inset }]}>
          <Icon name="thermometer-off" size={20} tone="muted" />
          <Text variant="caption" tone="muted" style={styles.noteText}>
            {t(canChoose ? 'rooms.noAmbientSensor' : 'rooms.noSensor')}
          </Text>
          {canChoose && (
            <Button
              variant="text"
              label={t('rooms.chooseSensor')}
              onPress={() => setOpenMetric('temp')}
            />
          )}
        </View>
      )}
      {openMetric && (
        <ReadingSheet
          room={room}
          metric={openMetric}
          accessoryId={keys.find(({ metric }) => metric === openMetric)?.accessoryId}
          onClose={() => setOpenMetric(null)}
        />
      )}
    </>
  );
}
