import {
  assessFood,
  capitalizeFirstLetter,
  createIngredientInput,
  createMeal,
  findDishByName,
  type Meal,
} from '@gallwise/core';
import { v4 as createUuid } from 'uuid';

const mealsByDishName = new Map<string, Meal>();

function createFirstMeal(dishName: string, id: string, createdAt: string): Meal {
  const dish = findDishByName(dishName);
  if (!dish) throw new Error(`dishName "${dishName}" is not in the dish catalog.`);
  const food = {
    title: capitalizeFirstLetter(dishName),
    ingredients: dish.ingredients.map(({ name, portionGrams }) => createIngredientInput(name, portionGrams)),
    portionCount: 1,
  };
  return createMeal({ id, kind: 'typed', food, createdAt }, assessFood(food, []));
}

/** Returns one usual portion of a dish of the catalog as an eaten meal, scored without personal triggers. */
export function createDishMeal(dishName: string, eatenAt: string, id: string = createUuid()): Meal {
  const meal = mealsByDishName.get(dishName) ?? createFirstMeal(dishName, id, eatenAt);
  mealsByDishName.set(dishName, meal);
  return { ...meal, id, eatenAt, createdAt: eatenAt };
}
