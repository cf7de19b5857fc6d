import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  item: { paddingVertical: SPACE.xs },
  open: { paddingBottom: SPACE.md },
});
