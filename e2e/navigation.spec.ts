import type { Page } from '@playwright/test';
import { auditScreen } from './support/auditScreen';
import { createDishMeal, createEndedAttack, getPastTimestamp, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';
import { scaleText } from './support/largeText';
import { typeBarcode } from './support/scan';

const clickButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const getVisible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test('a missing meal is timed from its attack and returns to it, and their links do not grow the stack', async ({ page }) => {
  await startWithRecords(page, { attacks: [createEndedAttack(getPastTimestamp(3, '22:30'))] });
  await page.getByTestId('tab-history').click();
  await page.getByRole('button', { name: 'Attack, pain 6/10' }).click();
  await clickButton(page, 'Add a missing meal');
  await page.getByTestId('meal-text').fill('lasagna');
  await page.getByTestId('check-meal').click();
  await clickButton(page, 'I ate this');
  await page.getByRole('radio', { name: '3 h before' }).click();
  await auditScreen(page, 'eaten-before-attack');
  await page.getByTestId('confirm-eaten-at').click();
  await expect(getVisible(page, 'linked-meals')).toContainText(/Lasagna19:303.h before/);

  await getVisible(page, 'linked-meals').getByTestId('meal-row').click();
  await getVisible(page, 'meal-outcome').getByTestId('attack-row').click();
  await clickButton(page, 'Back');
  await expect(page.getByTestId('history-screen')).toBeVisible();
});

test('Discard and Save for later return to the screen that opened the result', async ({ page }) => {
  await startWithRecords(page, { meals: [createDishMeal('porridge', getPastTimestamp(2))] });
  await typeBarcode(page, '9520000000035');
  await clickButton(page, 'Make it safer');
  await page.getByTestId('alternative').first().click();
  await clickButton(page, 'Discard');
  await expect(page.getByTestId('swap-screen')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await page.getByTestId('home-repeat').click();
  await page.getByRole('button', { name: /^Porridge/ }).click();
  await clickButton(page, 'Save for later');
  await page.getByTestId('log-repeat').click();
  await expect(page.getByTestId('recent-meals').getByTestId('meal-row')).toHaveCount(3);
});

test('help and the attack button are in view without scrolling', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'When to get help' })).toBeInViewport({ ratio: 1 });
  await startWithRecords(page);
  await scaleText(page, 2);
  await expect(page.getByTestId('attack-button')).toBeInViewport({ ratio: 1 });
});
