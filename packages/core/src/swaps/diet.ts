import { matchesTrigger } from '../ingredients';
import type { Food } from '../schemas';

const VEGAN_PATTERN = /\b(?:vegan|plant[- ]based)\b/i;
const ANIMAL_FOODS = ['meat', 'seafood', 'dairy', 'egg', 'honey'];
const EXCLUDED_FOODS_BY_TITLE: readonly (readonly [RegExp, readonly string[]])[] = [
  [VEGAN_PATTERN, ANIMAL_FOODS],
  [/\b(?:vegetarian|veggie|meatless)\b/i, ['meat', 'seafood']],
  [/\b(?:dairy[- ]free|paleo|whole30)\b/i, ['dairy']],
  [/\b(?:eggless|egg[- ]free)\b/i, ['egg']],
  [/\bgluten[- ]free\b/i, ['gluten']],
];

/** Lists the classes of food that a swap must not add, because the dish is made without them on purpose. */
export function listExcludedFoods({ title, ingredients }: Food): string[] {
  const hasImitation = ingredients.some(({ name }) => VEGAN_PATTERN.test(name));
  const isAbsent = (food: string): boolean => !ingredients.some(({ name }) => matchesTrigger(name, food));
  return [
    ...EXCLUDED_FOODS_BY_TITLE.flatMap(([pattern, foods]) => (pattern.test(title) ? foods : [])),
    ...(hasImitation ? ANIMAL_FOODS : []),
  ].filter(isAbsent);
}
