import { assessRecipe, type Dish, findDishByName, listDishes, resolveIngredient } from '@gallwise/core';
import { getMedian } from '../../bench/support/timing';
import { readCsvRows } from './support/dataFiles';

type SurveyFood = { food_code: number; description: string; fat_g_per_100g: number | null };
type SurveyPortion = { food_code: number; portion_description: string; portion_grams: number };

const HIGH_FAT_GRAMS = 21;
const LISTED_DISH_COUNT = 10;

function getDishFatPer100g({ ingredients }: Dish): number {
  const totalGrams = ingredients.reduce((total, { portionGrams }) => total + portionGrams, 0);
  return ingredients.reduce(
    (total, { name, portionGrams }) => total + (resolveIngredient(name)!.fatPer100g * portionGrams) / totalGrams,
    0,
  );
}

/** Compares each dish with the median of the FNDDS foods whose description starts with its name. */
function printFatComparison(foods: SurveyFood[]): void {
  const surveyValuesByDish = new Map<Dish, number[]>();
  for (const { description, fat_g_per_100g: fatPer100g } of foods) {
    const dish = findDishByName(description.split(',')[0]!);
    if (dish && fatPer100g !== null)
      surveyValuesByDish.set(dish, [...(surveyValuesByDish.get(dish) ?? []), fatPer100g]);
  }
  const rows = [...surveyValuesByDish]
    .map(([dish, values]) => ({ name: dish.name, difference: getDishFatPer100g(dish) - getMedian(values) }))
    .sort((first, second) => first.difference - second.difference);
  const differences = rows.map(({ difference }) => difference);
  console.log(`${rows.length} of ${listDishes().length} dishes are in FNDDS. Fat per 100 g, Gallwise minus FNDDS:`);
  console.log(`  median ${getMedian(differences).toFixed(1)} g`);
  console.log(`  median absolute ${getMedian(differences.map(Math.abs)).toFixed(1)} g`);
  const lowestRows = rows.slice(0, LISTED_DISH_COUNT).map(({ name, difference }) => `${name} ${difference.toFixed(1)}`);
  console.log(`  lowest: ${lowestRows.join(', ')}`);
}

/** Types the description of each FNDDS food whose default portion is high in fat. */
function printMissedFoods(foods: SurveyFood[], portions: SurveyPortion[]): void {
  const gramsByCode = new Map(
    portions
      .filter((row) => row.portion_description === 'Quantity not specified')
      .map((row) => [row.food_code, row.portion_grams]),
  );
  const fattyFoods = foods.filter(
    (food) => ((food.fat_g_per_100g ?? 0) * (gramsByCode.get(food.food_code) ?? 0)) / 100 > HIGH_FAT_GRAMS,
  );
  const missedFoods = fattyFoods.filter(({ description }) => {
    const assessment = assessRecipe({ text: description }, []);
    return assessment.status === 'scored' && assessment.band === 'safe';
  });
  console.log(
    `FNDDS foods over 21 g a portion called lower risk when typed: ${missedFoods.length}/${fattyFoods.length}`,
  );
  for (const { description } of missedFoods) console.log(`  ${description}`);
}

export function evaluate(dataDirectory: string): Promise<void> {
  const foods = readCsvRows<SurveyFood>(dataDirectory, 'generic/fndds-foods.csv');
  printFatComparison(foods);
  printMissedFoods(foods, readCsvRows(dataDirectory, 'generic/fndds-portions.csv'));
  return Promise.resolve();
}
