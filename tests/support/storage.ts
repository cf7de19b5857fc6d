import type { Page } from '@playwright/test';
import type { ManualCommand } from '@/domain/commands/manualCommand';
import type { Floorplan } from '@/domain/plan/plan.schema';

/** The values that the app has stored under keys that match, first copies only. */
export function readStored<T>(page: Page, pattern: RegExp): Promise<T[]> {
  return page.evaluate(
    (source) =>
      Object.keys(localStorage)
        .filter((key) => new RegExp(source).test(key) && key.endsWith('/0'))
        .sort()
        .map((key) => JSON.parse(localStorage.getItem(key) ?? '').value),
    pattern.source,
  );
}

export async function readCommandLog(page: Page): Promise<ManualCommand[]> {
  return (await readStored<ManualCommand[]>(page, /\/days\/commands\//)).flat();
}

export async function readPlan(page: Page): Promise<Floorplan | undefined> {
  return (await readStored<{ plan: Floorplan }>(page, /\/plan\/v1\//))[0]?.plan;
}

/** Stores a plan for the demo home, as if it had been drawn. It shows after a reload. */
export async function storeDemoPlan(page: Page, plan: Floorplan): Promise<void> {
  const text = JSON.stringify({ revision: 1, slots: [0, 1], value: { plan } });
  await page.evaluate((value) => localStorage.setItem('floorplan/demo/plan/v1/0', value), text);
}

/** Has storage refuse the plan, as a full one would, until the result is called. */
export async function refusePlanWrites(page: Page): Promise<() => Promise<void>> {
  const restore = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('/plan/')) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
    return () => void (Storage.prototype.setItem = setItem);
  });
  return () => restore.evaluate((call) => call());
}
