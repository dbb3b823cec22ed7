import { type Page } from '@playwright/test';
import { createSampleDiary } from '../dev/sampleDiary/createSampleDiary';
import { seedRecords } from '../dev/scripts/seedRecords';
import { auditScreen } from './support/auditScreen';
import { grantPremium, listStoredPhotoKeys } from './support/backend';
import { clickButton } from './support/controls';
import {
  createDishMeal,
  createEndedAttack,
  fetchServerRecords,
  getFieldValue,
  getPastTimestamp,
  logAttack,
  startWithRecords,
} from './support/diary';
import { expect, test } from './support/fixtures';
import { buyPremium } from './support/premium';
import { pickMealPhoto, submitMealPhoto } from './support/scan';
import { setStorageFull } from './support/storage';

const getRows = (page: Page, type: string, hasText = '') =>
  page.getByTestId(`${type}-row`).filter({ visible: true, hasText });

async function openHistory(page: Page, records) {
  const account = await startWithRecords(page, records);
  await page.getByTestId('tab-history').click();
  return account;
}

async function confirmDeletion(page: Page) {
  await clickButton(page, 'Delete');
  await page.getByTestId('dialog-confirm').click();
}

test('acceptance 7: a meal at 19:00 and an attack at 22:30 are linked with a delay of 3 h 30 min', async ({ page }) => {
  await openHistory(page, { meals: [createDishMeal('lasagna', getPastTimestamp(2, '19:00'))] });
  await expect(getRows(page, 'meal')).toContainText('No pain logged');
  await page.getByRole('radio', { name: 'Lower risk' }).click();
  await logAttack(page, { startedAt: getPastTimestamp(2, '22:30') });
  await expect(getRows(page, 'meal')).toContainText('Pain 3 h 30 min later');
  await expect(getRows(page, 'attack')).toContainText('3 h 30 min after Lasagna');
  await expect(page.getByTestId('link-connector')).toHaveCount(2);
  await auditScreen(page, 'history');

  await getRows(page, 'meal').click();
  await expect(page.getByTestId('meal-outcome')).toContainText(/Painful.*3 h 30 min later/);
  await getRows(page, 'attack').click();
  await expect(getRows(page, 'meal')).toContainText('3 h 30 min before');
  await expect(page.getByTestId('attack-detail-screen')).toContainText('Seek medical care');
  await auditScreen(page, 'attack-detail');

  await confirmDeletion(page);
  await expect(page.getByTestId('meal-outcome')).toContainText('No pain logged');
});

test('acceptance 11: a meal 40 days old is hidden on the free plan and visible after upgrading', async ({ page }) => {
  await openHistory(page, { meals: [createDishMeal('paella', getPastTimestamp(40))] });
  await expect(page.getByTestId('older-history')).toContainText('1 older entry is kept');
  await expect(page.getByText('Paella')).toHaveCount(0);
  await auditScreen(page, 'history-empty');
  await page.getByTestId('older-history').click();
  await buyPremium(page);
  await expect(page.getByTestId('history-screen').getByText('Paella')).toBeVisible();
  await expect(page.getByTestId('older-history')).toBeHidden();
});

test('a learned trigger lowers the next score, and a saved meal shows both scores', async ({ page }) => {
  const meals = [2, 4].map((dayCount) => createDishMeal('shrimp cocktail', getPastTimestamp(dayCount)));
  await startWithRecords(page, { meals, attacks: [createEndedAttack(getPastTimestamp(4, '21:00'))] });
  async function checkPrawns() {
    await page.getByTestId('tab-home').click();
    await page.getByTestId('home-type').click();
    await page.getByTestId('meal-text').fill('steamed prawns');
    await page.getByTestId('check-meal').click();
  }
  const result = page.getByTestId('meal-result-screen');
  await checkPrawns();
  await expect(result.getByTestId('band')).toHaveText('Lower risk for you');
  await clickButton(page, 'Discard');

  await logAttack(page, { startedAt: getPastTimestamp(2, '21:00') });
  await checkPrawns();
  await expect(result.getByTestId('band')).toHaveText('Caution');
  await expect(result.getByTestId('flagged-ingredient')).toContainText(/\b(2|both)\b.*Your history/i);
  await clickButton(page, 'Discard');

  await getRows(page, 'meal').first().click();
  const badges = page.getByTestId('score-change').getByTestId('score-badge');
  await expect(badges).toHaveText([String(meals[0].score), await page.getByTestId('score').innerText()]);
  await auditScreen(page, 'meal-detail');
});

