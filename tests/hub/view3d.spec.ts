import { connectHub, expect } from '../support';
import { expectOpening, expectTint, getLabel } from '../support/view3d';
import { test } from './fixtures';

test.use({ reducedMotion: 'reduce' });

test('both 3D layers are filled from an automatic layout and follow the hub @tablet', async ({
  page,
  hub,
}) => {
  test.slow();
  // The colours are those of the day, so the browser is put at the hub's next noon.
  const { longitude } = (await hub.ws({ type: 'get_config' })) as { longitude: number };
  const noon = new Date().setUTCHours(36, -longitude * 4, 0, 0);
  await page.clock.setSystemTime(noon);
  await connectHub(page, hub);
  await page.getByRole('button', { name: 'Open the 3D view' }).click();

  await page.getByTestId('view3d-top').click();
  await expectTint(getLabel(page, /^Living Room, 21.5 °C, Comfortable/), 'comfortable');
  await hub.drive('sensor.living_temperature', 15);
  await expectTint(getLabel(page, /^Living Room, 15 °C, Cold/), 'cold');

  await page.getByTestId('layer-security').click();
  await page.getByTestId('view3d-reset').click();
  await expectOpening(getLabel(page, /^Entrance Door, Closed, Locked/), 'secure');
  await hub.drive('binary_sensor.entrance_door', 'on');
  await expectOpening(getLabel(page, /^Entrance Door, Open for/), 'open');
  await hub.drive('binary_sensor.entrance_door', 'unavailable');
  await expectOpening(getLabel(page, /^Entrance Door, No response/), 'silent');

  await hub.drive('lock.entrance_lock', 'unlocked');
  await page.getByRole('button', { name: /^Lock.*Entrance Lock/ }).click();
  await hub.waitForState('lock.entrance_lock', 'locked');

  await hub.drive('binary_sensor.cellar_leak', 'on');
  await page.getByTestId('view-sensors').click();
  await expect(page.getByTestId('view3d-floor--1')).toBeChecked();
  await expect(getLabel(page, /^Cellar Leak, Leak/)).toBeInViewport();
});
