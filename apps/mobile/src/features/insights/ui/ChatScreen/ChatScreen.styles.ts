import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  log: { gap: SPACE.lg },
  composer: { gap: SPACE.ms },
});
