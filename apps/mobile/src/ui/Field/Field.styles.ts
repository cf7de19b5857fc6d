import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '@/theme';

export const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
