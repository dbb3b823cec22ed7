import { getShelfKind, type Product } from '@gallwise/core';

/** Products kept per kind, market and fat range. */
const BUCKET_CAPACITY = 24;
const MAX_INGREDIENTS_TEXT_LENGTH = 1200;

type Entry = { priority: number; json: Buffer };

export type AlternativeCollector = {
  /** Offers one catalog product. Call it once per barcode. */
  add: (product: Product) => void;
  /** Yields each kind with the JSON array of its kept products. */
  listKinds: () => Iterable<[kind: string, json: string]>;
};

export function createAlternativeCollector(): AlternativeCollector {
  const bucketsByKind = new Map<string, Map<string, Entry[]>>();
  return {
    add(product) {
      const { ingredientsText, fatPer100g } = product;
      if (fatPer100g === undefined || !ingredientsText || ingredientsText.length > MAX_INGREDIENTS_TEXT_LENGTH) return;
      const kind = getShelfKind(product);
      if (kind === null) return;
      const buckets = bucketsByKind.get(kind) ?? new Map<string, Entry[]>();
      bucketsByKind.set(kind, buckets);
      const key = `${Math.round(Math.sqrt(fatPer100g))}`;
      const entries = buckets.get(key) ?? [];
      buckets.set(key, entries);
      if (entries.length < BUCKET_CAPACITY) entries.push({ priority: 0, json: Buffer.from(JSON.stringify(product)) });
    },
    *listKinds() {
      for (const [kind, buckets] of bucketsByKind) {
        yield [kind, `[${[...buckets.values()].flatMap((entries) => entries.map(({ json }) => json)).join(',')}]`];
      }
    },
  };
}
