import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  getMarker,
  longPress,
  openDemo,
  stopClock,
  test,
} from '../support';
import { readCommandLog } from '../support/storage';

const LIT = ['living-ceiling', 'living-floor-lamp', 'kitchen-ceiling', 'hall-light'];

async function setDemo(page: Page, ...testIds: string[]) {
  await page.getByTestId('nav-settings').click();
  for (const id of testIds) await page.getByTestId(id).click();
  await page.getByTestId('nav-map').click();
}

test.beforeEach(({ page }) => openDemo(page, { at: '13:00' }));

test('acceptance 3: a tap lights a lamp and logs one manual command at the current time', async ({
  page,
}) => {
  const lamp = getMarker(page, 'garage-light');
  await expect(lamp).not.toBeChecked();
  const before = await page.evaluate(() => Date.now());
  await lamp.click();
  await expect(lamp).toBeChecked();
  await expect(page.getByTestId('home-sentence')).toContainText('5 lights on');

  await expect
    .poll(() => readCommandLog(page))
    .toMatchObject([{ accessoryId: 'garage-light', change: { on: true }, source: 'tap' }]);
  const [{ at } = { at: 0 }] = await readCommandLog(page);
  expect(at).toBeGreaterThanOrEqual(before);
  expect(at).toBeLessThanOrEqual(await page.evaluate(() => Date.now()));
});

test('acceptance 4: a tap on a thermostat opens its controls and changes nothing', async ({
  page,
}) => {
  await getMarker(page, 'living-thermostat').click();
  const controls = page.getByTestId('accessory-controls');
  await expect(controls).toContainText('Heating to 22°');
  await expect(controls.getByRole('radio', { name: 'Heat', exact: true })).toBeChecked();
  await expectAccessible(page);
  expect(await readCommandLog(page)).toEqual([]);
});

test('acceptance 5: "Turn off all" takes the four lit lamps, and undo restores them', async ({
  page,
}) => {
  await page.getByTestId('filter-light').click();
  await expect(getMarker(page, 'fridge-outlet')).toHaveCount(0);
  await expect(page.getByTestId('tab-controls')).toContainText('4 on');
  await page.getByTestId('turn-off-all').click();
  for (const id of LIT) await expect(getMarker(page, id)).not.toBeChecked();
  await expect(page.getByTestId('toast')).toContainText('Turned off 4 devices');

  await page.getByTestId('undo').click();
  await expect
    .poll(async () => (await readCommandLog(page)).map(({ source, change }) => [source, change.on]))
    .toEqual([false, true].flatMap((on) => LIT.map(() => ['filterOff', on])));
  for (const id of LIT) await expect(getMarker(page, id)).toBeChecked();
  await expect(getMarker(page, 'hall-light')).toHaveAccessibleName('Hall light, 40%');
});

test('the undo lasts ten seconds, and protected outlets stay on @phone', async ({ page }) => {
  await page.getByTestId('turn-off-all').click();
  await expect(page.getByTestId('undo')).toBeVisible();
  await expect(getMarker(page, 'fridge-outlet')).toBeChecked();
  await expect(getMarker(page, 'router-outlet')).toBeChecked();
  await expect(getMarker(page, 'living-thermostat')).toHaveAccessibleName(/Heating/);
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId('undo')).toHaveCount(0);
});

test('a protected outlet asks before it turns off @tablet', async ({ page }) => {
  const fridge = getMarker(page, 'fridge-outlet');
  await fridge.click();
  await page.getByTestId('dialog-cancel').click();
  await expect(fridge).toBeChecked();
  await fridge.click();
  await page.getByTestId('dialog-confirm').click();
  await expect(fridge).not.toBeChecked();
});

test('a lock opens only after a yes, and shows no result before the platform does', async ({
  page,
}) => {
  await setDemo(page, 'demo-delay-3000');
  await getMarker(page, 'front-door-lock').click();
  const controls = page.getByTestId('accessory-controls');
  await controls.getByTestId('unlock').click();
  await page.getByTestId('dialog-cancel').click();
  expect(await readCommandLog(page)).toEqual([]);

  await controls.getByTestId('unlock').click();
  // On a stopped clock, so that a slow machine cannot miss the wait.
  await stopClock(page);
  await page.getByTestId('dialog-confirm').click();
  await expect(controls).toContainText('Unlocking…');
  await page.clock.resume();
  await expect(controls).toContainText('Unlocked', { timeout: 10_000 });
});

test("a long press opens a lamp's controls, which set brightness, warmth and colour", async ({
  page,
}) => {
  await longPress(page, getMarker(page, 'living-floor-lamp'));
  const controls = page.getByTestId('accessory-controls');
  await expect(controls).toContainText('80%');
  expect(await readCommandLog(page)).toEqual([]);

  await controls.getByRole('slider', { name: 'Brightness' }).fill('25');
  await controls.getByRole('slider', { name: 'Warmth' }).fill('3000');
  await controls.getByRole('radio', { name: 'Blue' }).click();
  await expect(controls.getByRole('radio', { name: 'Blue' })).toBeChecked();
  await expect
    .poll(async () => (await readCommandLog(page)).map(({ change }) => change))
    .toEqual([
      { on: true, brightness: 25 },
      { on: true, kelvin: 3000 },
      { on: true, color: { hue: 220, saturation: 100 } },
    ]);
});

test("a thermostat's range, a blind's position and a garage door @tablet", async ({ page }) => {
  const controls = page.getByTestId('accessory-controls');
  await getMarker(page, 'living-blinds').click();
  await controls.getByRole('slider', { name: 'Position' }).fill('40');
  await expect(getMarker(page, 'living-blinds')).toHaveAccessibleName(/40% open/, {
    timeout: 15_000,
  });

  await getMarker(page, 'garage-door').click();
  await controls.getByTestId('cover-open').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(controls).toContainText('Opening…');

  await page.getByTestId('floor-1').click();
  await getMarker(page, 'bedroom-climate').click();
  await controls.getByRole('button', { name: /^Raise Heat below/ }).click();
  await expect
    .poll(async () => Object.keys((await readCommandLog(page))[2]?.change ?? {}).sort())
    .toEqual(['targetHigh', 'targetLow']);
});

test('a failed command rolls back and says so @phone', async ({ page }) => {
  await setDemo(page, 'demo-delay-800', 'demo-failing');
  const lamp = getMarker(page, 'hall-light');
  await lamp.click();
  await expect(page.getByTestId('toast')).toContainText('Hall light: No response');
  await expect(lamp).toBeChecked();
  await expect.poll(() => readCommandLog(page)).toMatchObject([{ failed: true }]);
});

test('the alarm raises a banner that shows its sensors and disarms after a yes', async ({
  page,
}) => {
  await setDemo(page, 'demo-intrusion');
  const banner = page.getByTestId('map').getByTestId('alert-banner');
  await expect(banner).toContainText('The alarm has gone off');
  await banner.getByTestId('view-sensors').click();
  await expect(page.getByTestId('tab-security')).toHaveAttribute('aria-selected', 'true');
  await expect(getMarker(page, 'terrace-door')).toHaveAccessibleName(/Open/);

  await banner.getByTestId('disarm').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(banner).toHaveCount(0);
  expect(await readCommandLog(page)).toMatchObject([{ source: 'alarm' }]);
});
