import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  group: { paddingTop: SPACE.ms, borderTopWidth: 1 },
  title: { marginBottom: SPACE.xs },
  shared: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms },
  sharedLabel: { minWidth: 40, textAlign: 'center' },
  slider: { flex: 1 },
  entry: { flexDirection: 'row', gap: SPACE.ms, paddingVertical: SPACE.xs },
  entryWords: { flex: 1, minWidth: 0 },
  entryTime: { fontVariant: ['tabular-nums'] },
});
