import { startDevServer } from '../../scripts/lib/expo';
import { test as base, expect, getMarker, openDemo } from '../support';
import { findFreePort } from '../support/freePort';

/** Room for Metro to transform every module with an empty cache, on two slow cores. */
const BUNDLING_MS = 480_000;

const test = base.extend({
  async baseURL({}, use) {
    const port = await findFreePort();
    const server = startDevServer(port);
    await use(`http://localhost:${port}`);
    server.kill();
  },
});

// Every other spec runs the production build, which holds other code and none of React's checks.
test('the development server runs the demo home with no warning @tablet', async ({
  page,
  allowHosts,
}) => {
  test.setTimeout(BUNDLING_MS);
  allowHosts('localhost');
  await expect(async () => expect(await page.request.get('/')).toBeOK()).toPass();

  await openDemo(page, { at: '13:00' });
  const lamp = getMarker(page, 'garage-light');
  await expect(lamp).not.toBeChecked();
  await lamp.click();
  await expect(lamp).toBeChecked();
});
