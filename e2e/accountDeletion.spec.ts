import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { startAsNewUser, completeOnboarding, submitCredentials } from './support/account';
import { auditScreen } from './support/auditScreen';
import { listStoredPhotoKeys } from './support/backend';
import { fetchServerRecords, logAttack, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';
import { pickMealPhoto, submitMealPhoto } from './support/scan';
import { readStoredEntries } from './support/storage';

async function listServerPaths({ userId }) {
  const userDocument = getFirestore(getApps()[0] ?? initializeApp()).doc(`users/${userId}`);
  const paths = (await userDocument.listCollections()).map(({ path }) => path);
  return (await userDocument.get()).exists ? [userDocument.path, ...paths] : paths;
}

async function listDeviceEntries(page, { userId }) {
  const entries = [
    ...Object.entries(await readStoredEntries(page)).flat(),
    ...(await page.evaluate(() => caches.keys())),
  ];
  return entries.filter((text) => text.includes(userId));
}

async function openDeletion(page) {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-delete-account').click();
}

async function submitDeletion(page, password) {
  await page.getByTestId('password').fill(password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

test('acceptance 12: a deleted account leaves nothing, also after a second phone reconnects', async ({
  page,
  browser,
}) => {
  const account = await startAsNewUser(page, { triggerNames: ['shrimp'] });
  await pickMealPhoto(page);
  await submitMealPhoto(page);
  await page.getByRole('button', { name: 'I ate this' }).click();
  await page.getByTestId('confirm-eaten-at').click();
  await expect.poll(() => fetchServerRecords(account, 'meals')).toHaveLength(1);
  expect(await listStoredPhotoKeys(account)).toHaveLength(1);
  expect(await listServerPaths(account)).not.toEqual([]);
  expect(await listDeviceEntries(page, account)).not.toEqual([]);

  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await submitCredentials(secondPage, account);
  await expect(secondPage.getByTestId('recent-meals')).toBeVisible();
  await secondPage.context().setOffline(true);
  await logAttack(secondPage);

  await openDeletion(page);
  await submitDeletion(page, 'wrong password');
  await expect(page.getByText("That password isn't right.")).toBeVisible();
  await auditScreen(page, 'delete-account');
  await submitDeletion(page, account.password);
  await expect(page.getByTestId('welcome-screen')).toContainText('have been deleted');

  await secondPage.context().setOffline(false);
  await expect(secondPage.getByTestId('welcome-screen')).toContainText('have been deleted');
  expect(await listServerPaths(account)).toEqual([]);
  expect(await listStoredPhotoKeys(account)).toEqual([]);
  expect(await listDeviceEntries(page, account)).toEqual([]);
  expect(await listDeviceEntries(secondPage, account)).toEqual([]);
  await secondPage.close();

  await submitCredentials(page, account);
  await page.getByRole('button', { name: 'Create an account with this e-mail' }).click();
  await completeOnboarding(page);
  await expect(page.getByText('No meals yet')).toBeVisible();
  await expect(page.getByText('0/3 photo scans today')).toBeVisible();
});

test('a deletion whose reply is lost still clears the phone at the next start', async ({ page }) => {
  const account = await startWithRecords(page);
  await page.route('**/deleteAccount', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openDeletion(page);
  await submitDeletion(page, account.password);
  await expect(page.getByText("The deletion didn't finish")).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  expect(await listDeviceEntries(page, account)).toEqual([]);
});
