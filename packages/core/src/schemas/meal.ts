import { z } from 'zod';
import { flagSourceSchema, foodSchema, ingredientInputSchema, MAX_INGREDIENT_COUNT } from './food';
import { bandSchema, barcodeSchema, idSchema, photoKeySchema, scoreSchema, timestampSchema } from './primitives';

export const reasonSchema = z.string().max(500);

const mealKindSchema = z.enum(['photo', 'barcode', 'typed']);
export type MealKind = z.infer<typeof mealKindSchema>;

export const mealIngredientSchema = ingredientInputSchema.extend({
  flagged: z.boolean(),
  reason: reasonSchema.optional(),
  flagSource: flagSourceSchema.optional(),
});

/** A `Food` with the assessment it was saved with. `score` and `band` are null for an unscored meal. */
export const mealSchema = foodSchema.extend({
  id: idSchema,
  kind: mealKindSchema,
  ingredients: z.array(mealIngredientSchema).max(MAX_INGREDIENT_COUNT),
  photoKey: photoKeySchema.optional(),
  barcode: barcodeSchema.optional(),
  score: scoreSchema.nullable(),
  band: bandSchema.nullable(),
  /** Fat in the amount eaten, with `portionCount` applied. */
  fatGrams: z.number().min(0).nullable(),
  /** Absent for a meal that is saved for later. */
  eatenAt: timestampSchema.optional(),
  createdAt: timestampSchema,
});
export type Meal = z.infer<typeof mealSchema>;

/** Derived from meals and attacks; never stored. */
export type MealOutcome = 'unknown' | 'safe' | 'painful';
