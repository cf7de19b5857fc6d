import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stageCentred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
  },
  sheetCentred: { width: 480, borderRadius: RADIUS.card, paddingTop: SPACE.sm },
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    opacity: 0.6,
  },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
