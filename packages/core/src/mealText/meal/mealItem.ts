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
export const MAX_ITEM_PHRASE_COUNT = 10;

export const isFoodPhrase = ({ dish, form, term }: Phrase): boolean => Boolean(dish ?? form) || term?.kind === 'food';
export const isUnknownPhrase = ({ dish, form, term }: Phrase): boolean => !dish && !form && !term;

export const hasOwnAmount = ({ amount: { count, unitId, hasArticle, sizeFactor }, isExtra }: MealItem): boolean =>
  count !== undefined || unitId !== undefined || hasArticle === true || sizeFactor !== 1 || isExtra === true;
