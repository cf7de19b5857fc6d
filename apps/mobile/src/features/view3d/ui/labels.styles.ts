import { StyleSheet } from 'react-native';

import { FONT, RADIUS, SPACE } from '@/theme';

/** Shared by every kind of label over the house. */
export const styles = StyleSheet.create({
  pill: {
    minWidth: 28,
    minHeight: 28,
    maxWidth: 190,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  stacked: { flexDirection: 'column', maxWidth: 120, borderRadius: RADIUS.field },
  floor: { maxWidth: 150, padding: SPACE.sm, borderRadius: RADIUS.field, borderWidth: 1 },
  disc: { paddingHorizontal: 0 },
  slim: { minHeight: 22, paddingVertical: 0, paddingHorizontal: 6 },
  dashed: { borderStyle: 'dashed' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
  words: { flexShrink: 1 },
  value: { fontFamily: FONT.semibold },
});
