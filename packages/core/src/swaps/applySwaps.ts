import { matchesTrigger } from '../ingredients';
import type { Food, IngredientInput, SuggestedSwap } from '../schemas';
import { capitalizeFirstLetter } from '../text';

const FRYING_WORDS_PATTERN = /\b(?:(?:deep|shallow|pan|stir)[- ])?fried |\b(?:beer[- ])?battered /gi;

function hasFriedFood(ingredients: readonly IngredientInput[]): boolean {
  return ingredients.some(({ name }) => matchesTrigger(name, 'fried food'));
}

/** Scoring reads the cooking method from the title too. */
function removeFryingWords(title: string): string {
  return capitalizeFirstLetter(title.replace(FRYING_WORDS_PATTERN, ''));
}

/** Returns `food` with `swaps` made. They must have been suggested for this `food`; any subset is valid. */
export function applySwaps(food: Food, swaps: readonly SuggestedSwap[]): Food {
  let { label, portionCount } = food;
  let productReplacements: IngredientInput[] | undefined;
  const replacementsByIndex = new Map<number, IngredientInput[]>();
  for (const { change } of swaps) {
    if (change.kind === 'portion') {
      portionCount *= change.share;
    } else if (change.kind === 'product') {
      label = undefined;
      productReplacements = change.replacements;
    } else {
      for (const index of change.indexes) replacementsByIndex.set(index, []);
      replacementsByIndex.set(change.indexes[0]!, change.replacements);
    }
  }
  const ingredients = food.ingredients.flatMap((input, index) =>
    productReplacements && input.sharePercent !== undefined ? [] : (replacementsByIndex.get(index) ?? input),
  );
  return {
    title: hasFriedFood(food.ingredients) && !hasFriedFood(ingredients) ? removeFryingWords(food.title) : food.title,
    ingredients: [...(productReplacements ?? []), ...ingredients],
    portionCount,
    ...(label && { label }),
  };
}
