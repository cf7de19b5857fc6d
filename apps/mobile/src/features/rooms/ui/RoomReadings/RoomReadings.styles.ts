import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + SPACE.xxs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  // Out of the flow, so that a tile is as wide as its words need.
  lineBox: { height: 24, marginTop: SPACE.xs },
  line: { position: 'absolute', left: 0, right: 0 },
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.ms,
    borderRadius: RADIUS.control,
  },
  noteText: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
