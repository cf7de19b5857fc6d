import { exportPlan } from '../releases/flows';
import { RELEASES } from '../releases/releases';
import { expect, getMarker, getMoment, test } from '../support';

for (const { version, recordedAt, storage, keychain, backup } of RELEASES) {
  test(`the app starts on what ${version} stored, with no notice of damage @tablet`, async ({
    page,
  }) => {
    await page.clock.setSystemTime(recordedAt);
    await page.addInitScript((kept) => void Object.assign(localStorage, kept), {
      ...storage,
      ...keychain,
    });

    await page.goto('/');
    await expect(getMarker(page, 'hall-light')).toBeVisible();
    await expect(getMoment(page, /Dishwasher, Tomorrow, .* Skipped/)).toHaveCount(1);
    expect(JSON.parse(await exportPlan(page))).toMatchObject(JSON.parse(backup));
    await expect(page.getByTestId('dialog')).toBeHidden();
  });
}
