import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  glance: { gap: SPACE.md, padding: SPACE.md },
  finding: { gap: SPACE.xs },
});
