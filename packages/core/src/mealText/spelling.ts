import { createLazyGetter, memoizeByText } from '../ingredients/memoize';
import { normalizeWord, splitWords } from '../ingredients/tokenize';
import { isWithinEditDistance } from './editDistance';
import { getSurfaceForm, getWordCounts } from './vocabulary';

export type SpellingCorrection = {
  typed: string;
  corrected: string;
  /** False if the word stayed as typed and unrecognized, so that `corrected` is only a suggestion. */
  isApplied: boolean;
};

export type SpellingCandidate = {
  word: string;
  /**
   * True for a slip that does not yield another word: a doubled letter, swapped letters, or a wrong vowel inside a long
   * word. Any other near miss may be a food that the lexicon lacks, as "cinnabon" is to "cinnamon".
   */
  isConfident: boolean;
};

const MIN_WORD_LENGTH = 4;
const MIN_DISTINCTIVE_WORD_LENGTH = 6;
const MIN_LONG_WORD_LENGTH = 7;

/** Reduces a word to a key that doubled letters and same-sounding spellings share. */
function getPhoneticKey(word: string): string {
  return word
    .replace(/(.)\1+/g, '$1')
    .replace(/ck|c(?=[aoulr])/g, 'k')
    .replaceAll('ph', 'f');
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
  if (word.length < MIN_DISTINCTIVE_WORD_LENGTH) return false;
  if (sortLetters(typed) === sortLetters(word)) return isWithinEditDistance(typed, word, 1);
  const hasVowelSlip =
    removeInnerVowels(typedKey) === removeInnerVowels(wordKey) && isWithinEditDistance(typedKey, wordKey, 1);
  return hasVowelSlip && (typed.length < word.length || word.length >= MIN_LONG_WORD_LENGTH);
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
  return word === undefined ? null : { word: getSurfaceForm(word), isConfident: word === confidentWord };
});

/** Replaces each word of `text` that is `typed`, in any letter case and with any accents. */
export function replaceMisspelling(text: string, { typed, corrected }: SpellingCorrection): string {
  return text.replace(/[a-z\u00c0-\u024f'’]+/gi, (word) => (splitWords(word)[0] === typed ? corrected : word));
}
