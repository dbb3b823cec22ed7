import type { TriggerDismissal } from '../schemas';
import { getFoodId, getPainfulRatio, getParentIds, MIN_PAINFUL_MEAL_COUNT } from './foodIndex';
import type { DiaryIndex, IndexedFood, IndexedMeal } from './types';

const MIN_PAINFUL_RATIO = 0.5;

/** Listed on most labels and absent from most typed meals, so their counts reflect how a meal was logged. */
const INERT_FOOD_IDS = new Set(['water', 'salt']);

export type LearnedTrigger = {
  name: string;
  /** `painfulMealCount / mealCount`. */
  weight: number;
  source: 'learned';
  painfulMealCount: number;
  mealCount: number;
};

export function isInertFood(food: IndexedFood): boolean {
  return INERT_FOOD_IDS.has(food.id);
}

/**
 * Returns the foods with at least 2 painful meals and a painful ratio of at least 0.5, highest weight first.
 * A parent class is omitted when one learned member accounts for all of its painful meals.
 */
export function findLearnedTriggers(index: DiaryIndex): LearnedTrigger[] {
  const foods = [...index.foods.values()].filter(
    (food) =>
      food.painfulMealCount >= MIN_PAINFUL_MEAL_COUNT &&
      getPainfulRatio(food) >= MIN_PAINFUL_RATIO &&
      !isInertFood(food),
  );
  const redundantIds = new Set(
    foods.flatMap((food) =>
      getParentIds(food).filter((id) => index.foods.get(id)?.mealSets[0]!.painfulMealCount === food.painfulMealCount),
    ),
  );
  return foods
    .filter(({ id }) => !redundantIds.has(id))
    .map((food): LearnedTrigger => {
      const { name, painfulMealCount, mealCount } = food;
      return { name, weight: getPainfulRatio(food), source: 'learned', painfulMealCount, mealCount };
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
  return (index.foods.get(getFoodId(name))?.meals ?? [])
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
    (dismissal) =>
      getFoodId(dismissal.name) === getFoodId(name) &&
      Date.parse(dismissal.createdAt) >= getLastPainRecordedAtMs(index, name),
  );
}
