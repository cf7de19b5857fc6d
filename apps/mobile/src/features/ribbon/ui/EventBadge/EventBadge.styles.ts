import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

const SIZE = 28;

export const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE,
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dashed: { borderStyle: 'dashed' },
});
