import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  name: { flex: 1, minWidth: 0 },
  buttons: { flexDirection: 'row', gap: SPACE.xs },
});
