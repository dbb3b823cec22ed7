import { matchIngredient } from '../matchIngredient';
import type { ResolvedIngredient } from '../types';
import type { LabelNode } from './parseLabelTree';

/** The n-th item of a list weighs n to this power, relative to the first. */
const RANK_EXPONENT = -1.3;
const MAX_TRACE_PERCENT = 1;
/** Seasonings and additives rarely exceed this part of a list, and the items after them cannot either. */
const MAX_MINOR_FRACTION = 0.015;
const MAX_MINOR_PORTION_GRAMS = 3;
/** Listed beside the food that they fortify or treat, and so no sign that the rest is minor. */
const UNORDERED_IDS = ['vitamin', 'preservative', 'mineral', 'culture', 'enzyme'];
const SCALING_PASS_COUNT = 4;

function isMinorIngredient({ id, group, portionGrams }: ResolvedIngredient): boolean {
  const isUsedInBulk = portionGrams > MAX_MINOR_PORTION_GRAMS || id === 'seasoning' || id === 'sweetener';
  return (group === 'additive' || group === 'seasoning') && !isUsedInBulk;
}

const sumValues = (values: readonly (number | undefined)[]): number =>
  values.reduce<number>((total, value) => total + (value ?? 0), 0);

/** Converts stated percentages to shares of the product. In brackets they may refer to the compound ingredient. */
function getStatedShares(nodes: readonly LabelNode[], totalPercent: number): (number | undefined)[] {
  // Far down a list, a large percentage is a claim ("cocoa 70%"), since each earlier item weighs more.
  const percents = nodes.map(({ percent }, index) => (percent && percent * index <= 100 ? percent : undefined));
  const statedTotal = sumValues(percents);
  const scale = statedTotal > totalPercent ? totalPercent / Math.max(100, statedTotal) : 1;
  return percents.map((percent) => percent && percent * scale);
}

/** Divides `totalPercent` among the items of one list, which a label gives in descending order of weight. */
export function estimateShares(nodes: readonly LabelNode[], totalPercent: number): number[] {
  const statedShares = getStatedShares(nodes, totalPercent);
  const minShares: number[] = [];
  for (let index = nodes.length - 1, minShare = 0; index >= 0; index--) {
    minShares[index] = minShare = statedShares[index] ?? minShare;
  }
  let maxShare = totalPercent;
  let isMinor = false;
  const maxShares = nodes.map((node, index) => {
    const { ingredient } = matchIngredient(node.text);
    // An unknown item is taken to be like the one before it.
    isMinor = index > 0 && (ingredient ? isMinorIngredient(ingredient) : isMinor);
    const ownLimit = Math.min(maxShare, isMinor ? totalPercent * MAX_MINOR_FRACTION : maxShare);
    if (ingredient && !UNORDERED_IDS.includes(ingredient.id)) maxShare = ownLimit;
    maxShare = statedShares[index] ?? maxShare;
    const limit = node.isTrace ? Math.min(ownLimit, MAX_TRACE_PERCENT) : ownLimit;
    // Items keep descending below a limit.
    if (maxShare < totalPercent) maxShare *= 0.85;
    return limit;
  });

  const weights = nodes.map((_, index) => (statedShares[index] === undefined ? (index + 1) ** RANK_EXPONENT : 0));
  const unstatedPercent = Math.max(0, totalPercent - sumValues(statedShares));
  let scale = unstatedPercent / (sumValues(weights) || 1);
  let shares = weights;
  for (let pass = 0; pass < SCALING_PASS_COUNT; pass++) {
    shares = weights.map(
      (weight, index) => weight && Math.min(maxShares[index]!, Math.max(minShares[index]!, weight * scale)),
    );
    scale *= unstatedPercent / (sumValues(shares) || 1);
  }
  const excessFactor = Math.min(1, unstatedPercent / (sumValues(shares) || 1));
  return shares.map((share, index) => statedShares[index] ?? share * excessFactor);
}
