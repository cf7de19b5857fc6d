import type { ManualCommand } from '../commands/manualCommand';
import type { TimeSpan } from '../history/history.typings';
import type { Coordinates } from '../home/home.typings';
import type { CalendarEvent } from '../outlook/outlook.typings';
import type { AutomationRun } from '../routines/automation.typings';
import { listSunTimes } from '../sun';
import { DAY, getLocalDay, isWithin } from '../time';
import type { OwnSkip } from './skipRules';
import { DAYS_AHEAD, type UpcomingRun } from './timetable';

export type RibbonStatus = 'past' | 'upcoming' | 'skipped' | 'failed';

export type RibbonEvent = { id: string; at: number; status: RibbonStatus } & (
  | { kind: 'automation'; automationId: string; upcoming?: UpcomingRun; skip?: OwnSkip }
  | { kind: 'sun'; event: 'sunrise' | 'sunset' }
  | { kind: 'calendar'; entry: CalendarEvent }
  | { kind: 'manual'; command: ManualCommand }
);

export interface RibbonSources {
  /** From the local log. */
  runs: AutomationRun[];
  /** From the timetable. */
  upcoming: UpcomingRun[];
  /** Past ones and those to come. */
  skips: OwnSkip[];
  /** From the local log. */
  commands: ManualCommand[];
  /** Empty without the opt-in. */
  calendar: CalendarEvent[];
  /** Without one there is no sun. */
  location: Coordinates | null;
}

/** From yesterday 00:00 to three days from now. */
export function getRibbonSpan(now: number, timeZone: string): TimeSpan {
  return { from: getLocalDay(now, timeZone, -1).from, to: now + DAYS_AHEAD * DAY };
}

function listAutomationEvents(
  { runs, upcoming, skips }: RibbonSources,
  now: number,
): RibbonEvent[] {
  const describe = (automationId: string, at: number, status: RibbonStatus) =>
    ({ kind: 'automation', id: `${automationId}@${at}`, automationId, at, status }) as const;
  const hasRun = ({ automationId, pause }: OwnSkip) =>
    runs.some((run) => run.automationId === automationId && isWithin(run.at, pause));
  // The log can be ahead of `now`, which moves once a minute.
  const lastRuns = new Map(runs.map((run) => [run.automationId, run.at]));

  return [
    ...runs.map((run) => describe(run.automationId, run.at, run.failed ? 'failed' : 'past')),
    ...skips
      .filter((skip) => skip.occurrence <= now && !hasRun(skip))
      .map((skip) => ({ ...describe(skip.automationId, skip.occurrence, 'skipped'), skip })),
    ...upcoming
      .filter((run) => run.at > (lastRuns.get(run.automationId) ?? 0))
      .map((run) => {
        const skip = skips.find(({ id }) => id === run.skipId);
        return {
          ...describe(run.automationId, run.at, skip ? 'skipped' : 'upcoming'),
          upcoming: run,
          skip,
        };
      }),
  ];
}

/** Everything on the ribbon, in order. */
export function listRibbonEvents(
  sources: RibbonSources,
  span: TimeSpan,
  now: number,
): RibbonEvent[] {
  const { commands, calendar, location } = sources;
  const getStatus = (at: number): RibbonStatus => (at <= now ? 'past' : 'upcoming');
  const events: RibbonEvent[] = listAutomationEvents(sources, now);

  for (const event of ['sunrise', 'sunset'] as const) {
    for (const at of location ? listSunTimes(event, span, location) : []) {
      events.push({ kind: 'sun', id: `${event}@${at}`, at, status: getStatus(at), event });
    }
  }
  for (const entry of calendar.filter(({ end }) => end > span.from)) {
    const at = Math.max(entry.start, span.from);
    events.push({ kind: 'calendar', id: entry.id, at, status: getStatus(entry.end), entry });
  }
  for (const command of commands) {
    const status = command.failed ? 'failed' : 'past';
    events.push({ kind: 'manual', id: command.id, at: command.at, status, command });
  }
  return events.filter(({ at }) => isWithin(at, span)).sort((a, b) => a.at - b.at);
}

/** Gathers each event with those that follow it within `reach`, so that no two groups are nearer. */
export function groupEvents(events: RibbonEvent[], reach: number) {
  const groups: [RibbonEvent, ...RibbonEvent[]][] = [];
  for (const event of events) {
    const group = groups.at(-1);
    if (group && event.at - group[0].at < reach) group.push(event);
    else groups.push([event]);
  }
  return groups;
}
