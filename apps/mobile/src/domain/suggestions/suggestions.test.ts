import fc from 'fast-check';

import { makeAccessory } from '../accessory/accessory.fixture';
import type { Accessory, AccessoryState, Metric } from '../accessory/accessory.typings';
import { BANDS, rateReading } from '../comfort/comfortBands';
import type { ActivityEntry } from '../history/history.typings';
import { fromDraft } from '../routines/automationDraft';
import { DAY, HOUR, MINUTE } from '../time';
import { findNightLights, listNights, rankUsage } from './habits';
import { measureHumidSpell } from './humidSpell';
import { addProposals, listPending, recordAnswer, takeBackAnswer } from './ledger';
import { findClimateTarget } from './remedies';
import { draftNightAutomation, suggestForNights, suggestForRoom } from './rules';
import type { Suggestion } from './suggestion.schema';

const NOW = Date.UTC(2027, 0, 10, 12);
const LAMP = makeAccessory('lamp', 'light', { on: false });

function judge(
  metric: Metric,
  value: number,
  past: [minutesAgo: number, number | null][] = [],
  accessories: Accessory[] = [],
) {
  const climate = {
    [metric]: { metric, value, level: rateReading(metric, value), accessoryId: 's' },
  };
  const humidity = past.map(([ago, held]) => ({ at: NOW - ago * MINUTE, value: held }));
  return suggestForRoom({ key: 'room', climate, humidity, accessories }, NOW);
}

const change = (at: number, state: AccessoryState, cause: ActivityEntry['cause'] = null) => ({
  accessoryId: 'lamp',
  at,
  state,
  cause,
});

describe('humidity', () => {
  test('two hours above 65% offers the fan', () => {
    const fan = makeAccessory('fan', 'fan', { on: false });
    expect(judge('humidity', 70, [[120, 66]], [LAMP, fan])).toMatchObject([
      { evidence: { lastedMs: 2 * HOUR }, action: { accessoryId: 'fan', state: { on: true } } },
    ]);
  });

  test('a minute less, exactly 65%, or a gap suggests nothing', () => {
    expect(judge('humidity', 70, [[119, 70]])).toEqual([]);
    expect(
      judge('humidity', 70, [
        [300, 65],
        [10, 70],
      ]),
    ).toEqual([]);
    expect(
      judge('humidity', 70, [
        [300, 70],
        [61, null],
        [60, 70],
      ]),
    ).toEqual([]);
  });

  test('a spell is the run of humid samples at the end', () => {
    const sample = fc.option(fc.integer({ min: 63, max: 80 }), { freq: 12 });
    fc.assert(
      fc.property(fc.array(sample, { maxLength: 40 }), (values) => {
        const points = values.map((value, at) => ({ at, value }));
        const marks = values.map((value) => (value !== null && value > 65 ? 'h' : '.')).join('');
        expect(measureHumidSpell(points, values.length)).toBe(marks.split('.').at(-1)?.length);
      }),
      { seed: 7 },
    );
  });
});

test('temperature and air are flagged only beyond their limits', () => {
  const count = (metric: Metric, values: number[]) => values.map((it) => judge(metric, it).length);
  expect(count('temp', [17.9, 18, 24, 24.1])).toEqual([1, 0, 0, 1]);
  expect(count('aqi', [100, 101])).toEqual([0, 1]);
  expect(count('co2', [1200, 1201])).toEqual([0, 1]);
});

test.each<[number, AccessoryState, object | undefined]>([
  [16, { mode: 'heat', targetTemp: 15 }, { targetTemp: 21 }],
  [16, { mode: 'off' }, { mode: 'heat', targetTemp: 21 }],
  [16, { mode: 'heat', targetTemp: 23 }, undefined],
  [16, { mode: 'heatCool', targetLow: 12, targetHigh: 28 }, { targetLow: 18, targetHigh: 24 }],
  [26, { mode: 'heat', targetTemp: 26 }, { targetTemp: 21 }],
  [26, { mode: 'heat', targetTemp: 19 }, undefined],
  [26, { mode: 'off' }, undefined],
])('at %d°, a radiator at %j is offered %j', (value, state, expected) => {
  const radiator = makeAccessory('radiator', 'thermostat', state);
  expect(findClimateTarget([radiator], value, BANDS.temp)?.state).toEqual(expected);
});

