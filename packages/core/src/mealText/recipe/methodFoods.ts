import { matchIngredient } from '../../ingredients';
import { guessIngredient } from '../component';
import { QUANTITY_SOURCE } from '../quantity';
import { createFoodLine, type FoodLine, isMeasuredLine } from './foodLine';

const MEASURED_FOOD_PATTERN = new RegExp(
  String.raw`${QUANTITY_SOURCE}(?: (?!(?:and|in|into|to|with|over|until|for|on|then)\b)[a-z-]{1,20}){2,5}`,
  'gi',
);
const ACCOMPANIMENT_PATTERN =
  /\b(?:(?:serve|top|finish)(?: [a-z]{1,15}){0,3} with|(?:fry|saut[eé])(?: [a-z]{1,15}){0,3} in) ([^.;!]{1,100})/gi;

/** Finds the foods that only the method names: "Stir in 200 ml cream", "Serve with chips", "Fry in butter". */
export function listMethodFoodLines(methodLines: readonly string[], foodLines: readonly FoodLine[]): FoodLine[] {
  if (methodLines.length === 0) return [];
  const listedIds = new Set(
    foodLines.flatMap(({ line }) => matchIngredient(line).foods.flatMap(({ id, parentIds }) => [id, ...parentIds])),
  );
  const measuredLines = methodLines
    .flatMap((line) => line.match(MEASURED_FOOD_PATTERN) ?? [])
    .map(createFoodLine)
    .filter(isMeasuredLine);
  const accompanimentLines = methodLines
    .flatMap((line) => [...line.matchAll(ACCOMPANIMENT_PATTERN)])
    .flatMap((match) => match[1]!.replace(/ (?:for|until|over|if|on the) .*/i, '').split(/, | and /i))
    // "The sauce" is one that the recipe has made.
    .filter((text) => !/\b(?:the|remaining|reserved)\b/i.test(text) && guessIngredient(text)?.triggerClass)
    .map(createFoodLine);
  return [...measuredLines, ...accompanimentLines].filter(({ amount }) => {
    const id = guessIngredient(amount.description)?.id;
    return id !== undefined && id !== 'water' && !listedIds.has(id);
  });
}
