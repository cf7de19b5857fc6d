import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  track: { width: 50, height: 30, padding: 3, borderRadius: 15 },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: 'white' },
  thumbOn: { alignSelf: 'flex-end' },
});
