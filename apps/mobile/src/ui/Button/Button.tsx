import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles } from './Button.styles';
import type { ButtonProps } from './Button.typings';

export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = 'outlined',
  isDanger,
  isBusy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const palette = usePalette();
  const looks = {
    filled: { fill: palette.button, line: palette.button, ink: palette.onButton },
    outlined: { fill: palette.surface, line: palette.border, ink: palette.text },
    text: { fill: 'transparent', line: 'transparent', ink: palette.accent },
  }[variant];
  const ink = isDanger && variant !== 'filled' ? palette.danger : looks.ink;

  return (
    <Tappable
      {...rest}
      label={spokenLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: looks.fill, borderColor: looks.line }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={ink} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text
        variant={variant === 'filled' ? 'name' : 'label'}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Tappable>
  );
}
