import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TYPE } from '@/theme';

import { CHART_HEIGHT, PLOT_HEIGHT, TIME_LABEL_WIDTH, VALUE_AXIS_WIDTH } from './Chart.const';

export const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  plot: {
    height: PLOT_HEIGHT,
    marginLeft: VALUE_AXIS_WIDTH,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  valueLabel: {
    position: 'absolute',
    width: VALUE_AXIS_WIDTH - SPACE.xs,
    marginTop: -TYPE.axis.lineHeight / 2,
    textAlign: 'right',
  },
  timeLabel: {
    position: 'absolute',
    bottom: 0,
    width: TIME_LABEL_WIDTH,
    marginLeft: VALUE_AXIS_WIDTH - TIME_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
