import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The zone of the browser, the seeded hub and the test hub. */
export const TIME_ZONE = 'Europe/Rome';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  tablet: { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false },
} satisfies Record<string, BrowserContextOptions>;

export type DeviceName = keyof typeof DEVICES;

export const CONTEXT_DEFAULTS = {
  locale: 'en-GB',
  timezoneId: TIME_ZONE,
  colorScheme: 'light',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH names no file: ${chosen}`);

  const searchPath: string = process.env.PATH ?? '';
  const onPath = searchPath
    .split(path.delimiter)
    .flatMap((folder) => COMMAND_NAMES.map((name) => path.join(folder, name)));
  const found = chosen || [...onPath, ...USUAL_PLACES, chromium.executablePath()].find(existsSync);
  if (found) return found;
  throw new Error(
    'No Chromium was found. Install Chromium or Chrome (on Debian: apt-get install chromium), ' +
      'run "npx playwright install chromium", or set CHROMIUM_PATH.',
  );
}

export function getLaunchOptions(): LaunchOptions {
  // Nothing under test has business beyond this machine.
  const onlyLoopback =
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';
  return { executablePath: findChromium(), args: ['--disable-quic', onlyLoopback] };
}
