import { getLocalDay, MINUTE, moment } from '../time';
import { getDaylight, getSunPosition, listSunTimes } from '.';

const MILAN = { latitude: 45.46, longitude: 9.19 };
const SVALBARD = { latitude: 78.22, longitude: 15.63 };
const AUCKLAND = { latitude: -36.85, longitude: 174.76 };

describe('the sun', () => {
  it('stands in the south at a northern noon', () => {
    const { altitude, azimuth } = getSunPosition(Date.parse('2027-03-20T11:31Z'), MILAN);
    expect(altitude).toBeCloseTo(90 - MILAN.latitude, 0);
    expect(azimuth).toBeCloseTo(180, 0);
  });

  it('gives full daylight at noon, none at midnight and about half at sunset', () => {
    const day = getLocalDay(Date.parse('2027-01-06T12:00Z'), 'Europe/Rome');
    const [sunset = NaN] = listSunTimes('sunset', day, MILAN);
    expect(getDaylight(Date.parse('2027-01-06T11:30Z'), MILAN)).toBe(1);
    expect(getDaylight(day.from, MILAN)).toBe(0);
    expect(getDaylight(sunset, MILAN)).toBeCloseTo(0.5, 1);
    expect(getDaylight(sunset + 45 * MINUTE, MILAN)).toBe(0);
  });

  it('rises once in a local day beside the date line', () => {
    const zone = 'Pacific/Auckland';
    const day = getLocalDay(Date.parse('2027-01-06T00:00Z'), zone);
    const hours = listSunTimes('sunrise', day, AUCKLAND).map((at) => moment.tz(at, zone).hour());
    expect(hours).toEqual([6]);
  });

  it.each(['2027-06-21', '2027-12-21'])('neither rises nor sets in Svalbard on %s', (date) => {
    const day = getLocalDay(Date.parse(`${date}T12:00Z`), 'Arctic/Longyearbyen');
    expect(listSunTimes('sunrise', day, SVALBARD)).toEqual([]);
    expect(listSunTimes('sunset', day, SVALBARD)).toEqual([]);
  });
});
