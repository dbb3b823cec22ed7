import { normalizeBarcode, parseMealText, selectFoodCategory, type Food, type Product } from '@gallwise/core';
import { createAlternativeCollector } from '../../../functions/src/swaps/alternativeCollector';
import { readProductSamples, type ProductSample } from '../products/productSamples';
import { readRecipes } from '../recipes/recipeSamples';

export function readRecipeFoods(dataDirectory: string, { hasTitle = true } = {}): Food[] {
  return readRecipes(dataDirectory).flatMap(({ title, ingredientLines, servingCount }) => {
    const result = parseMealText([...(hasTitle ? [title] : []), ...ingredientLines].join('\n'), { servingCount });
    return result.status === 'parsed' ? result.food : [];
  });
}

export function readCatalogProducts(dataDirectory: string): Product[] {
  return readProductSamples(dataDirectory).flatMap((sample: ProductSample & { categories?: string[] }) => {
    const { name, ingredientsText, fatPer100g, servingGrams, categories = [] } = sample;
    const barcode = normalizeBarcode(sample.barcode);
    if (barcode === null || (fatPer100g ?? 0) > 100) return [];
    return {
      barcode,
      name,
      ingredientsText,
      fatPer100g,
      servingGrams,
      category: selectFoodCategory(categories),
      source: 'catalog' as const,
    };
  });
}

export function indexProductsByKind(products: readonly Product[]): Map<string, Product[]> {
  const collector = createAlternativeCollector();
  products.forEach(collector.add);
  return new Map([...collector.listKinds()].map(([kind, json]) => [kind, JSON.parse(json) as Product[]]));
}
