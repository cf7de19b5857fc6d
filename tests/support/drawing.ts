import type { Page } from '@playwright/test';

import { submitHubLogin, type HubLogin } from './flows';
import { getCentre, pan, type ScreenPoint } from './gestures';

/** From a fresh install to the editor of a hub's home that has no plan yet. */
export async function openEmptyEditor(page: Page, hub: HubLogin): Promise<void> {
  await submitHubLogin(page, hub);
  await page.getByTestId('home-choice').first().click();
  await page.getByTestId('plan-auto').waitFor();
}

/** A point of the editor's grid, by its offset from the middle. */
export async function onGrid(page: Page, x: number, y: number): Promise<ScreenPoint> {
  const middle = await getCentre(page.getByTestId('editor-grid'));
  return { x: middle.x + x, y: middle.y + y };
}

/** Drags out a room of 200 by 160 points around the middle of the grid. */
export async function drawRectangle(page: Page, name: string): Promise<void> {
  await pan(page, await onGrid(page, -100, -80), { x: 200, y: 160 });
  await page.getByTestId('room-name').fill(name);
  await page.getByTestId('room-confirm').click();
}

/** Presses `plan-import` and picks a file with this content. */
export async function pickPlanFile(page: Page, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('plan-import').click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'plan.json', mimeType: 'application/json', buffer });
}
