import { type FoodGroup, matchIngredient } from '../../ingredients';
import type { Modifier } from '../../ingredients/lexicon/modifiers';
import {
  type Component,
  guessIngredient,
  isInClass,
  isInGroup,
  PROTEIN_GROUPS,
  sumComponentFat,
  sumGrams,
} from '../component';
import type { Phrase } from './scanPhrases';

const DAIRY_GROUPS: readonly FoodGroup[] = ['cheese', 'dairy'];
const ANIMAL_GROUPS: readonly FoodGroup[] = [...PROTEIN_GROUPS, ...DAIRY_GROUPS, 'egg'];
const MEAT_SUBSTITUTES = ['tofu', 'tempeh', 'seitan', 'quorn', 'paneer', 'lentil', 'chickpea', 'jackfruit'];
export const MILKS = ['milk', 'oat milk', 'soy milk', 'almond milk', 'rice milk'];
export const DRESSINGS = ['salad dressing', 'vinaigrette'];
/** Upper limits on what a qualifier adds, as shares of the dish's weight. */
const MAX_PROTEIN_SHARE = 0.4;
const MAX_TOPPING_SHARE = 0.2;
const MAX_SHARES_BY_GROUP: readonly (readonly [FoodGroup[], number])[] = [
  [['bakery', 'grain'], 1],
  [['snack', 'sweet'], 0.07],
];

/** What a modifier adds to a dish, by the class that it puts a food in. */
const MODIFIER_ADDITIONS = new Map<string, Component>([
  ['fried food', { name: 'frying oil', portionGrams: 12 }],
  ['cream', { name: 'heavy cream', portionGrams: 40 }],
  ['butter', { name: 'butter', portionGrams: 8 }],
  ['cheese', { name: 'cheddar', portionGrams: 30 }],
  ['spicy food', { name: 'chili pepper', portionGrams: 3 }],
]);

/** Words that negate a role in a dish, and the test for an ingredient in that role. */
const ROLE_TESTS = new Map<string, (name: string) => boolean>([
  ['sauce', (name) => isInGroup(name, ['sauce'])],
  ['dressing', (name) => isInClass(name, [...DRESSINGS, 'mayonnaise'])],
  ['meat', (name) => isInGroup(name, ['meat', 'poultry'])],
  ['bun', (name) => isInClass(name, ['bread'])],
  ['tadka', (name) => isInGroup(name, ['fat'])],
  ['spread', (name) => isInClass(name, ['butter'])],
  ['whip', (name) => isInClass(name, ['whipped cream'])],
]);

export const isDishRole = (name: string): boolean => ROLE_TESTS.has(name);

export const renameComponent = (components: readonly Component[], target: Component, name: string): Component[] =>
  components.map((component) => (component === target ? { ...component, name } : component));

export const findMilk = (components: readonly Component[]): Component | undefined =>
  components.find(({ name }) => isInClass(name, ['milk']));

export const isMainProtein = (name: string): boolean =>
  isInGroup(name, PROTEIN_GROUPS) && !isInClass(name, ['processed meat']);

/** Applies a modifier to a whole dish. A claim of less fat changes only its milk, as the recipe is unknown. */
export function addModifier(components: Component[], { id, parentId }: Modifier): Component[] {
  if (parentId === undefined) {
    const milk = id.includes('fat') ? findMilk(components) : undefined;
    return milk ? renameComponent(components, milk, `${id} milk`) : components;
  }
  const addition = MODIFIER_ADDITIONS.get(parentId);
  const isPresent = components.some(({ name }) => isInClass(name, [parentId]));
  return addition && !isPresent ? [...components, addition] : components;
}

/**
 * Combines two dishes that are named as one, as in "quattro formaggi pizza". A shared ingredient counts once, and of
 * two meats only the fattier.
 */
export function combineDishes(first: readonly Component[], second: readonly Component[]): Component[] {
  const [, leanerProtein] = [first, second]
    .flatMap((components) => components.find(({ name }) => isMainProtein(name)) ?? [])
    .sort((one, other) => sumComponentFat([other]) - sumComponentFat([one]));
  const components = first[0] === second[0] ? first : [...first, ...second].filter((part) => part !== leanerProtein);
  const gramsByName = new Map<string, number>();
  for (const { name, portionGrams = 0 } of components)
    gramsByName.set(name, Math.max(portionGrams, gramsByName.get(name) ?? 0));
  return [...gramsByName].map(([name, portionGrams]) => ({ name, portionGrams }));
}

/** Marks as imitations the animal foods that `claim` ("vegan", "dairy free") rules out. Their fat stays. */
export function applyPlantBasedClaim(components: Component[], claim: string): Component[] {
  const isVegan = /vegan|plant/.test(claim);
  const groups = isVegan ? ANIMAL_GROUPS : claim.includes('dairy') ? DAIRY_GROUPS : PROTEIN_GROUPS;
  return components.map((part) =>
    isInGroup(part.name, groups) ? { ...part, name: `plant-based ${part.name}` } : part,
  );
}

/** Applies a food that is named next to the dish `head`: "lamb korma", "mushroom pizza", "oat latte". */
export function addQualifier(
  components: Component[],
  qualifier: Component,
  head: Phrase,
  canReplaceProtein: boolean,
): Component[] {
  const { name, portionGrams = 0 } = qualifier;
  const milk = findMilk(components);
  const milkName = [name, `${name} milk`].find(
    (text) => /^(?:oat|soya?|almond) milk$/.test(text) || (text === name && isInClass(text, MILKS)),
  );
  if (milk && milkName) return renameComponent(components, milk, milkName);
  if (components.some((component) => isInClass(component.name, [name]))) {
    // "Vegetable tempura" and "prawn nigiri" pick one part of an assortment, without its other seafood.
    const isSelection = canReplaceProtein && head.dish?.hasProteinChoice && (/^veg/.test(name) || isMainProtein(name));
    return components.filter((part) => !isSelection || !isInGroup(part.name, ['fish']) || isInClass(part.name, [name]));
  }

  const isProtein = isMainProtein(name) || isInClass(name, MEAT_SUBSTITUTES);
  const protein = components.find((component) => isMainProtein(component.name));
  const isProteinNamed = matchIngredient(head.text).foods.some(
    ({ id, group }) => PROTEIN_GROUPS.includes(group) && id !== 'meatball' && head.text.includes(id),
  );
  if (protein && canReplaceProtein && !isProteinNamed && (isProtein || /^veg/.test(name))) {
    const groundName = `ground ${name}`;
    const isGround = protein.name.startsWith('ground ') && guessIngredient(groundName)?.id === groundName;
    return renameComponent(components, protein, isGround ? groundName : name);
  }
  const maxShare = isProtein
    ? MAX_PROTEIN_SHARE
    : (MAX_SHARES_BY_GROUP.find(([groups]) => isInGroup(name, groups))?.[1] ?? MAX_TOPPING_SHARE);
  const maxGrams = sumGrams(components) * maxShare;
  return [...components, { name, portionGrams: Math.min(portionGrams, maxGrams) }];
}

/** Returns `components` without those that "no `negatedName`" rules out. */
export function removeNegated(components: readonly Component[], negatedName: string): Component[] {
  const isNegated = ROLE_TESTS.get(negatedName) ?? ((name: string) => isInClass(name, [negatedName]));
  return components.filter(({ name }) => !isNegated(name));
}
