import { PLURAL_ONLY_WORDS, SPELLING_VARIANTS } from './lexicon/spellingVariants';
import { createLazyGetter, memoizeByText } from './memoize';

const TOKEN_PATTERN = /[a-z\u00df-\u1fff\u3040-\ud7ff]+|\d+(?:\.\d+)?%?|[,;:()&+/]/g;
const FOLDED_CHARACTER_PATTERN = /[A-Z'\u0080-\uffff]/;

function stemWord(word: string): string {
  if (word.length <= 3 || PLURAL_ONLY_WORDS.includes(word)) return word;
  let stem = word;
  if (stem.endsWith('s') && !/[su]s$/.test(stem)) stem = stem.slice(0, /(?:o|sh|x|ss)es$/.test(stem) ? -2 : -1);
  // "berries" and "cookie" both end in "y" afterwards; "peaches" and "quiche" both in "ch".
  if (stem.length > 3 && stem.endsWith('ie')) return `${stem.slice(0, -2)}y`;
  if (stem.endsWith('che')) return stem.slice(0, -1);
  return stem.length > 6 ? stem.replace('sulph', 'sulf').replace(/is(ed|er|ing)$/, 'iz$1') : stem;
}

const getCanonicalWords = createLazyGetter(() => {
  const canonicalWords = new Map([
    ['&', 'and'],
    ['+', 'and'],
    ['/', 'or'],
    ...[...';:()'].map((separator) => [separator, ','] as const),
  ]);
  for (const [word, variants] of Object.entries(SPELLING_VARIANTS)) {
    for (const variant of variants.split(' ')) canonicalWords.set(stemWord(variant), word);
  }
  return canonicalWords;
});

/** Returns the form under which a word is indexed: singular, in US spelling. */
export function getIndexForm(word: string): string {
  const stem = stemWord(word);
  return getCanonicalWords().get(stem) ?? stem;
}

export const normalizeWord = memoizeByText(getIndexForm);

/** Splits text into lower-case words without accents, numbers and separators. */
export function splitWords(text: string): string[] {
  const plainText = FOLDED_CHARACTER_PATTERN.test(text)
    ? text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f’']/g, '')
    : text;
  return plainText.match(TOKEN_PATTERN) ?? [];
}

export function tokenizeName(text: string): string[] {
  return splitWords(text).map(normalizeWord);
}

/** Splits a comma-separated list of the data files. */
export function splitList(list: string | undefined): string[] {
  return list ? list.trim().split(/,\s*/) : [];
}
