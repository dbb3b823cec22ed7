import { countMeals, getPainfulRatio } from '../diary/foodIndex';
import type { DiaryIndex, MealCounts } from '../diary/types';
import type { Evidence } from './evidence';

/** Outcomes of the meals with less fat than `lower.limitGrams` and with more than `upper.limitGrams`. */
export type FatTolerance = Record<'lower' | 'upper', MealCounts & { limitGrams: number }>;

const MIN_FAT_PROBABILITY = 0.8;
const MIN_UPPER_PAINFUL_MEAL_COUNT = 2;
const MIN_LOWER_MEAL_COUNT = 5;
const MIN_PAIN_RATE_RATIO = 2;
/** A low quantile of the threshold, since users read the lower limit as an amount that they can eat. */
const LOWER_LIMIT_QUANTILE = 0.1;
/** The lowest upper limit with nearly the best contrast stands; a higher one would leave painful meals out. */
const MIN_CONTRAST_SHARE = 0.85;
const LIMIT_STEP_GRAMS = 5;
const MAX_LIMIT_GRAMS = 150;

export function getFatProbability({ fatThresholds }: Evidence): number {
  return fatThresholds.reduce((total, { probability }) => total + probability, 0);
}

/** Returns the quantile `fraction` of the fat threshold, given that there is one. */
export function getFatThresholdGrams(evidence: Evidence, fraction: number): number {
  let remainder = fraction * getFatProbability(evidence);
  return evidence.fatThresholds.find(({ probability }) => (remainder -= probability) <= 0)?.thresholdGrams ?? Infinity;
}

/** Returns the two-proportion z statistic of the painful ratios. */
function getContrast(lower: MealCounts, upper: MealCounts): number {
  const pooledRatio = (lower.painfulMealCount + upper.painfulMealCount) / (lower.mealCount + upper.mealCount);
  const variance = pooledRatio * (1 - pooledRatio) * (1 / lower.mealCount + 1 / upper.mealCount);
  return (getPainfulRatio(upper) - getPainfulRatio(lower)) / Math.sqrt(variance);
}

/** Returns null unless both the model and the plain counts show that fattier meals hurt more often. */
export function findFatTolerance(index: DiaryIndex, evidence: Evidence): FatTolerance | null {
  if (getFatProbability(evidence) < MIN_FAT_PROBABILITY) return null;
  const thresholdGrams = getFatThresholdGrams(evidence, LOWER_LIMIT_QUANTILE);
  const lowerGrams = Math.max(1, Math.round(thresholdGrams / LIMIT_STEP_GRAMS)) * LIMIT_STEP_GRAMS;
  const lowerMeals = index.meals.filter(({ record }) => (record.fatGrams ?? Infinity) < lowerGrams);
  const lower = { limitGrams: lowerGrams, ...countMeals(lowerMeals) };
  if (lower.mealCount < MIN_LOWER_MEAL_COUNT) return null;

  const upperGroups: FatTolerance['upper'][] = [];
  let upperMeals = index.meals;
  for (let limitGrams = lowerGrams; limitGrams <= MAX_LIMIT_GRAMS; limitGrams += LIMIT_STEP_GRAMS) {
    upperMeals = upperMeals.filter(({ record }) => (record.fatGrams ?? 0) > limitGrams);
    const group = { limitGrams, ...countMeals(upperMeals) };
    if (group.painfulMealCount < MIN_UPPER_PAINFUL_MEAL_COUNT) break;
    if (getPainfulRatio(group) >= MIN_PAIN_RATE_RATIO * getPainfulRatio(lower)) upperGroups.push(group);
  }
  const maxContrast = Math.max(...upperGroups.map((group) => getContrast(lower, group)));
  const upper = upperGroups.find((group) => getContrast(lower, group) >= MIN_CONTRAST_SHARE * maxContrast);
  return upper ? { lower, upper } : null;
}
