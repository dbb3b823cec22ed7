import { suggestCompletions, suggestFoods } from '.';

const listNames = (query, options) => suggestFoods(query, options).map(({ name }) => name);

describe('suggestFoods', () => {
  it.each([
    ['fettuccine a', 'fettuccine alfredo'],
    ['BUTTER', 'butter'],
    ['chick', 'chicken'],
    ['creme bru', 'crème brûlée'],
    ['korma chi', 'chicken korma'],
    ['brocol', 'broccoli'],
    ['chiken tikka m', 'chicken tikka masala'],
  ])('ranks the best name for %j first', (query, name) => {
    expect(listNames(query)[0]).toBe(name);
  });

  it('applies the kind and limit options', () => {
    expect(suggestFoods('chicken', { kind: 'dish', limit: 3 }).map(({ kind }) => kind)).toEqual([
      'dish',
      'dish',
      'dish',
    ]);
  });

  it('suggests one name per food', () => {
    expect(listNames('lasagn').filter((name) => /^lasagn.$/.test(name))).toEqual(['lasagna']);
  });

  it.each(['', ' ', '(', 'zzzzz', 'constructor', 'rice '.repeat(100)])('has no suggestion for %j', (query) => {
    expect(suggestFoods(query)).toEqual([]);
  });
});

describe('suggestCompletions', () => {
  it.each([
    ['Chicken korma with naa', 'Chicken korma with naan '],
    ['fish and ch', 'fish and chips '],
    ['1 egg\n200g ched', '1 egg\n200g cheddar '],
  ])('completes the last name of %j', (text, completedText) => {
    expect(suggestCompletions(text)[0].text).toBe(completedText);
  });

  it.each(['', 'rice, ', 'korma with', '200'])('has no completion for %j', (text) => {
    expect(suggestCompletions(text)).toEqual([]);
  });
});
