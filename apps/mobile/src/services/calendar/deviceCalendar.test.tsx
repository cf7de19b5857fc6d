import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { getLocalDay } from '@/domain/time';

import { deviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
}));

const ZONE = 'America/Los_Angeles';
const TODAY = getLocalDay(Date.parse('2027-01-06T20:00Z'), ZONE);
const native = Calendar as unknown as Record<keyof typeof Calendar, jest.Mock>;
const list = () => deviceCalendar?.listEvents(TODAY, ZONE);

beforeEach(() => {
  jest.resetAllMocks();
  native.getCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  native.getCalendarsAsync.mockResolvedValue([{ id: 'family' }, { id: 'muted', isVisible: false }]);
});

it("acceptance 7: gives today's events once access is granted", async () => {
  const [startDate, endDate] = ['2027-01-06T18:00:00.000Z', '2027-01-06T19:00:00.000Z'];
  native.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  native.getEventsAsync.mockResolvedValue([
    { id: '1', title: 'Dentist', startDate, endDate, allDay: false },
  ]);
  expect(await deviceCalendar?.requestAccess()).toBe(true);
  expect(await list()).toMatchObject([
    { title: 'Dentist', start: Date.parse(startDate), end: Date.parse(endDate) },
  ]);
  expect(native.getEventsAsync.mock.calls[0][0]).toEqual(['family']);
});

it('includes an event that reaches into the span, which Android leaves out', async () => {
  const events = [
    { id: '1', title: 'Holiday', startDate: '2026-12-28T10:00Z', endDate: '2027-01-06T18:00Z' },
    { id: '2', title: 'Last week', startDate: '2026-12-30T10:00Z', endDate: '2026-12-30T11:00Z' },
    { id: '3', title: 'Night train', startDate: '2027-01-07T06:00Z', endDate: '2027-01-07T16:00Z' },
  ];
  native.getEventsAsync.mockImplementation(async (_ids, from, to) =>
    events.filter(
      ({ startDate, endDate }) => new Date(startDate) >= from && new Date(endDate) <= to,
    ),
  );
  expect(await list()).toMatchObject([{ title: 'Holiday' }, { title: 'Night train' }]);
});

it('reports a refusal, also one made later in the system settings, and reads nothing', async () => {
  native.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  native.getCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceCalendar?.requestAccess()).toBe(false);
  expect(await list()).toBe('denied');
  expect(native.getCalendarsAsync).not.toHaveBeenCalled();
});

it('has no events on a device without calendars, where the library would throw', async () => {
  native.getCalendarsAsync.mockResolvedValue([]);
  expect(await list()).toEqual([]);
  expect(native.getEventsAsync).not.toHaveBeenCalled();
});

it("keeps an all-day event on its own date in the home's zone", async () => {
  const [startDate, endDate] =
    Platform.OS === 'android'
      ? ['2027-01-06T00:00:00.000Z', '2027-01-07T00:00:00.000Z']
      : [new Date(2027, 0, 6), new Date(2027, 0, 6, 23, 59, 59)];
  native.getEventsAsync.mockResolvedValue([
    { id: '1', title: 'Epiphany', startDate, endDate, allDay: true },
  ]);
  expect(await list()).toMatchObject([{ start: TODAY.from, end: TODAY.to, allDay: true }]);
});
