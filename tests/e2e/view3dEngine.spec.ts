import { expect, openDemo, test } from '../support';
import { probeGl, readGl } from '../support/glProbe';

test.use({ reducedMotion: 'reduce', deviceScaleFactor: 1 });

test('the house is drawn by an engine without FinalizationRegistry, as Hermes is @phone', async ({
  page,
}) => {
  test.slow();
  await page.addInitScript(() => Reflect.deleteProperty(globalThis, 'FinalizationRegistry'));
  await probeGl(page);
  await openDemo(page, { route: '/3d' });
  await expect.poll(async () => (await readGl(page)).frames.length).toBeGreaterThan(0);
});
