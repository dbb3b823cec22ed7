import { matchIngredient } from '../../ingredients';
import { findProductKind } from '../../scoring/product/productKind';

/** Returns the most specific of `categories` (listed from general to specific) that names exactly one food. */
export function selectFoodCategory(categories: readonly string[]): string | undefined {
  for (let index = categories.length - 1; index >= 0; index--) {
    const { ingredient } = matchIngredient(categories[index]!);
    if (ingredient?.isExactMatch) return ingredient.id;
  }
  return undefined;
}

export function getShelfKind({ name, category }: { name: string; category?: string }): string | null {
  return findProductKind(name)?.id ?? category ?? null;
}
