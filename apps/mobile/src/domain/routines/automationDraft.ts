import * as v from 'valibot';

import type { Automation } from './automation.typings';
import { automationDraftSchema, type AutomationDraft } from './rule.schema';

/** The automation as the editor holds it, or null if it is more than the editor can hold. */
export function toDraft(automation: Omit<Automation, 'editable'>): AutomationDraft | null {
  const { id, name, triggers, conditions, sceneIds, actions } = automation;
  if (triggers?.length !== 1 || sceneIds.length > 1) return null;
  const [trigger] = triggers;
  // A platform allows longer names than the editor does, which asks for a shorter one on saving.
  const draft = { id, name: '-', trigger, conditions, sceneId: sceneIds[0] ?? null, actions };
  const result = v.safeParse(automationDraftSchema, draft);
  return result.success ? { ...result.output, name } : null;
}

export function fromDraft(id: string, draft: AutomationDraft, enabled: boolean): Automation {
  const { name, trigger, conditions, sceneId, actions } = draft;
  const sceneIds = sceneId === null ? [] : [sceneId];
  return { id, name, enabled, triggers: [trigger], conditions, sceneIds, actions, editable: true };
}
