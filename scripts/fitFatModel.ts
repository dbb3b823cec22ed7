import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { assessFood, createFoodFromProduct, HIGH_FAT_PER_100G, LOW_FAT_PER_100G } from '@gallwise/core';
import { extractFatFeatures } from '../packages/core/src/scoring/product/estimateFat';
import { getMixtureFat, listProductParts } from '../packages/core/src/scoring/product/productParts';
import { getUsualServingGrams } from '../packages/core/src/scoring/product/usualServing';
import { CAUTION_FAT_GRAMS, FAT_SAFETY_FACTOR } from '../packages/core/src/scoring/scoreRules';
import { getCompanyPrefix, hasFatFigure, isHeldOut, readProductSamples } from './evaluation/products/productSamples';

/** A correction that an estimate should not pass: from below if `sign` is 1, and from above if it is -1. */
type BandLimit = { target: number; sign: 1 | -1; weight: number };
type TrainingRow = {
  features: Map<string, number>;
  target: number;
  limit: BandLimit;
  weight: number;
  companyPrefix: string;
};
type Column = { name: string; rowIndexes: number[]; values: number[]; companyPrefixes: Set<string>; weight: number };

const OUTPUT_FILE = path.join(__dirname, '../packages/core/src/scoring/product/fatModelWeights.json');
/** A feature needs products of this many manufacturers, which keeps brand names out of the model. */
const MIN_COMPANY_COUNT = 10;
const UNNAMED_ROW_WEIGHT = 0.3;
const L1_PENALTY = 0.45;
const L2_PENALTY = 4;
const HUBER_THRESHOLD = 0.4;
const EPOCH_COUNT = 80;
/** Distance, in square roots of fat per 100 g, that an estimate should keep from the start of a cap. */
const BAND_MARGIN = 0.7;
const FALSE_ALARM_WEIGHT = 6;
const MISS_WEIGHT = 0.75;

/** Returns the limit that keeps a low-fat product below the fat caps, and a product that is over a cap above it. */
function getBandLimit(fatPer100g: number, servingGrams: number, mixtureRoot: number): BandLimit {
  const capFatPer100g = Math.min(HIGH_FAT_PER_100G, (100 * CAUTION_FAT_GRAMS) / servingGrams);
  const capTarget = Math.sqrt(capFatPer100g / FAT_SAFETY_FACTOR) - mixtureRoot;
  return fatPer100g > capFatPer100g
    ? { target: capTarget + BAND_MARGIN, sign: -1, weight: MISS_WEIGHT }
    : { target: capTarget - BAND_MARGIN, sign: 1, weight: fatPer100g <= LOW_FAT_PER_100G ? FALSE_ALARM_WEIGHT : 0 };
}

/** Each product gives two rows, with and without its name, so that an uninformative name does no harm. */
function createTrainingRows(dataDirectory: string): TrainingRow[] {
  return readProductSamples(dataDirectory)
    .filter(hasFatFigure)
    .filter((sample) => !isHeldOut(sample))
    .flatMap(({ name, ingredientsText, fatPer100g, barcode }) => {
      const food = createFoodFromProduct({ name, ingredientsText });
      if (assessFood(food, []).status !== 'scored') return [];
      const parts = listProductParts(name, food.ingredients);
      const mixtureRoot = Math.sqrt(getMixtureFat(parts));
      const row = {
        target: Math.sqrt(fatPer100g) - mixtureRoot,
        limit: getBandLimit(fatPer100g, getUsualServingGrams(name, parts, fatPer100g), mixtureRoot),
        companyPrefix: getCompanyPrefix(barcode),
      };
      return [
        { ...row, features: extractFatFeatures(name, parts), weight: 1 },
        { ...row, features: extractFatFeatures('', parts), weight: UNNAMED_ROW_WEIGHT },
      ];
    });
}

function createColumns(rows: readonly TrainingRow[]): Column[] {
  const columnsByName = new Map<string, Column>();
  rows.forEach(({ features, companyPrefix }, rowIndex) =>
    features.forEach((value, name) => {
      const column = columnsByName.get(name) ?? {
        name,
        rowIndexes: [],
        values: [],
        companyPrefixes: new Set(),
        weight: 0,
      };
      columnsByName.set(name, column);
      column.rowIndexes.push(rowIndex);
      column.values.push(value);
      column.companyPrefixes.add(companyPrefix);
    }),
  );
  return [...columnsByName.values()].filter(({ companyPrefixes }) => companyPrefixes.size >= MIN_COMPANY_COUNT);
}

function getHuberWeight(residual: number): number {
  return Math.min(1, HUBER_THRESHOLD / Math.abs(residual));
}

/** Approximates a row's loss near `prediction` by one weighted square. */
function approximateLoss(
  { target, limit, weight }: TrainingRow,
  prediction: number,
): { target: number; weight: number } {
  const fitWeight = getHuberWeight(target - prediction);
  const excess = limit.sign * (prediction - limit.target);
  const limitWeight = excess > 0 ? limit.weight * getHuberWeight(excess) : 0;
  const totalWeight = fitWeight + limitWeight;
  return { target: (fitWeight * target + limitWeight * limit.target) / totalWeight, weight: weight * totalWeight };
}

/**
 * Minimizes the Huber losses of the error and of any excess over the band limit, with an elastic-net penalty, by
 * coordinate descent on reweighted least squares.
 */
function fitWeights(rows: readonly TrainingRow[], columns: Column[]): void {
  const predictions = new Float64Array(rows.length);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const losses = rows.map((row, index) => approximateLoss(row, predictions[index]!));
    for (const column of columns) {
      const { rowIndexes, values, weight } = column;
      let correlation = 0;
      let curvature = L2_PENALTY;
      for (let index = 0; index < rowIndexes.length; index++) {
        const loss = losses[rowIndexes[index]!]!;
        const value = values[index]!;
        correlation += loss.weight * value * (loss.target - predictions[rowIndexes[index]!]! + weight * value);
        curvature += loss.weight * value * value;
      }
      column.weight = (Math.sign(correlation) * Math.max(0, Math.abs(correlation) - L1_PENALTY)) / curvature;
      rowIndexes.forEach((rowIndex, index) => (predictions[rowIndex]! += (column.weight - weight) * values[index]!));
    }
  }
}

const dataDirectory = process.argv[2];
if (!dataDirectory) throw new Error('Usage: npx tsx scripts/fitFatModel.ts <data directory>');
const rows = createTrainingRows(dataDirectory);
const columns = createColumns(rows);
fitWeights(rows, columns);
const weights = columns
  .map(({ name, weight }) => [name, Number(weight.toFixed(3))] as const)
  .filter(([, weight]) => weight !== 0)
  .sort(([first], [second]) => first.localeCompare(second, 'en'));
writeFileSync(OUTPUT_FILE, `${JSON.stringify(Object.fromEntries(weights), null, 2)}\n`);
console.log(`Fitted ${weights.length} weights to ${rows.length / 2} products.`);
