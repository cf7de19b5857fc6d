import { expect, tap, test } from '../support';
import { onGrid, openEmptyEditor } from '../support/drawing';

test('a polygon that is still being tapped out survives a killed app', async ({
  page,
  seededHub,
}) => {
  await openEmptyEditor(page, await seededHub({ accessories: 40 }));
  await page.getByTestId('tool-polygon').click();
  await tap(page, await onGrid(page, -100, -60));
  await tap(page, await onGrid(page, 100, -60));
  await tap(page, await onGrid(page, 0, 120));
  const corners = page.getByTestId(/^handle-corner-/);
  await expect(corners).toHaveCount(3);

  await page.reload();
  await expect(corners).toHaveCount(3);
  await page.getByTestId('editor-finish').click();
  await page.getByTestId('room-name').fill('Snug');
  await page.getByTestId('room-confirm').click();
  await expect(corners).toHaveCount(0);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Snug' })).toBeVisible();
  await expect(corners).toHaveCount(0);
});
