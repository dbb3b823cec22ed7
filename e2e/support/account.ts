import { expect, type Page } from '@playwright/test';
import { createTestAccount } from '../../dev/scripts/testAccounts';

export async function submitCredentials(page: Page, { email, password }) {
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('accept-disclaimer').check();
  await page.getByTestId('submit-credentials').click();
}

export async function completeOnboarding(page: Page, triggerNames: string[] = []) {
  await page.getByRole('radio', { name: 'Awaiting surgery' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Add your own').fill(triggerNames.join(', '));
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

/** Creates an account, signs in, completes Onboarding and returns the account with Home open. */
export async function startAsNewUser(page: Page, { triggerNames = [] } = {}) {
  const account = await createTestAccount();
  await page.goto('/');
  await submitCredentials(page, account);
  await completeOnboarding(page, triggerNames);
  return account;
}
