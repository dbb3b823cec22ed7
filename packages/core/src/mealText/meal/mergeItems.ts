import { hasOwnAmount, isFoodPhrase, MAX_ITEM_PHRASE_COUNT, type MealItem } from './mealItem';
import type { Phrase } from './scanPhrases';

/** Tests whether a phrase only says how the preceding food was prepared, as in "chicken, lightly grilled". */
const isPreparationPhrase = ({ term, text }: Phrase): boolean =>
  term?.kind === 'modifier' ||
  (term?.kind === 'descriptor' && /(?:ed|ly|plain|raw|rare|hot|cold|well|done|black)$/.test(text));

/** Attaches an item that names no food, as in "pizza, 3 slices", to the one before it. */
export function mergeFoodlessItems(items: MealItem[]): MealItem[] {
  const mergedItems: MealItem[] = [];
  for (const item of items) {
    const previous = mergedItems[mergedItems.length - 1];
    const { phrases, placeholder, relation } = item;
    const canMerge = previous !== undefined && previous.phrases.length < MAX_ITEM_PHRASE_COUNT;
    if (!phrases.every(isPreparationPhrase) || (!canMerge && phrases.length > 0)) {
      mergedItems.push(item);
    } else if (placeholder && (item.venue ?? (!previous || relation !== 'separator'))) {
      const { text, tokens, dish } = placeholder;
      mergedItems.push({ ...item, phrases: [...phrases, { text, tokens, dish }] });
    } else if (previous && relation !== 'negation') {
      previous.phrases.unshift(...phrases);
      const sizeFactor = previous.amount.sizeFactor * item.amount.sizeFactor;
      previous.amount = { ...previous.amount, ...item.amount, sizeFactor };
    }
  }
  return mergedItems;
}

const canHaveFillings = ({ form, text }: Phrase): boolean =>
  form?.isFilledByWith ??
  /^(?:calzone|crepe|empanada|omelet(?:te)?|pizza|quesadilla|quiche|ravioli|skewer)s?$/.test(text);

/** Tests whether "and" joins two fillings, as in "2 tuna and cucumber sandwiches", so that the amount covers both. */
function isSharedFilling(first: MealItem, second: MealItem): boolean {
  return (
    second.relation === 'and' &&
    first.relation !== 'negation' &&
    !hasOwnAmount(second) &&
    first.amount.unitId === undefined &&
    second.phrases.filter(isFoodPhrase).length > 1 &&
    canHaveFillings(second.phrases.at(-1)!) &&
    first.phrases.every(({ dish, form, term, text }) => term && !dish && !form && !text.endsWith('s'))
  );
}

export function mergeSharedFillings(items: readonly MealItem[]): MealItem[] {
  const mergedItems: MealItem[] = [];
  for (const item of items) {
    const previous = mergedItems[mergedItems.length - 1];
    if (previous?.phrases.some(isFoodPhrase) && isSharedFilling(previous, item)) previous.phrases.push(...item.phrases);
    else mergedItems.push(item);
  }
  return mergedItems;
}
