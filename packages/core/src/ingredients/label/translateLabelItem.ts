import { LABEL_TRANSLATIONS } from '../lexicon/labelTranslations';
import { createLazyGetter } from '../memoize';
import { scanTermSpans } from '../parseName';
import { normalizeWord, splitList, splitWords, tokenizeName } from '../tokenize';

const MAX_PHRASE_WORD_COUNT = 3;
const MAX_NAME_WORD_COUNT = 12;
const HEAD_WORDS = ['acid', 'butter', 'fat', 'flour', 'oil', 'salt', 'sugar', 'water'];

const getTranslations = createLazyGetter(
  () =>
    new Map(
      Object.entries(LABEL_TRANSLATIONS).flatMap(([english, phrases]) =>
        splitList(phrases).map((phrase) => [tokenizeName(phrase).join(' '), english] as const),
      ),
    ),
);

/**
 * Translates a French or Spanish ingredient name word by word; null for any other text. Both languages put the head
 * first, so the word order is reversed: "huile de tournesol" is "sunflower oil".
 */
export function translateLabelItem(text: string): string | null {
  const translations = getTranslations();
  const words = splitWords(text.replace(/\b([dl])['’]/g, '$1 ').replace(/ (?:non|sans|sin) \S+/g, ''));
  if (words.length > MAX_NAME_WORD_COUNT) return null;
  const tokens = words.map(normalizeWord);
  const phrases: string[][] = [[]];
  let hasForeignWord = false;
  let previousEnglish: string | undefined;
  for (let index = 0; index < words.length;) {
    let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - index);
    while (wordCount > 1 && !translations.has(tokens.slice(index, index + wordCount).join(' '))) wordCount--;
    const phraseTokens = tokens.slice(index, index + wordCount);
    const english = translations.get(phraseTokens.join(' '));
    if (english !== undefined)
      hasForeignWord ||= scanTermSpans(phraseTokens).some(({ term }) => term.kind === 'unknown');
    // A head that follows no preposition starts a new item whose comma is missing.
    if (english === 'and' || (index > 0 && previousEnglish !== '' && HEAD_WORDS.includes(english ?? '')))
      phrases.push([]);
    previousEnglish = english;
    if (english !== '' && english !== 'and') phrases[phrases.length - 1]!.push(english ?? words[index]!);
    index += wordCount;
  }
  return hasForeignWord ? phrases.map((phrase) => phrase.reverse().join(' ')).join(' and ') : null;
}
