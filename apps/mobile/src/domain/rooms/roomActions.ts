import type {
  Accessory,
  AccessoryAction,
  AccessoryInfo,
  StateChange,
} from '../accessory/accessory.typings';
import { guardsHome, isCounted } from '../accessory/accessoryRules';
import { canTake, captureState, isFulfilled } from '../accessory/stateChange';
import { joinsBulk, type BulkContext } from '../accessory/turnOffAll';
import type { Scene } from '../routines/scene.typings';

export function isLamp(accessory: AccessoryInfo): boolean {
  return accessory.type === 'light' && isCounted(accessory);
}

/** Never a garage door, a gate, a door or a window. */
export function isShade(accessory: AccessoryInfo): boolean {
  const { kind, traits } = accessory;
  // A nameless cover that only opens and closes is as likely to be a gate.
  if (traits.presumed && !traits.position && !traits.tilt) return false;
  return (kind === 'blind' || kind === 'curtain') && isCounted(accessory);
}

/** One change for each accessory that answers, can take it, and is not there already. */
export function listChanges(accessories: readonly Accessory[], state: StateChange) {
  return accessories
    .filter((each) => each.reachable && canTake(each, state) && !isFulfilled(each.state, state))
    .map(({ id }): AccessoryAction => ({ accessoryId: id, state }));
}

/** The mean brightness of the dimmable lamps that are on. */
export function getSharedBrightness(lamps: readonly Accessory[]): number {
  const levels = lamps.flatMap(({ state }) => (state.on && state.brightness) || []);
  return Math.round(levels.reduce((sum, level) => sum + level, 0) / Math.max(1, levels.length));
}

/** Dims the lamps that are on, or all of them in a dark room. All the way down is off. */
export function listDimActions(lamps: readonly Accessory[], brightness: number) {
  if (brightness === 0) return listChanges(lamps, { on: false });
  const lit = lamps.filter(({ state, traits }) => state.on && traits.brightness);
  return listChanges(lit.length > 0 ? lit : lamps, { on: true, brightness });
}

/** A room as it is now, without what guards the home or what a bulk action would spare. */
export function captureRoom(
  accessories: readonly Accessory[],
  context: Omit<BulkContext, 'types'>,
) {
  return accessories.flatMap<AccessoryAction>((accessory) => {
    const belongs = !guardsHome(accessory) && accessory.kind !== 'vent';
    const state = belongs && joinsBulk(accessory, context) && captureState(accessory);
    return state ? { accessoryId: accessory.id, state } : [];
  });
}

/** Those that touch the room, starting with the ones that are most its own. */
export function listRoomScenes(scenes: readonly Scene[], accessoryIds: readonly string[]): Scene[] {
  const here = new Set(accessoryIds);
  return scenes
    .map((scene) => {
      const members = scene.memberIds ?? [];
      return { scene, share: members.filter((id) => here.has(id)).length / members.length };
    })
    .filter(({ share }) => share > 0)
    .sort((a, b) => b.share - a.share)
    .map(({ scene }) => scene);
}

/** Every member is known to be as the scene would set it. */
export function isSceneActive(
  { actions }: Scene,
  getAccessory: (id: string) => Accessory | undefined,
): boolean {
  if (!actions?.length) return false;
  return actions.every(({ accessoryId, state }) =>
    isFulfilled(getAccessory(accessoryId)?.state ?? {}, state),
  );
}
