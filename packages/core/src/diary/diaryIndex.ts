import { getTriggerNames } from '../ingredients';
import type { Attack, IngredientInput, Meal, MealOutcome } from '../schemas';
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
export type DiaryInput<MealRecord = DiaryMeal, AttackRecord = DiaryAttack> = {
  meals: readonly MealRecord[];
  attacks: readonly AttackRecord[];
  currentTime: string;
};

/** An ingredient identity, parent class or cooking method that can be a trigger. */
export type IndexedFood = MealCounts & {
  name: string;
  /** Eaten meals that contain the food, newest first. */
  meals: IndexedMeal[];
};

export type IndexedMeal<MealRecord = DiaryMeal> = {
  record: MealRecord;
  /** Position in `DiaryIndex.meals`. */
  index: number;
  eatenAtMs: number;
  outcome: MealOutcome;
  /** Linked attacks, newest first. */
  attacks: IndexedAttack[];
  foods: IndexedFood[];
};

export type IndexedAttack<MealRecord = DiaryMeal, AttackRecord = DiaryAttack> = {
  record: AttackRecord;
  startedAtMs: number;
  /** Linked meals, nearest first. */
  meals: IndexedMeal<MealRecord>[];
};

/** Eaten meals and attacks, newest first, with their links, and the meals of each food. */
export type DiaryIndex<MealRecord = DiaryMeal, AttackRecord = DiaryAttack> = {
  meals: IndexedMeal<MealRecord>[];
  attacks: IndexedAttack<MealRecord, AttackRecord>[];
  foods: Map<string, IndexedFood>;
  currentTimeMs: number;
};

/** The index of complete records, as the app holds them. */
export type StoredDiaryIndex = DiaryIndex<Meal, Attack>;

/** `mealCount` counts the meals whose outcome is known. */
export type MealCounts = { painfulMealCount: number; mealCount: number };

function addOutcome(counts: MealCounts, outcome: MealOutcome): void {
  if (outcome !== 'unknown') counts.mealCount++;
  if (outcome === 'painful') counts.painfulMealCount++;
}

export function countMeals(meals: readonly IndexedMeal[]): MealCounts {
  const counts = { painfulMealCount: 0, mealCount: 0 };
  for (const { outcome } of meals) addOutcome(counts, outcome);
  return counts;
}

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
        addOutcome(food, meal.outcome);
      }
    }
    if (meal.index % TASK_BATCH_SIZE === 0) yield;
  }
  return foods;
}

export function* indexDiary<MealRecord extends DiaryMeal, AttackRecord extends DiaryAttack>(
  diary: DiaryInput<MealRecord, AttackRecord>,
): Task<DiaryIndex<MealRecord, AttackRecord>> {
  const currentTimeMs = Date.parse(diary.currentTime);
  if (Number.isNaN(currentTimeMs)) {
    throw new RangeError(`currentTime must be an ISO 8601 timestamp, received ${diary.currentTime}`);
  }

  const meals: IndexedMeal<MealRecord>[] = [];
  for (const record of diary.meals) {
    if (!record.eatenAt) continue;
    meals.push({ record, index: 0, eatenAtMs: Date.parse(record.eatenAt), outcome: 'unknown', attacks: [], foods: [] });
    if (meals.length % TASK_BATCH_SIZE === 0) yield;
  }
  meals.sort((left, right) => right.eatenAtMs - left.eatenAtMs);
  yield;

  const attacks = diary.attacks
    .map((record): IndexedAttack<MealRecord, AttackRecord> => ({
      record,
      startedAtMs: Date.parse(record.startedAt),
      meals: [],
    }))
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
