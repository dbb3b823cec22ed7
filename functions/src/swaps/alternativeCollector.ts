import { getMarket, getMaxAlternativeFat, getAlternativeKind, hasLowerFatClaim, type Product } from '@gallwise/core';
import { hashBarcode } from '../catalog/shardFormat';

/** Products kept per kind, market, fat range and claim, until `maxCharacterCount` forces a smaller number. */
const INITIAL_BUCKET_CAPACITY = 32;
const DEFAULT_MAX_CHARACTER_COUNT = 50_000_000;
/** A leaner product that makes no claim is lean by nature, or has a wrong figure. */
const MIN_UNCLAIMED_FAT_PER_100G = 1;
const MAX_INGREDIENTS_TEXT_LENGTH = 1500;

type Entry = { hash: number; json: string };

export type AlternativeCollector = {
  /** Offers one catalog product. Call it once per barcode. */
  add: (product: Product) => void;
  /** Yields each kind with the JSON array of its kept products. */
  listKinds: () => Iterable<[kind: string, json: string]>;
};

/**
 * Samples the products that could be a lower-fat alternative. A bucket keeps those with the lowest barcode hashes,
 * so the sample does not favor the manufacturers that come first. The kept JSON stays within `maxCharacterCount`.
 */
export function createAlternativeCollector(maxCharacterCount = DEFAULT_MAX_CHARACTER_COUNT): AlternativeCollector {
  const bucketsByKind = new Map<string, Map<string, Entry[]>>();
  let capacity = INITIAL_BUCKET_CAPACITY;
  let characterCount = 0;

  function trimBucket(entries: Entry[]): void {
    while (entries.length > capacity) characterCount -= entries.pop()!.json.length;
  }

  function getBucket(kind: string, key: string): Entry[] {
    if (!bucketsByKind.has(kind)) bucketsByKind.set(kind, new Map());
    const buckets = bucketsByKind.get(kind)!;
    if (!buckets.has(key)) buckets.set(key, []);
    return buckets.get(key)!;
  }

  return {
    add(product) {
      const { barcode, name, ingredientsText, fatPer100g } = product;
      if (fatPer100g === undefined || !ingredientsText || ingredientsText.length > MAX_INGREDIENTS_TEXT_LENGTH) return;
      // Finding the kind takes most of the time, and this skips it for about a third of a catalog.
      const hasClaim = hasLowerFatClaim(name);
      if (fatPer100g < MIN_UNCLAIMED_FAT_PER_100G && !hasClaim) return;
      const kind = getAlternativeKind(product);
      if (kind === null || fatPer100g > getMaxAlternativeFat(kind)) return;

      const entries = getBucket(kind, `${getMarket(barcode)} ${Math.round(Math.sqrt(fatPer100g))} ${hasClaim}`);
      const hash = hashBarcode(barcode);
      const index = entries.filter((entry) => entry.hash <= hash).length;
      if (index >= capacity) return;
      // Serializing copies the text. A reference to the product would retain the export chunk that it was sliced from.
      const json = JSON.stringify(product);
      entries.splice(index, 0, { hash, json });
      characterCount += json.length;
      trimBucket(entries);
      while (characterCount > maxCharacterCount) {
        capacity -= 1;
        bucketsByKind.forEach((buckets) => buckets.forEach(trimBucket));
      }
    },
    *listKinds() {
      for (const [kind, buckets] of bucketsByKind) {
        yield [kind, `[${[...buckets.values()].flatMap((entries) => entries.map(({ json }) => json)).join()}]`];
      }
    },
  };
}
