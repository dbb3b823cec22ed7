import { parseGrams } from './parseGrams';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 30 G ', 30],
  ['12g', 12],
  [',5', 0.5],
  ['0,125', 0.125],
  ['7.', 7],
  ['0', 0],
])('%j is %d g', (text, grams) => {
  expect(parseGrams(text)).toEqual({ status: 'parsed', grams });
});

test.each([
  ['  ', 'empty'],
  ['1,500', 'ambiguous'],
  ['1.500', 'ambiguous'],
  ['-1', 'invalid'],
  ['1e3', 'invalid'],
  ['2 oz', 'invalid'],
  ['1,2,3', 'invalid'],
])('%j is %s', (text, status) => {
  expect(parseGrams(text)).toEqual({ status });
});
