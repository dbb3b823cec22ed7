import { assessFood, type Assessment, type Food } from '@gallwise/core';
import { useMemo } from 'react';
import { useAnalysis } from '@/stores/hooks';

/** Scores `food` for this user. Null until the whole history is analysed, since a learned trigger may lower the score. */
export function useAssessment(food: Food): Assessment | null {
  const triggers = useAnalysis((state) => (state.isReady ? state.scoringTriggers : null));
  return useMemo(() => triggers && assessFood(food, triggers), [food, triggers]);
}
