import type { Page } from '@playwright/test';
import { expect, expectAccessible, longPress, openDemo, test } from '../support';
import { readCommandLog } from '../support/storage';

const openRooms = (page: Page) => openDemo(page, { at: '2027-03-10 20:10', route: '/rooms' });
const getCards = (page: Page) => page.locator('[data-testid^="room-card-"]');

test('cards tell how rooms are, and tiles follow the tap rule', async ({ page }) => {
  await openRooms(page);
  await expect(page.getByTestId('room-card-kitchen')).toContainText(/Warm, window open 2\d min/);
  await expect(page.getByTestId('room-card-living')).toContainText('Comfortable, 2 lights on');
  await expectAccessible(page);

  await page.getByTestId('tile-living-ceiling').click();
  await expect(page.getByTestId('tile-living-ceiling')).not.toBeChecked();
  await expect(page.getByTestId('room-card-living')).toContainText('1 light on');
  await expect(page.getByTestId('answer-on')).toContainText('5 on');

  await page.getByTestId('tile-terrace-door-lock').click();
  await expect(page.getByTestId('accessory-controls')).toContainText('Locked');
  await page.keyboard.press('Escape');
  await longPress(page, page.getByTestId('tile-living-floor-lamp'));
  await expect(page.getByTestId('accessory-controls')).toContainText('Floor lamp');
  expect(await readCommandLog(page)).toHaveLength(1);
});

test('all lights go off from the top, the fridge stays on, and undo restores @phone', async ({
  page,
}) => {
  await openRooms(page);
  await page.getByTestId('answer-on').click();
  await expect(page.getByTestId('tile-living-thermostat')).toHaveCount(0);
  await page.getByRole('button', { name: 'Turn off 4 lights' }).click();
  await expect(page.getByTestId('tile-living-floor-lamp')).not.toBeChecked();
  await expect(page.getByTestId('tile-fridge-outlet')).toBeChecked();
  await page.getByTestId('undo').click();
  await expect(page.getByTestId('tile-living-floor-lamp')).toContainText('80%');
});

test('unlocking asks first, and lock all has no undo @tablet', async ({ page }) => {
  await openRooms(page);
  await page.getByTestId('room-open-living').click();
  await page.getByTestId('device-terrace-door-lock').getByTestId('unlock').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('answer-open')).toContainText('1 open, 1 unlocked');
  await page.getByTestId('answer-open').click();
  await page.getByRole('button', { name: 'Lock all' }).click();
  await expect(page.getByTestId('tile-terrace-door-lock')).toContainText('Locked');
  await expect(page.getByTestId('undo')).toHaveCount(0);
});

test('each answer lists its own devices @phone', async ({ page }) => {
  await openRooms(page);
  const tiles = page.locator('[data-testid^="tile-"]');
  await page.getByTestId('answer-silent').click();
  await expect(tiles).toContainText(['Desk lamp', 'Balcony door']);
  await page.getByTestId('answer-battery').click();
  await expect(tiles).toContainText(['Battery 9%']);
  await page.getByTestId('answer-comfort').click();
  await expect(getCards(page)).toContainText(['Kitchen', 'Study', 'Bedroom', 'Bathroom']);
});

test('search finds rooms, devices and scenes, whatever the case and accents @phone', async ({
  page,
}) => {
  await openRooms(page);
  const search = page.getByTestId('room-search');
  await search.fill('  KÌTCHEN ');
  await expect(getCards(page)).toHaveCount(1);
  await search.fill('lamp living');
  await expect(page.locator('[data-testid^="tile-"]')).toHaveText([/Floor lamp/]);
  await search.fill('film');
  await page.getByRole('button', { name: 'Run Film' }).click();
  await expect(page.getByRole('button', { name: 'Run Film, active now' })).toBeVisible();
  await search.fill('(*');
  await expect(page.getByText('Nothing matches “(*”')).toBeVisible();
});

test('order, favourites and hidden devices last, and can be taken back @tablet', async ({
  page,
}) => {
  await openRooms(page);
  await page.getByTestId('arrange-rooms').click();
  await page.getByTestId('move-up-kitchen').click();
  await expectAccessible(page);
  await page.getByTestId('arrange-rooms').click();
  await page.getByTestId('room-open-living').click();
  for (const [id, option] of [
    ['living-floor-lamp', 'favourite'],
    ['living-blinds', 'hidden'],
  ]) {
    await page.getByTestId(`device-${id}`).getByRole('button').first().click();
    await page.getByTestId(`option-${option}`).click();
    await page.keyboard.press('Escape');
  }

  await page.reload();
  await expect(getCards(page).first()).toContainText('Kitchen');
  await expect(page.getByTestId('favourites')).toContainText('Floor lamp');
  await expect(page.getByTestId('answer-hidden')).toContainText('1 hidden');
  await expect(page.getByTestId('tile-living-blinds')).toHaveCount(0);
  await page.getByTestId('room-open-living').click();
  await page.getByTestId('show-hidden').click();
  await page.getByRole('button', { name: 'Show again: Blinds' }).click();
  await expect(page.getByTestId('tile-living-blinds')).toBeVisible();
});

