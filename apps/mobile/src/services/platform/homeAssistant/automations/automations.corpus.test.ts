import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createAlmanac, predictRuns } from '@/domain/schedule';
import { listSunTimes } from '@/domain/sun';
import { DAY, MINUTE, WEEKDAYS } from '@/domain/time';

import { readAutomation } from './rules.fixture';

/** The files are free-form, and the oracle below reads them without any of the app's code. */
type Raw = Record<string, string> & { conditions?: Raw[] };

const FOLDER = path.join(process.env.CORPUS_DIR ?? '', 'automations');
/** Monday to Sunday, in a zone without offsets. */
const WEEK = { from: Date.parse('2027-01-04T00:00Z'), to: Date.parse('2027-01-11T00:00Z') };
const PLACE = { timeZone: 'UTC', location: { latitude: 51.5, longitude: 0 } };
const MINUTES = Array.from(
  { length: (7 * DAY) / MINUTE },
  (_, index) => new Date(WEEK.from + index * MINUTE),
);

const configs = readdirSync(FOLDER).flatMap((file) =>
  (JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8')) as Raw[]).map(
    (config, index) => [`${file} ${index}`, config] as const,
  ),
);

const listOf = <Item = Raw>(value: unknown) => [value ?? []].flat() as Item[];
const clockOf = (date: Date) => date.toISOString().slice(11, 16);

function fits(pattern: string, reading: number) {
  if (pattern === '*') return true;
  return String(pattern).startsWith('/')
    ? reading % Number(pattern.slice(1)) === 0
    : reading === Number(pattern);
}

/** Walks through the week a minute at a time. */
function listFirings(trigger: Raw): number[] {
  const kind = trigger.trigger ?? trigger.platform;
  if (kind === 'sun') {
    const [hours = 0, minutes = 0] = (trigger.offset ?? '0:0')
      .replace(/^[+-]/, '')
      .split(':')
      .map(Number);
    const offset = (trigger.offset?.startsWith('-') ? -1 : 1) * (hours * 60 + minutes) * MINUTE;
    return listSunTimes(trigger.event as 'sunrise', WEEK, PLACE.location).map((at) => at + offset);
  }
  return MINUTES.filter((date) => {
    if (kind === 'time')
      return listOf<string>(trigger.at).some((at) => at.slice(0, 5) === clockOf(date));
    if (kind !== 'time_pattern') return false;
    return (
      fits(trigger.hours ?? '*', date.getUTCHours()) &&
      fits(trigger.minutes ?? '0', date.getUTCMinutes())
    );
  }).map(Number);
}

function isRuledOut(condition: Raw, date: Date): boolean {
  if (condition.condition === 'and')
    return listOf(condition.conditions).some((it) => isRuledOut(it, date));
  if (condition.entity_id === 'sun.sun') {
    // London's January sun rises just after 08:00, too near to call.
    const isUp = clockOf(date) > '08:15' && clockOf(date) < '16:00';
    return isUp && condition.state === 'below_horizon';
  }
  if (condition.condition !== 'time') return false;
  const clock = `${clockOf(date)}:00`;
  const days = listOf<string>(condition.weekday ?? WEEKDAYS);
  const isInHours = clock >= (condition.after ?? '00') && clock < (condition.before ?? '24');
  return !isInHours || !days.includes(WEEKDAYS[(date.getUTCDay() + 6) % 7] ?? '');
}

it('has automations to read', () => expect(configs.length).toBeGreaterThan(60));

it.each(configs)(
  '%s runs at exactly its literal times, and claims no more than is known',
  (_, config) => {
    const conditions = listOf(config.conditions ?? config.condition);
    const firings = new Set(listOf(config.triggers ?? config.trigger).flatMap(listFirings));
    const expected = [...firings]
      .filter((at) => !conditions.some((condition) => isRuledOut(condition, new Date(at))))
      .sort((a, b) => a - b);

    const automation = readAutomation(config);
    const runs = predictRuns(automation, createAlmanac(WEEK, PLACE));
    expect(automation.triggers?.length).toBeGreaterThan(0);
    expect(runs.map(({ at }) => at)).toEqual(expected);
    const isKnown = conditions.every((condition) => condition.condition === 'time');
    expect(runs.filter(({ certain }) => certain !== isKnown)).toEqual([]);
    expect(automation.editable).toBe(false);
  },
);
