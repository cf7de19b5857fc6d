import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  body: { gap: SPACE.md, padding: SPACE.md },
});
