import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

import { MARKER_WIDTH } from '../../lib/ribbonScale';
import { RIBBON_HEIGHT, TRACK_HEIGHT, TRACK_MIDDLE } from './DayRibbon.const';

const SIDE_WIDTH = 80;
const LINE_HEIGHT = 36;

export const styles = StyleSheet.create({
  ribbon: { height: RIBBON_HEIGHT, flexDirection: 'row', userSelect: 'none' },
  window: { flex: 1 },
  content: { height: RIBBON_HEIGHT },
  track: { position: 'absolute', top: TRACK_MIDDLE - TRACK_HEIGHT / 2 },
  label: { position: 'absolute', textAlign: 'center', pointerEvents: 'none' },
  hour: { bottom: 0 },
  line: {
    position: 'absolute',
    top: TRACK_MIDDLE - LINE_HEIGHT / 2,
    height: LINE_HEIGHT,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: RIBBON_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { top: 0 },
  struck: { textDecorationLine: 'line-through' },
  side: { width: SIDE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  sideLine: { flexDirection: 'row', alignItems: 'center' },
  sideWords: { textAlign: 'center' },
  previewLine: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  preview: { paddingHorizontal: SPACE.ms, paddingVertical: 1, borderRadius: RADIUS.round },
});
