import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
