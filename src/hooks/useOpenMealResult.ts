import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';
import type { MealDraft } from '@/navigation/routes';

type OpenMealResult = (draft: Omit<MealDraft, 'id'>, options?: { replace?: boolean }) => void;

/** Returns a function that opens Meal Result for an unsaved food, above the current screen or in its place. */
export function useOpenMealResult(): OpenMealResult {
  const navigation = useNavigation();
  return useCallback(
    (draft, { replace } = {}) => {
      const params = { draft: { ...draft, id: createUuid() } };
      if (replace) navigation.dispatch(StackActions.replace('MealResult', params));
      else navigation.navigate('MealResult', params);
    },
    [navigation],
  );
}
