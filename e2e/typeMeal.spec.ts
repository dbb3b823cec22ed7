import type { Page } from '@playwright/test';
import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const RECIPE_TEXT = `Creamy leek pasta

Ingredients
• 400g pasta
• 1,5 dl double cream
• 2-3 tbsp butter
• 4 leeks, sliced
• 100g spinacg
• 1 tbsp xacuti

Method
1. Fry the leeks in the butter.
2. Stir in the cream and the pasta.`;

async function openTypeMeal(page: Page) {
  await startAsNewUser(page);
  await page.getByTestId('check-food').click();
  await page
    .getByTestId('check-food-sheet')
    .getByRole('button', { name: /Type or paste/ })
    .click();
  await expect(page.getByTestId('type-meal-screen')).toBeVisible();
}

test('offline: type a meal, correct an ingredient, halve the portion and log it', async ({ page, context }) => {
  await openTypeMeal(page);
  await context.setOffline(true);
  await page.getByTestId('meal-text').pressSequentially('200g rice with 20g smen');
  await page.getByTestId('check-meal').click();

  const result = page.getByTestId('meal-result-screen');
  await expect(result.getByTestId('score')).toHaveText('69');
  await result.getByTestId('ingredient').filter({ hasText: 'smen' }).click();
  await page.getByTestId('ingredient-name').fill('butter');
  await page.getByTestId('ingredient-save').click();
  await expect(result.getByTestId('flagged-ingredient')).toContainText('Butter');
  await expect(result.getByTestId('fat-grams')).toContainText('17 g');

  const decreaseButton = result.getByRole('button', { name: 'Decrease portions' });
  await decreaseButton.click();
  await decreaseButton.click();
  await expect(result.getByTestId('fat-grams')).toContainText('8.5 g');
  await expect(result.getByTestId('score')).toHaveText('75');

  await result.getByRole('button', { name: 'I ate this' }).click();
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByTestId('recent-meals')).toContainText('200g rice with 20g smen');
  await expect(page.getByTestId('recent-meals')).toContainText('75');
});

test('suggests names, reports a spelling correction and asks before the text is lost', async ({ page }) => {
  await openTypeMeal(page);
  await auditScreen(page, 'type-meal-empty');
  const field = page.getByTestId('meal-text');
  await field.pressSequentially('chiken korma with na');
  await expect(page.getByTestId('meal-preview')).toContainText('Read “chiken” as “chicken”.');
  await expect(page.getByTestId('meal-preview')).not.toContainText('Check the spelling');
  await auditScreen(page, 'type-meal-suggestions');
  await page.getByRole('button', { name: 'naan', exact: true }).click();
  await expect(field).toHaveValue('chiken korma with naan ');
  await expect(field).toBeFocused();

  await page.getByTestId('check-meal').click();
  await expect(page.getByTestId('meal-result-screen')).toContainText('Risky');
  await page.getByTestId('meal-result-screen').getByTestId('header-back').click();
  await page.getByTestId('type-meal-screen').getByTestId('header-back').click();
  await page.getByTestId('dialog-cancel').click();
  await expect(field).toHaveValue('chiken korma with naan ');
});

test('shows the assumed serving count of a pasted recipe and lets the user change it', async ({ page }) => {
  await openTypeMeal(page);
  await page.getByTestId('meal-text').fill(RECIPE_TEXT);
  await expect(page.getByTestId('recipe-servings')).toContainText('Our guess. Is it right?3');
  await expect(page.getByTestId('meal-preview')).toContainText('XacutiNot recognised');
  await auditScreen(page, 'type-meal-recipe');

  await page.getByRole('button', { name: 'Did you mean “spinach”?' }).click();
  await expect(page.getByTestId('meal-text')).toHaveValue(/100g spinach/);
  await page.getByRole('button', { name: 'Increase servings' }).click();
  await expect(page.getByTestId('meal-preview')).toContainText('Pasta100 g');
  await page.getByTestId('check-meal').click();
  await expect(page.getByTestId('meal-title')).toHaveText('Creamy leek pasta');
  await expect(page.getByTestId('fat-grams')).toContainText('27 g');
});

test('names the cause when it refuses a text', async ({ page }) => {
  await openTypeMeal(page);
  const screen = page.getByTestId('type-meal-screen');
  for (const [text, message] of [
    ['', 'Type a dish or paste a recipe first.'],
    ['https://example.com/lasagna', "Gallwise can't open links."],
    ['1 cup rice\n'.repeat(2000), 'That is more than 20,000 characters.'],
  ]) {
    await page.getByTestId('meal-text').fill(text);
    await page.getByTestId('check-meal').click();
    await expect(screen.getByRole('alert')).toContainText(message);
  }
  await auditScreen(page, 'type-meal-refused');
});
