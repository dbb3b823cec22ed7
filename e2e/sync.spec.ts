import type { Page } from '@playwright/test';
import { createSampleDiary } from '../dev/sampleDiary/createSampleDiary';
import { localStack } from '../dev/scripts/localStack';
import { createSeededAccount } from '../dev/scripts/seedRecords';
import { submitCredentials } from './support/account';
import { auditScreen } from './support/auditScreen';
import { createDishMeal, fetchServerRecords, getPastTimestamp, logAttack, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';
import { readStoredEntries, setStorageFull } from './support/storage';

const SYNC_URL = `${localStack.functionsUrl}/syncRecords`;

const blockSync = (page: Page) => page.route(SYNC_URL, (route) => route.abort());

async function fetchPainLevels(account) {
  return (await fetchServerRecords(account, 'attacks')).map(({ pain }) => pain).sort();
}

async function expectAttackCount(page: Page, count: number) {
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-screen').getByTestId('attack-row')).toHaveCount(count);
}

async function signOut(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
}

function writeStoredEntry(page: Page, key: string, value: string) {
  return page.evaluate(
    ([key, value]) =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    [key, value],
  );
}

test('two phones, each with an unsent entry, both end with all of them', async ({ page, browser }) => {
  const account = await startWithRecords(page);
  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await submitCredentials(secondPage, account);
  await expect(secondPage.getByTestId('home-screen')).toBeVisible();

  for (const [index, phone] of [page, secondPage].entries()) {
    await phone.context().setOffline(true);
    await logAttack(phone, { pain: 3 + index, startedAt: getPastTimestamp(2 + index) });
  }
  await page.context().setOffline(false);
  await expect.poll(() => fetchPainLevels(account)).toEqual([3]);
  await secondPage.context().setOffline(false);
  await expectAttackCount(secondPage, 2);
  await page.reload();
  await expectAttackCount(page, 2);
  expect(await fetchPainLevels(account)).toEqual([3, 4]);
  await secondPage.close();
});

test('an entry whose reply was lost survives a restart and is stored once', async ({ page }) => {
  const account = await startWithRecords(page);
  await page.route(SYNC_URL, (route) => route.fetch().then(() => route.abort()));
  await logAttack(page);
  await expect.poll(() => fetchPainLevels(account)).toEqual([6]);
  await page.reload();
  await expect(page.getByTestId('sync-notice')).toContainText('1 change is saved on this phone');
  await auditScreen(page, 'home-unsent');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.all([page.waitForResponse(SYNC_URL), page.reload()]);
  await expectAttackCount(page, 1);
  expect(await fetchPainLevels(account)).toEqual([6]);
});

test('an unsent entry survives an expired session', async ({ page }) => {
  const account = await startWithRecords(page);
  await blockSync(page);
  await logAttack(page);
  await page.route(SYNC_URL, (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unauthenticated', message: 'Expired.' } } }),
  );
  await page.reload();
  await expect(page.getByTestId('welcome-screen')).toContainText('Your session has ended');

  await page.unrouteAll();
  await submitCredentials(page, account);
  await expectAttackCount(page, 1);
  await expect.poll(() => fetchPainLevels(account)).toEqual([6]);
});

test('an unsent entry survives sign-out and stays out of another account on the same phone', async ({ page }) => {
  const otherAccount = await createSeededAccount({ meals: [createDishMeal('lasagna', getPastTimestamp(1))] });
  const account = await startWithRecords(page);
  await blockSync(page);
  await logAttack(page);
  await signOut(page);
  await page.unrouteAll();

  await submitCredentials(page, otherAccount);
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-screen')).toContainText(/lasagna/i);
  await expectAttackCount(page, 0);
  await signOut(page);
  expect(await fetchPainLevels(account)).toEqual([]);

  await submitCredentials(page, account);
  await expectAttackCount(page, 1);
  await expect(page.getByTestId('history-screen')).not.toContainText(/lasagna/i);
  await expect.poll(() => fetchPainLevels(account)).toEqual([6]);
  expect(await fetchPainLevels(otherAccount)).toEqual([]);
});

test("a failed storage write keeps the form's content and says so", async ({ page }) => {
  const account = await startWithRecords(page);
  await page.getByTestId('attack-button').click();
  await page.getByRole('radio', { name: '5 out of 10' }).click();
  await page.getByRole('radio', { name: 'Upper right' }).click();
  await page.getByTestId('attack-note').fill('After dinner');
  await setStorageFull(page, true);
  await page.getByTestId('save-attack').click();
  await expect(page.getByText("Couldn't save on this phone")).toBeVisible();
  await expect(page.getByTestId('attack-note')).toHaveValue('After dinner');

  await setStorageFull(page, false);
  await page.getByTestId('save-attack').click();
  await expect.poll(() => fetchServerRecords(account, 'attacks')).toMatchObject([{ pain: 5, note: 'After dinner' }]);
});

test('a corrupt shard costs no other data and is restored from the server', async ({ page }) => {
  await startWithRecords(page, { meals: [createDishMeal('lasagna', getPastTimestamp(2))] });
  await blockSync(page);
  await logAttack(page);
  const shardKey = Object.keys(await readStoredEntries(page)).find((key) => key.includes('/shards/meals/'));
  await writeStoredEntry(page, shardKey, '{"formatVer');
  await page.reload();
  await expectAttackCount(page, 1);
  await expect(page.getByTestId('history-screen')).not.toContainText(/lasagna/i);

  await page.unrouteAll();
  await page.reload();
  await expectAttackCount(page, 1);
  await expect(page.getByTestId('history-screen')).toContainText(/lasagna/i);
  expect(Object.values(await readStoredEntries(page))).toContain('{"formatVer');
});

test('a new phone is usable after the first page of its restore, which resumes after a restart', async ({ page }) => {
  const diary = createSampleDiary({ dayCount: 60, endTimeMs: Date.now() });
  const account = await createSeededAccount(diary);
  await page.route(SYNC_URL, (route) =>
    route.request().postDataJSON().restorePositions ? route.abort() : route.continue(),
  );
  await page.goto('/');
  await submitCredentials(page, account);
  const otherRecordCount = 1 + diary.attacks.length;
  await expect(page.getByTestId('restore-notice')).toContainText(
    `${100 + otherRecordCount} of ${diary.meals.length + otherRecordCount}`,
  );
  await auditScreen(page, 'home-restoring');
  for (const testId of ['home-repeat', 'home-ideas']) {
    await page.getByTestId(testId).click();
    await expect(page.getByTestId('partial-history')).toBeVisible();
    await page.getByTestId('header-back').click();
  }

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByTestId('home-screen')).toBeVisible();
  await expect(page.getByTestId('restore-notice')).toBeHidden();
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-export').click();
  await expect(page.getByTestId('meals-count')).toHaveText(`Meals${diary.meals.length}`);
});
