import { DISH_DEFINITIONS } from './data';
import type { Dish } from './dish';

let dishes: readonly Dish[] | undefined;
let dishesByKey: Map<string, Dish> | undefined;

const splitWords = (text: string): string[] => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

export function listDishes(): readonly Dish[] {
  return (dishes ??= DISH_DEFINITIONS.map(({ name, synonyms = [], pieceCount = 1, portionsPerWhole = 1, grams }) => ({
    name,
    synonyms,
    pieceCount,
    portionsPerWhole,
    ingredients: Object.entries(grams).map(([name, portionGrams]) => ({ name, portionGrams })),
  })));
}

/** Returns the dish with the longest name that `title` contains. */
export function findDish(title: string): Dish | null {
  dishesByKey ??= new Map(
    listDishes().flatMap((dish) => [dish.name, ...dish.synonyms].map((name) => [splitWords(name).join(' '), dish])),
  );
  const words = splitWords(title);
  for (let length = Math.min(words.length, 6); length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const dish = dishesByKey.get(words.slice(start, start + length).join(' '));
      if (dish) return dish;
    }
  }
  return null;
}
