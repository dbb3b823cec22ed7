import { productSchema, type Product } from '@gallwise/core';
import { z } from 'zod';
import { getUserKeyPrefix, type KeyValueStorage } from '../storage/KeyValueStorage';
import { createStoredValue } from '../storage/storedValue';

/** A barcode's check digit selects one of ten buckets, so the cache holds about the last 1,000 products. */
const BUCKET_CAPACITY = 100;

/** The catalog products that the user has scanned, for use offline. */
export type ProductCache = {
  /** Never rejects. */
  readProduct: (barcode: string) => Promise<Product | null>;
  writeProduct: (product: Product) => Promise<void>;
};

export function createProductCache(storage: KeyValueStorage, userId: string, signal: AbortSignal): ProductCache {
  const bucketSchema = z.array(productSchema);
  const openBucket = (barcode: string): ReturnType<typeof createStoredValue<Product[]>> =>
    createStoredValue(storage, `${getUserKeyPrefix(userId)}productCache/${barcode.slice(-1)}`, bucketSchema);

  return {
    readProduct: async (barcode) =>
      (await openBucket(barcode).read())?.find((product) => product.barcode === barcode) ?? null,
    writeProduct: async (product) => {
      const bucket = openBucket(product.barcode);
      const otherProducts = (await bucket.read())?.filter(({ barcode }) => barcode !== product.barcode) ?? [];
      if (!signal.aborted) await bucket.write([product, ...otherProducts].slice(0, BUCKET_CAPACITY));
    },
  };
}
