import { foodSchema, mealSchema, type Food, type Meal } from '../schemas';
import type { Assessment } from '../scoring';

type MealFields = Pick<Meal, 'id' | 'kind' | 'photoKey' | 'barcode' | 'eatenAt' | 'createdAt'> & { food: Food };

/** Returns the record that stores `food` with its `assessment`. */
export function createMeal({ food, ...fields }: MealFields, assessment: Assessment): Meal {
  const { score = null, band = null, fatGrams = null } = assessment.status === 'scored' ? assessment : {};
  return mealSchema.parse({
    ...fields,
    ...foodSchema.parse(food),
    ingredients: assessment.ingredients,
    score,
    band,
    fatGrams,
  });
}

/** Returns the food of `meal`, without the saved assessment. */
export function getMealFood(meal: Meal): Food {
  return foodSchema.parse(meal);
}
