import { Platform, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

export const MARKER_SIZE = 34;

export const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    // Tells a browser that a change in one marker moves nothing else.
    ...(Platform.OS === 'web' && { contain: 'layout size' }),
  },
});
