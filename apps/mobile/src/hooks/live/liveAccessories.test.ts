import { makeAccessory } from '@/domain/accessory/accessory.fixture';

import { LiveAccessories } from './liveAccessories';

const lamp = (id: string, brightness: number) =>
  makeAccessory(id, 'light', { on: true, brightness });

function watch() {
  jest.useFakeTimers();
  const live = new LiveAccessories();
  live.setLinked(true);
  live.replaceAll([lamp('a', 1), lamp('b', 1)]);
  const [onA, onB] = [jest.fn(), jest.fn()];
  live.subscribe(['a'], onA);
  live.subscribe(['b'], onB);
  return { live, onA, onB };
}

test('a lone change shows at once, a storm in a few batches, and neither wakes a bystander', () => {
  const { live, onA, onB } = watch();
  live.receive(lamp('a', 2));
  expect(live.get('a')?.state.brightness).toBe(2);
  for (let step = 1; step <= 200; step++) {
    jest.advanceTimersByTime(5);
    live.receive(lamp('a', step / 2));
  }
  jest.runAllTimers();
  expect(live.get('a')?.state.brightness).toBe(100);
  expect(onA.mock.calls.length).toBeLessThanOrEqual(7);
  expect(onB).not.toHaveBeenCalled();
});

test('a meter that never stops chattering holds a lamp back by 100 ms at most', () => {
  const { live } = watch();
  for (let step = 1; step <= 100; step++) {
    jest.advanceTimersByTime(70);
    live.receive(lamp('a', step));
  }
  live.receive(lamp('b', 55));
  jest.advanceTimersByTime(100);
  expect(live.get('b')?.state.brightness).toBe(55);
});

test('nothing is known while the link is down, and all is on its return', () => {
  const { live } = watch();
  live.setLinked(false);
  live.receive(lamp('a', 30));
  expect(live.get('a')).toMatchObject({ reachable: false });
  expect(live.get('a')?.state).toEqual({});
  live.setLinked(true);
  expect(live.getAll(['a', 'b'])).toEqual([lamp('a', 30), lamp('b', 1)]);
});

test('a tap reaches its own marker at once, and summaries just after', () => {
  const { live, onA } = watch();
  const onSummary = jest.fn();
  live.subscribeSummary(['a', 'b'], onSummary);
  live.setPending('a', [{ on: false }]);
  live.setPending('b', [{ on: false }]);
  expect([onA.mock.calls.length, onSummary.mock.calls.length]).toEqual([1, 0]);
  jest.advanceTimersByTime(50);
  expect(onSummary).toHaveBeenCalledTimes(1);
});

test('only a lasting stream counts as a flood, and only while it lasts', () => {
  const { live } = watch();
  const reports: boolean[] = [];
  live.flood.subscribe((isFlooded) => reports.push(isFlooded));
  for (let step = 1; step <= 100; step++) live.receive(lamp('a', step));
  jest.runAllTimers();
  expect(reports).toEqual([]);

  for (let step = 1; step <= 200; step++) {
    live.receive(lamp('a', step / 2));
    jest.advanceTimersByTime(5);
  }
  expect(reports).toEqual([true]);
  jest.runAllTimers();
  expect(reports).toEqual([true, false]);
});

test.each([5000, 5750])('summaries share the frames of a flood of %d ms, and end true', (ms) => {
  const { live, onA } = watch();
  const [batches, summaries] = [new Set<number>(), [] as number[]];
  let summarised;
  onA.mockImplementation(() => batches.add(Date.now()));
  live.subscribeSummary(['a'], () => {
    summaries.push(Date.now());
    summarised = live.get('a')?.state.brightness;
  });
  for (let left = ms; left > 0; left -= 5) {
    live.receive(lamp('a', left));
    jest.advanceTimersByTime(5);
  }
  const [before, last] = summaries.slice(-2);
  expect([batches.has(before!), batches.has(last!), last! - before!]).toEqual([true, true, 1500]);
  jest.advanceTimersByTime(1500);
  expect(summarised).toBe(5);
});
