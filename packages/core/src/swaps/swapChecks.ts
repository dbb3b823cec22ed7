import { type Food, MAX_INGREDIENT_COUNT, type SuggestedSwap, type TriggerWeight } from '../schemas';
import { assessFood, type Assessment } from '../scoring';
import { applySwaps } from './applySwaps';
import { isAvoidedFood } from './isAvoidedFood';
import type { SwapTarget } from './swapTargets';

/** A swap that removes no trigger and no deduction must save this much fat, in grams and as a share. */
const MIN_SAVED_FAT_GRAMS = 1.5;
const MIN_SAVED_FAT_SHARE = 0.2;
/** Smaller savings are not worth a cook's attention. */
const MIN_NOTICEABLE_FAT_GRAMS = 0.5;

export type SwapContext = {
  food: Food;
  triggers: readonly TriggerWeight[];
  /** Names of the triggers, and of other foods that no swap may add. */
  avoidedNames: readonly string[];
};

function getFormulaScore(assessment: Assessment): number {
  return assessment.status === 'scored' ? assessment.formulaScore : 100;
}

/** Tests whether `swap` removes a trigger, a deduction or enough fat, and adds nothing that must be avoided. */
export function isSwapEffective(
  { food, triggers, avoidedNames }: SwapContext,
  target: SwapTarget,
  swap: SuggestedSwap,
): boolean {
  const replacements = 'replacements' in swap.change ? swap.change.replacements : [];
  if (replacements.some(({ name }) => avoidedNames.some((avoidedName) => isAvoidedFood(name, avoidedName))))
    return false;

  const { title, portionCount } = applySwaps(food, [swap]);
  const before = assessFood(
    target.indexes
      ? { title, portionCount, ingredients: target.indexes.map((index) => food.ingredients[index]!) }
      : food,
    triggers,
  );
  const after = assessFood({ title, portionCount, ingredients: replacements }, triggers);
  if (after.ingredients.some(({ matchedTriggers }) => matchedTriggers.length > 0)) return false;

  const fatGrams = target.fatGrams * portionCount;
  const savedGrams = after.ingredients.reduce((rest, ingredient) => rest - (ingredient.fatGrams ?? 0), fatGrams);
  if (target.triggerName !== undefined) return savedGrams > -MIN_SAVED_FAT_GRAMS || getFormulaScore(after) === 100;
  return (
    savedGrams >= Math.max(MIN_SAVED_FAT_GRAMS, MIN_SAVED_FAT_SHARE * fatGrams) ||
    (savedGrams >= MIN_NOTICEABLE_FAT_GRAMS && getFormulaScore(after) > getFormulaScore(before))
  );
}

/** Tests that `swap`, with each subset of `otherSwaps`, leaves a valid food that scores at least `minScore`. */
export function keepsMinScore(
  food: Food,
  triggers: readonly TriggerWeight[],
  minScore: number,
  swap: SuggestedSwap,
  otherSwaps: readonly SuggestedSwap[],
): boolean {
  for (let mask = 0; mask < 2 ** otherSwaps.length; mask++) {
    const swappedFood = applySwaps(food, [...otherSwaps.filter((_other, index) => mask & (1 << index)), swap]);
    const assessment = assessFood(swappedFood, triggers);
    if (swappedFood.ingredients.length > MAX_INGREDIENT_COUNT) return false;
    if (assessment.status !== 'scored' || assessment.score < minScore) return false;
  }
  return true;
}
