import type { Band } from '../schemas';

export const MIN_SAFE_SCORE = 70;
export const MIN_CAUTION_SCORE = 40;
export const MAX_CAUTION_SCORE = MIN_SAFE_SCORE - 1;
export const MAX_RISKY_SCORE = MIN_CAUTION_SCORE - 1;
/** Cap for a food whose fat is known while a main ingredient is not. */
export const MAX_PARTLY_KNOWN_SCORE = 85;

export const TRIGGER_POINTS = 25;
export const HIGH_FAT_POINTS = 15;
export const GENERAL_TRIGGER_WEIGHT = 0.4;
/** A personal trigger of at least this weight caps the score at `MAX_CAUTION_SCORE`. */
export const STRONG_TRIGGER_WEIGHT = 0.5;

/** Factor on estimated fat before the caps apply. */
export const FAT_SAFETY_FACTOR = 1.15;
export const CAUTION_FAT_GRAMS = 10;
export const RISKY_FAT_GRAMS = 21;

export function getBand(score: number): Band {
  if (score >= MIN_SAFE_SCORE) return 'safe';
  return score >= MIN_CAUTION_SCORE ? 'caution' : 'risky';
}

/** Returns the highest score for a portion with `fatGrams` of fat; null up to `CAUTION_FAT_GRAMS`. */
export function getPortionFatCap(fatGrams: number): number | null {
  if (fatGrams <= CAUTION_FAT_GRAMS) return null;
  if (fatGrams > RISKY_FAT_GRAMS) return Math.round((MAX_RISKY_SCORE * RISKY_FAT_GRAMS) / fatGrams);
  const slope = (MAX_CAUTION_SCORE - MAX_RISKY_SCORE) / (RISKY_FAT_GRAMS - CAUTION_FAT_GRAMS);
  return Math.round(MAX_CAUTION_SCORE - slope * (fatGrams - CAUTION_FAT_GRAMS));
}

/** Returns the largest portion, in whole grams, that the fat cap leaves alone; null for a fat-free food. */
export function getFatLimitedPortionGrams(fatPer100g: number): number | null {
  return fatPer100g > 0 ? Math.floor((CAUTION_FAT_GRAMS * 100) / fatPer100g) : null;
}
