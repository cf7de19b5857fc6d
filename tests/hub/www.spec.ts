import { execFileSync } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIR } from '../../scripts/lib/paths';
import { expect, layOutFirstHome, watchOrigins } from '../support';
import { test } from './fixtures';

const WWW = process.env.TEST_WWW ?? '';
const PAGE = '/local/floorplan/index.html';

test.beforeEach(() => {
  const command = [path.join(ROOT_DIR, 'bin/floorplan.js'), '--www', WWW];
  expect(execFileSync(process.execPath, command, { encoding: 'utf8' })).toContain(PAGE);
});

test('the hub serves the app, which survives a reload and needs no CORS setting @tablet', async ({
  page,
  context,
  hub,
}) => {
  test.slow();
  const origins = watchOrigins(context);
  const expectRoute = (route: string) => expect(page).toHaveURL(`${hub.url}${PAGE}#${route}`);
  await page.goto(hub.url + PAGE);
  await page.getByTestId('start-hub').waitFor();
  await expectRoute('/');
  await page.reload();
  await page.getByTestId('start-hub').click();
  await page.getByTestId('hub-address').fill(hub.url);
  await page.getByTestId('hub-token').fill(hub.token);
  await page.getByTestId('hub-connect').click();
  await layOutFirstHome(page);

  await page.getByTestId('nav-routines').click();
  await page.getByTestId('scenes-add').click();
  await expectRoute('/scene');
  await page.goBack();
  await expect(page.getByTestId('scenes-add')).toBeVisible();
  await expectRoute('/scenes');

  await page.getByTestId('nav-rooms').click();
  await expectRoute('/rooms');
  await page.reload();
  await page.getByTestId('room-search').fill('bedroom');
  await expectRoute('/rooms');

  // Saving a scene is a REST call, which another origin may not make unless the hub lists it.
  await page.getByTestId('room-open-bedroom').click();
  await page.getByTestId('save-room-scene').click();
  await page.getByTestId('room-scene-name').fill('From www');
  await page.getByTestId('room-scene-save').click();
  await page
    .getByTestId('room-details')
    .getByRole('button', { name: /From www/ })
    .waitFor();
  const { attributes } = await hub.getState('scene.from_www');
  await hub.rest('DELETE', `config/scene/config/${String(attributes.id)}`);

  await page.goto(`${hub.url}${PAGE}#/3d`);
  await expect(page.getByTestId('view3d')).toBeVisible();
  await expectRoute('/3d');
  expect([...origins]).toEqual([hub.url]);
});

test('a home-screen launch opens the page, and gets an update despite the cache @phone', async ({
  page,
  hub,
}) => {
  async function launch(url: string) {
    await page.goto('about:blank');
    await page.goto(url, { waitUntil: 'networkidle' });
    await page.getByTestId('start-hub').waitFor();
  }
  await launch(hub.url + PAGE);
  const devTools = await page.context().newCDPSession(page);
  const { manifest } = await devTools.send('Page.getAppManifest');
  expect(manifest.startUrl).toBe(hub.url + PAGE);

  appendFileSync(path.join(WWW, 'floorplan/index.html'), '<p id="newer"></p>');
  await launch(hub.url + PAGE);
  await launch(hub.url + PAGE);
  await expect(page.locator('#newer')).toBeAttached();
});
