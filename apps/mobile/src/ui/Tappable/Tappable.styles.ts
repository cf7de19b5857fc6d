import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme';

export const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
