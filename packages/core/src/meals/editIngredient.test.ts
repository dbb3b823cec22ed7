import { editIngredient } from './editIngredient';

const proposedIngredient = { name: 'rice', fatLevel: 'high', portionGrams: 100 };

test.each([
  ['rice', 100, 'high'],
  ['rice', 200, 'high'],
  ['rice', undefined, 'high'],
  ['rice', 20, 'low'],
  ['lettuce', 100, 'low'],
])('a correction to %s, %s g has the fat level %s', (name, portionGrams, fatLevel) => {
  expect(editIngredient(proposedIngredient, name, portionGrams)).toMatchObject({ name, portionGrams, fatLevel });
});

test('a corrected label ingredient keeps its share', () => {
  expect(editIngredient({ name: 'buttr', fatLevel: 'low', sharePercent: 30 }, 'butter', undefined)).toMatchObject({
    name: 'butter',
    fatLevel: 'high',
    sharePercent: 30,
  });
});
