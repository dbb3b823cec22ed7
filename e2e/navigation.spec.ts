import type { Page } from '@playwright/test';
import { auditScreen } from './support/auditScreen';
import { clickButton } from './support/controls';
import { createDishMeal, createEndedAttack, getPastTimestamp, logAttack, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';
import { scaleText } from './support/largeText';
import { createTypedMeal } from './support/meals';
import { typeBarcode } from './support/scan';

const getVisible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test('a missing meal is timed from its attack and returns to it, and their links do not grow the stack', async ({
  page,
}) => {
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

test('with an attack in progress, the attack button says that it logs another', async ({ page }) => {
  await startWithRecords(page);
  await logAttack(page);
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('attack-button')).toHaveText('Log another attack');
});

test('a long name is truncated in its row, and a toast clears an action bar of two rows', async ({ page }) => {
  const title = 'Slow-cooked Sunday pie '.repeat(5).trim();
  await startWithRecords(page, { meals: [{ ...createDishMeal('lasagna', getPastTimestamp(2)), title }] });
  expect((await page.getByTestId('meal-row').boundingBox()).height).toBeLessThan(130);
  await page.getByTestId('meal-row').click();
  const actionBarBox = await getVisible(page, 'action-bar').boundingBox();
  await clickButton(page, 'Edit');
  await clickButton(page, 'Save');
  await expect
    .poll(() => page.getByTestId('toast').evaluate((toast) => toast.getBoundingClientRect().bottom))
    .toBeLessThan(actionBarBox.y);
});

test('Settings asks before dismissing a trigger with evidence, and offers Undo', async ({ page }) => {
  const dayCounts = Array.from({ length: 25 }, (_, index) => index + 2);
  await startWithRecords(page, {
    meals: dayCounts.map((dayCount) =>
      createTypedMeal(dayCount % 5 === 0 ? 'rice, shrimp' : 'rice, cod', getPastTimestamp(dayCount)),
    ),
    attacks: [5, 10, 15, 20, 25].map((dayCount) => createEndedAttack(getPastTimestamp(dayCount, '22:00'))),
  });
  await page.getByTestId('tab-settings').click();
  await clickButton(page, /Known triggers/);
  await clickButton(page, 'Dismiss shrimp');
  await page.getByTestId('dialog-confirm').click();
  await clickButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Dismiss shrimp' })).toBeVisible();
});
