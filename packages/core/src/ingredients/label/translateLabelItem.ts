import { ADJECTIVE_TRANSLATIONS, LABEL_TRANSLATIONS } from '../lexicon/labelTranslations';
import { createLazyGetter } from '../memoize';
import { scanTermSpans } from '../parseName';
import { normalizeWord, splitList, splitWords, tokenizeName } from '../tokenize';

const MAX_PHRASE_WORD_COUNT = 3;
const MAX_NAME_WORD_COUNT = 12;
/** With more words that neither language explains, the text is garbled or is no ingredient. */
const MAX_UNKNOWN_WORD_COUNT = 2;
const HEAD_WORDS = ['acid', 'butter', 'fat', 'flour', 'oil', 'salt', 'sugar', 'water'];

const getTranslations = createLazyGetter(() => {
  const translations = new Map<string, string>();
  const addPhrases = (phrases: string[], english: string): void =>
    phrases.forEach((phrase) => translations.set(tokenizeName(phrase).join(' '), english));
  for (const [english, adjectives] of Object.entries(ADJECTIVE_TRANSLATIONS)) {
    for (const word of splitList(adjectives))
      addPhrases([word, word.endsWith('o') ? `${word.slice(0, -1)}a` : `${word}e`], english);
  }
  for (const [english, phrases] of Object.entries(LABEL_TRANSLATIONS)) addPhrases(splitList(phrases), english);
  return translations;
});

/** Words of translated phrases that the English lexicon cannot read. */
const getForeignWords = createLazyGetter(() => {
  const foreignWords = new Set<string>();
  for (const phrase of getTranslations().keys()) {
    const tokens = phrase.split(' ');
    for (const { term, startIndex } of scanTermSpans(tokens))
      if (term.kind === 'unknown') foreignWords.add(tokens[startIndex]!);
  }
  return foreignWords;
});

function isForeignWord(token: string): boolean {
  return getForeignWords().has(token);
}

/** Tells from the tokens of a name that is already read whether `translateLabelItem` could translate its `text`. */
export function canBeForeign(text: string, tokens: readonly string[]): boolean {
  return tokens.some(isForeignWord) || text.includes("'") || text.includes('’');
}

/**
 * Translates a French or Spanish ingredient name word by word; null for any other text. Both languages put the head
 * first, so the word order is reversed: "huile de tournesol" is "sunflower oil".
 */
export function translateLabelItem(text: string): string | null {
  const translations = getTranslations();
  const words = splitWords(text.replace(/\b([dl])['’]/g, '$1 ').replace(/ (?:non|sans|sin) \S+/g, ''));
  if (words.length > MAX_NAME_WORD_COUNT) return null;
  const tokens = words.map(normalizeWord);
  if (!tokens.some(isForeignWord)) return null;
  const phrases: string[][] = [[]];
  let hasForeignWord = false;
  let unknownWordCount = 0;
  let previousEnglish: string | undefined;
  for (let index = 0; index < words.length;) {
    let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - index);
    while (wordCount > 1 && !translations.has(tokens.slice(index, index + wordCount).join(' '))) wordCount--;
    const phraseTokens = tokens.slice(index, index + wordCount);
    const english = translations.get(phraseTokens.join(' '));
    if (english !== undefined) hasForeignWord ||= phraseTokens.some(isForeignWord);
    else if (scanTermSpans(phraseTokens)[0]!.term.kind === 'unknown') unknownWordCount++;
    // A head that follows no preposition starts a new item whose comma is missing.
    if (english === 'and' || (index > 0 && previousEnglish !== '' && HEAD_WORDS.includes(english ?? '')))
      phrases.push([]);
    previousEnglish = english;
    if (english !== '' && english !== 'and') phrases[phrases.length - 1]!.push(english ?? words[index]!);
    index += wordCount;
  }
  return hasForeignWord && unknownWordCount <= MAX_UNKNOWN_WORD_COUNT
    ? phrases.map((phrase) => phrase.reverse().join(' ')).join(' and ')
    : null;
}
