import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme';

export const styles = StyleSheet.create({
  // Square, where a single marker is round.
  tile: {
    minWidth: 34,
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
  dashed: { borderStyle: 'dashed' },
});
