import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Range } from '@/domain/accessory/accessory.typings';
import { rateReading } from '@/domain/comfort/comfortBands';
import { fromCelsius } from '@/domain/comfort/temperatureUnit';
import type { SeriesKey } from '@/domain/history/history.typings';
import {
  findExtremes,
  getLeastSpread,
  getTrend,
  getValueAt,
  type KnownPoint,
  type SeriesRange,
} from '@/domain/history/seriesValues';
import { useFormat } from '@/hooks/useFormat';
import { useSeries, type LiveSeries } from '@/hooks/useSeries';
import { COMFORT_COLORS, usePalette, useScheme } from '@/theme';
import { Chart, CHART_HEIGHT } from '@/ui/Chart';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { listLevelBands, listTimeTicks } from '../../lib/chartAxes';
import { styles } from './SeriesChart.styles';

export interface SeriesChartProps extends SeriesKey {
  /** Up to now. */
  range: SeriesRange;
  /** The room's own comfort band in °C. Null for what is not a room's air, which is not rated. */
  band?: Range | null;
}

/** The reading now or under the finger, over its chart and its lowest and highest values. */
export function SeriesChart({ accessoryId, metric, range, band }: SeriesChartProps) {
  const format = useFormat();
  const { t, unit } = format;
  const palette = usePalette();
  const colors = COMFORT_COLORS[useScheme()];
  const [cursorAt, setCursorAt] = useState<number | null>(null);
  const keys = useMemo(() => [{ accessoryId, metric }], [accessoryId, metric]);
  const { series, span, isLoading, hasFailed } = useSeries(keys, range);
  const { points, source, value: present } = series[0] as LiveSeries;

  const plot = useMemo(() => {
    const show = (value: number) => (metric === 'temp' ? fromCelsius(value, unit) : value);
    return {
      points: points.map(({ at, value }) => ({ at, value: value === null ? null : show(value) })),
      leastSpread: show(getLeastSpread(metric)) - show(0),
      bands: (band === null ? [] : listLevelBands(metric, band)).map(({ level, min, max }) => {
        return { min: show(min), max: show(max), color: colors[level] };
      }),
    };
  }, [points, metric, unit, band, colors]);
  const timeTicks = useMemo(() => listTimeTicks(span, range, format), [span, range, format]);
  const extremes = useMemo(() => (points.length > 1 ? findExtremes(points) : null), [points]);

  const describeTime = (at: number) =>
    `${format.date(at, range === '24h' ? 'ddd' : 'ddd D MMM')}, ${format.time(at)}`;
  const describeExtreme = (side: 'low' | 'high', { at, value }: KnownPoint) =>
    t(`chart.${side}`, {
      value: format.shortReading(metric, value),
      time: range === '24h' ? format.time(at) : format.date(at, 'D MMM'),
    });

  const value = cursorAt === null ? present : getValueAt(points, cursorAt);
  const reading = value === null ? t('common.noData') : format.reading(metric, value);
  // The longer ranges are too coarse to tell of the last hour.
  const trend = range === '24h' && getTrend(points, metric, span.to);
  const remarks = [
    value !== null && band !== null && t(`comfort.level.${rateReading(metric, value, band)}`),
    cursorAt === null ? trend && t(`chart.trend.${trend}`) : describeTime(cursorAt),
  ].filter(Boolean);
  const ends = extremes
    ? [describeExtreme('low', extremes.low), describeExtreme('high', extremes.high)]
    : [];
  const title = `${t(`comfort.metric.${metric}`)}, ${t(`chart.ranges.${range}`)}`;

  return (
    <View style={styles.chart}>
      <View testID="chart-reading" style={styles.line}>
        <Text variant="reading" style={styles.value}>
          {reading}
        </Text>
        <Text variant="caption" tone="muted">
          {remarks.join(' · ')}
        </Text>
      </View>
      {isLoading && <Skeleton height={CHART_HEIGHT} />}
      {!isLoading && !extremes && (
        <View style={[styles.empty, { backgroundColor: palette.inset }]}>
          <Text variant="caption" tone="muted" style={styles.centred}>
            {t(hasFailed ? 'chart.failed' : 'chart.empty')}
          </Text>
        </View>
      )}
      {!isLoading && extremes && (
        <Chart
          {...plot}
          span={span}
          timeTicks={timeTicks}
          summary={[title, [reading, ...remarks].join(', '), ...ends].join('. ')}
          describeTick={(tick) => format.number(tick, 1) + (metric === 'temp' ? '°' : '')}
          cursorAt={cursorAt}
          onCursorChange={setCursorAt}
        />
      )}
      <View aria-hidden style={[styles.line, styles.extremes]}>
        {(isLoading ? [t('common.loading')] : ends).map((text) => (
          <Text key={text} variant="caption" tone="muted">
            {text}
          </Text>
        ))}
      </View>
      {!isLoading && extremes && source === 'samples' && (
        <Text variant="small" tone="muted">
          {t('chart.ownSamples')}
        </Text>
      )}
    </View>
  );
}
