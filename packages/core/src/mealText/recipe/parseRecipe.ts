import { findDishByName } from '../../dishes';
import { matchIngredient, resolveIngredient } from '../../ingredients';
import { type Component, guessIngredient, isInGroup, scaleComponents, sumGrams } from '../component';
import { QUANTITY_SOURCE } from '../quantity';
import { findSpellingCandidate, type SpellingCorrection } from '../spelling';
import { isMassUnit } from '../units';
import { hasUnknownWord } from '../vocabulary';
import { getAbsorbedOilGrams, getEdibleShare, isFryingBath, mentionsDeepFrying } from './eatenShare';
import { extractIngredientName } from './ingredientName';
import { getLineGrams, hasAmount } from './lineAmount';
import { createFoodLine, type FoodLine, isMeasuredLine } from './outlineText';

export type ParsedRecipe = {
  /** Weights are for the whole recipe, except where `isPerServing` is set. */
  components: (Component & { isPerServing?: boolean })[];
  corrections: SpellingCorrection[];
};

/** Grams per serving of an ingredient that is only for looks or for the tin. */
const GARNISH_GRAMS = 3;
const GREASING_GRAMS = 0.7;
/** Share of a usual portion that is assumed for a topping or side without an amount. */
const TOPPING_PORTION_SHARE = 0.5;
const METHOD_AMOUNT_PATTERN = new RegExp(
  `${QUANTITY_SOURCE}(?: (?!(?:and|in|into|to|with|over|until|for|on|then)\\b)[a-z-]{1,20}){2,5}`,
  'gi',
);

function correctSpelling(name: string, corrections: SpellingCorrection[]): string {
  if (resolveIngredient(name)) return name;
  const lineCorrections: SpellingCorrection[] = [];
  const correctedName = name.replace(/[a-z\u00df-\u024f']+/g, (typed) => {
    const candidate = /^[a-z]+$/.test(typed) ? findSpellingCandidate(typed) : null;
    if (!candidate?.isConfident) return typed;
    lineCorrections.push({ typed, corrected: candidate.word });
    return candidate.word;
  });
  if (!resolveIngredient(correctedName)) return name;
  corrections.push(...lineCorrections);
  return correctedName;
}

/** Lists the foods of a line without an amount, such as "To serve: sour cream, chives and lime". */
function listUnmeasuredNames(line: string): string[] {
  const listText = line.replace(/^[^:]{1,40}: (?=.)/, (label) => (guessIngredient(label) ? `${label}, ` : ''));
  const mainText = listText.replace(/\([^()]{0,200}\)/g, ' ');
  const parts = guessIngredient(mainText)?.isExactMatch ? [] : mainText.split(/[,;]| and | & /);
  const names = parts.filter((part) => !/^ ?or /.test(part)).map(extractIngredientName);
  const foodNames = names.filter((name) => guessIngredient(name) !== null || hasUnknownWord(name));
  return foodNames.length > 1 ? foodNames : [extractIngredientName(listText) || line];
}

function getUnmeasuredGrams(name: string, line: string): number | undefined {
  const portionGrams = guessIngredient(name)?.portionGrams;
  if (/\bgreas(?:e|ing)\b|for the (?:pan|tin|dish|bowl)/.test(line))
    return Math.min(portionGrams ?? Infinity, GREASING_GRAMS);
  if (/\b(?:garnish|dust|sprinkl|decorat|brush)/.test(line)) return Math.min(portionGrams ?? Infinity, GARNISH_GRAMS);
  const isMainFood = isInGroup(name, ['meat', 'poultry', 'fish']) && !/optional|topping/.test(line);
  return portionGrams === undefined ? undefined : portionGrams * (isMainFood ? 1 : TOPPING_PORTION_SHARE);
}

/** Finds measured foods that only the method names: "Stir in 200 ml cream". */
function listMethodFoodLines(methodLines: readonly string[], foodLines: readonly FoodLine[]): FoodLine[] {
  const listedIds = new Set(
    foodLines.flatMap(({ line }) => matchIngredient(line).foods.flatMap(({ id, parentIds }) => [id, ...parentIds])),
  );
  return methodLines
    .flatMap((line) => line.match(METHOD_AMOUNT_PATTERN) ?? [])
    .map(createFoodLine)
    .filter((foodLine) => {
      const id = isMeasuredLine(foodLine) ? guessIngredient(foodLine.amount.description)?.id : undefined;
      return id !== undefined && id !== 'water' && !listedIds.has(id);
    });
}

/** Parses the ingredient lines of a recipe. Its method adds what the list leaves out. */
export function parseRecipe(foodLines: readonly FoodLine[], methodLines: readonly string[]): ParsedRecipe {
  const components: ParsedRecipe['components'] = [];
  const corrections: SpellingCorrection[] = [];
  const isFriedRecipe = methodLines.some((line) => /\bfr(?:y|ying|yer)\b/i.test(line));
  let fryingBath: { grams: number | null } | undefined;

  for (const { line, amount } of [...foodLines, ...listMethodFoodLines(methodLines, foodLines)]) {
    const lowerLine = line.toLowerCase();
    const typedNames = hasAmount(amount)
      ? [extractIngredientName(amount.description) || lowerLine]
      : listUnmeasuredNames(lowerLine);
    for (const typedName of typedNames) {
      const name = correctSpelling(typedName, corrections);
      const dish = resolveIngredient(name) ? null : findDishByName(name);
      const grams = getLineGrams(amount, dish ? null : guessIngredient(name));
      if (isFryingBath(name, grams, lowerLine, isFriedRecipe)) {
        fryingBath = { grams };
      } else if (dish) {
        const portionCount = grams === null ? (amount.count ?? 1) : grams / sumGrams(dish.ingredients);
        const isPerServing = !hasAmount(amount);
        components.push(...scaleComponents(dish.ingredients, portionCount).map((part) => ({ ...part, isPerServing })));
      } else if (grams === null) {
        components.push({ name, portionGrams: getUnmeasuredGrams(name, lowerLine), isPerServing: true });
      } else {
        const isWeighed = amount.measurements.some(({ unitId }) => isMassUnit(unitId));
        const portionGrams = grams * (isWeighed ? getEdibleShare(name, lowerLine) : 1);
        components.push({ name, portionGrams, isPerServing: /\bper (?:person|serving|portion)\b/.test(lowerLine) });
      }
    }
  }
  if (fryingBath ?? methodLines.some(mentionsDeepFrying)) {
    components.push({ name: 'frying oil', portionGrams: getAbsorbedOilGrams(components, fryingBath?.grams ?? null) });
  }
  return { components, corrections };
}
