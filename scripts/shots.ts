// Pictures of one route of the demo home, for looking at a change. See docs/contributing.md.
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from '@playwright/test';
import { openDemo } from '../tests/support/flows';
import { SETTLE_MS, takeShots } from './lib/camera';
import { CACHE_DIR } from './lib/paths';
import { runMain } from './lib/runMain';

function pick<Choice extends string>(all: Choice[], given: string | undefined): Choice[] {
  const chosen = all.filter((choice) => given === undefined || choice === given);
  if (chosen.length === 0) throw new Error(`"${given}" is not one of: ${all.join(', ')}`);
  return chosen;
}

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      device: { type: 'string' },
      theme: { type: 'string' },
      lang: { type: 'string' },
      at: { type: 'string' },
      tap: { type: 'string', multiple: true, default: [] },
      fresh: { type: 'boolean' },
    },
  });
  const [route = '/'] = positionals;
  const name = [route.slice(1) || 'map', ...values.tap].join('-').replace(/[^\w-]+/g, '-');

  async function stage(page: Page) {
    await (values.fresh ? page.goto(route) : openDemo(page, { at: values.at, route }));
    await page.waitForLoadState('networkidle');
    for (const target of values.tap) {
      await page
        .getByTestId(target)
        .or(page.getByText(target, { exact: true }))
        .first()
        .click();
      await page.waitForTimeout(SETTLE_MS);
    }
  }

  await takeShots(
    pick(['phone', 'tablet'], values.device).flatMap((device) =>
      pick(['light', 'dark'], values.theme).flatMap((theme) =>
        pick(['en', 'it'], values.lang).map((language) => ({
          file: path.join(CACHE_DIR, 'shots', `${name}-${device}-${theme}-${language}.png`),
          device,
          theme,
          language,
          scale: 1,
          stage,
        })),
      ),
    ),
  );
});
