import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme';

import { PANEL_GRIP_HEIGHT } from './PullUpPanel.const';

export const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
  },
  body: { flexGrow: 1 },
  grip: { height: PANEL_GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: 2, opacity: 0.6 },
});
