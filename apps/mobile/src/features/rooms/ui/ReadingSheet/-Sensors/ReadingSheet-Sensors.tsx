import { View } from 'react-native';

import type { Metric } from '@/domain/accessory/accessory.typings';
import { readMetric } from '@/domain/comfort/comfortBands';
import { canMeasure } from '@/domain/comfort/roomClimate';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { saveRoomSettings, useHomeSettingsStore } from '@/store/homeSettingsStore';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Section } from '@/ui/Section';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { styles } from '../ReadingSheet.styles';

function Choice(props: { id: string; metric: Metric; isChosen: boolean; onPress(): void }) {
  const { id, metric, isChosen, onPress } = props;
  const { t, reading } = useFormat();
  const sensor = useAccessory(id);
  if (!sensor) return null;
  const value = readMetric(sensor.state, metric);
  const shown = value === undefined ? t('common.noData') : reading(metric, value);
  const isAmbient = sensor.type === 'climate' || sensor.traits.ambient;
  const caption = isAmbient ? shown : `${shown} · ${t('rooms.sensor.notAmbient')}`;
  return (
    <Tappable
      testID={`sensor-${id}`}
      role="radio"
      aria-checked={isChosen}
      label={`${sensor.name}, ${caption}`}
      onPress={onPress}
      style={styles.choice}
    >
      <Icon
        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        tone={isChosen ? 'accent' : 'muted'}
      />
      <View style={styles.words}>
        <Text variant="name">{sensor.name}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </Tappable>
  );
}

export function ReadingSheetSensors(props: { room: HomeRoom; metric: Metric; speakerId?: string }) {
  const { room, metric, speakerId } = props;
  const { t } = useFormat();
  const sensors = useHomeSettingsStore((state) => state.rooms[room.key]?.sensors);
  const { [metric]: chosenId, ...others } = sensors ?? {};
  const isChosen = chosenId !== undefined && chosenId === speakerId;
  const choose = (choice: typeof sensors) =>
    void saveRoomSettings(room.key, { sensors: { ...others, ...choice } });

  return (
    <Section
      title={t('rooms.sensor.title')}
      caption={t(isChosen ? 'rooms.sensor.chosen' : 'rooms.sensor.automatic')}
      action={
        isChosen && <Button variant="text" label={t('rooms.reset')} onPress={() => choose({})} />
      }
    >
      <View role="radiogroup" aria-label={t('rooms.sensor.title')}>
        {room.accessories
          .filter((accessory) => canMeasure(accessory, metric))
          .map(({ id }) => (
            <Choice
              key={id}
              id={id}
              metric={metric}
              isChosen={id === speakerId}
              onPress={() => choose({ [metric]: id })}
            />
          ))}
      </View>
    </Section>
  );
}
