import type { DiaryIndex, IndexedFood, IndexedMeal } from '../diary/diaryIndex';
import { getParentNames, isInertFood } from '../diary/learnedTriggers';
import type { Task } from '../diary/task';

/** A possible cause: one food, or several that occur in exactly the same meals. */
export type Candidate = {
  foods: IndexedFood[];
  painfulMeals: IndexedMeal[];
  /** Meals whose outcome is known. */
  mealCount: number;
  /** Prior probability that a given trigger of the user is this candidate. */
  priorWeight: number;
};

/** A short diary shows only part of a diet, so the prior is spread over at least this many foods. */
const MIN_DIET_FOOD_COUNT = 60;

/** Returns the candidates that have a painful meal. A class that adds no meal to one of its members is omitted. */
export function* findCandidates(index: DiaryIndex): Task<Candidate[]> {
  const foodsByMealSet = new Map<string, IndexedFood[]>();
  for (const food of index.foods.values()) {
    if (food.mealCount === 0 || isInertFood(food)) continue;
    const key = food.meals
      .filter((meal) => meal.outcome !== 'unknown')
      .map((meal) => meal.index)
      .join();
    const group = foodsByMealSet.get(key);
    if (group) group.push(food);
    else foodsByMealSet.set(key, [food]);
    yield;
  }

  const priorWeight = 1 / Math.max(MIN_DIET_FOOD_COUNT, foodsByMealSet.size);
  const candidates: Candidate[] = [];
  for (const group of foodsByMealSet.values()) {
    const { meals, mealCount, painfulMealCount } = group[0]!;
    if (painfulMealCount === 0) continue;
    const parentNames = new Set(group.flatMap(({ name }) => getParentNames(name)));
    candidates.push({
      foods: group.filter(({ name }) => !parentNames.has(name)),
      painfulMeals: meals.filter((meal) => meal.outcome === 'painful'),
      mealCount,
      priorWeight,
    });
    yield;
  }
  return candidates;
}
