import { resolveIngredient } from '../matchIngredient';
import { memoizeByText } from '../memoize';
import {
  ALLERGEN_WORD_PATTERN,
  CHOICE_PATTERN,
  CLAIM_PATTERN,
  CONTAINS_PATTERN,
  HEADING_PATTERN,
  PANEL_KEYWORDS,
  STATEMENT_KEYWORDS,
  STATEMENT_PATTERN,
  TRACE_PATTERN,
  TRAILING_PANEL_PATTERN,
} from './labelPhrases';

/** Stands for "contains 2% or less of" in cleaned text. */
export const TRACE_MARKER = '§';

const ENTITY_TEXT = new Map(Object.entries({ amp: '&', lt: '<', apos: "'", '#39': "'" }));
const MAX_KEYWORD_OFFSET = 50;
const LEADING_ADVICE_PATTERN = /^(?:(?:keep|store|refrigerate)\b[^.,]{0,60}\.|\([^(),]{0,60}\) ?:)/;
const SPECIAL_CHARACTER_PATTERN = /[^ !#-),-Za-z]/;

function joinLines(text: string): string {
  const joinedText = text.replace(/([a-z])-[ \t]*\r?\n\s*(?=[a-z])/g, '$1');
  // Line breaks separate ingredients only in a list that has no other separator.
  return joinedText.replace(/[\r\n]+/g, /[,;]/.test(joinedText) ? ' ' : ', ');
}

/** Returns lower-case text on one line, with round brackets and without markup. */
function normalizeCharacters(rawText: string): string {
  const text = rawText.replaceAll('*', '').replaceAll('_', '').replaceAll('[', '(').replaceAll(']', ')');
  if (!SPECIAL_CHARACTER_PATTERN.test(text) && !text.includes('  ') && !(text.includes('&') && text.includes(';')))
    return text.toLowerCase();
  return joinLines(
    text
      .replace(/[†‡¹²³°^®™"“”§\u00ad\u200b\ufeff]|\b\+{1,3}(?![+\w])/g, '')
      .normalize('NFKC')
      .toLowerCase(),
  )
    .replace(/&(#?\w{2,6});/g, (_, name: string) => ENTITY_TEXT.get(name) ?? ' ')
    .replace(/[{}•·●|、]/g, (symbol) => (symbol === '{' ? '(' : symbol === '}' ? ')' : ','))
    .replace(/[^!-\uffff]+/g, ' ');
}

/** Each match of `pattern` includes one of `keywords`, at most `MAX_KEYWORD_OFFSET` characters from its start. */
type Rewrite = { keywords: string[]; pattern: RegExp; replacement: string };

const REWRITES: Rewrite[] = [
  { keywords: ['%'], pattern: /(\d),(\d{1,2} ?%)/g, replacement: '$1.$2' },
  {
    keywords: ['.'],
    pattern: /\b(?=[a-z]{1,6}\.)(no|vit|min|st|approx|spp?|subsp|[lbs])\.(?= ?\w)/g,
    replacement: '$1 ',
  },
  { keywords: ['glycer'], pattern: /\bmono ?-?,? ?(?:and|&) ?-?di/g, replacement: 'mono- and di' },
  { keywords: ['/', '\\'], pattern: / ?(?:and|&) ?[/\\] ?or\b/g, replacement: ' or' },
  { keywords: ['- ', '–', '—'], pattern: / [-–—] /g, replacement: ',' },
  { keywords: ['less', 'than', '<'], pattern: TRACE_PATTERN, replacement: TRACE_MARKER },
  { keywords: ['more', 'r all', 'y of', 'proportion'], pattern: CHOICE_PATTERN, replacement: ' ' },
  {
    keywords: ['solids', 'content', 'contains no', 'product of', 'origine', 'addition'],
    pattern: CLAIM_PATTERN,
    replacement: '',
  },
  { keywords: ['d in:'], pattern: /\b(fried|cooked) in:/g, replacement: '$1 in' },
  // A bracket that follows an item names its contents, unlike the allergen statement that follows the list.
  {
    keywords: ['(contain', '(from', '(includes'],
    pattern:
      /([a-z)%] ?\()(?:contains|from|includes):? (?=[a-z, ]{0,30}\b(?:milk|dairy|eggs?|pork|beef|fish|shrimp)\b)/g,
    replacement: '$1',
  },
];

const STATEMENT_REMOVAL: Rewrite = { keywords: STATEMENT_KEYWORDS, pattern: STATEMENT_PATTERN, replacement: '' };

/** Returns the index of the first of `keywords` in `text`, or the length of `text` if it has none. */
function findFirstKeyword(text: string, keywords: readonly string[]): number {
  let firstIndex = text.length;
  for (let position = 0; position < keywords.length; position++) {
    const index = text.indexOf(keywords[position]!);
    if (index >= 0 && index < firstIndex) firstIndex = index;
  }
  return firstIndex;
}

/** A substring search is far cheaper than a pattern, so the pattern runs only from the first keyword on. */
function applyRewrite(text: string, { keywords, pattern, replacement }: Rewrite): string {
  const firstIndex = findFirstKeyword(text, keywords);
  if (firstIndex === text.length) return text;
  const startIndex = Math.max(0, text.lastIndexOf(' ', firstIndex - MAX_KEYWORD_OFFSET));
  return text.slice(0, startIndex) + text.slice(startIndex).replace(pattern, replacement);
}

function removeTrailingPanel(text: string): string {
  const index = findFirstKeyword(text, PANEL_KEYWORDS) < text.length ? text.search(TRAILING_PANEL_PATTERN) : -1;
  if (index < 0) return text;
  // In "(adds no calories), palm oil" the list continues.
  const isBracketed =
    /\([^()]*$/.test(text.slice(Math.max(0, index - 80), index)) && /^[^()]{0,80}\) ?,/.test(text.slice(index));
  return isBracketed ? text : text.slice(0, index);
}

/** Drops what precedes the "Ingredients" heading, and the panels that follow each list. */
function extractLists(text: string): string {
  if (!text.includes('ingr')) return removeTrailingPanel(text);
  const [preamble = '', ...lists] = text.split(HEADING_PATTERN);
  const preambleItems = preamble.split(',').slice(0, -1);
  // Text before a heading is a list of its own if most of its items are foods.
  const isPreambleList =
    preambleItems.filter((item) => resolveIngredient(item)).length > preambleItems.length / 2 &&
    !TRAILING_PANEL_PATTERN.test(preamble);
  const hasList = lists.some((list) => list.includes(',')) || /\bingr[eé]diente?s? ?:/.test(text);
  return (isPreambleList || !hasList ? [preamble, ...lists] : lists).map(removeTrailingPanel).join('. ');
}

export const isAllergenList = memoizeByText(
  (text) => text.match(/[a-z]+/g)?.every((word) => ALLERGEN_WORD_PATTERN.test(word)) ?? false,
);

/** Reduces label text to its ingredient list, in lower case and with `TRACE_MARKER` before traces. */
export function cleanLabelText(rawText: string): string {
  const plainText = normalizeCharacters(rawText.endsWith('.') ? rawText.slice(0, -1) : rawText);
  const rewrittenText = REWRITES.reduce(applyRewrite, plainText).replace(LEADING_ADVICE_PATTERN, '');
  const text = applyRewrite(extractLists(rewrittenText), STATEMENT_REMOVAL);
  return text.includes('contain')
    ? text.replace(CONTAINS_PATTERN, (_, list: string, offset: number) =>
        offset > 0 && isAllergenList(list) ? '' : `,${list}`,
      )
    : text;
}
