import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { callFunction } from '../dev/scripts/testAccounts';
import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { clickButton } from './support/controls';
import { createDishMeal, fetchServerRecords, getPastTimestamp, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';
import { checkTypedMeal } from './support/meals';
import { buyPremium } from './support/premium';
import { pickMealPhoto, submitMealPhoto, typeBarcode } from './support/scan';

const readScore = async (page: Page, name: string) => Number(await page.getByTestId(`${name}-score`).textContent());

test('acceptance 6: a risky meal gets swaps and a higher score, and counts 1/3', async ({ page }) => {
  await startWithRecords(page);
  await pickMealPhoto(page);
  await submitMealPhoto(page);
  await expect(page.getByTestId('meal-result-screen').getByTestId('band')).toHaveText('Risky');
  await clickButton(page, 'Make it safer');

  await expect(page.getByTestId('swap')).toContainText([/Cream.*evaporated milk/, /Butter/, /Parmesan/]);
  await expect(page.getByTestId('swap-count')).toHaveText('1/3 this month');
  const [originalScore, swappedScore] = [await readScore(page, 'original'), await readScore(page, 'swapped')];
  expect(swappedScore).toBeGreaterThan(originalScore);
  await auditScreen(page, 'swap');

  const switches = await page.getByRole('switch').all();
  await switches[0].click();
  await expect.poll(() => readScore(page, 'swapped')).toBeLessThan(swappedScore);
  for (const control of switches.slice(1)) await control.click();
  await expect(page.getByTestId('swapped-score')).toHaveText(String(originalScore));
  await expect(page.getByRole('button', { name: 'Save recipe' })).toBeDisabled();

  await clickButton(page, 'Back');
  await clickButton(page, 'Make it safer');
  await expect(page.getByTestId('swapped-score')).toHaveText(String(swappedScore));
  await expect(page.getByTestId('swap-count')).toHaveText('1/3 this month');

  await clickButton(page, 'I ate this version');
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByTestId('home-screen').getByTestId('meal-row')).toHaveText([/\(lighter\)/]);
});

test('a saved recipe outlives its meal, and is renamed, shared, eaten and deleted offline', async ({
  page,
  context,
}) => {
  const account = await startWithRecords(page, { meals: [createDishMeal('chicken korma', getPastTimestamp(2))] });
  await page.getByTestId('meal-row').click();
  await clickButton(page, 'Make it safer');
  await clickButton(page, 'Save recipe');
  await expect(page.getByRole('button', { name: 'View recipe' })).toBeVisible();
  await expect.poll(() => fetchServerRecords(account, 'recipes')).toHaveLength(1);
  await clickButton(page, 'Back');
  await clickButton(page, 'Delete');
  await page.getByTestId('dialog-confirm').click();
  await expect.poll(() => fetchServerRecords(account, 'meals'), { timeout: 20_000 }).toEqual([]);

  await context.setOffline(true);
  await page.getByRole('button', { name: /Saved recipes/ }).click();
  await expect(page.getByTestId('recipe-row')).toContainText('Chicken korma (lighter)');
  await auditScreen(page, 'saved-recipes');
  await page.getByTestId('recipe-row').click();
  await expect(page.getByTestId('recipe-ingredients')).toContainText('Fat-free Greek yogurt');
  await auditScreen(page, 'saved-recipe');
  await clickButton(page, 'Increase portions');

  await clickButton(page, 'Rename');
  await page.getByLabel('Recipe name').fill(' ');
  await page.getByTestId('save-recipe-name').click();
  await expect(page.getByText('Give it a name.')).toBeVisible();
  await auditScreen(page, 'rename-recipe');
  await page.getByLabel('Recipe name').fill('Friday curry');
  await page.getByTestId('save-recipe-name').click();
  await expect(page.getByTestId('recipe-title')).toHaveText('Friday curry');

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^Friday curry\n\nFor 2 portions:[^]*Heavy cream → Fat-free Greek yogurt/,
  );

  await clickButton(page, 'I ate this version');
  await page.getByTestId('confirm-eaten-at').click();
  await page.getByRole('button', { name: /Saved recipes/ }).click();
  await page.getByTestId('recipe-row').click();
  await clickButton(page, 'Delete');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByText('No saved recipes yet')).toBeVisible();
  await auditScreen(page, 'saved-recipes-empty');

  await context.setOffline(false);
  await expect.poll(() => fetchServerRecords(account, 'recipes'), { timeout: 20_000 }).toEqual([]);
  const [meal] = await fetchServerRecords(account, 'meals');
  const names = meal.ingredients.map(({ name }) => name);
  expect(names).toContain('fat-free Greek yogurt');
  expect(names).not.toContain('heavy cream');
});

test('a packaged food leads with a lighter product and the largest portion', async ({ page }) => {
  await startWithRecords(page);
  await typeBarcode(page, '9520000000035');
  await clickButton(page, 'Make it safer');
  // A built catalog adds real products after the demo one.
  const alternative = page.getByTestId('alternative').first();
  await expect(alternative).toContainText('Demo Farm Baked Potato Crisps');
  await expect(page.getByTestId('portion-limit')).toContainText('Up to 29 g');
  await auditScreen(page, 'swap-product');

  await alternative.click();
  await expect(page.getByRole('heading', { name: 'Demo Farm Baked Potato Crisps' })).toBeVisible();
  await expect(page.getByTestId('band').last()).toHaveText('Lower risk for you');
});

test('offline offers a retry, and a result that improves nothing is not counted', async ({ page, context }) => {
  const account = await startAsNewUser(page, { triggerNames: ['Honey'] });
  await checkTypedMeal(page, '20 g honey');
  await context.setOffline(true);
  await clickButton(page, 'Make it safer');
  await expect(page.getByTestId('swap-failure')).toContainText('Swaps need internet');
  await auditScreen(page, 'swap-offline');

  await context.setOffline(false);
  await clickButton(page, 'Try again');
  await expect(page.getByTestId('no-swaps')).toContainText("didn't count");
  await auditScreen(page, 'swap-none');
  const { usage } = await callFunction(account, 'getAccountStatus', { timeZone: 'Europe/London' });
  expect(usage.modifications.usedCount).toBe(0);
});

test('a used-up quota opens the Paywall, and the swaps follow a purchase', async ({ page }) => {
  const account = await startWithRecords(page);
  for (let count = 0; count < 3; count++) {
    const ingredients = [{ name: 'butter', fatLevel: 'high' }];
    await callFunction(account, 'suggestSwaps', {
      requestId: randomUUID(),
      timeZone: 'Europe/London',
      ingredients,
      triggers: [],
    });
  }
  await checkTypedMeal(page, 'fish and chips');
  await clickButton(page, 'Make it safer');
  await expect(page.getByTestId('paywall-screen')).toBeVisible();
  await clickButton(page, 'Close');
  await expect(page.getByTestId('swap-quota')).toContainText('You get more on');
  await auditScreen(page, 'swap-quota');

  await clickButton(page, 'See Premium');
  await buyPremium(page);
  await expect(page.getByTestId('swap')).toContainText(['Oven-baked']);
  await expect(page.getByTestId('swap-count')).toBeHidden();
});
