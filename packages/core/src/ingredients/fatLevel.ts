import { type FatLevel, type IngredientInput, MAX_INGREDIENT_NAME_LENGTH } from '../schemas';
import { HIGH_FAT_PER_100G, LOW_FAT_PER_100G } from './fatContent';
import { resolveIngredient } from './matchIngredient';

/** Least fat, in grams, that an ingredient of each level adds to a portion. */
export const MIN_FAT_GRAMS_BY_LEVEL: Record<FatLevel, number> = { low: 0, medium: 1.5, high: 5 };

export function getFatLevelForAmount(fatGrams: number): FatLevel {
  if (fatGrams >= MIN_FAT_GRAMS_BY_LEVEL.high) return 'high';
  return fatGrams >= MIN_FAT_GRAMS_BY_LEVEL.medium ? 'medium' : 'low';
}

export function getFatLevelPer100g(fatPer100g: number): FatLevel {
  if (fatPer100g > HIGH_FAT_PER_100G) return 'high';
  return fatPer100g > LOW_FAT_PER_100G ? 'medium' : 'low';
}

export function getHigherFatLevel(first: FatLevel, second: FatLevel): FatLevel {
  return MIN_FAT_GRAMS_BY_LEVEL[first] >= MIN_FAT_GRAMS_BY_LEVEL[second] ? first : second;
}

/** Creates an ingredient whose fat level comes from the lexicon, and so follows later edits of its name and amount. */
export function createIngredientInput(name: string, portionGrams?: number): IngredientInput {
  const fatPer100g = resolveIngredient(name)?.fatPer100g ?? 0;
  const input = { name: name.trim().slice(0, MAX_INGREDIENT_NAME_LENGTH).trim(), isFatLevelDerived: true };
  return portionGrams === undefined
    ? { ...input, fatLevel: getFatLevelPer100g(fatPer100g) }
    : { ...input, fatLevel: getFatLevelForAmount((fatPer100g * portionGrams) / 100), portionGrams };
}
