import type { Automation } from '@/domain/routines/automation.typings';
import { toDraft } from '@/domain/routines/automationDraft';
import type { AutomationDraft } from '@/domain/routines/rule.schema';

import type { HubClient } from '../client.typings';
import { writeLight } from '../mappers/light';
import { asPercent, asRecord, compact, isSame } from '../wireValues';
import { readActions, writeActions } from './actions';
import { readClock, readOffset, readWeekdays } from './clockValues';
import { readConditions, writeCondition } from './conditions';
import { readRule, toEntityIds, toList, type Item, type Rule } from './syntax';
import { readTrigger, writeTrigger } from './triggers';

type Behaviour = Omit<Automation, 'id' | 'name' | 'enabled'>;

export function writeRule(client: HubClient, draft: AutomationDraft): Rule {
  return {
    triggers: [writeTrigger(client, draft.trigger)],
    conditions: draft.conditions.map((condition) => writeCondition(client, condition)),
    actions: writeActions(client, draft),
  };
}

/** Spells a trigger or condition one way, so that two that mean the same compare as equal. */
function respellTest(item: Item): Item {
  const respellClock = (value: unknown) => toList(value ?? '0:00').map((it) => readClock(it) ?? it);
  return {
    ...item,
    entity_id: toEntityIds(item.entity_id),
    at: respellClock(item.at),
    after: respellClock(item.after),
    before: respellClock(item.before),
    offset: readOffset(item.offset) ?? item.offset,
    weekday: readWeekdays(item.weekday) ?? item.weekday,
    from: toList(item.from),
    to: toList(item.to),
    state: toList(item.state),
  };
}

/** One call for each entity, with brightness in the hub's own scale. */
function respellAction(item: Item): Item[] {
  const { entity_id: entityIds, ...otherTargets } = asRecord(item.target);
  if (entityIds === undefined || typeof item.data === 'string') return [item];
  const { brightness_pct: percent, ...data } = asRecord(item.data);
  const brightness = writeLight({ brightness: asPercent(percent) }).brightness ?? percent;
  return toEntityIds(entityIds).map((entityId) => ({
    ...item,
    target: { ...otherTargets, entityId },
    data: compact({ brightness, ...data }),
  }));
}

function respell({ triggers, conditions, actions }: Rule): Rule {
  return {
    triggers: triggers.map(respellTest),
    conditions: conditions.map(respellTest),
    actions: actions.flatMap(respellAction),
  };
}

/** Proves, by writing the draft back, that the editor would keep everything that the rule says. */
function survivesEditing(client: HubClient, rule: Rule, draft: AutomationDraft | null): boolean {
  try {
    return draft !== null && isSame(respell(writeRule(client, draft)), respell(rule));
  } catch {
    // It asks something of a device that the editor would not offer.
    return false;
  }
}

export function readBehaviour(client: HubClient, config: Item): Behaviour {
  const rule = readRule(config);
  const triggers = rule.triggers.flatMap((item) => readTrigger(client, item));
  const behaviour = {
    // A blueprint's triggers show only once the hub has expanded it.
    triggers: config.use_blueprint ? [{ kind: 'other' as const }] : triggers,
    conditions: readConditions(client, rule.conditions),
    ...readActions(client, rule.actions),
  };
  const draft = toDraft({ id: '-', name: '-', enabled: true, ...behaviour });
  return { ...behaviour, editable: survivesEditing(client, rule, draft) };
}