test('details say why and what is next, act on the whole room, and step on', async ({ page }) => {
  await openRooms(page);
  await page.getByTestId('room-open-living').click();
  const lamp = page.getByTestId('device-living-floor-lamp');
  await expect(lamp).toContainText(/On by you, 19:1\d · off at 23:00/);
  await expectAccessible(page);

  await page.getByTestId('room-dimmer').fill('30');
  await expect(page.getByTestId('device-living-ceiling')).toContainText('30%');
  await expect(lamp).toContainText(/You, 20:1\d/);
  await page.getByTestId('undo').click();
  await expect(lamp).toContainText('80%');
  await page.getByTestId('room-lightsOff').click();
  await expect(page.getByTestId('room-sentence')).toHaveText('Comfortable, lights off');
  await expect(page.getByTestId('room-activity')).toContainText('Floor lamp · Off by you');
  await page.getByTestId('room-closeShades').click();
  await expect(page.getByTestId('device-living-blinds')).toContainText('Closed');

  await page.getByTestId('room-next').click();
  await page.getByTestId('room-hint').getByRole('button').click();
  await expect(page.getByTestId('room-hint')).toHaveCount(0);
  await expect(page.getByTestId('device-kitchen-radiator')).toContainText('Off');
  await page.getByTestId('show-on-map').click();
  await expect(page.getByTestId('map').getByTestId('room-details')).toContainText('Kitchen');
});

test('a garage has no sensor, and no room-wide action on its door @phone', async ({ page }) => {
  await openRooms(page);
  await page.getByTestId('room-search').fill('garage');
  await page.getByTestId('room-open-garage').click();
  await expect(page.getByTestId('no-sensor')).toBeVisible();
  await expect(page.getByTestId('room-lightsOn')).toBeEnabled();
  await expect(page.getByTestId('room-openShades')).toHaveCount(0);
});

test('a reading opens its chart, and its sensor and band can be changed @tablet', async ({
  page,
}) => {
  await openRooms(page);
  await page.getByTestId('room-open-kitchen').click();
  await page.getByTestId('reading-temp').click();
  await expect(page.getByTestId('sensor-kitchen-temperature')).toBeChecked();
  await expect(page.getByTestId('chart')).toHaveAccessibleName(/24 hours.*Warm.*Low.*High/);
  await page
    .getByTestId('chart')
    .locator('svg')
    .hover({ position: { x: 140, y: 80 } });
  await expect(page.getByTestId('chart-reading')).toContainText(/Wed, 0\d:\d\d/);
  await expectAccessible(page);

  for (let step = 0; step < 4; step++) await page.getByLabel('Raise Warm above').click();
  await expect(page.getByTestId('room-card-kitchen')).not.toContainText('Warm');
  await page.getByTestId('sensor-fridge-temperature').click();
  await page.reload();
  await expect(page.getByTestId('room-card-kitchen')).toContainText('Cold');
});

test('a gap in the history is a gap in the line @phone', async ({ page }) => {
  await openRooms(page);
  await page.getByTestId('room-search').fill('bathroom');
  await page.getByTestId('room-open-bathroom').click();
  await page.getByTestId('reading-humidity').click();
  await expect(page.getByTestId('chart-line')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
});

test('a room is saved as a scene, without its lock @phone', async ({ page }) => {
  await openRooms(page);
  await page.getByTestId('room-open-living').click();
  await page.getByTestId('save-room-scene').click();
  await expect(page.getByTestId('save-scene')).not.toContainText('Terrace lock');
  await page.getByTestId('room-scene-save').click();
  await expect(page.getByText('Give it a name of 1 to 40 characters.')).toBeVisible();
  await page.getByTestId('room-scene-name').fill(' Cosy ');
  await page.getByTestId('room-scene-save').click();
  await expect(page.getByRole('button', { name: 'Run Cosy, active now' })).toBeVisible();

  await page.getByTestId('room-lightsOff').click();
  await page.getByRole('button', { name: 'Run Cosy', exact: true }).click();
  await expect(page.getByTestId('device-living-floor-lamp')).toContainText('80%');
});

test('the keyboard switches a tile, enters the details and comes back', async ({ page }) => {
  await openRooms(page);
  await page.getByTestId('room-open-living').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(page.getByTestId('tile-living-ceiling')).not.toBeChecked();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await page.getByTestId('room-details').waitFor();
  await page.keyboard.press('Tab');
  await expect(page.getByTestId('room-previous')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('room-details')).toHaveCount(0);
  await expect(page.getByTestId('room-open-living')).toBeFocused();
});
