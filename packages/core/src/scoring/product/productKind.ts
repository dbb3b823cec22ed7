import type { FoodGroup, ResolvedIngredient } from '../../ingredients';
import { matchBaseName, matchTokens } from '../../ingredients/matchIngredient';
import { memoizeByText } from '../../ingredients/memoize';
import { tokenizeName } from '../../ingredients/tokenize';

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

const findPhraseKind = memoizeByText((phrase): { ingredient: ResolvedIngredient; rank: number } | null => {
  const subject = phrase.toLowerCase().replace(/ (?:with|in) .*/, '');
  const first = matchTokens(tokenizeName(subject)).ingredient;
  // The head of "cheese & onion crisps" follows the conjunction; "mac & cheese" is one phrase.
  const lastPart = first?.componentIds.length ? subject.replace(/^.*(?: and |&)/, '') : subject;
  const ingredient = (lastPart === subject ? null : matchBaseName(lastPart.trim()).ingredient) ?? first;
  return ingredient && { ingredient, rank: getKindRank(ingredient) };
});

/** Finds what a product is from a name such as "Brand, Potato Chips, Sour Cream & Onion". */
export const findProductKind = memoizeByText((productName): ResolvedIngredient | null => {
  if (/\bspray\b/i.test(productName) && /oil|cooking|stick/i.test(productName))
    return matchBaseName('cooking spray').ingredient;
  let kind: ReturnType<typeof findPhraseKind> = null;
  for (const phrase of productName.split(/[,(:]| - /)) {
    const candidate = findPhraseKind(phrase);
    if (candidate && (!kind || candidate.rank > kind.rank)) kind = candidate;
  }
  return kind && matchBaseName(kind.ingredient.name).ingredient;
});
