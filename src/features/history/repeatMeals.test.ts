import { createCompleteRecords, createId, createMeal } from '@gallwise/core/src/sync/testing/records';
import { createRepeatDraft, findMealSeries } from './repeatMeals';

const meals = [
  createMeal(0, { title: 'Pizza', eatenAt: undefined }),
  createMeal(1, { title: 'Soup' }),
  createMeal(2, { title: 'Porridge' }),
  createMeal(3, { title: 'Soup', barcode: '9520000000011' }),
  createMeal(4, { title: 'porridge' }),
];
const listIndexes = (order) => findMealSeries(meals, order).map((series) => series.map((meal) => meals.indexOf(meal)));

test('eaten meals are grouped by title and barcode', () => {
  expect(listIndexes('recent')).toEqual([[1], [2, 4], [3]]);
  expect(listIndexes('frequent')).toEqual([[2, 4], [1], [3]]);
});

test('a repeat keeps the food and the barcode, and has no photo', () => {
  const meal = createCompleteRecords('user').meals;
  expect(createRepeatDraft(meal, createId(9))).toEqual({
    id: createId(9),
    kind: 'barcode',
    barcode: meal.barcode,
    food: expect.objectContaining({ title: meal.title, label: meal.label }),
  });
  expect(createRepeatDraft(createMeal(1, { kind: 'photo', photoKey: meal.photoKey }), createId(9))).not.toHaveProperty(
    'photoKey',
  );
});
