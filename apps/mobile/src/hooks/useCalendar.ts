import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { i18n } from '@/copy/i18n';
import type { TimeSpan } from '@/domain/history/history.typings';
import type { CalendarEvent } from '@/domain/outlook/outlook.typings';
import { MINUTE } from '@/domain/time';
import { showToast } from '@/store/promptStore';
import { useCalendarStore } from '@/store/routineStores';

import { useHome } from './useHome';
import { useServices } from './useServices';
import { useLink, useSession } from './useSession';

const NO_EVENTS: CalendarEvent[] = [];
const REFRESH_MS = 15 * MINUTE;

/** Null where the platform's calendars stand in: in a browser, and in the demo home. */
function useDeviceCalendar() {
  const { calendar } = useServices();
  return useSession().demo ? null : calendar;
}

function turnOffAsRefused(): CalendarEvent[] {
  void useCalendarStore.save({ isEnabled: false });
  showToast({ text: i18n.t('ribbon.calendar.denied'), isProblem: true });
  return NO_EVENTS;
}

export function useCalendarOptIn() {
  const device = useDeviceCalendar();
  const standIn = useSession().demo ? 'demo' : 'hub';
  return {
    isEnabled: useCalendarStore(({ isEnabled }) => isEnabled),
    source: device ? 'device' : standIn,
    async setEnabled(isEnabled: boolean) {
      const isRefused = isEnabled && device && !(await device.requestAccess().catch(() => false));
      if (isRefused) turnOffAsRefused();
      else await useCalendarStore.save({ isEnabled });
    },
  } as const;
}

/** None without the opt-in. Keep the span the same for as long as possible. */
export function useCalendarEvents(span: TimeSpan): CalendarEvent[] {
  const { id, platform } = useSession();
  const { timeZone } = useHome();
  const device = useDeviceCalendar();
  const isLive = useLink() === 'live';
  const isEnabled = useCalendarStore((state) => state.isEnabled);
  const { data } = useQuery({
    queryKey: [id, 'calendar', span, timeZone],
    async queryFn() {
      const events = await (device
        ? device.listEvents(span, timeZone)
        : platform.listCalendarEvents(span));
      return events === 'denied' ? turnOffAsRefused() : events;
    },
    enabled: isEnabled && (device !== null || isLive),
    staleTime: 0,
    refetchInterval: REFRESH_MS,
    placeholderData: keepPreviousData,
  });
  return (isEnabled && data) || NO_EVENTS;
}
