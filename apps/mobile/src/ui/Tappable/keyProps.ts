import type { Role } from 'react-native';

/** A phone's own controls answer a keyboard already. */
export function getKeyProps(_role: Role, _onPress: (() => void) | undefined): object | null {
  return null;
}
