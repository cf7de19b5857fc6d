import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
  disc: {
    width: 56,
    height: 56,
    marginBottom: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  words: { maxWidth: 400, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: SPACE.sm, marginTop: SPACE.sm },
});
