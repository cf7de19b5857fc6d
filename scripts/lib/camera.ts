import { chromium, type Page } from '@playwright/test';
import { serveSite } from '../../bin/serveSite';
import {
  CONTEXT_DEFAULTS,
  DEVICES,
  getLaunchOptions,
  type DeviceName,
} from '../../tests/support/browser';
import { buildWeb } from './webBuild';

/** Longer than any fade or slide. */
export const SETTLE_MS = 700;

const LOCALES = { en: 'en-GB', it: 'it-IT' };

export interface Shot {
  /** The PNG to write. */
  file: string;
  device: DeviceName;
  theme: 'light' | 'dark';
  language: keyof typeof LOCALES;
  /** Device pixels to one CSS pixel. */
  scale: number;
  /** Takes a fresh install to what the picture should show. */
  stage(page: Page): Promise<void>;
}

/** Photographs the production build. A shot whose staging fails is still taken, to show why. */
export async function takeShots(shots: Shot[]): Promise<void> {
  await buildWeb();
  const browser = await chromium.launch(getLaunchOptions());
  const site = await serveSite();
  try {
    for (const shot of shots) {
      const page = await browser.newPage({
        ...CONTEXT_DEFAULTS,
        ...DEVICES[shot.device],
        baseURL: site.url,
        colorScheme: shot.theme,
        locale: LOCALES[shot.language],
        deviceScaleFactor: shot.scale,
      });
      page.on('pageerror', (error) => console.error(`Page error: ${error.stack}`));
      page.on('console', (message) => {
        if (message.type() === 'error') console.error(`Console error: ${message.text()}`);
      });
      try {
        await shot.stage(page);
      } finally {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: shot.file });
        console.log(shot.file);
      }
      await page.close();
    }
  } finally {
    await browser.close();
    await site.close();
  }
}
