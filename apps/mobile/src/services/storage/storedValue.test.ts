import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import * as v from 'valibot';

import { openStoredValue, type StorageProblem } from './storedValue';

jest.mock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: {} }));

const KEY = 'floorplan/home/plan/v1/';
let disk: Map<string, string>;
let problems: StorageProblem[];

const working = {
  getAllKeys: async () => [...disk.keys()],
  getItem: async (key: string) => disk.get(key) ?? null,
  setItem: async (key: string, text: string) => void disk.set(key, text),
  multiRemove: async (keys: string[]) => keys.forEach((key) => disk.delete(key)),
};
const behave = (faults: Partial<typeof working> = {}) =>
  Object.assign(AsyncStorage, working, faults);

const open = (version = 1) =>
  openStoredValue('home', { name: 'plan', version, schema: v.string() }, (problem) =>
    problems.push(problem),
  );

beforeEach(() => {
  disk = new Map();
  problems = [];
  behave();
});

test('a damaged copy is set aside, and the good one opens, with one notice', async () => {
  await (await open()).write('kitchen');
  disk.set(`${KEY}0`, '{"revision":1,"sl');
  const reopened = await open();
  expect(reopened.value).toBe('kitchen');
  await reopened.write('hall');

  expect((await open()).value).toBe('hall');
  expect(disk.get(`${KEY}0`)).toBe('{"revision":1,"sl');
  expect(problems).toEqual(['usedCopy']);
});

test('data that cannot be read for a while is not overwritten, and gives way only to later work', async () => {
  const first = await open();
  await first.write('draft');
  await first.write('kitchen');
  behave({ getItem: () => Promise.reject(new Error('locked')) });
  const blind = await open();
  expect(blind.value).toBeUndefined();
  behave();
  expect((await open()).value).toBe('kitchen');

  await blind.write('redrawn');
  expect((await open()).value).toBe('redrawn');
  expect(disk.get(`${KEY}0`)).toContain('kitchen');
  expect(problems).toEqual(['usedDefaults']);
});

test("a newer version's data is left whole", async () => {
  await (await open(2)).write('future');
  await (await open()).write('present');
  expect(problems).toEqual(['newerVersion']);
  expect((await open(2)).value).toBe('future');
});

test('in a full store the oldest history gives way, and only then does a write fail', async () => {
  const day = (number: number) => `floorplan/home/days/readings/${number}/v1/0`;
  for (const number of [9, 10, 11]) disk.set(day(number), '[]');
  let capacity = 3;
  behave({
    async setItem(key, text) {
      if (!disk.has(key) && disk.size >= capacity) throw new Error('full');
      disk.set(key, text);
    },
  });
  expect(await (await open()).write('kitchen')).toBe(true);
  expect([...disk.keys()]).toEqual([day(11), `${KEY}0`, `${KEY}1`]);

  capacity = 0;
  expect(await (await open(2)).write('hall')).toBe(false);
  expect(problems).toEqual(['writeFailed']);
});

test('a value too large to read back, or a broken disk, costs neither the plan nor history', async () => {
  disk.set('floorplan/home/days/readings/9/v1/0', '[]');
  const file = await open();
  await file.write('kitchen');
  const before = new Map(disk);
  expect(await file.write('è'.repeat(1_000_000))).toBe(false);
  behave({ setItem: () => Promise.reject(new Error('I/O error')) });
  expect(await file.write('hall')).toBe(false);
  expect(disk).toEqual(before);
});

test('whichever write is cut off, the last saved value or the new one opens', async () => {
  const saves = fc.array(fc.option(fc.constantFrom(0, 1)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(saves, async (cuts) => {
      disk.clear();
      behave();
      await (await open()).write('first');
      let saved = 'first';
      for (const [round, cutAt] of cuts.entries()) {
        const file = await open();
        expect(file.value).toBe(saved);
        let writes = 0;
        behave({
          async setItem(key, text) {
            const isCut = writes++ === cutAt;
            disk.set(key, isCut ? text.slice(0, 12) : text);
            if (isCut) throw new Error('killed');
          },
        });
        if (await file.write(`plan ${round}`)) saved = `plan ${round}`;
        behave();
      }
      expect((await open()).value).toBe(saved);
    }),
    { seed: 3 },
  );
});
