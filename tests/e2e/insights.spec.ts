import { expect, expectAccessible, openDemo, test } from '../support';
import { readCommandLog } from '../support/storage';

test('suggestions show their evidence, and answers outlast a restart @phone', async ({ page }) => {
  await openDemo(page, { at: '13:00', route: '/insights' });
  const humid = page.getByTestId('suggestion-humidity:bathroom');
  const cold = page.getByTestId('suggestion-temperature:study');
  await expect(humid).toContainText(/Above 65% for \d h/);
  await expect(page.getByTestId('suggestion-air:kitchen')).toContainText('poor above AQI 100');
  await expect(page.getByTestId('habits-overnight')).toContainText('3 nights');
  await expectAccessible(page);

  await humid.getByTestId('suggestion-apply').click();
  await expect(humid).toContainText('Applied');
  await cold.getByTestId('suggestion-dismiss').click();
  await expect(cold).toContainText('Dismissed');
  await page.reload();
  await expect(cold).toContainText('Dismissed');
  expect(await readCommandLog(page)).toMatchObject([
    { accessoryId: 'bathroom-fan', change: { on: true } },
  ]);
});

test('a light left on opens a filled-in automation, which settles it @tablet', async ({ page }) => {
  await openDemo(page, { at: '13:00', route: '/insights' });
  const card = page.getByTestId('suggestion-nightLight:landing-light');
  await card.getByTestId('suggestion-apply').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(/off at night$/);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('habits-overnight')).toBeVisible();
  await expect(card).toBeHidden();
});

test('the dashboard charts each sensor over each range @phone', async ({ page }) => {
  await openDemo(page, { at: '13:00', route: '/environment' });
  await page.getByTestId('environment-air').click();
  const card = page.getByTestId('sensor-co2:living-co2');
  await expect(card.getByTestId('chart-reading')).toContainText('ppm');
  await page.getByTestId('range-30d').click();
  await expect(card.getByLabel(/CO₂, 30 d/)).toBeVisible();
  await expectAccessible(page);
});

test('opened with no link, the dashboard says so and does not wait for ever @phone', async ({
  page,
}) => {
  await openDemo(page, { route: '/settings' });
  await page.getByTestId('demo-offline').click();
  await expect(page.getByTestId('link-status')).toBeVisible();
  await page.goto('/environment');
  await expect(page.getByRole('heading', { name: 'Not connected' })).toBeVisible();
});

test.describe('in Italian @phone', () => {
  test.use({ locale: 'it-IT' });

  test('readings have a decimal comma, and a latitude may be typed with one', async ({ page }) => {
    await openDemo(page, { at: '13:00', route: '/environment' });
    await expect(page.getByTestId('sensor-temp:living-temperature')).toContainText(/21,\d °C/);
    await page.getByTestId('insights-insights').click();
    await expect(page.getByTestId('suggestion-temperature:study')).toContainText(/16,\d °C/);
    await page.getByTestId('nav-settings').click();
    await page.getByTestId('latitude').clear();
    await page.getByTestId('latitude').fill('45,46');
    await page.getByTestId('location-save').click();
    await expect
      .poll(() => page.evaluate(() => Object.values(localStorage).join()))
      .toContain('"latitude":45.46,');
  });
});
