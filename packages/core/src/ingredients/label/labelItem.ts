import { MAX_INGREDIENT_NAME_LENGTH } from '../../schemas';
import { matchIngredient } from '../matchIngredient';
import { memoizeByText } from '../memoize';
import type { ResolvedIngredient } from '../types';

/** These words end a name, so an unknown word after them is noise: "balsamic vinegar IGP". */
const FINAL_ID_PATTERN = /(?:water|flour|vinegar|syrup|juice|starch|glucose)$/;
/** With more unknown words, a name is garbled text in which a food occurs by chance. */
const MAX_UNKNOWN_WORD_COUNT = 3;
/** An unknown plant is still known to be lean by the part of it that is named: "kuzu root". */
const PLANT_SUFFIXES = [
  [/berr(?:y|ies)(?: pur[eé]e| pulp| powder)?$/, 'berries'],
  [/\w (?:roots?|shoots)(?: powder)?$/, 'vegetables'],
  [/\w (?:leaf|leaves|flowers?|petals|bark|grass)(?: powder)?$/, 'herbs'],
] as const;
const ABBREVIATION_PATTERN = /(?:^|[ (])(?:[a-ek]|fd&c|bh[at]|tbhq|edta|msg|ins)(?=[\d,)]|$| \d| (?:red|yellow|blue))/g;

/** On a label an unknown qualifier is a variety or an origin, because any added fat is listed separately. */
export function resolveLabelIngredient(name: string): ResolvedIngredient | null {
  const { ingredient, confidence, unknownWordCount } = matchIngredient(name);
  if (unknownWordCount > MAX_UNKNOWN_WORD_COUNT) return null;
  if (!ingredient) {
    const plantId = PLANT_SUFFIXES.find(([pattern]) => pattern.test(name))?.[1];
    return plantId ? matchIngredient(plantId).ingredient : null;
  }
  return confidence !== 'partial' || ingredient.group === 'additive' || FINAL_ID_PATTERN.test(ingredient.id)
    ? ingredient
    : null;
}

/** Gives a lower-case name sentence case, with capitals for vitamins and additive codes. */
export const formatLabelName = memoizeByText((name) => {
  const text = name.replace(ABBREVIATION_PATTERN, (abbreviation) => abbreviation.toUpperCase());
  return (text.charAt(0).toUpperCase() + text.slice(1)).slice(0, MAX_INGREDIENT_NAME_LENGTH).trim();
});
