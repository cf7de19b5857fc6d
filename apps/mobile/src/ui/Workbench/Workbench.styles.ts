import { StyleSheet } from 'react-native';

import { SIDE_PANEL_WIDTH, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderBottomWidth: 1 },
  beside: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1 },
  bottomPanel: { height: '44%', borderTopWidth: 1 },
});
