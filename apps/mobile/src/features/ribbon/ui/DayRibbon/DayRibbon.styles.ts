import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';

import { MARKER_WIDTH } from '../../lib/ribbonScale';
import { RIBBON_HEIGHT, TRACK_HEIGHT, TRACK_MIDDLE } from './DayRibbon.const';

const HOUR_WIDTH = 80;
const LINE_HEIGHT = 36;

export const styles = StyleSheet.create({
  ribbon: { height: RIBBON_HEIGHT, flexDirection: 'row', userSelect: 'none' },
  window: { flex: 1 },
  content: { height: RIBBON_HEIGHT },
  day: { position: 'absolute', top: 0, bottom: 0 },
  track: { position: 'absolute', top: TRACK_MIDDLE - TRACK_HEIGHT / 2 },
  hour: {
    position: 'absolute',
    bottom: 0,
    width: HOUR_WIDTH,
    marginLeft: -HOUR_WIDTH / 2,
    textAlign: 'center',
  },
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
  title: { position: 'absolute', top: 0, textAlign: 'center', pointerEvents: 'none' },
  struck: { textDecorationLine: 'line-through' },
  count: {
    position: 'absolute',
    top: 14,
    right: -2,
    minWidth: 16,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    alignItems: 'center',
  },
  side: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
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
