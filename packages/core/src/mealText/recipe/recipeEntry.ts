import { findDishByName } from '../../dishes';
import { resolveIngredient } from '../../ingredients';
import { type Component, guessIngredient, scaleComponents, sumGrams } from '../component';
import { findSpellingCandidate, type SpellingCorrection } from '../spelling';
import { isMassUnit } from '../units';
import { getEatenShare, isWholeChicken } from './eatenShare';
import type { FoodLine } from './foodLine';
import { extractIngredientName, listFurtherNames } from './ingredientName';
import { hasAmount, type LineAmount } from './lineAmount';
import { getLineGrams } from './lineGrams';
import { listUnmeasuredNames } from './unmeasuredLine';

function correctSpelling(name: string, corrections: SpellingCorrection[]): string {
  if (resolveIngredient(name)) return name;
  return name.replace(/[a-z\u00df-\u024f']+/g, (typed) => {
    const candidate = /^[a-z]+$/.test(typed) ? findSpellingCandidate(typed) : null;
    if (candidate) corrections.push({ typed, corrected: candidate.word, isApplied: candidate.isConfident });
    return candidate?.isConfident ? candidate.word : typed;
  });
}

/** A food of the recipe with its total weight, if its lower-case `line` states one. */
export type RecipeEntry = Component & { line: string; subheading: string };

function listLineComponents(line: string, amount: LineAmount, corrections: SpellingCorrection[]): Component[] {
  if (!hasAmount(amount)) {
    return listUnmeasuredNames(line).map((name) => ({ name: correctSpelling(name, corrections) }));
  }
  const typedName = correctSpelling(extractIngredientName(amount.description) || line, corrections);
  const name = isWholeChicken(typedName, amount.count, line) ? 'whole chicken' : typedName;
  const dish = resolveIngredient(name) ? null : findDishByName(name);
  const grams = getLineGrams(amount, dish ? null : guessIngredient(name));
  if (dish) {
    const portionCount = grams === null ? (amount.count ?? 1) : grams / sumGrams(dish.ingredients);
    return scaleComponents(dish.ingredients, portionCount);
  }
  const isWeighed = amount.measurements.some(({ unitId }) => isMassUnit(unitId));
  return [
    { name, portionGrams: grams === null ? undefined : grams * getEatenShare(name, line, isWeighed) },
    ...listFurtherNames(amount.description, name).map((furtherName) => ({ name: furtherName })),
  ];
}

/** Lists the foods of `foodLine`, and appends its spelling corrections to `corrections`. */
export function listRecipeEntries(foodLine: FoodLine, corrections: SpellingCorrection[]): RecipeEntry[] {
  const { amount, subheading = '' } = foodLine;
  const line = foodLine.line.toLowerCase();
  return listLineComponents(line, amount, corrections).map(({ name, portionGrams }) => ({
    name,
    portionGrams,
    line,
    subheading,
  }));
}
