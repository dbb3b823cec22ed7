import { TASK_BATCH_SIZE, type Task } from '../diary/task';
import type { StoredDiaryIndex } from '../diary/types';
import type { Meal } from '../schemas';

/** `meal` is the newest of `mealCount` meals with one title and the outcome `safe`. */
export type SafeMeal = { meal: Meal; mealCount: number };

function getTitleKey({ title }: Meal): string {
  return title.toLowerCase();
}

/** Groups the safe ones of `meals` by title, most eaten first. A title that was ever painful in `index` is omitted. */
export function* findSafeMeals(index: StoredDiaryIndex, meals: StoredDiaryIndex['meals']): Task<SafeMeal[]> {
  const painfulKeys = new Set(index.attacks.flatMap((attack) => attack.meals.map(({ record }) => getTitleKey(record))));
  const safeMeals = new Map<string, SafeMeal>();
  for (const { record, outcome, index: mealIndex } of meals) {
    if (mealIndex % TASK_BATCH_SIZE === 0) yield;
    const key = getTitleKey(record);
    if (outcome !== 'safe' || painfulKeys.has(key)) continue;
    const safeMeal = safeMeals.get(key);
    if (safeMeal) safeMeal.mealCount++;
    else safeMeals.set(key, { meal: record, mealCount: 1 });
  }
  return [...safeMeals.values()].sort((left, right) => right.mealCount - left.mealCount);
}
