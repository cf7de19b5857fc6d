import * as v from 'valibot';

import type { TimeSpan } from '../history/history.typings';
import type { Automation } from '../routines/automation.typings';
import { skipSchema, type SkipOnce } from '../routines/rule.schema';
import { getLocalDay, isWithin, MINUTE, SECOND } from '../time';
import { createAlmanac, type Place } from './almanac';
import { predictRuns, type PlannedRun } from './predictRuns';

const BEFORE_CLOCK_TIME = 2 * MINUTE;
const AFTER_CLOCK_TIME = 30 * SECOND;
/** A hub allows for its elevation, so its sun times differ from ours. */
const AROUND_SUN_TIME = 15 * MINUTE;
/** Whoever holds a skip looks at it once a minute, so a pause can end this much late. */
export const PAUSE_SLACK = MINUTE;

/** A skip that this device asked for. */
export const ownSkipSchema = v.object({
  ...skipSchema.entries,
  /** Who switches the automation off and on again. */
  holder: v.picklist(['platform', 'app']),
  /** `pausing` is the app's duty to switch it on again. `missed`: the app slept through the run. */
  phase: v.picklist(['waiting', 'pausing', 'done', 'missed']),
});

export type OwnSkip = v.InferOutput<typeof ownSkipSchema>;

export function getPause({ at, bySun }: Pick<PlannedRun, 'at' | 'bySun'>): TimeSpan {
  return bySun
    ? { from: at - AROUND_SUN_TIME, to: at + AROUND_SUN_TIME }
    : { from: at - BEFORE_CLOCK_TIME, to: at + AFTER_CLOCK_TIME };
}

/** False if another run is so near that the pause would take it too, or meet its own pause. */
export function canSkipAlone(automation: Automation, run: PlannedRun, place: Place): boolean {
  const { from, to } = getPause(run);
  const reach = BEFORE_CLOCK_TIME + PAUSE_SLACK;
  const almanac = createAlmanac({ from: from - reach, to: to + reach }, place);
  return predictRuns(automation, almanac, 2).length < 2;
}

/** The run that a skip is for: where it was, or where an edit has moved it to on the same day. */
export function findSkippedRun(
  automation: Automation,
  skip: SkipOnce,
  place: Place,
  now: number,
): PlannedRun | null {
  const day = getLocalDay(skip.occurrence, place.timeZone);
  const runs = predictRuns(
    automation,
    createAlmanac({ ...day, from: Math.max(day.from, now) }, place),
  );
  const getGap = ({ at }: PlannedRun) => Math.abs(at - skip.occurrence);
  const unmoved = runs.find((run) => getGap(run) < AFTER_CLOCK_TIME);
  return unmoved ?? (runs.length === 1 ? (runs[0] ?? null) : null);
}

/** An automation that is off only for a skip still counts as enabled. */
export function isPausing(skip: OwnSkip, now: number): boolean {
  if (skip.holder === 'app') return skip.phase === 'pausing';
  return isWithin(now, { from: skip.pause.from - PAUSE_SLACK, to: skip.pause.to + PAUSE_SLACK });
}

/** True for a skip that works only if the app is open at the time, and that is yet to or did not. */
export function mayNotApply({ holder, phase }: OwnSkip): boolean {
  return holder === 'app' && (phase === 'waiting' || phase === 'missed');
}
