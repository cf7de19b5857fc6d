import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web answers the space bar only on a button, and switches and tabs need it too. */
export function getKeyProps(role: Role, onPress: (() => void) | undefined): object | null {
  if (role === 'button' || !onPress) return null;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
