import type { ResolvedIngredient } from '../../ingredients';
import { resolveLabelIngredient } from '../../ingredients/label/parseLabel';
import { tokenizeName } from '../../ingredients/tokenize';
import type { IngredientInput } from '../../schemas';
import FAT_MODEL_WEIGHTS from './fatModelWeights.json';
import { findProductKind } from './productKind';

export type ProductPart = { input: IngredientInput; ingredient: ResolvedIngredient | null; sharePercent: number };

/** Fat per 100 g assumed for an unrecognized part of a product. */
export const UNRECOGNIZED_FAT_PER_100G = 10;
const MIXTURE_KNOTS = [0, 2, 4, 6, 8];
/** From this share, one ingredient determines the product's fat. */
const MIN_DOMINANT_SHARE_PERCENT = 95;
/** The fitted correction may lower the mixture's fat to this fraction at most. */
const MIN_MIXTURE_FRACTION = 0.25;

export function listProductParts(inputs: readonly IngredientInput[]): ProductPart[] {
  return inputs
    .filter(({ sharePercent }) => sharePercent !== undefined)
    .map((input) => ({ input, ingredient: resolveLabelIngredient(input.name), sharePercent: input.sharePercent! }));
}

export function sumSharePercent(parts: readonly ProductPart[]): number {
  return parts.reduce((total, { sharePercent }) => total + sharePercent, 0);
}

/** Returns the grams of fat that `part` adds to 100 g of the product, by the lexicon. */
export function getPartFat({ ingredient, sharePercent }: ProductPart): number {
  return ((ingredient?.fatPer100g ?? UNRECOGNIZED_FAT_PER_100G) * sharePercent) / 100;
}

/** Returns the fat per 100 g of a plain mixture of `parts`. */
export function getMixtureFat(parts: readonly ProductPart[]): number {
  return (100 * parts.reduce((total, part) => total + getPartFat(part), 0)) / (sumSharePercent(parts) || 1);
}

/** Returns the inputs of the linear model that corrects the square root of the mixture's fat. */
export function extractFatFeatures(productName: string, parts: readonly ProductPart[]): Map<string, number> {
  const features = new Map([['model:intercept', 1]]);
  const addFeature = (name: string, value: number): unknown => features.set(name, (features.get(name) ?? 0) + value);
  const mixtureRoot = Math.sqrt(getMixtureFat(parts));
  for (const knot of MIXTURE_KNOTS) if (mixtureRoot > knot) addFeature(`mixture:${knot}`, mixtureRoot - knot);

  for (const part of parts) {
    const { ingredient, sharePercent } = part;
    if (!ingredient) continue;
    features.set(`has:${ingredient.id}`, 0.3);
    addFeature(`share:${ingredient.id}`, Math.sqrt(sharePercent / 100));
    addFeature(`groupShare:${ingredient.group}`, (mixtureRoot * sharePercent) / 100);
    addFeature(`groupFat:${ingredient.group}`, getPartFat(part) / (mixtureRoot + 1));
  }
  const kind = findProductKind(productName);
  if (kind) {
    addFeature(`kind:${kind.id}`, 1);
    addFeature(`kindFat:${kind.group}`, Math.sqrt(kind.fatPer100g) - mixtureRoot);
  }
  for (const word of tokenizeName(productName)) if (word.length > 2) features.set(`word:${word}`, 0.7);
  return features;
}

/** Estimates fat per 100 g, without a safety margin. `scripts/fitFatModel.ts` fits the weights. */
export function estimateFatPer100g(productName: string, parts: readonly ProductPart[]): number {
  const weights: Partial<Record<string, number>> = FAT_MODEL_WEIGHTS;
  const mixtureFat = getMixtureFat(parts);
  let root = Math.sqrt(mixtureFat);
  extractFatFeatures(productName, parts).forEach((value, name) => (root += value * (weights[name] ?? 0)));
  const hasDominantPart = parts.some(({ sharePercent }) => sharePercent >= MIN_DOMINANT_SHARE_PERCENT);
  const minFat = mixtureFat * (hasDominantPart ? 0.9 : MIN_MIXTURE_FRACTION);
  return Math.min(100, Math.max(minFat, Math.max(0, root) ** 2));
}
