import { assessProduct, type ProductInput } from '../scoring';

export function canScoreProduct(product: ProductInput): boolean {
  return assessProduct(product, []).status === 'scored';
}
