import type { Component } from '../component';
import type { Venue } from '../keywords';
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
  /** The words that gave `relation`, such as "made with". */
  conjunction?: string;
  amount: Amount;
  /** The phrases that name the food. Keywords are not among them. */
  phrases: Phrase[];
  venue?: Venue;
  /** A restaurant, brand or unit, which stands for an unknown food if the item names none: "a slice and a coke". */
  placeholder?: Phrase;
  isExtra?: boolean;
  isCombo?: boolean;
};

export type ComposedItem = {
  components: Component[];
  isDish: boolean;
  /** The meat among `components` that the text did not name and that the diner can choose. */
  assumedProtein?: Component;
};

/** Longest run of phrases that is read as one food. It keeps the work per item bounded. */
export const MAX_ITEM_PHRASE_COUNT = 10;

export const isPluralName = (name: string): boolean => /[^su]s$/.test(name);

export const isFoodPhrase = ({ dish, form, term }: Phrase): boolean => Boolean(dish ?? form) || term?.kind === 'food';
export const isUnknownPhrase = ({ dish, form, term }: Phrase): boolean => !dish && !form && !term;

export const hasOwnAmount = ({ amount: { count, unitId, hasArticle, sizeFactor }, isExtra }: MealItem): boolean =>
  count !== undefined || unitId !== undefined || hasArticle === true || sizeFactor !== 1 || isExtra === true;
