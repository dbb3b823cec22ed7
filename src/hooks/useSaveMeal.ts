import { assessFood, createMeal, createTimestamp, type Assessment } from '@gallwise/core';
import type { MealDraft } from '@/navigation/routes';
import { useSession } from '@/stores/hooks';

type SaveMeal = (draft: MealDraft, eatenAt: string | undefined, assessment?: Assessment) => Promise<void>;

/** Returns a function that stores `draft` as a meal, by default with today's assessment. It rejects if the write fails. */
export function useSaveMeal(): SaveMeal {
  const { diaryStore, analysisStore } = useSession();
  return async (draft, eatenAt, assessment = assessFood(draft.food, analysisStore.getState().scoringTriggers)) => {
    const meal = createMeal({ ...draft, eatenAt, createdAt: createTimestamp(Date.now()) }, assessment);
    await diaryStore.getState().saveRecord('meals', meal);
  };
}
