import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { Text } from 'react-native';

import { usePalette } from '@/theme';

import { styles } from './Icon.styles';
import type { IconProps } from './Icon.typings';

/** Decoration: whatever holds it carries the accessible name. */
export function Icon({ name, size = 24, tone = 'text', color }: IconProps) {
  const palette = usePalette();
  const box = { fontSize: size, lineHeight: size, width: size, height: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, box, { color: color ?? palette[tone] }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
