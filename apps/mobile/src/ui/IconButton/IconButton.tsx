import { usePalette } from '@/theme';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { styles } from './IconButton.styles';
import type { IconButtonProps } from './IconButton.typings';

export function IconButton({ icon, tone, variant = 'plain', style, ...rest }: IconButtonProps) {
  const palette = usePalette();
  const outline = { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 };
  return (
    <Tappable {...rest} style={[styles.button, variant === 'outlined' && outline, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Tappable>
  );
}
