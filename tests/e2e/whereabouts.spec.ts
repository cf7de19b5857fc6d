import type { Page } from '@playwright/test';
import { expect, getMoment, openDemo, test } from '../support';

const NOON = '2027-01-06 12:00';

async function typeLocation(page: Page, latitude: string, longitude: string) {
  await page.getByTestId('latitude').fill(latitude);
  await page.getByTestId('longitude').fill(longitude);
  await page.getByTestId('location-save').click();
}

test('acceptance 7: calendar events show only after the opt-in', async ({ page }) => {
  await openDemo(page, { at: NOON });
  await expect(getMoment(page, /Sunset, Today/)).toHaveCount(1);
  await expect(getMoment(page, /calendar/)).toHaveCount(0);
  await page.getByTestId('nav-settings').click();
  await page.getByTestId('calendar-opt-in').click();
  await page.getByTestId('nav-map').click();
  await expect(getMoment(page, /Dentist, Today, 15:00/)).toBeInViewport();
});

test('a refused location can be typed, and a polar night then has no sunrise @phone', async ({
  page,
}) => {
  await openDemo(page, { at: NOON, route: '/settings' });
  await page.getByTestId('location-locate').click();
  await expect(page.getByText('Type the latitude and longitude instead')).toBeVisible();
  await typeLocation(page, '98', '15');
  await expect(page.getByText('Type a number from -90 to 90')).toBeVisible();
  await typeLocation(page, ' 78,22 ', '15,63');
  await expect(page.getByTestId('toast')).toContainText('Location saved');
  await page.reload();
  await expect(page.getByTestId('latitude')).toHaveValue('78.22');

  await page.getByTestId('nav-map').click();
  await expect(getMoment(page, /Evening, Today, 16:5\d/)).toHaveCount(1);
  await expect(getMoment(page, /Sunrise|Sunset/)).toHaveCount(0);
});

test("the device's location is taken when it is allowed @phone", async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.9028, longitude: 12.4964 });
  await openDemo(page, { at: NOON, route: '/settings' });
  await page.getByTestId('location-locate').click();
  await expect(page.getByTestId('latitude')).toHaveValue('41.9');
  await page.getByTestId('nav-map').click();
  await expect(getMoment(page, /Sunrise, Today, 07:3\d/)).toHaveCount(1);
});
