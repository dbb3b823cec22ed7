export { indexDiary } from './diaryIndex';
export type { DiaryAttack, DiaryInput, DiaryMeal, MealCounts, StoredDiaryIndex } from './diaryIndex';
export {
  findLearnedTriggers,
  getLastPainRecordedAtMs,
  isTriggerDismissed,
  MIN_PAINFUL_MEAL_COUNT,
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
