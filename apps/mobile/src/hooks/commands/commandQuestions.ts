import { i18n } from '@/copy/i18n';
import type { Accessory, StateChange } from '@/domain/accessory/accessory.typings';
import {
  guardsHome,
  isProtected,
  letsPeopleIn,
  needsCode,
} from '@/domain/accessory/accessoryRules';
import type { Scene } from '@/domain/routines/scene.typings';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import type { Question } from '@/store/promptStore';

function isGuardedOutlet(accessory: Accessory): boolean {
  const choice = useHomeSettingsStore.getState().accessories[accessory.id]?.protected;
  return isProtected(accessory, choice);
}

function getGuardedVerb(accessory: Accessory, change: StateChange) {
  if (change.alarm === 'disarmed') return 'disarm';
  if (change.locked === false) return 'unlock';
  if (letsPeopleIn(accessory, change)) return 'open';
  if (change.on === false && isGuardedOutlet(accessory)) return 'cutPower';
  if (!needsCode(accessory, change)) return null;
  return change.locked ? 'lock' : 'arm';
}

/** What has to be asked before a command is sent. Null if nothing. */
export function getCommandQuestion(accessory: Accessory, change: StateChange): Question | null {
  const verb = getGuardedVerb(accessory, change);
  if (!verb) return null;
  return {
    title: i18n.t(`commands.ask.${verb}.title`, { name: accessory.name }),
    message: i18n.t(`commands.ask.${verb}.message`),
    confirmLabel: i18n.t(`commands.ask.${verb}.confirm`),
    codeFormat: needsCode(accessory, change) ? accessory.traits.code?.format : undefined,
  };
}

/** A scene asks first if it would do what a command asks about, or if there is no telling. */
export function getSceneQuestion(
  { name, memberIds, actions }: Scene,
  getAccessory: (id: string) => Accessory | undefined,
): Question | null {
  const targets = new Map(actions?.map(({ accessoryId, state }) => [accessoryId, state]));
  const guarded = (memberIds ?? [])
    .flatMap((id) => getAccessory(id) ?? [])
    .filter((member) => {
      const change = targets.get(member.id);
      if (!change) return guardsHome(member) || isGuardedOutlet(member);
      return letsPeopleIn(member, change) || (change.on === false && isGuardedOutlet(member));
    });
  if (memberIds && guarded.length === 0) return null;
  const names = guarded.map((member) => member.name).join(', ');
  return {
    title: i18n.t('commands.ask.scene.title', { name }),
    message: memberIds
      ? i18n.t('commands.ask.scene.guarded', { names })
      : i18n.t('commands.ask.scene.unknown'),
    confirmLabel: i18n.t('commands.ask.scene.confirm'),
  };
}
