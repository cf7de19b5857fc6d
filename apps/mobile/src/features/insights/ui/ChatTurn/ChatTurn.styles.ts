import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  turn: { gap: SPACE.ms },
  question: { alignSelf: 'flex-end', maxWidth: '85%', paddingVertical: SPACE.ms },
});
