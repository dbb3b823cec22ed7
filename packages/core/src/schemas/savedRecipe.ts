import { z } from 'zod';
import { foodSchema, ingredientNameSchema, MAX_INGREDIENT_COUNT } from './food';
import { reasonSchema } from './meal';
import { idSchema, scoreSchema, timestampSchema } from './primitives';

export const swapSchema = z.object({
  from: ingredientNameSchema,
  to: ingredientNameSchema,
  reason: reasonSchema,
});
export type Swap = z.infer<typeof swapSchema>;

export const savedRecipeSchema = z.object({
  id: idSchema,
  /** The meal may be unsaved or deleted; `food` makes the recipe independent of it. */
  mealId: idSchema,
  /** The food with `swaps` applied. */
  food: foodSchema,
  swaps: z.array(swapSchema).max(MAX_INGREDIENT_COUNT),
  newScore: scoreSchema,
  createdAt: timestampSchema,
});
export type SavedRecipe = z.infer<typeof savedRecipeSchema>;
