import moment from 'moment-timezone';

import { connectHub, expect, getMoment, setTime, TIME_ZONE } from '../support';
import { test } from './fixtures';

test("the hub's calendars show on the ribbon, only after the opt-in @phone", async ({
  page,
  hub,
}) => {
  const { attributes } = await hub.getState('calendar.calendar_2');
  const start = moment.tz(String(attributes.start_time), TIME_ZONE).format('HH:mm');
  await connectHub(page, hub);
  await expect(getMoment(page, /Sunset, Today/)).toHaveCount(1);
  await expect(getMoment(page, /calendar/)).toHaveCount(0);

  await page.getByTestId('nav-settings').click();
  await page.getByTestId('calendar-opt-in').click();
  await page.getByTestId('nav-map').click();
  await expect(getMoment(page, new RegExp(`Current Event, \\w+, ${start}`))).toHaveCount(1);
  await expect(getMoment(page, /Future Event.*From your calendar/)).toHaveCount(1);
});

test("the rest screen shows the chosen weather feed, in the home's unit @phone", async ({
  page,
  hub,
}) => {
  await connectHub(page, hub);
  await page.getByTestId('nav-settings').click();
  // This feed measures -12 °F.
  await page.getByRole('radio', { name: 'Demo Weather North' }).click();
  await page.getByTestId('rest-show').click();
  await expect(page.getByTestId('rest-weather')).toContainText(/-24°\s+Rain/);
});

test("habits come from the hub's record, and a light left on is pointed out @phone", async ({
  page,
  hub,
}) => {
  const lamp = 'light.hall_lamp';
  for (let round = 0; round < 20; round++) {
    for (const state of ['off', 'on']) {
      await hub.callService(`light.turn_${state}`, lamp);
      await hub.waitForState(lamp, state);
    }
  }
  // The hub has nothing more to tell of the days in between, so the lamp has stayed on.
  await setTime(page, moment.tz(TIME_ZONE).add(4, 'days').format('YYYY-MM-DD 12:00'));
  await connectHub(page, hub);
  await page.goto('/insights');

  await expect(page.getByTestId('habits-most-used')).toContainText(/Hall LampHall · \d\d+ times/);
  const card = page.getByTestId(`suggestion-nightLight:${await hub.getAccessoryId(lamp)}`);
  await expect(card).toContainText(/On from 01:00 to 05:00 on [45] nights/);
});
