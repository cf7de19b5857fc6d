import AsyncStorage from '@react-native-async-storage/async-storage';

import { addSamples, readSamples, SAMPLE_MS, type SampleDay } from '@/domain/history/samples';
import { createEmptyPlan } from '@/domain/plan/createEmptyPlan';
import { DAY } from '@/domain/time';

import { usePlanStore } from './planStore';
import { usePromptStore } from './promptStore';
import { useSampleStore } from './sampleStore';
import { loadHomeStores } from './scopes';

jest.mock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: {} }));

const MB = 1024 * 1024;
const KEYS = Array.from({ length: 40 }, (_, index) => ({
  accessoryId: String(index).padStart(32, 'a'),
  metric: 'co2' as const,
}));

/** Jumps about far more than a real sensor, so that its changes take more room. */
const getValue = (at: number, index: number) => 400 + (((at / SAMPLE_MS) * 337 + index) % 900);

function imposeAndroidLimits() {
  const disk = new Map<string, string>();
  Object.assign(AsyncStorage, {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key: string) => disk.get(key) ?? null,
    multiRemove: async (keys: string[]) => keys.forEach((key) => disk.delete(key)),
    async setItem(key: string, text: string) {
      const used = [...disk.values()].reduce((sum, { length }) => sum + length, 0);
      if (text.length > 2 * MB || used + text.length > 6 * MB) throw new Error('disk is full');
      disk.set(key, text);
    },
  });
}

test('a month of 40 series and the plan survive a restart within Android’s storage limits', async () => {
  imposeAndroidLimits();
  const to = Math.floor(Date.now() / DAY) * DAY + DAY;
  const span = { from: to - 30 * DAY, to };
  const plan = createEmptyPlan('home', () => 'plan', 0);
  await loadHomeStores('home');
  await usePlanStore.save({ plan });
  for (let start = span.from; start < span.to; start += DAY) {
    let day: SampleDay = {};
    for (let at = start; at < start + DAY; at += SAMPLE_MS) {
      day = addSamples(
        day,
        KEYS.map((key, index) => ({ ...key, value: getValue(at, index) })),
        at,
      );
    }
    await useSampleStore.save(start, () => day);
  }

  await loadHomeStores('another');
  expect(useSampleStore.getState().days).toEqual({});
  await loadHomeStores('home');
  await useSampleStore.whenLoaded();

  expect(usePlanStore.getState().plan).toEqual(plan);
  expect(usePromptStore.getState().storageProblems).toEqual([]);
  KEYS.forEach((key, index) => {
    const points = readSamples(useSampleStore.getState().days, key, span);
    expect(points.filter(({ at, value }) => value === getValue(at, index))).toHaveLength(30 * 96);
  });
}, 60_000);
