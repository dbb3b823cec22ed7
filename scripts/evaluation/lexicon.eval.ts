import { assessMeal, createIngredientInput, listIngredientNames, resolveIngredient } from '@gallwise/core';
import { readCsvRows } from './support/dataFiles';

type UsdaFood = { description: string; fatPer100g: number };

const RELATIVE_TOLERANCE = 0.15;
const ABSOLUTE_TOLERANCE_GRAMS = 1;
const TEST_PORTION_GRAMS = 200;
/** A test portion of such a food has over 21 g of fat. */
const MIN_RISKY_FAT_PER_100G = 10.5;

function readUsdaFoods(dataDirectory: string, fileName: string): UsdaFood[] {
  return readCsvRows<{ description: string; fat_g_per_100g: number | null }>(
    dataDirectory,
    `generic/${fileName}`,
  ).flatMap(({ description, fat_g_per_100g: fatPer100g }) => (fatPer100g === null ? [] : { description, fatPer100g }));
}

/** Compares each entry with the USDA foods whose descriptions resolve to it alone. */
function compareFatFigures(foods: UsdaFood[]): void {
  const usdaFatsById = new Map<string, number[]>();
  for (const { description, fatPer100g } of foods) {
    const ingredient = resolveIngredient(description);
    if (!ingredient?.isExactMatch || ingredient.modifierIds.length > 0) continue;
    usdaFatsById.set(ingredient.id, [...(usdaFatsById.get(ingredient.id) ?? []), fatPer100g]);
  }
  const outliers = [...usdaFatsById]
    .map(([id, fats]) => ({
      id,
      lexicon: resolveIngredient(id)!.fatPer100g,
      usdaMin: Math.min(...fats),
      usdaMax: Math.max(...fats),
    }))
    .filter(({ lexicon, usdaMin, usdaMax }) => {
      const tolerance = Math.max(ABSOLUTE_TOLERANCE_GRAMS, lexicon * RELATIVE_TOLERANCE);
      return lexicon < usdaMin - tolerance || lexicon > usdaMax + tolerance;
    });
  console.log(
    `${listIngredientNames().length} entries, ${listIngredientNames({ includeAliases: true }).length} names. ` +
      `${usdaFatsById.size} entries have USDA counterparts; ${outliers.length} lie outside their range of fat:`,
  );
  console.table(outliers);
}

/** Scores each fatty food as a single ingredient, to find names that pass as a leaner food. */
function measurePartialMatches(foods: UsdaFood[]): void {
  const bands = foods
    .filter(({ fatPer100g }) => fatPer100g > MIN_RISKY_FAT_PER_100G)
    .map(({ description }) =>
      assessMeal({ title: '', ingredients: [createIngredientInput(description, TEST_PORTION_GRAMS)] }, []),
    )
    .map((assessment) => (assessment.status === 'scored' ? assessment.band : 'no score'));
  console.log(
    `${bands.length} FNDDS foods with over 21 g of fat in ${TEST_PORTION_GRAMS} g, each given as one ingredient:`,
  );
  console.table(
    ['risky', 'caution', 'no score', 'safe'].map((result) => ({
      result,
      share: `${((100 * bands.filter((band) => band === result).length) / bands.length).toFixed(1)}%`,
    })),
  );
}

export function evaluate(dataDirectory: string): Promise<void> {
  const foodsAsEaten = readUsdaFoods(dataDirectory, 'fndds-foods.csv');
  compareFatFigures([...readUsdaFoods(dataDirectory, 'sr28-foods.csv'), ...foodsAsEaten]);
  measurePartialMatches(foodsAsEaten);
  return Promise.resolve();
}
