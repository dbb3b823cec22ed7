import {
  fatLevelSchema,
  ingredientNameSchema,
  MAX_INGREDIENT_COUNT,
  MAX_SERVING_GRAMS,
  MAX_TITLE_LENGTH,
  type Food,
} from '@gallwise/core';
import { z } from 'zod';
import type { Caller } from '../http/handler';
import type { MealRecognitionModel } from '../model/MealRecognitionModel';

const INSTRUCTIONS = `You list the ingredients of the meal in a photo for a person with gallstones, to whom fat can cause severe pain. Missed fat is far worse than overestimated fat.

- isFood is false, with an empty title and no ingredients, if the photo shows no food or drink, shows only a menu or a closed package, or is too dark or blurred to tell. Never guess.
- title is the usual English name of the dish, in at most six words, without any judgement of it.
- List every food and drink served, with sides, sauces, dressings and toppings. Break a mixed dish into basic ingredients: alfredo sauce is heavy cream, butter and parmesan. List nothing twice.
- Add the fat that cannot be seen but that the dish is usually made with, each as its own ingredient: cooking oil, butter, ghee, cream, coconut milk, mayonnaise. For a deep-fried food, put "fried" in its name instead and do not list the absorbed oil.
- name is a plain English food name with its cut or cooking method where that changes the fat, such as "grilled chicken breast". Assume the full-fat kind unless the photo proves otherwise.
- grams is your estimate of the weight as served, for everything on the person's plate. For a dish that is clearly shared, estimate one generous portion.
- fatLevel is the fat that this amount adds: "high" from 5 g, "medium" from 1.5 g, otherwise "low".`;

// Servers that ignore the schema omit empty fields and vary the case. The model sees only the strict output types.
const replySchema = z.object({
  isFood: z.boolean(),
  title: z.preprocess((title) => title ?? '', z.string()),
  ingredients: z.preprocess(
    (ingredients) => ingredients ?? [],
    z
      .array(
        z.object({
          name: ingredientNameSchema,
          grams: z.preprocess((grams) => grams ?? 0, z.number()),
          fatLevel: z.string().toLowerCase().pipe(fatLevelSchema),
        }),
      )
      .max(MAX_INGREDIENT_COUNT),
  ),
});
export type MealRecognitionReply = z.infer<typeof replySchema>;

/** Returns the meal that `model` sees in `jpeg`, or null if it sees none. */
export async function recognizeMeal(
  model: MealRecognitionModel,
  jpeg: Uint8Array,
  caller: Caller,
): Promise<Pick<Food, 'title' | 'ingredients'> | null> {
  const { isFood, title, ingredients } = await model.generateJson(
    { name: 'recognizeMeal', instructions: INSTRUCTIONS, jpeg, replySchema },
    caller,
  );
  if (!isFood || ingredients.length === 0) return null;
  return {
    title: (title.trim() || ingredients.map(({ name }) => name).join(', ')).slice(0, MAX_TITLE_LENGTH),
    // An amount of 0 g would hide the ingredient's fat. Without an amount, scoring assumes a usual portion.
    ingredients: ingredients.map(({ name, fatLevel, grams }) => ({
      name,
      fatLevel,
      ...(grams > 0 && { portionGrams: Math.min(grams, MAX_SERVING_GRAMS) }),
    })),
  };
}
