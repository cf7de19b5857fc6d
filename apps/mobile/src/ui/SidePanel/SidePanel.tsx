import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_PANEL_WIDTH, usePalette } from '@/theme';

/** The column at the right of a tablet's screen. Its content scrolls by itself. */
export function SidePanel({ style, ...rest }: ViewProps) {
  const palette = usePalette();
  const { top, bottom, right } = useSafeAreaInsets();
  const panel = {
    width: Math.min(SIDE_PANEL_WIDTH, useWindowDimensions().width * 0.42) + right,
    paddingTop: top,
    paddingBottom: bottom,
    paddingRight: right,
    backgroundColor: palette.surface,
    borderLeftColor: palette.border,
    borderLeftWidth: 1,
  };
  return <View role="complementary" {...rest} style={[panel, style]} />;
}
