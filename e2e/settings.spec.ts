import { startAsNewUser, submitCredentials } from './support/account';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();

test('profile, triggers, consent and appearance survive a restart', async ({ page }) => {
  await startAsNewUser(page, { triggerNames: ['cream'] });
  await page.getByTestId('tab-settings').click();
  await auditScreen(page, 'settings');

  await page.getByTestId('settings-profile').click();
  await page.getByRole('radio', { name: 'Managing with diet' }).click();
  await auditScreen(page, 'edit-profile');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByTestId('settings-triggers').click();
  await page.getByLabel('Add your own').fill('shrimp; CREAM');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Increase weight of Shrimp' }).click();
  await expect(page.getByTestId('declared-trigger').filter({ hasText: 'Shrimp' })).toContainText('0.9');
  await auditScreen(page, 'trigger-editor');
  await page.getByRole('button', { name: 'Remove Cream' }).click();
  await expect(page.getByTestId('declared-trigger')).toHaveCount(1);
  await page.getByRole('button', { name: 'Undo' }).click();
  await goBack(page);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByTestId('ai-consent').click();
  await expect(page.getByTestId('ai-consent')).toBeChecked();
  await page.reload();
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('settings-profile')).toContainText('Managing with diet');
  await expect(page.getByTestId('settings-triggers')).toContainText('2 foods');
  await expect(page.getByTestId('settings-screen')).toHaveCSS('background-color', 'rgb(22, 25, 19)');
  await expect(page.getByTestId('ai-consent')).toBeChecked();
  await page.getByTestId('ai-consent').click();
  await expect(page.getByTestId('ai-consent')).not.toBeChecked();
});

test('the legal pages open, and signing out and in returns to Home', async ({ page }) => {
  const account = await startAsNewUser(page);
  await page.getByTestId('tab-settings').click();
  for (const [name, expectedText] of [
    ['Medical disclaimer', 'not a medical device'],
    ['Privacy policy', 'third-party AI model'],
    ['Terms of use', 'renews until you cancel'],
    ['Sources and licences', 'Open Food Facts'],
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByTestId('legal-document-screen')).toContainText(expectedText);
    if (name === 'Sources and licences') await auditScreen(page, 'legal-document');
    await goBack(page);
  }
  await page.getByTestId('settings-sign-out').click();
  await auditScreen(page, 'dialog');
  await page.getByTestId('dialog-confirm').click();
  await submitCredentials(page, account);
  await expect(page.getByTestId('home-screen')).toBeVisible();
});
