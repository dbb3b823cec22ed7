import { HIGH_FAT_PER_100G, LOW_FAT_PER_100G, resolveIngredient, type ResolvedIngredient } from '../ingredients';
import { memoizeByText } from '../ingredients/memoize';
import { scanTermSpans } from '../ingredients/parseName';
import { tokenizeName } from '../ingredients/tokenize';
import { isInClasses } from './isInClasses';
import { BAKING_ROLES } from './roles';
import type { SwapRule } from './rule';
import type { SwapTarget } from './swapTargets';
import { SWAP_RULES } from './table';
import { ADDED_FAT_RULE, OMISSION_RULE, SMALLER_AMOUNT_RULE } from './table/fallbacks';

/** An imitation such as vegan butter takes the rules of the food that it imitates. */
const PLANT_BASED_PREFIX = 'plant-based ';

function isRuleForFood({ foods, groups, modifiers }: SwapRule, ingredient: ResolvedIngredient): boolean {
  const { group, modifierIds } = ingredient;
  return (
    (!foods || isInClasses(ingredient, foods)) &&
    (groups?.includes(group) ?? true) &&
    (modifiers?.some((modifier) => modifierIds.includes(modifier)) ?? true)
  );
}

const listRulesForFood = memoizeByText((canonicalName) => {
  const ingredient = resolveIngredient(canonicalName);
  return ingredient ? SWAP_RULES.filter((rule) => isRuleForFood(rule, ingredient)) : [];
});

function getRuleFoodName(name: string, ingredient: ResolvedIngredient): string {
  // The lexicon reads "nacho cheese" as nachos.
  const lastTerm = ingredient.group === 'dish' ? scanTermSpans(tokenizeName(name)).at(-1)?.term : undefined;
  const isCheese = lastTerm?.kind === 'food' && lastTerm.entry.id === 'cheese' && ingredient.componentIds.length === 0;
  return isCheese ? 'cheese' : ingredient.name.replace(PLANT_BASED_PREFIX, '');
}

/** Returns the table's rule for the target's food in its roles. */
export function findRule({ input, ingredient, roles, hasHiddenFat, triggerName }: SwapTarget): SwapRule | undefined {
  // In a dessert, a savory reading of a compound name is a misreading: "toffee chips".
  if (!ingredient || (ingredient.group === 'dish' && !ingredient.isExactMatch && roles.has('sweet'))) return undefined;
  const rule = listRulesForFood(getRuleFoodName(input.name, ingredient)).find(
    (candidate) =>
      (candidate.roles?.some((role) => roles.has(role)) ?? true) &&
      !candidate.excludedRoles?.some((role) => roles.has(role)),
  );
  if (rule && (rule.reason !== undefined || triggerName !== undefined || rule.options.length === 0)) return rule;
  const hasAddedFat = hasHiddenFat || ingredient.componentIds.length > 0;
  return hasAddedFat && isRuleForFood(ADDED_FAT_RULE, ingredient) ? ADDED_FAT_RULE : undefined;
}

/** Returns the rule for a target that has no substitute: use less of a rich food, or leave out a minor trigger. */
export function findFallbackRule(target: SwapTarget): SwapRule | undefined {
  const { ingredient, roles, grams, fatGrams, isFlagged, triggerName } = target;
  const isBaked = BAKING_ROLES.some((role) => roles.has(role));
  if (triggerName !== undefined) {
    const isStructural = (isBaked || roles.has('sweet') || roles.has('mixedCourses')) && ingredient?.group !== 'nut';
    return roles.has('minor') && !isStructural ? OMISSION_RULE : undefined;
  }
  // A bake does not work with half of its oats, cocoa or cake mix.
  const minFatPer100g = isBaked ? HIGH_FAT_PER_100G : 2 * LOW_FAT_PER_100G;
  const isRich =
    (100 * fatGrams) / grams > minFatPer100g && ingredient?.group !== 'grain' && ingredient?.group !== 'egg';
  return isFlagged && isRich ? SMALLER_AMOUNT_RULE : undefined;
}
