import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: SPACE.sm,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  name: { position: 'absolute', textAlign: 'center', pointerEvents: 'none', userSelect: 'none' },
});
