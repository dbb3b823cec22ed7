import fc from 'fast-check';
import { listDishes } from '../dishes';
import {
  COMMON_TRIGGER_NAMES,
  createIngredientInput,
  getTriggerNames,
  listIngredientNames,
  matchesTrigger,
} from '../ingredients';
import { foodSchema, suggestedSwapSchema } from '../schemas';
import { assessFood, createFoodFromProduct } from '../scoring';
import { applySwaps } from './applySwaps';
import { planSwaps } from './planSwaps';

const SUBSTITUTE_TRIGGER_NAMES = [
  'dairy',
  'yogurt',
  'milk',
  'chicken',
  'turkey',
  'oil',
  'soy',
  'apple',
  'fish',
  'wheat',
  'curry',
];
const lexiconName = fc.constantFrom(...listIngredientNames());

const ingredient = fc.record(
  {
    name: fc.oneof(
      { weight: 6, arbitrary: lexiconName },
      {
        weight: 2,
        arbitrary: fc.constantFrom('butter', 'salted butter', 'olive oil', 'egg', 'zorvath', 'chicken zorba'),
      },
      {
        weight: 2,
        arbitrary: fc
          .tuple(fc.constantFrom('fried', 'buttered', 'light', 'vegan'), lexiconName)
          .map((words) => words.join(' ')),
      },
    ),
    fatLevel: fc.constantFrom('low', 'low', 'medium', 'high'),
    portionGrams: fc.integer({ min: 0, max: 300 }),
  },
  { requiredKeys: ['name', 'fatLevel'] },
);
const dish = fc.constantFrom(...listDishes()).map(({ name, ingredients }) => ({
  title: name,
  ingredients: ingredients.map((item) => createIngredientInput(item.name, item.portionGrams)),
}));
const product = fc
  .tuple(lexiconName, fc.integer({ min: 0, max: 50 }))
  .map(([name, fatPer100g]) => createFoodFromProduct({ name, ingredientsText: `${name}, salt`, fatPer100g }));

const scenario = fc
  .tuple(
    fc.oneof(dish, dish, product, fc.constant({ title: 'Meal', ingredients: [] })),
    fc.array(ingredient, { maxLength: 4 }),
    fc.constantFrom(1, 1, 0.5, 2),
  )
  .map(([base, extras, portionCount]) => ({ ...base, ingredients: [...base.ingredients, ...extras], portionCount }))
  .chain((food) => {
    const ownNames = food.ingredients.flatMap(({ name }) => getTriggerNames(name));
    const trigger = fc.record({
      name: fc.constantFrom(...COMMON_TRIGGER_NAMES, ...SUBSTITUTE_TRIGGER_NAMES, ...ownNames),
      weight: fc.constantFrom(0.1, 0.5, 0.8, 1),
    });
    return fc.tuple(fc.constant(food), fc.array(trigger, { maxLength: 5 }));
  });

test('no subset of the swaps lowers the score or brings in a personal trigger', () => {
  let improvedCount = 0;
  fc.assert(
    fc.property(scenario, ([food, triggers]) => {
      const { swaps } = planSwaps(food, triggers);
      if (swaps.length === 0) return;
      improvedCount += 1;
      const original = assessFood(food, triggers);
      const originalTriggers = original.ingredients.flatMap(({ matchedTriggers }) => matchedTriggers);
      const substitutes = swaps.flatMap((swap) => suggestedSwapSchema.parse(swap).change.replacements ?? []);
      expect(substitutes.filter(({ name }) => triggers.some((trigger) => matchesTrigger(name, trigger.name)))).toEqual(
        [],
      );
      expect(assessFood(foodSchema.parse(applySwaps(food, swaps)), triggers).score).toBeGreaterThan(original.score);

      const subsets = swaps.reduce((sets, swap) => [...sets, ...sets.map((set) => [...set, swap])], [[]]);
      const harmfulSubsets = subsets.filter((subset) => {
        const { score, ingredients } = assessFood(applySwaps(food, subset), triggers);
        const newTriggers = ingredients
          .flatMap(({ matchedTriggers }) => matchedTriggers)
          .filter((trigger) => !originalTriggers.includes(trigger));
        return !(score >= original.score) || newTriggers.length > 0;
      });
      expect(harmfulSubsets).toEqual([]);
    }),
    { seed: 5, numRuns: 1000 },
  );
  expect(improvedCount).toBeGreaterThan(500);
});
