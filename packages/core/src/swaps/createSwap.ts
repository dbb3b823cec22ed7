import { createIngredientInput, resolveIngredient } from '../ingredients';
import { type IngredientInput, MAX_PORTION_GRAMS, type SuggestedSwap } from '../schemas';
import { roundToTenth } from '../scoring/measurement';
import { capitalizeFirstLetter } from '../text';
import { KEPT_AMOUNTS, PLAIN_FOOD, type SwapOption, type SwapRule } from './rule';
import type { SwapTarget } from './swapTargets';
import { formatAmountHint, formatTriggerReason, LOWER_FAT_REASON, OMISSION_LABEL } from './table/fallbacks';

/** Even lean meat is high in fat in a larger portion. */
const MAX_MEAT_GRAMS = KEPT_AMOUNTS.piece.grams;

function limitGrams(grams: number): number {
  return Math.min(MAX_PORTION_GRAMS, Math.max(0.1, roundToTenth(grams)));
}

function createKeptPart({ input, grams, hasHiddenFat }: SwapTarget, keep: keyof typeof KEPT_AMOUNTS): IngredientInput {
  const amount = KEPT_AMOUNTS[keep];
  const portionGrams = limitGrams('share' in amount ? grams * amount.share : Math.min(grams, amount.grams));
  // Fat that the name does not show is still there in a smaller amount.
  return hasHiddenFat
    ? { name: input.name, fatLevel: input.fatLevel, portionGrams }
    : createIngredientInput(input.name, portionGrams);
}

function isOversizedMeat([name, grams]: readonly [string, number]): boolean {
  const group = resolveIngredient(name)?.group;
  return grams > MAX_MEAT_GRAMS && (group === 'meat' || group === 'poultry');
}

function formatLabel({ keep, method }: SwapOption, substituteNames: readonly string[]): string {
  const parts = [keep && KEPT_AMOUNTS[keep].label, substituteNames.join(' and ')].filter(Boolean);
  return capitalizeFirstLetter(method ?? (parts.join(', plus ') || OMISSION_LABEL));
}

function getReason({ triggerName }: SwapTarget, { reason, options }: SwapRule, option: SwapOption): string {
  if (triggerName !== undefined) return formatTriggerReason(triggerName);
  // A rule's reason may name the substitute of its first option.
  return option.reason ?? (option === options[0] ? reason : undefined) ?? LOWER_FAT_REASON;
}

/** Turns an option into a swap for `target`; null if it names the target's own food, or cannot replace a package. */
export function createSwap(target: SwapTarget, rule: SwapRule, option: SwapOption): SuggestedSwap | null {
  const { indexes, input, ingredient, grams } = target;
  const isOtherFood = ({ keep, method, use }: SwapOption): boolean => use !== undefined && !keep && !method;
  if (indexes === null && !(isOtherFood(option) && isOtherFood(rule.options[0]!))) return null;

  const amounts = [
    ...Object.entries(option.use ?? {}).map(
      ([name, ratio]) => [name.replace(PLAIN_FOOD, ingredient?.id ?? ''), grams * ratio] as const,
    ),
    ...Object.entries(option.add ?? {}),
  ];
  const substitutes = amounts.map((amount) =>
    createIngredientInput(amount[0], isOversizedMeat(amount) ? MAX_MEAT_GRAMS : limitGrams(amount[1])),
  );
  const isUnchanged = ({ name }: IngredientInput): boolean => {
    const substitute = resolveIngredient(name);
    return substitute?.id === ingredient?.id && substitute!.fatPer100g >= ingredient!.fatPer100g;
  };
  if (ingredient && !target.hasHiddenFat && substitutes.length > 0 && substitutes.every(isUnchanged)) return null;

  const replacements = option.keep ? [createKeptPart(target, option.keep), ...substitutes] : substitutes;
  return {
    from: input.name,
    to: formatLabel(
      option,
      substitutes.map(({ name }) => name),
    ),
    reason: getReason(target, rule, option),
    hint: amounts.some(isOversizedMeat) ? `${option.hint} ${formatAmountHint(MAX_MEAT_GRAMS)}` : option.hint,
    ...(rule.orderingHint !== undefined && indexes !== null && { orderingHint: rule.orderingHint }),
    change: indexes === null ? { kind: 'product', replacements } : { kind: 'ingredient', indexes, replacements },
  };
}
