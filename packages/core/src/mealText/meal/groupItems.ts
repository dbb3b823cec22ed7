import type { FoodGroup } from '../../ingredients';
import { isInGroup, PROTEIN_GROUPS } from '../component';
import { isFoodPhrase, isPluralName, isUnknownPhrase, MAX_ITEM_PHRASE_COUNT, type MealItem } from './mealItem';
import { mergeFoodlessItems, mergeSharedFillings } from './mergeItems';
import type { Phrase } from './scanPhrases';

/** The longest usual amount is "half a large bowl of". */
const MAX_AMOUNT_PHRASE_COUNT = 6;
const SIDE_DISH_PATTERN = /^(?:chips|(?:french )?fries|wedges|onion rings|mash|coleslaw|rice)$/;

const createItem = (relation: MealItem['relation']): MealItem => ({ relation, amount: { sizeFactor: 1 }, phrases: [] });

const getGroup = ({ term }: Phrase): FoodGroup | undefined => (term?.kind === 'food' ? term.entry.group : undefined);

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

/**
 * Tests whether `item` is a food of its own and no qualifier of `phrase`, so that the count of "4 fish fingers chips"
 * stays with the fish fingers.
 */
function followsCompleteFood(phrase: Phrase, item: MealItem): boolean {
  const previous = item.phrases.at(-1)!;
  if (item.amount.unitId && getGroup(previous) === 'drink' && phrase.dish) return true;
  if (!isFoodPhrase(previous) || (!previous.dish && item.amount.count === undefined)) return false;
  return SIDE_DISH_PATTERN.test(phrase.text) || (isPluralName(previous.text) && !phrase.form);
}

/** Tests whether a new item starts at `index` without a comma: "2 eggs 3 sausages", "burger no mayo large fries". */
function startsUnmarkedItem(phrases: readonly Phrase[], index: number, item: MealItem): boolean {
  if (item.phrases.length >= MAX_ITEM_PHRASE_COUNT) return true;
  const phrase = phrases[index]!;
  if (!item.phrases.some(isFoodPhrase)) {
    // "kfc 2 piece" is an order of its own before its side or drink.
    const isOrder = item.venue !== undefined && item.amount.unitId === 'piece';
    return isOrder && (SIDE_DISH_PATTERN.test(phrase.text) || getGroup(phrase) === 'drink');
  }
  const kind = phrase.keyword?.kind;
  if (kind === 'count' || kind === 'size' || kind === 'extra' || kind === 'article' || phrase.text === 'some') {
    // An amount with no name after it belongs to the food before it: "pizza 3 slices".
    const next = phrases
      .slice(index + 1, index + MAX_AMOUNT_PHRASE_COUNT)
      .find((later) => !later.keyword || getRelation(later, item));
    return next !== undefined && getRelation(next, item) === null;
  }
  // "Oil" completes "olive", but "steak" completes only a meat: "tea no sugar steak".
  const isClassWord =
    phrase.term?.kind === 'food' &&
    phrase.term.entry.role !== undefined &&
    (getGroup(phrase) !== 'meat' || isInGroup(item.phrases.at(-1)!.text, PROTEIN_GROUPS));
  if (kind !== undefined || !isFoodPhrase(phrase) || isClassWord) return false;
  return item.relation === 'negation' || followsCompleteFood(phrase, item);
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
    else item.conjunction = phrase.text;
  });
  return mergeSharedFillings(mergeFoodlessItems(items));
}
