import { DAY } from '../time/durations';
import { makePlacement, TWO_ROOMS } from './plan.fixture';
import { reconcilePlacements } from './reconcilePlacements';

const [lamp, plug] = ['lamp', 'plug'].map((id) =>
  makePlacement(id, { roomId: 'hall', x: 1, y: 2 }),
);
const plan = { ...TWO_ROOMS, placements: [lamp!, plug!] };
const census = (...ids: string[]) => ({ ids: new Set(ids), covers: () => true });
const withoutPlug = reconcilePlacements(plan, census('lamp'), 0).plan;

describe('reconcilePlacements', () => {
  it('returns the same plan while every accessory exists, or its absence proves nothing', () => {
    expect(reconcilePlacements(plan, census('lamp', 'plug'), 0).plan).toBe(plan);
    expect(reconcilePlacements(plan, { ...census('lamp'), covers: () => false }, 0).plan).toBe(
      plan,
    );
    expect(reconcilePlacements(withoutPlug, census('lamp'), DAY).plan).toBe(withoutPlug);
  });

  it('drops a removed accessory and restores it where it was', () => {
    expect(withoutPlug.placements).toEqual([lamp]);
    expect(reconcilePlacements(withoutPlug, census('lamp', 'plug'), 29 * DAY).plan).toEqual(plan);
  });

  it('forgets a dropped placement after 30 days', () => {
    expect(reconcilePlacements(withoutPlug, census('lamp'), 30 * DAY).plan.dropped).toEqual([]);
  });

  it('restores nothing into a room that has since been deleted', () => {
    const next = reconcilePlacements(
      { ...withoutPlug, rooms: [] },
      census('lamp', 'plug'),
      DAY,
    ).plan;
    expect([next.placements, next.dropped]).toEqual([[lamp], []]);
  });

  it('drops nothing when no known accessory survives', () => {
    expect(reconcilePlacements(plan, census('stranger'), 0)).toEqual({ plan, noneSurvive: true });
  });
});
