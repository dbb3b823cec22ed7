import { COMMON_TRIGGER_NAMES } from '../../ingredients';
import { createTriggers } from '../testing/foods';
import { getMealOccasion, listMealIdeas } from './listMealIdeas';
import { MEAL_OCCASIONS } from './mealIdea';

describe.each(MEAL_OCCASIONS)('%s', (occasion) => {
  test('has at least 10 ideas, each fully recognized, lower risk and under 10 g of fat', () => {
    const { ideas, hiddenCount } = listMealIdeas(occasion, []);
    expect(hiddenCount).toBe(0);
    expect(ideas.length).toBeGreaterThanOrEqual(10);
    expect(ideas.flatMap(({ assessment }) => assessment.ingredients.filter(({ recognized }) => !recognized))).toEqual(
      [],
    );
    expect(Math.max(...ideas.map(({ assessment }) => assessment.fatGrams))).toBeLessThan(10);
  });

  test('keeps at least 7 ideas for a user with every common trigger', () => {
    expect(listMealIdeas(occasion, createTriggers(...COMMON_TRIGGER_NAMES)).ideas.length).toBeGreaterThanOrEqual(7);
  });
});

test('even a weak trigger hides an idea, by identity and by class', () => {
  const listTitles = (name) => listMealIdeas('dinner', [{ name, weight: 0.1 }]).ideas.map(({ food }) => food.title);
  expect(listTitles('coffee')).toContain('Ginger shrimp stir-fry');
  expect(listTitles('prawns')).not.toContain('Ginger shrimp stir-fry');
  expect(listTitles('shellfish')).not.toContain('Ginger shrimp stir-fry');
});

test('the occasion follows the time of day', () => {
  expect([2, 7, 12, 18, 22].map(getMealOccasion)).toEqual(['snack', 'breakfast', 'lunch', 'dinner', 'snack']);
});
