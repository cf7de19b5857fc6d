import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms },
  words: { flex: 1, paddingVertical: SPACE.sm },
});
