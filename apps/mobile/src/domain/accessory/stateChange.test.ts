import fc from 'fast-check';

import { makeAccessory } from './accessory.fixture';
import { applyChange, canTake, captureState, isFulfilled } from './stateChange';

const percent = fc.integer({ min: 1, max: 100 });
const lampChange = fc.oneof(
  fc.record({ on: fc.boolean() }),
  fc.record({ brightness: percent }),
  fc.record({ kelvin: fc.integer({ min: 2000, max: 6500 }) }),
  fc.record({ color: fc.record({ hue: fc.integer({ min: 0, max: 359 }), saturation: percent }) }),
);

test('any change to a lamp is fulfilled by its result, and undone by the captured state', () => {
  fc.assert(
    fc.property(fc.array(lampChange), lampChange, (past, change) => {
      let lamp = makeAccessory('lamp', 'light', { on: true, brightness: 50, kelvin: 2700 });
      for (const earlier of past) lamp = { ...lamp, state: applyChange(lamp, earlier) };
      const back = captureState(lamp)!;
      const changed = { ...lamp, state: applyChange(lamp, change) };

      expect(isFulfilled(changed.state, change)).toBe(true);
      expect(canTake(lamp, back)).toBe(true);
      expect(captureState({ ...lamp, state: applyChange(changed, back) })).toEqual(back);
    }),
    { seed: 7 },
  );
});

test('an unknown state fulfils nothing and cannot be captured', () => {
  for (const change of [{ on: false }, { locked: true }, { position: 0 }, { targetTemp: 20 }]) {
    expect(isFulfilled({}, change)).toBe(false);
  }
  expect(captureState(makeAccessory('lamp', 'light', {}))).toBeNull();
});

test('hues meet across zero, and a half-open blind is not open all the way', () => {
  const red = { on: true, color: { hue: 358, saturation: 100 } };
  expect(isFulfilled(red, { color: { hue: 2, saturation: 100 } })).toBe(true);
  expect(isFulfilled({ open: true, position: 50 }, { open: true })).toBe(false);
});

test('a device takes only what it supports, within its limits', () => {
  const thermostat = makeAccessory('heating', 'thermostat', {});
  expect(canTake(thermostat, { mode: 'heat', targetTemp: 30 })).toBe(true);
  expect(canTake(thermostat, { targetTemp: 31 })).toBe(false);
  expect(canTake(thermostat, { mode: 'cool' })).toBe(false);
  expect(canTake(makeAccessory('plug', 'outlet', {}), { brightness: 10 })).toBe(false);
  expect(canTake(makeAccessory('plug', 'outlet', {}), { locked: false })).toBe(false);
});
