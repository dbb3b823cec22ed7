import { getPhraseTrie, type PhraseNode } from '../lexiconIndex';
import { createLazyGetter, memoizeByText } from '../memoize';
import { getIndexForm, normalizeWord } from '../tokenize';

/** Shorter words have too many neighbours; only `OCR_CONFUSIONS` and transpositions apply to them. */
const MIN_EDIT_WORD_LENGTH = 6;
const MIN_PART_LENGTH = 3;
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

/** One edit after the first letter leaves the start or the end of a word intact. */
function listWordShapes(word: string): string[] {
  return [word.slice(0, 3), `${word.charAt(0)}-${word.slice(-2)}`];
}

const getVocabulary = createLazyGetter(() => {
  const words = new Set<string>();
  const addWords = (node: PhraseNode): void =>
    node.children?.forEach((child, word) => {
      words.add(word);
      addWords(child);
    });
  addWords(getPhraseTrie());
  const wordsByShape = new Map<string, string[]>();
  for (const word of words) {
    for (const shape of listWordShapes(word)) if (!wordsByShape.get(shape)?.push(word)) wordsByShape.set(shape, [word]);
  }
  return { words, wordsByShape };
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
  const { words, wordsByShape } = getVocabulary();
  const stem = normalizeWord(word);
  if (words.has(stem) || word.length > MAX_WORD_LENGTH) return null;
  for (const [misread, intended] of OCR_CONFUSIONS) {
    for (let index = word.indexOf(misread); index >= 0; index = word.indexOf(misread, index + 1)) {
      const candidate = word.slice(0, index) + intended + word.slice(index + misread.length);
      if (words.has(getIndexForm(candidate))) return candidate;
    }
  }
  for (let index = 1; word.length < MIN_EDIT_WORD_LENGTH && index < word.length - 1; index++) {
    const transposed = word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
    if (word.length > MIN_PART_LENGTH && words.has(getIndexForm(transposed))) return transposed;
  }
  if (word.length < MIN_EDIT_WORD_LENGTH || /ed$|[^a-z]/.test(word)) return null;
  const candidates = new Set<string>();
  for (const shape of listWordShapes(stem)) {
    wordsByShape.get(shape)?.forEach((candidate) => isOneEditApart(stem, candidate) && candidates.add(candidate));
  }
  if (candidates.size === 1) return [...candidates][0]!;
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index++) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => words.has(getIndexForm(part)))) return parts.join(' ');
  }
  return null;
});

/** Repairs an unknown last word from the word before it: "soybean oi", "wheat four", "su gar". */
function completePhrase(text: string): string {
  const [previousWord = '', lastWord = ''] = text.toLowerCase().split(' ').slice(-2);
  if (!/^[a-z]{2,}$/.test(lastWord) || getVocabulary().words.has(normalizeWord(lastWord))) return text;
  if (getVocabulary().words.has(getIndexForm(previousWord + lastWord))) {
    return text.slice(0, -lastWord.length - 1) + lastWord;
  }
  const nextWords = getPhraseTrie().children?.get(normalizeWord(previousWord))?.children?.keys() ?? [];
  const candidates = [...nextWords].filter((word) => word.startsWith(lastWord) || isOneEditApart(word, lastWord));
  return candidates.length === 1 ? text.slice(0, -lastWord.length) + candidates[0]! : text;
}

/** Replaces each unknown word that is one typing or OCR error away from exactly one lexicon word. */
export function correctSpelling(text: string): string {
  return completePhrase(text).replace(
    /[a-z01\u00c0-\u024f]{3,}/gi,
    (word) => findCorrection(word.toLowerCase()) ?? word,
  );
}
