import { useDeferredValue, useMemo } from 'react';

import { isTimed } from '@/domain/schedule';
import { getRibbonSpan, listRibbonEvents } from '@/domain/schedule/ribbonEvents';
import { listLocalDays } from '@/domain/time';
import { useSchedule } from '@/hooks/routines/useSchedule';
import { useCalendarEvents } from '@/hooks/useCalendar';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, useHome } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { useCommandLogStore } from '@/store/commandLogStore';
import { getDayNumber } from '@/store/createDayStore';
import { useRunLogStore } from '@/store/routineStores';

import { layOutMarkers } from './layOutMarkers';
import { rememberWords } from './rememberWords';

function listSince<Entry>(days: Record<number, Entry[]>, since: number): Entry[] {
  return Object.entries(days).flatMap(([day, entries]) =>
    Number(day) >= getDayNumber(since) ? entries : [],
  );
}

/** Everything that the ribbon shows. */
export function useRibbon() {
  const format = useFormat();
  const now = useNow();
  const { timeZone, location } = useHome();
  const { byId: accessories } = useDirectory();
  const { runs: upcoming, skips, automations, byId } = useSchedule();
  const runLog = useRunLogStore(({ days }) => days);
  // A tap paints its lamp first, and its marker after.
  const commandLog = useDeferredValue(useCommandLogStore(({ days }) => days));

  const span = useMemo(() => getRibbonSpan(now, timeZone), [now, timeZone]);
  const days = useMemo(() => listLocalDays(span, timeZone), [span, timeZone]);
  const calendar = useCalendarEvents({ from: span.from, to: days.at(-1)?.to ?? span.to });

  const events = useMemo(() => {
    const [runs, commands] = [listSince(runLog, span.from), listSince(commandLog, span.from)];
    return listRibbonEvents({ runs, commands, upcoming, skips, calendar, location }, span, now);
  }, [runLog, commandLog, upcoming, skips, calendar, location, span, now]);
  const wording = useMemo(
    () => ({ format: rememberWords(format), now, accessories, automations: byId }),
    [format, now, accessories, byId],
  );
  const markers = useMemo(() => layOutMarkers(events, span.from, wording), [events, span, wording]);
  const onCondition = automations.filter(
    ({ enabled, triggers }) => enabled && triggers && !triggers.every(isTimed),
  );

  return { now, span, days, events, markers, wording, onCondition };
}
