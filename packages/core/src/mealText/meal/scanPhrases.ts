import { getPhraseTrie, type Term } from '../../ingredients/lexiconIndex';
import { normalizeWord, splitWords } from '../../ingredients/tokenize';
import { sumComponentFat } from '../component';
import { parseQuantity, QUANTITY_SOURCE } from '../quantity';
import { findSpellingCandidate, type SpellingCorrection } from '../spelling';
import { getMealTrie, type Readings, type TrieNode } from '../vocabulary';
import { expandShorthand } from './shorthand';

type Token = { text: string; key: string; correction?: SpellingCorrection };

/** A run of words with all its meanings; it has none if it is an unknown word. */
export type Phrase = Readings & { text: string; term?: Term; tokens: readonly Token[] };

/** A portion with this much fat is never lower risk, so a doubtful correction to it hides nothing. */
const MIN_RICH_FAT_GRAMS = 10;
const QUANTITY_SPLIT_PATTERN = new RegExp(String.raw`(\d{1,3}(?:\.\d)? ?%|${QUANTITY_SOURCE})`);
const QUANTITY_PATTERN = new RegExp(`^${QUANTITY_SOURCE}$`);

export const joinPhrases = (phrases: readonly Phrase[]): string => phrases.map(({ text }) => text).join(' ');

function tokenizeLine(line: string): Token[] {
  return expandShorthand(line)
    .split(QUANTITY_SPLIT_PATTERN)
    .flatMap((part, index) => (index % 2 === 1 ? [part.replace(' %', '%')] : splitWords(part)))
    .map((text) => ({ text, key: normalizeWord(text) }));
}

/** Returns the value of each phrase of `trie` that starts at `startIndex`, indexed by its length minus one. */
function listPrefixValues<Value>(trie: TrieNode<Value>, tokens: Token[], startIndex: number): (Value | undefined)[] {
  const values: (Value | undefined)[] = [];
  let node = trie.children?.get(tokens[startIndex]!.key);
  while (node) {
    values.push(node.term);
    node = node.children?.get(tokens[startIndex + values.length]?.key ?? '');
  }
  return values;
}

/**
 * Covers `tokens` with the fewest phrases. A tie goes to the longer last phrase, since English puts the head last:
 * "chicken fried rice" is fried rice.
 */
function segmentTokens(tokens: Token[]): Phrase[] {
  const paths: { cost: number; startIndex: number; readings?: Readings; term?: Term }[] = [{ cost: 0, startIndex: 0 }];
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    const allReadings = listPrefixValues(getMealTrie(), tokens, startIndex);
    const terms = listPrefixValues(getPhraseTrie(), tokens, startIndex);
    for (let offset = 0; offset < Math.max(1, allReadings.length, terms.length); offset++) {
      const readings = allReadings[offset];
      const term = terms[offset];
      if (offset > 0 && !readings && !term) continue;
      const cost = paths[startIndex]!.cost + (readings || term ? 1 : 2);
      const endIndex = startIndex + offset + 1;
      if (cost < (paths[endIndex]?.cost ?? Infinity)) paths[endIndex] = { cost, startIndex, readings, term };
    }
  }

  const phrases: Phrase[] = [];
  for (let endIndex = tokens.length; endIndex > 0; endIndex = paths[endIndex]!.startIndex) {
    const { startIndex, readings, term } = paths[endIndex]!;
    const phraseTokens = tokens.slice(startIndex, endIndex);
    const text = phraseTokens.map((token) => token.text).join(' ');
    const phrase: Phrase = { ...readings, term, text, tokens: phraseTokens };
    const value = QUANTITY_PATTERN.test(text) ? parseQuantity(text) : null;
    if (value) phrase.keyword = { kind: 'count', value };
    else if (text.endsWith('%')) phrase.term ??= { kind: 'descriptor' };
    phrases.push(phrase);
  }
  return phrases.reverse();
}

/** Tests whether a doubtful correction may stand in `phrase`: its other words confirm it, or it is a fatty food. */
function supportsCorrection({ dish, term, tokens }: Phrase): boolean {
  if (tokens.some(({ correction }) => !correction)) return true;
  if (dish) return sumComponentFat(dish.ingredients) >= MIN_RICH_FAT_GRAMS;
  return term?.kind === 'food' && (term.entry.fatPer100g * term.entry.portionGrams) / 100 >= MIN_RICH_FAT_GRAMS;
}

function createCorrectedToken(correction: SpellingCorrection): Token {
  const text = correction.isApplied ? correction.corrected : correction.typed;
  return { text, key: normalizeWord(text), correction };
}

/** Splits a line into phrases, and corrects its spelling where that cannot hide a fatty food. */
export function scanPhrases(line: string): Phrase[] {
  const correctedTokens = tokenizeLine(line).map((token) => {
    const corrected = findSpellingCandidate(token.text)?.word;
    return corrected === undefined ? token : createCorrectedToken({ typed: token.text, corrected, isApplied: true });
  });
  const phrases = segmentTokens(correctedTokens);
  const acceptedTokens = phrases.flatMap((phrase) =>
    phrase.tokens.map((token) => {
      const { correction } = token;
      const isAccepted =
        !correction || findSpellingCandidate(correction.typed)!.isConfident || supportsCorrection(phrase);
      return isAccepted ? token : createCorrectedToken({ ...correction, isApplied: false });
    }),
  );
  const isUnchanged = acceptedTokens.every((token, index) => token === correctedTokens[index]);
  return isUnchanged ? phrases : segmentTokens(acceptedTokens);
}

export function listCorrections(phrases: readonly Phrase[]): SpellingCorrection[] {
  return phrases.flatMap(({ tokens }) => tokens.flatMap(({ correction }) => correction ?? []));
}
