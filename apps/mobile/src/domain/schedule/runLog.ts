import type { AutomationRun } from '../routines/automation.typings';
import { SECOND } from '../time';

const MOST_PER_AUTOMATION = 48;
const MOST_PER_DAY = 600;

/** Adds runs to a day's log. Of an automation that runs all the time, the latest are kept. */
export function mergeRuns(logged: AutomationRun[], found: AutomationRun[]): AutomationRun[] {
  const byAutomation = new Map<string, AutomationRun[]>();
  for (const run of [...logged, ...found].sort((a, b) => a.at - b.at)) {
    const runs = byAutomation.get(run.automationId) ?? [];
    byAutomation.set(run.automationId, runs);
    const last = runs.at(-1);
    if (!last || run.at - last.at >= SECOND) runs.push(run);
    // A platform forgets an outcome sooner than the run, so a failure once seen stays.
    else if (run.failed) runs[runs.length - 1] = { ...last, failed: true };
  }
  return [...byAutomation.values()]
    .flatMap((runs) => runs.slice(-MOST_PER_AUTOMATION))
    .sort((a, b) => a.at - b.at)
    .slice(-MOST_PER_DAY);
}
