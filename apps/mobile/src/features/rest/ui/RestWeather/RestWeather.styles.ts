import { StyleSheet } from 'react-native';

import { FONT, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  weather: { alignItems: 'center', gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms },
  words: { flexShrink: 1, fontFamily: FONT.regular },
});
