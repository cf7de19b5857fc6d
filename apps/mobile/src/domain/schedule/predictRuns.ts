import type { Automation } from '../routines/automation.typings';
import type { Almanac } from './almanac';
import { judgeConditions } from './conditions';
import { iterateTriggerTimes } from './triggerTimes';

export interface PlannedRun {
  /** The automation that is due. */
  automationId: string;
  /** Epoch milliseconds. */
  at: number;
  /** False when it depends on conditions that cannot be known beforehand. */
  certain: boolean;
  /** It follows the sun, so the platform's own time can differ by minutes. */
  bySun: boolean;
}

/** The first `limit` runs that an automation's triggers call for, whether or not it is enabled. */
export function predictRuns(
  { id, triggers, conditions }: Automation,
  almanac: Almanac,
  limit = Infinity,
): PlannedRun[] {
  const { span, timeZone, location } = almanac;
  const runs = new Map<number, PlannedRun>();
  for (const trigger of triggers ?? []) {
    let count = 0;
    for (const at of iterateTriggerTimes(trigger, almanac)) {
      if (at < span.from) continue;
      if (at >= span.to || count >= limit) break;
      const verdict = judgeConditions(conditions, { at, timeZone, location });
      if (verdict === false) continue;
      runs.set(at, {
        automationId: id,
        at,
        certain: verdict === true,
        bySun: trigger.kind === 'sun',
      });
      count += 1;
    }
  }
  return [...runs.values()].sort((a, b) => a.at - b.at).slice(0, limit);
}
