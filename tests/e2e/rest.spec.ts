import type { Page } from '@playwright/test';
import {
  expect,
  getCentre,
  getLightness,
  getMarker,
  hold,
  longPress,
  openDemo,
  stopClock,
  readColour,
  tap,
  test,
} from '../support';
import { readCommandLog } from '../support/storage';

const idle = (page: Page) => page.clock.fastForward('05:30');

test('acceptance 11: an idle tablet rests dimmed at 23:00, and a touch returns to the map @tablet', async ({
  page,
}) => {
  await openDemo(page, { at: '23:00' });
  await page.getByTestId('nav-settings').click();
  await page.getByTestId('settings').waitFor();
  await page.clock.fastForward('04:00');
  await page.mouse.move(600, 20);
  await page.clock.fastForward('04:00');
  await expect(page.getByTestId('rest-screen')).toBeHidden();
  await idle(page);
  await expect(page.getByTestId('rest-clock')).toHaveText(/^23:1\d$/);
  await expect(page.getByTestId('rest-dimmed')).toHaveCSS('opacity', '0.38');
  expect(getLightness(await readColour(page, { x: 100, y: 400 }))).toBeLessThan(0.1);
  await tap(page, page.getByTestId('rest-screen'));
  await expect(page.getByTestId('map')).toBeVisible();
  await expect(page.getByTestId('rest-screen')).toBeHidden();
});

test('acceptance 12: with no network it shows the clock, and the cached weather with its age @tablet', async ({
  page,
  context,
  allowErrors,
}) => {
  // The browser itself fetches the tab's icon again whenever the address changes.
  allowErrors(/ERR_INTERNET_DISCONNECTED .*favicon/);
  await openDemo(page, { at: '10:00' });
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('fetchedAt');
  await context.setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await idle(page);
  await expect(page.getByTestId('rest-weather-age')).toHaveText(/Updated \d min ago/);
  await page.clock.fastForward('02:00:00');
  await expect(page.getByTestId('rest-clock')).toHaveText(/^12:0\d$/);
  await expect(page.getByTestId('rest-weather')).toContainText(/\d°.*Updated 2 h ago/);
  await expect(page.getByTestId('rest-dimmed')).toBeHidden();
});

test('the waking tap, double tap, long press or swipe never reaches the map', async ({ page }) => {
  await openDemo(page, { at: '3:00' });
  const overButton = await getCentre(page.getByTestId('turn-off-all'));
  const swipe = async () => {
    const finger = await hold(page, overButton, 50);
    await finger.moveBy({ x: 0, y: -80 });
    await finger.release();
  };
  // On a stopped clock, so that a slow machine cannot draw it out into two single taps.
  const doubleTap = async () => {
    await stopClock(page);
    await page.mouse.click(overButton.x, overButton.y);
    await page.clock.runFor(200);
    await page.mouse.click(overButton.x, overButton.y);
    await page.clock.resume();
  };
  const gestures = [
    () => tap(page, overButton),
    () => longPress(page, overButton),
    doubleTap,
    swipe,
  ];
  for (const wake of gestures) {
    await page.getByTestId('nav-settings').click();
    await page.getByTestId('rest-show').click();
    await page.getByTestId('rest-dimmed').waitFor();
    await wake();
    await expect(page.getByTestId('rest-screen')).toBeHidden();
    await expect(getMarker(page, 'hall-light')).toBeChecked();
  }
  expect(await readCommandLog(page)).toEqual([]);
});

test('an alarm lifts the dimming, and is disarmed after a question @tablet', async ({ page }) => {
  await openDemo(page, { at: '3:00', route: '/settings' });
  await page.getByTestId('demo-intrusion').click();
  await page.getByTestId('rest-show').click();
  const rest = page.getByTestId('rest-screen');
  await expect(rest.getByTestId('alert-banner')).toBeVisible();
  await expect(page.getByTestId('rest-dimmed')).toBeHidden();
  await rest.getByTestId('disarm').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('rest-dimmed')).toBeVisible();
});

test('it does not start in an editor, or over a question @tablet', async ({ page }) => {
  await openDemo(page, { at: '13:00', route: '/editor' });
  await page.getByTestId('plan-save').waitFor();
  await idle(page);
  await expect(page).toHaveURL(/editor/);

  await page.goto('/');
  await getMarker(page, 'fridge-outlet').click();
  await page.getByTestId('dialog-cancel').waitFor();
  await idle(page);
  await page.getByTestId('dialog-cancel').click();
  await expect(page.getByTestId('rest-screen')).toBeHidden();
  await idle(page);
  await expect(page.getByTestId('rest-screen')).toBeVisible();
});

test('a phone never rests by itself @phone', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  await idle(page);
  await getMarker(page, 'hall-light').click();
  await expect(page.getByTestId('rest-screen')).toBeHidden();
});
