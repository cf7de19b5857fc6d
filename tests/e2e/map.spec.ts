import type { Page } from '@playwright/test';
import { colord } from 'colord';
import { createDemoPlatform } from '@/services/platform/demo';
import { NO_FAULTS } from '@/domain/platform/demo.typings';
import { COMFORT_COLORS } from '@/theme/planColors';
import {
  expect,
  expectAccessible,
  getCentre,
  getLightness,
  getMarker,
  openDemo,
  pan,
  pinch,
  readColour,
  tap,
  test,
} from '../support';
import { readCommandLog, storeDemoPlan } from '../support/storage';

/** A spot of bare floor just above a room's label. */
async function besideLabel(page: Page, roomKey: string) {
  const box = await page.getByTestId(`room-label-${roomKey}`).boundingBox();
  if (!box) throw new Error(`${roomKey} has no label`);
  return { x: box.x + box.width / 2, y: box.y - 4 };
}

async function getSpan(page: Page) {
  const a = await getCentre(getMarker(page, 'living-ceiling'));
  const b = await getCentre(getMarker(page, 'living-floor-lamp'));
  return Math.hypot(a.x - b.x, a.y - b.y);
}

test('the four tabs give their status, and each shows its own devices', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  await expect(page.getByTestId('tab-controls')).toHaveAccessibleName('Controls, 6 on');
  await expect(page.getByTestId('tab-environment')).toHaveAccessibleName('Environment, 17–25°');
  await expect(page.getByTestId('tab-security')).toHaveAccessibleName('Security, 1 open');
  await expectAccessible(page);

  await page.getByTestId('tab-security').click();
  await expect(getMarker(page, 'kitchen-window')).toHaveAccessibleName(/Open$/);
  await expect(getMarker(page, 'alarm')).toHaveAccessibleName(/Disarmed$/);
  await expect(getMarker(page, 'hall-light')).toHaveCount(0);
  await expectAccessible(page);
});

test('rooms are tinted by their readings, and one with no sensor says so', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  await page.getByTestId('tab-environment').click();
  await expect(page.getByTestId('legend')).toContainText('18–24 °C');
  const tintOf = async (key: string) =>
    colord(await readColour(page, await besideLabel(page, key), 1))
      .toHex()
      .toUpperCase();
  const { light } = COMFORT_COLORS;

  await expect.poll(() => tintOf('study')).toBe(light.cold);
  expect(await tintOf('living')).toBe(light.comfortable);
  expect(await tintOf('kitchen')).toBe(light.warm);
  expect(await tintOf('garage')).toBe(light.noData);
  await expect(page.getByTestId('room-label-garage')).toContainText('No data');

  await page.getByTestId('aspect-air').click();
  await expect.poll(() => tintOf('kitchen')).toBe(light.poor);
  expect(await tintOf('study')).toBe(light.noData);
});

test('in the evening a lamp lights its own room and no other', async ({ page }) => {
  await openDemo(page, { at: '2027-01-10 20:30' });
  const lightOf = async (key: string) =>
    getLightness(await readColour(page, await besideLabel(page, key), 1));
  const dark = await lightOf('garage');
  expect(dark).toBeLessThan(0.25);
  await expect.poll(() => lightOf('kitchen')).toBeGreaterThan(dark + 0.03);
  expect(await lightOf('garage')).toBe(dark);
  expect(await lightOf('study')).toBe(dark);

  await getMarker(page, 'kitchen-ceiling').click();
  await expect.poll(() => lightOf('kitchen')).toBe(dark);
});

test('an unreachable lamp differs from one that is off, and a tap says why @phone', async ({
  page,
}) => {
  await openDemo(page, { at: '13:00' });
  const [silent, off] = [getMarker(page, 'study-lamp'), getMarker(page, 'garage-light')];
  await expect(silent).toHaveAccessibleName(/No response$/);
  await expect(off).toHaveAccessibleName(/Off$/);
  await expect(silent.locator('div').first()).toHaveCSS('border-style', 'dashed');
  await expect(off.locator('div').first()).toHaveCSS('border-style', 'solid');
  await silent.click();
  await expect(page.getByTestId('toast')).toContainText('No response');
  await expect(silent).not.toBeChecked();
});

test('a tap on a room zooms in and opens its details, and Escape goes back', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  const span = await getSpan(page);
  await tap(page, await besideLabel(page, 'living'));
  await expect(page.getByTestId('room-details')).toContainText('Living room');
  await expect.poll(() => getSpan(page)).toBeGreaterThan(span * 1.2);
  expect(await readCommandLog(page)).toEqual([]);

  await page.keyboard.press('Escape');
  await expect(page.getByTestId('room-details')).toHaveCount(0);
  await expect.poll(() => getSpan(page)).toBeCloseTo(span, 0);
});

