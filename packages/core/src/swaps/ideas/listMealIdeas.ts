import { createIngredientInput } from '../../ingredients';
import type { Food, TriggerWeight } from '../../schemas';
import { assessFood, type ScoredAssessment } from '../../scoring';
import { isAvoidedFood } from '../isAvoidedFood';
import { BREAKFAST_IDEAS } from './breakfast';
import { DINNER_IDEAS } from './dinner';
import { EATING_OUT_IDEAS } from './eatingOut';
import { LUNCH_IDEAS } from './lunch';
import type { MealIdeaDefinition, MealOccasion } from './mealIdea';
import { SNACK_IDEAS } from './snack';

const IDEAS_BY_OCCASION: Record<MealOccasion, readonly MealIdeaDefinition[]> = {
  breakfast: BREAKFAST_IDEAS,
  lunch: LUNCH_IDEAS,
  dinner: DINNER_IDEAS,
  snack: SNACK_IDEAS,
  eatingOut: EATING_OUT_IDEAS,
};

export type MealIdea = { food: Food; note: string; assessment: ScoredAssessment };

/** Returns the ideas that are lower risk and free of `triggers`, and the number of those that are not. */
export function listMealIdeas(
  occasion: MealOccasion,
  triggers: readonly TriggerWeight[],
): { ideas: MealIdea[]; hiddenCount: number } {
  const definitions = IDEAS_BY_OCCASION[occasion];
  const ideas = definitions.flatMap(({ title, note, grams }) => {
    const ingredients = Object.entries(grams).map(([name, portionGrams]) => createIngredientInput(name, portionGrams));
    if (ingredients.some(({ name }) => triggers.some((trigger) => isAvoidedFood(name, trigger.name)))) return [];
    const food = { title, ingredients, portionCount: 1 };
    const assessment = assessFood(food, triggers);
    return assessment.status === 'scored' && assessment.band === 'safe' ? [{ food, note, assessment }] : [];
  });
  return { ideas, hiddenCount: definitions.length - ideas.length };
}

/** Returns the meal that a person is likely to be planning at `hour` (0 to 23, local time). */
export function getMealOccasion(hour: number): MealOccasion {
  if (hour < 4 || hour >= 21) return 'snack';
  if (hour < 11) return 'breakfast';
  return hour < 15 ? 'lunch' : 'dinner';
}
