import { matchIngredient } from '../ingredients';
import { getFatLevelPer100g } from '../ingredients/fatLevel';
import { type LabelIngredient, parseLabel } from '../ingredients/label/parseLabel';
import {
  type Food,
  type FoodLabel,
  type IngredientInput,
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_NAME_LENGTH,
  MAX_INGREDIENTS_TEXT_LENGTH,
  MAX_PORTION_GRAMS,
  MAX_SERVING_GRAMS,
  MAX_TITLE_LENGTH,
} from '../schemas';
import { completeFromTitle } from './completeFromTitle';
import { DEFAULT_MEAL_TITLE, DEFAULT_PRODUCT_TITLE } from './text/defaultTitles';

export type MealInput = { title: string; ingredients: readonly IngredientInput[] };
export type ProductInput = FoodLabel & { name: string };

function truncateText(text: string, maxLength: number): string {
  return text.trim().slice(0, maxLength).trim();
}

function isInRange(value: number | undefined, maxValue: number): value is number {
  return typeof value === 'number' && value >= 0 && value <= maxValue;
}

/** Creates a `Food` that satisfies `foodSchema`. Missing amounts come from the dish that `title` names. */
export function createFoodFromMeal(meal: MealInput): Food {
  const title = truncateText(meal.title, MAX_TITLE_LENGTH) || DEFAULT_MEAL_TITLE;
  const ingredients = meal.ingredients
    .map(({ portionGrams, ...input }) => ({
      ...input,
      name: truncateText(input.name, MAX_INGREDIENT_NAME_LENGTH),
      ...(isInRange(portionGrams, MAX_PORTION_GRAMS) && { portionGrams }),
    }))
    .filter(({ name }) => name !== '')
    .slice(0, MAX_INGREDIENT_COUNT);
  return { title, ingredients: completeFromTitle(title, ingredients), portionCount: 1 };
}

/** US labels of cured meat list only the cure: "Cured with water, salt". */
function addImpliedMeat(productName: string, ingredientsText: string): string {
  if (!/^(?:ingredients:)? ?(?:dry )?(?:cured|rubbed) with/i.test(ingredientsText)) return ingredientsText;
  const meat = matchIngredient(productName).foods.find(({ group }) => group === 'meat' || group === 'poultry');
  return `${meat?.id ?? 'processed meat'}, ${ingredientsText.replace(/^ingredients:/i, '')}`;
}

function createPartInput({ name, sharePercent, isTrace, ingredient }: LabelIngredient): IngredientInput {
  const input: IngredientInput = {
    name,
    fatLevel: getFatLevelPer100g(ingredient?.fatPer100g ?? 0),
    sharePercent: Math.min(100, Math.round(sharePercent * 100) / 100),
  };
  if (isTrace) input.isLabelTrace = true;
  return input;
}

/** Creates a `Food` that satisfies `foodSchema`. A figure outside its possible range counts as missing. */
export function createFoodFromProduct({ name, ingredientsText, fatPer100g, servingGrams }: ProductInput): Food {
  const label: FoodLabel = { ingredientsText: ingredientsText.slice(0, MAX_INGREDIENTS_TEXT_LENGTH) };
  if (isInRange(fatPer100g, 100)) label.fatPer100g = fatPer100g;
  if (isInRange(servingGrams, MAX_SERVING_GRAMS) && servingGrams > 0) label.servingGrams = servingGrams;
  const title = truncateText(name, MAX_TITLE_LENGTH) || DEFAULT_PRODUCT_TITLE;
  return {
    title,
    ingredients: parseLabel(addImpliedMeat(title, label.ingredientsText))
      .slice(0, MAX_INGREDIENT_COUNT)
      .map(createPartInput),
    portionCount: 1,
    label,
  };
}
