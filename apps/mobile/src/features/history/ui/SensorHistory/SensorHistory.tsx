import { useState } from 'react';
import { View } from 'react-native';

import type { SeriesRange } from '@/domain/history/seriesValues';
import { SPACE } from '@/theme';

import { RangeChips } from '../RangeChips';
import { SeriesChart, type SeriesChartProps } from '../SeriesChart';

/** A sensor's reading, trend and chart, with a choice of range. */
export function SensorHistory(props: Omit<SeriesChartProps, 'range'>) {
  const [range, setRange] = useState<SeriesRange>('24h');
  return (
    <View testID="sensor-history" style={{ gap: SPACE.ms }}>
      <SeriesChart {...props} range={range} />
      <RangeChips value={range} onChange={setRange} />
    </View>
  );
}
