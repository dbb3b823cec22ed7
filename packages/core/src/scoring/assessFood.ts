import { HIGH_FAT_PER_100G } from '../ingredients';
import type { Food, TriggerWeight } from '../schemas';
import { assessIngredients } from './assessIngredients';
import type { AssessedIngredient, Assessment, ScoreCap, ScoredAssessment, ScoreDeduction } from './assessment';
import { createFoodFromMeal, createFoodFromProduct, type MealInput, type ProductInput } from './createFood';
import { measureMeal } from './measureMeal';
import { type MeasuredFood, roundToTenth } from './measurement';
import { measureProduct } from './product/measureProduct';
import {
  GENERAL_TRIGGER_WEIGHT,
  getBand,
  getPortionFatCap,
  HIGH_FAT_POINTS,
  MAX_CAUTION_SCORE,
  MAX_PARTLY_KNOWN_SCORE,
  STRONG_TRIGGER_WEIGHT,
  TRIGGER_POINTS,
} from './scoreRules';

function listDeductions(food: MeasuredFood, ingredients: readonly AssessedIngredient[]): ScoreDeduction[] {
  const deductionsByIdentity = new Map<string, ScoreDeduction>();
  ingredients.forEach(({ name, flagged, fatLevel, matchedTriggers, triggerClass }, index) => {
    if (!flagged) return;
    const { identity } = food.ingredients[index]!;
    const previous = deductionsByIdentity.get(identity);
    const generalWeight = triggerClass ? GENERAL_TRIGGER_WEIGHT : 0;
    const weight = Math.max(matchedTriggers[0]?.weight ?? 0, generalWeight, previous?.weight ?? 0);
    deductionsByIdentity.set(identity, {
      name: previous?.name ?? name,
      weight,
      triggerPoints: TRIGGER_POINTS * weight,
      highFatPoints: fatLevel === 'high' ? HIGH_FAT_POINTS : (previous?.highFatPoints ?? 0),
    });
  });
  return [...deductionsByIdentity.values()];
}

function listFatCaps({ maxFatGrams, maxFatPer100g = 0 }: MeasuredFood): ScoreCap[] {
  const caps: ScoreCap[] = [];
  const fatGrams = roundToTenth(maxFatGrams);
  const maxScore = getPortionFatCap(fatGrams);
  if (maxScore !== null) caps.push({ kind: 'portionFat', maxScore, fatGrams });
  if (maxFatPer100g > HIGH_FAT_PER_100G) {
    caps.push({ kind: 'highFatProduct', maxScore: MAX_CAUTION_SCORE, fatPer100g: roundToTenth(maxFatPer100g) });
  }
  return caps;
}

function listTriggerCaps(ingredients: readonly AssessedIngredient[]): ScoreCap[] {
  const trigger = ingredients.find(({ matchedTriggers }) => (matchedTriggers[0]?.weight ?? 0) >= STRONG_TRIGGER_WEIGHT)
    ?.matchedTriggers[0];
  return trigger ? [{ kind: 'personalTrigger', maxScore: MAX_CAUTION_SCORE, name: trigger.name }] : [];
}

function listUnknownContentCaps(
  { ingredients, isFatEstimated }: MeasuredFood,
  hasLabel: boolean,
  hasTriggers: boolean,
): ScoreCap[] {
  const maxScore = isFatEstimated || hasTriggers ? MAX_CAUTION_SCORE : MAX_PARTLY_KNOWN_SCORE;
  const name = ingredients.find(({ isMain, isRecognized }) => isMain && !isRecognized)?.input.name;
  if (name !== undefined) return [{ kind: 'unrecognizedIngredient', maxScore, name }];
  // An ingredient without a share is eaten with the package, and says nothing of its contents.
  const isListMissing = hasLabel && ingredients.every(({ input }) => input.sharePercent === undefined);
  return isListMissing ? [{ kind: 'missingIngredients', maxScore }] : [];
}

/** Scores `food` for a user with the personal `triggers`. docs/scoring.md describes the method. */
export function assessFood(food: Food, triggers: readonly TriggerWeight[]): Assessment {
  const measured = food.label ? measureProduct(food, food.label) : measureMeal(food);
  const ingredients = assessIngredients(measured.ingredients, triggers);
  if (!measured.hasSufficientData) return { status: 'insufficientData', ingredients };

  const deductions = listDeductions(measured, ingredients);
  const deductedPoints = deductions.reduce((total, item) => total + item.triggerPoints + item.highFatPoints, 0);
  const formulaScore = Math.max(0, Math.round(100 - deductedPoints));
  const caps = [
    ...listFatCaps(measured),
    ...listTriggerCaps(ingredients),
    ...listUnknownContentCaps(measured, food.label !== undefined, triggers.length > 0),
  ].filter(({ maxScore }) => maxScore < formulaScore);
  const score = Math.min(formulaScore, ...caps.map(({ maxScore }) => maxScore));
  const assessment: ScoredAssessment = {
    status: 'scored',
    score,
    formulaScore,
    band: getBand(score),
    fatGrams: roundToTenth(measured.fatGrams),
    isFatEstimated: measured.isFatEstimated,
    ingredients,
    deductions,
    caps,
  };
  if (measured.label) assessment.label = measured.label;
  return assessment;
}

export function assessMeal(meal: MealInput, triggers: readonly TriggerWeight[]): Assessment {
  return assessFood(createFoodFromMeal(meal), triggers);
}

export function assessProduct(product: ProductInput, triggers: readonly TriggerWeight[]): Assessment {
  return assessFood(createFoodFromProduct(product), triggers);
}
