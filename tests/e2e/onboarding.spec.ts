import { connectHub, expect, expectAccessible, openDemo, submitHubLogin, test } from '../support';

const listStored = () => JSON.stringify({ ...localStorage });

test('acceptance 1: with permission denied, the card shows and no map loads', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 13 });
  hub.faults.denied = true;
  await submitHubLogin(page, hub);
  await expect(page.getByTestId('permission-card')).toContainText('refused the access token');
  await expect(page.getByTestId('map')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByTestId('permission-mend').click();
  await expect(page.getByTestId('hub-address')).toHaveValue(hub.url);
  hub.faults.denied = false;
  await page.getByTestId('hub-connect').click();
  await expect(page.getByTestId('home-choice')).toBeVisible();
});

test('acceptance 1: a demo home that denies access stays blocked after a restart', async ({
  page,
}) => {
  await openDemo(page, { route: '/settings' });
  await page.getByTestId('demo-denied').click();
  await expect(page.getByTestId('permission-card')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('permission-card')).toBeVisible();
  await expect(page.getByTestId('map')).toHaveCount(0);
  await page.getByTestId('permission-mend').click();
  await expect(page.getByTestId('marker-hall-light')).toBeChecked();
});

test('a revoked token blocks the home, and a new one brings the same plan back @tablet', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 13 });
  await connectHub(page, hub);
  hub.faults.denied = true;
  hub.dropLinks();
  await page.getByTestId('permission-mend').click();
  hub.faults.denied = false;
  await page.getByTestId('hub-token').fill(hub.token);
  await page.getByTestId('hub-connect').click();
  await expect(page.getByTestId('room-label-hall')).toBeVisible();
});

test('a token that was refused once can be tried again @phone', async ({ page, seededHub }) => {
  const hub = await seededHub({ accessories: 13 });
  await connectHub(page, hub);
  hub.faults.denied = true;
  hub.dropLinks();
  await expect(page.getByTestId('permission-card')).toBeVisible();
  hub.faults.denied = false;
  await page.getByTestId('permission-card').getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('map')).toBeVisible();
  await expect(page.getByTestId('link-status')).toHaveCount(0);
});

test('a bad address is named beside its field, and nothing typed is lost @phone', async ({
  page,
}) => {
  await submitHubLogin(page, { url: '127.0.0.1:99999', token: 'secret' });
  await expect(page.getByRole('alert')).toContainText('port has to be a number');
  await expect(page.getByTestId('hub-token')).toHaveValue('secret');
  await expectAccessible(page);
});

test('a token lasts as long as the tab, unless it is remembered @tablet', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 13 });
  await connectHub(page, hub);
  expect(await page.evaluate(listStored)).not.toContain(hub.token);

  const tab = await page.context().newPage();
  await tab.goto('/');
  await expect(tab.getByTestId('hub-address')).toHaveValue(hub.url);
  await tab.getByTestId('hub-token').fill(hub.token);
  await tab.getByTestId('hub-remember').click();
  await tab.getByTestId('hub-connect').click();
  await expect(tab.getByTestId('map')).toBeVisible();

  const later = await page.context().newPage();
  await later.goto('/settings');
  await later.getByTestId('hub-sign-out').click();
  await later.getByTestId('dialog-confirm').click();
  await expect(later.getByTestId('start-hub')).toBeVisible();
  expect(await later.evaluate(listStored)).not.toContain(hub.token);
});

test('each home keeps its own data, and another opens on its map @phone', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 13 });
  await connectHub(page, hub);
  await page.getByTestId('nav-settings').click();
  await page.getByTestId('home-switch').click();
  await page.getByTestId('start-demo').click();
  await expect(page.getByTestId('room-label-garage')).toBeVisible();

  await page.getByTestId('nav-settings').click();
  await page.getByTestId('home-switch').click();
  await page.getByTestId('known-home').click();
  await expect(page.getByTestId('room-label-hall')).toBeVisible();
  await expect(page.getByTestId('room-label-garage')).toHaveCount(0);
});

test('an unknown address offers the way back to the map @phone', async ({ page }) => {
  await openDemo(page, { route: '/nowhere' });
  await page.getByRole('button', { name: 'Go to the map' }).click();
  await expect(page.getByTestId('map')).toBeVisible();
});

test('a screen that fails offers the way back to the map @tablet', async ({
  page,
  allowErrors,
}) => {
  allowErrors(/./);
  await openDemo(page);
  await page.route('**/*.js', (route) => route.abort());
  await page.getByTestId('open-3d').click();
  await expect(page.getByTestId('crash')).toContainText('Your plan and settings are safe');
  await page.getByRole('button', { name: 'Go to the map' }).click();
  await expect(page.getByTestId('marker-hall-light')).toBeVisible();
});
