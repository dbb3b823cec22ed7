import {
  type Assessment,
  assessProduct,
  CAUTION_FAT_GRAMS,
  HIGH_FAT_PER_100G,
  LOW_FAT_PER_100G,
  sumValues,
} from '@gallwise/core';
import { getMean, getMedian } from '../../bench/support/timing';
import { hasFatFigure, isHeldOut, type ProductSample, readProductSamples } from './products/productSamples';
import { importTool } from './support/dataFiles';
import { formatShare, formatTrueShare } from './support/formatShare';

type Scorer = typeof assessProduct;

const formatOutcomes = (outcomes: boolean[]): string => formatTrueShare(outcomes, 2);
const formatMeanGrams = (values: number[]): string => `${getMean(values).toFixed(2)} g`;
const isLowerRisk = (assessment: Assessment): boolean => assessment.status === 'scored' && assessment.band === 'safe';
const isWarning = (assessment: Assessment): boolean => assessment.status === 'scored' && assessment.band !== 'safe';
const assessTextOnly = (assess: Scorer, { name, ingredientsText }: ProductSample): Assessment =>
  assess({ name, ingredientsText }, []);

function measureBands(assess: Scorer, samples: ProductSample[]): Record<string, string> {
  const highFatSamples = samples.filter(hasFatFigure).filter(({ fatPer100g }) => fatPer100g > HIGH_FAT_PER_100G);
  const lowFatSamples = samples.filter(hasFatFigure).filter(({ fatPer100g }) => fatPer100g <= LOW_FAT_PER_100G);
  const fattyServingSamples = samples
    .filter(hasFatFigure)
    .filter(({ fatPer100g, servingGrams = 0 }) => (fatPer100g * servingGrams) / 100 > CAUTION_FAT_GRAMS);
  return {
    'High fat called lower risk, text only': formatOutcomes(
      highFatSamples.map((sample) => isLowerRisk(assessTextOnly(assess, sample))),
    ),
    'High fat called lower risk, full label': formatOutcomes(
      highFatSamples.map((sample) => isLowerRisk(assess(sample, []))),
    ),
    'Over 10 g a serving called lower risk, text only': formatOutcomes(
      fattyServingSamples.map((sample) => isLowerRisk(assessTextOnly(assess, sample))),
    ),
    'Low fat not called lower risk, text only': formatOutcomes(
      lowFatSamples.map((sample) => !isLowerRisk(assessTextOnly(assess, sample))),
    ),
    'Low fat called caution or risky, text only': formatOutcomes(
      lowFatSamples.map((sample) => isWarning(assessTextOnly(assess, sample))),
    ),
    'No score, text only': formatOutcomes(samples.map((sample) => assessTextOnly(assess, sample).status !== 'scored')),
    'No score, full label': formatOutcomes(samples.map((sample) => assess(sample, []).status !== 'scored')),
  };
}

function measureGallwise(samples: ProductSample[]): Record<string, string> {
  const fatErrors: number[] = [];
  const servingRatios: number[] = [];
  const unrecognizedOutcomes: boolean[] = [];
  for (const sample of samples) {
    const assessment = assessTextOnly(assessProduct, sample);
    if (sample.set === 'en-2026')
      unrecognizedOutcomes.push(...assessment.ingredients.map(({ recognized }) => !recognized));
    if (assessment.status !== 'scored') continue;
    if (hasFatFigure(sample)) fatErrors.push(Math.abs(assessment.label!.fatPer100g! - sample.fatPer100g));
    if (sample.servingGrams) servingRatios.push(assessment.label!.servingGrams / sample.servingGrams);
  }
  return {
    ...measureBands(assessProduct, samples),
    'Mean error of fat per 100 g': formatMeanGrams(fatErrors),
    'Ingredients unrecognized, en-2026': formatOutcomes(unrecognizedOutcomes),
    'Usual portion within 2x of the serving': formatOutcomes(servingRatios.map(isWithinFactorTwo)),
  };
}

function isWithinFactorTwo(ratio: number): boolean {
  return ratio >= 0.5 && ratio <= 2;
}

/** Baselines: a keyword list for bands, the median for amounts, and Open Food Facts' parser for recognition. */
function measureBaselines(assessKeywords: Scorer, samples: ProductSample[]): Record<string, string> {
  const fats = samples.filter(hasFatFigure).map(({ fatPer100g }) => fatPer100g);
  const servings = samples.flatMap(({ servingGrams }) => servingGrams ?? []);
  const [medianFat, medianServing] = [getMedian(fats), getMedian(servings)];
  const parsedCount = sumValues(samples.map(({ offIngredientCount = 0 }) => offIngredientCount));
  const recognizedCount = sumValues(samples.map(({ offRecognizedCount = 0 }) => offRecognizedCount));
  return {
    ...measureBands(assessKeywords, samples),
    'Mean error of fat per 100 g': formatMeanGrams(fats.map((fat) => Math.abs(fat - medianFat))),
    'Ingredients unrecognized, en-2026': formatShare(parsedCount - recognizedCount, parsedCount, 2),
    'Usual portion within 2x of the serving': formatOutcomes(
      servings.map((grams) => isWithinFactorTwo(medianServing / grams)),
    ),
  };
}

export async function evaluate(dataDirectory: string): Promise<void> {
  const baseline = await importTool<{ assessProduct: Scorer }>(dataDirectory, 'keyword-baseline.mjs');
  const samples = readProductSamples(dataDirectory);
  const baselines = measureBaselines(baseline.assessProduct, samples);
  const heldOutFigures = measureGallwise(samples.filter(isHeldOut));
  console.table(
    Object.entries(measureGallwise(samples)).map(([measure, figure]) => ({
      measure,
      baseline: baselines[measure],
      'all products': figure,
      'held out': heldOutFigures[measure],
    })),
  );
}
