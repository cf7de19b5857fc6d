import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  getCentre,
  getLightness,
  getMarker,
  getMoment,
  hold,
  openDemo,
  readColour,
  setTime,
  test,
} from '../support';

const EVENING = '2027-01-06 20:00';
const HOLD_MS = 600;

async function getSkyLightness(page: Page) {
  const { x, y } = (await page.getByTestId('map').boundingBox())!;
  return getLightness(await readColour(page, { x: x + 6, y: y + 6 }));
}

/** Holds the ribbon and drags, waiting at its edge while it scrolls, until the preview reads `moment`. */
async function scrubTo(page: Page, moment: string, direction: 1 | -1) {
  const preview = page.getByTestId('ribbon-preview');
  const { width } = (await page.getByTestId('ribbon').boundingBox())!;
  const finger = await hold(page, page.getByTestId('ribbon'), HOLD_MS);
  await expect(preview).toBeVisible();
  const readHours = (text: string) => {
    const [, day, hours, minutes] = /(\w+), (\d+):(\d+)/.exec(text) ?? [];
    return (
      ['Yesterday', 'Today', 'Tomorrow'].indexOf(day ?? '') * 24 +
      Number(hours) +
      Number(minutes) / 60
    );
  };
  const getHoursLeft = async () => readHours(moment) - readHours(await preview.innerText());

  if (Math.abs(await getHoursLeft()) * 48 > width / 2 - 80) {
    await finger.moveBy({ x: direction * (width / 2 - 8), y: 0 });
    await expect
      .poll(async () => direction * (await getHoursLeft()), { intervals: [30] })
      .toBeLessThanOrEqual(0);
    await finger.moveBy({ x: -direction * 90, y: 0 }, 1);
  }
  await expect(async () => {
    await finger.moveBy({ x: (await getHoursLeft()) * 48, y: 0 }, 2);
    await expect(preview).toHaveText(`Preview · ${moment}`, { timeout: 500 });
  }).toPass();
  return finger;
}

test('acceptance 3: a tap on a lamp leaves a marker at the current time', async ({ page }) => {
  await openDemo(page, { at: EVENING });
  await getMarker(page, 'garage-light').click();
  await expect(getMarker(page, 'garage-light')).toBeChecked();
  await getMoment(page, /^Garage light: on, Today, 20:0[01] · By you$/).click();
  await expect(page.getByTestId('ribbon-details')).toContainText('Garage light: on');
  await expectAccessible(page);
});

test("acceptance 6: a skipped run shows as skipped and does not happen, and tomorrow's stays", async ({
  page,
}) => {
  await openDemo(page, { at: EVENING });
  await getMoment(page, /Dishwasher, Today, 22:00 · Upcoming/).click();
  await page.getByRole('button', { name: 'Not this time' }).click();
  await expect(page.getByTestId('ribbon-details')).toContainText('Skipped');
  await page.reload();
  await expect(getMoment(page, /Dishwasher, Today, 22:00 · Skipped/)).toHaveCount(1);
  await expect(getMoment(page, /Dishwasher, Tomorrow, 22:00 · Upcoming/)).toHaveCount(1);

  await page.clock.fastForward('03:05:00');
  // A tablet rests after so long without a touch.
  if (test.info().project.name === 'tablet') await page.getByTestId('rest-screen').click();
  await expect(getMoment(page, /Good night, Today, 23:00 · Ran/)).toHaveCount(1);
  await expect(getMarker(page, 'hall-light')).not.toBeChecked();
  await expect(getMarker(page, 'dishwasher-outlet')).not.toBeChecked();
  await expect(getMoment(page, /Dishwasher, Today, 22:00 · Skipped/)).toHaveCount(1);
});

test('a skip can be taken back, and the run then happens @phone', async ({ page }) => {
  await openDemo(page, { at: EVENING });
  await getMoment(page, /Dishwasher, Today, 22:00/).click();
  await page.getByTestId('skip-once').click();
  await page.getByTestId('skip-take-back').click();
  await expect(page.getByTestId('ribbon-details')).toContainText('Upcoming');
  await page.clock.fastForward('02:01:00');
  await expect(page.getByTestId('ribbon-details')).toContainText('Ran');
  await expect(getMarker(page, 'dishwasher-outlet')).toBeChecked();
});

