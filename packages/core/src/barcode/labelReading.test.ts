import { readLabel } from './labelReading';

test.each([
  [
    ['Made with the finest ingredients', 'INGREDIENTS: Flour, butter,', 'sugar.', 'Best before: see lid'],
    'Flour, butter, sugar.',
  ],
  [['lngredients', 'Water, cream\n(milk) 28%, onion.', 'Storage: keep cool'], 'Water, cream (milk) 28%, onion.'],
  [
    ['Ingredients: Flour, water,', 'Calories 230', 'Total Fat 8g 10%', 'sugar, palm', 'oil.'],
    'Flour, water, sugar, palm oil.',
  ],
  [
    ['Ingredients: Flour, water,', 'Nutrition Facts', 'double cream', 'Total Fat 8g 10%', '(milk), salt.'],
    'Flour, water, double cream (milk), salt.',
  ],
  [['Ingredients: Tomatoes,', 'Salt 1.5%, butter.'], 'Tomatoes, Salt 1.5%, butter.'],
  [
    ['Ingredients: Base: oats, sugar.', 'Calories 230', 'Topping: cream, cocoa.'],
    'Base: oats, sugar. Topping: cream, cocoa.',
  ],
  [['Potatoes, sunflower oil, salt'], 'Potatoes, sunflower oil, salt'],
  [
    ['Cream, sugar, eggs. For allergens, see', 'ingredients in bold.'],
    'Cream, sugar, eggs. For allergens, see ingredients in bold.',
  ],
  [['Filling ingredients: cream, sugar.', 'Ingredients: flour, water.'], 'cream, sugar. Ingredients: flour, water.'],
  [
    ['Pork, lard, less than 2% of the following', 'ingredients: salt, sugar.'],
    'Pork, lard, less than 2% of the following ingredients: salt, sugar.',
  ],
])('finds the ingredient list in %j', (lines, ingredientsText) => {
  expect(readLabel(lines).ingredientsText).toBe(ingredientsText);
});

test('takes no ingredients from a nutrition table', () => {
  const lines = ['Nutrition', 'Typical values per 100g', 'Fat 24g', 'of which sugars 30g', 'Salt 0.5g'];
  expect(readLabel(lines)).toEqual({ fat: { grams: 24, basis: 'per100g' } });
});

test.each([
  [[]],
  [['', ' ']],
  [['xq zzv |] wrrk, ~~ ,, lii']],
  [['Nutrition Facts', 'Total Fat 99']],
  [['Strawberry', 'New recipe']],
  [['Sea salt']],
])('finds no label in %j', (lines) => {
  expect(readLabel(lines)).toBeNull();
});
