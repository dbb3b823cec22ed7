import { type Component, guessIngredient, sumGrams } from '../component';
import type { SpellingCorrection } from '../spelling';
import { removeDiscardedFat } from './discardedFat';
import type { FoodLine } from './foodLine';
import { hasAmount } from './lineAmount';
import { listMethodFoodLines } from './methodFoods';
import { listRecipeEntries } from './recipeEntry';
import { estimateServingCount } from './servings';
import { listUnmeasuredComponents } from './unmeasuredLine';

export type ParsedRecipe = {
  /** One serving. */
  components: Component[];
  servingCount: number;
  corrections: SpellingCorrection[];
};

const PER_SERVING_PATTERN = /^[^(]*\bper (?:person|serving|portion)\b/;

/** Tests for a line that repeats other lines: "or make drop biscuits", "dough from above". */
const isCrossReference = ({ line, amount }: FoodLine): boolean =>
  !hasAmount(amount) && /^or |\bfrom above\b/i.test(line);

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
  const allLines = [
    ...foodLines.filter((foodLine) => !isCrossReference(foodLine)),
    ...listMethodFoodLines(methodLines, foodLines),
  ];
  const listedEntries = allLines.flatMap((foodLine) => listRecipeEntries(foodLine, corrections));
  const entries = removeDiscardedFat(listedEntries, methodLines);

  const servingCount = statedServingCount ?? estimateServingCount(entries);
  const servingGrams = sumGrams(entries) / servingCount;
  const measuredNames = entries.flatMap(({ name, portionGrams }) => (portionGrams === undefined ? [] : name));
  const recipe = {
    servingCount,
    servingGrams,
    measuredIds: new Set(measuredNames.map((name) => guessIngredient(name)?.id)),
  };
  const components = entries.flatMap(({ name, portionGrams, line, subheading }) =>
    portionGrams === undefined
      ? listUnmeasuredComponents({ name, line, subheading }, recipe)
      : { name, portionGrams: PER_SERVING_PATTERN.test(line) ? portionGrams : portionGrams / servingCount },
  );
  return { components, servingCount, corrections };
}
