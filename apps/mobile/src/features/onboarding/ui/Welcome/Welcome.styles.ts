import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: 400, gap: SPACE.xl, paddingHorizontal: SPACE.sm },
  wide: {
    width: '100%',
    maxWidth: 900,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2 * SPACE.xl,
  },
  half: { flex: 1 },
  picture: { aspectRatio: 8.6 / 6.6 },
  words: { gap: SPACE.ms },
  choices: { gap: SPACE.sm, marginVertical: SPACE.ms },
  lamp: { position: 'absolute', marginLeft: -20, marginTop: -20 },
});
