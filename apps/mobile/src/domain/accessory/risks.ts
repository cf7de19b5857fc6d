import type { AccessorySettings } from '../rooms/homeSettings';
import type { AutomationDraft } from '../routines/rule.schema';
import type { Scene } from '../routines/scene.typings';
import type { AccessoryInfo, StateChange } from './accessory.typings';
import { guardsHome, isProtected, letsPeopleIn, opensCover } from './accessoryRules';

/** What is never done without asking. */
export type Risk = 'disarm' | 'unlock' | 'open' | 'cutPower';

export interface RiskContext {
  /** Undefined for one that the app does not list. */
  getAccessory(id: string): AccessoryInfo | undefined;
  /** By accessory id. */
  settings: Record<string, AccessorySettings>;
}

const WORST_CHANGES: StateChange[] = [{ on: true }, { on: false }, { open: true }];

/** A group carries the risks of its members. */
export function findRisk(
  accessory: AccessoryInfo,
  change: StateChange,
  { getAccessory, settings }: RiskContext,
): Risk | null {
  if (change.alarm === 'disarmed') return 'disarm';
  if (change.locked === false) return 'unlock';
  // A set also visits what is added on the way, and only once if groups hold each other.
  const reached = new Set([accessory]);
  for (const each of reached) {
    const { group, presumed, memberIds } = each.traits;
    const members = memberIds?.flatMap((id) => getAccessory(id) ?? []) ?? [];
    const mayHideGate = group && presumed && members.length !== memberIds?.length;
    if (letsPeopleIn(each, change) || (mayHideGate && opensCover(change))) return 'open';
    if (change.on === false && isProtected(each, settings[each.id]?.protected)) return 'cutPower';
    members.forEach((member) => reached.add(member));
  }
  return null;
}

/** A member whose target is unknown counts by the worst it could do. Null if members are unknown. */
export function listRiskyMembers(
  { memberIds, actions }: Pick<Scene, 'memberIds' | 'actions'>,
  context: RiskContext,
): AccessoryInfo[] | null {
  const targets = new Map(actions?.map(({ accessoryId, state }) => [accessoryId, state]));
  const isRisky = (member: AccessoryInfo) => {
    const target = targets.get(member.id);
    if (target) return findRisk(member, target, context);
    return guardsHome(member) || WORST_CHANGES.some((change) => findRisk(member, change, context));
  };
  return memberIds?.flatMap((id) => context.getAccessory(id) ?? []).filter(isRisky) ?? null;
}

/** Of an automation and its scene. Null if none is known, but the scene could hide one. */
export function listRiskyTargets(
  { sceneId, actions }: Pick<AutomationDraft, 'sceneId' | 'actions'>,
  scenes: readonly Scene[],
  context: RiskContext,
): AccessoryInfo[] | null {
  const memberIds = actions.map(({ accessoryId }) => accessoryId);
  const own = listRiskyMembers({ memberIds, actions }, context) ?? [];
  if (sceneId === null) return own;
  const scene = scenes.find(({ id }) => id === sceneId);
  const inScene = scene && listRiskyMembers(scene, context);
  if (!inScene) return own.length > 0 ? own : null;
  return [...new Set([...inScene, ...own])];
}
