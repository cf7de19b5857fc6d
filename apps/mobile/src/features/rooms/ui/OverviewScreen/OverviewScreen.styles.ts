import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  list: { flex: 1 },
  header: { gap: SPACE.ms, paddingTop: SPACE.md, paddingBottom: SPACE.ms },
  search: { flexDirection: 'row', gap: SPACE.sm },
  field: { flex: 1 },
  clear: { height: 'auto', minHeight: TOUCH_TARGET },
  skeletons: { gap: SPACE.ms },
  side: { paddingTop: SPACE.sm },
});
