import type { Product } from '@gallwise/core';

export type ProductCatalog = {
  /** Resolves to the product with the normalized `barcode`, or null. Rejects when the catalog cannot be read. */
  findProduct: (barcode: string) => Promise<Product | null>;
  /** Resolves to the indexed products of a kind from `getAlternativeKind`. */
  listProductsOfKind: (kind: string) => Promise<Product[]>;
};
