export type { ProductCatalog } from './ProductCatalog';
export { createShardedCatalog } from './shardedCatalog';
