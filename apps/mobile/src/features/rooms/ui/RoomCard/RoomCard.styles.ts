import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.ms, paddingTop: SPACE.sm },
  // As tall as a two-line sentence, so that tiles line up across a grid.
  summary: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingRight: SPACE.xs,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: SPACE.xxs },
  readings: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
  figures: { fontVariant: ['tabular-nums'] },
});
