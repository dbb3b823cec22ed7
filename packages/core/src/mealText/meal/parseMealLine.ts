import { type Component, guessIngredient, scaleComponents } from '../component';
import type { SpellingCorrection } from '../spelling';
import { applyAccompaniment, applyProteinChoice, removeRestatedFood } from './accompaniment';
import { composeItem } from './composeItem';
import { isDishRole, removeNegated } from './editDish';
import { groupItems } from './groupItems';
import { type ComposedItem, hasOwnAmount, isFoodPhrase, isUnknownPhrase, type MealItem } from './mealItem';
import { joinPhrases, listCorrections, scanPhrases } from './scanPhrases';

export type ParsedLine = { components: Component[]; corrections: SpellingCorrection[] };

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

/** The lexicon's portion of cheese is a topping. Cheese that leads a meal, as in "brie and bread", is more. */
const CHEESE_COURSE_FACTOR = 2;
const MAX_TOPPING_GRAMS = 30;

function isCheeseCourse(item: MealItem): boolean {
  const ingredient = guessIngredient(joinPhrases(item.phrases));
  const isCheese = ingredient?.group === 'cheese' && ingredient.isExactMatch && !item.phrases.some(({ dish }) => dish);
  return isCheese && ingredient.portionGrams <= MAX_TOPPING_GRAMS && !hasOwnAmount(item);
}

/** Parses one line that describes what one person eats, such as "big cheeseburger, no mayo". */
export function parseMealLine(line: string): ParsedLine {
  const phrases = scanPhrases(line);
  const items = groupItems(phrases);
  const composedItems: ComposedItem[] = [];
  const lineVenue = items.find(({ venue }) => venue)?.venue;
  let main: ComposedItem | undefined;
  let isAfterWith = false;

  items.forEach((item, index) => {
    if (item.relation === 'negation') {
      composedItems.push(composeNegation(item));
      return;
    }
    const composed = composeItem(item, items[index + 1]?.relation === 'with', lineVenue);
    if (index === 0 && isCheeseCourse(item))
      composed.components = scaleComponents(composed.components, CHEESE_COURSE_FACTOR);
    if (main && item.relation === 'with' && !hasOwnAmount(item)) applyProteinChoice(main, composed);
    if (main?.isDish && item.conjunction === 'made with' && hasOwnAmount(item) && !item.isExtra)
      removeRestatedFood(main, composed);
    isAfterWith =
      item.relation === 'with' || (isAfterWith && !composed.isDish && items[index + 1]?.relation !== 'with');
    const accompanied = isAfterWith && !composed.isDish && !hasOwnAmount(item) ? main : undefined;
    if (accompanied) {
      composed.components = composed.components.flatMap((component) =>
        applyAccompaniment(accompanied, component, item.conjunction),
      );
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
