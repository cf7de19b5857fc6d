import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  item: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
  barItem: { flexGrow: 1, minHeight: 60 },
  railItem: { height: 72, flexShrink: 1, paddingHorizontal: SPACE.xs },
  /** Leaves the width to the label of the screen in front. */
  slimPill: { width: 40 },
  pill: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
