import { getTriggerNames } from '../ingredients';
import type { IngredientInput, MealOutcome } from '../schemas';
import { getMealOutcome, LINK_WINDOW_MS, sliceTimeRange, type AttackOnset } from './links';
import { TASK_BATCH_SIZE, type Task } from './task';

export type DiaryMeal = {
  id: string;
  eatenAt?: string;
  fatGrams?: number | null;
  ingredients: readonly IngredientInput[];
  title?: string;
  createdAt?: string;
};
export type DiaryAttack = AttackOnset & { createdAt?: string };

/** `meals` and `attacks` may be in any order. */
export type DiaryInput = { meals: readonly DiaryMeal[]; attacks: readonly DiaryAttack[]; currentTime: string };

/** An ingredient identity, parent class or cooking method that can be a trigger. */
export type IndexedFood = {
  name: string;
  /** Eaten meals that contain the food, newest first. */
  meals: IndexedMeal[];
  painfulMealCount: number;
  /** Meals whose outcome is known. */
  mealCount: number;
};

export type IndexedMeal = {
  record: DiaryMeal;
  /** Position in `DiaryIndex.meals`. */
  index: number;
  eatenAtMs: number;
  outcome: MealOutcome;
  /** Linked attacks, newest first. */
  attacks: IndexedAttack[];
  foods: IndexedFood[];
};

export type IndexedAttack = {
  record: DiaryAttack;
  startedAtMs: number;
  /** Linked meals, nearest first. */
  meals: IndexedMeal[];
};

/** Eaten meals and attacks, newest first, with their links, and the meals of each food. */
export type DiaryIndex = {
  meals: IndexedMeal[];
  attacks: IndexedAttack[];
  foods: Map<string, IndexedFood>;
  currentTimeMs: number;
};

function* indexFoods(meals: IndexedMeal[]): Task<Map<string, IndexedFood>> {
  const foods = new Map<string, IndexedFood>();
  const foodsByIngredientName = new Map<string, IndexedFood[]>();
  const getFood = (name: string): IndexedFood => {
    const food = foods.get(name) ?? { name, meals: [], painfulMealCount: 0, mealCount: 0 };
    foods.set(name, food);
    return food;
  };

  for (const meal of meals) {
    for (const { name } of meal.record.ingredients) {
      let ingredientFoods = foodsByIngredientName.get(name);
      if (!ingredientFoods) {
        ingredientFoods = getTriggerNames(name).map(getFood);
        foodsByIngredientName.set(name, ingredientFoods);
        yield;
      }
      for (const food of ingredientFoods) {
        if (food.meals[food.meals.length - 1] === meal) continue;
        food.meals.push(meal);
        meal.foods.push(food);
        if (meal.outcome !== 'unknown') food.mealCount++;
        if (meal.outcome === 'painful') food.painfulMealCount++;
      }
    }
    if (meal.index % TASK_BATCH_SIZE === 0) yield;
  }
  return foods;
}

export function* indexDiary(diary: DiaryInput): Task<DiaryIndex> {
  const currentTimeMs = Date.parse(diary.currentTime);
  if (Number.isNaN(currentTimeMs)) {
    throw new RangeError(`currentTime must be an ISO 8601 timestamp, received ${diary.currentTime}`);
  }

  const meals: IndexedMeal[] = [];
  for (const record of diary.meals) {
    if (!record.eatenAt) continue;
    meals.push({ record, index: 0, eatenAtMs: Date.parse(record.eatenAt), outcome: 'unknown', attacks: [], foods: [] });
    if (meals.length % TASK_BATCH_SIZE === 0) yield;
  }
  meals.sort((left, right) => right.eatenAtMs - left.eatenAtMs);
  yield;

  const attacks = diary.attacks
    .map((record): IndexedAttack => ({ record, startedAtMs: Date.parse(record.startedAt), meals: [] }))
    .sort((left, right) => right.startedAtMs - left.startedAtMs);
  for (const attack of attacks) {
    const { startedAtMs } = attack;
    attack.meals = sliceTimeRange(meals, (meal) => meal.eatenAtMs, startedAtMs - LINK_WINDOW_MS, startedAtMs);
    for (const meal of attack.meals) meal.attacks.push(attack);
    yield;
  }

  meals.forEach((meal, index) => {
    meal.index = index;
    meal.outcome = getMealOutcome(meal.eatenAtMs, meal.attacks.length > 0, currentTimeMs);
  });
  return { meals, attacks, foods: yield* indexFoods(meals), currentTimeMs };
}
