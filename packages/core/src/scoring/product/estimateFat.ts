import type { ResolvedIngredient } from '../../ingredients';
import { resolveLabelIngredient } from '../../ingredients/label/parseLabel';
import { tokenizeName } from '../../ingredients/tokenize';
import type { IngredientInput } from '../../schemas';
import FAT_MODEL_WEIGHTS from './fatModelWeights.json';
import { findProductKind } from './productKind';

export type ProductPart = { input: IngredientInput; ingredient: ResolvedIngredient | null; sharePercent: number };

/** Fat per 100 g assumed for an unrecognized part of a product. */
export const UNRECOGNIZED_FAT_PER_100G = 10;
const LOW_FAT_CLAIM_PATTERN = /\b(?:(?:non|low|no)[- ]?fat|fat[- ]free|skim|[0-2]%)/i;
const MIXTURE_KNOTS = [0, 2, 4, 6, 8];
/** From this share, one ingredient determines the product's fat. */
const MIN_DOMINANT_SHARE_PERCENT = 95;
/** The fitted correction may lower the mixture's fat to this fraction at most. */
const MIN_MIXTURE_FRACTION = 0.15;

/** The pork of a product named "Ham" is ham, and the milk of one named "Cheddar" is cheddar. */
function isMadeInto(ingredient: ResolvedIngredient, kind: ResolvedIngredient): boolean {
  if (kind.group === 'cheese')
    return ingredient.fatPer100g > 1 && [ingredient.id, ...ingredient.parentIds].includes('milk');
  return kind.group === 'meat' && ingredient.modifierIds.length === 0 && kind.parentIds.includes(ingredient.id);
}

export function listProductParts(productName: string, inputs: readonly IngredientInput[]): ProductPart[] {
  const namedKind = findProductKind(productName);
  const isCheese =
    namedKind?.group !== 'cheese' && inputs.slice(1, 4).some(({ name }) => /rennet|cheese culture/i.test(name));
  const kind = isCheese && namedKind?.group !== 'dairy' ? resolveLabelIngredient('cheese') : namedKind;
  return inputs
    .filter(({ sharePercent }) => sharePercent !== undefined)
    .map((input, index) => {
      const ingredient = resolveLabelIngredient(input.name);
      const isKind = index === 0 && ingredient && kind && isMadeInto(ingredient, kind);
      return { input, ingredient: isKind ? kind : ingredient, sharePercent: input.sharePercent! };
    });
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
  const [first, second] = parts.filter(({ sharePercent }) => sharePercent > 0);
  if (first?.ingredient) addFeature(`first:${first.ingredient.id}`, mixtureRoot / 3);
  addFeature(`firstGroups:${first?.ingredient?.group}+${second?.ingredient?.group}`, mixtureRoot / 3);
  const kind = findProductKind(productName);
  if (kind) {
    addFeature(`kind:${kind.id}`, 1);
    addFeature(`kindGap:${kind.id}`, (Math.sqrt(kind.fatPer100g) - mixtureRoot) / 2);
    addFeature(`kindFat:${kind.group}`, Math.sqrt(kind.fatPer100g) - mixtureRoot);
  }
  if (LOW_FAT_CLAIM_PATTERN.test(productName)) addFeature('model:lowFatClaim', mixtureRoot);
  for (const word of tokenizeName(productName)) if (word.length > 2) features.set(`word:${word}`, 0.7);
  return features;
}

/** Estimates fat per 100 g, without a safety margin. `scripts/fitFatModel.ts` fits the weights. */
export function estimateFatPer100g(productName: string, parts: readonly ProductPart[]): number {
  const weights: Partial<Record<string, number>> = FAT_MODEL_WEIGHTS;
  const mixtureFat = getMixtureFat(parts);
  let root = Math.sqrt(mixtureFat);
  extractFatFeatures(productName, parts).forEach((value, name) => (root += value * (weights[name] ?? 0)));
  const dominantPart = parts.find(({ sharePercent }) => sharePercent >= MIN_DOMINANT_SHARE_PERCENT);
  const minFat = Math.max(mixtureFat * MIN_MIXTURE_FRACTION, dominantPart ? getPartFat(dominantPart) : 0);
  return Math.min(100, Math.max(minFat, Math.max(0, root) ** 2));
}
