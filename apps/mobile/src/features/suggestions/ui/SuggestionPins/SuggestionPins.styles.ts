import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 38,
    height: 38,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
});
