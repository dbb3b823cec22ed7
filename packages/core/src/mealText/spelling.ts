import { createLazyGetter, memoizeByText } from '../ingredients/memoize';
import { normalizeWord } from '../ingredients/tokenize';
import { isWithinEditDistance } from './editDistance';
import { getWordCounts } from './vocabulary';

export type SpellingCorrection = { typed: string; corrected: string };

export type SpellingCandidate = {
  word: string;
  /**
   * True for a slip that rarely yields another word: a doubled, swapped or dropped letter, or one edit in a long word.
   * Any other near miss may be a food that the lexicon lacks, as "pasty" is to "pasta".
   */
  isConfident: boolean;
};

const MIN_WORD_LENGTH = 4;
const MIN_LONG_WORD_LENGTH = 7;

/** Reduces a word to a key that doubled letters and same-sounding spellings share. */
function getPhoneticKey(word: string): string {
  return word
    .replace(/ck|c(?=[aoulr])/g, 'k')
    .replaceAll('ph', 'f')
    .replace(/(.)\1+/g, '$1');
}

/** Words by first letter, most frequent first. */
const getWordsByInitial = createLazyGetter(() => {
  const wordsByInitial = new Map<string, string[]>();
  for (const [word] of [...getWordCounts()].sort((first, second) => second[1] - first[1])) {
    if (word.length < MIN_WORD_LENGTH) continue;
    const words = wordsByInitial.get(word[0]!);
    if (words) words.push(word);
    else wordsByInitial.set(word[0]!, [word]);
  }
  return wordsByInitial;
});

const sortLetters = (word: string): string => [...word].sort().join('');
const removeInnerVowels = (word: string): string => word.replace(/\B[aeiou]\B/g, '');

function isConfidentMatch(typed: string, word: string): boolean {
  const typedKey = getPhoneticKey(typed);
  const wordKey = getPhoneticKey(word);
  if (typedKey === wordKey) return true;
  if (Math.min(typed.length, word.length) >= MIN_LONG_WORD_LENGTH) {
    if (isWithinEditDistance(typedKey, wordKey, 1)) return true;
  }
  if (!isWithinEditDistance(typed, word, 1)) return false;
  const isVowelDropped = typed.length < word.length && removeInnerVowels(typed) === removeInnerVowels(word);
  return word.length >= MIN_LONG_WORD_LENGTH || isVowelDropped || sortLetters(typed) === sortLetters(word);
}

/** Returns the known word that `typedWord` most likely misspells; null if it is known itself or near none. */
export const findSpellingCandidate = memoizeByText((typedWord): SpellingCandidate | null => {
  const typed = normalizeWord(typedWord);
  if (typedWord.length < MIN_WORD_LENGTH || getWordCounts().has(typed)) return null;
  const maxEditCount = typed.length >= MIN_LONG_WORD_LENGTH ? 2 : 1;
  const nearWords = (getWordsByInitial().get(typed[0]!) ?? []).filter(
    (word) => Math.abs(word.length - typed.length) <= maxEditCount && isWithinEditDistance(typed, word, maxEditCount),
  );
  const confidentWord = nearWords.find((word) => isConfidentMatch(typed, word));
  const word = confidentWord ?? nearWords.find((word) => isWithinEditDistance(typed, word, 1)) ?? nearWords[0];
  return word === undefined ? null : { word, isConfident: word === confidentWord };
});
