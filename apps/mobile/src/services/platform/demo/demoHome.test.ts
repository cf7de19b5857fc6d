import * as v from 'valibot';

import { ACCESSORY_TYPES, type Accessory } from '@/domain/accessory/accessory.typings';
import { canTake } from '@/domain/accessory/stateChange';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { findRoomAt } from '@/domain/geometry/findRoomAt';
import { distance } from '@/domain/geometry/vector';
import { floorplanSchema } from '@/domain/plan/plan.schema';
import { isSecurityDevice } from '@/domain/security/securityStatus';
import { listSunTimes } from '@/domain/sun';
import { DAY, getLocalDay, getTimeOfDay, HOUR, MINUTE } from '@/domain/time';

import { openDemo } from './demo.fixture';
import { findLocation } from './home/findLocation';

const ROME = 'Europe/Rome';
const TIMES = ['2027-01-06T02:10Z', '2027-01-06T19:42Z', '2027-06-21T10:00Z', '2027-10-31T22:30Z'];

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-06T19:42Z') }));
afterEach(() => jest.useRealTimers());

describe('the demo plan', () => {
  it('is a valid plan, with each accessory inside its own room and each opening in a wall', async () => {
    const plan = v.parse(floorplanSchema, (await openDemo()).drawPlan());
    for (const placement of plan.placements) {
      const room = findRoomAt(deriveFloor(plan, placement.floorLevel), placement)?.room.id;
      expect([placement.accessoryId, room]).toEqual([placement.accessoryId, placement.roomId]);
    }
    const drawn = plan.floors.flatMap(({ level }) => deriveFloor(plan, level).openings);
    expect(drawn).toHaveLength(plan.openings.length);
  });

  it.each([
    ['controls', ({ type }: Accessory) => type !== 'sensor' && type !== 'alarm'],
    ['security', isSecurityDevice],
  ])('keeps the %s markers far enough apart not to cluster', async (_, isShown) => {
    const demo = await openDemo();
    const ids = (await demo.listAccessories('demo')).filter(isShown).map(({ id }) => id);
    const shown = demo.drawPlan().placements.filter(({ accessoryId }) => ids.includes(accessoryId));
    const crowded = shown.flatMap((a, index) =>
      shown
        .slice(index + 1)
        .filter((b) => a.floorLevel === b.floorLevel && distance(a, b) < 1.5)
        .map((b) => [a.accessoryId, b.accessoryId]),
    );
    expect(crowded).toEqual([]);
  });

  it('has every type of accessory, and routines that ask only what each supports', async () => {
    const demo = await openDemo();
    const accessories = await demo.listAccessories('demo');
    expect(new Set(accessories.map(({ type }) => type))).toEqual(new Set(ACCESSORY_TYPES));
    const routines = [...(await demo.listScenes()), ...(await demo.listAutomations())];
    const impossible = routines
      .flatMap(({ actions }) => actions ?? [])
      .filter(
        (action) =>
          !accessories.some((it) => it.id === action.accessoryId && canTake(it, action.state)),
      );
    expect(impossible).toEqual([]);
  });

  it.each(['UTC', ROME, 'America/Los_Angeles', 'Australia/Sydney', 'Pacific/Kiritimati'])(
    'stands where noon is about midday in %s',
    (zone) => {
      const day = getLocalDay(Date.now(), zone);
      const [noon = 0] = listSunTimes('solarNoon', day, findLocation(zone, Date.now()));
      expect(Math.abs(getTimeOfDay(noon, zone) - 12 * HOUR)).toBeLessThan(1.5 * HOUR);
    },
  );
});

describe.each(TIMES)('opened at %s', (time) => {
  const now = Date.parse(time);
  const month = { from: now - 30 * DAY, to: now + 1 };
  beforeEach(() => jest.setSystemTime(now));

  it('has four lights on, and the kitchen window open for 25 minutes', async () => {
    const accessories = await (await openDemo()).listAccessories('demo');
    const lit = accessories.filter(({ type, state }) => type === 'light' && state.on);
    expect(lit.map(({ id }) => id)).toEqual([
      'living-ceiling',
      'living-floor-lamp',
      'kitchen-ceiling',
      'hall-light',
    ]);
    const open = accessories.filter(({ state }) => state.contact === 'open');
    expect(open).toMatchObject([{ id: 'kitchen-window', changedAt: now - 25 * MINUTE }]);
  });

  it('has activity that ends in each present state, at the time it last changed', async () => {
    const demo = await openDemo();
    for (const { id, state, changedAt } of await demo.listAccessories('demo')) {
      const last = (await demo.listActivity([id], month)).at(-1);
      if (!last) continue;
      expect([id, state]).toMatchObject([id, last.state]);
      expect(last.at).toBe(changedAt);
    }
  });

  it('had the landing light on from 01:00 to 05:00 on three nights', async () => {
    const entries = await (await openDemo()).listActivity(['landing-light'], month);
    const nights = entries.filter(({ at, state }, index) => {
      const midnight = getLocalDay(at, ROME).from;
      return (
        state.on && at <= midnight + HOUR && (entries[index + 1]?.at ?? 0) >= midnight + 5 * HOUR
      );
    });
    expect(nights).toHaveLength(3);
  });

  it('has a humid spell that is still going on, after a gap in the readings', async () => {
    const demo = await openDemo();
    const key = { accessoryId: 'bathroom-humidity', metric: 'humidity' } as const;
    const [series] = await demo.readHistory([key], { from: now - DAY, to: now + 1 });
    const points = series?.points ?? [];
    const spell = points.filter(({ at }) => at > now - 2.5 * HOUR).map(({ value }) => value ?? 0);
    expect(Math.min(...spell)).toBeGreaterThan(65);
    expect(spell.at(-1)).toBe((await demo.getState(key.accessoryId))?.humidity);
    expect(points.some(({ value }) => value === null)).toBe(true);
  });
});
