import { expect, type Page } from '@playwright/test';

/** Buys the selected plan on the open Paywall and waits until it has closed. */
export async function buyPremium(page: Page) {
  await page.getByTestId('subscribe').click();
  await expect(page.getByTestId('paywall-screen')).toBeHidden();
}
