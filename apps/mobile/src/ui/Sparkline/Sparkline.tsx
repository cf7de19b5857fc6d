import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createScale, widenRange } from '@/domain/history/chartScale';
import type { Series, TimeSpan } from '@/domain/history/history.typings';
import { findExtremes, getLeastSpread } from '@/domain/history/seriesValues';
import { traceSeries } from '@/domain/history/traceSeries';
import { usePalette } from '@/theme';

interface SparklineProps {
  /** Its gaps stay gaps. */
  series: Pick<Series, 'metric' | 'points'>;
  /** From the left edge to the right. */
  span: TimeSpan;
  /** 24 unless given. It takes its parent's width. */
  height?: number;
  /** The accent wash unless given. */
  color?: string;
}

const WIDTH = 100;
const PERIODS = 16;
const STROKE = 2;

/** Decoration: whatever holds it says the value and the trend. */
export function Sparkline({ series, span, height = 24, color }: SparklineProps) {
  const palette = usePalette();
  const lines = traceSeries(series.points, span, PERIODS);
  const extremes = findExtremes(lines.flat());
  if (!extremes) return <View style={{ height }} />;

  const values = { min: extremes.low.value, max: extremes.high.value };
  const range = widenRange(values, getLeastSpread(series.metric));
  const { toPath } = createScale(span, range, WIDTH, height - 2 * STROKE);
  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-STROKE} ${-STROKE} ${WIDTH + 2 * STROKE} ${height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={toPath(lines)}
          fill="none"
          stroke={color ?? palette.accentWash}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
