import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/kit';
import { useSaveMeal } from '@/hooks/useSaveMeal';
import type { MealDraft } from '@/navigation/routes';
import { UNDO_PERIOD_MS } from '@/stores/deletionStore';
import { useDiary } from '@/stores/hooks';

/** Returns a function that saves `draft` with today's score, returns to the tabs and offers Undo. It rejects if the write fails. */
export function useLogRepeat(): (draft: MealDraft, eatenAt: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveMeal = useSaveMeal();
  const deleteRecord = useDiary((state) => state.deleteRecord);

  return async (draft, eatenAt) => {
    await saveMeal(draft, eatenAt);
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    const undoRepeat = (): void =>
      void deleteRecord('meals', draft.id).catch(() => showToast({ message: t('common.deleteFailed') }));
    showToast({
      message: t('history.repeat.logged', { title: draft.food.title }),
      durationMs: UNDO_PERIOD_MS,
      action: { label: t('common.undo'), onPress: undoRepeat },
    });
  };
}
