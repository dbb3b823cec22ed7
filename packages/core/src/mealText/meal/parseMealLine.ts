import { resolveIngredient } from '../../ingredients';
import { type Component, isInClass } from '../component';
import type { SpellingCorrection } from '../spelling';
import { type ComposedItem, composeItem } from './composeItem';
import { mergeAccompaniment, MILKS, removeNegated } from './editDish';
import { groupItems, isUnknownPhrase, type MealItem } from './groupItems';
import { listCorrections, scanPhrases } from './scanPhrases';

export type ParsedLine = { components: Component[]; corrections: SpellingCorrection[] };

/** Grams of milk that go with a food of each class, in place of a glass. */
const MILK_GRAMS_BY_CLASS = [
  { classNames: ['coffee', 'tea'], portionGrams: 30 },
  { classNames: ['breakfast cereal', 'granola', 'muesli'], portionGrams: 150 },
];

function applyNegation(composedItems: ComposedItem[], { phrases }: MealItem): void {
  const name = phrases.map(({ text }) => text).join(' ');
  if (phrases.some(isUnknownPhrase) && !resolveIngredient(name) && name !== 'whip') {
    composedItems.push({ components: [{ name: `no ${name}`, portionGrams: 0 }], isDish: false });
    return;
  }
  // The negation belongs to the nearest dish that has the food: "burger and fries, no mayo".
  for (const composed of composedItems.slice(-MAX_NEGATION_DISTANCE).reverse()) {
    const components = composed.isDish ? removeNegated(composed.components, name) : composed.components;
    if (components.length === composed.components.length || components.length === 0) continue;
    composed.components = components;
    return;
  }
}

/** Items that a negation searches backwards. */
const MAX_NEGATION_DISTANCE = 8;

/** Returns what is left to add of a food that was named after "with" and has no amount of its own. */
function applyAccompaniment(main: ComposedItem, component: Component): Component[] {
  const mergedComponents = main.isDish ? mergeAccompaniment(main.components, component.name) : null;
  if (mergedComponents) {
    main.components = mergedComponents;
    return [];
  }
  const milkAmount =
    isInClass(component.name, MILKS) &&
    MILK_GRAMS_BY_CLASS.find(({ classNames }) => main.components.some(({ name }) => isInClass(name, classNames)));
  return [milkAmount ? { name: component.name, portionGrams: milkAmount.portionGrams } : component];
}

/** Parses one line that describes what one person eats, such as "big cheeseburger, no mayo". */
export function parseMealLine(line: string): ParsedLine {
  const phrases = scanPhrases(line);
  const items = groupItems(phrases);
  const composedItems: ComposedItem[] = [];
  let main: ComposedItem | undefined;
  let isAfterWith = false;

  items.forEach((item, index) => {
    if (item.relation === 'negation') return applyNegation(composedItems, item);
    const composed = composeItem(item, items[index + 1]?.relation === 'with');
    const { count, unitId, hasArticle, sizeFactor } = item.amount;
    const hasOwnAmount = count !== undefined || unitId !== undefined || hasArticle || sizeFactor !== 1 || item.isExtra;
    isAfterWith =
      item.relation === 'with' || (isAfterWith && !composed.isDish && items[index + 1]?.relation !== 'with');
    const accompanied = isAfterWith && !composed.isDish && !hasOwnAmount ? main : undefined;
    if (accompanied) {
      composed.components = composed.components.flatMap((component) => applyAccompaniment(accompanied, component));
    }
    if (!isAfterWith || composed.isDish) main = composed;
    composedItems.push(composed);
  });
  return { components: composedItems.flatMap(({ components }) => components), corrections: listCorrections(phrases) };
}
