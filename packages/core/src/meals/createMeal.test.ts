import { assessFood, createFoodFromMeal, createFoodFromProduct } from '../scoring';
import { createMeal, getMealFood } from './createMeal';

const fields = { id: '6f1c2a34-5b6d-4e7f-8a9b-0c1d2e3f4a5b', kind: 'typed', createdAt: '2027-01-07T19:00:00+01:00' };

test.each([
  createFoodFromMeal({ title: 'Toast', ingredients: [{ name: 'butter', fatLevel: 'high', portionGrams: 20 }] }),
  createFoodFromProduct({ name: 'Soup', ingredientsText: 'Water, cream 28%, onion', fatPer100g: 9 }),
])('a saved $title gives back its food and score', (food) => {
  const assessment = assessFood(food, []);
  const meal = createMeal({ ...fields, food }, assessment);
  expect(meal).toMatchObject({ score: assessment.score, band: assessment.band, fatGrams: assessment.fatGrams });
  expect(getMealFood(meal)).toEqual(food);
});

test('a food with too little information is saved without a score', () => {
  const food = createFoodFromMeal({ title: 'Zzqx', ingredients: [{ name: 'zzqx', fatLevel: 'low' }] });
  expect(createMeal({ ...fields, food }, assessFood(food, []))).toMatchObject({
    score: null,
    band: null,
    fatGrams: null,
  });
});
