import { countMeals, getPainfulRatio, MIN_PAINFUL_MEAL_COUNT } from '../diary/foodIndex';
import type { DiaryIndex } from '../diary/types';
import type { TriggerRow } from './triggerRows';

/** What the diary most needs before its ranking says more. */
export type MissingData = 'attacks' | 'linkedMeals' | 'secondAttack' | 'painlessMeals' | 'repeatedFood';

const RECENT_MEAL_COUNT = 100;

/** Returns null when nothing is missing, and for an empty diary. */
export function findMissingData({ meals, attacks }: DiaryIndex, rows: TriggerRow[]): MissingData | null {
  if (attacks.length === 0) return meals.length === 0 ? null : 'attacks';
  const linkedAttackCount = attacks.filter((attack) => attack.meals.length > 0).length;
  if (linkedAttackCount === 0) return 'linkedMeals';
  if (linkedAttackCount === 1) return 'secondAttack';
  if (getPainfulRatio(countMeals(meals.slice(0, RECENT_MEAL_COUNT))) > 0.5) return 'painlessMeals';
  return rows.some(({ painfulMealCount }) => painfulMealCount >= MIN_PAINFUL_MEAL_COUNT) ? null : 'repeatedFood';
}
