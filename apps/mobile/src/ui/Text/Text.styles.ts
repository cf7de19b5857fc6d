import { StyleSheet } from 'react-native';

import { TYPE } from '@/theme';

export const styles = StyleSheet.create({
  ...TYPE,
  // A browser would not let a long word wrap in a row.
  text: { minWidth: 0 },
});
