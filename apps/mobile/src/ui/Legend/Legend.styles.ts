import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: SPACE.ms,
    rowGap: SPACE.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: StyleSheet.hairlineWidth },
});
