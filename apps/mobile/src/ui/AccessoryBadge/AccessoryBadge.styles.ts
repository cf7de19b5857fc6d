import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  dashed: { borderStyle: 'dashed' },
  pill: { gap: SPACE.xxs, paddingLeft: 6, paddingRight: SPACE.sm },
});
