import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: SPACE.xxs },
  day: { flexGrow: 1, minWidth: 44, paddingHorizontal: SPACE.xs },
});
