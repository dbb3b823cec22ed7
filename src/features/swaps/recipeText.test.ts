import { createIngredientInput, foodSchema, MAX_TITLE_LENGTH, planSwaps } from '@gallwise/core';
import { createSwappedFood, formatRecipeText } from './recipeText';

const ingredients = Object.entries({ rice: 150, 'sour cream': 40, 'crème fraîche': 20, shrimp: 100 }).map(
  ([name, grams]) => createIngredientInput(name, grams),
);
const food = { title: 'Rice bowl', ingredients, portionCount: 1 };
const { swaps } = planSwaps(food, [{ name: 'Shrimp', weight: 1 }]);

test('a swapped food is marked once and keeps a valid title', () => {
  expect(createSwappedFood(food, []).title).toBe('Rice bowl');
  expect(createSwappedFood({ ...food, title: 'Rice bowl (lighter)' }, swaps).title).toBe('Rice bowl (lighter)');
  expect(foodSchema.parse(createSwappedFood({ ...food, title: 'x'.repeat(MAX_TITLE_LENGTH) }, swaps)).title).toMatch(
    /x \(lighter\)$/,
  );
});

test('shared text scales the amounts, merges a repeated substitute and names no trigger', () => {
  const text = formatRecipeText({ food: createSwappedFood(food, swaps), swaps }, 4);
  expect(text).toContain('For 4 portions:\n- Rice: 600 g\n- Fat-free Greek yogurt: 240 g\n- Cod: 400 g\n');
  expect(text).not.toMatch(/trigger/i);
});
