import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  details: { gap: SPACE.ms, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xl },
  // A long name takes a line of its own, under the buttons.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  title: { flexGrow: 1, flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  buttons: { flexDirection: 'row', marginRight: -SPACE.ms },
  sentence: { marginTop: -SPACE.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  wideLink: { width: '100%' },
  link: { flexGrow: 1, maxWidth: '100%' },
});
