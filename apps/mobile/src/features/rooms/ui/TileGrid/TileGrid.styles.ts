import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

const TILE_HEIGHT = 52;

export const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.sm,
  },
  half: { width: '48.8%', minHeight: TILE_HEIGHT },
  whole: { width: '100%', minHeight: TILE_HEIGHT },
});
