import { isFoodPhrase, isUnknownPhrase, MAX_ITEM_PHRASE_COUNT, type MealItem } from './mealItem';
import { mergeFoodlessItems, mergeSharedFillings } from './mergeItems';
import type { Phrase } from './scanPhrases';

/** The longest usual amount is "half a large bowl of". */
const MAX_AMOUNT_PHRASE_COUNT = 6;

const createItem = (relation: MealItem['relation']): MealItem => ({ relation, amount: { sizeFactor: 1 }, phrases: [] });

function getRelation({ keyword, term }: Phrase, item: MealItem): MealItem['relation'] | null {
  switch (keyword?.kind ?? term?.kind) {
    case 'and':
      return 'and';
    case 'separator':
    case 'origin':
      return 'separator';
    case 'with':
    case 'conjunction':
      return 'with';
    case 'negation':
      return 'negation';
    case 'or':
    case 'alternative':
      // "no cheese or mayo" negates both foods. "No cheese and fries" does not.
      return item.relation === 'negation' ? 'negation' : 'and';
    default:
      return null;
  }
}

function addPhrase(item: MealItem, phrase: Phrase, previous: Phrase | undefined): void {
  const { keyword } = phrase;
  const { amount } = item;
  switch (keyword?.kind) {
    case 'count':
      // "2 6 inch subs" is twice a sub of 6 inches.
      if (amount.unitId !== undefined && amount.count !== undefined) amount.sizeFactor *= keyword.value;
      else [amount.sizeFactor, amount.count] = [amount.sizeFactor * (amount.count ?? 1), keyword.value];
      break;
    case 'unit': {
      // After a food, a unit without a number is part of the name: "chicken pieces", "cereal bar".
      const isInName =
        previous?.keyword?.kind !== 'count' && previous !== undefined && !previous.keyword && isFoodPhrase(previous);
      item.placeholder ??= phrase;
      if (!isInName) amount.unitId ??= keyword.unitId;
      else if (keyword.unitId !== 'portion') item.phrases.push(phrase);
      break;
    }
    case 'size':
      amount.sizeFactor *= keyword.factor;
      break;
    case 'article':
      amount.hasArticle = true;
      break;
    case 'whole':
      amount.isWhole = true;
      break;
    case 'extra':
      item.isExtra = true;
      break;
    case 'combo':
      item.isCombo = true;
      item.placeholder ??= phrase;
      break;
    case 'venue':
      item.venue = keyword;
      item.placeholder = phrase;
      break;
    case 'filler':
      break;
    default:
      if (phrase.isNeutral && isUnknownPhrase(phrase)) item.placeholder ??= phrase;
      else item.phrases.push(phrase);
  }
}

/** Tests whether a new item starts at `index` without a comma: "2 eggs 3 sausages", "burger no mayo large fries". */
function startsUnmarkedItem(phrases: readonly Phrase[], index: number, item: MealItem): boolean {
  if (item.phrases.length >= MAX_ITEM_PHRASE_COUNT) return true;
  if (!item.phrases.some(isFoodPhrase)) return false;
  const phrase = phrases[index]!;
  const kind = phrase.keyword?.kind;
  if (kind === 'count' || kind === 'size' || kind === 'extra') {
    // An amount with no name after it belongs to the food before it: "pizza 3 slices".
    const next = phrases
      .slice(index + 1, index + MAX_AMOUNT_PHRASE_COUNT)
      .find((later) => !later.keyword || getRelation(later, item));
    return next !== undefined && getRelation(next, item) === null;
  }
  const isClassWord = phrase.term?.kind === 'food' && phrase.term.entry.role !== undefined;
  return item.relation === 'negation' && kind === undefined && isFoodPhrase(phrase) && !isClassWord;
}

/** Groups the phrases of one line into items. */
export function groupItems(phrases: readonly Phrase[]): MealItem[] {
  let item = createItem('and');
  const items = [item];
  phrases.forEach((phrase, index) => {
    const relation = getRelation(phrase, item);
    if (relation ?? startsUnmarkedItem(phrases, index, item)) {
      items.push((item = createItem(relation ?? (phrase.keyword?.kind === 'extra' ? 'with' : 'and'))));
    }
    if (!relation) addPhrase(item, phrase, phrases[index - 1]);
    else if (phrase.text === 'made with') item.isMadeWith = true;
  });
  return mergeSharedFillings(mergeFoodlessItems(items));
}
