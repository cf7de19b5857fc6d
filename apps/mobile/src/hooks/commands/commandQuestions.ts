import { i18n } from '@/copy/i18n';
import type { Accessory, StateChange } from '@/domain/accessory/accessory.typings';
import { needsCode } from '@/domain/accessory/accessoryRules';
import { findRisk, listRiskyMembers, type RiskContext } from '@/domain/accessory/risks';
import type { Scene } from '@/domain/routines/scene.typings';
import type { Question } from '@/store/promptStore';

/** What has to be asked before a command is sent. Null if nothing. */
export function getCommandQuestion(
  accessory: Accessory,
  change: StateChange,
  context: RiskContext,
): Question | null {
  const codeFormat = needsCode(accessory, change) ? accessory.traits.code?.format : undefined;
  const risk = findRisk(accessory, change, context);
  if (!risk && !codeFormat) return null;
  const verb = risk ?? (change.locked ? 'lock' : 'arm');
  return {
    title: i18n.t(`commands.ask.${verb}.title`, { name: accessory.name }),
    message: i18n.t(`commands.ask.${verb}.message`),
    confirmLabel: i18n.t(`commands.ask.${verb}.confirm`),
    codeFormat,
  };
}

/** A scene asks first if it would do what a command asks about, or if there is no telling. */
export function getSceneQuestion(scene: Scene, context: RiskContext): Question | null {
  const risky = listRiskyMembers(scene, context);
  if (risky?.length === 0) return null;
  return {
    title: i18n.t('commands.ask.scene.title', { name: scene.name }),
    message: risky
      ? i18n.t('commands.ask.scene.guarded', { names: risky.map(({ name }) => name).join(', ') })
      : i18n.t('commands.ask.scene.unknown'),
    confirmLabel: i18n.t('commands.ask.scene.confirm'),
  };
}
