import { readCalendarEvent } from './outlook';

const read = (start: unknown, end: unknown) =>
  readCalendarEvent({ summary: 'Bins', start, end }, 'id', 'Europe/Rome');

it("starts an all-day event at the home's midnight, in the socket's form and in REST's", () => {
  const day = { start: Date.UTC(2027, 2, 27, 23), end: Date.UTC(2027, 2, 28, 22), allDay: true };
  expect(read('2027-03-28', '2027-03-29')).toMatchObject(day);
  expect(read({ date: '2027-03-28' }, { date: '2027-03-29' })).toMatchObject(day);
});

it("keeps a timed event's own offset, and passes over one without times", () => {
  const event = read({ dateTime: '2027-01-12T09:00:00-05:00' }, '2027-01-12T10:00:00-05:00');
  expect(event).toMatchObject({ start: Date.UTC(2027, 0, 12, 14), allDay: false });
  expect(read('soon', null)).toBeNull();
});
