// Phrases of lower-case label text that are not ingredients.

export const HEADING_PATTERN =
  /\bingr[eé]diente?s?(?: list)?(?: ?[:;.-]|(?= [a-z]))(?! ?(?:in |are |from |of |not |to |that |may |and |derived|listed|highlighted|underlined|marked))/g;

const SMALL_PERCENT = String.raw`(?:[0-2]?\.\d{1,2}|1[/⁄]\d{1,2}(?:(?:th)? of 1)?|[12]|two|one) ?(?:%|percent)`;
export const TRACE_PATTERN = new RegExp(
  String.raw`(?:\b(?:and |with |may )?contain(?:s|ing)?:? |\band |\bwith )?` +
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

const STATEMENT_OPENINGS = [
  'ma?y (?:also )?contains?',
  '(?:peut contenir|puede contener|contient|contiene)',
  '(?:can|could|might) contain',
  '(?:contains )?traces? (?:amounts )?of(?! lime)',
  'allerg(?:y|ens?|ies)',
  'for allergens',
  'does not contain',
  'free from',
  '(?:not |un)?suitable for',
  '(?:made|produced|manufactured|processed|packed|packaged|prepared) (?:in|on|by|for) (?:an?|the|shared|equipment|facilit\\w+)',
  '(?:distributed|manufactured|imported|certified organic) (?:by|for)',
  'origin(?: of|:)',
  'this (?:\\w+ )?(?:product|food|item)',
  'phenylketonurics?',
  'adds an? (?:trivial|negligible|dietarily|insignificant)',
  '(?:a )?dietarily insignificant',
  '(?:ingredients? )?not (?:found )?in regular',
  'not a significant source',
  'dietary advice',
  '(?:mix|ingredients|proportions?) may vary',
  '(?:prepared|made) with \\d+ ?g',
  '(?:although|whilst|while) (?:every|extra|great|we)',
  'caution',
  'warning',
];
/** A statement runs to the end of its sentence or of its enclosing bracket. */
export const STATEMENT_PATTERN = new RegExp(
  String.raw`\b(?=[a-z])(?:${STATEMENT_OPENINGS.join('|')})\b(?:[^.()]|\.\d|\([^.()]{0,200}\)){0,400}`,
  'g',
);
const CLAIM_OPENINGS = [
  'contains no',
  'product of',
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
/** Opens a panel that follows the ingredient list on a package. */
export const TRAILING_PANEL_PATTERN =
  /\b(?=[a-z.])(?:nutrition(?:al)? (?:facts|information|values|declaration)|\. nutrition\b|(?:total|saturated) fat|calories|valeurs? nutriti|glucides|mati[eè]res grasses \(g|kcal|daily value|amount per|typical values|serving size|storage\b|store (?:in|at|cool)|keep (?:refrigerated|frozen|in a|cool)|refrigerate after|best before|use by|(?:cooking|heating) instructions|directions\b|net w(?:eigh)?t|once opened|www\.)/;