describe('lights at night', () => {
  const nights = listNights({ from: NOW - 7 * DAY, to: NOW }, 'Europe/Rome');
  const onFor = (count: number, late = 0) =>
    nights
      .slice(0, count)
      .flatMap(({ from, to }) => [change(from + late, { on: true }), change(to, { on: false })]);
  const suggest = (
    activity: ActivityEntry[],
    automations: Parameters<typeof suggestForNights>[1] = [],
    lamp = LAMP,
  ) => suggestForNights(findNightLights([lamp], activity, nights), automations, () => null, NOW);

  test('it takes three whole nights', () => {
    expect(nights[0]).toEqual({ from: Date.UTC(2027, 0, 4, 0), to: Date.UTC(2027, 0, 4, 4) });
    expect(suggest(onFor(3))).toMatchObject([{ kind: 'routine' }]);
    expect(suggest(onFor(2))).toEqual([]);
    expect(suggest(onFor(7, MINUTE))).toEqual([]);
  });

  test('a night in which the light was silent does not count', () => {
    const activity = [...onFor(3), change(nights[1]!.from + HOUR, {})].sort((a, b) => a.at - b.at);
    expect(suggest(activity)).toEqual([]);
  });

  test('a light that has been on all week counts', () => {
    const lamp = { ...LAMP, state: { on: true }, changedAt: NOW - 20 * DAY };
    expect(suggest([], [], lamp)).toHaveLength(1);
  });

  test('the automation that it offers settles it, while that is enabled', () => {
    const draft = draftNightAutomation('lamp', 'Off');
    expect(suggest(onFor(3), [fromDraft('a', draft, true)])).toEqual([]);
    expect(suggest(onFor(3), [fromDraft('a', draft, false)])).toHaveLength(1);
  });

  test('a clock change makes a night of three or five hours', () => {
    const measure = (noon: number) =>
      listNights({ from: noon - DAY, to: noon }, 'Europe/Rome').map(({ from, to }) => to - from);
    expect(measure(Date.UTC(2027, 2, 28, 12))).toEqual([3 * HOUR]);
    expect(measure(Date.UTC(2027, 9, 31, 12))).toEqual([5 * HOUR]);
  });
});

test('automations and drop-outs are no use of a device', () => {
  const activity = [
    change(1, { on: true }, { by: 'you' }),
    change(2, { on: false }, { by: 'automation', name: 'Night' }),
    change(3, {}),
    change(4, { on: false }),
    change(5, { on: true }),
  ];
  expect(rankUsage(activity)).toEqual([{ accessoryId: 'lamp', count: 2 }]);
});

describe('answers', () => {
  const found = judge('temp', 15);
  const cold = found[0]!;
  const proposal = (id: string): Suggestion => ({ ...cold, id, source: 'ai', subject: 'ai:lamp' });

  test('a dismissed suggestion stays away for a day, unless it is brought back', () => {
    const ledger = recordAnswer([], cold, 'dismissed', NOW);
    expect(listPending(ledger, found, NOW + DAY - 1)).toEqual([]);
    expect(listPending(ledger, found, NOW + DAY)).toEqual(found);
    expect(listPending(takeBackAnswer(ledger, cold), found, NOW)).toEqual(found);
  });

  test('the AI cannot bring back what was dismissed, but may repeat what was applied', () => {
    const repeat = (status: 'applied' | 'dismissed') =>
      addProposals(recordAnswer([], proposal('a'), status, NOW), [proposal('b')], NOW + 1).ids;
    expect(repeat('dismissed')).toEqual(['a']);
    expect(repeat('applied')).toEqual(['b']);
  });

  test('an unanswered proposal expires', () => {
    expect(listPending([proposal('a')], [], NOW + HOUR)).toHaveLength(1);
    expect(listPending([proposal('a')], [], NOW + 12 * HOUR)).toEqual([]);
  });
});