test('a pan or a pinch that starts on a lamp moves the map and sends nothing', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  const lamp = getMarker(page, 'living-ceiling');
  const [start, span] = [await getCentre(lamp), await getSpan(page)];
  await pan(page, lamp, { x: 70, y: -50 });
  await expect.poll(async () => (await getCentre(lamp)).x).toBeGreaterThan(start.x + 40);
  await pinch(page, lamp, 2.4);
  await expect.poll(() => getSpan(page)).toBeGreaterThan(span * 1.2);
  await expect.poll(async () => (await lamp.boundingBox())?.width).toBeCloseTo(48, 0);

  await expect(lamp).toBeChecked();
  await expect(page.getByTestId('room-details')).toHaveCount(0);
  await expect(page.getByTestId('accessory-controls')).toHaveCount(0);
  expect(await readCommandLog(page)).toEqual([]);

  await page.getByTestId('map-fit').click();
  await expect.poll(async () => (await getCentre(lamp)).x).toBeCloseTo(start.x, 0);
  await tap(page, lamp);
  await expect(lamp).not.toBeChecked();
});

test('a tap straight after a flick is not lost @phone', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  const lamp = getMarker(page, 'living-ceiling');
  await pan(page, lamp, { x: 60, y: 0 }, 3);
  await tap(page, lamp);
  await expect(lamp).not.toBeChecked();
});

test('the wheel zooms about the pointer, and the keyboard switches a lamp @tablet', async ({
  page,
}) => {
  await openDemo(page, { at: '13:00' });
  const lamp = getMarker(page, 'living-ceiling');
  const [start, span] = [await getCentre(lamp), await getSpan(page)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.wheel(0, -200);
  await expect.poll(() => getSpan(page)).toBeGreaterThan(span * 1.3);
  expect(Math.abs((await getCentre(lamp)).x - start.x)).toBeLessThan(2);

  await lamp.press('Space');
  await expect(lamp).not.toBeChecked();
  await lamp.press('Enter');
  await expect(lamp).toBeChecked();
});

test('the panel pulls up to list the floor @phone', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  await page.getByTestId('tab-controls').click();
  await pan(page, page.getByTestId('panel-handle'), { x: 0, y: -400 });
  await page.getByTestId('room-row-kitchen').click();
  await expect(page.getByTestId('room-details')).toContainText('Kitchen');
});

test('each of 12 devices in a small kitchen is within three taps @phone', async ({ page }) => {
  const demo = createDemoPlatform({
    language: 'en',
    timeZone: 'UTC',
    faults: NO_FAULTS,
    storage: { read: async () => null, write: () => undefined },
  });
  await demo.requestPermission();
  const plan = demo.drawPlan();
  const devices = (await demo.listAccessories('demo'))
    .filter(({ type }) => type === 'light' || type === 'outlet')
    .slice(0, 12);
  demo.close();
  const square = (left: number, size: number) =>
    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ].map(([x = 0, y = 0]) => ({ x: left + x * size, y: y * size }));
  const roomOf = (id: string) => plan.rooms.find((room) => room.id === id)!;

  await page.setViewportSize({ width: 360, height: 740 });
  await openDemo(page, { at: '13:00' });
  await storeDemoPlan(page, {
    ...plan,
    openings: [],
    furniture: [],
    rooms: [
      { ...roomOf('kitchen'), polygon: square(0, 3) },
      { ...roomOf('living'), polygon: square(3, 9) },
    ],
    placements: devices.map(({ id }, index) => {
      const cell = Math.max(0, index - 2);
      const at = { x: 0.4 + (cell % 4) * 0.73, y: 0.5 + Math.floor(cell / 4) * 0.9 };
      return {
        id,
        accessoryId: id,
        roomId: 'kitchen',
        floorLevel: 0,
        hidden: false,
        byUser: true,
        ...at,
      };
    }),
  });
  await page.reload();

  await page.getByTestId('cluster').first().click();
  await expect(page.getByTestId('cluster')).toHaveAccessibleName(/3 devices/);
  for (const { id } of devices.slice(3)) {
    await expect(getMarker(page, id)).toBeInViewport();
    await expect
      .poll(async () => (await getMarker(page, id).boundingBox())?.width)
      .toBeCloseTo(48, 0);
    await getMarker(page, id).click({ trial: true });
  }
  await page.getByTestId('cluster').click();
  for (const { name } of devices.slice(0, 3)) {
    await expect(page.getByTestId('cluster-list')).toContainText(name);
  }
  expect(await readCommandLog(page)).toEqual([]);
  await page.getByTestId('cluster-list').getByRole('switch').first().click();
  await expect.poll(() => readCommandLog(page)).toHaveLength(1);
});

test('damaged data opens from its last good copy, and says so @tablet', async ({ page }) => {
  await openDemo(page, { at: '13:00' });
  await page.getByTestId('floor-1').click();
  await expect(getMarker(page, 'bedroom-ceiling')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('floorplan/demo/map/v1/0', '{"revi'));
  await page.reload();
  await expect(page.getByTestId('dialog')).toContainText('last good copy');
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(getMarker(page, 'bedroom-ceiling')).toBeVisible();
});
