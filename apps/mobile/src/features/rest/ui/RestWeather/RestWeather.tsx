import { View } from 'react-native';

import type { WeatherCondition } from '@/domain/outlook/outlook.typings';
import { WEATHER_FRESH_MS } from '@/domain/rest/restRules';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useLink } from '@/hooks/useSession';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { useWeather } from '../../lib/useWeather';
import { styles } from './RestWeather.styles';

const ICONS: Record<WeatherCondition, IconName> = {
  sunny: 'weather-sunny',
  clearNight: 'weather-night',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  rain: 'weather-rainy',
  pouring: 'weather-pouring',
  snow: 'weather-snowy',
  sleet: 'weather-snowy-rainy',
  hail: 'weather-hail',
  storm: 'weather-lightning-rainy',
  windy: 'weather-windy',
  exceptional: 'alert-circle-outline',
};

/** Nothing, in a home that has no weather. */
export function RestWeather() {
  const { t, degrees, duration } = useFormat();
  const weather = useWeather();
  const now = useNow();
  const isOnline = useIsOnline();
  const isLive = useLink() === 'live';
  if (!weather) return null;

  const { temperature, condition, fetchedAt } = weather;
  const age = now - fetchedAt;
  const words = [temperature !== null && degrees(temperature, 0), t(`rest.weather.${condition}`)];
  return (
    <View testID="rest-weather" style={styles.weather}>
      <View style={styles.line}>
        <Icon name={ICONS[condition]} size={36} />
        <Text variant="title" style={styles.words}>
          {words.filter(Boolean).join(' ')}
        </Text>
      </View>
      {(age > WEATHER_FRESH_MS || !isOnline || !isLive) && (
        <Text testID="rest-weather-age" tone="muted">
          {t('rest.age', { age: duration(age) })}
        </Text>
      )}
    </View>
  );
}
