import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.xs + SPACE.xxs },
  advice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  action: { maxWidth: '100%' },
});
