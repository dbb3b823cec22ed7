import { createHash } from 'node:crypto';
import type { ProductInput } from '@gallwise/core';
import { readJsonLines } from '../support/dataFiles';

export type ProductSample = ProductInput & {
  set: string;
  barcode: string;
  offIngredientCount?: number;
  offRecognizedCount?: number;
};

const COMPANY_PREFIX_LENGTH = 7;
const FOLD_COUNT = 5;

/** Reads the products that have ingredient text. */
export function readProductSamples(dataDirectory: string): ProductSample[] {
  return readJsonLines<ProductSample>(dataDirectory, 'products/products.jsonl.gz').filter(
    ({ ingredientsText }) => ingredientsText.trim() !== '',
  );
}

export function getCompanyPrefix(barcode: string): string {
  return barcode.slice(0, COMPANY_PREFIX_LENGTH);
}

/** Holds out one fifth of the manufacturers, so that variants of one product never lie on both sides. */
export function isHeldOut({ barcode }: ProductSample): boolean {
  const digest = createHash('sha256').update(getCompanyPrefix(barcode)).digest();
  return digest.readUInt32BE() % FOLD_COUNT === 0;
}

export function hasFatFigure(sample: ProductSample): sample is ProductSample & { fatPer100g: number } {
  return sample.fatPer100g !== undefined && sample.fatPer100g <= 100;
}
