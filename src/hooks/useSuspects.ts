import { useMemo } from 'react';
import { useAnalysis } from '@/stores/hooks';

/** `names` are foods that the diary cannot tell apart. */
export type Suspect = { names: string[]; painfulMealCount: number; mealCount: number };

/** Returns the foods with moderate or strong evidence. One that is not also a trigger does not lower a score. */
export function useSuspects(): Suspect[] {
  const rows = useAnalysis((state) => state.patterns?.rows);
  return useMemo(
    () =>
      (rows ?? [])
        .filter(({ evidenceGrade }) => evidenceGrade === 'moderate' || evidenceGrade === 'strong')
        .map(({ foods, painfulMealCount, mealCount }) => ({
          names: foods.map(({ name }) => name),
          painfulMealCount,
          mealCount,
        })),
    [rows],
  );
}
