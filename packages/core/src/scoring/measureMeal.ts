import {
  getTriggerNames,
  LOW_FAT_PER_100G,
  matchesTrigger,
  matchIngredient,
  MIN_FAT_GRAMS_BY_LEVEL,
} from '../ingredients';
import { getFatLevelForAmount, getFatLevelPer100g, getHigherFatLevel } from '../ingredients/fatLevel';
import type { FatLevel, Food, IngredientInput } from '../schemas';
import { getFoodProfile } from './foodProfile';
import type { MeasuredFood, MeasuredIngredient } from './measurement';
import { FAT_SAFETY_FACTOR, RISKY_FAT_GRAMS } from './scoreRules';

/** Even as pure fat, an amount below this cannot be high in fat. */
const MIN_MAIN_INGREDIENT_GRAMS = MIN_FAT_GRAMS_BY_LEVEL.high;
const MIN_RECOGNIZED_RATIO = 0.5;
const UNRECOGNIZED_PORTION_GRAMS = 50;
/** Fat per 100 g assumed for an unrecognized ingredient, by the level that its source proposed. */
const ASSUMED_FAT_PER_100G: Record<FatLevel, number> = { low: 0, medium: 10, high: 25 };

export function measureMealIngredient(input: IngredientInput, portionCount: number): MeasuredIngredient {
  const { isNegated } = matchIngredient(input.name);
  const profile = getFoodProfile(input.name, input.portionGrams);
  const isAbsent = isNegated || input.portionGrams === 0;
  const proposedLevel = input.isFatLevelDerived || isAbsent ? 'low' : input.fatLevel;
  const portionGrams = isAbsent ? 0 : (input.portionGrams ?? profile?.portionGrams);
  const eatenGrams = (portionGrams ?? UNRECOGNIZED_PORTION_GRAMS) * portionCount;
  const fatPer100g = profile?.fatPer100g ?? ASSUMED_FAT_PER_100G[proposedLevel];

  const lexiconFatGrams = (fatPer100g * eatenGrams) / 100;
  // A level above the lexicon's means fat that the name does not show, such as oil on vegetables.
  const densityLevel = getFatLevelPer100g(fatPer100g);
  const hasHiddenFat = getHigherFatLevel(densityLevel, proposedLevel) !== densityLevel;
  const hiddenFatGrams = Math.min(
    MIN_FAT_GRAMS_BY_LEVEL[proposedLevel] * portionCount,
    (ASSUMED_FAT_PER_100G[proposedLevel] * eatenGrams) / 100,
  );
  const fatGrams = hasHiddenFat ? Math.max(lexiconFatGrams, hiddenFatGrams) : lexiconFatGrams;

  // A seasoning is used by the pinch, so its amount counts as known.
  const isAmountKnown = input.portionGrams !== undefined || profile?.isSeasoning === true;
  const lexiconLevel = getHigherFatLevel(getFatLevelForAmount(lexiconFatGrams), isAmountKnown ? 'low' : densityLevel);
  const fatLevel = profile ? getHigherFatLevel(lexiconLevel, proposedLevel) : proposedLevel;
  const triggerClass = profile?.triggerClass ?? (fatLevel === 'high' ? 'highFat' : null);
  const isRecognized = profile?.isRecognized ?? isNegated;
  return {
    input,
    identity: profile?.identity ?? getTriggerNames(input.name)[0] ?? input.name,
    isRecognized,
    isMain:
      !isAbsent &&
      ((!isRecognized && input.portionGrams === undefined) ||
        Math.max(eatenGrams, eatenGrams / portionCount) >= MIN_MAIN_INGREDIENT_GRAMS),
    isTrace: fatLevel === 'low' && fatPer100g > LOW_FAT_PER_100G,
    fatLevel,
    triggerClass: fatLevel === 'low' ? null : triggerClass,
    matchNames: isAbsent ? [] : [input.name, ...(profile?.ingredientNames ?? [])],
    eatenGrams: portionGrams === undefined ? null : eatenGrams,
    fatGrams: profile || isNegated || proposedLevel !== 'low' ? fatGrams : null,
  };
}

export function sumFatGrams(ingredients: readonly MeasuredIngredient[]): number {
  return ingredients.reduce((total, { fatGrams }) => total + (fatGrams ?? 0), 0);
}

/** Lets a trigger such as "curry" or "fried food" match through the title, on the ingredient that adds the most fat. */
function addTitleNames(title: string, ingredients: readonly MeasuredIngredient[]): void {
  const [mainSource] = [...ingredients].sort((first, second) => (second.fatGrams ?? 0) - (first.fatGrams ?? 0));
  if (mainSource) mainSource.dishTitle = title;
  if (!matchesTrigger(title, 'fried food')) return;
  const oil = ingredients.find(({ triggerClass }) => triggerClass === 'addedFat');
  if (oil) oil.matchNames = [...oil.matchNames, 'frying oil'];
}

export function measureMeal({ title, ingredients: inputs, portionCount }: Food): MeasuredFood {
  const ingredients = inputs.map((input) => measureMealIngredient(input, portionCount));
  addTitleNames(title, ingredients);
  const mainIngredients = ingredients.filter(({ isMain, identity }) => isMain && identity !== 'water');
  const countedIngredients =
    mainIngredients.length > 0 ? mainIngredients : ingredients.filter(({ eatenGrams }) => eatenGrams !== 0);
  const recognizedCount = countedIngredients.filter(({ isRecognized }) => isRecognized).length;
  const isKnownToBeRisky = sumFatGrams(ingredients.filter(({ isRecognized }) => isRecognized)) > RISKY_FAT_GRAMS;
  const fatGrams = sumFatGrams(ingredients);
  return {
    ingredients,
    hasSufficientData:
      isKnownToBeRisky || (recognizedCount > 0 && recognizedCount >= countedIngredients.length * MIN_RECOGNIZED_RATIO),
    fatGrams,
    maxFatGrams: fatGrams * FAT_SAFETY_FACTOR,
    isFatEstimated: true,
  };
}
