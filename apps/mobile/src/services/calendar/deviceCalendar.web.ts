import type { CalendarSource } from '@/domain/services/whereabouts.typings';

/** A browser has no calendar, so the hub's are shown there. */
export const deviceCalendar: CalendarSource | null = null;
