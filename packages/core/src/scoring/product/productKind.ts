import type { FoodGroup, ResolvedIngredient } from '../../ingredients';
import { matchBaseName } from '../../ingredients/matchIngredient';
import { memoizeByText } from '../../ingredients/memoize';

/** In a product name, a made food outranks a raw one, which is often only its flavor. */
const KIND_RANK_BY_GROUP: Partial<Record<FoodGroup, number>> = {
  dish: 4,
  snack: 4,
  bakery: 3,
  dairy: 2,
  drink: 2,
  sauce: 2,
  sweet: 2,
  cheese: 1,
  fat: 1,
  meat: 1,
  poultry: 1,
  fish: 1,
  nut: 0.75,
};
/** Kinds that take the name of another made food as their flavor: "Ice Cream, Cookie Dough". */
const FLAVORED_KIND_PATTERN =
  /ice cream$|yogurt|cereal|dressing|chips|soup|^tea$|seasoning|creamer|candy|spray|baked beans|granola|^stock$/;

/** Made foods that a name mentions as a flavor more often than as the product. */
const FLAVOR_IDS = [
  'maple syrup',
  'honey',
  'sugar',
  'brown sugar',
  'vinegar',
  'water',
  'wine',
  'beer',
  'spirits',
  'cocoa',
];

export function getKindRank({ id, group }: ResolvedIngredient): number {
  if (FLAVOR_IDS.includes(id)) return 0.5;
  return FLAVORED_KIND_PATTERN.test(id) ? 5 : (KIND_RANK_BY_GROUP[group] ?? 0);
}

/** Finds what a product is from a name such as "Brand, Potato Chips, Sour Cream & Onion". */
export const findProductKind = memoizeByText((productName): ResolvedIngredient | null => {
  let kind: ResolvedIngredient | null = null;
  for (const phrase of productName.toLowerCase().split(/[,(:]| - /)) {
    const subject = phrase.replace(/ (?:with|in) .*/, '').trim();
    const isSpray = subject.includes('spray') && /oil|cooking|stick/i.test(productName);
    const { ingredient } = matchBaseName(isSpray ? 'cooking spray' : subject);
    // The head of "cheese & onion crisps" follows the conjunction; "mac & cheese" is one phrase.
    const lastPart = ingredient?.componentIds.length ? subject.split(/ and |&/).pop()! : subject;
    const candidate = (lastPart === subject ? null : matchBaseName(lastPart).ingredient) ?? ingredient;
    if (candidate && (!kind || getKindRank(candidate) > getKindRank(kind))) kind = candidate;
  }
  return kind && matchBaseName(kind.name).ingredient;
});
