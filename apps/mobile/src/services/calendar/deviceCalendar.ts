// The main entry is a stub that throws in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/domain/outlook/outlook.typings';
import type { CalendarSource } from '@/domain/services/whereabouts.typings';
import { DAY, moment } from '@/domain/time';

/** Android lists only the events that lie wholly inside the span it is asked for. */
const LONGEST_EVENT = 31 * DAY;

/** Android bounds an all-day event by midnights in UTC, and iOS by the device's own day. */
function toMidnight(at: number, timeZone: string, daysAhead = 0): number {
  const date = Platform.OS === 'android' ? moment.utc(at) : moment(at);
  return moment
    .tz([date.year(), date.month(), date.date()], timeZone)
    .add(daysAhead, 'days')
    .valueOf();
}

function toEvent(
  { id, title, startDate, endDate, allDay }: Calendar.Event,
  timeZone: string,
): CalendarEvent {
  const [start, end] = [new Date(startDate).getTime(), new Date(endDate).getTime()];
  return {
    // Every occurrence of a repeating event has the same id.
    id: `${id}@${start}`,
    title: title ?? '',
    start: allDay ? toMidnight(start, timeZone) : start,
    end: allDay ? toMidnight(Math.max(start, end - 1), timeZone, 1) : end,
    allDay,
  };
}

export const deviceCalendar: CalendarSource | null = {
  requestAccess: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,

  async listEvents({ from, to }, timeZone) {
    if (!(await Calendar.getCalendarPermissionsAsync()).granted) return 'denied';
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    const ids = calendars.filter(({ isVisible }) => isVisible !== false).map(({ id }) => id);
    if (ids.length === 0) return [];
    const events = await Calendar.getEventsAsync(
      ids,
      new Date(from - LONGEST_EVENT),
      new Date(to + LONGEST_EVENT),
    );
    return events
      .map((event) => toEvent(event, timeZone))
      .filter(({ start, end }) => start < to && (end > from || start >= from));
  },
};
