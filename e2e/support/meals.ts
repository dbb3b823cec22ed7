import { expect, type Page } from '@playwright/test';

/** Types `text` from Home and returns the Meal Result screen. */
export async function checkTypedMeal(page: Page, text: string) {
  await page.getByTestId('home-type').click();
  await page.getByTestId('meal-text').fill(text);
  await page.getByTestId('check-meal').click();
  const screen = page.getByTestId('meal-result-screen');
  await expect(screen).toBeVisible();
  return screen;
}
