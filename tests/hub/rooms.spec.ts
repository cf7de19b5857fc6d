import { connectHub, expect } from '../support';
import { test } from './fixtures';

const LAMP = 'light.bed_light';

test('a room on a real hub is read, switched and saved as a scene @tablet', async ({
  page,
  hub,
}) => {
  test.slow();
  await hub.drive('sensor.bedroom_temperature', 16.5);
  await hub.drive('binary_sensor.bedroom_window', 'on');
  await hub.callService('light.turn_off', LAMP);
  const lampId = await hub.getAccessoryId(LAMP);
  await connectHub(page, hub);
  await page.getByTestId('nav-rooms').click();
  await page.getByTestId('room-search').fill('bedroom');
  await expect(page.getByTestId('room-card-bedroom')).toContainText('Cold, window open');
  await page.getByTestId(`tile-${lampId}`).click();
  await hub.waitForState(LAMP, 'on');

  await page.getByTestId('room-open-bedroom').click();
  await expect(page.getByTestId('room-activity')).toContainText('On by you', { timeout: 15_000 });
  await page.getByTestId('reading-temp').click();
  await expect(page.getByTestId('chart-reading')).toContainText('16.5 °C');
  await expect(page.getByTestId('chart')).toHaveAccessibleName(/Low 16.5°/);
  await page.keyboard.press('Escape');

  await page.getByTestId('save-room-scene').click();
  await page.getByTestId('room-scene-name').fill('Bedroom as it is');
  await page.getByTestId('room-scene-save').click();
  const scene = page.getByTestId('room-details').getByRole('button', { name: /Bedroom as it is/ });
  await expect(scene).toHaveAccessibleName(/active now/, { timeout: 15_000 });
  try {
    await page.getByTestId('room-lightsOff').click();
    await hub.waitForState(LAMP, 'off');
    await scene.click();
    await hub.waitForState(LAMP, 'on');
  } finally {
    const { attributes } = await hub.getState('scene.bedroom_as_it_is');
    await hub.rest('DELETE', `config/scene/config/${String(attributes.id)}`);
    await hub.resetDriven();
  }
});

test('devices with no room are listed by type and can be switched @phone', async ({
  page,
  hub,
}) => {
  const stray = 'light.entrance_color_white_lights';
  await hub.callService('light.turn_off', stray);
  const id = await hub.getAccessoryId(stray);
  await connectHub(page, hub);
  await page.getByTestId('nav-rooms').click();
  await page.getByTestId('room-search').fill('entrance color');
  await page.getByTestId('room-card-roomless-light').getByTestId(`tile-${id}`).click();
  await hub.waitForState(stray, 'on');
});
