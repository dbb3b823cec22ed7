import {
  createMeal,
  foodSchema,
  getMealFood,
  isJsonEqual,
  isTimestampInFuture,
  MAX_TITLE_LENGTH,
  type Assessment,
  type Food,
  type Meal,
} from '@gallwise/core';
import { z } from 'zod';
import { i18n } from '@/locales/i18n';

/** `food` keeps the title that the meal had, so that renaming a meal does not change its score. */
export type MealFormValues = {
  title: string;
  /** Null for a meal that is saved for later. */ eatenAt: string | null;
  food: Food;
};

export function getMealFormValues(meal: Meal): MealFormValues {
  return { title: meal.title, eatenAt: meal.eatenAt ?? null, food: getMealFood(meal) };
}

export function createMealFormSchema(
  original: Meal,
  getCurrentTimeMs: () => number,
): z.ZodType<MealFormValues, MealFormValues> {
  // A stored time from a device with a fast clock must not block an edit of another field.
  const isValidTime = (eatenAt: string): boolean =>
    eatenAt === original.eatenAt || !isTimestampInFuture(eatenAt, getCurrentTimeMs());
  return z.object({
    title: z
      .string()
      .trim()
      .min(1, i18n.t('history.edit.nameRequired'))
      .max(MAX_TITLE_LENGTH, i18n.t('history.edit.nameTooLong', { maxLength: MAX_TITLE_LENGTH })),
    eatenAt: z.string().refine(isValidTime, i18n.t('assessment.eatenAt.future')).nullable(),
    food: foodSchema,
  });
}

/** Returns `original` with the form's values. It keeps its saved score unless `food` was edited. */
export function applyMealForm(original: Meal, { title, eatenAt, food }: MealFormValues, assessment: Assessment): Meal {
  const meal = isJsonEqual(food, getMealFood(original)) ? original : createMeal({ ...original, food }, assessment);
  return { ...meal, title, ...(eatenAt && { eatenAt }) };
}
