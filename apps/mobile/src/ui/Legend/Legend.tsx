import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ASPECT_LEVELS, type Aspect } from '@/domain/comfort/comfortBands';
import { COMFORT_COLORS, usePalette, useScheme } from '@/theme';

import { Text } from '../Text';
import { styles } from './Legend.styles';

interface LegendProps {
  /** What the rooms are tinted by. */
  aspect: Aspect;
  /** The comfortable range in words, shown in place of that level's name. */
  band?: string;
}

export function Legend({ aspect, band }: LegendProps) {
  const { t } = useTranslation();
  const colors = COMFORT_COLORS[useScheme()];
  const borderColor = usePalette().outline;
  const entries = [
    ...ASPECT_LEVELS[aspect].map((level) => ({
      color: colors[level],
      name: (level === 'comfortable' && band) || t(`comfort.level.${level}`),
    })),
    { color: colors.noData, name: t('common.noData') },
  ];
  return (
    <View testID="legend" style={styles.legend}>
      {entries.map(({ color, name }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />
          <Text variant="small">{name}</Text>
        </View>
      ))}
    </View>
  );
}
