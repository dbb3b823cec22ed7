import { z } from 'zod';
import { foodSchema, ingredientInputSchema, ingredientNameSchema, MAX_INGREDIENT_COUNT } from './food';
import { reasonSchema } from './meal';
import { idSchema, scoreSchema, timestampSchema } from './primitives';

export const swapSchema = z.object({
  from: ingredientNameSchema,
  to: ingredientNameSchema,
  reason: reasonSchema,
  /** How to cook with the change. */
  hint: reasonSchema.optional(),
  /** What to ask for when somebody else cooks. */
  orderingHint: reasonSchema.optional(),
});
export type Swap = z.infer<typeof swapSchema>;

const replacementsSchema = z.array(ingredientInputSchema);

/** A swap with the edit that it makes to the `Food` for which it was suggested. */
export const suggestedSwapSchema = swapSchema.extend({
  change: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('ingredient'),
      indexes: z.array(z.int().min(0)).min(1),
      replacements: replacementsSchema,
    }),
    z.object({ kind: z.literal('product'), replacements: replacementsSchema }),
    z.object({ kind: z.literal('portion'), share: z.number().positive().max(1) }),
  ]),
});
export type SuggestedSwap = z.infer<typeof suggestedSwapSchema>;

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
