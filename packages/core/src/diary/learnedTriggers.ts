import { getTriggerNames } from '../ingredients';
import type { TriggerDismissal } from '../schemas';
import type { DiaryIndex, IndexedFood, IndexedMeal } from './diaryIndex';

export const MIN_PAINFUL_MEAL_COUNT = 2;
const MIN_PAINFUL_RATIO = 0.5;

/** Listed on most labels and absent from most typed meals, so their counts reflect how a meal was logged. */
const INERT_FOOD_NAMES = new Set(['water', 'salt']);

export type LearnedTrigger = {
  name: string;
  /** `painfulMealCount / mealCount`. */
  weight: number;
  source: 'learned';
  painfulMealCount: number;
  mealCount: number;
};

export function isInertFood(food: IndexedFood): boolean {
  return INERT_FOOD_NAMES.has(food.name);
}

/** Returns the parent classes of the food `name`. */
export function getParentNames(name: string): string[] {
  return getTriggerNames(name).filter((parentName) => parentName !== name);
}

/**
 * Returns the foods with at least 2 painful meals and a painful ratio of at least 0.5, highest weight first.
 * A parent class is omitted when one learned member accounts for all of its painful meals.
 */
export function findLearnedTriggers(index: DiaryIndex): LearnedTrigger[] {
  const foods = [...index.foods.values()].filter(
    (food) =>
      food.painfulMealCount >= MIN_PAINFUL_MEAL_COUNT &&
      food.painfulMealCount >= MIN_PAINFUL_RATIO * food.mealCount &&
      !isInertFood(food),
  );
  const redundantNames = new Set(
    foods.flatMap((food) =>
      getParentNames(food.name).filter((name) => index.foods.get(name)?.painfulMealCount === food.painfulMealCount),
    ),
  );
  return foods
    .filter(({ name }) => !redundantNames.has(name))
    .map(({ name, painfulMealCount, mealCount }): LearnedTrigger => {
      return { name, weight: painfulMealCount / mealCount, source: 'learned', painfulMealCount, mealCount };
    })
    .sort((left, right) => right.weight - left.weight || (left.name < right.name ? -1 : 1));
}

/** Returns when the diary first showed `meal` as painful. A back-dated record counts from its creation. */
function getPainRecordedAtMs(meal: IndexedMeal): number {
  const getCreatedAtMs = ({ createdAt }: { createdAt?: string }): number => (createdAt ? Date.parse(createdAt) : 0);
  const attackTimes = meal.attacks.map((attack) => Math.max(attack.startedAtMs, getCreatedAtMs(attack.record)));
  return Math.max(Math.min(...attackTimes), getCreatedAtMs(meal.record));
}

/** Returns when the diary last gained a painful meal with the food `name`; 0 if it has none. */
export function getLastPainRecordedAtMs(index: DiaryIndex, name: string): number {
  return (index.foods.get(name)?.meals ?? [])
    .filter((meal) => meal.outcome === 'painful')
    .reduce((latestMs, meal) => Math.max(latestMs, getPainRecordedAtMs(meal)), 0);
}

/** A dismissal lapses at the next painful meal with its food. */
export function isTriggerDismissed(
  index: DiaryIndex,
  name: string,
  dismissals: readonly Pick<TriggerDismissal, 'name' | 'createdAt'>[],
): boolean {
  return dismissals.some(
    (dismissal) => dismissal.name === name && Date.parse(dismissal.createdAt) >= getLastPainRecordedAtMs(index, name),
  );
}
