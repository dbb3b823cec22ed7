import path from 'node:path';
import { compressToUpcE, isInStoreBarcode, normalizeBarcode, type Product } from '@gallwise/core';
import { readProductsOfKind } from '../swaps/alternativeIndex';
import type { ProductCatalog } from './ProductCatalog';
import { findInShard, getShardFileName, getShardIndex } from './shardFormat';

/** Reads the output of `npm run catalog:build` in `directory`. Holds no product in memory between lookups. */
export function createShardedCatalog(directory: string): ProductCatalog {
  function readProduct(barcode: string): Promise<Product | null> {
    return findInShard(path.join(directory, getShardFileName(getShardIndex(barcode))), barcode);
  }

  /** The export names no symbology, so the build files 8 digits that are valid as both UPC-E and EAN-8 as EAN-8. */
  async function readByUpcEDigits(barcode: string): Promise<Product | null> {
    const ean8Barcode = normalizeBarcode(compressToUpcE(barcode) ?? '', 'ean8');
    const product = ean8Barcode === null ? null : await readProduct(ean8Barcode);
    return product && { ...product, barcode };
  }

  return {
    async findProduct(barcode) {
      if (isInStoreBarcode(barcode)) return null;
      return (await readProduct(barcode)) ?? readByUpcEDigits(barcode);
    },
    listProductsOfKind: (kind) => readProductsOfKind(directory, kind),
  };
}
