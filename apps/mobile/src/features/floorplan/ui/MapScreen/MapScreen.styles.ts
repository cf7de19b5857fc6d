import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1, gap: SPACE.sm },
  band: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  top: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  tools: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  toolLine: { flexDirection: 'row', gap: SPACE.sm, pointerEvents: 'box-none' },
  gap: { flex: 1, marginLeft: -SPACE.sm, pointerEvents: 'none' },
  faded: { opacity: 0 },
  title: { pointerEvents: 'none' },
  cover: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  covered: { display: 'none' },
  dock: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  sideDock: { paddingTop: SPACE.sm },
  left: {
    position: 'absolute',
    left: SPACE.lg,
    top: SPACE.sm,
    bottom: SPACE.sm,
    pointerEvents: 'box-none',
  },
  right: { position: 'absolute', right: SPACE.lg, top: SPACE.sm, gap: SPACE.sm },
  legend: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  sideTitle: {
    gap: SPACE.ms,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
