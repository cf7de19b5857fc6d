import type { HomePlatform, Unsubscribe } from '@/domain/platform/platform.typings';
import { getRibbonSpan } from '@/domain/schedule/ribbonEvents';
import { mergeRuns } from '@/domain/schedule/runLog';
import { DAY, MINUTE } from '@/domain/time';
import { getDayNumber, KEPT_DAYS } from '@/store/createDayStore';
import { useHomeInfoStore } from '@/store/homeStore';
import { useRunLogStore } from '@/store/routineStores';

/** A run's outcome is known only once it ends, so the latest are read again. */
const OVERLAP = 15 * MINUTE;

/** Copies to the local log what has run since the last entry, also while the app was closed. */
async function takeInRuns(platform: HomePlatform, homeId: string, timeZone: string): Promise<void> {
  await useRunLogStore.whenLoaded();
  const now = Date.now();
  const last = Object.values(useRunLogStore.getState().days).at(-1)?.at(-1);
  const since = last ? Math.min(last.at, now) - OVERLAP : getRibbonSpan(now, timeZone).from;
  const runs = await platform.listRuns({
    from: Math.max(since, now - KEPT_DAYS * DAY),
    to: now + MINUTE,
  });
  if (useHomeInfoStore.getState().home?.id !== homeId) return;

  for (const day of new Set(runs.map(({ at }) => getDayNumber(at)))) {
    const found = runs.filter(({ at }) => getDayNumber(at) === day);
    await useRunLogStore.save(day * DAY, (logged = []) => mergeRuns(logged, found));
  }
}

/** Takes runs in now and whenever the platform reports one, also while a reading is under way. */
export function watchRuns(platform: HomePlatform, homeId: string, timeZone: string): Unsubscribe {
  let reading = Promise.resolve();
  let isQueued = false;
  function read() {
    if (isQueued) return;
    isQueued = true;
    reading = reading.then(() => {
      isQueued = false;
      // What a failed reading misses, the next one takes in.
      return takeInRuns(platform, homeId, timeZone).catch(() => undefined);
    });
  }
  read();
  return platform.watch((event) => 'changed' in event && event.changed === 'runs' && read());
}
