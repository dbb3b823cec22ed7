import fc from 'fast-check';
import { MAX_MEAL_TEXT_LENGTH, parseMealText, suggestCompletions } from '.';
import { listIngredientNames } from '../ingredients';
import { foodSchema } from '../schemas';
import { assessText, listUnrecognizedNames } from './testing/parseText';
import { FATTY_MEALS, LEAN_MEALS, MODERATE_MEALS } from './testing/typedMeals';

const FRAGMENTS =
  `0|1|2|1/0|½|1,5|2-3|999999|1e9|x|%|"|g|cups|tbsp|cans|inch|slices|half|a|no|with|and|or|free|extra|large|meal
  |fried|vegan|pizza|sandwich|korma|egg|butter|oil|for frying|rice|chiken|kfc|constructor|__proto__|Serves|Ingredients
  |Method|(|)|,|:|.|-|•|🍕|\ud83d|\n|\r\n`.split(/(?:\n {2})?\|/);

describe('parseMealText', () => {
  it.each([
    ['empty', ' \n\t'],
    ['tooLong', 'a'.repeat(MAX_MEAL_TEXT_LENGTH + 1)],
    ['link', 'https://example.com/lasagna'],
    ['noFood', 'no cheese'],
    ['noFood', '🍕 123'],
    [
      'tooManyIngredients',
      listIngredientNames()
        .slice(0, 400)
        .map((name) => `5 g ${name}`)
        .join('\n'),
    ],
  ])('refuses with the cause %s', (cause, text) => {
    expect(parseMealText(text)).toEqual({ status: 'refused', cause });
    expect(assessText(text).status).toBe('insufficientData');
  });

  it('accepts text of the maximum length', () => {
    expect(parseMealText('rice '.repeat(MAX_MEAL_TEXT_LENGTH / 5)).status).toBe('parsed');
  });

  it.each([
    [
      'fragments',
      fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 30, size: 'max' }).map((words) => words.join(' ')),
    ],
    ['code points', fc.string({ unit: 'binary', maxLength: 200 })],
  ])('gives a valid food or a refusal for random %s', (_description, textArbitrary) => {
    const property = fc.property(textArbitrary, fc.constantFrom(undefined, 1, 4), (text, servingCount) => {
      const result = parseMealText(text, { servingCount });
      expect(result.status === 'refused' ? undefined : foodSchema.safeParse(result.food).error).toBeUndefined();
      expect(assessText(text).score).not.toBeNaN();
      expect(suggestCompletions(text).length).toBeLessThanOrEqual(8);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});

describe('meals as patients type them', () => {
  it('recognizes every word of at least 95%', () => {
    const meals = [...FATTY_MEALS, ...MODERATE_MEALS, ...LEAN_MEALS];
    const recognizedMeals = meals.filter(
      (text) => assessText(text).status === 'scored' && listUnrecognizedNames(text).length === 0,
    );
    expect(recognizedMeals.length / meals.length).toBeGreaterThanOrEqual(0.95);
  });

  it('calls no fatty meal lower risk, and no lean meal risky', () => {
    expect(FATTY_MEALS.filter((text) => assessText(text).band === 'safe')).toEqual([]);
    expect(LEAN_MEALS.filter((text) => assessText(text).band === 'risky')).toEqual([]);
  });
});
