import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  head: { flexDirection: 'row', gap: SPACE.ms },
  words: { flex: 1, gap: SPACE.xs },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  apply: { flexShrink: 1 },
});
