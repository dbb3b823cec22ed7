import type { ResolvedIngredient } from '../types';
import type { LabelItem } from './splitLabelItems';

/** The n-th item of a list weighs n to this power, relative to the first. */
const RANK_EXPONENT = -1.4;
const MAX_TRACE_PERCENT = 1;
/** Seasonings and additives rarely exceed this part of a list, and the items after them cannot either. */
const MAX_MINOR_FRACTION = 0.015;
const MAX_MINOR_PORTION_GRAMS = 3;
/** Factor by which an upper limit falls from one item to the next. */
const LIMIT_DECAY = 0.85;
/** Listed beside the food that they fortify or treat, and so no sign that the rest is minor. */
const UNORDERED_IDS = ['vitamin', 'preservative', 'mineral', 'culture', 'enzyme'];
const LIQUID_OIL_IDS = ['sunflower oil', 'vegetable oil', 'canola oil', 'safflower oil'];
const MAX_SCALING_PASS_COUNT = 4;
const SCALING_TOLERANCE = 0.002;

const rankWeights: number[] = [];

type UnstatedShare = { index: number; weight: number; min: number; max: number };

function isMinorIngredient({ id, group, portionGrams }: ResolvedIngredient): boolean {
  if (group !== 'additive' && group !== 'seasoning') return false;
  return portionGrams <= MAX_MINOR_PORTION_GRAMS && id !== 'seasoning' && id !== 'sweetener';
}

/** Dried fruit, cooked rice and oat drinks have only a little oil: "water, oats, rapeseed oil". */
function isMinorOil(items: readonly LabelItem[], index: number): boolean {
  if (index > 2 || !LIQUID_OIL_IDS.includes(items[index]!.food.ingredient!.id)) return false;
  const precedingIds = items
    .slice(0, index)
    .map(({ food }) => food.ingredient?.id ?? '')
    .sort()
    .join('+');
  return /^(?:(?:apple juice\+)?(?:\w+berry|cherry|raisin|prune)(?:\+sugar)?|(?:oats|rice|brown rice)\+water|oat milk)$/.test(
    precedingIds,
  );
}

/** Converts stated percentages to shares of the product, 0 where none is stated. */
function getStatedShares(items: readonly LabelItem[], totalPercent: number): number[] {
  let statedTotal = 0;
  const percents = items.map(({ percent }, index) => {
    // Far down a list, a large percentage is a claim ("cocoa 70%"), since each earlier item weighs more.
    if (percent === undefined || percent * index > 100) return 0;
    statedTotal += percent;
    return percent;
  });
  // Percentages that exceed their compound ingredient are parts of it, and not of the product.
  return statedTotal > totalPercent
    ? percents.map((percent) => (percent * totalPercent) / Math.max(100, statedTotal))
    : percents;
}

/** Bounds each unstated share by the shares before and after it. */
function listUnstatedShares(
  items: readonly LabelItem[],
  statedShares: readonly number[],
  totalPercent: number,
): UnstatedShare[] {
  const unstatedShares: UnstatedShare[] = [];
  let boundedCount = 0;
  let limit = totalPercent;
  let isMinor = false;
  items.forEach(({ food: { ingredient }, isTrace }, index) => {
    // An unknown item is taken to be like the one before it.
    if (ingredient)
      isMinor = index > 0 && (ingredient.group === 'fat' ? isMinorOil(items, index) : isMinorIngredient(ingredient));
    if (statedShares[index]! > 0) {
      limit = statedShares[index]!;
      while (boundedCount < unstatedShares.length) unstatedShares[boundedCount++]!.min = limit;
    } else {
      const max = isMinor ? Math.min(limit, totalPercent * MAX_MINOR_FRACTION) : limit;
      if (max < limit && ingredient && !UNORDERED_IDS.includes(ingredient.id)) limit = max;
      unstatedShares.push({
        index,
        weight: (rankWeights[index] ??= (index + 1) ** RANK_EXPONENT),
        min: 0,
        max: isTrace ? Math.min(max, MAX_TRACE_PERCENT) : max,
      });
    }
    if (limit < totalPercent) limit *= LIMIT_DECAY;
  });
  return unstatedShares;
}

/** Writes the unstated `shares`: their weights, scaled to sum to `unstatedPercent` as far as their bounds allow. */
function fillShares(shares: number[], unstatedShares: readonly UnstatedShare[], unstatedPercent: number): void {
  let scale = unstatedPercent / unstatedShares.reduce((total, { weight }) => total + weight, 0);
  let total = 0;
  for (let pass = 0; pass < MAX_SCALING_PASS_COUNT; pass++) {
    let boundedTotal = 0;
    let scaledTotal = 0;
    for (let position = 0; position < unstatedShares.length; position++) {
      const { index, weight, min, max } = unstatedShares[position]!;
      const share = weight * scale;
      if (share > max) boundedTotal += shares[index] = max;
      else if (share < min) boundedTotal += shares[index] = Math.min(min, max);
      else scaledTotal += shares[index] = share;
    }
    total = boundedTotal + scaledTotal;
    if (Math.abs(total - unstatedPercent) <= unstatedPercent * SCALING_TOLERANCE) break;
    const canAbsorbRest = scaledTotal > 0 && boundedTotal < unstatedPercent;
    scale *= canAbsorbRest ? (unstatedPercent - boundedTotal) / scaledTotal : unstatedPercent / (total || 1);
  }
  if (total > unstatedPercent * (1 + SCALING_TOLERANCE)) {
    unstatedShares.forEach(({ index }) => (shares[index]! *= unstatedPercent / total));
  }
}

/** Divides `totalPercent` among the items of one list, which a label gives in descending order of weight. */
export function estimateShares(items: readonly LabelItem[], totalPercent: number): number[] {
  const shares = getStatedShares(items, totalPercent);
  const statedPercent = shares.reduce((total, share) => total + share, 0);
  fillShares(shares, listUnstatedShares(items, shares, totalPercent), Math.max(0, totalPercent - statedPercent));
  return shares;
}
