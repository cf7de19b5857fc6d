import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

const DOT_SIZE = 36;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
  stepper: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  track: { height: 4, marginHorizontal: SPACE.md, borderRadius: RADIUS.round, overflow: 'hidden' },
  bar: { height: '100%' },
  list: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  footer: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.sm, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field },
  grip: { width: TOUCH_TARGET, height: 56, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, minHeight: 56, justifyContent: 'center', padding: SPACE.xs },
  rowButton: { paddingHorizontal: SPACE.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { position: 'absolute', margin: -DOT_SIZE / 2, pointerEvents: 'none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    textAlign: 'center',
    pointerEvents: 'none',
  },
  floors: { pointerEvents: 'box-none' },
});
