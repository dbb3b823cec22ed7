import { getPhraseTrie, type PhraseNode } from '../lexiconIndex';
import { createLazyGetter, memoizeByText } from '../memoize';
import { normalizeWord } from '../tokenize';

/** Shorter words have too many neighbours; only `OCR_CONFUSIONS` apply to them. */
const MIN_EDIT_WORD_LENGTH = 6;
const MAX_WORD_LENGTH = 24;
const OCR_CONFUSIONS = [
  ['i', 'l'],
  ['l', 'i'],
  ['1', 'l'],
  ['1', 'i'],
  ['0', 'o'],
  ['rn', 'm'],
  ['m', 'rn'],
] as const;

const getVocabulary = createLazyGetter(() => {
  const words = new Set<string>();
  const addWords = (node: PhraseNode): void =>
    node.children?.forEach((child, word) => {
      words.add(word);
      addWords(child);
    });
  addWords(getPhraseTrie());
  const wordsByInitial = new Map<string, string[]>();
  for (const word of words) {
    const initial = word.charAt(0);
    if (!wordsByInitial.get(initial)?.push(word)) wordsByInitial.set(initial, [word]);
  }
  return { words, wordsByInitial };
});

/** Tells whether one insertion, deletion, substitution or transposition turns `first` into `second`. */
function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);
  if (first.length < second.length) return first.slice(index) === second.slice(index + 1);
  const editLength = first[index] === second[index + 1] && first[index + 1] === second[index] ? 2 : 1;
  return first.slice(index + editLength) === second.slice(index + editLength);
}

const findCorrection = memoizeByText((word): string | null => {
  const { words, wordsByInitial } = getVocabulary();
  const stem = normalizeWord(word);
  if (words.has(stem) || word.length > MAX_WORD_LENGTH) return null;
  for (const [misread, intended] of OCR_CONFUSIONS) {
    for (let index = word.indexOf(misread); index >= 0; index = word.indexOf(misread, index + 1)) {
      const candidate = word.slice(0, index) + intended + word.slice(index + misread.length);
      if (words.has(normalizeWord(candidate))) return candidate;
    }
  }
  if (word.length < MIN_EDIT_WORD_LENGTH) return null;
  const candidates = wordsByInitial.get(word.charAt(0))?.filter((candidate) => isOneEditApart(stem, candidate));
  return candidates?.length === 1 ? candidates[0]! : null;
});

/** Replaces each unknown word that is one typing or OCR error away from exactly one lexicon word. */
export function correctSpelling(text: string): string {
  return text.replace(/[a-z01\u00c0-\u024f]{3,}/gi, (word) => findCorrection(word.toLowerCase()) ?? word);
}
