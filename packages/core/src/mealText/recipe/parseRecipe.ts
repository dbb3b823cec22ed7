import { findDishByName } from '../../dishes';
import { resolveIngredient } from '../../ingredients';
import { type Component, guessIngredient, scaleComponents, sumGrams } from '../component';

import { findSpellingCandidate, type SpellingCorrection } from '../spelling';
import { isMassUnit } from '../units';

import { getAbsorbedOilGrams, getEatenShare, isFryingBath, isWholeChicken, mentionsDeepFrying } from './eatenShare';
import { extractIngredientName, listFurtherNames } from './ingredientName';
import { getLineGrams, hasAmount } from './lineAmount';
import { listMethodFoodLines } from './methodFoods';
import type { FoodLine } from './foodLine';
import { estimateServingCount } from './servings';
import { listUnmeasuredComponents, listUnmeasuredNames } from './unmeasuredLine';

export type ParsedRecipe = {
  /** One serving. */
  components: Component[];
  servingCount: number;
  corrections: SpellingCorrection[];
};

const PER_SERVING_PATTERN = /^[^(]*\bper (?:person|serving|portion)\b/;

function correctSpelling(name: string, corrections: SpellingCorrection[]): string {
  if (resolveIngredient(name)) return name;
  return name.replace(/[a-z\u00df-\u024f']+/g, (typed) => {
    const candidate = /^[a-z]+$/.test(typed) ? findSpellingCandidate(typed) : null;
    if (candidate) corrections.push({ typed, corrected: candidate.word, isApplied: candidate.isConfident });
    return candidate?.isConfident ? candidate.word : typed;
  });
}

/** A food of the recipe with its total weight, if its lower-case `line` states one. */
type RecipeEntry = Component & { line: string };

function listEntries({ line: typedLine, amount }: FoodLine, corrections: SpellingCorrection[]): RecipeEntry[] {
  const line = typedLine.toLowerCase();
  if (!hasAmount(amount)) {
    return listUnmeasuredNames(line).map((name) => ({ name: correctSpelling(name, corrections), line }));
  }
  const typedName = correctSpelling(extractIngredientName(amount.description) || line, corrections);
  const name = isWholeChicken(typedName, amount.count, line) ? 'whole chicken' : typedName;
  const dish = resolveIngredient(name) ? null : findDishByName(name);
  const grams = getLineGrams(amount, dish ? null : guessIngredient(name));
  if (dish) {
    const portionCount = grams === null ? (amount.count ?? 1) : grams / sumGrams(dish.ingredients);
    return scaleComponents(dish.ingredients, portionCount).map((component) => ({ ...component, line }));
  }
  const isWeighed = amount.measurements.some(({ unitId }) => isMassUnit(unitId));
  return [
    { name, portionGrams: grams === null ? undefined : grams * getEatenShare(name, line, isWeighed), line },
    ...listFurtherNames(amount.description, name).map((furtherName) => ({ name: furtherName, line })),
  ];
}

/**
 * Parses the ingredient lines of a recipe into one serving. Its method adds what the list leaves out. Without a
 * `statedServingCount`, the count is estimated.
 */
export function parseRecipe(
  foodLines: readonly FoodLine[],
  methodLines: readonly string[],
  statedServingCount: number | null,
): ParsedRecipe {
  const corrections: SpellingCorrection[] = [];
  const isFriedRecipe = methodLines.some((line) => /\bfr(?:y|ying|yer)\b/i.test(line));
  const allEntries = [...foodLines, ...listMethodFoodLines(methodLines, foodLines)].flatMap((foodLine) =>
    listEntries(foodLine, corrections),
  );
  const entries = allEntries.filter(
    ({ name, portionGrams, line }) => !isFryingBath(name, portionGrams, line, isFriedRecipe),
  );
  if (entries.length < allEntries.length || methodLines.some(mentionsDeepFrying)) {
    const bathGrams = sumGrams(allEntries) - sumGrams(entries);
    entries.push({ name: 'frying oil', portionGrams: getAbsorbedOilGrams(entries, bathGrams), line: '' });
  }

  const servingCount = statedServingCount ?? estimateServingCount(entries);
  const servingGrams = sumGrams(entries) / servingCount;
  const components = entries.flatMap(({ name, portionGrams, line }) =>
    portionGrams === undefined
      ? listUnmeasuredComponents(name, line, { servingCount, servingGrams })
      : { name, portionGrams: PER_SERVING_PATTERN.test(line) ? portionGrams : portionGrams / servingCount },
  );
  return { components, servingCount, corrections };
}
