import { readFile, truncate, writeFile } from 'node:fs/promises';
import { MAX_ARCHIVE_BYTE_COUNT } from '@gallwise/core';
import type { Page } from '@playwright/test';
import { createSampleDiary } from '../dev/sampleDiary/createSampleDiary';
import { seedRecords } from '../dev/scripts/seedRecords';
import { callFunction } from '../dev/scripts/testAccounts';
import { auditScreen } from './support/auditScreen';
import { grantPremium } from './support/backend';
import { createDishMeal, fetchServerRecords, getPastTimestamp, logAttack, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';
import { setStorageFull } from './support/storage';

async function openSetting(page: Page, name: string) {
  await page.getByTestId('tab-settings').click();
  await page.getByRole('button', { name }).click();
}

async function downloadExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as JSON' }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/json',
    buffer: await readFile(await download.path()),
  };
}

async function chooseFile(page: Page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose a/ }).click(),
  ]);
  await chooser.setFiles(file);
}

test('an export moves the diary to a new account, once, and grants no Premium', async ({ page, browser }) => {
  const diary = createSampleDiary({ dayCount: 20, endTimeMs: Date.parse(getPastTimestamp(20)) });
  const createdAt = getPastTimestamp(41);
  const profile = [{ id: 'profile', diagnosisStatus: 'new', disclaimerAcceptedAt: createdAt, createdAt }];
  const account = await startWithRecords(page, { ...diary, profile });
  await grantPremium(account);
  await openSetting(page, 'Export data');
  await expect(page.getByText('Photos are not included')).toBeInViewport();
  await auditScreen(page, 'export');
  const file = await downloadExport(page);
  expect(JSON.parse(file.buffer)).toMatchObject({ userId: account.userId, entitlement: { premium: true } });

  const newPage = await browser.newPage();
  const newAccount = await startWithRecords(newPage);
  await openSetting(newPage, 'Import data');
  await auditScreen(newPage, 'import');
  await chooseFile(newPage, file);
  await expect(newPage.getByTestId('meals-count')).toHaveText(`Meals${diary.meals.length}`);
  await auditScreen(newPage, 'import-preview');
  expect(await fetchServerRecords(newAccount, 'meals')).toEqual([]);
  await newPage.getByTestId('confirm-import').click();
  await expect(newPage.getByText('Import finished')).toBeVisible();
  await expect(newPage.getByText('Older entries are kept')).toBeVisible();
  await auditScreen(newPage, 'import-done');
  for (const collection of ['meals', 'attacks', 'profile']) {
    await expect
      .poll(() => fetchServerRecords(newAccount, collection))
      .toEqual(await fetchServerRecords(account, collection));
  }
  expect((await callFunction(newAccount, 'getAccountStatus', { timeZone: 'UTC' })).entitlement.premium).toBe(false);

  await newPage.getByRole('button', { name: 'Done' }).click();
  await openSetting(newPage, 'Import data');
  await chooseFile(newPage, file);
  await expect(newPage.getByText('This file has no new entries.')).toBeVisible();
  await expect(newPage.getByTestId('confirm-import')).toBeDisabled();
  await newPage.close();
});

test('an export made offline includes an unsent entry', async ({ page, context }) => {
  await startWithRecords(page);
  await context.setOffline(true);
  await logAttack(page, { pain: 4 });
  await openSetting(page, 'Export data');
  expect(JSON.parse((await downloadExport(page)).buffer).attacks).toMatchObject([{ pain: 4, linkedMealIds: [] }]);
  await expect(page.getByTestId('export-outcome')).toContainText("Gallwise couldn't be reached");
  await auditScreen(page, 'export-offline');
});

test('an import asks about edited and deleted entries, and can be repeated after a failed write', async ({ page }) => {
  const [editedMeal, deletedMeal] = [1, 2].map((dayCount) => createDishMeal('lasagna', getPastTimestamp(dayCount)));
  const account = await startWithRecords(page, { meals: [editedMeal, deletedMeal] });
  await openSetting(page, 'Export data');
  const file = await downloadExport(page);
  await seedRecords(account, { meals: [{ ...editedMeal, title: 'Edited' }] });
  const deletion = {
    collection: 'meals',
    id: deletedMeal.id,
    record: null,
    edits: [{ id: crypto.randomUUID(), kind: 'delete' }],
  };
  await callFunction(account, 'syncRecords', { cursor: 0, changes: [deletion] });

  await page.getByRole('button', { name: 'Back' }).click();
  await openSetting(page, 'Import data');
  await chooseFile(page, file);
  await expect(page.getByRole('checkbox', { name: "Use the file's version of 1 edited entry" })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Bring back 1 entry that you deleted' }).check();
  await auditScreen(page, 'import-conflicts');
  await setStorageFull(page, true);
  await page.getByRole('button', { name: 'Import 1 entry' }).click();
  await expect(page.getByText("Couldn't save everything on this phone")).toBeVisible();
  await setStorageFull(page, false);
  await page.getByRole('button', { name: 'Import 1 entry' }).click();
  await expect
    .poll(() => fetchServerRecords(account, 'meals'))
    .toEqual([{ ...editedMeal, title: 'Edited' }, deletedMeal]);
});

test('a wrong or oversized file is refused with its cause', async ({ page }, testInfo) => {
  const account = await startWithRecords(page);
  await openSetting(page, 'Import data');
  const exportText = await readFile('packages/core/src/sync/testing/formatVersion1/export.json', 'utf8');
  for (const [text, expectedMessage] of [
    ['date,meal\n2027-01-05,Rice', 'This is not a Gallwise export.'],
    [exportText.slice(0, 900), 'This export is incomplete or damaged.'],
    [exportText.replace('"pain": 5', '"pain": 50'), 'Attack 1 in this file has a missing or invalid "pain".'],
  ]) {
    await chooseFile(page, { name: 'diary.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
  await auditScreen(page, 'import-refused');

  const oversizedFile = testInfo.outputPath('oversized.json');
  await writeFile(oversizedFile, '');
  await truncate(oversizedFile, MAX_ARCHIVE_BYTE_COUNT + 1);
  await chooseFile(page, oversizedFile);
  await expect(page.getByText('files of up to 100 MB')).toBeVisible();
  expect(await fetchServerRecords(account, 'triggers')).toEqual([]);
});
