import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  back: { marginLeft: -SPACE.ms },
  words: { flex: 1, gap: SPACE.xxs },
});
