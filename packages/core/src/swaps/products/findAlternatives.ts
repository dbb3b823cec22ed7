import { resolveIngredient } from '../../ingredients';
import { tokenizeName } from '../../ingredients/tokenize';
import type { Food, Product, TriggerWeight } from '../../schemas';
import { assessFood, createFoodFromProduct } from '../../scoring';
import { listProductParts } from '../../scoring/product/productParts';
import { getMarket, isFatFigurePlausible } from './productTraits';
import { getFormKey, isConsistentWithKind } from './alternativeKind';
import { BROAD_KINDS } from './kindTables';
import { createIngredientVector, createNameVector, getCosine } from './similarity';

const MAX_ALTERNATIVE_COUNT = 3;
/** Candidates with the most similar names whose labels are parsed. */
const MAX_EXAMINED_COUNT = 120;
/** An alternative has at most this share of the fat, the US threshold for "reduced fat". */
const MAX_FAT_SHARE = 0.75;
const MIN_SAVED_FAT_PER_100G = 1.5;
const MIN_INGREDIENT_SIMILARITY = 0.55;
/** Least sum of the name's and the ingredients' similarity. */
const MIN_TOTAL_SIMILARITY = 1.05;
/** A product that is this much less similar than the best one is another variety. */
const MAX_SIMILARITY_GAP = 0.45;
/** Weights in the ranking, beside the similarities. */
const SAME_MARKET_WEIGHT = 1;
const SCORE_WEIGHT = 0.015;

export type AlternativeQuery = { food: Food; kind: string; barcode?: string; triggers: readonly TriggerWeight[] };

/** Selects from `candidates`, the products of `kind`, up to three that are like `food`, leaner and score higher. */
export function findAlternatives(
  { food, kind, barcode, triggers }: AlternativeQuery,
  candidates: readonly Product[],
): Product[] {
  const parts = listProductParts(food.title, food.ingredients);
  const original = assessFood({ ...food, ingredients: parts.map(({ input }) => input) }, triggers);
  if (original.status !== 'scored' || !original.label?.fatPer100g) return [];

  const { fatPer100g: originalFat, servingGrams } = original.label;
  const kindFood = resolveIngredient(kind);
  if (!kindFood || !isConsistentWithKind(kindFood, originalFat, parts)) return [];

  const ignoredWords = BROAD_KINDS.includes(kind) ? tokenizeName(kind) : [];
  const maxFat = Math.min(MAX_FAT_SHARE * originalFat, originalFat - MIN_SAVED_FAT_PER_100G);
  const formKey = getFormKey(food.title, kind);
  const nameVector = createNameVector(food.title, ignoredWords);
  const ingredientVector = createIngredientVector(parts);
  const market = barcode && getMarket(barcode);

  const examinedCandidates = candidates
    .filter((product) => (product.fatPer100g ?? Infinity) <= maxFat && product.barcode !== barcode)
    .filter(({ name }) => getFormKey(name, kind) === formKey)
    .map((product) => {
      const nameSimilarity = getCosine(nameVector, createNameVector(product.name, ignoredWords));
      return {
        product,
        nameSimilarity,
        rank: nameSimilarity + (getMarket(product.barcode) === market ? SAME_MARKET_WEIGHT : 0),
      };
    })
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_EXAMINED_COUNT);

  const matches = examinedCandidates.flatMap(({ product, nameSimilarity, rank }) => {
    const productFood = createFoodFromProduct(product);
    const productParts = listProductParts(product.name, productFood.ingredients);
    const similarity = getCosine(ingredientVector, createIngredientVector(productParts));
    if (similarity < Math.max(MIN_INGREDIENT_SIMILARITY, MIN_TOTAL_SIMILARITY - nameSimilarity)) return [];
    if (!isFatFigurePlausible(product.name, product.fatPer100g!, productParts, kindFood)) return [];
    if (!isConsistentWithKind(kindFood, product.fatPer100g!, productParts)) return [];

    const assessment = assessFood(productFood, triggers);
    // A smaller serving on the label must not be what makes a product look better.
    const sameAmount = assessFood(
      { ...productFood, portionCount: food.portionCount, label: { ...productFood.label!, servingGrams } },
      triggers,
    );
    if (assessment.status !== 'scored' || sameAmount.status !== 'scored' || assessment.isFatEstimated) return [];
    const hasTrigger = assessment.ingredients.some(({ matchedTriggers }) => matchedTriggers.length > 0);
    if (hasTrigger || Math.min(assessment.score, sameAmount.score) <= original.score) return [];
    return [
      { product, similarity: similarity + nameSimilarity, rank: rank + similarity + SCORE_WEIGHT * sameAmount.score },
    ];
  });

  matches.sort((first, second) => second.rank - first.rank);
  const rankedProducts = matches
    .filter(({ similarity }) => similarity >= matches[0]!.similarity - MAX_SIMILARITY_GAP)
    .map(({ product }) => product);
  const names = rankedProducts.map(({ name }) => name.toLowerCase());
  return rankedProducts
    .filter((_product, index) => names.indexOf(names[index]!) === index)
    .slice(0, MAX_ALTERNATIVE_COUNT);
}
