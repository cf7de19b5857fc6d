import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  square: { minWidth: TOUCH_TARGET, paddingHorizontal: 0 },
});
