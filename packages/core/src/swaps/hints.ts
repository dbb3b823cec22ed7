import { matchesTrigger, resolveIngredient } from '../ingredients';
import { scanTermSpans } from '../ingredients/parseName';
import { tokenizeName } from '../ingredients/tokenize';
import type { SuggestedSwap } from '../schemas';
import { isAvoidedFood } from './isAvoidedFood';
import type { SwapContext } from './swapChecks';

/** Foods that a written recipe lists, and a photo or a dish name does not. */
const RECIPE_INDICATOR_IDS = ['salt', 'black pepper', 'baking powder', 'baking soda', 'vanilla'];
/** A clause that names a food in order to advise against it. */
const NEGATED_CLAUSE_PATTERN = /\b(?:no|not|without|rather than|in place of) [^,.]*/gi;

/** Drops the sentences of `text` that recommend an avoided food. They may name the food that the swap replaces. */
function removeAvoidedAdvice(text: string | undefined, from: string, avoidedNames: readonly string[]): string {
  const isAvoided = (id: string): boolean =>
    !matchesTrigger(from, id) && avoidedNames.some((name) => isAvoidedFood(id, name));
  const isAllowed = (sentence: string): boolean =>
    !scanTermSpans(tokenizeName(sentence.replace(NEGATED_CLAUSE_PATTERN, ''))).some(
      ({ term }) => term.kind === 'food' && isAvoided(term.entry.id),
    );
  return (text?.match(/[^.]+\.*/g) ?? []).filter(isAllowed).join('').trim();
}

/** Fits the hints to the user. Each ordering hint is kept once, and none for a recipe that the user will cook. */
export function pruneHints({ food, avoidedNames }: SwapContext, swaps: readonly SuggestedSwap[]): SuggestedSwap[] {
  const isRecipe = food.ingredients.some(({ name }) =>
    RECIPE_INDICATOR_IDS.includes(resolveIngredient(name)?.id ?? ''),
  );
  return swaps.map(({ hint: fullHint, orderingHint: fullOrderingHint, ...swap }, index) => {
    const isRepeated = swaps.findIndex((other) => other.orderingHint === fullOrderingHint) < index;
    const hint = removeAvoidedAdvice(fullHint, swap.from, avoidedNames);
    const orderingHint = isRecipe || isRepeated ? '' : removeAvoidedAdvice(fullOrderingHint, swap.from, avoidedNames);
    return { ...swap, ...(hint && { hint }), ...(orderingHint && { orderingHint }) };
  });
}
