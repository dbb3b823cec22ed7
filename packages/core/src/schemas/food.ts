import { z } from 'zod';

export const MAX_TITLE_LENGTH = 200;
export const MAX_INGREDIENT_NAME_LENGTH = 200;
export const MAX_INGREDIENT_COUNT = 300;
export const MAX_INGREDIENTS_TEXT_LENGTH = 20_000;
export const MAX_PORTION_GRAMS = 100_000;
export const MAX_SERVING_GRAMS = 5000;

export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const ingredientNameSchema = z.string().trim().min(1).max(MAX_INGREDIENT_NAME_LENGTH);

export const fatLevelSchema = z.enum(['low', 'medium', 'high']);
export type FatLevel = z.infer<typeof fatLevelSchema>;

export const flagSourceSchema = z.enum(['general', 'personal']);
export type FlagSource = z.infer<typeof flagSourceSchema>;

export const ingredientInputSchema = z.object({
  /** Display name. It alone determines the lexicon identity, so stored meals gain from lexicon updates. */
  name: ingredientNameSchema,
  /** Level proposed by the source. Scoring uses the higher of this level and the lexicon's. */
  fatLevel: fatLevelSchema,
  /** Grams in one portion, before `Food.portionCount` is applied. */
  portionGrams: z.number().min(0).max(MAX_PORTION_GRAMS).optional(),
  /** True when `fatLevel` came from the lexicon. Scoring then derives it again, so that it follows edits. */
  isFatLevelDerived: z.boolean().optional(),
  /**
   * Stated or estimated share of a packaged food's weight; 0 if that weight is counted under a related ingredient.
   * An ingredient without a share is eaten in addition to the packaged food.
   */
  sharePercent: z.number().min(0).max(100).optional(),
  /** True when the label lists the ingredient after "2% or less". */
  isLabelTrace: z.boolean().optional(),
});
export type IngredientInput = z.infer<typeof ingredientInputSchema>;

export const foodLabelSchema = z.object({
  ingredientsText: z.string().max(MAX_INGREDIENTS_TEXT_LENGTH),
  fatPer100g: z.number().min(0).max(100).optional(),
  servingGrams: z.number().positive().max(MAX_SERVING_GRAMS).optional(),
});
export type FoodLabel = z.infer<typeof foodLabelSchema>;

/** The editable input of a score. Photos, packages and typed text all become a `Food`. */
export const foodSchema = z.object({
  title: titleSchema,
  ingredients: z.array(ingredientInputSchema).max(MAX_INGREDIENT_COUNT),
  /** Portions eaten; 0.5 halves every amount. */
  portionCount: z.number().positive().max(20),
  /** Present for packaged food only. */
  label: foodLabelSchema.optional(),
});
export type Food = z.infer<typeof foodSchema>;
