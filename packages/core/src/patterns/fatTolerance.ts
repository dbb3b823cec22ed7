import { countMeals, getPainfulRatio } from '../diary/foodIndex';
import type { DiaryIndex, MealCounts } from '../diary/types';
import type { Evidence } from './evidence';

/** Outcomes of the meals with less fat than `lower.limitGrams` and with more than `upper.limitGrams`. */
export type FatTolerance = Record<'lower' | 'upper', MealCounts & { limitGrams: number }>;

const MIN_FAT_PROBABILITY = 0.8;
const MIN_UPPER_PAINFUL_MEAL_COUNT = 2;
const MIN_LOWER_MEAL_COUNT = 5;
const MIN_PAIN_RATE_RATIO = 1.5;
const LIMIT_STEP_GRAMS = 5;

export function getFatProbability({ fatThresholds }: Evidence): number {
  return fatThresholds.reduce((total, { probability }) => total + probability, 0);
}

/** Returns the quantile `fraction` of the fat threshold, given that there is one. */
export function getFatThresholdGrams(evidence: Evidence, fraction: number): number {
  let remainder = fraction * getFatProbability(evidence);
  return evidence.fatThresholds.find(({ probability }) => (remainder -= probability) <= 0)?.thresholdGrams ?? Infinity;
}

/** Returns null unless both the model and the plain counts show that fattier meals hurt more often. */
export function findFatTolerance(index: DiaryIndex, evidence: Evidence): FatTolerance | null {
  if (getFatProbability(evidence) < MIN_FAT_PROBABILITY) return null;
  const countGroup = (
    fraction: number,
    isMember: (grams: number, limitGrams: number) => boolean,
  ): FatTolerance['lower'] => {
    const limitGrams =
      Math.max(1, Math.round(getFatThresholdGrams(evidence, fraction) / LIMIT_STEP_GRAMS)) * LIMIT_STEP_GRAMS;
    const meals = index.meals.filter(
      ({ record: { fatGrams } }) => typeof fatGrams === 'number' && isMember(fatGrams, limitGrams),
    );
    return { limitGrams, ...countMeals(meals) };
  };
  const lower = countGroup(0.1, (grams, limitGrams) => grams < limitGrams);
  const upper = countGroup(0.6, (grams, limitGrams) => grams > limitGrams);
  const isSupported =
    upper.painfulMealCount >= MIN_UPPER_PAINFUL_MEAL_COUNT &&
    lower.mealCount >= MIN_LOWER_MEAL_COUNT &&
    getPainfulRatio(upper) >= MIN_PAIN_RATE_RATIO * getPainfulRatio(lower);
  return isSupported ? { lower, upper } : null;
}
