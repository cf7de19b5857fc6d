import { View } from 'react-native';

import type { Range } from '@/domain/accessory/accessory.typings';
import { BANDS } from '@/domain/comfort/comfortBands';
import { fromCelsius, toCelsius } from '@/domain/comfort/temperatureUnit';
import { useFormat } from '@/hooks/useFormat';
import { saveRoomSettings } from '@/store/homeSettingsStore';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';

import { styles } from '../ReadingSheet.styles';

/** °C: from a cellar to a hothouse, and never narrower than a degree. */
const LIMITS = { min: 0, max: 40, width: 1 };
const STEPS = { C: 0.5, F: 1 };

export function ReadingSheetBand({ roomKey, band: own }: { roomKey: string; band?: Range }) {
  const { t, unit, number } = useFormat();
  const band = own ?? BANDS.temp;
  const show = (celsius: number) => Number(fromCelsius(celsius, unit).toFixed(1));
  const save = (next: Range | undefined) => void saveRoomSettings(roomKey, { band: next });
  const edges = [
    { edge: 'min', min: LIMITS.min, max: band.max - LIMITS.width },
    { edge: 'max', min: band.min + LIMITS.width, max: LIMITS.max },
  ] as const;

  return (
    <Section
      title={t('rooms.band.title')}
      caption={t('rooms.band.caption')}
      action={
        own && <Button variant="text" label={t('rooms.reset')} onPress={() => save(undefined)} />
      }
    >
      {edges.map(({ edge, min, max }) => (
        <View key={edge} style={styles.line}>
          <Text variant="name">{t(`rooms.band.${edge}`)}</Text>
          <Stepper
            testID={`band-${edge}`}
            label={t(`rooms.band.${edge}`)}
            value={show(band[edge])}
            min={show(min)}
            max={show(max)}
            step={STEPS[unit]}
            describe={(value) => `${number(value, 1)}°`}
            onChange={(value) => save({ ...band, [edge]: toCelsius(value, unit) })}
          />
        </View>
      ))}
    </Section>
  );
}
