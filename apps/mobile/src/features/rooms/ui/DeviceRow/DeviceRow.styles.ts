import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  // On a narrow screen a wide control drops below the name.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
  },
  words: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrink: { flexShrink: 1, minWidth: 0 },
  slider: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms, marginTop: -SPACE.xs },
  level: { minWidth: 40, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
