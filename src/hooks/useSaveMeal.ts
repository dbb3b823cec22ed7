import { assessFood, createMeal, createTimestamp, FREE_HISTORY_DAY_COUNT, type Assessment } from '@gallwise/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/kit';
import type { MealDraft } from '@/navigation/routes';
import { useSession } from '@/stores/hooks';
import { useHistoryStartMs } from './usePlan';
import { useTargetAttack } from './useTargetAttack';

type SaveMeal = (draft: MealDraft, eatenAt: string | undefined, assessment?: Assessment) => Promise<void>;

/** Returns a function that stores `draft` as a meal, by default with today's assessment. It rejects if the write fails. */
export function useSaveMeal(): SaveMeal {
  const { diaryStore, analysisStore } = useSession();
  return async (draft, eatenAt, assessment = assessFood(draft.food, analysisStore.getState().scoringTriggers)) => {
    const meal = createMeal({ ...draft, eatenAt, createdAt: createTimestamp(Date.now()) }, assessment);
    await diaryStore.getState().saveRecord('meals', meal);
  };
}

/** Returns a function that shows `message` in a toast, or says why the free plan's History hides the saved meal. */
export function useMealSavedToast(): (eatenAt: string | null, message: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const historyStartMs = useHistoryStartMs();
  return (eatenAt, message) => {
    const isHidden = eatenAt !== null && Date.parse(eatenAt) < historyStartMs;
    showToast({ message: isHidden ? t('result.savedOutsideHistory', { dayCount: FREE_HISTORY_DAY_COUNT }) : message });
  };
}

/** Returns a function that confirms a logged meal and returns to the tabs, or to the attack that it was added to. */
export function useFinishMealLogging(): (eatenAt: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSavedToast = useMealSavedToast();
  const attack = useTargetAttack();
  return (eatenAt) => {
    navigation.dispatch(attack ? StackActions.popTo('AttackDetail', { attackId: attack.id }) : StackActions.popToTop());
    showSavedToast(eatenAt, t('result.logged'));
  };
}
