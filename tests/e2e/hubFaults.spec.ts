import { connectHub, expect, getMarker, pan, pinch, setTime, tap, test } from '../support';
import { readCommandLog, readPlan } from '../support/storage';

const LAMP = 'light.hall_ceiling';

test('one tap on a slow lamp shows at once and sends one command', async ({ page, seededHub }) => {
  const hub = await seededHub({ accessories: 13, commandDelayMs: 800 });
  hub.setState(LAMP, 'off');
  await connectHub(page, hub);
  const lamp = getMarker(page, hub.getAccessoryId(LAMP));
  await lamp.click({ trial: true });
  hub.faults.commands = 'ignore';
  await tap(page, lamp);
  await expect(lamp).toBeChecked();
  await expect(lamp).toHaveAttribute('aria-busy', 'true');
  hub.setState(LAMP, 'on');
  await expect(lamp).toHaveAttribute('aria-busy', 'false');

  await pan(page, lamp, { x: 40, y: 30 });
  await pinch(page, lamp, 2.4);
  await expect(page.getByTestId('map-fit')).toBeVisible();
  expect(hub.calls).toMatchObject([{ action: 'light.turn_on', entityId: LAMP }]);
  expect(await readCommandLog(page)).toHaveLength(1);
});

test('ten seconds of silence roll a tap back @tablet', async ({ page, seededHub }) => {
  const hub = await seededHub({ accessories: 13 });
  hub.setState(LAMP, 'off');
  hub.faults.commands = 'ignore';
  await connectHub(page, hub);
  const lamp = getMarker(page, hub.getAccessoryId(LAMP));
  await lamp.click();
  await expect(lamp).toBeChecked();
  await expect(page.getByTestId('toast')).toContainText('No response', { timeout: 15_000 });
  await expect(lamp).not.toBeChecked();
});

test('a silent link stops every claim within 30 s, and catches up untouched @phone', async ({
  page,
  seededHub,
}) => {
  test.slow();
  const hub = await seededHub({ accessories: 13 });
  for (const id of hub.listEntityIds('lock')) hub.setState(id, 'locked');
  for (const id of hub.listEntityIds('binary_sensor')) hub.setState(id, 'off');
  await connectHub(page, hub);
  await expect(page.getByTestId('tab-security')).toContainText('All locked');

  hub.faults.silent = true;
  hub.setState('lock.hall_lock', 'unlocked');
  await expect(page.getByTestId('link-status')).toContainText('Disconnected', { timeout: 30_000 });
  await expect(page.getByText('All locked')).toHaveCount(0);

  hub.faults.silent = false;
  hub.dropLinks();
  await expect(page.getByTestId('tab-security')).toContainText('1 unlocked', { timeout: 30_000 });
  await expect(page.getByTestId('link-status')).toHaveCount(0);
});

test('20 reconnections leave one subscription, and miss no change @tablet', async ({
  page,
  seededHub,
}) => {
  test.slow();
  const hub = await seededHub({ accessories: 13 });
  await connectHub(page, hub);
  const lamp = getMarker(page, hub.getAccessoryId(LAMP));
  await expect(lamp).toBeVisible();
  const subscriptions = hub.countSubscriptions();

  for (let round = 0; round < 20; round++) {
    const isOn = hub.getState(LAMP)?.state !== 'on';
    hub.dropLinks();
    hub.setState(LAMP, isOn ? 'on' : 'off');
    await expect(lamp).toHaveAccessibleName(isOn ? /(%|On)$/ : /Off$/, { timeout: 15_000 });
  }
  expect(hub.countLinks()).toBe(1);
  expect(hub.countSubscriptions()).toBe(subscriptions);
  hub.setState(LAMP, 'unavailable');
  await expect(lamp).toHaveAccessibleName(/No response$/);
});

test('placements outlast a starting hub, and leave with a removed device @tablet', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 200 });
  await connectHub(page, hub);
  const status = page.getByTestId('tab-controls');
  await expect(status).toContainText(/\d+ on/);
  const everything = await status.getAttribute('aria-label');
  const placements = (await readPlan(page))?.placements;
  expect(placements).toHaveLength(200);

  hub.restart(140);
  await expect(status).not.toHaveAccessibleName(everything ?? '');
  await expect(status).toContainText(/\d+ on/);
  hub.restart(0);
  await expect(status).toContainText('unknown', { timeout: 15_000 });
  hub.finishStarting();
  await expect(status).toHaveAccessibleName(everything ?? '', { timeout: 15_000 });
  expect((await readPlan(page))?.placements).toEqual(placements);

  const removedId = hub.getAccessoryId(LAMP);
  hub.removeEntity(LAMP);
  await expect
    .poll(async () => (await readPlan(page))?.placements)
    .toEqual(placements?.filter(({ accessoryId }) => accessoryId !== removedId));
});

test('the map reopens on its floor, and one tap goes to a leak on another', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 72, levels: [-1, 0, 1] });
  await connectHub(page, hub);
  const leak = 'binary_sensor.living_room_leak';
  const { floorLevel } = (await readPlan(page))!.placements.find(
    ({ accessoryId }) => accessoryId === hub.getAccessoryId(leak),
  )!;
  expect(floorLevel).toBe(-1);
  await page.getByTestId('floor-1').click();
  await page.reload();
  await expect(page.getByTestId('floor-1')).toBeChecked();

  hub.setState(leak, 'on');
  await expect(page.getByTestId('alert-banner')).toContainText('Water leak');
  await page.getByTestId('view-sensors').click();
  await expect(page.getByTestId('floor--1')).toBeChecked();
  await expect(getMarker(page, hub.getAccessoryId(leak))).toHaveAccessibleName(/Leak$/);
});

test('with the hub down the saved plan still draws, marked out of date @phone', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 13 });
  await setTime(page, '13:00');
  await connectHub(page, hub);
  hub.faults.down = true;
  await page.reload();
  await expect(page.getByTestId('room-label-hall')).toBeVisible();
  await expect(page.getByTestId('link-status')).toContainText('out of date');
  await expect(page.getByTestId('permission-card')).toHaveCount(0);

  hub.faults.down = false;
  await expect(getMarker(page, hub.getAccessoryId(LAMP))).toBeVisible({ timeout: 15_000 });
});

test('with no internet, local control works @phone', async ({ page, seededHub }) => {
  const hub = await seededHub({ accessories: 13 });
  hub.setState(LAMP, 'off');
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await connectHub(page, hub);
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await getMarker(page, hub.getAccessoryId(LAMP)).click();
  await expect.poll(() => hub.getState(LAMP)?.state).toBe('on');
});
