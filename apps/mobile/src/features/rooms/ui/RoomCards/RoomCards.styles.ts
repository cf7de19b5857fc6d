import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: 3 * SPACE.xl },
  title: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  line: { flexDirection: 'row', gap: SPACE.ms, paddingBottom: SPACE.ms },
  cell: { flex: 1 },
});
