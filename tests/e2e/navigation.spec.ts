import { it } from '@/copy/it';

import { expect, openDemo, test } from '../support';
import { doubleText, expectUnclipped } from '../support/clipping';

test.use({ locale: 'it-IT' });

for (const width of [320, 1280]) {
  test(`no destination's label is cut at 200% text, ${width} px wide @phone`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 });
    await openDemo(page, { route: '/settings' });
    const bar = page.getByTestId('nav');
    await expect(bar.getByText(it.shell.nav.map)).toBeVisible();
    await expectUnclipped(bar);
    await doubleText(bar);
    await expectUnclipped(bar);
    await expect(bar.getByText(it.shell.nav.settings)).toBeVisible();
    await expect(bar.getByRole('tab', { name: it.shell.nav.map })).toBeInViewport({ ratio: 1 });
  });
}
