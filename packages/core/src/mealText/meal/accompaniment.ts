import { type Component, guessIngredient, isInClass, isInGroup, sumGrams } from '../component';
import { DRESSINGS, findMilk, isMainProtein, MILKS, renameComponent } from './editDish';
import type { ComposedItem } from './mealItem';

const PLAIN_DRESSINGS = ['vinegar', 'lemon', 'lemon juice', 'lime juice'];
/** Grams of milk that go with a food of each class, in place of a glass. */
const MILK_GRAMS_BY_CLASS = [
  { classNames: ['coffee', 'tea'], portionGrams: 30 },
  { classNames: ['breakfast cereal', 'granola', 'muesli'], portionGrams: 150 },
];

/** With less meat than this, a dish such as wings is a side and not a filling. */
const MIN_FILLING_PROTEIN_SHARE = 0.9;

const findInClass = (components: readonly Component[], classNames: readonly string[]): Component | undefined =>
  components.find(({ name }) => isInClass(name, classNames));

const isGroundMeat = (name: string): boolean => isMainProtein(name) && /\b(?:ground|minced?)\b/.test(name);

/** Returns the ingredient of a dish that the food `name` replaces: its milk, its mince or its mayonnaise. */
function findReplacedComponent(
  components: readonly Component[],
  name: string,
  isMadeWith: boolean,
): Component | undefined {
  if (isGroundMeat(name)) return components.find((component) => isGroundMeat(component.name));
  if (isInClass(name, ['mayonnaise']) && guessIngredient(name)!.name !== 'mayonnaise') {
    return findInClass(components, ['mayonnaise']);
  }
  const isMixingWater = isInClass(name, ['water']) && findInClass(components, ['oats', 'protein powder']);
  if (!isMixingWater && !isInClass(name, MILKS)) return undefined;
  const milk = findMilk(components);
  // The milk in a batter is not the glass of milk beside it. A smoothie has milk in place of its juice.
  if (!milk) return findInClass(components, ['orange juice']);
  return isMadeWith || sumGrams([milk]) > sumGrams(components) / 2 ? milk : undefined;
}

/**
 * Applies "with `accompaniment`" to a dish that has such an ingredient already. Returns null if it comes on top, as
 * butter does on pancakes that were made with butter.
 */
function mergeIntoDish(components: Component[], accompaniment: Component, isMadeWith: boolean): Component[] | null {
  const { name } = accompaniment;
  const replaced = findReplacedComponent(components, name, isMadeWith);
  if (replaced) return renameComponent(components, replaced, name);
  // Vinegar or lemon stands in for a salad's assumed vinaigrette, but not for a dressing that defines the dish.
  const isPlainDressing = isInClass(name, PLAIN_DRESSINGS) && components.some((part) => part.name === 'vinaigrette');
  if (isPlainDressing || isInClass(name, DRESSINGS)) {
    return [...components.filter((part) => !isInClass(part.name, DRESSINGS)), accompaniment];
  }

  const ingredient = guessIngredient(name);
  const isRestated =
    ingredient?.isExactMatch &&
    ingredient.modifierIds.length === 0 &&
    !isInGroup(name, ['fat', 'dairy', 'egg', 'bakery', 'sweet']) &&
    findInClass(components, [name]);
  return isRestated ? components : null;
}

/** Applies `component`, named after "with" and without an amount, to `main`. Returns what is left to add. */
export function applyAccompaniment(main: ComposedItem, component: Component, conjunction?: string): Component[] {
  // The liquid of "tuna in water" and "pears in juice" is not a drink.
  if (conjunction === 'in' && !main.isDish && /^(?:water|juice)$/.test(component.name)) return [];
  // "A BLT on rye" has no second helping of bread.
  const bread = conjunction === 'on' && isInClass(component.name, ['bread']) && findInClass(main.components, ['bread']);
  if (main.isDish && bread) {
    main.components = renameComponent(main.components, bread, component.name);
    return [];
  }
  const isMadeWith = conjunction === 'made with';
  const mergedComponents = main.isDish ? mergeIntoDish(main.components, component, isMadeWith) : null;
  if (mergedComponents) {
    main.components = mergedComponents;
    return [];
  }
  const milkAmount =
    isInClass(component.name, MILKS) &&
    MILK_GRAMS_BY_CLASS.find(({ classNames }) => findInClass(main.components, classNames));
  return [milkAmount ? { name: component.name, portionGrams: milkAmount.portionGrams } : component];
}

/** Removes from `main` the food that "made with 3 eggs" gives an amount of its own. */
export function removeRestatedFood(main: ComposedItem, { components }: ComposedItem): void {
  const names = components.map(({ name }) => name);
  main.components = main.components.filter(({ name }) => !isInClass(name, names));
}

/** Removes the assumed meat of `main` if `accompaniment` names the diner's choice: "burrito bowl with carnitas". */
export function applyProteinChoice(main: ComposedItem, accompaniment: ComposedItem): void {
  const proteins = accompaniment.components.filter(({ name }) => isMainProtein(name));
  const isFilling = sumGrams(proteins) > sumGrams(accompaniment.components) * MIN_FILLING_PROTEIN_SHARE;
  if (isFilling) main.components = main.components.filter((component) => component !== main.assumedProtein);
}
