import type { Locator, Page } from '@playwright/test';

/** The ribbon's markers whose accessible name matches. */
export function getMoment(page: Page, name: RegExp): Locator {
  return page.getByTestId('ribbon-event').and(page.getByRole('button', { name }));
}
