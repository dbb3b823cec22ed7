import type { SavedRecipe } from '@gallwise/core';
import { useMemo } from 'react';
import { useDeletions, useDiary } from '@/stores/hooks';

/** Returns the saved recipes, newest first, without those whose deletion can still be undone. */
export function useRecipes(): SavedRecipe[] {
  const recipes = useDiary((state) => state.recipes);
  const pendingIds = useDeletions((state) => state.pendingIds);
  return useMemo(() => recipes.filter(({ id }) => !pendingIds.has(id)), [recipes, pendingIds]);
}
