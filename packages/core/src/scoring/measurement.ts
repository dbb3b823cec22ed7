import type { TriggerClass } from '../ingredients';
import type { FatLevel, IngredientInput } from '../schemas';
import type { LabelAssessment } from './assessment';

/** What is known about an ingredient before the user's triggers are considered. */
export type MeasuredIngredient = {
  input: IngredientInput;
  /** Ingredients with equal identities are deducted once. */
  identity: string;
  isRecognized: boolean;
  /** True when the ingredient is a large enough part of the food to change the result if it is unrecognized. */
  isMain: boolean;
  isTrace: boolean;
  fatLevel: FatLevel;
  /** Class under which general knowledge flags the ingredient; null if it does not. */
  triggerClass: TriggerClass | null;
  /** Names that personal triggers are matched against: its own and, for a dish, those of its ingredients. */
  matchNames: readonly string[];
  /** The meal's title, on the one ingredient that stands for the dish as a whole. */
  dishTitle?: string;
  eatenGrams: number | null;
  fatGrams: number | null;
};

export type MeasuredFood = {
  ingredients: MeasuredIngredient[];
  hasSufficientData: boolean;
  fatGrams: number;
  /** `fatGrams` with the safety margin of an estimate. */
  maxFatGrams: number;
  isFatEstimated: boolean;
  label?: LabelAssessment;
  /** A packaged food's fat per 100 g, with the safety margin of an estimate. */
  maxFatPer100g?: number;
};

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
