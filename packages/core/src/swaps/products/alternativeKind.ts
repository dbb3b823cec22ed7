import {
  type FoodGroup,
  HIGH_FAT_PER_100G,
  matchIngredient,
  resolveIngredient,
  type ResolvedIngredient,
} from '../../ingredients';
import { memoizeByText } from '../../ingredients/memoize';
import { tokenizeName } from '../../ingredients/tokenize';
import { type ProductPart, sumSharePercent } from '../../scoring/product/productParts';
import { findProductKind, getKindRank } from '../../scoring/product/productKind';
import { isInClasses } from '../isInClasses';
import { FORM_WORDS, IDS_BY_ALTERNATIVE_KIND, MADE_FOOD_GROUPS, OTHER_MADE_FOODS } from './kindTables';

/** A product with more than this many times its kind's usual fat is something else: a "corn tortilla" that is a chip. */
const MAX_FAT_RATIO = 2.2;
const MIN_BASE_SHARE = 0.5;
const MEAT_GROUPS: readonly FoodGroup[] = ['meat', 'poultry'];

/** What a product of each group mostly consists of. One that does not has the named food only as its flavor. */
const BASE_GROUPS: Partial<Record<FoodGroup, readonly FoodGroup[]>> = {
  cheese: ['cheese', 'dairy'],
  egg: ['egg'],
  fat: ['fat', 'dairy'],
  fish: ['fish'],
  fruit: ['fruit'],
  meat: MEAT_GROUPS,
  nut: ['nut'],
  poultry: MEAT_GROUPS,
  vegetable: ['vegetable'],
};

const getAlternativeKindOfId = memoizeByText((id): string | null => {
  const kind =
    Object.keys(IDS_BY_ALTERNATIVE_KIND).find((alternativeKind) =>
      IDS_BY_ALTERNATIVE_KIND[alternativeKind]!.includes(id),
    ) ?? id;
  const ingredient = resolveIngredient(kind);
  const isMade =
    ingredient && (MADE_FOOD_GROUPS.includes(ingredient.group) || isInClasses(ingredient, OTHER_MADE_FOODS));
  return isMade ? kind : null;
});

/** Returns the id of the most specific of `categories` (listed from general to specific) that names exactly one food. */
export function selectFoodCategory(categories: readonly string[]): string | undefined {
  for (let index = categories.length - 1; index >= 0; index--) {
    const { ingredient } = matchIngredient(categories[index]!);
    if (ingredient?.isExactMatch) return ingredient.id;
  }
  return undefined;
}

/** Returns the lexicon id under which a product's alternatives are indexed; null if it can have none. */
export function getAlternativeKind({ name, category }: { name: string; category?: string }): string | null {
  const namedKind = findProductKind(name);
  // A raw food in a name is often only the flavor: "Cheese & Chives".
  const id = namedKind && getKindRank(namedKind) > 0 ? namedKind.id : (category ?? namedKind?.id);
  // The lexicon reads any "spread" as margarine.
  if (id === 'vegetable oil spread' && !/butter|margarine|\boil\b/i.test(name)) return null;
  return id === undefined ? null : getAlternativeKindOfId(id);
}

/** Returns a key that is equal for two names of one kind if they show the same form. */
export function getFormKey(name: string, kind: string): string {
  const kindWords = tokenizeName(kind);
  const words = tokenizeName(name).filter((word) => !kindWords.includes(word));
  return FORM_WORDS.flatMap((synonyms) => (synonyms.some((word) => words.includes(word)) ? synonyms[0]! : [])).join();
}

/** Tests the kind that a product's name suggests against its fat and its ingredients. */
export function isConsistentWithKind(
  kind: ResolvedIngredient,
  fatPer100g: number,
  parts: readonly ProductPart[],
): boolean {
  if (fatPer100g > MAX_FAT_RATIO * kind.fatPer100g) return false;
  const baseGroups =
    kind.group === 'dish' && kind.parentIds.includes('potato') ? BASE_GROUPS.vegetable : BASE_GROUPS[kind.group];
  if (!baseGroups) return true;
  const solids = parts.filter(({ ingredient }) => ingredient && ingredient.group !== 'drink');
  const baseParts = solids.filter(({ ingredient }) => baseGroups.includes(ingredient!.group));
  return sumSharePercent(baseParts) >= MIN_BASE_SHARE * sumSharePercent(solids);
}

/** Returns the food that a product is a plain example of; null if its form, fat or ingredients say otherwise. */
export function findTypicalKind(
  name: string,
  fatPer100g: number,
  parts: readonly ProductPart[],
): ResolvedIngredient | null {
  const namedKind = findProductKind(name);
  // "Chips" this rich come in a bag, not from a freezer.
  const kind =
    namedKind?.id === 'chips' && fatPer100g > HIGH_FAT_PER_100G ? resolveIngredient('potato chips') : namedKind;
  if (!kind || (kind.group === 'fat' && getAlternativeKind({ name }) === null)) return null;
  const formKey = getFormKey(name, kind.id);
  const isPlain = formKey === '' || (formKey === 'bar' && kind.group === 'sweet');
  return isPlain && isConsistentWithKind(kind, fatPer100g, parts) ? kind : null;
}
