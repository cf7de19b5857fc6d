import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  main: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
});
