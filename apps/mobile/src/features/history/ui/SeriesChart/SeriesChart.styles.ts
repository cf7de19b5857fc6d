import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';
import { CHART_HEIGHT } from '@/ui/Chart';

export const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  extremes: { justifyContent: 'space-between' },
  value: { fontVariant: ['tabular-nums'] },
  empty: {
    minHeight: CHART_HEIGHT,
    justifyContent: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.field,
  },
  centred: { textAlign: 'center' },
});
