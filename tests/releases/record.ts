// Uses the production build in a browser, and records what it stored as <version>.json.
import { existsSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { version } from '../../apps/mobile/package.json';
import { serveSite } from '../../bin/serveSite';
import { runMain } from '../../scripts/lib/runMain';
import { buildWeb } from '../../scripts/lib/webBuild';
import { CONTEXT_DEFAULTS, DEVICES, getLaunchOptions, setTime, startSeededHub } from '../support';
import { exportPlan, liveInDemo, liveOnHub } from './flows';
import { getRecordingFile, type Recording } from './releases';

const KEYCHAIN_PREFIX = 'floorplan.secret.';

runMain(async () => {
  const file = getRecordingFile(version);
  if (existsSync(file)) {
    throw new Error(`${file} exists. Raise the version, or delete it if it was never released.`);
  }
  await buildWeb();
  const browser = await chromium.launch(getLaunchOptions());
  const site = await serveSite();
  const hub = await startSeededHub({ accessories: 3 });
  try {
    const options = { ...CONTEXT_DEFAULTS, ...DEVICES.tablet, baseURL: site.url };
    const page = await browser.newPage(options);
    await setTime(page, '2027-01-06 17:00');
    await page.goto('/');
    // Nothing is asked of this endpoint.
    await liveOnHub(page, hub, `${hub.url}/v1`);
    await liveInDemo(page);
    const backup = await exportPlan(page);

    const entries = (await page.evaluate(() => Object.entries<string>(localStorage))).sort();
    const recording: Recording = {
      recordedAt: await page.evaluate(() => Date.now()),
      storage: Object.fromEntries(entries.filter(([key]) => !key.startsWith(KEYCHAIN_PREFIX))),
      keychain: Object.fromEntries(entries.filter(([key]) => key.startsWith(KEYCHAIN_PREFIX))),
      backup,
    };
    writeFileSync(file, `${JSON.stringify(recording, null, 2)}\n`);
    console.log(file);
  } finally {
    await Promise.all([browser.close(), site.close(), hub.close()]);
  }
});
