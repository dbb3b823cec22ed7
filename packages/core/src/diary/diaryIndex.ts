import { indexFoods } from './foodIndex';
import { getMealOutcome, LINK_WINDOW_MS, sliceTimeRange } from './links';
import { TASK_BATCH_SIZE, type Task } from './task';
import type { DiaryAttack, DiaryIndex, DiaryInput, DiaryMeal, IndexedAttack, IndexedMeal } from './types';

function parseTimestamp(fieldName: string, timestamp: string): number {
  const timeMs = Date.parse(timestamp);
  if (Number.isNaN(timeMs)) throw new RangeError(`${fieldName} must be an ISO 8601 timestamp, received ${timestamp}`);
  return timeMs;
}

export function* indexDiary<MealRecord extends DiaryMeal, AttackRecord extends DiaryAttack>(
  diary: DiaryInput<MealRecord, AttackRecord>,
): Task<DiaryIndex<MealRecord, AttackRecord>> {
  const currentTimeMs = parseTimestamp('currentTime', diary.currentTime);

  const meals: IndexedMeal<MealRecord>[] = [];
  for (const record of diary.meals) {
    if (!record.eatenAt) continue;
    meals.push({
      record,
      index: 0,
      eatenAtMs: parseTimestamp('eatenAt', record.eatenAt),
      outcome: 'unknown',
      attacks: [],
    });
    if (meals.length % TASK_BATCH_SIZE === 0) yield;
  }
  meals.sort((left, right) => right.eatenAtMs - left.eatenAtMs || (left.record.id < right.record.id ? -1 : 1));
  yield;

  const attacks = diary.attacks
    .map((record): IndexedAttack<MealRecord, AttackRecord> => ({
      record,
      startedAtMs: parseTimestamp('startedAt', record.startedAt),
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
