import { type Component, isInClass, isInGroup, PROTEIN_GROUPS, sumGrams } from '../component';
import type { RecipeEntry } from './recipeEntry';

/** Oil that deep-fried food takes up, as a share of its raw weight. */
const ABSORBED_OIL_SHARE = 0.08;
/** A pan holds up to this much oil without any being left over: about a quarter of a cup. */
const MAX_FULLY_ABSORBED_GRAMS = 60;
/** Where the method fries, this much oil is a frying bath: about a cup and a half. */
const MIN_FRYING_BATH_GRAMS = 300;
/** No dish is eaten with this much oil in it: about three cups. */
const MAX_EATEN_OIL_GRAMS = 600;

/** Shares that remain after the method pours fat or a marinade away. Both are set high, to overstate the fat. */
const DRAINED_MEAT_SHARE = 0.75;
const MARINADE_OIL_SHARE = 0.5;
/** A jointed chicken in this much water is boiled for soup, unless the salt makes it a brine. */
const MIN_STOCK_WATER_GRAMS = 1400;
const MIN_BRINE_SALT_GRAMS = 60;
/** Share of a chicken's edible weight that is meat and not skin or separable fat. */
const CHICKEN_MEAT_SHARE = 0.75;

const DEEP_FRYING_PATTERN = /\b(?:deep|shallow)[- ]?(?:fat )?fr[yi]/;
const DRAINED_FAT_PATTERN =
  /(?<!not |n't |to )\b(?:drain|(?:pour|spoon) off)(?: (?:off|the|any|all|excess))* (?:fat|grease)\b/;
const DISCARDED_MARINADE_PATTERN = /(?<!not |n't )\bdiscard(?:ing)?(?: [a-z]+){0,2} marinade\b/;

/** Tests whether an entry is oil to fry in, most of which stays in the pan. */
function isFryingBath({ name, portionGrams: grams, line }: RecipeEntry, isFriedRecipe: boolean): boolean {
  if (!isInClass(name, ['oil', 'lard', 'shortening']) || isInClass(name, ['cooking spray'])) return false;
  const isForFrying = /\b(?<!(?:stir|pan|air)[- ])fry(?:ing|er)?\b/.test(line);
  if (grams === undefined) return isForFrying;
  return grams > (isForFrying ? MAX_FULLY_ABSORBED_GRAMS : isFriedRecipe ? MIN_FRYING_BATH_GRAMS : MAX_EATEN_OIL_GRAMS);
}

/** Returns the grams of oil that the solid foods among `components` absorb from a bath of `bathGrams`; 0 means unmeasured. */
function getAbsorbedOilGrams(components: readonly Component[], bathGrams: number): number {
  const solids = components.filter(({ name }) => !isInGroup(name, ['dairy', 'drink', 'fat', 'sauce', 'sweet']));
  const absorbedGrams = sumGrams(solids) * ABSORBED_OIL_SHARE;
  return bathGrams < 1 ? absorbedGrams : Math.min(bathGrams, Math.max(absorbedGrams, MAX_FULLY_ABSORBED_GRAMS));
}

/** Tests for meat or fish with flour or crumbs, which shows what much oil is for when the method is missing. */
const isCoatedFood = (entries: readonly RecipeEntry[]): boolean =>
  entries.some(({ name }) => isInGroup(name, PROTEIN_GROUPS)) &&
  entries.some(({ name }) => /flour|starch|crumbs|panko|cornmeal/.test(name));

function replaceFryingBath(allEntries: RecipeEntry[], method: string): RecipeEntry[] {
  const isFriedRecipe = method === '' ? isCoatedFood(allEntries) : /\bfr(?:y|ying|yer)\b/.test(method);
  const entries = allEntries.filter((entry) => !isFryingBath(entry, isFriedRecipe));
  if (entries.length === allEntries.length && !DEEP_FRYING_PATTERN.test(method)) return entries;
  const portionGrams = getAbsorbedOilGrams(entries, sumGrams(allEntries) - sumGrams(entries));
  return [...entries, { name: 'frying oil', portionGrams, line: '', subheading: '' }];
}

function isBoiledForSoup(entries: readonly RecipeEntry[]): boolean {
  const sumClassGrams = (className: string): number =>
    sumGrams(entries.filter(({ name }) => isInClass(name, [className])));
  return sumClassGrams('water') >= MIN_STOCK_WATER_GRAMS && sumClassGrams('salt') < MIN_BRINE_SALT_GRAMS;
}

const isJointedChicken = ({ name, line }: RecipeEntry): boolean =>
  isInClass(name, ['whole chicken']) || (/\bbone[- ]in\b/.test(line) && /^chicken(?:,|$)/.test(name));

/** Removes the fat that a cook leaves behind: a frying bath, drained fat, a marinade, the skin of a soup chicken. */
export function removeDiscardedFat(entries: RecipeEntry[], methodLines: readonly string[]): RecipeEntry[] {
  const method = methodLines.join(' ').toLowerCase();
  const isFatDrained = DRAINED_FAT_PATTERN.test(method);
  const isMarinadeDiscarded = DISCARDED_MARINADE_PATTERN.test(method);
  const isSoup = entries.some(isJointedChicken) && isBoiledForSoup(entries);
  return replaceFryingBath(entries, method).map((entry) => {
    const { name, portionGrams, line, subheading } = entry;
    if (portionGrams === undefined) return entry;
    if (isSoup && isJointedChicken(entry))
      return { ...entry, name: 'chicken', portionGrams: portionGrams * CHICKEN_MEAT_SHARE };
    if (isFatDrained && /\b(?:ground|minced?)\b/.test(name) && !/lean|%/.test(name) && isInGroup(name, ['meat'])) {
      return { ...entry, portionGrams: portionGrams * DRAINED_MEAT_SHARE };
    }
    const isMarinadeOil =
      isMarinadeDiscarded && `${subheading} ${line}`.includes('marinade') && isInClass(name, ['oil']);
    return isMarinadeOil ? { ...entry, portionGrams: portionGrams * MARINADE_OIL_SHARE } : entry;
  });
}
