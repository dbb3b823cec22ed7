import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { clickButton } from './support/controls';
import {
  createEndedAttack,
  fetchServerRecords,
  getFieldValue,
  getPastTimestamp,
  startWithRecords,
} from './support/diary';
import { expect, test } from './support/fixtures';
import { checkTypedMeal, createTypedMeal } from './support/meals';
import { setStorageFull } from './support/storage';

test('a result shows each flag with its reason and source, and Discard saves nothing', async ({ page }) => {
  await startAsNewUser(page, { triggerNames: ['shrimp'] });
  const result = await checkTypedMeal(page, 'fettuccine alfredo with prawns');
  await expect(result.getByTestId('band')).toHaveText('Risky');
  const flags = result.getByTestId('flagged-ingredient');
  await expect(flags.first()).toContainText(/prawn.*Your history/i);
  await expect(flags.filter({ hasText: /^Butter/ })).toContainText('General knowledgeSource: MyHealth Alberta');
  await expect(result.getByTestId('score-breakdown')).toContainText('Prawns (trigger weight 0.8)−20');
  await expect(result.getByTestId('disclaimer-footer')).toBeVisible();
  await auditScreen(page, 'meal-result');

  await result.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('No meals yet')).toBeVisible();
});

test('the score follows an added and a removed ingredient', async ({ page }) => {
  await startWithRecords(page);
  const result = await checkTypedMeal(page, '150g rice, 80g broccoli');
  await expect(result.getByTestId('band')).toHaveText('Lower risk for you');
  await result.getByRole('button', { name: 'Add an ingredient' }).click();
  await page.getByTestId('ingredient-name').fill('olive o');
  await page.getByRole('button', { name: 'olive oil', exact: true }).click();
  await page.getByTestId('ingredient-grams').fill('1,500');
  await page.getByTestId('ingredient-save').click();
  await expect(page.getByText('That could be read two ways')).toBeVisible();
  await auditScreen(page, 'ingredient-editor');
  await page.getByTestId('ingredient-grams').fill('12,5');
  await page.getByTestId('ingredient-save').click();
  await expect(result.getByTestId('flagged-ingredient')).toContainText('12.5 g fat');
  await expect(result.getByTestId('band')).toHaveText('Caution');
  await expect(result.getByTestId('score-breakdown')).toContainText('of fat in your portion');

  await result.getByTestId('flagged-ingredient').click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await expect(result.getByTestId('score')).toHaveText('100');
});

test('a future time and a failed write are refused, and a double tap logs one meal', async ({ page }) => {
  const account = await startWithRecords(page);
  const result = await checkTypedMeal(page, 'banana');
  await result.getByRole('button', { name: 'I ate this' }).click();
  await page.getByTestId('eaten-at').fill(getFieldValue(getPastTimestamp(-2)));
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByText("That time hasn't come yet")).toBeVisible();

  const eatenAt = getPastTimestamp(1, '08:15');
  await page.getByTestId('eaten-at').fill(getFieldValue(eatenAt));
  await setStorageFull(page, true);
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByText("Couldn't save on this phone")).toBeVisible();
  await auditScreen(page, 'eaten-at');

  await setStorageFull(page, false);
  await page.getByTestId('confirm-eaten-at').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByTestId('recent-meals').getByTestId('meal-row')).toHaveText([/Yesterday, 0?8:15/]);
  await expect
    .poll(async () => (await fetchServerRecords(account, 'meals')).map((meal) => Date.parse(meal.eatenAt)))
    .toEqual([Date.parse(eatenAt)]);
});

test('unknown food gets no dial and no number, and can be saved for later', async ({ page }) => {
  await startWithRecords(page);
  const result = await checkTypedMeal(page, 'zzqxv');
  await expect(result.getByTestId('insufficient-data')).toContainText('zzqxv');
  await expect(result.getByTestId('score-dial')).toHaveCount(0);
  await auditScreen(page, 'meal-result-insufficient');
  await result.getByRole('button', { name: 'Save for later' }).click();
  await expect(page.getByTestId('recent-meals')).toContainText('Saved for later');
});

test('a food that the evidence points to is named although pain followed under half of its meals', async ({ page }) => {
  const dayCounts = Array.from({ length: 60 }, (_, index) => index + 2);
  await startWithRecords(page, {
    meals: dayCounts.map((dayCount) =>
      createTypedMeal(dayCount % 5 === 0 ? 'rice, shrimp' : 'rice, cod', getPastTimestamp(dayCount)),
    ),
    attacks: [5, 15, 25, 35, 45].map((dayCount) => createEndedAttack(getPastTimestamp(dayCount, '22:00'))),
  });
  const result = await checkTypedMeal(page, '100g prawns');
  await expect(result.getByTestId('suspect-notice')).toContainText('Pain followed 5 of 12 meals');
  await clickButton(page, 'Discard');

  await checkTypedMeal(page, '100g prawns, 150g rice, 30g butter');
  await clickButton(page, 'Make it safer');
  await expect(page.getByTestId('swap-screen').getByTestId('suspect-notice')).toBeInViewport();
  await auditScreen(page, 'swap-suspect');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await page.getByTestId('home-ideas').click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await expect(page.getByTestId('hidden-ideas')).toBeVisible();
  await expect(page.getByTestId('meal-ideas-screen')).not.toContainText(/shrimp|prawn/i);
});

test('Home does not count unknown fat as none, and a meal that History hides says so', async ({ page }) => {
  await startWithRecords(page);
  await checkTypedMeal(page, 'zzqxv');
  await clickButton(page, 'I ate this');
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByTestId('fat-today')).toHaveText('Fat not known');

  await checkTypedMeal(page, 'banana');
  await clickButton(page, 'I ate this');
  await page.getByTestId('eaten-at').fill(getFieldValue(getPastTimestamp(40)));
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByTestId('toast')).toContainText('older than 30 days');
});
