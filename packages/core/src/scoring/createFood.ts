import { createIngredientInput } from '../ingredients';
import { type Food, type FoodLabel, type IngredientInput, MAX_INGREDIENT_COUNT } from '../schemas';

export type MealInput = { title: string; ingredients: readonly IngredientInput[] };
export type ProductInput = FoodLabel & { name: string };

export function createFoodFromMeal({ title, ingredients }: MealInput): Food {
  return { title, ingredients: [...ingredients], portionCount: 1 };
}

export function createFoodFromProduct({ name, ingredientsText, fatPer100g, servingGrams }: ProductInput): Food {
  const names = ingredientsText.split(/[,;.()[\]]/).filter((text) => text.trim() !== '');
  return {
    title: name,
    ingredients: names.slice(0, MAX_INGREDIENT_COUNT).map((text) => createIngredientInput(text)),
    portionCount: 1,
    label: { ingredientsText, fatPer100g, servingGrams },
  };
}
