import { createHash } from 'node:crypto';
import {
  applySwaps,
  assessFood,
  createFoodFromProduct,
  findAlternatives,
  getAlternativeKind,
  planSwaps,
  type Food,
  type Product,
  type SuggestedSwap,
} from '@gallwise/core';
import { getMedian } from '../../bench/support/timing';
import { formatShare } from './support/formatShare';
import { indexProductsByKind, readCatalogProducts, readRecipeFoods } from './swaps/swapSamples';

const MIN_PRODUCT_FAT_PER_100G = 10;
const PRODUCT_SAMPLE_SIZE = 1000;
const PRINTED_PRODUCT_COUNT = 30;
const SAMPLE_SEED = 'alternatives';

const formatProduct = ({ name, fatPer100g }: Product): string => `${name} (${Math.round(fatPer100g!)} g)`;

function measureSwaps(
  foods: readonly Food[],
  isUsed: (swap: SuggestedSwap) => boolean = () => true,
): Record<string, string> {
  const rows = foods.flatMap((food) => {
    const before = assessFood(food, []);
    if (before.status !== 'scored' || before.band !== 'risky') return [];
    const after = assessFood(applySwaps(food, planSwaps(food, []).swaps.filter(isUsed)), []);
    return { before, after: after.status === 'scored' ? after : before };
  });
  const formatMedian = (getValue: (row: (typeof rows)[number]) => number): string =>
    getMedian(rows.map(getValue)).toFixed(0);
  return {
    'score raised': formatShare(rows.filter(({ before, after }) => after.score > before.score).length, rows.length),
    'median fat cut': `${formatMedian(({ before, after }) => 100 * (1 - after.fatGrams! / before.fatGrams!))}%`,
    'median score': `${formatMedian(({ before }) => before.score)} to ${formatMedian(({ after }) => after.score)}`,
    'no longer risky': formatShare(rows.filter(({ after }) => after.band !== 'risky').length, rows.length),
    'lower risk': formatShare(rows.filter(({ after }) => after.band === 'safe').length, rows.length),
  };
}

function printAlternatives(products: readonly Product[]): void {
  const productsByKind = indexProductsByKind(products);
  const rows = products
    .filter(({ fatPer100g = 0 }) => fatPer100g > MIN_PRODUCT_FAT_PER_100G)
    .map((product) => ({
      product,
      hash: createHash('sha256')
        .update(SAMPLE_SEED + product.barcode)
        .digest()
        .readUInt32BE(),
    }))
    .sort((first, second) => first.hash - second.hash)
    .slice(0, PRODUCT_SAMPLE_SIZE)
    .map(({ product }) => {
      const food = createFoodFromProduct(product);
      const kind = getAlternativeKind(product);
      const alternatives = kind
        ? findAlternatives({ food, kind, barcode: product.barcode, triggers: [] }, productsByKind.get(kind) ?? [])
        : [];
      return { product, alternatives, hasSwap: planSwaps(food, []).swaps.length > 0 };
    });
  const matchedRows = rows.filter(({ alternatives }) => alternatives.length > 0);
  const helpedCount = rows.filter(({ alternatives, hasSwap }) => hasSwap || alternatives.length > 0).length;
  console.log(`Random products with over ${MIN_PRODUCT_FAT_PER_100G} g of fat per 100 g:`);
  console.log(`  with a lower-fat product of the same kind: ${formatShare(matchedRows.length, rows.length)}`);
  console.log(`  with that or a substitute from the table: ${formatShare(helpedCount, rows.length)}`);
  for (const { product, alternatives } of matchedRows.slice(0, PRINTED_PRODUCT_COUNT)) {
    console.log(`${formatProduct(product)}\n    ${alternatives.map(formatProduct).join('; ')}`);
  }
}

export function evaluate(dataDirectory: string): Promise<void> {
  const foods = readRecipeFoods(dataDirectory);
  console.table({
    'risky recipes': measureSwaps(foods),
    'without the smaller portion': measureSwaps(foods, ({ change }) => change.kind !== 'portion'),
    'pasted without a title': measureSwaps(readRecipeFoods(dataDirectory, { hasTitle: false })),
  });
  printAlternatives(readCatalogProducts(dataDirectory));
  return Promise.resolve();
}
