import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  swatches: { flexDirection: 'row', gap: SPACE.xs },
  swatch: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
