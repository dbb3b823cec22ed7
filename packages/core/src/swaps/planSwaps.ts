import { resolveIngredient } from '../ingredients';
import { matchesDishTrigger } from '../ingredients/triggerMatching';
import type { Food, SuggestedSwap, TriggerWeight } from '../schemas';
import { assessFood, type Assessment, FAT_SAFETY_FACTOR, RISKY_FAT_GRAMS } from '../scoring';
import { applySwaps } from './applySwaps';
import { createSwap } from './createSwap';
import { listExcludedFoods } from './diet';
import { findFallbackRule, findRule } from './findRule';
import { pruneHints } from './hints';
import type { SwapRule } from './rule';
import { isSwapEffective, keepsMinScore, type SwapContext } from './swapChecks';
import { listSwapTargets, type SwapTarget } from './swapTargets';
import { PORTION_SWAPS } from './table/fallbacks';

const MAX_SWAP_COUNT = 10;
const MAX_TARGET_COUNT = 20;
/** Every subset of the swaps is scored, so the cost, counted in trigger comparisons, doubles with each swap. */
const MAX_TOTAL_COST = 600_000;
const INGREDIENT_COST = 10;
/** An ingredient that is not flagged gets its rule's first option from this much fat per portion. */
const MIN_UNFLAGGED_FAT_GRAMS = 2.5;

/** A substitute from outside the table, for the same weight of the ingredient named `from`. */
export type SwapProposal = { from: string; to: string; reason: string; hint: string };

export type SwapPlan = {
  /** Empty if the swaps together do not raise the score. No subset of them lowers it. */
  swaps: SuggestedSwap[];
  /** Flagged ingredients for which neither the table nor a proposal has a substitute. */
  unmatchedNames: string[];
};

function createProposalRules({ input }: SwapTarget, proposals: readonly SwapProposal[]): SwapRule[] {
  return proposals
    .filter(({ from, to }) => from === input.name && resolveIngredient(to)?.isExactMatch)
    .map(({ to, reason, hint }) => ({ reason, options: [{ use: { [to]: 1 }, hint }] }));
}

function hasRiskyFat(assessment: Assessment): boolean {
  return assessment.status === 'scored' && (assessment.fatGrams ?? 0) * FAT_SAFETY_FACTOR > RISKY_FAT_GRAMS;
}

/** Suggests swaps for `food`: from the table, then from `proposals`, then smaller amounts. See docs/swaps.md. */
export function planSwaps(
  food: Food,
  triggers: readonly TriggerWeight[],
  proposals: readonly SwapProposal[] = [],
): SwapPlan {
  const original = assessFood(food, triggers);
  if (original.status !== 'scored') return { swaps: [], unmatchedNames: [] };

  // A trigger such as "curry" matches the title, which no swap of an ingredient changes.
  const context: SwapContext = {
    food,
    triggers: triggers.filter(({ name }) => food.label !== undefined || !matchesDishTrigger(food.title, name)),
    avoidedNames: [...triggers.map(({ name }) => name), ...listExcludedFoods(food)],
  };
  const presentTriggers = triggers.filter((trigger) =>
    original.ingredients.some(({ matchedTriggers }) => matchedTriggers.includes(trigger)),
  );
  const swaps: SuggestedSwap[] = [];
  const unmatchedNames: string[] = [];
  const keepsOriginalScore = (swap: SuggestedSwap): boolean =>
    keepsMinScore(food, presentTriggers, original.score, swap, swaps);

  function addSwap(target: SwapTarget, rule: SwapRule | undefined): boolean {
    for (const option of rule?.options.slice(0, target.isFlagged ? undefined : 1) ?? []) {
      const swap = createSwap(target, rule!, option);
      if (!swap || !isSwapEffective(context, target, swap) || !keepsOriginalScore(swap)) continue;
      swaps.push(swap);
      return true;
    }
    return false;
  }

  const assessmentCost = food.ingredients.length * (INGREDIENT_COST + presentTriggers.length);
  const maxSwapCount = Math.min(MAX_SWAP_COUNT, Math.floor(Math.log2(MAX_TOTAL_COST / assessmentCost)));
  const targets = listSwapTargets(food, context.triggers).filter(
    ({ isFlagged, fatGrams }) => isFlagged || fatGrams >= MIN_UNFLAGGED_FAT_GRAMS,
  );
  for (const target of targets.slice(0, MAX_TARGET_COUNT)) {
    if (swaps.length >= maxSwapCount) break;
    if (addSwap(target, findRule(target)) || target.indexes === null || !target.isFlagged) continue;
    if (createProposalRules(target, proposals).some((rule) => addSwap(target, rule))) continue;
    unmatchedNames.push(target.input.name);
    addSwap(target, findFallbackRule(target));
  }

  const assessWith = (...extraSwaps: SuggestedSwap[]): Assessment =>
    assessFood(applySwaps(food, [...swaps, ...extraSwaps]), triggers);
  if (!food.label && hasRiskyFat(assessWith())) {
    const portionSwap = PORTION_SWAPS.find((swap) => !hasRiskyFat(assessWith(swap))) ?? PORTION_SWAPS.at(-1)!;
    if (keepsOriginalScore(portionSwap)) swaps.push(portionSwap);
  }
  const result = assessWith();
  const isImproved = result.status === 'scored' && result.score > original.score;
  return { swaps: isImproved ? pruneHints(context, swaps) : [], unmatchedNames };
}
