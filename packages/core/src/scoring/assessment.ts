import type { TriggerClass } from '../ingredients';
import type { Band, FlagSource, IngredientInput, TriggerWeight } from '../schemas';

export type AssessedIngredient = IngredientInput & {
  recognized: boolean;
  flagged: boolean;
  flagSource?: FlagSource;
  /** Plain-language explanation; present when `flagged`. */
  reason?: string;
  /** Present when general knowledge flags the ingredient, also if `flagSource` is `personal`. */
  triggerClass?: TriggerClass;
  /** Personal triggers that match this ingredient, declared and learned. */
  matchedTriggers: TriggerWeight[];
  /** Grams in the amount eaten, given or assumed; null when unknown. */
  eatenGrams: number | null;
  /** Fat that the ingredient adds to the amount eaten; null when unknown. */
  fatGrams: number | null;
  isTrace: boolean;
};

/** Points subtracted from 100 for one flagged identity. */
export type ScoreDeduction = { name: string; weight: number; triggerPoints: number; highFatPoints: number };

/** An upper limit that lies below `formulaScore`. */
export type ScoreCap = { maxScore: number } & (
  | { kind: 'portionFat'; /** Includes the safety margin of an estimate. */ fatGrams: number }
  | { kind: 'highFatProduct'; fatPer100g: number }
  | { kind: 'personalTrigger'; name: string }
  | { kind: 'unrecognizedIngredient'; name: string }
  | { kind: 'missingIngredients' }
);

/** Facts about a packaged food that the result screen must disclose. */
export type LabelAssessment = {
  fatPer100g: number | null;
  servingGrams: number;
  isServingAssumed: boolean;
  /** True when the ingredients rule out the label's fat figure and an estimate replaces it. */
  isLabelFatRejected: boolean;
};

export type ScoredAssessment = {
  status: 'scored';
  score: number;
  formulaScore: number;
  band: Band;
  /** Fat in the amount eaten, without a safety margin. */
  fatGrams: number | null;
  isFatEstimated: boolean;
  /** One entry per `Food.ingredients` entry, in the same order. */
  ingredients: AssessedIngredient[];
  deductions: ScoreDeduction[];
  caps: ScoreCap[];
  label?: LabelAssessment;
};

export type Assessment = ScoredAssessment | { status: 'insufficientData'; ingredients: AssessedIngredient[] };
