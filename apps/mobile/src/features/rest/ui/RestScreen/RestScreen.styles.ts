import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: 'none' },
  night: { backgroundColor: 'black' },
  alerts: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  stage: { flex: 1, pointerEvents: 'none' },
  // With no backlight to lower, this leaves the clock about a tenth of its light.
  faded: { opacity: 0.38 },
});
