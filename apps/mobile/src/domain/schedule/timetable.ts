import type { StateChange } from '../accessory/accessory.typings';
import type { Automation } from '../routines/automation.typings';
import type { SkipOnce } from '../routines/rule.schema';
import type { Scene } from '../routines/scene.typings';
import { DAY, isWithin } from '../time';
import { createAlmanac, type Place } from './almanac';
import { predictRuns, type PlannedRun } from './predictRuns';

export const DAYS_AHEAD = 3;
/** An automation that runs more often than hourly shows only its next run. */
const MOST_RUNS = 24 * DAYS_AHEAD + 1;

export interface UpcomingRun extends PlannedRun {
  /** The skip that it falls under, if any. */
  skipId: string | null;
  /** It stands for many more. */
  repeats: boolean;
}

export interface PlannedChange {
  /** Epoch milliseconds. */
  at: number;
  /** What the accessory will be told. */
  change: StateChange;
  /** The automation that will tell it. */
  automationName: string;
}

/** What the enabled automations will do in the next days. */
export interface Timetable {
  /** Soonest first. */
  runs: UpcomingRun[];
  /** By accessory, soonest first. Skipped runs, and those that may not happen, change nothing. */
  changes: Map<string, PlannedChange[]>;
}

export interface Routines {
  /** Enabled or not. */
  automations: Automation[];
  /** For the automations that run one. */
  scenes: Scene[];
  /** Whoever holds them. */
  skips: SkipOnce[];
}

export function buildTimetable(
  { automations, scenes, skips }: Routines,
  place: Place,
  now: number,
): Timetable {
  const almanac = createAlmanac({ from: now + 1, to: now + DAYS_AHEAD * DAY }, place);
  const sceneActions = new Map(scenes.map(({ id, actions }) => [id, actions ?? []]));
  const runs: UpcomingRun[] = [];
  const changes = new Map<string, PlannedChange[]>();

  for (const automation of automations.filter(({ enabled }) => enabled)) {
    const { id, name: automationName, sceneIds, actions } = automation;
    const steps = [...sceneIds.flatMap((sceneId) => sceneActions.get(sceneId) ?? []), ...actions];
    const ownSkips = skips.filter((skip) => skip.automationId === id);
    const planned = predictRuns(automation, almanac, MOST_RUNS + 1);
    const repeats = planned.length > MOST_RUNS;

    planned.forEach((run, index) => {
      const skipId = ownSkips.find((skip) => isWithin(run.at, skip.pause))?.id ?? null;
      if (!repeats || index === 0) runs.push({ ...run, skipId, repeats });
      if (skipId || !run.certain) return;
      for (const { accessoryId, state: change } of steps) {
        if (!changes.has(accessoryId)) changes.set(accessoryId, []);
        changes.get(accessoryId)?.push({ at: run.at, change, automationName });
      }
    });
  }
  for (const list of [runs, ...changes.values()]) list.sort((a, b) => a.at - b.at);
  return { runs, changes };
}
