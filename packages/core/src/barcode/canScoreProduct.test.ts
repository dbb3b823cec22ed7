import { canScoreProduct } from './canScoreProduct';

test.each([
  ['no ingredients and no fat figure', {}, false],
  ['only a name that the lexicon knows', { name: 'Cheddar' }, false],
  ['ingredients', { ingredientsText: 'Pork, water, salt' }, true],
  ['a fat figure', { fatPer100g: 12 }, true],
])('a product with %s', (_description, fields, expected) => {
  expect(canScoreProduct({ name: 'Deli Special', ingredientsText: '', ...fields })).toBe(expected);
});
