import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  words: { flex: 1 },
});
