import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { clamp } from '@/domain/geometry/vector';
import { getValueAt } from '@/domain/history/seriesValues';
import { usePalette } from '@/theme';

import { Text } from '../Text';
import { PLOT_HEIGHT, PLOT_INSET, TIME_LABEL_WIDTH, VALUE_AXIS_WIDTH } from './Chart.const';
import { styles } from './Chart.styles';
import type { ChartProps } from './Chart.typings';
import { layOutChart } from './layOutChart';

const AXIS_TEXT = { variant: 'axis', tone: 'muted', allowFontScaling: false } as const;
const DRAG_SLOP: [number, number] = [-8, 8];

/** One series over its bands. A gap in the series is a gap in the line. */
export function Chart(props: ChartProps) {
  const { points, span, leastSpread, bands, timeTicks, cursorAt, onCursorChange } = props;
  const palette = usePalette();
  const [plotWidth, setPlotWidth] = useState(0);
  const width = plotWidth - 2 * PLOT_INSET;
  const layout = useMemo(
    () => (width > 0 ? layOutChart(points, span, leastSpread, width) : null),
    [points, span, leastSpread, width],
  );

  const follow = ({ x }: { x: number }) =>
    onCursorChange(span.from + clamp((x - PLOT_INSET) / width, 0, 1) * (span.to - span.from));
  const leave = () => onCursorChange(null);
  const scrub = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_SLOP)
      .failOffsetY(DRAG_SLOP)
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(leave),
    Gesture.Hover().runOnJS(true).onUpdate(follow).onFinalize(leave),
  );

  function drawDot(at: number, isFilled: boolean) {
    const value = getValueAt(points, at);
    if (!layout || value === null) return null;
    const [fill, stroke] = isFilled
      ? [palette.accent, palette.surface]
      : [palette.surface, palette.accent];
    const centre = { cx: layout.toX(at), cy: layout.toY(value) };
    return <Circle {...centre} r={isFilled ? 5 : 3} fill={fill} stroke={stroke} strokeWidth={2} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={props.summary}
      testID="chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - VALUE_AXIS_WIDTH)}
    >
      {layout && (
        <GestureDetector gesture={scrub} touchAction="pan-y">
          <View collapsable={false} style={[styles.plot, { backgroundColor: palette.inset }]}>
            <Svg width={plotWidth} height={PLOT_HEIGHT}>
              {bands.map(({ min, max, color }) => {
                const [top, bottom] = [max, min].map((value) =>
                  clamp(layout.toY(value) + PLOT_INSET, 0, PLOT_HEIGHT),
                ) as [number, number];
                const box = { y: top, width: plotWidth, height: bottom - top };
                return <Rect key={min} {...box} fill={color} opacity={0.4} />;
              })}
              <G transform={`translate(${PLOT_INSET} ${PLOT_INSET})`}>
                {cursorAt !== null && (
                  <Line
                    x1={layout.toX(cursorAt)}
                    x2={layout.toX(cursorAt)}
                    y1={-PLOT_INSET}
                    y2={PLOT_HEIGHT}
                    stroke={palette.outline}
                  />
                )}
                <Path
                  testID="chart-line"
                  d={layout.path}
                  fill="none"
                  stroke={palette.accent}
                  strokeWidth={2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {drawDot(layout.low.at, false)}
                {drawDot(layout.high.at, false)}
                {drawDot(cursorAt ?? span.to, true)}
              </G>
            </Svg>
          </View>
        </GestureDetector>
      )}
      {layout?.ticks.map((value) => (
        <Text
          {...AXIS_TEXT}
          key={value}
          style={[styles.valueLabel, { top: layout.toY(value) + PLOT_INSET }]}
        >
          {props.describeTick(value)}
        </Text>
      ))}
      {layout &&
        timeTicks.map(({ at, label }) => {
          const left = layout.toX(at) + PLOT_INSET;
          return (
            left < plotWidth - TIME_LABEL_WIDTH / 2 && (
              <Text {...AXIS_TEXT} key={at} style={[styles.timeLabel, { left }]}>
                {label}
              </Text>
            )
          );
        })}
    </View>
  );
}
