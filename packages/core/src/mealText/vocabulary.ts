import { type Dish, listDishes } from '../dishes';
import { DISH_FORMS, type DishForm } from '../dishes/dishForms';
import { getLexicon, getPhraseTrie } from '../ingredients/lexiconIndex';
import { createLazyGetter } from '../ingredients/memoize';
import { normalizeWord, splitList, splitWords, tokenizeName } from '../ingredients/tokenize';
import { type Keyword, KEYWORDS } from './keywords';
import { NEUTRAL_WORDS } from './neutralWords';
import { UNITS } from './units';

/** The meanings that a phrase has beyond the ingredient lexicon. Context selects one. */
export type Readings = { dish?: Dish; form?: DishForm; keyword?: Keyword; isNeutral?: boolean };

export type TrieNode<Value> = { term?: Value; children?: Map<string, TrieNode<Value>> };

/** Trie of dish names, dish forms, keywords and units, with one edge per normalized word. */
export const getMealTrie = createLazyGetter((): TrieNode<Readings> => {
  const root: TrieNode<Readings> = {};
  const addPhrases = (phrases: readonly string[], readings: Readings): void => {
    for (const phrase of phrases) {
      let node = root;
      for (const token of tokenizeName(phrase)) {
        node.children ??= new Map();
        if (!node.children.has(token)) node.children.set(token, {});
        node = node.children.get(token)!;
      }
      node.term = node.term ? { ...readings, ...node.term } : readings;
    }
  };
  for (const dish of listDishes()) addPhrases([dish.name, ...dish.synonyms], { dish });
  for (const form of DISH_FORMS) addPhrases(splitList(form.names), { form });
  for (const [keyword, spellings] of KEYWORDS) addPhrases(splitList(spellings), { keyword });
  addPhrases(splitList(NEUTRAL_WORDS), { isNeutral: true });
  for (const [unitId, { short, plural, alternates = [], type }] of Object.entries(UNITS)) {
    if (type === 'other' || (type === 'length' && unitId !== 'inch')) continue;
    const spellings = [unitId, short, plural, ...alternates].filter((spelling) => !/^[tc]\.?$/i.test(spelling));
    addPhrases(spellings, { keyword: { kind: 'unit', unitId } });
  }
  return root;
});

/** Every known word, with the number of trie edges that carry it. */
export const getWordCounts = createLazyGetter((): ReadonlyMap<string, number> => {
  const wordCounts = new Map<string, number>();
  const countWords = (node: TrieNode<unknown>): void =>
    node.children?.forEach((child, word) => {
      wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
      countWords(child);
    });
  countWords(getMealTrie());
  countWords(getPhraseTrie());
  return wordCounts;
});

export function hasUnknownWord(text: string): boolean {
  return tokenizeName(text).some((token) => token.length > 1 && !/^\d/.test(token) && !getWordCounts().has(token));
}

/** Returns a spelling of the normalized word `key` as the data files have it: "cookie" for "cooky". */
export function getSurfaceForm(key: string): string {
  const stem = key.slice(0, -1);
  const names = [
    ...getLexicon().phrases.map(([phrase]) => phrase),
    ...listDishes().flatMap(({ name, synonyms }) => [name, ...synonyms]),
  ];
  const words = names.filter((name) => name.includes(stem)).flatMap(splitWords);
  return words.includes(key) ? key : (words.find((word) => normalizeWord(word) === key) ?? key);
}
