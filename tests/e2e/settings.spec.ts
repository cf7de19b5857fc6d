import { expect, getMarker, openDemo, test } from '../support';
import { refusePlanWrites } from '../support/storage';

test("the demo's plan can be emptied, and that can be undone @phone", async ({ page }) => {
  await openDemo(page, { route: '/settings' });
  await page.getByTestId('demo-empty-plan').click();
  await expect(page.getByTestId('demo-furnished-plan')).toBeEnabled();
  await page.getByTestId('undo').click();
  await expect(page.getByTestId('demo-furnished-plan')).toBeDisabled();
});

test('an empty plan that cannot be stored leaves the furnished one in use @phone', async ({
  page,
}) => {
  await openDemo(page, { route: '/settings' });
  await refusePlanWrites(page);
  await page.getByTestId('demo-empty-plan').click();
  await page.getByRole('button', { name: 'OK', exact: true }).click();

  await expect(page.getByText('The plan is empty')).toBeHidden();
  await page.getByTestId('nav-map').click();
  await expect(getMarker(page, 'hall-light')).toBeVisible();
});
