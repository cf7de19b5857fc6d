import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, getMarker, openDemo, test } from '../support';
import { openEmptyEditor, pickPlanFile } from '../support/drawing';

const box = (x: number, width: number) => [
  { x, y: 0 },
  { x: x + width, y: 0 },
  { x: x + width, y: 7 },
  { x, y: 7 },
];

const OUTLINE = JSON.stringify({
  rooms: [
    { name: 'KITCHEN', floorLevel: 0, polygon: box(0, 6) },
    { name: 'Caffè', floorLevel: 0, polygon: box(6, 3) },
    { name: 'Shaft', floorLevel: 0, polygon: box(9, 0.05) },
  ],
});

async function exportPlan(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByTestId('plan-export').click();
  return readFileSync(await (await download).path(), 'utf8');
}

test('an outline file leads through placement to a live map @phone', async ({
  page,
  seededHub,
}) => {
  const hub = await seededHub({ accessories: 40 });
  await openEmptyEditor(page, hub);
  await pickPlanFile(page, `\uFEFF${OUTLINE}\r\n`);
  await expect(page.getByTestId('plan-import-preview')).toContainText('1 room is linked');
  await expect(page.getByTestId('plan-import-preview')).toContainText('thin for a room: Shaft');
  await page.getByTestId('plan-import-confirm').click();
  await page.getByTestId('plan-save').click();
  await page.getByTestId('place-room').click();
  await page.getByTestId('placement-done').click();
  await expect(page.getByTestId('map').getByText('Caffè', { exact: true })).toBeVisible();
  await expect(getMarker(page, hub.getAccessoryId('light.kitchen_ceiling'))).toBeVisible();
});

test('a bad file is refused with its cause @phone', async ({ page }) => {
  await openDemo(page, { route: '/editor' });
  for (const [content, cause] of [
    [OUTLINE.slice(0, 50), 'not valid JSON'],
    [Buffer.alloc(11 * 1024 * 1024, ' '), 'larger than 10 MB'],
  ] as const) {
    await pickPlanFile(page, content);
    await expect(page.getByTestId('plan-import-refused')).toContainText(cause);
    await page.getByRole('button', { name: 'OK', exact: true }).click();
  }
  await expect(page.getByTestId('editor-undo')).toBeDisabled();
});

test('an export brings back a reset plan, and an import can be undone @tablet', async ({
  page,
}) => {
  await openDemo(page, { route: '/settings' });
  const backup = await exportPlan(page);

  await pickPlanFile(page, OUTLINE);
  await expect(page.getByTestId('plan-import-preview')).toContainText('It replaces your plan');
  await page.getByTestId('plan-import-confirm').click();
  await page.getByTestId('undo').click();
  expect(await exportPlan(page)).toBe(backup);

  await page.getByTestId('plan-reset').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('plan-export')).toHaveCount(0);
  await pickPlanFile(page, backup);
  await page.getByTestId('plan-import-confirm').click();
  await expect(page.getByText('Plan imported')).toBeVisible();
  await page.reload();
  expect(await exportPlan(page)).toBe(backup);
});
