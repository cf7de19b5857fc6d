import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Where it is refused, as in a browser without https, the screen just follows the system. */
export function keepAwake(): () => void {
  const tag = `rest-${(holds += 1)}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
