import type { Trigger } from '@/domain/routines/automation.typings';
import type { DraftTrigger } from '@/domain/routines/rule.schema';
import type { SunEvent } from '@/domain/sun';
import { getWeekday, MINUTE, moment, type Weekday } from '@/domain/time';

import type { HubClient } from '../client.typings';
import { asRecord, compact, lookUp } from '../wireValues';
import { readStateTest, readThreshold, writeStateTest, writeThreshold } from './accessoryTests';
import {
  readClock,
  readOffset,
  readWeekdays,
  writeClock,
  writeOffset,
  writeWeekdays,
} from './clockValues';
import { isEnabled, isInDoubt, toList, type Item } from './syntax';

const OTHER: Trigger = { kind: 'other' };

const SUN_TRIGGERS: Record<string, SunEvent> = {
  'sun.sunrise': 'sunrise',
  'sun.sunset': 'sunset',
  'sun.dawn': 'dawn',
  'sun.dusk': 'dusk',
  'sun.solar_noon': 'solarNoon',
  'sun.solar_midnight': 'nadir',
};

const OPPOSITES = { on: 'off', off: 'on' };

/** A time that a helper or a timestamp sensor holds. */
function readHeldTime(client: HubClient, at: unknown, weekdays: Weekday[]): Trigger {
  const { entity_id: entityId = at, offset } = asRecord(at);
  const entity = client.entities.get(String(entityId));
  const shift = readOffset(offset);
  if (!entity || shift === undefined) return OTHER;

  const daily = readClock(entity.state);
  if (daily !== undefined) {
    return { kind: 'time', timeOfDay: readClock(writeClock(daily + shift)) ?? daily, weekdays };
  }
  // A sensor may have moved on to its next time before a later offset is reached.
  if (entity.domain === 'sensor' && shift > 0) return OTHER;
  const { timeZone } = client.getFacts();
  const instant = moment.tz(entity.state, moment.ISO_8601, timeZone).valueOf() + shift;
  const isDue = !Number.isNaN(instant) && weekdays.includes(getWeekday(instant, timeZone));
  return isDue ? { kind: 'instant', at: instant } : OTHER;
}

function readTimes(client: HubClient, item: Item): Trigger[] {
  const weekdays = readWeekdays(item.weekday);
  if (!weekdays) return [OTHER];
  return toList(item.at).map((at) => {
    const timeOfDay = readClock(at);
    if (timeOfDay === undefined) return readHeldTime(client, at, weekdays);
    return { kind: 'time', timeOfDay, weekdays };
  });
}

/** "/5" means divisible by five. Empty for a value that the hub would reject. */
function readPatternField(value: unknown, count: number): number[] {
  const all = Array.from({ length: count }, (_, index) => index);
  const [, slash, digits] = /^(\/?)(\d+)$/.exec(String(value)) ?? [];
  if (value === '*') return all;
  return all.filter((reading) =>
    slash ? reading % Number(digits) === 0 : reading === Number(digits),
  );
}

function readPattern({ hours, minutes, seconds }: Item): Trigger {
  // Units below the smallest that is given are zero, and those above it match anything.
  const usedMinutes = minutes ?? (hours === undefined ? undefined : 0);
  const fields = {
    hours: readPatternField(hours ?? '*', 24),
    minutes: readPatternField(usedMinutes ?? '*', 60),
    seconds: readPatternField(seconds ?? (usedMinutes === undefined ? null : 0), 60),
  };
  return Object.values(fields).every(({ length }) => length > 0)
    ? { kind: 'pattern', ...fields }
    : OTHER;
}

function readSun(event: SunEvent | undefined, offset: unknown, sign: number): Trigger {
  const shift = readOffset(offset);
  if (!event || shift === undefined) return OTHER;
  return { kind: 'sun', event, offsetMin: (sign * shift) / MINUTE || 0 };
}

export function readTrigger(client: HubClient, item: Item): Trigger[] {
  if (!isEnabled(item)) return [];
  if (isInDoubt(item)) return [OTHER];
  switch (item.trigger) {
    case 'time':
      return readTimes(client, item);
    case 'time_pattern':
      return [readPattern(item)];
    case 'sun':
      return [readSun(lookUp(SUN_TRIGGERS, `sun.${item.event}`), item.offset, 1)];
    case 'numeric_state':
      return [readThreshold(client, item) ?? OTHER];
    case 'state':
      return [readStateTest(client, item, item.to) ?? OTHER];
    default: {
      const { offset, offset_type: side, type = 'civil' } = asRecord(item.options);
      const event = type === 'civil' ? lookUp(SUN_TRIGGERS, item.trigger) : undefined;
      return [readSun(event, offset, side === 'after' ? 1 : -1)];
    }
  }
}

export function writeTrigger(client: HubClient, trigger: DraftTrigger): Item {
  switch (trigger.kind) {
    case 'time': {
      const weekday = writeWeekdays(trigger.weekdays);
      return compact({ trigger: 'time', at: writeClock(trigger.timeOfDay), weekday });
    }
    case 'sun':
      return {
        trigger: 'sun',
        event: trigger.event,
        offset: writeOffset(trigger.offsetMin * MINUTE),
      };
    case 'threshold':
      return { trigger: 'numeric_state', ...writeThreshold(client, trigger) };
    case 'state': {
      const { entityId, word } = writeStateTest(client, trigger);
      const from = lookUp(OPPOSITES, word);
      // Without either, a device that merely comes back online would start the automation.
      const origin = from ? { from } : { not_from: ['unavailable', 'unknown'] };
      return { trigger: 'state', entity_id: entityId, ...origin, to: word };
    }
  }
}
