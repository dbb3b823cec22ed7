import { findDishByName } from '../../dishes';
import { resolveIngredient } from '../../ingredients';
import { type Component, guessIngredient, isInGroup, PROTEIN_GROUPS } from '../component';
import { hasUnknownWord } from '../vocabulary';
import { extractIngredientName } from './ingredientName';

/** Grams per serving of an ingredient that is only for looks or for the tin. */
const GARNISH_GRAMS = 3;
const GREASING_GRAMS = 0.7;
/** Shares of a usual portion that are assumed for a topping, and for one that is merely suggested. */
const TOPPING_PORTION_SHARE = 0.5;
const SUGGESTION_PORTION_SHARE = 0.25;
/** In a batch of cookies or slices, a topping weighs at most this share of one piece. */
const MAX_BATCH_TOPPING_SHARE = 0.05;
const MIN_BATCH_SERVING_COUNT = 8;
const SUGGESTION_PATTERN = /optional|if desired|to taste|toppings|\bserv(?:e|ing)\b/;

/** Lists the foods of a lower-case line without an amount, such as "to serve: sour cream, chives and lime". */
export function listUnmeasuredNames(line: string): string[] {
  const listText = line
    .replace(/^[^:]{1,40}: (?=.)/, (label) => (guessIngredient(label) ? `${label}, ` : ''))
    .replace(/^\((.*)\)$/, '$1');
  const mainText = listText.replace(/\([^()]{0,200}\)/g, ' ');
  const parts = guessIngredient(mainText)?.isExactMatch ? [] : mainText.split(/[,;]| and | & /);
  const names = parts.filter((part) => !/^ ?(?:or|for|to|such as|plus) /.test(part)).map(extractIngredientName);
  const foodNames = names.filter((name) => guessIngredient(name) !== null || hasUnknownWord(name));
  return foodNames.length > 1 ? foodNames : [extractIngredientName(listText) || line];
}

type RecipeSummary = {
  servingCount: number;
  servingGrams: number;
  /** Lexicon ids of the foods that have an amount. A second mention of one is an extra for the table. */
  measuredIds: ReadonlySet<string | undefined>;
};

/** Returns one serving of a food whose lower-case `line` gives no amount. */
export function listUnmeasuredComponents(
  { name, line, subheading }: { name: string; line: string; subheading: string },
  { servingCount, servingGrams, measuredIds }: RecipeSummary,
): readonly Component[] {
  const dish = resolveIngredient(name) ? null : findDishByName(name);
  if (dish) return dish.ingredients;

  const usualGrams = guessIngredient(name)?.portionGrams;
  const limitGrams = (maxGrams: number): Component[] => [
    { name, portionGrams: Math.min(usualGrams ?? Infinity, maxGrams) },
  ];
  if (/\bgreas(?:e|ing)\b|for (?:the )?(?:pan|tin|dish|bowl)\b|\bfew drops\b/.test(line))
    return limitGrams(GREASING_GRAMS);
  if (/\b(?:garnish|dust|sprinkl|decorat|brush)/.test(`${subheading} ${line}`)) return limitGrams(GARNISH_GRAMS);
  if (usualGrams === undefined) return [{ name }];

  const isSuggestion = SUGGESTION_PATTERN.test(line);
  const isMainFood = servingCount === 1 || isInGroup(name, [...PROTEIN_GROUPS, 'dish']);
  if (isMainFood && !isSuggestion) return limitGrams(usualGrams);
  const isPastry = /pastry|crust|dough/.test(name);
  const isExtra = SUGGESTION_PATTERN.test(subheading) || measuredIds.has(guessIngredient(name)?.id);
  const isOptional = isSuggestion || (isExtra && !isPastry && !isInGroup(name, ['bakery']));
  const toppingGrams = usualGrams * (isOptional ? SUGGESTION_PORTION_SHARE : TOPPING_PORTION_SHARE);
  const isBatchTopping = servingCount >= MIN_BATCH_SERVING_COUNT && servingGrams > 0 && !isPastry;
  return limitGrams(isBatchTopping ? Math.min(toppingGrams, servingGrams * MAX_BATCH_TOPPING_SHARE) : toppingGrams);
}
