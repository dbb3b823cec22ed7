import { resolveIngredient, type TriggerClass } from '../ingredients';
import { memoizeByText } from '../ingredients/memoize';

/** The facts that scoring needs about a named food, which is an ingredient or a whole dish. */
export type FoodProfile = {
  identity: string;
  fatPer100g: number;
  portionGrams: number;
  triggerClass: TriggerClass | null;
  isSeasoning: boolean;
  /** The usual ingredients of a dish. */
  ingredientNames: readonly string[];
};

export const getFoodProfile = memoizeByText((name): FoodProfile | null => {
  const ingredient = resolveIngredient(name);
  if (!ingredient) return null;
  const { id, fatPer100g, portionGrams, triggerClass, group } = ingredient;
  const isSeasoning = group === 'seasoning' || group === 'additive';
  return { identity: id, fatPer100g, portionGrams, triggerClass, isSeasoning, ingredientNames: [] };
});
