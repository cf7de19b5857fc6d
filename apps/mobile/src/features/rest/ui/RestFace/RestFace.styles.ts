import { StyleSheet } from 'react-native';

import { FONT, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    padding: SPACE.md,
    pointerEvents: 'none',
  },
  clock: { alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'], letterSpacing: -2 },
  date: { fontFamily: FONT.regular },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
