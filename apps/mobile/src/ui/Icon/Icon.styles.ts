import { StyleSheet } from 'react-native';

import { FONT } from '@/theme';

export const styles = StyleSheet.create({
  glyph: { fontFamily: FONT.icons, textAlign: 'center', includeFontPadding: false },
});
