import { type Component, isInClass } from '../component';
import type { SpellingCorrection } from '../spelling';
import { type ComposedItem, composeItem } from './composeItem';
import { isDishRole, mergeAccompaniment, MILKS, removeNegated } from './editDish';
import { groupItems } from './groupItems';
import { hasOwnAmount, isFoodPhrase, isUnknownPhrase, type MealItem } from './mealItem';
import { joinPhrases, listCorrections, scanPhrases } from './scanPhrases';

export type ParsedLine = { components: Component[]; corrections: SpellingCorrection[] };

/** Grams of milk that go with a food of each class, in place of a glass. */
const MILK_GRAMS_BY_CLASS = [
  { classNames: ['coffee', 'tea'], portionGrams: 30 },
  { classNames: ['breakfast cereal', 'granola', 'muesli'], portionGrams: 150 },
];

/** Items that a negation searches in each direction. */
const MAX_NEGATION_DISTANCE = 8;

/** Removes the negated food from the nearest dish that has it: "burger and fries, no mayo". */
function applyNegation(composedItems: readonly ComposedItem[], itemIndex: number, name: string): void {
  const earlierItems = composedItems.slice(Math.max(0, itemIndex - MAX_NEGATION_DISTANCE), itemIndex).reverse();
  const candidates = earlierItems.some(({ isDish }) => isDish)
    ? earlierItems
    : composedItems.slice(itemIndex, itemIndex + MAX_NEGATION_DISTANCE);
  for (const composed of candidates.filter(({ isDish }) => isDish)) {
    const components = removeNegated(composed.components, name);
    if (components.length === composed.components.length || components.length === 0) continue;
    composed.components = components;
    return;
  }
}

/** With unknown words, a negation may mean anything ("no end of butter"), so its words stay in the meal. */
function composeNegation(item: MealItem): ComposedItem {
  const name = joinPhrases(item.phrases);
  if (!item.phrases.some(isUnknownPhrase) || isDishRole(name)) return { components: [], isDish: false };
  return item.phrases.some(isFoodPhrase)
    ? composeItem(item, false)
    : { components: [{ name: `no ${name}`, portionGrams: 0 }], isDish: false };
}

/** Returns what is left to add of a food that was named after "with" and has no amount of its own. */
function applyAccompaniment(main: ComposedItem, component: Component): Component[] {
  const mergedComponents = main.isDish ? mergeAccompaniment(main.components, component) : null;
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
    if (item.relation === 'negation') {
      composedItems.push(composeNegation(item));
      return;
    }
    const composed = composeItem(item, items[index + 1]?.relation === 'with');
    isAfterWith =
      item.relation === 'with' || (isAfterWith && !composed.isDish && items[index + 1]?.relation !== 'with');
    const accompanied = isAfterWith && !composed.isDish && !hasOwnAmount(item) ? main : undefined;
    if (accompanied) {
      composed.components = composed.components.flatMap((component) => applyAccompaniment(accompanied, component));
    }
    if (!isAfterWith || composed.isDish) main = composed;
    composedItems.push(composed);
  });
  items.forEach(({ relation, phrases }, index) => {
    if (relation === 'negation' && composedItems[index]!.components.length === 0)
      applyNegation(composedItems, index, joinPhrases(phrases));
  });
  return { components: composedItems.flatMap(({ components }) => components), corrections: listCorrections(phrases) };
}
