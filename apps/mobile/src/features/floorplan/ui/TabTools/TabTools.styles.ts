import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  // Chips slide away behind this line.
  fenced: { borderRightWidth: 1 },
  unwrapped: { flexWrap: 'nowrap' },
  action: { paddingHorizontal: SPACE.ms, maxWidth: '60%' },
});
