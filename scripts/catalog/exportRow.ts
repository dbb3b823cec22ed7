import {
  isInStoreBarcode,
  MAX_INGREDIENTS_TEXT_LENGTH,
  MAX_SERVING_GRAMS,
  MAX_TITLE_LENGTH,
  normalizeBarcode,
  selectFoodCategory,
  type Product,
} from '@gallwise/core';

const REQUIRED_COLUMNS = ['code', 'product_name', 'ingredients_text', 'fat_100g'] as const;
const HTML_ENTITIES: Record<string, string> = { quot: '"', lt: '<', gt: '>', amp: '&', apos: "'", nbsp: ' ' };

type ColumnName =
  | (typeof REQUIRED_COLUMNS)[number]
  | 'generic_name'
  | 'brands'
  | 'categories_en'
  | 'countries_tags'
  | 'serving_quantity'
  | 'saturated-fat_100g'
  | 'last_modified_t';

export type SkipCause =
  | 'wrong column count'
  | 'invalid barcode'
  | 'in-store barcode'
  | 'sold in other countries'
  | 'no name, ingredients or fat'
  | 'ingredient text too long'
  | 'older duplicate';

export type ExportRow =
  { skipCause: SkipCause } | { product: Product; modifiedAtSeconds: number; hasInvalidFigure: boolean };

/** Removes the export's HTML escapes and the underscores that mark allergens. */
function cleanText(text: string): string {
  return text
    .replace(/&(quot|lt|gt|amp|apos|nbsp);/g, (entity, name: string) => HTML_ENTITIES[name] ?? entity)
    .replaceAll('_', '')
    .trim();
}

/** Eight digits that are valid as EAN-8 and as UPC-E are filed as EAN-8. Older rows lack their leading zeros. */
function readBarcode(code: string): string | null {
  if (/^\d{9,11}$/.test(code)) return normalizeBarcode(code.padStart(13, '0'));
  return normalizeBarcode(code, 'ean8') ?? normalizeBarcode(code.replace(/^00000(?=\d{8}$)/, ''), 'upc_e');
}

function readFigure(text: string, maxValue: number): number | undefined {
  const value = Number(text.replace(/,(?!\d{3}$)/, '.'));
  return text !== '' && value >= 0 && value <= maxValue ? Math.round(value * 100) / 100 : undefined;
}

function composeName(productName: string, brands: string): string {
  const brand = brands.split(',')[0]?.trim() ?? '';
  const parts = productName.toLowerCase().includes(brand.toLowerCase()) ? [productName] : [brand, productName];
  return parts.filter(Boolean).join(', ').slice(0, MAX_TITLE_LENGTH).trim();
}

/**
 * Returns the parser for the rows under `headerLine`. With `countryTags`, such as `en:france`, it skips products that
 * are sold only elsewhere.
 */
export function createRowParser(headerLine: string, countryTags: readonly string[] = []): (line: string) => ExportRow {
  const columnNames = headerLine.split('\t').map((name) => name.trim().toLowerCase());
  const indexesByName = new Map(columnNames.map((name, index) => [name, index]));
  const missingNames = REQUIRED_COLUMNS.filter((name) => !indexesByName.has(name));
  if (missingNames.length > 0) {
    throw new Error(
      `The first line has no column ${missingNames.join(', ')}. ` +
        'Expected the tab-separated UTF-8 export of Open Food Facts, as downloaded (.csv or .csv.gz).',
    );
  }

  return (line) => {
    const fields = line.split('\t');
    if (fields.length !== columnNames.length) return { skipCause: 'wrong column count' };
    const getField = (name: ColumnName): string => fields[indexesByName.get(name) ?? fields.length]?.trim() ?? '';

    const barcode = readBarcode(getField('code'));
    if (barcode === null) return { skipCause: 'invalid barcode' };
    if (isInStoreBarcode(barcode)) return { skipCause: 'in-store barcode' };
    const countries = countryTags.length > 0 ? getField('countries_tags') : '';
    if (countries && !countries.split(',').some((tag) => countryTags.includes(tag))) {
      return { skipCause: 'sold in other countries' };
    }

    const name = composeName(
      cleanText(getField('product_name') || getField('generic_name')),
      cleanText(getField('brands')),
    );
    const ingredientsText = cleanText(getField('ingredients_text'));
    if (ingredientsText.length > MAX_INGREDIENTS_TEXT_LENGTH) return { skipCause: 'ingredient text too long' };
    const statedFat = readFigure(getField('fat_100g'), 100);
    // Saturated fat is a part of total fat. A total below it by more than rounding is a typing error.
    const minimumFat = (readFigure(getField('saturated-fat_100g'), 100) ?? 0) - 0.5;
    const fatPer100g = statedFat !== undefined && statedFat >= minimumFat ? statedFat : undefined;
    if (!name && !ingredientsText && fatPer100g === undefined) return { skipCause: 'no name, ingredients or fat' };
    const servingGrams = readFigure(getField('serving_quantity'), MAX_SERVING_GRAMS);

    return {
      product: {
        barcode,
        name: name || barcode,
        ingredientsText,
        fatPer100g,
        servingGrams: servingGrams || undefined,
        category: getField('categories_en') ? selectFoodCategory(getField('categories_en').split(',')) : undefined,
        source: 'catalog',
      },
      modifiedAtSeconds: Number(getField('last_modified_t')) || 0,
      hasInvalidFigure:
        (getField('fat_100g') !== '' && fatPer100g === undefined) ||
        (getField('serving_quantity') !== '' && servingGrams === undefined),
    };
  };
}
