import * as v from 'valibot';

import {
  automationDraftSchema,
  type AutomationDraft,
  type DraftCondition,
  type DraftTrigger,
} from '@/domain/routines/rule.schema';
import { HOUR, WEEKDAYS } from '@/domain/time';

export const RULE_KINDS = ['time', 'sun', 'threshold', 'state'] as const;

export type RuleKind = (typeof RULE_KINDS)[number];

/** Neither passes the schema until a device is chosen and a limit typed. */
const BLANK_TESTS = {
  threshold: { kind: 'threshold', accessoryId: '', metric: 'temp', side: 'above', value: NaN },
  state: { kind: 'state', accessoryId: '', state: 'on' },
} as const;

export const BLANK_TRIGGERS: Record<RuleKind, DraftTrigger> = {
  time: { kind: 'time', timeOfDay: 19 * HOUR, weekdays: [...WEEKDAYS] },
  sun: { kind: 'sun', event: 'sunset', offsetMin: 0 },
  ...BLANK_TESTS,
};

export const BLANK_CONDITIONS: Record<RuleKind, DraftCondition> = {
  time: { kind: 'time', after: 18 * HOUR, before: 23 * HOUR, weekdays: [...WEEKDAYS] },
  sun: { kind: 'sun', isUp: false },
  ...BLANK_TESTS,
};

const BLANK: AutomationDraft = {
  id: null,
  name: '',
  trigger: BLANK_TRIGGERS.time,
  conditions: [],
  sceneId: null,
  actions: [],
};

/** A new automation, filled in from a link if that holds a valid one. A link never names an existing one. */
export function startDraft(linked: string | undefined): AutomationDraft {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), automationDraftSchema), linked);
  return result.success ? { ...result.output, id: null } : BLANK;
}
