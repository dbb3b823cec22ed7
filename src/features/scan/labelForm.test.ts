import { applyLabelReading, labelFormSchema } from './labelForm';

const VALUES = { name: '', ingredientsText: 'Milk, sugar', fatBasis: 'per100g', fatGrams: '', servingGrams: '' };

test.each([
  [{}, {}],
  [{ fatGrams: '1,5' }, { fatPer100g: 1.5 }],
  [
    { fatGrams: '0 g', servingGrams: '30g' },
    { fatPer100g: 0, servingGrams: 30 },
  ],
  [
    { fatBasis: 'perServing', fatGrams: '10', servingGrams: '28' },
    { fatPer100g: 35.71, servingGrams: 28 },
  ],
])('turns %j into %j', (changes, figures) => {
  expect(labelFormSchema.parse({ ...VALUES, ...changes })).toEqual({
    name: '',
    ingredientsText: 'Milk, sugar',
    ...figures,
  });
});

test.each([
  [{ fatBasis: 'perServing', fatGrams: '10' }, 'servingGrams', /weight of a serving/],
  [{ fatBasis: 'perServing', fatGrams: '99', servingGrams: '28' }, 'fatGrams', /more than the whole serving/],
  [{ fatGrams: '245' }, 'fatGrams', /decimal point/],
  [{ ingredientsText: 'xqzv, wrrk' }, 'ingredientsText', /isn't enough/],
])('refuses %j at %s', (changes, field, message) => {
  expect(labelFormSchema.safeParse({ ...VALUES, ...changes }).error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});

test('a photo of the nutrition table leaves the ingredient text alone', () => {
  const reading = { ingredientsText: 'salt', fat: { grams: 9, basis: 'perServing' }, servingGrams: 30 };
  expect(applyLabelReading(VALUES, reading, 'nutrition')).toEqual({
    ...VALUES,
    fatBasis: 'perServing',
    fatGrams: '9',
    servingGrams: '30',
  });
});
