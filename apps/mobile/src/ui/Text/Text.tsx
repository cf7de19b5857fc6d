import { Text as NativeText } from 'react-native';

import { usePalette } from '@/theme';

import { styles } from './Text.styles';
import type { TextProps } from './Text.typings';

export function Text({ variant = 'body', tone = 'text', style, ...rest }: TextProps) {
  const palette = usePalette();
  return (
    <NativeText {...rest} style={[styles.text, styles[variant], { color: palette[tone] }, style]} />
  );
}
