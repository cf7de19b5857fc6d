import fc from 'fast-check';

import type { Accessory } from '../accessory/accessory.typings';
import type { Automation, Condition, Trigger } from '../routines/automation.typings';
import { DAY, HOUR, MINUTE, moment, WEEKDAYS } from '../time';
import {
  buildTimetable,
  canSkipAlone,
  createAlmanac,
  expectState,
  findSkippedRun,
  predictRuns,
  recallState,
  type OwnSkip,
} from '.';
import { getRibbonSpan, groupEvents, listRibbonEvents, type RibbonSources } from './ribbonEvents';
import { mergeRuns } from './runLog';
import { daily, inRome, makeAutomation, makeSkip, ROME } from './schedule.fixture';

const NOW = inRome('2027-01-06 20:00');
const EVERY_MINUTE: Trigger = {
  kind: 'pattern',
  hours: [...Array(24).keys()],
  minutes: [...Array(60).keys()],
  seconds: [0],
};
const LAMP = {
  type: 'light',
  traits: { power: true, brightness: true },
  state: { on: true, brightness: 40 },
} as Accessory;

const show = (at: number) => moment.tz(at, ROME.timeZone).format('ddd HH:mmZ');
const plan = (automations: Automation[], skips: OwnSkip[] = [], now = NOW) =>
  buildTimetable({ automations, scenes: [], skips }, ROME, now);

function predict(fields: Partial<Automation>, from: number, days = 3) {
  return predictRuns(makeAutomation(fields), createAlmanac({ from, to: from + days * DAY }, ROME));
}

describe('prediction', () => {
  const triggers = [daily(2.5), daily(7)];

  it('leaves out the 02:30 that spring skips, and keeps 07:00', () => {
    expect(predict({ triggers }, inRome('2027-03-27'), 2).map(({ at }) => show(at))).toEqual([
      'Sat 02:30+01:00',
      'Sat 07:00+01:00',
      'Sun 07:00+02:00',
    ]);
  });

  it('has both of the 02:30s that autumn repeats', () => {
    expect(predict({ triggers }, inRome('2027-10-31'), 1).map(({ at }) => show(at))).toEqual([
      'Sun 02:30+02:00',
      'Sun 02:30+01:00',
      'Sun 07:00+01:00',
    ]);
  });

  it('puts a daily time on the clock once a day, in any zone and season', () => {
    const zones = fc.constantFrom(
      'Europe/Rome',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
    );
    fc.assert(
      fc.property(zones, fc.nat(364), fc.integer({ min: 4, max: 22 }), (timeZone, day, hour) => {
        const from = moment.tz('2027-01-01', timeZone).add(day, 'days');
        const span = { from: +from, to: +from.clone().add(5, 'days') };
        const runs = predictRuns(
          makeAutomation({ triggers: [daily(hour)] }),
          createAlmanac(span, { timeZone, location: null }),
        );
        expect(runs.map(({ at }) => moment.tz(at, timeZone).format('H:mm'))).toEqual(
          Array(5).fill(`${hour}:00`),
        );
      }),
      { seed: 16, numRuns: 300 },
    );
  });

  it('applies the conditions that it can know, and flags a run that hangs on others', () => {
    const overnight: Condition = {
      kind: 'time',
      after: 21 * HOUR,
      before: 6 * HOUR,
      weekdays: ['thu'],
    };
    const either: Condition = {
      kind: 'group',
      match: 'any',
      conditions: [overnight, { kind: 'other' }],
    };
    const list = (conditions: Condition[]) =>
      predict({ conditions }, NOW).map(({ certain }) => certain);
    expect(list([overnight])).toEqual([true]);
    expect(list([either])).toEqual([false, true, false]);
    expect(list([{ kind: 'group', match: 'none', conditions: [overnight] }])).toEqual([true, true]);
    expect(list([{ kind: 'sun', isUp: true }])).toEqual([]);
    expect(list([{ kind: 'time', after: 0, before: 0, weekdays: [...WEEKDAYS] }])).toHaveLength(3);
  });
});

