import { existsSync } from 'node:fs';
import { createShardedCatalog, type ProductCatalog } from '../../functions/src/catalog';
import { DEMO_PRODUCTS } from '../demoProducts';

/** Serves the demo products, and the built catalog in `directory` whenever that exists. */
export function createDevelopmentCatalog(directory: string): ProductCatalog {
  const builtCatalog = createShardedCatalog(directory);
  return {
    async findProduct(barcode) {
      const demoProduct = DEMO_PRODUCTS.find((product) => product.barcode === barcode);
      if (!demoProduct) return existsSync(directory) ? builtCatalog.findProduct(barcode) : null;
      const { categories, ...product } = demoProduct;
      return { ...product, source: 'catalog' };
    },
  };
}
