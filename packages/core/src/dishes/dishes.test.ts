import { resolveIngredient } from '../ingredients';
import { tokenizeName } from '../ingredients/tokenize';
import { findDish, findDishByName, listDishes } from '.';
import { DISH_FORMS } from './dishForms';

const dishes = listDishes();
const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);
const getFatGrams = ({ ingredients }) =>
  sumBy(ingredients, ({ name, portionGrams }) => (resolveIngredient(name).fatPer100g * portionGrams) / 100);

describe('dish data', () => {
  it('has more than 750 dishes', () => {
    expect(dishes.length).toBeGreaterThan(750);
  });

  it('names only ingredients that the lexicon matches exactly', () => {
    const names = [
      ...dishes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)),
      ...DISH_FORMS.flatMap(({ base }) => Object.keys(base)),
    ];
    expect(names.filter((name) => !resolveIngredient(name)?.isExactMatch)).toEqual([]);
  });

  it('resolves every name and synonym to its own dish', () => {
    const mismatches = dishes.flatMap((dish) =>
      [dish.name, ...dish.synonyms].filter((name) => findDish(name) !== dish),
    );
    expect(mismatches).toEqual([]);
  });

  it('defines each dish once', () => {
    expect(new Set(dishes.map(({ name }) => tokenizeName(name).join(' '))).size).toBe(dishes.length);
  });

  it('has portions of a plausible weight and fat content', () => {
    const outliers = dishes.filter((dish) => {
      const grams = sumBy(dish.ingredients, ({ portionGrams }) => portionGrams);
      return !(grams >= 10 && grams <= 800 && getFatGrams(dish) <= 90 && getFatGrams(dish) / grams <= 0.4);
    });
    expect(outliers.map(({ name }) => name)).toEqual([]);
  });
});

describe('findDish', () => {
  it.each([
    ['Creamy Fettuccine Alfredo with parsley', 'fettuccine alfredo'],
    ['CREME BRULEE', 'crème brûlée'],
    ['Shepherd’s pie', "shepherd's pie"],
    ['mac & cheese', 'macaroni and cheese'],
    ['Chicken tikka masala', 'chicken tikka masala'],
  ])('finds the dish in %j', (title, name) => {
    expect(findDish(title).name).toBe(name);
  });

  it.each(['', 'constructor', 'a plate of something'])('returns null for %j', (title) => {
    expect(findDish(title)).toBeNull();
  });

  it('matches only whole names in findDishByName', () => {
    expect(findDishByName('Lasagne').name).toBe('lasagna');
    expect(findDishByName('lasagna sheets')).toBeNull();
  });
});
