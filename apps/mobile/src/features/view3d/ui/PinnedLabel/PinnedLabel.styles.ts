import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  // The target reaches past what shows, which starts at the holder's origin.
  holder: { position: 'absolute', left: -SPACE.sm, top: -SPACE.sm, opacity: 0 },
  target: { padding: SPACE.sm },
});
