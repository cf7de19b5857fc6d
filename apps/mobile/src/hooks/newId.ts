import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not `randomUUID`: a browser lacks it on a plain http page, as a wall tablet's often is. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
