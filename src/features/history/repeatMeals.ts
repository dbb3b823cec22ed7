import { getMealFood, type Meal } from '@gallwise/core';
import type { MealDraft } from '@/navigation/routes';

/** About three months of meals, so that the lists follow the user's current diet. */
const SCANNED_MEAL_COUNT = 400;
const LISTED_DISH_COUNT = 20;

export const REPEAT_ORDERS = ['frequent', 'recent'] as const;
export type RepeatOrder = (typeof REPEAT_ORDERS)[number];

/** The meals with one title and barcode, newest first. */
export type MealSeries = [Meal, ...Meal[]];

/** Groups the recently eaten ones of `meals`, which is sorted newest first. Equally frequent series stay in that order. */
export function findMealSeries(meals: readonly Meal[], order: RepeatOrder): MealSeries[] {
  const seriesByKey = new Map<string, MealSeries>();
  for (const meal of meals.slice(0, SCANNED_MEAL_COUNT)) {
    if (!meal.eatenAt) continue;
    const key = `${meal.barcode ?? ''}/${meal.title.toLowerCase()}`;
    const series = seriesByKey.get(key);
    if (series) series.push(meal);
    else seriesByKey.set(key, [meal]);
  }
  const allSeries = [...seriesByKey.values()];
  if (order === 'frequent') allSeries.sort((first, second) => second.length - first.length);
  return allSeries.slice(0, LISTED_DISH_COUNT);
}

/** A repeat has no `photoKey`, since deleting either meal would delete the shared photo. */
export function createRepeatDraft(meal: Meal, id: string): MealDraft {
  const food = getMealFood(meal);
  return meal.barcode ? { id, kind: 'barcode', food, barcode: meal.barcode } : { id, kind: 'typed', food };
}
