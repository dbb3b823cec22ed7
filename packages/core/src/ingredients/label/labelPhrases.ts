// Phrases of lower-case label text that are not ingredients.

export const HEADING_PATTERN =
  /\bingr[eé]diente?s?(?: list)?(?: ?[:;.-]|(?= [a-z]))(?! ?(?:in |are |from |of |not |to |that |may |and |derived|listed|highlighted|underlined|marked))/g;

const SMALL_PERCENT = String.raw`(?:[0-2]?\.\d{1,2}|1[/⁄]\d{1,2}(?:(?:th)? of 1)?|[12]|two|one) ?(?:%|percent)`;
export const TRACE_PATTERN = new RegExp(
  String.raw`(?=[acmwlnot<.\d])(?:\b(?:(?:and |with |may )?contain(?:s|ing)?:? |and |with ))?` +
    String.raw`(?:(?:less than|not? more than|<) ?${SMALL_PERCENT}(?: or less)?|\b${SMALL_PERCENT} (?:or|of|and) less)` +
    String.raw`(?: of\b| each\b| the\b| following\b| ingredients\b){0,6} ?:?`,
  'g',
);
export const CHOICE_PATTERN =
  /(?:(?:may )?contain(?:s|ing)?:? )?(?:(?:one|1|two) or more|some or all|any(?= of))(?: of)?(?: the)?(?: followings?)?(?: oils)? ?:?|in var(?:ying|iable) proportions?/g;

const ALLERGEN_WORDS = `milk dairy lactose eggs? soya? soy(?:a)?beans? wheat gluten barley rye oats? cereals? peanuts? tree
  nuts? almonds? cashews? walnuts? pecans? hazelnuts? pistachios? macadamias? brazil coconuts? sesame seeds? mustard celery
  fish anchov(?:y|ies) tuna salmon cod pollock shellfish shrimp crab crustaceans? moll?us[ck]s? lupin sul(?:ph|f)ites?
  sul(?:ph|f)ur dioxide phenylalanine naturally occurring ingredients? products? derivatives? containing and or`;
export const ALLERGEN_WORD_PATTERN = new RegExp(`^(?:${ALLERGEN_WORDS.split(/\s+/).join('|')})$`);
export const CONTAINS_PATTERN = /\b(?:product )?contains?\b:?((?:[^.;()]|\([^.()]{0,80}\)){0,200})/g;

const FACILITY = '(?:in|on|by|for) (?:an?|the|shared|equipment|facilit\\w+)';
/** Patterns by a keyword that each of their matches includes. */
const STATEMENT_OPENINGS = {
  cont: '(?:ma?y(?: also)?|can|could|might|does not) contains?|contien[te]|peut contenir|puede contener',
  trace: '(?:contains )?traces? (?:amounts )?of(?! lime)',
  llerg: 'allerg(?:y|ens?|ies|[eè]nes)|for allergens',
  'free from': 'free from',
  'suitable for': '(?:not |un)?suitable for',
  'made ': `made (?:${FACILITY}|with \\d+ ?g)`,
  produced: `produced ${FACILITY}`,
  processed: `processed ${FACILITY}`,
  pack: `pack(?:ag)?ed ${FACILITY}`,
  prepared: `prepared (?:${FACILITY}|with \\d+ ?g)`,
  manufactured: `manufactured (?:${FACILITY}|by|for)`,
  distributed: 'distributed (?:by|for)',
  imported: 'imported (?:by|for)',
  'certified organic': 'certified organic (?:by|for)',
  origin: 'origin(?: of|:)',
  'this ': 'this (?:\\w+ )?(?:product|food|item)',
  ketonuric: 'phenylketonurics?',
  'adds a': 'adds an? (?:trivial|negligible|dietarily|insignificant)',
  dietar: '(?:a )?dietarily insignificant|dietary advice',
  'not ': '(?:ingredients? )?not (?:found )?in regular|not a significant source',
  vary: '(?:mix|ingredients|proportions?) may vary',
  although: 'although (?:every|extra|great|we)',
  whil: 'whil(?:e|st) (?:every|extra|great|we)',
  caution: 'caution',
  warning: 'warning',
};
export const STATEMENT_KEYWORDS = Object.keys(STATEMENT_OPENINGS);
/** A statement runs to the end of its sentence or of its enclosing bracket. */
export const STATEMENT_PATTERN = new RegExp(
  String.raw`\b(?=[a-z])(?:${Object.values(STATEMENT_OPENINGS).join('|')})\b(?:[^.()]|\.\d|\([^.()]{0,200}\)){0,400}`,
  'g',
);
const CLAIM_OPENINGS = [
  'contains no',
  'product of',
  'origine',
  '(?:(?:milk |dark |white |plain )?chocolate )?contains:? (?:cocoa solids|milk solids \\d|vegetable fats? in addition)',
  '(?:minimum |min )(?:cocoa|milk) solids',
  '(?:dry )?(?:cocoa|milk) solids:? ?[\\d.]+ ?% ?min\\w*',
  '(?:total |minimum )?(?:milk|cocoa|cacao|fruit|juice|meat|sugar|fat) content',
  '[\\d.]{1,5} ?% (?:cocoa|milk) solids min\\w*',
];
/** A claim may stand inside the list, so it ends with its item. */
export const CLAIM_PATTERN = new RegExp(
  String.raw`\b(?:containing )?(?:${CLAIM_OPENINGS.join('|')})\b(?:[^.,;()]|\.\d){0,80}`,
  'g',
);
/** Patterns that open a panel after the ingredient list, by a keyword that each of their matches includes. */
const PANEL_OPENINGS = {
  nutriti: 'nutrition(?:al)? (?:facts|information|values|declaration)|\\. nutrition\\b|valeurs? nutriti',
  'total fat': 'total fat',
  'saturated fat': 'saturated fat',
  calories: 'calories',
  glucides: 'glucides',
  'grasses (g': 'mati[eè]res grasses \\(g',
  kcal: 'kcal',
  value: 'daily value|typical values',
  'amount per': 'amount per',
  'serving size': 'serving size',
  stor: 'storage\\b|store (?:in|at|cool)',
  'keep ': 'keep (?:refrigerated|frozen|in a|cool)',
  'refrigerate after': 'refrigerate after',
  'best before': 'best before',
  'use by': 'use by',
  ctions: '(?:cooking|heating) instructions|directions\\b',
  'net w': 'net w(?:eigh)?t',
  'once opened': 'once opened',
  'www.': 'www\\.',
};
export const PANEL_KEYWORDS = Object.keys(PANEL_OPENINGS);
export const TRAILING_PANEL_PATTERN = new RegExp(String.raw`\b(?:${Object.values(PANEL_OPENINGS).join('|')})`);
