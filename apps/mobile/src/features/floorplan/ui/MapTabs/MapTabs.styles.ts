import { StyleSheet } from 'react-native';

import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  apart: { gap: SPACE.sm },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  roomy: { flexBasis: 0, minHeight: 56, paddingHorizontal: SPACE.md },
  name: { fontFamily: FONT.semibold },
});
