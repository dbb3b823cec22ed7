import { matchIngredient } from '../matchIngredient';
import type { LabelNode } from './parseLabelTree';

/** The n-th item of a list weighs n to this power, relative to the first. */
const RANK_EXPONENT = -1.3;
const MAX_TRACE_PERCENT = 1;
/** Seasonings and additives rarely exceed this part of a list, and the items after them cannot either. */
const MAX_MINOR_FRACTION = 0.015;
const MAX_MINOR_PORTION_GRAMS = 3;
const SCALING_PASS_COUNT = 4;

function isMinorIngredient({ text }: LabelNode): boolean {
  const { ingredient } = matchIngredient(text);
  const isMinorGroup = ingredient?.group === 'additive' || ingredient?.group === 'seasoning';
  return (
    isMinorGroup &&
    ingredient.portionGrams <= MAX_MINOR_PORTION_GRAMS &&
    !/^(?:seasoning|sweetener)$/.test(ingredient.id)
  );
}

const sumValues = (values: readonly (number | undefined)[]): number =>
  values.reduce<number>((total, value) => total + (value ?? 0), 0);

/** Converts stated percentages to shares of the product. In brackets they may refer to the compound ingredient. */
function getStatedShares(nodes: readonly LabelNode[], totalPercent: number): (number | undefined)[] {
  const statedTotal = sumValues(nodes.map(({ percent }) => percent));
  const scale = statedTotal > totalPercent ? totalPercent / Math.max(100, statedTotal) : 1;
  return nodes.map(({ percent }) => percent && percent * scale);
}

/** Divides `totalPercent` among the items of one list, which a label gives in descending order of weight. */
export function estimateShares(nodes: readonly LabelNode[], totalPercent: number): number[] {
  const statedShares = getStatedShares(nodes, totalPercent);
  const minShares: number[] = [];
  for (let index = nodes.length - 1, minShare = 0; index >= 0; index--) {
    minShares[index] = minShare = statedShares[index] ?? minShare;
  }
  let maxShare = totalPercent;
  const maxShares = nodes.map((node, index) => {
    if (index > 0 && isMinorIngredient(node)) maxShare = Math.min(maxShare, totalPercent * MAX_MINOR_FRACTION);
    maxShare = statedShares[index] ?? maxShare;
    const limit = node.isTrace ? Math.min(maxShare, MAX_TRACE_PERCENT) : maxShare;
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
