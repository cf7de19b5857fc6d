import type { Locator, Page } from '@playwright/test';

import { connectHub, expect, getMarker } from '../support';
import { test } from './fixtures';
import { ALARM_CODE, FLOORS, type Hub } from './harness';

const ALARM = 'alarm_control_panel.security';

/** Shows an entity's floor with only its own type, so that its marker is in no cluster. */
async function findMarker(page: Page, hub: Hub, entityId: string): Promise<Locator> {
  const floor = FLOORS.find(({ rooms }) => Object.values(rooms).flat().includes(entityId));
  await page.getByTestId(`floor-${floor?.level}`).click();
  const chip = page.getByTestId(`filter-${entityId.split(/[._]/)[0]}`);
  if (!(await chip.isChecked())) await chip.click();
  return getMarker(page, await hub.getAccessoryId(entityId));
}

async function openControls(page: Page, hub: Hub, entityId: string): Promise<Locator> {
  await (await findMarker(page, hub, entityId)).click();
  return page.getByTestId('accessory-controls');
}

test("lays out the hub's floors and rooms", async ({ page, hub }) => {
  await connectHub(page, hub);
  // A crowded room gives up its label to its markers.
  await page.getByTestId('filter-alarm').click();
  for (const { level, name, rooms } of FLOORS) {
    await expect(page.getByTestId(`floor-${level}`)).toContainText(name);
    await page.getByTestId(`floor-${level}`).click();
    for (const room of Object.keys(rooms)) {
      await expect(page.getByTestId(/^room-label-/).filter({ hasText: room })).toBeVisible();
    }
  }
});

test('a tap lights the lamp on the hub, and the map follows a change from outside', async ({
  page,
  hub,
}) => {
  await hub.callService('light.turn_off', 'light.bed_light');
  await connectHub(page, hub);
  const lamp = await findMarker(page, hub, 'light.bed_light');

  await lamp.click();
  await hub.waitForState('light.bed_light', 'on');
  await expect(lamp).toBeChecked();

  await hub.callService('light.turn_off', 'light.bed_light');
  await expect(lamp).not.toBeChecked();
});

test('a lamp that does not answer says so @phone', async ({ page, hub }) => {
  await hub.drive('light.hall_lamp', 'unavailable');
  await connectHub(page, hub);
  await (await findMarker(page, hub, 'light.hall_lamp')).click();
  await expect(page.getByTestId('toast')).toContainText('No response');
});

test('unlocking asks first, and locking does not', async ({ page, hub }) => {
  await connectHub(page, hub);
  const controls = await openControls(page, hub, 'lock.entrance_lock');

  await controls.getByTestId('unlock').click();
  await page.getByTestId('dialog-cancel').click();
  expect((await hub.getState('lock.entrance_lock')).state).toBe('locked');

  await controls.getByTestId('unlock').click();
  await page.getByTestId('dialog-confirm').click();
  await hub.waitForState('lock.entrance_lock', 'unlocked');

  await controls.getByTestId('lock').click();
  await hub.waitForState('lock.entrance_lock', 'locked');
});

test('the alarm arms with its code, goes off, and refuses a wrong code', async ({ page, hub }) => {
  const enterCode = async (code: string) => {
    await page.getByTestId('dialog-code').fill(code);
    await page.getByTestId('dialog-confirm').click();
  };
  await connectHub(page, hub);
  try {
    const controls = await openControls(page, hub, ALARM);
    await controls.getByTestId('alarm-away').click();
    await enterCode(ALARM_CODE);
    await hub.waitForState(ALARM, 'armed_away');
    await page.keyboard.press('Escape');

    await hub.callService('alarm_control_panel.alarm_trigger', ALARM);
    await page.getByTestId('disarm').click();
    await enterCode('0000');
    await expect(page.getByTestId('toast')).toContainText('That code was not accepted');

    await page.getByTestId('disarm').click();
    await enterCode(ALARM_CODE);
    await hub.waitForState(ALARM, 'disarmed');
    await expect(page.getByTestId('alert-banner')).toBeHidden();
  } finally {
    await hub.callService('alarm_control_panel.alarm_disarm', ALARM, { code: ALARM_CODE });
  }
});

