import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: SPACE.ms, gap: SPACE.xs },
  tabs: { flexDirection: 'row', gap: SPACE.sm },
  tab: { flex: 1 },
});
