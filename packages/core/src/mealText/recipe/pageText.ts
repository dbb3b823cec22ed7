const createWordPattern = (words: string): RegExp => new RegExp(`^(?:${words.trim().split(/\s+/).join('|')})$`);

const METADATA_PATTERN =
  /^(?:(?:prep|preparation|cook|cooking|bake|total|active|rest|chill)(?: time)?:? ?(?:\d{1,3} ?(?:m|h)(?:ins?|inutes?|rs?|ours?)?\b|$)|additional time|(?:amount )?per (?:serving|portion):?$|ready in |(?:author|course|cuisine|category|keywords?|difficulty|source|calories|serving size|note|tip|related|tags|level|macros) ?:|(?:(?:recipe|submitted|photo|written) )?by |(?:published|updated|posted|copyright|follow (?:me|us|for)|(?:de)?select all)\b|©|(?:breakfast|lunch|dinner|supper)$|(?:jump|skip) to|home ?[>/»›]|https?:|www\.)|\b(?:cook mode|your screen)\b/i;

/** A line is a rating, a button or a table header if it has one of these words and otherwise only connectives. */
const CONTROL_WORD_PATTERN = createWordPattern(`ratings? rated? stars? votes? reviews? comments? photos? video print
  pin saved? share e?mail recipes? metric imperial customary units? scale advertisement ad cart shopping subscribe
  amount quantity qty freezable mins? minutes hours? hrs?`);
const CONNECTIVE_WORD_PATTERN = createWordPattern(`a of out from to this the it us uk x add get read write leave watch
  original ingredients? item list box cups`);
const SCALE_BUTTON_PATTERN = /^(?:[\d½./]{1,3} ?x ?){1,5}$/i;

const NUTRIENT_WORD_PATTERN = createWordPattern(`calories? k?cals? kj energy total saturate[sd] trans
  (?:mono|poly)?unsaturated carbs? carbohydrates? protein fiber fibre sugars sodium cholesterol potassium calcium iron
  vitamin daily nutrition`);
/** These nutrients are also ingredients. */
const AMBIGUOUS_NUTRIENT_PATTERN = /\b(?:fat|sugar|salt)\b/i;
const PANEL_WORD_PATTERN = createWordPattern(`fat sugar salt g grams mg mcg iu per serving portion of which net dietary
  added value dv a c d and`);

function hasOnlyWords(line: string, keywordPattern: RegExp, otherWordPattern: RegExp): boolean {
  const words = line.toLowerCase().match(/[a-z\u00df-\u1fff\u3040-\ud7ff]+/g) ?? [];
  return (
    words.every((word) => keywordPattern.test(word) || otherWordPattern.test(word)) &&
    words.some((word) => keywordPattern.test(word))
  );
}

export const isMetadataLine = (line: string): boolean => METADATA_PATTERN.test(line);

const isNutrientLine = (line = ''): boolean => hasOnlyWords(line, NUTRIENT_WORD_PATTERN, PANEL_WORD_PATTERN);

/**
 * Tests whether `line` is a part of a web page that names nothing to eat: a time, rating, button or nutrient.
 * "50 g fat" is a nutrient only if one of `adjacentLines` is another.
 */
export function isPageText(line: string, adjacentLines: readonly (string | undefined)[]): boolean {
  return (
    isMetadataLine(line) ||
    SCALE_BUTTON_PATTERN.test(line) ||
    hasOnlyWords(line, CONTROL_WORD_PATTERN, CONNECTIVE_WORD_PATTERN) ||
    isNutrientLine(line) ||
    (hasOnlyWords(line, AMBIGUOUS_NUTRIENT_PATTERN, PANEL_WORD_PATTERN) && adjacentLines.some(isNutrientLine))
  );
}
