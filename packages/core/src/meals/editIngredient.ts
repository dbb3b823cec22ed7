import { createIngredientInput } from '../ingredients';
import type { IngredientInput } from '../schemas';

/** Applies a user's correction. A fat level that a model proposed stays, unless the food changes or its amount falls. */
export function editIngredient(
  ingredient: IngredientInput,
  name: string,
  portionGrams: number | undefined,
): IngredientInput {
  const isAmountReduced = (portionGrams ?? Infinity) < (ingredient.portionGrams ?? Infinity);
  const isLevelKept = name === ingredient.name && !isAmountReduced && !ingredient.isFatLevelDerived;
  return { ...ingredient, ...(!isLevelKept && createIngredientInput(name, portionGrams)), portionGrams };
}
