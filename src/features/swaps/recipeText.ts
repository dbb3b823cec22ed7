import {
  applySwaps,
  capitalizeFirstLetter,
  MAX_TITLE_LENGTH,
  type Food,
  type SavedRecipe,
  type SuggestedSwap,
} from '@gallwise/core';
import { formatGrams } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

export type RecipeLine = { name: string; grams: number | undefined };

/** Returns `food` with `swaps` made, under a title that tells it from the original in the diary. */
export function createSwappedFood(food: Food, swaps: readonly SuggestedSwap[]): Food {
  if (swaps.length === 0) return food;
  const affix = i18n.t('swaps.versionTitle', { title: '' });
  const baseTitle = food.title.replace(affix, '').slice(0, MAX_TITLE_LENGTH - affix.length);
  const productSwap = swaps.find(({ change }) => change.kind === 'product');
  return { ...applySwaps(food, swaps), title: productSwap?.to ?? i18n.t('swaps.versionTitle', { title: baseTitle }) };
}

/** Lists the amounts for `servingCount` people. Several swaps can use one substitute, which then gets a single line. */
export function listRecipeLines({ ingredients, portionCount }: Food, servingCount = 1): RecipeLine[] {
  const gramsByName = new Map<string, number | undefined>();
  for (const { name, portionGrams } of ingredients) {
    const key = capitalizeFirstLetter(name);
    const previousGrams = gramsByName.get(key);
    gramsByName.set(
      key,
      portionGrams === undefined ? previousGrams : (previousGrams ?? 0) + portionGrams * portionCount * servingCount,
    );
  }
  return [...gramsByName].map(([name, grams]) => ({ name, grams }));
}

/** Returns the recipe as plain text. It leaves out the score and the reasons, which reveal the user's triggers. */
export function formatRecipeText({ food, swaps }: SavedRecipe, servingCount: number): string {
  const ingredientLines = listRecipeLines(food, servingCount).map(({ name, grams }) =>
    grams === undefined ? `- ${name}` : `- ${name}: ${formatGrams(grams)}`,
  );
  const swapLines = swaps.map(({ from, to, hint = '' }) => `- ${capitalizeFirstLetter(from)} → ${to}. ${hint}`.trim());
  return [
    food.title,
    [`${i18n.t('swaps.recipes.portions', { count: servingCount })}:`, ...ingredientLines].join('\n'),
    [`${i18n.t('swaps.recipes.changes')}:`, ...swapLines].join('\n'),
    i18n.t('swaps.recipes.shareFooter'),
  ].join('\n\n');
}
