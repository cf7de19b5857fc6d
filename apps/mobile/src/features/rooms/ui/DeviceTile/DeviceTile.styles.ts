import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm - SPACE.xxs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.xxs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  silent: { borderStyle: 'dashed' },
  words: { flex: 1 },
});
