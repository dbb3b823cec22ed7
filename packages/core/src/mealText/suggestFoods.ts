import { listDishes } from '../dishes';
import { getLexicon } from '../ingredients/lexiconIndex';
import { createLazyGetter } from '../ingredients/memoize';
import { normalizeWord, splitWords } from '../ingredients/tokenize';
import { isWithinEditDistance } from './editDistance';

export type FoodSuggestion = { name: string; kind: 'ingredient' | 'dish' };
export type SuggestionOptions = { kind?: FoodSuggestion['kind']; limit?: number };

type Entry = FoodSuggestion & {
  /** The canonical name. Synonyms of one food are suggested once. */
  identity: string;
  /** The words of `name`, each after a space, so that `includes` finds the start of a word. */
  searchText: string;
  rank: number;
};

const DEFAULT_LIMIT = 8;
const MAX_QUERY_LENGTH = 60;
const FUNCTION_WORD_PATTERN = /^(?:an?|and|with|no|of|on|in|or|the|some|for)$/;
const MIN_MISSPELLED_LENGTH = 4;
/** Rank penalties, in characters of name length. */
const SYNONYM_PENALTY = 8;
const RARE_INGREDIENT_PENALTY = 10;
const ADDITIVE_PENALTY = 100;

function listEntries(): Entry[] {
  const entries: Entry[] = [];
  const addEntry = (name: string, identity: string, kind: Entry['kind'], penalty: number): void => {
    const rank = name.length + penalty + (name === identity ? 0 : SYNONYM_PENALTY);
    entries.push({ name, kind, identity, searchText: ` ${splitWords(name).join(' ')}`, rank });
  };
  const dishCounts = new Map<string, number>();
  for (const dish of listDishes()) {
    for (const name of [dish.name, ...dish.synonyms]) addEntry(name, dish.name, 'dish', 0);
    for (const { name } of dish.ingredients) dishCounts.set(name, (dishCounts.get(name) ?? 0) + 1);
  }
  for (const [name, term] of getLexicon().phrases) {
    if (term.kind !== 'food') continue;
    // An ingredient that many dishes use is one that people often mean.
    const rarityPenalty = Math.max(0, RARE_INGREDIENT_PENALTY - 2 * (dishCounts.get(name) ?? 0));
    addEntry(name, term.entry.id, 'ingredient', term.entry.group === 'additive' ? ADDITIVE_PENALTY : rarityPenalty);
  }
  return entries.sort((first, second) => first.rank - second.rank);
}

/** Entries in rank order under the first one and two letters of each of their words, and all words by first letter. */
const getIndex = createLazyGetter(() => {
  const entriesByPrefix = new Map<string, Entry[]>();
  const wordsByInitial = new Map<string, Set<string>>();
  for (const entry of listEntries()) {
    for (const word of entry.searchText.slice(1).split(' ')) {
      const initial = word.charAt(0);
      wordsByInitial.set(initial, (wordsByInitial.get(initial) ?? new Set<string>()).add(word));
      for (const prefix of [initial, word.slice(0, 2)]) {
        const entries = entriesByPrefix.get(prefix);
        if (!entries) entriesByPrefix.set(prefix, [entry]);
        else if (entries[entries.length - 1] !== entry) entries.push(entry);
      }
    }
  }
  return { entriesByPrefix, wordsByInitial };
});

/** Finds the names in which each of `words` starts a word. Names that start with all of them come first. */
function searchWords(
  words: readonly string[],
  { kind, limit = DEFAULT_LIMIT }: SuggestionOptions,
  isStartRequired: boolean,
): FoodSuggestion[] {
  const { entriesByPrefix } = getIndex();
  const candidates = words
    .map((word) => entriesByPrefix.get(word.slice(0, 2)) ?? [])
    .reduce((shortest, entries) => (entries.length < shortest.length ? entries : shortest));
  const wordStarts = words.map((word) => ` ${word}`);
  const queryText = wordStarts.join('');

  const tiers: [exact: Entry[], leading: Entry[], inner: Entry[]] = [[], [], []];
  for (const entry of candidates) {
    if (kind !== undefined && entry.kind !== kind) continue;
    const { searchText } = entry;
    if (searchText.startsWith(queryText)) tiers[searchText === queryText ? 0 : 1].push(entry);
    else if (!isStartRequired && wordStarts.every((start) => searchText.includes(start))) tiers[2].push(entry);
  }

  const suggestions: FoodSuggestion[] = [];
  const seenKeys = new Set<string>();
  for (const { name, kind, identity, searchText } of tiers.flat()) {
    if (suggestions.length >= limit) break;
    const singularText = searchText.replace(/s$/, '');
    if (!seenKeys.has(identity) && !seenKeys.has(singularText)) suggestions.push({ name, kind });
    seenKeys.add(identity).add(singularText);
  }
  return suggestions;
}

/** Returns `word` if a known word starts with it, and otherwise its singular or the known word one edit away. */
function correctPrefix(word: string): string {
  const knownWords = [...(getIndex().wordsByInitial.get(word.charAt(0)) ?? [])];
  const prefix = [word, normalizeWord(word)].find((text) => knownWords.some((known) => known.startsWith(text)));
  if (prefix !== undefined || word.length < MIN_MISSPELLED_LENGTH) return prefix ?? word;
  return knownWords.find((known) => isWithinEditDistance(word, known, 1, true)) ?? word;
}

/** Builds the index ahead of the first keystroke. */
export function prepareSuggestions(): void {
  getIndex();
}

/** Suggests dishes and ingredients for a partly typed name, best first. It tolerates one typing error per word. */
export function suggestFoods(query: string, options: SuggestionOptions = {}): FoodSuggestion[] {
  const words = query.length <= MAX_QUERY_LENGTH ? splitWords(query) : [];
  if (words.length === 0) return [];
  const suggestions = searchWords(words, options, false);
  return suggestions.length > 0 ? suggestions : searchWords(words.map(correctPrefix), options, false);
}

export type MealTextCompletion = FoodSuggestion & {
  /** The whole text after the suggestion is accepted. */ text: string;
};

/** Suggests completions of the name that is being typed at the end of `text`: "korma with na" offers naan. */
export function suggestCompletions(text: string, limit = DEFAULT_LIMIT): MealTextCompletion[] {
  const tail = /[a-z\u00c0-\u024f'’ -]*$/i.exec(text.slice(-MAX_QUERY_LENGTH))![0];
  const wordMatches = [...tail.matchAll(/[^ -]+/g)];
  // The longest run of last words that starts a name wins: "fish and ch" is fish and chips, not cheese.
  for (const match of wordMatches) {
    const query = tail.slice(match.index);
    const words = splitWords(query);
    const isLastWord = match === wordMatches[wordMatches.length - 1];
    if (words.length === 0 || (isLastWord && (query.length < 2 || FUNCTION_WORD_PATTERN.test(words[0]!)))) break;
    let suggestions = searchWords(words, { limit: limit + 1 }, !isLastWord);
    if (suggestions.length === 0)
      suggestions = searchWords(words.map(correctPrefix), { limit: limit + 1 }, !isLastWord);
    if (suggestions.length === 0) continue;
    const precedingText = text.slice(0, text.length - query.length);
    return suggestions
      .filter(({ name }) => name.toLowerCase() !== query.trim().toLowerCase())
      .slice(0, limit)
      .map((suggestion) => ({ ...suggestion, text: `${precedingText}${suggestion.name} ` }));
  }
  return [];
}
