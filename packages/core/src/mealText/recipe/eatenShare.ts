import { type Component, isInClass, isInGroup, sumGrams } from '../component';

/** Edible share of foods that are weighed with bone or shell, after the refuse figures of USDA SR28. */
const EDIBLE_SHARES: readonly (readonly [RegExp, number])[] = [
  [/\b(?:mussels|clams)\b/, 0.3],
  [/\b(?:wings?|wingettes?|drumettes?|oxtails?)\b/, 0.55],
  [/\b(?:ribs|spareribs|shanks?|hocks?|rack of)\b/, 0.65],
  [/\b(?:whole (?:chicken|turkey|duck|fish)|drumsticks?|(?:chicken|duck|turkey) legs?)\b/, 0.7],
  [/\b(?:bone[- ]in|on the bone|with bones?)\b/, 0.8],
];

/** Returns the share of a weighed meat or fish that is eaten. `description` is the line in lower case. */
export function getEdibleShare(name: string, description: string): number {
  if (!isInGroup(name, ['meat', 'poultry', 'fish']) || /\b(?:boneless|boned|shelled|shucked|meat)\b/.test(description))
    return 1;
  return EDIBLE_SHARES.find(([pattern]) => pattern.test(description))?.[1] ?? 1;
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

/** Tests whether a line is oil to fry in, most of which stays in the pan. `grams` is null if the line has no amount. */
export function isFryingBath(name: string, grams: number | null, description: string, isFriedRecipe: boolean): boolean {
  if (!isInClass(name, ['oil', 'lard', 'shortening']) || isInClass(name, ['cooking spray'])) return false;
  const isForFrying = /\b(?<!(?:stir|pan|air)[- ])fry(?:ing|er)?\b/.test(description);
  if (grams === null) return isForFrying;
  return grams > (isForFrying ? MAX_FULLY_ABSORBED_GRAMS : isFriedRecipe ? MIN_FRYING_BATH_GRAMS : MAX_EATEN_OIL_GRAMS);
}

/** Returns the grams of oil that the solid foods among `components` absorb from a bath of `bathGrams`. */
export function getAbsorbedOilGrams(components: readonly Component[], bathGrams: number | null): number {
  const solids = components.filter(({ name }) => !isInGroup(name, ['dairy', 'drink', 'fat', 'sauce', 'sweet']));
  const absorbedGrams = sumGrams(solids) * ABSORBED_OIL_SHARE;
  return bathGrams === null ? absorbedGrams : Math.min(bathGrams, Math.max(absorbedGrams, MAX_FULLY_ABSORBED_GRAMS));
}
