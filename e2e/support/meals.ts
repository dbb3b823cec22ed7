import { randomUUID } from 'node:crypto';
import { assessFood, createMeal, parseMealText } from '@gallwise/core';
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

export function createTypedMeal(text: string, eatenAt: string) {
  const { food } = parseMealText(text);
  return createMeal({ id: randomUUID(), kind: 'typed', food, eatenAt, createdAt: eatenAt }, assessFood(food, []));
}
