import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.lg,
  },
});
