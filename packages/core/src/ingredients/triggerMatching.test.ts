import fc from 'fast-check';
import { triggerNameSchema } from '../schemas';
import { COMMON_TRIGGER_NAMES, getTriggerNames, listIngredientNames, matchesTrigger, resolveIngredient } from '.';

describe('matchesTrigger', () => {
  it.each([
    ['prawns', 'Shrimp'],
    ['shrimp', 'prawn'],
    ['shrimp', 'shellfish'],
    ['cheddar', 'cheese'],
    ['cheddar', 'dairy'],
    ['fat-free cheddar', 'cheese'],
    ['sour cream', 'Cream'],
    ['egg yolk', 'Eggs'],
    ['fried tofu', 'Fried food'],
    ['fried zorblax', 'fried foods'],
    ['french fries', 'fried'],
    ['frying oil', 'deep-fried'],
    ['battered chicken', 'fried chicken'],
    ['bacon', 'Fatty meat'],
    ['bacon', 'pork'],
    ['chicken zorblax', 'chicken'],
    ['onion powder', 'onions'],
    ['jalapeños', 'Spicy food'],
    ['walnuts', 'greasy food'],
    ['egg whites', 'egg'],
    ['lard', 'pork'],
    ['pork broth', 'pork'],
    ['onion flavoring', 'onion'],
    ['whey protein isolate', 'dairy'],
    ['lysozyme from egg', 'egg'],
    ['pickled Zorblaxes, sliced', 'zorblax'],
    ['борщ', 'Борщ'],
  ])('matches %s with the trigger %s', (ingredientName, triggerName) => {
    expect(matchesTrigger(ingredientName, triggerName)).toBe(true);
  });

  it.each([
    ['butter beans', 'butter'],
    ['peanut butter', 'butter'],
    ['cream of tartar', 'cream'],
    ['eggplant', 'egg'],
    ['no cheese', 'cheese'],
    ['burger without cheese or mayo', 'mayonnaise'],
    ['coconut milk', 'milk'],
    ['corn oil', 'corn'],
    ['corn or canola oil', 'corn'],
    ['nutmeg', 'nuts'],
    ['chicken broth', 'pork'],
    ['vegan egg white', 'egg'],
    ['bacon flavoring', 'bacon'],
    ['cheese', 'cheddar'],
    ['skim milk', 'whole milk'],
    ['pork tenderloin', 'fatty meat'],
    ['grilled chicken', 'fried chicken'],
    ['zorblaxian stew', 'zorblax'],
    ['no zorblax', 'zorblax'],
  ])('does not match %s with the trigger %s', (ingredientName, triggerName) => {
    expect(matchesTrigger(ingredientName, triggerName)).toBe(false);
  });

  it('offers only common triggers that the lexicon has', () => {
    expect(COMMON_TRIGGER_NAMES.filter((name) => !resolveIngredient(name)?.isExactMatch)).toEqual([]);
  });
});

describe('getTriggerNames', () => {
  it('lists the identity, its classes and the cooking method', () => {
    expect(getTriggerNames('Fried prawns')).toEqual(['shrimp', 'shellfish', 'fried food']);
    expect(getTriggerNames(' ZORBLAX ')).toEqual(['zorblax']);
    expect(getTriggerNames('no cheese')).toEqual([]);
  });

  it('returns valid trigger names that match the ingredient', () => {
    const word = fc.oneof(
      fc.constantFrom(...listIngredientNames({ includeAliases: true })),
      fc.constantFrom('fried', 'no', 'vegan', 'free', 'with', 'or', 'lean', ',', 'zorblax', 'flavored'),
      fc.string({ unit: 'grapheme', maxLength: 40 }),
    );
    fc.assert(
      fc.property(fc.array(word, { minLength: 1, maxLength: 6 }), (words) => {
        const name = words.join(' ');
        return getTriggerNames(name).every(
          (triggerName) => triggerNameSchema.safeParse(triggerName).success && matchesTrigger(name, triggerName),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
