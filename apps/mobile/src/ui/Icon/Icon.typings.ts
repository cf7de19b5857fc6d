import type GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import type { Tone } from '@/theme';

/** Always write it as a whole literal: the web build keeps only the glyphs that it finds named. */
export type IconName = keyof typeof GLYPHS;

export interface IconProps {
  /** A Material Community Icons glyph. */
  name: IconName;
  /** 24 unless given. */
  size?: number;
  /** `text` unless given. */
  tone?: Tone;
  /** Wins over the tone. */
  color?: string;
}
