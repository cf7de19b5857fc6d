import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  pair: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  icon: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
  cell: { flexGrow: 1, borderLeftWidth: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    outlineOffset: -SPACE.xs,
  },
});
