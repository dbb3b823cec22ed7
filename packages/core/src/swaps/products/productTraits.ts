import { HIGH_FAT_PER_100G, resolveIngredient, type ResolvedIngredient } from '../../ingredients';
import { estimateFatPer100g } from '../../scoring/product/estimateFat';
import { type ProductPart, sumSharePercent } from '../../scoring/product/productParts';
import { isInClasses } from '../isInClasses';
import { STANDARDIZED_FOODS } from './kindTables';

const LOWER_FAT_CLAIM_PATTERN =
  /\b(?:light(?:er)?|lite|lean|baked|popped|skinny|skim(?:med)?|(?:low|lower|reduced|less|half|non|no)[- ]?fat|fat[- ]?free|turkey|canadian|neufchatel|pops)\b/i;
const FAT_FREE_CLAIM_PATTERN = /\b(?:skim(?:med)?|(?:non|no)[- ]?fat|fat[- ]?free)\b|\b0 ?%/i;

/** Without a lower-fat claim, a figure below these shares of the estimate or of the kind's usual fat is an error. */
const MIN_SHARE_OF_ESTIMATE = 0.62;
const MIN_SHARE_OF_USUAL_FAT = 0.5;
/** With a claim, the square root of the figure may lie this far below that of the estimate. */
const MAX_CLAIMED_ROOT_SHORTFALL = 2;
/** A product has at least this share of the fat that its pure fats are estimated to add. */
const MIN_SHARE_OF_PURE_FAT = 0.25;
const TOLERANCE_PER_100G = 0.5;
const MIN_RECOGNIZED_SHARE = 0.9;

export function hasLowerFatClaim(name: string): boolean {
  return LOWER_FAT_CLAIM_PATTERN.test(name);
}

/** Returns the region of the GS1 organization that issued `barcode`, which suggests where a product is sold. */
export function getMarket(barcode: string): string {
  // An EAN-8 code is stored with five leading zeros.
  const digits = barcode.replace(/^0{5}/, '');
  if (/^(?:0|1[0-3]|75[45])/.test(digits)) return 'northAmerica';
  if (/^(?:50|539)/.test(digits)) return 'britainAndIreland';
  return /^9[34]/.test(digits) ? 'australasia' : 'other';
}

/** Returns the highest fat per 100 g at which a product can be a lower-fat one of `kind`. */
export function getMaxAlternativeFat(kind: string): number {
  return Math.max(HIGH_FAT_PER_100G, 0.8 * (resolveIngredient(kind)?.fatPer100g ?? 0));
}

/** Tests a low fat figure against the ingredients. A catalog's lowest figures are mostly per-serving values or typos. */
export function isFatFigurePlausible(
  name: string,
  fatPer100g: number,
  parts: readonly ProductPart[],
  kind: ResolvedIngredient,
): boolean {
  const recognizedPercent = sumSharePercent(parts.filter(({ ingredient }) => ingredient));
  if (recognizedPercent === 0 || recognizedPercent < MIN_RECOGNIZED_SHARE * sumSharePercent(parts)) return false;

  const maxFat = fatPer100g + TOLERANCE_PER_100G;
  const pureFatPercent = sumSharePercent(parts.filter(({ ingredient }) => ingredient?.group === 'fat'));
  if (maxFat < MIN_SHARE_OF_PURE_FAT * pureFatPercent) return false;

  // Zero is also what gets entered when the figure is missing.
  if (fatPer100g === 0 && !FAT_FREE_CLAIM_PATTERN.test(name)) return false;

  const estimate = estimateFatPer100g(name, parts);
  if (hasLowerFatClaim(name)) return Math.sqrt(estimate) - Math.sqrt(maxFat) <= MAX_CLAIMED_ROOT_SHORTFALL;
  if (isInClasses(kind, STANDARDIZED_FOODS)) return false;
  return maxFat >= Math.max(MIN_SHARE_OF_ESTIMATE * estimate, MIN_SHARE_OF_USUAL_FAT * kind.fatPer100g);
}
