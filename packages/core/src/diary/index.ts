export { indexDiary } from './diaryIndex';
export type { DiaryAttack, DiaryIndex, DiaryInput, DiaryMeal } from './diaryIndex';
export {
  findLearnedTriggers,
  getLastPainRecordedAtMs,
  isTriggerDismissed,
  MIN_PAINFUL_MEAL_COUNT,
  type LearnedTrigger,
} from './learnedTriggers';
export { findEatenMeals, findLinkedMeals, findMealLink, LINK_WINDOW_MS, OUTCOME_WINDOW_MS } from './links';
export type { LinkedMeal, MealLink } from './links';
export type { Distribution } from './statistics';
export { runTask, type Task } from './task';
