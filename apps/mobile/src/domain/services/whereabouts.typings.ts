import type { TimeSpan } from '../history/history.typings';
import type { Coordinates } from '../home/home.typings';
import type { CalendarEvent } from '../outlook/outlook.typings';

/** The device's own calendars. */
export interface CalendarSource {
  /** Shows the system's prompt if it has not been answered yet. */
  requestAccess(): Promise<boolean>;
  /** All-day events are laid on the days of `timeZone`. */
  listEvents(span: TimeSpan, timeZone: string): Promise<CalendarEvent[] | 'denied'>;
}

export interface LocationSource {
  /** Where the device is, after the system's prompt. */
  locate(): Promise<Coordinates | 'denied' | 'unavailable'>;
}
