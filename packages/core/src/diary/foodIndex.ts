import { getTriggerNames, matchesTrigger } from '../ingredients';
import { MAX_TRIGGER_NAME_LENGTH } from '../schemas';
import { findProductKind } from '../scoring/product/productKind';
import { TASK_BATCH_SIZE, type Task } from './task';
import type { DiaryMeal, IndexedFood, IndexedMeal, MealCounts, MealSet } from './types';

export const MIN_PAINFUL_MEAL_COUNT = 2;

/** `directMeals` and `spellings` cover the ingredients that are the food itself, not a member of its class. */
type FoodOccurrences = { meals: IndexedMeal[]; directMeals: IndexedMeal[]; spellings: Set<string> };

export function countMeals(meals: readonly IndexedMeal[]): MealCounts {
  const counts = { painfulMealCount: 0, mealCount: 0 };
  for (const { outcome } of meals) {
    if (outcome !== 'unknown') counts.mealCount++;
    if (outcome === 'painful') counts.painfulMealCount++;
  }
  return counts;
}

export function createMealSet(meals: IndexedMeal[]): MealSet {
  return { meals, ...countMeals(meals) };
}

export function getPainfulRatio({ painfulMealCount, mealCount }: MealCounts): number {
  return mealCount === 0 ? 0 : painfulMealCount / mealCount;
}

/** Returns the key of `triggerName` in `DiaryIndex.foods`: "shrimp" for "Prawns". */
export function getFoodId(triggerName: string): string {
  return getTriggerNames(triggerName).find((id) => matchesTrigger(id, triggerName)) ?? triggerName;
}

export function getParentIds({ id }: IndexedFood): string[] {
  return getTriggerNames(id).filter((parentId) => parentId !== id);
}

/** Adds what a packaged food is to its ingredients: the label of a cheese lists only milk. */
export function listMealFoods({ ingredients, title, label }: DiaryMeal): readonly { name: string }[] {
  const kind = label && title ? findProductKind(title) : null;
  return kind ? [kind, ...ingredients] : ingredients;
}

/** Prefers the diary's own word for a food ("prawns", "raisins") when it has just one and that word is a synonym. */
function selectFoodName(id: string, spellings: Set<string>): string {
  const [spelling = id] = spellings;
  const isSynonym =
    spellings.size === 1 &&
    spelling.length <= MAX_TRIGGER_NAME_LENGTH &&
    spelling.split(' ').length === id.split(' ').length &&
    getFoodId(spelling) === id;
  return isSynonym ? spelling : id;
}

function createFood(id: string, { meals, directMeals, spellings }: FoodOccurrences): IndexedFood {
  const classSet = createMealSet(meals);
  const food = { id, name: selectFoodName(id, spellings), ...classSet, mealSets: [classSet] };
  if (directMeals.length === 0 || directMeals.length === meals.length) return food;

  // Tolerated sour cream must not hide that plain cream hurt every time.
  const directSet = createMealSet(directMeals);
  const isDirectWorse =
    directSet.painfulMealCount >= MIN_PAINFUL_MEAL_COUNT && getPainfulRatio(directSet) > getPainfulRatio(classSet);
  return { ...food, ...(isDirectWorse && directSet), mealSets: [classSet, directSet] };
}

export function* indexFoods(meals: IndexedMeal[]): Task<Map<string, IndexedFood>> {
  const occurrencesById = new Map<string, FoodOccurrences>();
  const getMealLists = (ingredientName: string): IndexedMeal[][] =>
    getTriggerNames(ingredientName).flatMap((id, position) => {
      const occurrences = occurrencesById.get(id) ?? { meals: [], directMeals: [], spellings: new Set() };
      occurrencesById.set(id, occurrences);
      if (position > 0) return [occurrences.meals];
      occurrences.spellings.add(ingredientName.trim().toLowerCase());
      return [occurrences.meals, occurrences.directMeals];
    });

  const mealListsByIngredientName = new Map<string, IndexedMeal[][]>();
  for (const meal of meals) {
    for (const { name } of listMealFoods(meal.record)) {
      let mealLists = mealListsByIngredientName.get(name);
      if (!mealLists) {
        mealLists = getMealLists(name);
        mealListsByIngredientName.set(name, mealLists);
        yield;
      }
      for (const mealList of mealLists) if (mealList[mealList.length - 1] !== meal) mealList.push(meal);
    }
    if (meal.index % TASK_BATCH_SIZE === 0) yield;
  }

  const foods = new Map<string, IndexedFood>();
  for (const [id, occurrences] of occurrencesById) {
    foods.set(id, createFood(id, occurrences));
    yield;
  }
  return foods;
}
