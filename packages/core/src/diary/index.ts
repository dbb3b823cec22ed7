export { indexDiary } from './diaryIndex';
export { getFoodId, getPainfulRatio, MIN_PAINFUL_MEAL_COUNT } from './foodIndex';
export {
  findLearnedTriggers,
  getLastPainRecordedAtMs,
  isTriggerDismissed,
  type LearnedTrigger,
} from './learnedTriggers';
export {
  findEatenMeals,
  findLinkedMeals,
  findMealLink,
  getDelayMinutes,
  LINK_WINDOW_MS,
  OUTCOME_WINDOW_MS,
} from './links';
export type { LinkedMeal, MealLink } from './links';
export { getRecentRange, shiftDayKey, type DayRange } from './period';
export type { Distribution } from './statistics';
export { runTask, type Task } from './task';
export type { DiaryAttack, DiaryInput, DiaryMeal, MealCounts, StoredDiaryIndex } from './types';
