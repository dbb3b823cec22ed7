import { createFoodFromProduct } from '../../scoring';
import { createTriggers } from '../testing/foods';
import { findAlternatives } from './findAlternatives';
import { getAlternativeKind, selectFoodCategory } from './alternativeKind';

let serialNumber = 0;
function createProduct(name, fatPer100g, ingredientsText, fields = {}) {
  return {
    barcode: String(9520000000000 + serialNumber++),
    name,
    fatPer100g,
    ingredientsText,
    source: 'catalog',
    ...fields,
  };
}

function listNames(product, catalog, triggers = []) {
  const kind = getAlternativeKind(product);
  const candidates = catalog.filter((candidate) => getAlternativeKind(candidate) === kind);
  const query = { food: createFoodFromProduct(product), kind, barcode: product.barcode, triggers };
  return findAlternatives(query, candidates).map(({ name }) => name);
}

const MAYONNAISE_TEXT = 'Soybean oil, water, eggs, vinegar, salt, sugar';
const LIGHT_TEXT = 'Water, soybean oil, modified starch, eggs, vinegar, sugar, salt';
const mayonnaise = createProduct('Real Mayonnaise', 78, MAYONNAISE_TEXT);
const lightMayonnaise = createProduct('Light Mayonnaise', 24, LIGHT_TEXT);

test('mayonnaise gets light mayonnaise, not ketchup', () => {
  const ketchup = createProduct('Tomato Ketchup', 0.1, 'Tomatoes, vinegar, sugar, salt');
  expect(listNames(mayonnaise, [ketchup, lightMayonnaise, mayonnaise])).toEqual(['Light Mayonnaise']);
  expect(listNames(mayonnaise, [ketchup])).toEqual([]);
});

test.each([
  ['a per-serving figure', 'Classic Mayonnaise', 11, MAYONNAISE_TEXT],
  ['a claim that the ingredients rule out', 'Fat Free Mayonnaise', 0, MAYONNAISE_TEXT],
  ['a zero that the name does not claim', 'Lite Mayonnaise', 0, LIGHT_TEXT],
  ['ingredients that cannot be read', 'Lighter Mayonnaise', 20, 'Zorvath, quellim, brindlo'],
])('a product with %s is never recommended', (_fault, name, fatPer100g, ingredientsText) => {
  expect(listNames(mayonnaise, [createProduct(name, fatPer100g, ingredientsText)])).toEqual([]);
});

test('a product with a personal trigger is not recommended', () => {
  expect(listNames(mayonnaise, [lightMayonnaise], createTriggers('Eggs'))).toEqual([]);
});

test('another form of the food, or a smaller serving of the same recipe, is no alternative', () => {
  const text = 'Milk, cream, sugar, vanilla';
  const catalog = [
    createProduct('Vanilla Ice Cream Mini', 15, text, { servingGrams: 20 }),
    createProduct('Light Vanilla Ice Cream Mix', 5, 'Skim milk, sugar, cream, vanilla'),
    createProduct('Light Vanilla Ice Cream', 5, 'Skim milk, sugar, cream, vanilla'),
  ];
  expect(listNames(createProduct('Vanilla Ice Cream', 16, text), catalog)).toEqual(['Light Vanilla Ice Cream']);
});

test('at most three distinct names are returned, those of the same market first', () => {
  const catalog = [
    ...['A', 'A', 'B', 'C'].map((brand) => createProduct(`${brand} Light Mayonnaise`, 24, LIGHT_TEXT)),
    createProduct('D Light Mayonnaise', 26, LIGHT_TEXT, { barcode: '5000000000012' }),
  ];
  expect(listNames({ ...mayonnaise, barcode: '5000000000005' }, catalog).map(([brand]) => brand)).toEqual([
    'D',
    'A',
    'B',
  ]);
});

test('the kind comes from the name, else from a category, and only for a made food', () => {
  expect(getAlternativeKind({ name: 'Turkey Bacon', category: 'ham' })).toBe('bacon');
  expect(
    getAlternativeKind({ name: 'Zorvath', category: selectFoodCategory(['Snacks', 'Potato crisps', 'Zorvaths']) }),
  ).toBe('potato chips');
  expect(
    ['Roasted Almonds', 'Olive Oil', 'Dark Chocolate', 'Zorvath'].map((name) => getAlternativeKind({ name })),
  ).toEqual([null, null, null, null]);
});
