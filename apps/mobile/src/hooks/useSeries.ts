import { useCallback, useMemo } from 'react';

import { readMetric } from '@/domain/comfort/comfortBands';
import type { Series, SeriesKey, TimeSpan } from '@/domain/history/history.typings';
import { readSamples } from '@/domain/history/samples';
import { getSeriesId, RANGE_LENGTHS, type SeriesRange } from '@/domain/history/seriesValues';
import { cutBefore } from '@/domain/history/traceSeries';
import { MINUTE } from '@/domain/time/durations';
import { useSampleStore } from '@/store/sampleStore';

import type { Select } from './live/watchSelection';
import { useAccessories } from './useAccessory';
import { useNow } from './useNow';
import { usePlatformQuery } from './usePlatformQuery';

export interface LiveSeries extends Series {
  /** Whose history it is. */
  source: 'platform' | 'samples';
  /** The present reading, which is also the last point. Null while it is unknown. */
  value: number | null;
}

export interface SeriesResult {
  /** One for each key, in order. */
  series: LiveSeries[];
  /** The range, up to this minute. */
  span: TimeSpan;
  /** The platform has yet to answer. Until it does, the series hold our own samples. */
  isLoading: boolean;
  /** The platform could not be asked, so the series hold our own samples. */
  hasFailed: boolean;
}

const REFRESH_MS: Record<SeriesRange, number> = {
  '24h': 5 * MINUTE,
  '7d': 30 * MINUTE,
  '30d': 60 * MINUTE,
};

/** The platform's history where it has any, else our own samples. Keep `keys` stable. */
export function useSeries(keys: readonly SeriesKey[], range: SeriesRange): SeriesResult {
  const now = useNow();
  const days = useSampleStore((state) => state.days);
  const { data, isLoading, isError } = usePlatformQuery(
    ['history', 'series', range, keys.map(getSeriesId)],
    async ({ platform }) => {
      const to = Date.now();
      const span = { from: to - RANGE_LENGTHS[range], to };
      return { to, series: await platform.readHistory([...keys], span) };
    },
    {
      enabled: keys.length > 0,
      staleTime: REFRESH_MS[range],
      refetchInterval: REFRESH_MS[range],
      structuralSharing: false,
    },
  );

  const ids = useMemo(() => keys.map(({ accessoryId }) => accessoryId), [keys]);
  const readValues = useCallback<Select<(number | null)[]>>(
    (_, get) =>
      keys.map((key) => readMetric(get(key.accessoryId)?.state ?? {}, key.metric) ?? null),
    [keys],
  );
  const values = useAccessories(ids, readValues);

  const past = useMemo(() => {
    const to = Math.max(now, data?.to ?? 0);
    const span = { from: to - RANGE_LENGTHS[range], to };
    const series = keys.map((key, index) => {
      const recorded = data?.series[index]?.points ?? [];
      return recorded.some(({ value }) => value !== null)
        ? { ...key, source: 'platform' as const, points: cutBefore(recorded, span.from) }
        : { ...key, source: 'samples' as const, points: readSamples(days, key, span) };
    });
    return { span, series };
  }, [keys, range, now, data, days]);

  return useMemo(() => {
    const { span } = past;
    const series = past.series.map((each, index) => {
      const value = values[index] ?? null;
      // A silent sensor is known only as far as the platform last told of it.
      const at = value === null && data && each.source === 'platform' ? data.to : span.to;
      return { ...each, value, points: [...each.points, { at: Math.max(at, span.from), value }] };
    });
    return { series, span, isLoading, hasFailed: isError && !data };
  }, [past, values, data, isLoading, isError]);
}
