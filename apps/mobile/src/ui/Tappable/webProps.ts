import type { TappableProps } from './Tappable.typings';

/** A phone's own controls need no help with keyboards or long presses. */
export function getWebProps(_props: TappableProps): object | null {
  return null;
}
