import type { PatternTrigger, Trigger } from '../routines/automation.typings';
import { findClockTime, HOUR, MINUTE, SECOND } from '../time';
import type { Almanac } from './almanac';

/** Whether a trigger fires at times that can be known, rather than on a condition. */
export function isTimed({ kind }: Trigger): boolean {
  return kind === 'time' || kind === 'sun' || kind === 'pattern' || kind === 'instant';
}

function* iteratePattern({ hours, minutes, seconds }: PatternTrigger, almanac: Almanac) {
  const withinHour = minutes.flatMap((minute) =>
    seconds.map((second) => minute * MINUTE + second * SECOND),
  );
  for (const day of almanac.days) {
    for (const hour of hours) {
      for (const start of findClockTime(day, hour * HOUR, almanac.timeZone)) {
        if (start + HOUR <= almanac.span.from) continue;
        for (const offset of withinHour) yield start + offset;
      }
    }
  }
}

/**
 * When a trigger fires, in order; some may lie just outside the almanac's span. Lazy, since a
 * pattern can fire every second.
 */
export function iterateTriggerTimes(trigger: Trigger, almanac: Almanac): Iterable<number> {
  switch (trigger.kind) {
    case 'time':
      return almanac.days
        .filter((day) => trigger.weekdays.includes(day.weekday))
        .flatMap((day) => findClockTime(day, trigger.timeOfDay, almanac.timeZone));
    case 'sun':
      return almanac.getSunTimes(trigger.event).map((at) => at + trigger.offsetMin * MINUTE);
    case 'pattern':
      return iteratePattern(trigger, almanac);
    case 'instant':
      return [trigger.at];
    default:
      return [];
  }
}
