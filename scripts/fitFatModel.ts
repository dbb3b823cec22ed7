import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { assessFood, createFoodFromProduct } from '@gallwise/core';
import { extractFatFeatures } from '../packages/core/src/scoring/product/estimateFat';
import { getMixtureFat, listProductParts } from '../packages/core/src/scoring/product/productParts';
import { getCompanyPrefix, hasFatFigure, isHeldOut, readProductSamples } from './evaluation/products/productSamples';

type TrainingRow = { features: Map<string, number>; target: number; weight: number; companyPrefix: string };
type Column = { name: string; rowIndexes: number[]; values: number[]; companyPrefixes: Set<string>; weight: number };

const OUTPUT_FILE = path.join(__dirname, '../packages/core/src/scoring/product/fatModelWeights.json');
/** A feature needs products of this many manufacturers, which keeps brand names out of the model. */
const MIN_COMPANY_COUNT = 10;
const UNNAMED_ROW_WEIGHT = 0.3;
const L1_PENALTY = 0.45;
const L2_PENALTY = 1.5;
const HUBER_THRESHOLD = 0.4;
const EPOCH_COUNT = 150;

/** Each product gives two rows, with and without its name, so that an uninformative name does no harm. */
function createTrainingRows(dataDirectory: string): TrainingRow[] {
  return readProductSamples(dataDirectory)
    .filter(hasFatFigure)
    .filter((sample) => !isHeldOut(sample))
    .flatMap(({ name, ingredientsText, fatPer100g, barcode }) => {
      const food = createFoodFromProduct({ name, ingredientsText });
      if (assessFood(food, []).status !== 'scored') return [];
      const parts = listProductParts(name, food.ingredients);
      const row = {
        target: Math.sqrt(fatPer100g) - Math.sqrt(getMixtureFat(parts)),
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

/** Minimizes the Huber loss with an elastic-net penalty, by coordinate descent on reweighted least squares. */
function fitWeights(rows: readonly TrainingRow[], columns: Column[]): void {
  const residuals = rows.map(({ target }) => target);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const rowWeights = rows.map(
      ({ weight }, index) => weight * Math.min(1, HUBER_THRESHOLD / Math.abs(residuals[index]!)),
    );
    for (const column of columns) {
      const { rowIndexes, values, weight } = column;
      let correlation = 0;
      let curvature = L2_PENALTY;
      rowIndexes.forEach((rowIndex, index) => {
        const weightedValue = rowWeights[rowIndex]! * values[index]!;
        correlation += weightedValue * (residuals[rowIndex]! + weight * values[index]!);
        curvature += weightedValue * values[index]!;
      });
      column.weight = (Math.sign(correlation) * Math.max(0, Math.abs(correlation) - L1_PENALTY)) / curvature;
      rowIndexes.forEach((rowIndex, index) => (residuals[rowIndex]! -= (column.weight - weight) * values[index]!));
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
