import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.ms, borderRadius: RADIUS.card, borderWidth: 1 },
});
