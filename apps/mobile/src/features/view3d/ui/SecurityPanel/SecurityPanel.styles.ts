import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  // Two rows and a part of the third, which shows that it scrolls.
  short: { maxHeight: 120 },
  items: { gap: SPACE.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
});
