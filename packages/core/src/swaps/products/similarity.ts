import { type FoodGroup, matchIngredient } from '../../ingredients';
import { tokenizeName } from '../../ingredients/tokenize';
import type { ProductPart } from '../../scoring/product/productParts';

export type Vector = ReadonlyMap<string, number>;

/** A lower-fat product differs in these, so they say nothing about its kind. */
const IGNORED_GROUPS: readonly FoodGroup[] = ['fat', 'additive', 'drink'];
const MERGED_GROUPS: Partial<Record<FoodGroup, FoodGroup>> = { poultry: 'meat', cheese: 'dairy', bakery: 'grain' };
const FILLER_WORDS = ['and', 'with', 'the', 'style', 'original', 'classic', 'natural', 'organic', 'premium'];
const FOOD_WORD_WEIGHT = 2;

/** Returns the cosine of two vectors: 0 for nothing in common, 1 for the same direction. */
export function getCosine(first: Vector, second: Vector): number {
  let product = 0;
  first.forEach((value, key) => (product += value * (second.get(key) ?? 0)));
  return product && product / (Math.hypot(...first.values()) * Math.hypot(...second.values()));
}

export function createNameVector(name: string, ignoredWords: readonly string[]): Vector {
  const words = tokenizeName(name).filter(
    (word) => word.length > 2 && !FILLER_WORDS.includes(word) && !ignoredWords.includes(word),
  );
  return new Map(words.map((word) => [word, matchIngredient(word).ingredient ? FOOD_WORD_WEIGHT : 1]));
}

/** Describes what a product is made of, by the square roots of the shares of its foods and food groups. */
export function createIngredientVector(parts: readonly ProductPart[]): Vector {
  const shares = new Map<string, number>();
  for (const { ingredient, sharePercent } of parts) {
    if (!ingredient || IGNORED_GROUPS.includes(ingredient.group)) continue;
    const { id, parentIds, group } = ingredient;
    const classId = [id, ...parentIds].filter((other) => matchIngredient(other).ingredient?.group === group).pop();
    for (const key of [`food:${classId}`, `group:${MERGED_GROUPS[group] ?? group}`]) {
      shares.set(key, (shares.get(key) ?? 0) + sharePercent);
    }
  }
  return new Map([...shares].map(([key, share]) => [key, Math.sqrt(share)]));
}
