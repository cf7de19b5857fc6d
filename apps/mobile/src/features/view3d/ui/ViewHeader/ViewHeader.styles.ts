import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms, pointerEvents: 'box-none' },
  scroller: { flexGrow: 0 },
  end: { marginLeft: 'auto' },
  floors: { flexWrap: 'nowrap' },
});
