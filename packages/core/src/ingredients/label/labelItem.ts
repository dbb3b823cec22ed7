import { MAX_INGREDIENT_NAME_LENGTH } from '../../schemas';
import { capitalizeFirstLetter } from '../../text/capitalizeFirstLetter';
import { type IngredientMatch, matchBaseName, matchIngredient } from '../matchIngredient';
import type { FoodGroup, ResolvedIngredient } from '../types';

/** These words end a name, so an unknown word after them is noise: "balsamic vinegar IGP". */
const FINAL_ID_PATTERN = /(?:water|flour|vinegar|syrup|juice|starch|glucose|^tea)$/;
/** A scientific name may follow a plant or a fish: "catfish ictalurus punctatus". */
const LATIN_ENDING_PATTERN = /\w{3}(?:[alnrt]us|[alnrtv]um|[lnrs]is|ii|ica)$/;
const SPECIES_GROUPS: readonly FoodGroup[] = ['fish', 'fruit', 'seasoning', 'vegetable'];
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
function resolveMatch(
  name: string,
  { ingredient, confidence, unknownWordCount }: IngredientMatch,
): ResolvedIngredient | null {
  if (unknownWordCount > MAX_UNKNOWN_WORD_COUNT) return null;
  if (!ingredient) {
    const plantId = PLANT_SUFFIXES.find(([pattern]) => pattern.test(name))?.[1];
    return plantId ? matchIngredient(plantId).ingredient : null;
  }
  const isIdentified =
    confidence !== 'partial' ||
    ingredient.group === 'additive' ||
    FINAL_ID_PATTERN.test(ingredient.id) ||
    (SPECIES_GROUPS.includes(ingredient.group) && LATIN_ENDING_PATTERN.test(name));
  return isIdentified ? ingredient : null;
}

export function resolveLabelIngredient(name: string): ResolvedIngredient | null {
  return resolveMatch(name, matchIngredient(name));
}

/** Gives a lower-case name sentence case, with capitals for vitamins and additive codes. */
function formatLabelName(name: string, { ingredient }: IngredientMatch): string {
  const isPlainFood = ingredient?.isExactMatch && ingredient.group !== 'additive' && ingredient.group !== 'seasoning';
  const text = isPlainFood ? name : name.replace(ABBREVIATION_PATTERN, (abbreviation) => abbreviation.toUpperCase());
  return capitalizeFirstLetter(text).slice(0, MAX_INGREDIENT_NAME_LENGTH).trim();
}

/** All that depends only on the name of a label's item, so that one cache lookup serves the whole parser. */
export type LabelFood = {
  /** Lower-case name. */
  name: string;
  displayName: string;
  normalizedName: string;
  ingredient: ResolvedIngredient | null;
};

export function createLabelFood(name: string): LabelFood {
  const match = matchBaseName(name);
  return {
    name,
    displayName: formatLabelName(name, match),
    normalizedName: match.tokens.join(' '),
    ingredient: resolveMatch(name, match),
  };
}