test('a thermostat takes a mode and a target', async ({ page, hub }) => {
  await hub.callService('climate.set_temperature', 'climate.hvac', {
    hvac_mode: 'cool',
    temperature: 21,
  });
  await connectHub(page, hub);
  const controls = await openControls(page, hub, 'climate.hvac');

  await controls.getByText('Heat', { exact: true }).click();
  await hub.waitForState('climate.hvac', 'heat');
  await controls.getByRole('button', { name: /^Raise Target/ }).click({ clickCount: 2 });
  await expect
    .poll(async () => (await hub.getState('climate.hvac')).attributes.temperature)
    .toBe(22);
});

test('a blind closes, and a garage door asks before it opens', async ({ page, hub }) => {
  await hub.callService('cover.open_cover', 'cover.kitchen_window');
  await hub.callService('cover.close_cover', 'cover.garage_door');
  await connectHub(page, hub);

  await (await openControls(page, hub, 'cover.kitchen_window')).getByTestId('cover-close').click();
  await hub.waitForState('cover.kitchen_window', 'closed');

  await page.reload();
  await (await openControls(page, hub, 'cover.garage_door')).getByTestId('cover-open').click();
  await expect(page.getByTestId('dialog')).toContainText('Open Garage Door?');
  expect((await hub.getState('cover.garage_door')).state).toBe('closed');
  await page.getByTestId('dialog-confirm').click();
  await hub.waitForState('cover.garage_door', 'open');
});

test('"Turn off all" takes one floor and spares a bare switch; undo brings back the colours', async ({
  page,
  hub,
}) => {
  await hub.callService('light.turn_on', 'light.kitchen_lights', {
    brightness: 102,
    hs_color: [200, 60],
  });
  await hub.callService('light.turn_on', ['light.ceiling_lights', 'light.bed_light']);
  await hub.callService('switch.turn_on', 'switch.decorative_lights');
  const sent: unknown[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sent.push(JSON.parse(payload.toString()).service_data)),
  );
  await connectHub(page, hub);

  await page.getByTestId('floor-0').click();
  await page.getByTestId('turn-off-all').click();
  await hub.waitForState('light.kitchen_lights', 'off');
  await hub.waitForState('light.ceiling_lights', 'off');
  for (const spared of ['light.bed_light', 'switch.decorative_lights']) {
    expect((await hub.getState(spared)).state, spared).toBe('on');
  }

  await page.getByTestId('undo').click();
  await hub.waitForState('light.ceiling_lights', 'on');
  await hub.waitForState('light.kitchen_lights', 'on');
  // The demo lamp remembers its colour by itself, so its state would prove nothing.
  expect(sent).toContainEqual({ brightness: 102, hs_color: [200, 60] });
});

test('the map outlives a restart of the hub @tablet', async ({ page, hub, allowErrors }) => {
  test.slow();
  allowErrors(/WebSocket connection|Failed to load resource/);
  await connectHub(page, hub);
  const lamp = await findMarker(page, hub, 'light.hall_lamp');
  const markers = page.getByTestId(/^marker-/);
  const listMarkers = () =>
    markers.evaluateAll((all) => all.map((each) => each.dataset.testid).sort());
  await lamp.hover();
  const before = await listMarkers();

  await Promise.all([hub.restart(), expect(page.getByTestId('link-status')).toBeVisible()]);
  await expect(page.getByTestId('link-status')).toBeHidden();
  await expect(lamp).toHaveAccessibleName('Hall Lamp, Off');
  await expect.poll(listMarkers).toEqual(before);

  await lamp.click();
  await hub.waitForState('light.hall_lamp', 'on');
});
