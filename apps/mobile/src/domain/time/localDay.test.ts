import { findClockTime, getLocalDay, HOUR, listLocalDays, MINUTE, moment } from '.';

const ROME = 'Europe/Rome';
const toIso = (at: number) => new Date(at).toISOString();
const dayOf = (date: string, zone = ROME) => getLocalDay(Date.parse(`${date}T12:00Z`), zone);

describe('local days', () => {
  it('have 23 and 25 hours when the clocks change', () => {
    const hours = ['2027-03-27', '2027-03-28', '2027-10-31']
      .map((date) => dayOf(date))
      .map(({ from, to }) => (to - from) / HOUR);
    expect(hours).toEqual([24, 23, 25]);
  });

  it('follow one another without a gap, with their weekdays', () => {
    const days = listLocalDays(
      { from: Date.parse('2027-03-26T23:30Z'), to: Date.parse('2027-03-29T10:00Z') },
      ROME,
    );
    expect(days.map((day) => day.weekday)).toEqual(['sat', 'sun', 'mon']);
    expect(days.slice(1).map((day) => day.from)).toEqual(days.slice(0, -1).map((day) => day.to));
  });

  it('keep 07:00 at 07:00 through a clock change', () => {
    expect(findClockTime(dayOf('2027-03-28'), 7 * HOUR, ROME).map(toIso)).toEqual([
      '2027-03-28T05:00:00.000Z',
    ]);
    expect(findClockTime(dayOf('2027-10-31'), 7 * HOUR, ROME).map(toIso)).toEqual([
      '2027-10-31T06:00:00.000Z',
    ]);
  });

  it('have no 02:30 in spring and two in autumn', () => {
    const time = 2 * HOUR + 30 * MINUTE;
    expect(findClockTime(dayOf('2027-03-28'), time, ROME)).toEqual([]);
    expect(findClockTime(dayOf('2027-10-31'), time, ROME).map(toIso)).toEqual([
      '2027-10-31T00:30:00.000Z',
      '2027-10-31T01:30:00.000Z',
    ]);
  });

  it('start at 01:00 where the change takes midnight away', () => {
    const zone = 'America/Santiago';
    const day = dayOf('2027-09-05', zone);
    expect(moment.tz(day.from, zone).format('HH:mm')).toBe('01:00');
    expect(findClockTime(day, 0, zone)).toEqual([]);
    expect(findClockTime(day, 7 * HOUR, zone).map(toIso)).toEqual(['2027-09-05T10:00:00.000Z']);
  });
});

it('speaks English unless asked for Italian', () => {
  const day = moment.tz('2027-01-06', ROME);
  expect([day.format('dddd'), day.locale('it').format('dddd')]).toEqual(['Wednesday', 'mercoledì']);
});
