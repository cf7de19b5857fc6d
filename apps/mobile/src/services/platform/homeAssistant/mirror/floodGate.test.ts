import fc from 'fast-check';

import { createFloodGate } from './floodGate';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('every message comes through in order, within 100 ms', () => {
  const pauses = fc.array(fc.oneof(fc.nat(6), fc.nat(6), fc.nat(150)), { size: 'large' });
  fc.assert(
    fc.property(pauses, (gaps) => {
      const taken: { index: number; wait: number }[] = [];
      const gate = createFloodGate<{ index: number; at: number }>(({ index, at }) =>
        taken.push({ index, wait: Date.now() - at }),
      );
      gaps.forEach((gap, index) => {
        gate.pass({ index, at: Date.now() });
        jest.advanceTimersByTime(gap);
      });
      jest.runAllTimers();
      expect(taken.map(({ index }) => index)).toEqual([...gaps.keys()]);
      expect(taken.filter(({ wait }) => wait > 100)).toEqual([]);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('a flood is read ten times a second, and the next lone message at once', () => {
  const moments = new Set<number>();
  const gate = createFloodGate(() => moments.add(Date.now()));
  for (let sent = 0; sent < 200; sent++) {
    gate.pass(sent);
    jest.advanceTimersByTime(5);
  }
  expect(moments.size).toBe(8 + 10);
  jest.advanceTimersByTime(150);
  gate.pass('lone');
  expect(moments).toContain(Date.now());
});

test('messages do not pile up while timers stand still', () => {
  const take = jest.fn();
  const gate = createFloodGate(take);
  for (let sent = 0; sent < 10_000; sent++) gate.pass(sent);
  expect(take.mock.calls.length).toBeGreaterThan(9500);
});