test('acceptance 8: holding the ribbon at 12:00 shows daylight, and sends nothing', async ({
  page,
}) => {
  await openDemo(page, { at: EVENING });
  await expect.poll(() => getSkyLightness(page)).toBeLessThan(0.3);
  const finger = await scrubTo(page, 'Today, 12:00', -1);
  await expect.poll(() => getSkyLightness(page)).toBeGreaterThan(0.7);
  await finger.release();

  await expect(page.getByTestId('ribbon-preview')).toBeHidden();
  await expect.poll(() => getSkyLightness(page)).toBeLessThan(0.3);
  await expect(getMarker(page, 'living-ceiling')).toBeChecked();
  await expect(getMoment(page, /By you/)).toHaveCount(0);
  await expect(page.getByTestId('ribbon-details')).toBeHidden();
});

test('the preview shows the lights as the automations will leave them', async ({ page }) => {
  await openDemo(page, { at: '2027-01-06 22:10' });
  const finger = await scrubTo(page, 'Today, 23:00', 1);
  await expect(getMarker(page, 'living-ceiling')).not.toBeChecked();
  await finger.release();
  await expect(getMarker(page, 'living-ceiling')).toBeChecked();

  await (await hold(page, getMoment(page, /Good night, Today/), HOLD_MS)).release();
  await expect(page.getByTestId('ribbon-details')).toBeHidden();
});

test('a swipe scrolls the ribbon, and one tap brings the present back @phone', async ({ page }) => {
  await openDemo(page, { at: EVENING });
  const tonight = getMoment(page, /Dishwasher, Today/);
  await expect(tonight).toBeInViewport();
  const { x } = await getCentre(tonight);
  const finger = await hold(page, tonight);
  await finger.moveBy({ x: -200, y: 0 }, 4);
  // Rests first, so that the ribbon does not coast on.
  await page.waitForTimeout(300);
  await finger.release();
  await expect(page.getByTestId('ribbon-preview')).toBeHidden();
  await page.getByTestId('ribbon-now').click();
  await expect.poll(async () => (await getCentre(tonight)).x).toBeCloseTo(x, -1);
});

test('it shows the sun, a failed run, and what runs on a condition @tablet', async ({ page }) => {
  await openDemo(page, { at: EVENING });
  await expect(getMoment(page, /Sunrise, Yesterday, 08:0\d/)).toHaveCount(1);
  await expect(getMoment(page, /Work hours, Today, 09:00 · Failed/)).toHaveCount(1);
  await page.getByRole('button', { name: 'On condition: 2' }).click();
  await expect(page.getByTestId('ribbon-details')).toContainText('Bathroom humidity above 80%');
});

for (const [date, hours] of [
  ['2027-03-28', 23],
  ['2027-10-31', 25],
] as const) {
  test(`the day of a clock change is ${hours} hours long, and 07:00 stays 07:00 @tablet`, async ({
    page,
  }) => {
    await openDemo(page, { at: `${date} 5:00` });
    await expect(getMoment(page, /Wake up, Today, 07:00/)).toHaveCount(1);
    const [yesterday, today] = await page
      .getByTestId('ribbon-day')
      .evaluateAll((days) => days.map((day) => day.clientWidth));
    expect(today! / yesterday!).toBeCloseTo(hours / 24, 3);
  });
}

test('runs that happened while the app was closed are on the ribbon @tablet', async ({ page }) => {
  await openDemo(page, { at: EVENING });
  await expect(getMoment(page, /Dishwasher, Yesterday, 22:00 · Ran/)).toHaveCount(1);
  await page.goto('about:blank');
  await setTime(page, '2027-01-09 10:00');
  await page.goto('/');
  await expect(getMoment(page, /^Dishwasher, Yesterday, 22:00 · Ran$/)).toHaveCount(1);
});
