import { indexFoods } from './foodIndex';
import { getMealOutcome, LINK_WINDOW_MS, sliceTimeRange } from './links';
import { TASK_BATCH_SIZE, type Task } from './task';
import type { DiaryAttack, DiaryIndex, DiaryInput, DiaryMeal, IndexedAttack, IndexedMeal } from './types';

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
    meals.push({ record, index: 0, eatenAtMs: Date.parse(record.eatenAt), outcome: 'unknown', attacks: [] });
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
