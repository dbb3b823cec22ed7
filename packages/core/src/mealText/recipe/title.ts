import { findDish } from '../../dishes';
import { type FoodGroup, HIGH_FAT_PER_100G, matchIngredient, resolveIngredient } from '../../ingredients';
import { guessIngredient, isInClass, sumGrams } from '../component';
import { hasAmount } from './lineAmount';
import { type FoodLine, isMeasuredLine } from './foodLine';

/** "3 Ingredient Cookies" and "15-minute pasta" start with a number that is no amount. */
const NUMBERED_TITLE_PATTERN =
  /^\w{1,6}[ -](?:ingredients?|min(?:ute)?s?|hour|layer|pot|pan|bowl|tray|skillet|step|bean|cheese|spice)\b/i;
const INGREDIENT_CUE_PATTERN =
  /\b(?:to (?:taste|serve|dust|decorate|(?:deep |shallow )?fry)|as needed|optional|recipe follows|see|for (?:[a-z -]+ing|garnish|the pan))\b|^garnish/i;
const MIN_MAIN_INGREDIENT_SHARE = 0.2;
/** Groups of foods that a recipe produces. */
const PRODUCT_GROUPS: readonly FoodGroup[] = ['bakery', 'dish', 'drink', 'sauce', 'snack', 'sweet'];

/**
 * Tests whether the first line of a recipe is its title. Taking an ingredient for the title would drop its fat, so a
 * line that may be either is a title only if the other lines account for its food.
 */
export function isTitleLine(firstLine: FoodLine, otherLines: readonly FoodLine[], isEvidentRecipe: boolean): boolean {
  const { line, amount } = firstLine;
  if (!otherLines.some((other) => hasAmount(other.amount)) || INGREDIENT_CUE_PATTERN.test(line)) return false;
  if (hasAmount(amount) && (isMeasuredLine(firstLine) || !NUMBERED_TITLE_PATTERN.test(line))) return false;

  const { ingredient, foods } = matchIngredient(line);
  const dish = findDish(line);
  const isListed = (name: string): boolean => otherLines.some((other) => isInClass(other.amount.description, [name]));
  // Lean ingredients cannot make a fatty food, so "Pesto" above only pasta is one of them.
  const isFatty = (name: string): boolean => (guessIngredient(name)?.fatPer100g ?? 0) > HIGH_FAT_PER_100G;
  if (resolveIngredient(line) && isFatty(line) && !otherLines.some((other) => isFatty(other.amount.description)))
    return false;
  if (ingredient?.isExactMatch && !dish) {
    if (
      ingredient.group === 'fat' ||
      ingredient.group === 'seasoning' ||
      /pastry|crust|dough|tortilla/.test(ingredient.id)
    )
      return false;
    return (
      isListed(ingredient.id) ||
      (isEvidentRecipe &&
        (PRODUCT_GROUPS.includes(ingredient.group) || /\b(?:recipe|best|easy|homemade|how to)\b/i.test(line)))
    );
  }
  if (isEvidentRecipe)
    return !foods.every(({ group }) => group === 'seasoning' || group === 'fat') || foods.length === 0 || dish !== null;
  if (!dish) return foods.some(({ id }) => isListed(id));
  const minMainGrams = sumGrams(dish.ingredients) * MIN_MAIN_INGREDIENT_SHARE;
  return dish.ingredients.some(({ name, portionGrams }) => portionGrams >= minMainGrams && isListed(name));
}

/** Returns the first of `preambleLines` that reads like the name of a dish and not like a menu item or a sentence. */
export function findPageTitle(preambleLines: readonly string[]): string | undefined {
  const isDishName = (line: string): boolean =>
    /^\S+(?: \S+){1,9}$/.test(line) && !/[.!?]$/.test(line) && Boolean(guessIngredient(line) ?? findDish(line));
  return preambleLines.find(isDishName) ?? preambleLines[0];
}
