import { assessFood, createIngredientInput } from '@gallwise/core';
import { createId, createMeal } from '@gallwise/core/src/sync/testing/records';
import { applyMealForm, createMealFormSchema, getMealFormValues } from './mealForm';

const original = createMeal(1, {
  kind: 'photo',
  photoKey: `user/${createId(1)}.jpg`,
  score: 88,
  eatenAt: '2026-10-25T01:30:17Z',
});
const parseValues = (overrides, meal = original) =>
  createMealFormSchema(meal, () => Date.parse('2027-01-05T12:00:00Z')).safeParse({
    ...getMealFormValues(meal),
    ...overrides,
  });

function applyEdit(overrides, meal = original) {
  const { data } = parseValues(overrides, meal);
  return applyMealForm(meal, data, assessFood(data.food, []));
}

test.each(['2026-10-25T01:30:17Z', '2030-01-01T00:00:00+08:00', undefined])(
  'a new title keeps the saved score and eatenAt %s',
  (eatenAt) => {
    const meal = { ...original, eatenAt };
    expect(applyEdit({ title: ' Lunch ' }, meal)).toEqual({ ...meal, title: 'Lunch' });
  },
);

test('new ingredients give a new score and keep the photo and the time', () => {
  const food = { ...getMealFormValues(original).food, ingredients: [createIngredientInput('butter', 50)] };
  const { id, photoKey, eatenAt, createdAt } = original;
  expect(applyEdit({ food })).toMatchObject({
    id,
    photoKey,
    eatenAt,
    createdAt,
    band: 'risky',
    ingredients: [{ name: 'butter', flagged: true }],
  });
});

test.each([
  [{ title: ' ' }, 'title'],
  [{ title: 'x'.repeat(201) }, 'title'],
  [{ eatenAt: '2027-01-05T12:01:00Z' }, 'eatenAt'],
])('invalid input %# is refused at its field', (overrides, expectedField) => {
  expect(parseValues(overrides).error.issues.map(({ path }) => path[0])).toEqual([expectedField]);
});
