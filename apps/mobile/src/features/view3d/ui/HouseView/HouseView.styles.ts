import { StyleSheet } from 'react-native';

import { SIDE_PANEL_WIDTH, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', gap: SPACE.sm },
  header: { gap: SPACE.sm, pointerEvents: 'box-none' },
  dock: { flexShrink: 1, gap: SPACE.sm, pointerEvents: 'box-none' },
  wideDock: { width: SIDE_PANEL_WIDTH, maxWidth: '48%' },
});
