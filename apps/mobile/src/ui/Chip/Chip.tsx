import { usePalette } from '@/theme';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles } from './Chip.styles';
import type { ChipProps } from './Chip.typings';

export function Chip({
  label,
  spokenLabel = label,
  icon,
  iconTone = 'muted',
  isSelected,
  role = 'checkbox',
  style,
  ...rest
}: ChipProps) {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <Tappable
      {...rest}
      {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected }}
      role={role}
      label={spokenLabel}
      style={[styles.chip, colors, style]}
    >
      {icon && <Icon name={icon} size={18} tone={isSelected ? 'accent' : iconTone} />}
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}
