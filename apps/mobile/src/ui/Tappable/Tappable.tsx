import { Pressable } from 'react-native';

import { getKeyProps } from './keyProps';
import { styles } from './Tappable.styles';
import type { TappableProps } from './Tappable.typings';

/** Anything that can be pressed: it has a role and a name, and shows the press. */
export function Tappable({ label, role = 'button', style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      {...rest}
      {...getKeyProps(role, disabled ? undefined : rest.onPress)}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}
