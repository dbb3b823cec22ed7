import type { Attack, IngredientInput, Meal, MealOutcome } from '../schemas';
import type { AttackOnset } from './links';

export type DiaryMeal = {
  id: string;
  eatenAt?: string;
  fatGrams?: number | null;
  ingredients: readonly IngredientInput[];
  title?: string;
  label?: Meal['label'];
  createdAt?: string;
};
export type DiaryAttack = AttackOnset & { createdAt?: string };

/** `meals` and `attacks` may be in any order. */
export type DiaryInput<MealRecord = DiaryMeal, AttackRecord = DiaryAttack> = {
  meals: readonly MealRecord[];
  attacks: readonly AttackRecord[];
  currentTime: string;
};

/** Eaten meals, newest first, and their counts. */
export type MealSet = MealCounts & { meals: IndexedMeal[] };

/** An ingredient identity, parent class or cooking method, with the one of `mealSets` that is most often painful. */
export type IndexedFood = MealSet & {
  id: string;
  name: string;
  /** All meals with the food or a member of its class, then, if they are fewer, those with the food itself. */
  mealSets: MealSet[];
};

export type IndexedMeal<MealRecord = DiaryMeal> = {
  record: MealRecord;
  /** Position in `DiaryIndex.meals`. */
  index: number;
  eatenAtMs: number;
  outcome: MealOutcome;
  /** Linked attacks, newest first. */
  attacks: IndexedAttack[];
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
