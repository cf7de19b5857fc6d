import { View } from 'react-native';

import { usePalette } from '@/theme';

import { styles } from './Card.styles';
import type { CardProps } from './Card.typings';

export function Card({ tint, style, ...rest }: CardProps) {
  const palette = usePalette();
  const colors = tint
    ? { backgroundColor: palette[`${tint}Tint`], borderColor: palette[`${tint}Tint`] }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return <View {...rest} style={[styles.card, colors, style]} />;
}
