import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  field: { gap: SPACE.xs, alignItems: 'flex-start' },
  box: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
