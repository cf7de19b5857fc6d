import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DAY, HOUR, MINUTE } from '../time';
import { getDaylight, listSunTimes } from '.';

const POLAR_CIRCLE = 66.5;

const rows = readFileSync(
  path.join(process.env.CORPUS_DIR ?? '', 'sun/sunrise-sunset-usno.csv'),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => {
    const [place, latitude, longitude, date, sunrise, sunset, kind] = line.trim().split(',');
    const from = Date.parse(`${date}T00:00Z`);
    const location = { latitude: Number(latitude), longitude: Number(longitude) };
    return { place, date, sunrise, sunset, kind, location, day: { from, to: from + DAY } };
  });

it.each(rows.filter(({ location }) => Math.abs(location.latitude) < POLAR_CIRCLE))(
  'is within a minute of the Naval Observatory in $place on $date',
  (row) => {
    for (const event of ['sunrise', 'sunset'] as const) {
      const errors = listSunTimes(event, row.day, row.location).map((at) =>
        Math.abs(at - Date.parse(`${row.date}T${row[event]}Z`)),
      );
      expect(errors).toHaveLength(1);
      expect(errors[0]).toBeLessThanOrEqual(MINUTE);
    }
  },
);

// On the first and last days of a polar day or night, small differences of method decide.
const isMidSeason = ({ date, kind }: (typeof rows)[number]) =>
  kind?.startsWith('polar') && /-(05|21)$/.test(date ?? '');

it.each(rows.filter(isMidSeason))('has a $kind in $place on $date', ({ kind, day, location }) => {
  expect([
    ...listSunTimes('sunrise', day, location),
    ...listSunTimes('sunset', day, location),
  ]).toEqual([]);
  const daylight = Array.from({ length: 24 }, (_, hour) =>
    getDaylight(day.from + hour * HOUR, location),
  );
  expect(daylight.every((factor) => factor > 0.5 === (kind === 'polar_day'))).toBe(true);
});
