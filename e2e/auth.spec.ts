import { randomUUID } from 'node:crypto';
import { localStack } from '../dev/scripts/localStack';
import { createTestAccount } from '../dev/scripts/testAccounts';
import { startAsNewUser, submitCredentials } from './support/account';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const createCredentials = () => ({ email: `${randomUUID()}@gallwise.test`, password: randomUUID() });

test('acceptance 1: a new account opens an empty app', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('submit-credentials')).toBeDisabled();
  await auditScreen(page, 'welcome');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await submitCredentials(page, createCredentials());

  await page.getByRole('radio', { name: 'Newly diagnosed' }).click();
  await auditScreen(page, 'onboarding-diagnosis');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Fried food' }).click();
  await page.getByLabel('Add your own').fill('Dragon fruit');
  await page.getByRole('button', { name: 'Add' }).click();
  await expect(page.getByRole('checkbox', { name: 'Dragon fruit' })).toBeChecked();
  await auditScreen(page, 'onboarding-triggers');
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByText('0/3 photo scans today')).toBeVisible();
  await expect(page.getByText('No meals yet')).toBeVisible();
  await expect(page.getByTestId('attack-button')).toBeInViewport({ ratio: 1 });
  await auditScreen(page, 'home-empty');
  await page.getByTestId('check-food').click();
  await auditScreen(page, 'check-food');
});

test('a refused sign-in stays on Welcome and offers to create the account in one tap', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, createCredentials());
  await expect(page.getByText("That e-mail and password don't match an account.")).toBeVisible();
  await auditScreen(page, 'welcome-refused');
  await page.getByRole('button', { name: 'Create an account with this e-mail' }).click();
  await expect(page.getByTestId('onboarding-screen')).toBeVisible();
});

test('an unreachable sign-in service offers a retry', async ({ page, context }) => {
  const account = await createTestAccount();
  await page.goto('/');
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await context.setOffline(true);
  await submitCredentials(page, { ...account, email: ` ${account.email.toUpperCase()} ` });
  await expect(page.getByText("Can't sign in, check your connection")).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('onboarding-screen')).toBeVisible();
});

test('a restart opens Home while every request stays unanswered', async ({ page }) => {
  await startAsNewUser(page);
  await page.route(
    (url) => url.origin !== localStack.appUrl,
    () => undefined,
  );
  await page.reload();
  await expect(page.getByTestId('home-screen')).toBeVisible({ timeout: 20_000 });
});

test('a token that is refused after a refresh leads to Welcome', async ({ page }) => {
  await startAsNewUser(page);
  await page.route(`${localStack.functionsUrl}/*`, (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unauthenticated', message: 'Expired.' } } }),
  );
  await Promise.all([page.waitForRequest(/securetoken/), page.reload()]);
  await expect(page.getByTestId('welcome-screen')).toContainText('Your session has ended');
});

test('Onboarding is not offered while the profile cannot be fetched', async ({ page }) => {
  await page.route(`${localStack.functionsUrl}/*`, (route) => route.abort());
  await page.goto('/');
  await submitCredentials(page, await createTestAccount());
  await expect(page.getByText("Can't open your diary yet")).toBeVisible();
  await auditScreen(page, 'profile-unavailable');
  await page.unrouteAll();
  await expect(page.getByTestId('onboarding-screen')).toBeVisible({ timeout: 90_000 });
});

test('a password reset sends a link', async ({ page, request }) => {
  const { email } = await createTestAccount();
  await page.goto('/');
  await page.getByTestId('email').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await auditScreen(page, 'reset-password');
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  const response = await request.get(`${localStack.authUrl}/emulator/v1/projects/${localStack.projectId}/oobCodes`);
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});
