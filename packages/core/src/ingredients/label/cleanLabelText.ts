import { resolveIngredient } from '../matchIngredient';

/** Stands for "contains 2% or less of" in cleaned text. */
export const TRACE_MARKER = '§';

const ENTITY_TEXT: Record<string, string> = { amp: '&', lt: '<', apos: "'", '#39': "'" };
const HEADING_PATTERN =
  /\bingr[eé]diente?s?(?: list)?(?: ?[:;.-]|(?= [a-z]))(?! ?(?:in |are |from |of |not |to |that |may |and |derived|listed|highlighted|underlined|marked))/gi;
/** Text before a heading is a list of its own, and not a preamble, from this many recognized items. */
const MIN_LIST_ITEM_COUNT = 2;

const SMALL_PERCENT = String.raw`(?:[0-2]?\.\d{1,2}|1/\d{1,2}(?:th)? of 1|[12]|two|one) ?(?:%|percent)`;
const TRACE_PATTERN = new RegExp(
  String.raw`(?:\b(?:and |with |may )?contain(?:s|ing)?:? |\band |\bwith )?` +
    String.raw`(?:(?:less than|not? more than|<) ?${SMALL_PERCENT}(?: or less)?|\b${SMALL_PERCENT} (?:or|of|and) less)` +
    String.raw`(?: of\b| each\b| the\b| following\b| ingredients\b){0,6} ?:?`,
  'gi',
);
const CHOICE_PATTERN =
  /(?:(?:may )?contain(?:s|ing)?:? )?(?:(?:one|1|two) or more|some or all|any(?= of))(?: of)?(?: the)?(?: followings?)?(?: oils)? ?:?|in var(?:ying|iable) proportions?/gi;

const ALLERGEN_WORDS = `milk dairy lactose eggs? soya? soy(?:a)?beans? wheat gluten barley rye oats? cereals? peanuts? tree
  nuts? almonds? cashews? walnuts? pecans? hazelnuts? pistachios? macadamias? brazil coconuts? sesame seeds? mustard celery
  fish anchov(?:y|ies) tuna salmon cod pollock shellfish shrimp crab crustaceans? moll?us[ck]s? lupin sul(?:ph|f)ites?
  sul(?:ph|f)ur dioxide phenylalanine naturally occurring ingredients? products? derivatives? containing and or`;
const ALLERGEN_WORD_PATTERN = new RegExp(`^(?:${ALLERGEN_WORDS.split(/\s+/).join('|')})$`, 'i');
const CONTAINS_PATTERN = /\b(?:product )?contains?\b:?((?:[^.;()]|\([^.()]{0,80}\)){0,200})/gi;