describe('the timetable', () => {
  it('has nothing for a disabled automation, and one run for one that runs all the time', () => {
    expect(plan([makeAutomation({ enabled: false })]).runs).toEqual([]);
    expect(plan([makeAutomation({ triggers: [EVERY_MINUTE] })]).runs).toMatchObject([
      { at: NOW + MINUTE, repeats: true },
    ]);
  });

  it('expects no change from a skipped run, nor from one that may not happen', () => {
    const { changes } = plan([makeAutomation()], [makeSkip('2027-01-06 22:00')]);
    const getOn = (time: string) => expectState(LAMP, changes.get('lamp') ?? [], inRome(time)).on;
    expect([getOn('2027-01-06 23:00'), getOn('2027-01-07 23:00')]).toEqual([true, false]);
    expect(plan([makeAutomation({ conditions: [{ kind: 'other' }] })]).changes.size).toBe(0);
  });

  it('recalls a past hour from what was recorded', () => {
    const activity = [{ accessoryId: 'lamp', at: NOW - HOUR, state: { on: true }, cause: null }];
    expect(recallState(LAMP, activity, NOW - 2 * HOUR).on).toBe(false);
    expect(recallState(LAMP, activity, NOW - MINUTE)).toBe(LAMP.state);
  });
});

describe('a skip', () => {
  const run = {
    automationId: 'night',
    at: inRome('2027-01-06 22:00'),
    certain: true,
    bySun: false,
  };

  it('is refused where it would take another run with it', () => {
    expect(canSkipAlone(makeAutomation({ triggers: [daily(22), daily(22.25)] }), run, ROME)).toBe(
      true,
    );
    expect(canSkipAlone(makeAutomation({ triggers: [EVERY_MINUTE] }), run, ROME)).toBe(false);
  });

  it('follows a run that is moved within its day, unless there is no telling which it is', () => {
    const follow = (triggers: Trigger[]) =>
      findSkippedRun(makeAutomation({ triggers }), makeSkip('2027-01-06 22:00'), ROME, NOW)?.at;
    expect(follow([daily(23)])).toBe(inRome('2027-01-06 23:00'));
    expect(follow([daily(21), daily(23)])).toBeUndefined();
  });
});

describe('the ribbon', () => {
  function list(sources: Partial<RibbonSources>, now: number) {
    const empty = { runs: [], upcoming: [], skips: [], commands: [], calendar: [], location: null };
    return listRibbonEvents({ ...empty, ...sources }, getRibbonSpan(now, ROME.timeZone), now);
  }

  it('runs from yesterday 00:00 to three days from now', () => {
    expect(getRibbonSpan(NOW, ROME.timeZone)).toEqual({
      from: inRome('2027-01-05'),
      to: NOW + 3 * DAY,
    });
  });

  it('shows a past skip as skipped, unless the run happened all the same', () => {
    const skip = makeSkip('2027-01-05 22:00');
    const runs = [{ automationId: 'night', at: skip.occurrence + 200, failed: false }];
    expect(list({ skips: [skip] }, NOW)).toMatchObject([{ status: 'skipped' }]);
    expect(list({ skips: [skip], runs }, NOW)).toMatchObject([{ status: 'past' }]);
  });

  it('groups crowded events without losing one', () => {
    const commands = [0, 10, 40, 70, 300].map((minutes) => ({
      id: `${minutes}`,
      accessoryId: 'lamp',
      change: { on: true },
      at: NOW - DAY + minutes * MINUTE,
      source: 'tap' as const,
    }));
    expect(groupEvents(list({ commands }, NOW), HOUR).map(({ length }) => length)).toEqual([
      3, 1, 1,
    ]);
  });

  it('logs a run once, keeps its failure, and is not flooded by a busy automation', () => {
    const run = { automationId: 'night', at: NOW, failed: true };
    const busy = Array.from({ length: 1000 }, (_, index) => ({
      automationId: 'busy',
      at: NOW + index * MINUTE,
      failed: false,
    }));
    const log = mergeRuns([run], [{ ...run, at: NOW - 3, failed: false }, ...busy]);
    expect(log.filter(({ automationId }) => automationId === 'night')).toMatchObject([
      { failed: true },
    ]);
    expect(log.length).toBeLessThan(100);
  });
});
