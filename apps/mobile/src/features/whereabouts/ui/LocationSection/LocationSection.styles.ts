import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  field: { flex: 1, minWidth: 120 },
});
