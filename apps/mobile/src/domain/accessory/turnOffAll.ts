import type { AccessorySettings } from '../rooms/homeSettings';
import type { Accessory, AccessoryAction, AccessoryType } from './accessory.typings';
import { isCounted, isProtected } from './accessoryRules';

export interface BulkContext {
  /** The chips in force. None means every type. */
  types: readonly AccessoryType[];
  /** By accessory id. */
  settings: Record<string, AccessorySettings>;
  /** The accessories that the user put on the map, rather than an automatic layout. */
  placedByUser: ReadonlySet<string>;
}

/** A switch may be anything, a pump or a setting, so it joins only on the user's say. */
export function joinsBulk(
  accessory: Accessory,
  { settings, placedByUser }: Omit<BulkContext, 'types'>,
): boolean {
  const own = settings[accessory.id];
  const { group, opener } = accessory.traits;
  if (group || opener || isProtected(accessory, own?.protected)) return false;
  if (accessory.kind !== 'switch') return isCounted(accessory);
  return own?.joinsBulk ?? (isCounted(accessory) && placedByUser.has(accessory.id));
}

/** What "Turn off all" would do: lights, fans and outlets, and heating only under its own chip. */
export function listTurnOffActions(
  accessories: Accessory[],
  context: BulkContext,
): AccessoryAction[] {
  const { types } = context;
  return accessories.flatMap<AccessoryAction>((accessory) => {
    const { id: accessoryId, type, state, traits } = accessory;
    if ((types.length > 0 && !types.includes(type)) || !joinsBulk(accessory, context)) return [];
    if (type === 'climate') {
      const isRunning = state.mode !== undefined && state.mode !== 'off';
      const mayStop = types.includes('climate') && traits.modes?.includes('off');
      return isRunning && mayStop ? { accessoryId, state: { mode: 'off' } } : [];
    }
    return state.on && traits.power ? { accessoryId, state: { on: false } } : [];
  });
}
