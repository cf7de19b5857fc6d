import { expect, expectAccessible, getMarker, test } from '../support';
import { drawRectangle, openEmptyEditor } from '../support/drawing';
import { refusePlanWrites } from '../support/storage';

test('laying out the rooms leads through placement, with everything placed', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 40 });
  await openEmptyEditor(page, hub);
  await page.getByTestId('plan-auto').click();
  await expect(page.getByTestId('placement-progress')).toHaveText(/^(\d+) of \1 placed/);
  await expect(page.getByText('All placed')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('placement-done').click();
  await expect(getMarker(page, hub.getAccessoryId('light.hall_ceiling'))).toBeVisible();
  await expect(page.getByTestId('place-new')).toHaveCount(0);
});

test('a placement that cannot be stored is reported and taken back @phone', async ({
  page,
  seededHub,
}) => {
  await openEmptyEditor(page, await seededHub({ accessories: 40 }));
  await drawRectangle(page, 'hall');
  await page.getByTestId('plan-save').click();
  const progress = page.getByTestId('placement-progress');
  await expect(progress).toHaveText(/^0 of/);

  const makeRoom = await refusePlanWrites(page);
  await page.getByTestId('place-room').click();
  await expect(page.getByText('could not be saved')).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(progress).toHaveText(/^0 of/);
  await expect(page.getByTestId('placement-undo')).toBeDisabled();

  await makeRoom();
  await page.getByTestId('place-room').click();
  await expect(progress).toHaveText(/^(\d+) of \1 placed/);
  await page.getByTestId('placement-undo').click();
  await expect(progress).toHaveText(/^0 of/);
});
