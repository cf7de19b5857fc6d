import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

export const TOP_BAR_HEIGHT = TOUCH_TARGET + 2 * SPACE.sm;
export const LENGTH_LABEL = { width: 64, height: 18 };

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  grow: { flexGrow: 1 },
  panel: { padding: SPACE.md, gap: SPACE.ms },
  topBar: { flexDirection: 'row', gap: SPACE.sm, pointerEvents: 'box-none' },
  floorButton: { flexShrink: 1, marginRight: 'auto' },
  untouchable: { pointerEvents: 'none' },
  toolbar: { flexDirection: 'row', padding: SPACE.xs, borderBottomWidth: 1 },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    borderRadius: RADIUS.field,
  },
  length: { position: 'absolute', ...LENGTH_LABEL, alignItems: 'center', pointerEvents: 'none' },
  lengthText: {
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.xs,
    overflow: 'hidden',
    userSelect: 'none',
  },
  handle: {
    position: 'absolute',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
