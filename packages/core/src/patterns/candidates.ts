import { getParentIds } from '../diary/foodIndex';
import { isInertFood } from '../diary/learnedTriggers';
import type { Task } from '../diary/task';
import type { DiaryIndex, IndexedFood, IndexedMeal, MealSet } from '../diary/types';
import { resolveIngredient } from '../ingredients';
import { sumValues } from '../numbers';

/** A possible cause: one food, or several that occur in exactly the same meals. */
export type Candidate = {
  /** The shares sum to 1. */
  members: { food: IndexedFood; priorShare: number }[];
  painfulMeals: IndexedMeal[];
  /** Meals whose outcome is known. */
  mealCount: number;
  /** Prior probability that a given trigger of the user is this candidate. */
  priorWeight: number;
};

/** Prior weights, relative to an ordinary food. */
const CLASS_WEIGHT = 0.2;
const ADDITIVE_WEIGHT = 0.1;
/** A product is not thirty times as suspect because its label has thirty ingredients. */
const MAX_GROUP_WEIGHT = 3;
/** A short diary shows only part of a diet, so the prior is spread over at least this many foods. */
const MIN_DIET_WEIGHT = 60;

function* groupFoodsByMeals(index: DiaryIndex): Task<{ mealSet: MealSet; foods: IndexedFood[] }[]> {
  const groups = new Map<string, { mealSet: MealSet; foods: IndexedFood[] }>();
  for (const food of index.foods.values()) {
    for (const mealSet of isInertFood(food) ? [] : food.mealSets) {
      const key = mealSet.meals
        .filter((meal) => meal.outcome !== 'unknown')
        .map((meal) => meal.index)
        .join();
      const group = groups.get(key) ?? { mealSet, foods: [] };
      groups.set(key, group);
      if (group.foods.at(-1) !== food) group.foods.push(food);
      yield;
    }
  }
  return [...groups.values()];
}

/** Returns the candidates that have a painful meal. A class that adds no meal to one of its members is omitted. */
export function* findCandidates(index: DiaryIndex): Task<Candidate[]> {
  const groups = yield* groupFoodsByMeals(index);
  const classIds = new Set<string>();
  for (const food of index.foods.values()) {
    getParentIds(food).forEach((id) => classIds.add(id));
    yield;
  }
  const candidates: Candidate[] = [];
  let dietWeight = 0;
  for (const { mealSet, foods: groupFoods } of groups) {
    const parentIds = new Set(groupFoods.flatMap(getParentIds));
    const foods = groupFoods.filter(({ id }) => !parentIds.has(id));
    const weights = foods.map(({ id, mealSets }): number => {
      if (resolveIngredient(id)?.group === 'additive') return ADDITIVE_WEIGHT;
      return classIds.has(id) && mealSets[0]!.mealCount === mealSet.mealCount ? CLASS_WEIGHT : 1;
    });
    const totalWeight = sumValues(weights);
    const priorWeight = Math.min(MAX_GROUP_WEIGHT, totalWeight);
    dietWeight += priorWeight;
    if (mealSet.painfulMealCount > 0) {
      candidates.push({
        members: foods.map((food, position) => ({ food, priorShare: weights[position]! / totalWeight })),
        painfulMeals: mealSet.meals.filter((meal) => meal.outcome === 'painful'),
        mealCount: mealSet.mealCount,
        priorWeight,
      });
    }
    yield;
  }
  for (const candidate of candidates) candidate.priorWeight /= Math.max(MIN_DIET_WEIGHT, dietWeight);
  return candidates;
}
