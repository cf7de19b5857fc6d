import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  scenes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  scene: { maxWidth: '100%', gap: SPACE.xxs, paddingLeft: SPACE.sm, paddingRight: SPACE.ms },
  more: { minWidth: TOUCH_TARGET, paddingHorizontal: SPACE.xs },
});
