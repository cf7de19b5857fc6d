import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  block: { pointerEvents: 'none' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
  tag: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xxs, borderRadius: RADIUS.xs },
});
