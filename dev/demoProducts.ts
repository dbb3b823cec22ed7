import type { Product } from '@gallwise/core';

/** A valid barcode under the demonstration prefix that no catalog holds. */
export const UNKNOWN_DEMO_BARCODE = '9520000000998';

/** Fictional products under GS1's demonstration prefix 952, which no real product carries. */
export const DEMO_PRODUCTS: readonly Product[] = [
  {
    barcode: '9520000000011',
    name: 'Demo Dairy Vanilla Ice Cream',
    ingredientsText: 'Cream (milk) 39%, skimmed milk, sugar, egg yolk, vanilla extract. May contain nuts.',
    fatPer100g: 17,
    servingGrams: 130,
    source: 'catalog',
  },
  {
    barcode: '9520000000028',
    name: 'Demo Dairy Light Vanilla Ice Cream',
    ingredientsText: 'Skimmed milk, sugar, glucose syrup, whey protein, guar gum, vanilla extract.',
    fatPer100g: 1.8,
    servingGrams: 100,
    source: 'catalog',
  },
  {
    barcode: '9520000000035',
    name: 'Demo Farm Salted Potato Crisps',
    ingredientsText: 'Potatoes, sunflower and/or rapeseed oil, salt.',
    fatPer100g: 34,
    servingGrams: 40,
    source: 'catalog',
  },
  {
    barcode: '9520000000042',
    name: 'Demo Farm Baked Potato Crisps',
    ingredientsText: 'Potato flakes, corn starch, sunflower oil, sugar, salt.',
    fatPer100g: 9,
    servingGrams: 25,
    source: 'catalog',
  },
  {
    barcode: '9520000000059',
    name: 'Demo Kitchen Tomato and Lentil Soup',
    ingredientsText: 'Water, tomatoes 35%, red lentils 9%, onion, carrot, salt, basil.',
    fatPer100g: 0.4,
    servingGrams: 300,
    source: 'catalog',
  },
  {
    barcode: '9520000000066',
    name: 'Demo Bakery Shortbread',
    ingredientsText: 'Wheat flour, butter (milk) 32%, sugar, salt.',
    source: 'catalog',
  },
  { barcode: '9520000000073', name: 'Demo Deli Special', ingredientsText: '', source: 'catalog' },
];
