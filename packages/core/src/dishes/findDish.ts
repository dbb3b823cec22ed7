import { createLazyGetter } from '../ingredients/memoize';
import { tokenizeName } from '../ingredients/tokenize';
import { DISH_DEFINITIONS } from './data';
import { type Dish, listDishIngredients } from './dish';

const MAX_NAME_TOKEN_COUNT = 6;

export const listDishes = createLazyGetter((): readonly Dish[] =>
  DISH_DEFINITIONS.map(({ grams, synonyms = [], ...fields }) => ({
    ...fields,
    synonyms,
    ingredients: listDishIngredients(grams),
  })),
);

const getDishesByKey = createLazyGetter(() => {
  const dishesByKey = new Map<string, Dish>();
  for (const dish of listDishes()) {
    for (const name of [dish.name, ...dish.synonyms]) dishesByKey.set(tokenizeName(name).join(' '), dish);
  }
  return dishesByKey;
});

/** Returns the dish whose name or synonym is `name`, ignoring case, accents, plurals and regional spelling. */
export function findDishByName(name: string): Dish | null {
  return getDishesByKey().get(tokenizeName(name).join(' ')) ?? null;
}

/** Returns the dish with the longest name that `title` contains; of equally long names, the first. */
export function findDish(title: string): Dish | null {
  const tokens = tokenizeName(title);
  for (let length = Math.min(tokens.length, MAX_NAME_TOKEN_COUNT); length > 0; length--) {
    for (let startIndex = 0; startIndex + length <= tokens.length; startIndex++) {
      const dish = getDishesByKey().get(tokens.slice(startIndex, startIndex + length).join(' '));
      if (dish) return dish;
    }
  }
  return null;
}
