import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  scrim: { flex: 1 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.md },
  card: { width: '100%', maxWidth: 400, padding: SPACE.lg },
});
