import { LOW_FAT_PER_100G } from '../../ingredients';
import { tokenizeName } from '../../ingredients/tokenize';
import FAT_MODEL_WEIGHTS from './fatModelWeights.json';
import { findProductKind } from './productKind';
import { findMainFatSourceIndex, getMixtureFat, getPartFat, type ProductPart } from './productParts';

const LOW_FAT_CLAIM_PATTERN = /\b(?:(?:non|low|no)[- ]?fat|fat[- ]free|skim|[0-2]%)/i;
const MIXTURE_KNOTS = [0, 2, 4, 6, 8];
/** From this share, one ingredient determines the product's fat. */
const MIN_DOMINANT_SHARE_PERCENT = 95;
/** The estimate for a product of one ingredient exceeds the lexicon's figure by this factor at most. */
const MAX_PLAIN_FOOD_FACTOR = 1.2;
/** The fitted correction may lower the mixture's fat to this fraction at most. */
const MIN_MIXTURE_FRACTION = 0.15;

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
  const weighedParts = parts.filter(({ sharePercent }) => sharePercent > 0);
  const [first, second] = weighedParts;
  const sourceIndex = findMainFatSourceIndex(weighedParts);
  const [source, nextPart] = weighedParts.slice(sourceIndex);
  addFeature(`sourceRank:${source?.ingredient?.group}+${Math.min(sourceIndex, 6)}`, mixtureRoot / 3);
  addFeature(`firstAndSource:${first?.ingredient?.id}+${source?.ingredient?.group}`, mixtureRoot / 3);
  addFeature(`afterSource:${source?.ingredient?.group}+${nextPart?.ingredient?.group}`, mixtureRoot / 3);
  if (parts.some(({ ingredient }) => ingredient?.id === 'water')) addFeature('model:hasWater', mixtureRoot / 3);
  if (first?.ingredient) addFeature(`first:${first.ingredient.id}`, mixtureRoot / 3);
  addFeature(`firstGroups:${first?.ingredient?.group}+${second?.ingredient?.group}`, mixtureRoot / 3);
  addFeature(`firstPair:${first?.ingredient?.id}+${second?.ingredient?.id}`, mixtureRoot / 3);
  const kind = findProductKind(productName);
  if (kind) {
    addFeature(`kindAndFirst:${kind.group}+${first?.ingredient?.id}`, 1);
    addFeature(`kind:${kind.id}`, 1);
    addFeature(`kindGap:${kind.id}`, (Math.sqrt(kind.fatPer100g) - mixtureRoot) / 2);
    addFeature(`kindFat:${kind.group}`, Math.sqrt(kind.fatPer100g) - mixtureRoot);
  }
  if (LOW_FAT_CLAIM_PATTERN.test(productName)) addFeature('model:lowFatClaim', mixtureRoot);
  for (const word of tokenizeName(productName)) {
    if (word.length > 2) features.set(`word:${word}`, 0.7).set(`wordScale:${word}`, mixtureRoot / 6);
  }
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
  // Salt marks a food that may be concentrated: butter from cream, cheese from milk.
  const isPlainFood =
    dominantPart !== undefined && parts.every(({ ingredient }) => ingredient && ingredient.id !== 'salt');
  const maxFat = isPlainFood
    ? Math.max(mixtureFat, findProductKind(productName)?.fatPer100g ?? 0) * MAX_PLAIN_FOOD_FACTOR
    : 100;
  // A low-fat claim bounds plain milk and yogurt; it may not cover a topping.
  const isLowFatDairy =
    LOW_FAT_CLAIM_PATTERN.test(productName) &&
    /^(?:milk|(?:greek )?yogurt|kefir)$/.test(findProductKind(productName)?.id ?? '') &&
    !/ with /i.test(productName);
  return Math.min(isLowFatDairy ? LOW_FAT_PER_100G : 100, maxFat, Math.max(minFat, Math.max(0, root) ** 2));
}
