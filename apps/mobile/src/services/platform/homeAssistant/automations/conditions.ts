import type { Condition } from '@/domain/routines/automation.typings';
import type { DraftCondition } from '@/domain/routines/rule.schema';

import type { HubClient } from '../client.typings';
import { compact, findWord, lookUp } from '../wireValues';
import { readStateTest, readThreshold, writeStateTest, writeThreshold } from './accessoryTests';
import { readClock, readWeekdays, writeClock, writeWeekdays } from './clockValues';
import { isEnabled, isInDoubt, updateConditions, type Item } from './syntax';

const OTHER: Condition = { kind: 'other' };
const SUN = 'sun.sun';
const SUN_STATES = { above_horizon: true, below_horizon: false };
const MATCHES = { and: 'all', or: 'any', not: 'none' } as const;

function readTime(item: Item): Condition {
  const weekdays = readWeekdays(item.weekday);
  const after = readClock(item.after ?? '0:00');
  const before = readClock(item.before ?? '0:00');
  if (!weekdays) return OTHER;
  if (after !== undefined && before !== undefined) return { kind: 'time', after, before, weekdays };
  // The hours come from a helper, but the days are still known.
  const days: Condition = { kind: 'time', after: 0, before: 0, weekdays };
  return { kind: 'group', match: 'all', conditions: [days, OTHER] };
}

function readState(client: HubClient, item: Item): Condition {
  if (item.for) return OTHER;
  const isUp = item.entity_id === SUN ? lookUp(SUN_STATES, item.state) : undefined;
  if (isUp !== undefined) return { kind: 'sun', isUp };
  return readStateTest(client, item, item.state) ?? OTHER;
}

export function readConditions(client: HubClient, items: Item[]): Condition[] {
  return items.filter(isEnabled).map((item) => {
    if (isInDoubt(item)) return OTHER;
    if (item.condition === 'time') return readTime(item);
    if (item.condition === 'state') return readState(client, item);
    if (item.condition === 'numeric_state') return readThreshold(client, item) ?? OTHER;
    const match = lookUp(MATCHES, item.condition);
    if (!match) return OTHER;
    return {
      kind: 'group',
      match,
      conditions: readConditions(client, updateConditions(item.conditions)),
    };
  });
}

export function writeCondition(client: HubClient, condition: DraftCondition): Item {
  switch (condition.kind) {
    case 'time': {
      const weekday = writeWeekdays(condition.weekdays);
      // Midnight is what the hub assumes for both ends, but it wants at least one key.
      const after = condition.after > 0 || (!weekday && condition.before === 0);
      return compact({
        condition: 'time',
        after: after ? writeClock(condition.after) : undefined,
        before: condition.before > 0 ? writeClock(condition.before) : undefined,
        weekday,
      });
    }
    case 'sun':
      return { condition: 'state', entity_id: SUN, state: findWord(SUN_STATES, condition.isUp) };
    case 'threshold':
      return { condition: 'numeric_state', ...writeThreshold(client, condition) };
    case 'state': {
      const { entityId, word } = writeStateTest(client, condition);
      return { condition: 'state', entity_id: entityId, state: word };
    }
  }
}