const STATEMENT_OPENINGS = [
  'ma?y (?:also )?contains?',
  '(?:peut contenir|puede contener|contient|contiene)',
  '(?:can|could|might) contain',
  '(?:contains )?traces? (?:amounts )?of(?! lime)',
  'allerg(?:y|ens?|ies)',
  'for allergens',
  'contains no',
  'does not contain',
  'free from',

  '(?:not |un)?suitable for',
  '(?:made|produced|manufactured|processed|packed|packaged|prepared) (?:in|on|by|for) (?:an?|the|shared|equipment|facilit\\w+)',
  '(?:distributed|manufactured|imported|certified organic) (?:by|for)',
  'product of',
  'origin(?: of|:)',
  'this (?:\\w+ )?(?:product|food|item)',
  'phenylketonurics?',
  'adds an? (?:trivial|negligible|dietarily|insignificant)',
  '(?:a )?dietarily insignificant',
  '(?:ingredients? )?not (?:found )?in regular',
  '(?:(?:milk |dark |white |plain )?chocolate )?contains:? (?:cocoa solids|milk solids \\d|vegetable fats? in addition)',
  '(?:minimum |min )(?:cocoa|milk) solids',
  '(?:dry )?(?:cocoa|milk) solids:? ?[\\d.]+ ?% ?min\\w*',
  '(?:total |minimum )?(?:milk|cocoa|cacao|fruit|juice|meat|sugar|fat) content',
  'not a significant source',
  'dietary advice',
  '(?:mix|ingredients|proportions?) may vary',
  '(?:prepared|made) with \\d+ ?g',
  '(?:although|whilst|while) (?:every|extra|great|we)',
  'caution',
  'warning',
];
/** A statement runs to the end of its sentence or of its enclosing bracket. */
const STATEMENT_PATTERN = new RegExp(
  String.raw`\b(?:${STATEMENT_OPENINGS.join('|')})\b(?:[^.()]|\.\d|\([^.()]{0,200}\)){0,400}`,
  'gi',
);
/** Opens a panel that follows the ingredient list on a package. */
const TRAILING_PANEL_PATTERN =
  /\b(?:nutrition(?:al)? (?:facts|information|values|declaration)|\. nutrition\b|(?:total|saturated) fat|calories|valeurs? nutriti|glucides|mati[eè]res grasses \(g|kcal|daily value|amount per|typical values|serving size|storage\b|store (?:in|at|cool)|keep (?:refrigerated|frozen|in a|cool)|refrigerate after|best before|use by|(?:cooking|heating) instructions|directions\b|net w(?:eigh)?t|once opened|www\.)/i;

function normalizeCharacters(text: string): string {
  const joinedText = text.replace(/([a-z])-[ \t]*\r?\n\s*(?=[a-z])/gi, '$1');
  // Line breaks separate ingredients only in a list that has no other separator.
  return (/[,;]/.test(joinedText) ? joinedText : joinedText.replace(/[\r\n]+/g, ', '))
    .replace(/&(#?\w{2,6});/g, (_, name: string) => (Object.hasOwn(ENTITY_TEXT, name) ? ENTITY_TEXT[name]! : ' '))
    .replace(/[_*†‡¹²³°^®™"“”§\u00ad\u200b\ufeff]/g, '')
    .normalize('NFKC')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/\s+/g, ' ')
    .replace(/(\d),(\d{1,2} ?%)/g, '$1.$2')
    .replace(/\b(no|vit|min|st|approx|spp?|subsp|[lbs])\.(?= ?\w)/gi, '$1 ')
    .replace(/\bmono ?-?,? ?(?:and|&) ?-?di/gi, 'mono- and di')
    .replace(/ ?(?:and|&) ?[/\\] ?or\b/gi, ' or')
    .replace(/[•·●|、]| [-–—] /g, ',');
}

function removeTrailingPanel(text: string): string {
  const index = text.search(TRAILING_PANEL_PATTERN);
  if (index < 0) return text;
  // In "(adds no calories), palm oil" the list continues.
  const isBracketed =
    /\([^()]*$/.test(text.slice(Math.max(0, index - 80), index)) && /^[^()]{0,80}\) ?,/.test(text.slice(index));
  return isBracketed ? text : text.slice(0, index);
}

/** Drops what precedes the "Ingredients" heading, and the panels that follow each list. */
function extractLists(text: string): string {
  const [preamble = '', ...lists] = text.split(HEADING_PATTERN);
  if (lists.length === 0) return removeTrailingPanel(text);
  const isPreambleList =
    preamble.split(',').filter((item) => resolveIngredient(item)).length >= MIN_LIST_ITEM_COUNT &&
    !TRAILING_PANEL_PATTERN.test(preamble);
  const hasList = lists.some((list) => list.includes(',')) || /\bingr[eé]diente?s? ?:/i.test(text);
  return (isPreambleList || !hasList ? [preamble, ...lists] : lists).map(removeTrailingPanel).join('. ');
}

export function isAllergenList(text: string): boolean {
  return text.match(/[a-z]+/gi)?.every((word) => ALLERGEN_WORD_PATTERN.test(word)) ?? false;
}

/** Reduces label text to its ingredient list, with round brackets only and `TRACE_MARKER` before traces. */
export function cleanLabelText(text: string): string {
  const markedText = normalizeCharacters(text).replace(TRACE_PATTERN, TRACE_MARKER).replace(CHOICE_PATTERN, ' ');
  return extractLists(markedText.replace(/^(?:keep|store|refrigerate)\b[^.,]{0,60}\./i, ''))
    .replace(STATEMENT_PATTERN, '')
    .replace(CONTAINS_PATTERN, (_, list: string, offset: number) =>
      offset > 0 && isAllergenList(list) ? '' : `,${list}`,
    );
}
