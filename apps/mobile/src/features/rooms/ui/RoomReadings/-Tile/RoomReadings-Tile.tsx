import { memo, useMemo } from 'react';
import { View } from 'react-native';

import type { Metric } from '@/domain/accessory/accessory.typings';
import { isAtEase, type ComfortLevel } from '@/domain/comfort/comfortBands';
import type { SeriesKey } from '@/domain/history/history.typings';
import { findLastKnown, getTrend } from '@/domain/history/seriesValues';
import { HOUR } from '@/domain/time';
import { TREND_ICONS } from '@/features/history';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useSeries, type LiveSeries } from '@/hooks/useSeries';
import { usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Later } from '@/ui/Later';
import { Sparkline } from '@/ui/Sparkline';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { styles } from '../RoomReadings.styles';

interface TileProps extends SeriesKey {
  /** Absent while the value is unknown, and outdoors. */
  level: ComfortLevel | undefined;
  /** On a tap. */
  onOpen(metric: Metric): void;
}

/** A sensor that has reported nothing new for this long shows its age. */
const STALE_MS = 2 * HOUR;

export const RoomReadingsTile = memo(function RoomReadingsTile(props: TileProps) {
  const { accessoryId, metric, level, onOpen } = props;
  const { t, shortReading, reading, duration } = useFormat();
  const palette = usePalette();
  const sensor = useAccessory(accessoryId);
  const keys = useMemo(() => [{ accessoryId, metric }], [accessoryId, metric]);
  const { series, span } = useSeries(keys, '24h');
  const own = series[0] as LiveSeries;

  // A thermostat's time of change is that of its mode, and says nothing of its reading.
  const changedAt = (sensor?.kind === metric && sensor.changedAt) || span.to;
  const last = own.value === null ? findLastKnown(own.points) : { value: own.value, at: changedAt };
  const isOld = last && (own.value === null || span.to - last.at >= STALE_MS);
  const age = isOld && t('rooms.ago', { duration: duration(span.to - last.at) });
  const trend = isOld ? null : getTrend(own.points, metric, span.to);
  const rating = level && t(`comfort.level.${level}`);
  const remark = last ? [rating, age].filter(Boolean).join(' · ') : t('common.noData');
  const isUneasy = level !== undefined && !isAtEase(level);

  const name = t(`comfort.metric.${metric}`);
  const spoken = [name, last && reading(metric, last.value), remark];
  return (
    <Tappable
      testID={`reading-${metric}`}
      label={[...spoken, trend && t(`chart.trend.${trend}`)].filter(Boolean).join(', ')}
      onPress={() => onOpen(metric)}
      style={[styles.tile, { backgroundColor: isUneasy ? palette.warningTint : palette.inset }]}
    >
      <Text variant="small" tone="muted">
        {t(`rooms.metric.${metric}`)}
      </Text>
      <View style={styles.value}>
        <Text variant="reading" tone={own.value === null ? 'muted' : 'text'}>
          {last ? shortReading(metric, last.value) : '–'}
        </Text>
        {trend && <Icon name={TREND_ICONS[trend]} size={16} tone="muted" />}
      </View>
      <Text variant={isUneasy ? 'tag' : 'small'} tone={isUneasy ? 'warning' : 'muted'}>
        {remark}
      </Text>
      <View style={styles.lineBox}>
        <View style={styles.line}>
          <Later>
            <Sparkline series={own} span={span} color={isUneasy ? palette.warning : undefined} />
          </Later>
        </View>
      </View>
    </Tappable>
  );
});
