import { type Component, sumGrams } from '../component';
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
/** A recipe with this many amounts gives one for everything that is cooked. */
const MIN_FULLY_MEASURED_LINE_COUNT = 6;

/** Puts the lines without an amount that end an otherwise measured list under an implied "Toppings" subheading. */
function markTrailingToppings(foodLines: readonly FoodLine[]): readonly FoodLine[] {
  const amountIndexes = foodLines.flatMap(({ amount }, index) => (hasAmount(amount) ? index : []));
  if (amountIndexes.length < MIN_FULLY_MEASURED_LINE_COUNT) return foodLines;
  return foodLines.map((foodLine, index) =>
    index > amountIndexes.at(-1)! ? { ...foodLine, subheading: foodLine.subheading ?? 'toppings' } : foodLine,
  );
}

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
    ...markTrailingToppings(foodLines.filter((foodLine) => !isCrossReference(foodLine))),
    ...listMethodFoodLines(methodLines, foodLines),
  ];
  const listedEntries = allLines.flatMap((foodLine) => listRecipeEntries(foodLine, corrections));
  const entries = removeDiscardedFat(listedEntries, methodLines);

  const servingCount = statedServingCount ?? estimateServingCount(entries);
  const servingGrams = sumGrams(entries) / servingCount;
  const components = entries.flatMap(({ name, portionGrams, line, subheading }) =>
    portionGrams === undefined
      ? listUnmeasuredComponents({ name, line, subheading }, { servingCount, servingGrams })
      : { name, portionGrams: PER_SERVING_PATTERN.test(line) ? portionGrams : portionGrams / servingCount },
  );
  return { components, servingCount, corrections };
}
