import fc from 'fast-check';

import { boundsMeet } from '@/domain/geometry/bounds';
import { SEEDED } from '@/domain/plan/plan.fixture';

import { placeLabels } from './placeLabels';

const AREA = { x: 0, y: 0, width: 360, height: 400 };
const anyBox = fc.record({
  x: fc.integer({ min: -100, max: 400 }),
  y: fc.integer({ min: -100, max: 450 }),
  width: fc.integer({ min: 28, max: 190 }),
  height: fc.integer({ min: 22, max: 60 }),
});

it('shows labels whole, near their places and clear of each other', () => {
  const check = fc.property(fc.array(anyBox, { maxLength: 40, size: 'max' }), (wanted) => {
    const places = placeLabels(wanted, AREA);
    places.forEach((place, index) => {
      if (!place) return;
      const { x, y, width, height } = place;
      expect(
        Math.min(x, y, AREA.width - x - width, AREA.height - y - height),
      ).toBeGreaterThanOrEqual(0);
      expect(Math.abs(x - wanted[index]!.x)).toBeLessThanOrEqual(width);
      expect(Math.abs(y - wanted[index]!.y)).toBeLessThanOrEqual(2 * height);
      expect(places.filter((other) => other && boundsMeet(place, other))).toEqual([place]);
    });
  });
  fc.assert(check, SEEDED);
});

it('keeps the first in place, slides the next aside, and hides one with nowhere to go', () => {
  const box = { x: 100, y: 100, width: 80, height: 30 };
  expect(placeLabels([box, { ...box, y: 115 }, box], AREA)).toEqual([
    box,
    { ...box, y: 133 },
    null,
  ]);
});