test('search, filters and scrolling reach the whole of a long diary', async ({ page }) => {
  const { meals, attacks } = createSampleDiary({ dayCount: 70, endTimeMs: Date.now() });
  const account = await startWithRecords(page, {
    meals: [...meals, createDishMeal('crème brûlée', getPastTimestamp(90))],
    attacks,
  });
  await grantPremium(account);
  await page.reload();
  await expect(page.getByText('Unlimited photo scans')).toBeVisible();
  await page.getByTestId('tab-history').click();

  await page.getByTestId('history-search').pressSequentially('CREME brul');
  await expect(getRows(page, 'meal')).toHaveText([/Crème brûlée/]);
  await page.getByRole('radio', { name: 'Lower risk' }).click();
  await expect(page.getByTestId('history-no-matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Risky' }).click();
  await expect(getRows(page, 'meal')).toHaveCount(1);
  await page.getByRole('radio', { name: 'Linked to pain' }).click();
  await clickButton(page, 'Clear search');
  await expect(getRows(page, 'attack').first()).toBeVisible();
  await expect(getRows(page, 'meal').filter({ hasNotText: /Pain .* later/ })).toHaveCount(0);

  await page.getByRole('radio', { name: 'All' }).click();
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(getRows(page, 'meal', 'Crème brûlée')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });

  await getRows(page, 'meal', 'Crème brûlée').click();
  await expect(page.getByTestId('score')).toBeVisible();
  await expect(page.getByTestId('history-screen').getByTestId('meal-row'), 'a hidden list mounts no rows').toHaveCount(
    0,
  );
  await clickButton(page, 'Back');
  await expect(getRows(page, 'meal', 'Crème brûlée')).toBeInViewport();
});

test('editing a meal survives a failed write, keeps a change from another device and updates its link', async ({
  page,
  context,
}) => {
  const meal = createDishMeal('porridge', getPastTimestamp(2, '07:00'));
  const account = await openHistory(page, {
    meals: [meal],
    attacks: [createEndedAttack(getPastTimestamp(2, '21:00'))],
  });
  await getRows(page, 'meal').click();
  await clickButton(page, 'Edit');
  await page.getByTestId('eaten-at').fill(getFieldValue(getPastTimestamp(2, '09:00')));
  await clickButton(page, 'Increase portions');
  await auditScreen(page, 'edit-meal');

  await context.setOffline(true);
  await seedRecords(account, { meals: [{ ...meal, title: 'Oats' }] });
  await context.setOffline(false);
  await expect(page.getByTestId('meal-title')).toHaveText('Oats');
  await setStorageFull(page, true);
  await clickButton(page, 'Save');
  await expect(page.getByText("Couldn't save on this phone.")).toBeInViewport();
  await setStorageFull(page, false);
  await clickButton(page, 'Save');
  await expect(page.getByTestId('meal-outcome')).toContainText(/Painful.*12 h later/);
  await expect
    .poll(() => fetchServerRecords(account, 'meals'))
    .toMatchObject([{ title: 'Oats', portionCount: 1.5, fatGrams: expect.closeTo(1.5 * meal.fatGrams, 0) }]);

  await clickButton(page, 'Edit');
  await page.getByLabel('Name', { exact: true }).fill('Sunday porridge');
  await page.getByTestId('eaten-at').fill(getFieldValue(getPastTimestamp(2, '08:59')));
  await clickButton(page, 'Save');
  await expect(page.getByTestId('meal-title')).toHaveText('Sunday porridge');
  await expect(page.getByTestId('meal-outcome')).toContainText('No pain logged');
});

test('a deleted meal is hidden at once, can be restored, and leaves the server after the undo period', async ({
  page,
}) => {
  const account = await openHistory(page, { meals: [createDishMeal('lasagna', getPastTimestamp(2))] });
  await getRows(page, 'meal').click();
  await confirmDeletion(page);
  await expect(page.getByTestId('history-empty')).toBeVisible();
  await clickButton(page, 'Undo');
  await getRows(page, 'meal').click();
  expect(await fetchServerRecords(account, 'meals')).toHaveLength(1);
  await confirmDeletion(page);
  await expect.poll(() => fetchServerRecords(account, 'meals')).toEqual([]);
});

test('a meal that is saved for later is linked only once it is eaten', async ({ page }) => {
  await openHistory(page, {
    meals: [{ ...createDishMeal('lasagna', getPastTimestamp(2, '19:00')), eatenAt: undefined }],
    attacks: [createEndedAttack(getPastTimestamp(2, '21:00'))],
  });
  await expect(getRows(page, 'attack')).not.toContainText('Lasagna');
  await getRows(page, 'meal', 'Saved for later').click();
  await clickButton(page, 'I ate this');
  await page.getByTestId('eaten-at').fill(getFieldValue(getPastTimestamp(2, '20:15')));
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByTestId('meal-outcome')).toContainText(/Painful.*45 min later/);
});

