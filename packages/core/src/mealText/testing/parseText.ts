import { assessRecipe, parseMealText } from '..';

/** Returns the parsed grams per portion, by ingredient name. */
export function parseGramsByName(text: string, servingCount?: number) {
  const { food } = parseMealText(text, { servingCount });
  return Object.fromEntries(food.ingredients.map(({ name, portionGrams }) => [name, portionGrams]));
}

export const assessText = (text: string) => assessRecipe({ text }, []);

export const listUnrecognizedNames = (text: string) =>
  assessText(text).ingredients.flatMap(({ name, recognized }) => (recognized ? [] : name));
