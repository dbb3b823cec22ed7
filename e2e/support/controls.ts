import type { Page } from '@playwright/test';

/** A string `name` must equal the button's accessible name. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}
