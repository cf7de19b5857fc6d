import { Pressable } from 'react-native';

import { styles } from './Tappable.styles';
import type { TappableProps } from './Tappable.typings';
import { getWebProps } from './webProps';

/** Anything that can be pressed: it has a role and a name, and shows the press. */
export function Tappable(props: TappableProps) {
  const { label, role = 'button', style, disabled, ...rest } = props;
  return (
    <Pressable
      {...rest}
      {...getWebProps(props)}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}
