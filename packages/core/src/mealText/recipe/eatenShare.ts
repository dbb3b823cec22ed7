import { type Component, guessIngredient, isInClass, isInGroup, sumGrams } from '../component';

/** Edible share of foods that are weighed with bone or shell, after the refuse figures of USDA SR28. */
const EDIBLE_SHARES: readonly (readonly [RegExp, number])[] = [
  [/\b(?:mussels|clams)\b/, 0.3],
  [/\b(?:wings?|wingettes?|drumettes?|oxtails?)\b/, 0.55],
  [/\b(?:ribs|spareribs|shanks?|hocks?|rack of)\b/, 0.65],
  [/\b(?:whole (?:chicken|turkey|duck|fish)|drumsticks?|(?:chicken|duck|turkey) legs?)\b/, 0.7],
  [/\b(?:bone[- ]in|on the bone|with bones?)\b/, 0.8],
];

/** Tests whether "chicken" is a bird with its skin and bones, as in "1 (4 lb) chicken", and not plain meat. */
export function isWholeChicken(name: string, count: number | null, line: string): boolean {
  const isCounted = count !== null && !/\b(?:cans?|tins?|pack\w*|bags?|pouch\w*)\b/.test(line);
  const isJointed = /\b(?:jointed|spatchcock|quartered|cut[- ]up|serving pieces|bone[- ]in)/.test(line);
  return guessIngredient(name)?.name === 'chicken' && /chickens?$/.test(name) && (isCounted || isJointed);
}

/** Raw meat and fish lose water and some fat in cooking, and the lexicon's figures lie between raw and cooked. */
const COOKING_YIELD = 0.85;

/** Returns the share of an ingredient's stated amount that is eaten. `line` is in lower case. */
export function getEatenShare(name: string, line: string, isWeighed: boolean): number {
  if (!isInGroup(name, ['meat', 'poultry', 'fish']) || isInClass(name, ['processed meat'])) return 1;
  const hasRefuse = isWeighed && !/\b(?:boneless|boned|shelled|shucked|meat)\b/.test(line);
  const edibleShare =
    (hasRefuse ? EDIBLE_SHARES.find(([pattern]) => pattern.test(`${name} ${line}`))?.[1] : undefined) ?? 1;
  const keepsFat = /\b(?:cooked|rotisserie|leftover|smoked|canned|ground|minced?)\b/.test(name);
  return edibleShare * (keepsFat ? 1 : COOKING_YIELD);
}

/** Oil that deep-fried food takes up, as a share of its raw weight. */
const ABSORBED_OIL_SHARE = 0.08;
/** A pan holds up to this much oil without any being left over: about a quarter of a cup. */
const MAX_FULLY_ABSORBED_GRAMS = 60;
/** Where the method fries, this much oil is a frying bath: about a cup and a half. */
const MIN_FRYING_BATH_GRAMS = 300;
/** No dish is eaten with this much oil in it: about three cups. */
const MAX_EATEN_OIL_GRAMS = 600;

export const mentionsDeepFrying = (text: string): boolean => /\b(?:deep|shallow)[- ]?(?:fat )?fr[yi]/i.test(text);

/** Tests whether a line is oil to fry in, most of which stays in the pan. `grams` is absent if the line has no amount. */
export function isFryingBath(name: string, grams: number | undefined, line: string, isFriedRecipe: boolean): boolean {
  if (!isInClass(name, ['oil', 'lard', 'shortening']) || isInClass(name, ['cooking spray'])) return false;
  const isForFrying = /\b(?<!(?:stir|pan|air)[- ])fry(?:ing|er)?\b/.test(line);
  if (grams === undefined) return isForFrying;
  return grams > (isForFrying ? MAX_FULLY_ABSORBED_GRAMS : isFriedRecipe ? MIN_FRYING_BATH_GRAMS : MAX_EATEN_OIL_GRAMS);
}

/** Returns the grams of oil that the solid foods among `components` absorb from a bath of `bathGrams`; 0 means unmeasured. */
export function getAbsorbedOilGrams(components: readonly Component[], bathGrams: number): number {
  const solids = components.filter(({ name }) => !isInGroup(name, ['dairy', 'drink', 'fat', 'sauce', 'sweet']));
  const absorbedGrams = sumGrams(solids) * ABSORBED_OIL_SHARE;
  return bathGrams < 1 ? absorbedGrams : Math.min(bathGrams, Math.max(absorbedGrams, MAX_FULLY_ABSORBED_GRAMS));
}
