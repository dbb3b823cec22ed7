import { existsSync } from 'node:fs';
import { getAlternativeKind } from '@gallwise/core';
import { createShardedCatalog, type ProductCatalog } from '../../functions/src/catalog';
import { DEMO_PRODUCTS } from '../demoProducts';

/** Serves the demo products, and the built catalog in `directory` whenever that exists. */
export function createDevelopmentCatalog(directory: string): ProductCatalog {
  const builtCatalog = createShardedCatalog(directory);
  return {
    findProduct: async (barcode) =>
      DEMO_PRODUCTS.find((product) => product.barcode === barcode) ??
      (existsSync(directory) ? builtCatalog.findProduct(barcode) : null),
    listProductsOfKind: async (kind) => [
      ...DEMO_PRODUCTS.filter((product) => getAlternativeKind(product) === kind),
      ...(await builtCatalog.listProductsOfKind(kind)),
    ],
  };
}