test("Eat again logs a meal in two taps from Home, with today's score and Undo", async ({ page }) => {
  const meals = [
    createDishMeal('lentil soup', getPastTimestamp(2, '13:00')),
    ...[3, 4].map((dayCount) => createDishMeal('porridge', getPastTimestamp(dayCount, '08:00'))),
  ];
  await startWithRecords(page, {
    meals,
    triggers: [{ id: crypto.randomUUID(), name: 'oats', weight: 0.8, createdAt: getPastTimestamp(1) }],
  });
  await page.getByTestId('home-repeat').tap();
  await expect(getRows(page, 'repeat')).toHaveText([/Porridge2 times lately69/, /Lentil soupOnce lately/]);
  await auditScreen(page, 'eat-again');
  await page.getByRole('button', { name: 'Log Porridge' }).tap();
  await expect(getRows(page, 'meal').first()).toHaveText(/PorridgeToday.*69/);
  await clickButton(page, 'Undo');
  await expect(getRows(page, 'meal')).toHaveCount(3);
});

test('times hold across time zones, daylight saving, midnight and the 24-hour mark', async ({ page }) => {
  await page.clock.install({ time: '2026-10-27T20:00:00Z' });
  const attack = createEndedAttack('2026-10-25T01:40:17+01:00', { endedAt: '2026-10-25T01:20:17Z' });
  const congee = { ...createDishMeal('congee', '2026-10-27T00:30:00+08:00'), fatGrams: 4 };
  const porridge = { ...createDishMeal('porridge', '2026-10-27T08:00:00Z'), fatGrams: 5 };
  const account = await openHistory(page, { meals: [porridge, congee], attacks: [attack] });
  await expect(getRows(page, 'meal', 'Congee')).toContainText('0:30');
  await expect(page.getByTestId('day-header')).toHaveText(['Today2 meals · 9 g fat', /25 Oct1 attack/]);
  await expect(page.getByTestId('fat-today')).toHaveText('9 g fat today');
  await expect(getRows(page, 'meal', 'Porridge')).not.toContainText('No pain logged');

  await page.clock.fastForward('12:00:00');
  await expect(page.getByTestId('day-header').first()).toHaveText('Yesterday2 meals · 9 g fat');
  await expect(getRows(page, 'meal', 'Porridge')).toContainText('No pain logged');

  await getRows(page, 'attack', '1:40 · Lasted 40 min').click();
  await clickButton(page, 'Edit');
  await page.getByTestId('attack-note').fill('The clocks went back');
  await page.getByTestId('save-attack').click();
  await expect(page.getByTestId('attack-summary')).toContainText(/Lasted 40 min.*The clocks went back/);
  await expect
    .poll(() => fetchServerRecords(account, 'attacks'))
    .toEqual([{ ...attack, note: 'The clocks went back' }]);
});

test('the developer menu loads a sample diary', async ({ page }) => {
  await startWithRecords(page);
  await page.getByTestId('dev-menu-handle').click();
  await page.getByTestId('sample-diary-30').click();
  await expect(page.getByText('Loaded 123 meals and 4 attacks.')).toBeVisible();
  await expect(page.getByTestId('recent-meals').getByTestId('meal-row')).toHaveCount(5);
});

test('a photo meal can be made safer and repeated, and deleting it deletes its photo alone', async ({ page }) => {
  const account = await startWithRecords(page);
  await pickMealPhoto(page);
  await submitMealPhoto(page);
  await clickButton(page, 'I ate this');
  await page.getByRole('radio', { name: '3 h ago' }).click();
  await page.getByTestId('confirm-eaten-at').click();

  await getRows(page, 'meal').click();
  await clickButton(page, 'Make it safer');
  await expect(page.getByTestId('swap-count')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Eat again');
  await page.getByTestId('confirm-eaten-at').click();
  await expect(getRows(page, 'meal')).toHaveCount(2);
  await expect(getRows(page, 'meal').getByTestId('meal-photo')).toHaveCount(1);
  expect(await listStoredPhotoKeys(account)).toHaveLength(1);

  await getRows(page, 'meal').last().click();
  await confirmDeletion(page);
  await expect.poll(() => listStoredPhotoKeys(account)).toEqual([]);
  await expect
    .poll(() => fetchServerRecords(account, 'meals'))
    .toEqual([expect.not.objectContaining({ photoKey: expect.anything() })]);
});
