import { createIngredientInput } from '../ingredients';
import { type Food, MAX_INGREDIENT_COUNT, MAX_PORTION_GRAMS, MAX_TITLE_LENGTH } from '../schemas';
import { capitalizeFirstLetter } from '../text';
import type { Component } from './component';
import { parseMealLine } from './meal/parseMealLine';
import { splitLines } from './normalizeText';
import { isMeasuredLine } from './recipe/foodLine';
import { hasAmount } from './recipe/lineAmount';
import { outlineText, type TextOutline } from './recipe/outlineText';
import { parseRecipe } from './recipe/parseRecipe';
import { selectServingCount } from './recipe/servings';
import { findPageTitle, isTitleLine } from './recipe/title';
import type { SpellingCorrection } from './spelling';

export const MAX_MEAL_TEXT_LENGTH = 20_000;
/** Fewer weighed or measured foods are a meal for one, unless the text has other marks of a recipe. */
const MIN_RECIPE_MEASURED_LINE_COUNT = 3;
const MIN_EVIDENT_RECIPE_LINE_COUNT = 5;
const TITLE_INGREDIENT_COUNT = 3;

export type MealTextRefusalCause = 'empty' | 'tooLong' | 'tooManyIngredients' | 'link' | 'noFood';

export type RecipeServings = { count: number; source: 'option' | 'text' | 'assumed' };

export type ParsedMealText = {
  status: 'parsed';
  /** One person's portion. Unrecognized lines and words are among its ingredients. */
  food: Food;
  /** Present if the text is a recipe, whose amounts were divided by `count`. */
  servings?: RecipeServings;
  corrections: SpellingCorrection[];
};

export type MealTextResult = ParsedMealText | { status: 'refused'; cause: MealTextRefusalCause };

export type MealTextOptions = { /** Overrides a recipe's own serving count. */ servingCount?: number };

type Reading = Pick<ParsedMealText, 'servings' | 'corrections'> & { title?: string; components: Component[] };

const hasDefiniteServingCount = ({ servingStatements }: TextOutline, servingCount: number | undefined): boolean =>
  servingCount !== undefined || servingStatements.some(({ kind }) => kind === 'people' || kind === 'pieces');

function isRecipe(outline: TextOutline, servingCount: number | undefined): boolean {
  const { foodLines, hasIngredientsHeading, methodLines } = outline;
  const measuredLineCount = foodLines.filter(isMeasuredLine).length;
  if (hasIngredientsHeading || measuredLineCount >= MIN_RECIPE_MEASURED_LINE_COUNT) return true;
  return (
    (hasDefiniteServingCount(outline, servingCount) && foodLines.some(({ amount }) => hasAmount(amount))) ||
    (methodLines.length > 0 && measuredLineCount > 0)
  );
}

function readRecipe(outline: TextOutline, servingCount: number | undefined): Reading {
  const { foodLines, preambleLines, methodLines } = outline;
  const [firstLine, ...otherLines] = foodLines;
  const isEvidentRecipe =
    hasDefiniteServingCount(outline, servingCount) ||
    outline.hasIngredientsHeading ||
    methodLines.length > 0 ||
    otherLines.length >= MIN_EVIDENT_RECIPE_LINE_COUNT;
  const hasTitleLine =
    !outline.hasIngredientsHeading && firstLine !== undefined && isTitleLine(firstLine, otherLines, isEvidentRecipe);
  // A short list of weighed foods is one person's plate, however large.
  const isPlate = !isEvidentRecipe && !(hasTitleLine && outline.servingStatements.length > 0);
  const statedCount = isPlate ? null : (servingCount ?? selectServingCount(outline.servingStatements));
  const recipe = parseRecipe(hasTitleLine ? otherLines : foodLines, methodLines, isPlate ? 1 : statedCount);
  const source = servingCount !== undefined ? 'option' : statedCount === null ? 'assumed' : 'text';
  return {
    title: hasTitleLine ? firstLine.line : findPageTitle(preambleLines),
    components: recipe.components,
    servings: { count: recipe.servingCount, source },
    corrections: recipe.corrections,
  };
}

function readMeal(text: string, lines: readonly string[]): Reading {
  const parsedLines = lines.map(parseMealLine);
  return {
    title: lines.length === 1 ? text : lines.join(', '),
    components: parsedLines.flatMap(({ components }) => components),
    corrections: parsedLines.flatMap(({ corrections }) => corrections),
  };
}

/** Adds up the components that have the same name. */
function mergeComponents(components: readonly Component[]): Component[] {
  const gramsByName = new Map<string, number | undefined>();
  for (const { name, portionGrams } of components) {
    const previousGrams = gramsByName.get(name);
    gramsByName.set(name, previousGrams === undefined ? portionGrams : previousGrams + (portionGrams ?? 0));
  }
  return [...gramsByName].map(([name, portionGrams]) => ({ name, portionGrams }));
}

/** An untitled recipe is named after its heaviest ingredients. */
function formatTitle(title: string | undefined, components: readonly Component[]): string {
  const text =
    title ??
    [...components]
      .sort((first, second) => (second.portionGrams ?? 0) - (first.portionGrams ?? 0))
      .slice(0, TITLE_INGREDIENT_COUNT)
      .map(({ name }) => name)
      .join(', ');
  const line = text.replace(/\s+/g, ' ').trim();
  return capitalizeFirstLetter(line).slice(0, MAX_TITLE_LENGTH).trim();
}

/** Parses a dish name, a list of foods or a whole recipe. docs/typed-meals.md describes what it understands. */
export function parseMealText(text: string, { servingCount }: MealTextOptions = {}): MealTextResult {
  if (servingCount !== undefined && !(servingCount > 0 && Number.isFinite(servingCount))) {
    throw new RangeError(`servingCount must be a positive number, got ${servingCount}`);
  }
  if (text.length > MAX_MEAL_TEXT_LENGTH) return { status: 'refused', cause: 'tooLong' };
  if (text.trim() === '') return { status: 'refused', cause: 'empty' };
  if (/^(?:https?:\/\/|www\.)\S+$/i.test(text.trim())) return { status: 'refused', cause: 'link' };

  const lines = splitLines(text);
  const outline = outlineText(lines);
  const { title, servings, corrections, ...reading } = isRecipe(outline, servingCount)
    ? readRecipe(outline, servingCount)
    : readMeal(text, lines);
  const components = mergeComponents(reading.components);
  if (components.length === 0) return { status: 'refused', cause: 'noFood' };
  if (components.length > MAX_INGREDIENT_COUNT) return { status: 'refused', cause: 'tooManyIngredients' };

  const ingredients = components.map(({ name, portionGrams }) =>
    createIngredientInput(
      name,
      portionGrams && Math.min(MAX_PORTION_GRAMS, Math.max(0.1, Math.round(portionGrams * 10) / 10)),
    ),
  );
  return {
    status: 'parsed',
    food: { title: formatTitle(title, components), ingredients, portionCount: 1 },
    ...(servings && { servings }),
    corrections: [...new Map(corrections.map((correction) => [correction.typed, correction])).values()],
  };
}
