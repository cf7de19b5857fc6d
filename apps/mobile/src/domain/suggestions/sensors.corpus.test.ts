import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Metric } from '../accessory/accessory.typings';
import { rateReading } from '../comfort/comfortBands';
import { addSamples, readSamples, SAMPLE_MS, type SampleDay } from '../history/samples';
import { DAY, HOUR } from '../time';
import { suggestForRoom } from './rules';

const FOLDER = path.join(process.env.CORPUS_DIR ?? '', 'sensors');
const ROOMS = ['Bathroom', 'Kitchen', 'Room1', 'Room2', 'Room3', 'Toilet'];
/** The files mark no gaps, so a sensor counts as silent this long after its last row. */
const SILENCE_MS = HOUR;

const readRows = (file: string) =>
  readFileSync(path.join(FOLDER, file), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','));

/** The value at each quarter of an hour, or null where the sensor was silent. */
function readQuarters(file: string) {
  const rows = readRows(`open-smart-home/${file}`).map(([at, value]) => ({
    at: Number(at) * 1000,
    value: Number(value),
  }));
  const quarters: { at: number; value: number | null }[] = [];
  rows.forEach((row, index) => {
    const until = rows[index + 1]?.at ?? row.at;
    for (let at = Math.ceil(row.at / SAMPLE_MS) * SAMPLE_MS; at < until; at += SAMPLE_MS) {
      quarters.push({ at, value: at - row.at > SILENCE_MS ? null : row.value });
    }
  });
  return quarters;
}

function isFlagged(metric: Metric, value: number, at = 0, days: Record<number, SampleDay> = {}) {
  const key = { accessoryId: 's', metric };
  const climate = { [metric]: { ...key, value, level: rateReading(metric, value) } };
  const humidity = readSamples(days, key, { from: at - DAY, to: at + 1 });
  return suggestForRoom({ key: 'room', climate, humidity, accessories: [] }, at).length > 0;
}

test('the humidity rule, fed through the sample store, agrees with nine humid quarters in a row', () => {
  const totals = { checked: 0, flagged: 0, stoppedByGap: 0 };
  for (const room of ROOMS) {
    const quarters = readQuarters(`${room}_Humidity.csv`);
    const days: Record<number, SampleDay> = {};
    quarters.forEach(({ at, value }, index) => {
      if (value === null) return;
      const day = Math.floor(at / DAY);
      days[day] = addSamples(
        days[day] ?? {},
        [{ accessoryId: 's', metric: 'humidity', value }],
        at,
      );
      const last = quarters.slice(Math.max(0, index - 8), index + 1).map((it) => it.value);
      const expected = last.length === 9 && last.every((it) => it !== null && it > 65);
      if (isFlagged('humidity', value, at, days) !== expected) throw new Error(`${room} at ${at}`);
      totals.checked += 1;
      totals.flagged += Number(expected);
      totals.stoppedByGap += Number(
        last.includes(null) && last.every((it) => it === null || it > 65),
      );
    });
  }
  expect(totals.flagged).toBeGreaterThan(0);
  expect(totals.stoppedByGap).toBeGreaterThan(0);
});

test('the temperature rule flags the rows outside 18 to 24', () => {
  const values = ROOMS.flatMap((room) =>
    readRows(`open-smart-home/${room}_Temperature.csv`).map(([, value]) => Number(value)),
  );
  const expected = values.filter((value) => value < 18 || value > 24);
  expect(expected.length).toBeGreaterThan(0);
  expect(values.filter((value) => isFlagged('temp', value))).toEqual(expected);
});

test('the air rule flags the rows above 1,200 ppm', () => {
  const values = readRows('uci-occupancy-co2.csv').map((row) => Number(row[4]));
  const expected = values.filter((value) => value > 1200);
  expect(expected.length).toBeGreaterThan(0);
  expect(values.filter((value) => isFlagged('co2', value))).toEqual(expected);
});
