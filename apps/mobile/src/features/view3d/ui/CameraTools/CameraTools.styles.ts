import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: SPACE.sm, pointerEvents: 'box-none' },
  chip: { flexShrink: 1 },
  gap: { flexGrow: 1, marginLeft: -SPACE.sm, pointerEvents: 'none' },
});
