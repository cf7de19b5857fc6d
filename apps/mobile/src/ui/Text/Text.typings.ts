import type { TextProps as NativeTextProps } from 'react-native';

import type { Tone, TypeStyle } from '@/theme';

export interface TextProps extends NativeTextProps {
  /** `body` unless given. */
  variant?: TypeStyle;
  /** `text` unless given. */
  tone?: Tone;
}
