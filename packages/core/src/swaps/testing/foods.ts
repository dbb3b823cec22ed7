import { createIngredientInput } from '../../ingredients';
import type { Food } from '../../schemas';

export function createFood(title: string, gramsByName: Record<string, number>): Food {
  const ingredients = Object.entries(gramsByName).map(([name, grams]) => createIngredientInput(name, grams));
  return { title, ingredients, portionCount: 1 };
}

export function createTriggers(...names: string[]) {
  return names.map((name) => ({ name, weight: 0.8 }));
}
