import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: SPACE.xs },
  // Wide enough for any time, so that the slider keeps its length under the finger.
  words: { minWidth: 96 },
  slider: { flex: 1 },
});
