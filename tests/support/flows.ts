import type { Locator, Page } from '@playwright/test';
import moment from 'moment-timezone';
import { TIME_ZONE } from './browser';

export interface HubLogin {
  /** As typed into the address field. */
  url: string;
  /** A long-lived access token. */
  token: string;
  /** Ticks "Remember on this device", so that the token outlives the tab. */
  remember?: boolean;
}

/** Parsed strictly, H takes no leading zero and HH needs one. */
const TIME_PATTERNS = ['H:mm', 'HH:mm', 'H:mm:ss', 'HH:mm:ss'].flatMap((clock) => [
  clock,
  `YYYY-MM-DD ${clock}`,
]);

/**
 * Sets the page's clock, which then runs on, also across reloads. `time` is "21:30" for today, or
 * "2027-03-28 02:30", in the home's zone. Returns it in epoch milliseconds.
 */
export async function setTime(page: Page, time: string): Promise<number> {
  const instant = moment.tz(time, TIME_PATTERNS, true, TIME_ZONE);
  if (!instant.isValid()) throw new Error(`"${time}" is neither HH:mm nor YYYY-MM-DD HH:mm`);
  await page.clock.setSystemTime(instant.valueOf());
  return instant.valueOf();
}

/** Holds the page's timers until `page.clock.resume()`. It can stop only at a time still to come. */
export async function stopClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
}

/** From a fresh install to the demo home's map, and on to `route` if there is one. */
export async function openDemo(
  page: Page,
  { at, route }: { at?: string; route?: string } = {},
): Promise<void> {
  if (at) await setTime(page, at);
  await page.goto('/');
  await page.getByTestId('start-demo').click();
  await page.getByTestId('map').waitFor();
  if (route && route !== '/') await page.goto(route);
}

/** From a fresh install to the hub's answer to the address and token. */
export async function submitHubLogin(page: Page, hub: HubLogin): Promise<void> {
  await page.goto('/');
  await page.getByTestId('start-hub').click();
  await page.getByTestId('hub-address').fill(hub.url);
  await page.getByTestId('hub-token').fill(hub.token);
  if (hub.remember) await page.getByTestId('hub-remember').click();
  await page.getByTestId('hub-connect').click();
}

/** From the choice of homes to the first one's map. */
export async function layOutFirstHome(page: Page): Promise<void> {
  await page.getByTestId('home-choice').first().click();
  await page.getByTestId('plan-auto').click();
  // A hub with no rooms has nowhere to place devices, and goes straight to the map.
  const done = page.getByTestId('placement-done');
  await done.or(page.getByTestId('map')).filter({ visible: true }).first().waitFor();
  if (await done.isVisible()) await done.click();
  await page.getByTestId('map').waitFor();
}

/** From a fresh install to the map of a hub's home, laid out automatically. */
export async function connectHub(page: Page, hub: HubLogin): Promise<void> {
  await submitHubLogin(page, hub);
  await layOutFirstHome(page);
}

export function getMarker(page: Page, accessoryId: string): Locator {
  return page.getByTestId(`marker-${accessoryId}`);
}
