import type { Phrase } from './scanPhrases';

export type Amount = {
  count?: number;
  unitId?: string;
  sizeFactor: number;
  /** True after "a": one piece of a counted dish, a usual portion of anything else. */
  hasArticle?: boolean;
  isWhole?: boolean;
};

/** The words between two conjunctions: one dish or food, with its qualifiers and amount. */
export type MealItem = {
  relation: 'and' | 'negation' | 'separator' | 'with';
  amount: Amount;
  /** The phrases that name the food. Keywords are not among them. */
  phrases: Phrase[];
  venue?: Phrase;
  /** A restaurant, brand or unit, which stands for an unknown food if the item names none: "a slice and a coke". */
  placeholder?: Phrase;
  isExtra?: boolean;
  isCombo?: boolean;
};

/** Longest run of phrases that is read as one food. It keeps the work per item bounded. */
const MAX_ITEM_PHRASE_COUNT = 10;

export const isFoodPhrase = ({ dish, form, term }: Phrase): boolean => Boolean(dish ?? form) || term?.kind === 'food';
export const isUnknownPhrase = ({ dish, form, term }: Phrase): boolean => !dish && !form && !term;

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
      item.venue = item.placeholder = phrase;
      break;
    case 'filler':
      break;
    default:
      if (phrase.isNeutral && isUnknownPhrase(phrase)) item.placeholder ??= phrase;
      else item.phrases.push(phrase);
  }
}

/** Tests whether a phrase only says how the preceding food was prepared, as in "chicken, lightly grilled". */
const isPreparationPhrase = ({ term, text }: Phrase): boolean =>
  term?.kind === 'modifier' ||
  (term?.kind === 'descriptor' && /(?:ed|ly|plain|raw|rare|hot|cold|well|done|black)$/.test(text));

function mergeFoodlessItems(items: MealItem[]): MealItem[] {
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

/** Groups the phrases of one line into items. */
export function groupItems(phrases: readonly Phrase[]): MealItem[] {
  let item = createItem('and');
  const items = [item];
  phrases.forEach((phrase, index) => {
    const relation = getRelation(phrase, item);
    if (relation) {
      items.push((item = createItem(relation)));
      return;
    }
    const hasFood = item.phrases.some(isFoodPhrase);
    const kind = phrase.keyword?.kind;
    // People omit commas: "2 eggs 3 sausages", "burger extra cheese", "burger no mayo large fries".
    const isAmount = kind === 'count' || kind === 'size' || kind === 'extra';
    const nextName = isAmount
      ? phrases.slice(index + 1, index + 5).find((next) => !next.keyword || getRelation(next, item))
      : undefined;
    const startsNextFood = nextName !== undefined && getRelation(nextName, item) === null;
    const endsNegation =
      item.relation === 'negation' && !phrase.keyword && isFoodPhrase(phrase) && !isGenericFood(phrase);
    if ((hasFood && (startsNextFood || endsNegation)) || item.phrases.length >= MAX_ITEM_PHRASE_COUNT) {
      items.push((item = createItem(kind === 'extra' ? 'with' : 'and')));
    }
    addPhrase(item, phrase, phrases[index - 1]);
  });
  return mergeFoodlessItems(items);
}

function isGenericFood({ term }: Phrase): boolean {
  return term?.kind === 'food' && term.entry.role !== undefined;
}
