import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  value: { minWidth: 52, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
