import type { Accessory } from '../accessory/accessory.typings';
import { getClosure, type Closure } from './securityStatus';

const MOST_URGENT_FIRST: readonly Closure[] = ['open', 'unlocked', 'unknown', 'locked', 'closed'];

/** How a door or window stands, from its contact and its lock. Null if it has neither. */
export function getOpeningClosure(linked: (Accessory | undefined)[]): Closure | null {
  const closures = linked.map((accessory) => accessory && getClosure(accessory));
  return MOST_URGENT_FIRST.find((closure) => closures.includes(closure)) ?? null;
}
