import { readNutritionPanel } from './nutritionPanel';

describe('a US panel', () => {
  const readPanel = (fatRow, servingRow = 'Serving size 2/3 cup (55g)') =>
    readNutritionPanel(
      `Nutrition Facts\n8 servings per container\n${servingRow}\nCalories 230\n% Daily Value*\n${fatRow}`,
    );

  test.each([
    ['Total Fat 8g 10%', 8],
    ['Total Fat 8g\n10%\nSaturated Fat 1g\n5%', 8],
    ['Total Fat 8g', 8],
    ['Total Fat 99 12%', 9],
    ['Total Fat 129 15%', 12],
    ['Total Fat 15g 2%', 1.5],
    ['Total Fat 159 2%', 1.5],
    ['Total Fat 05g 1%', 0.5],
    ['Total Fat Og 0%', 0],
    ['Total Fat 13g 20%', 13],
    ['Total Fat 99', undefined],
    ['Total Fat 4g 18%', undefined],
    ['Total Fat 45g', undefined],
    ['Total Fat 2g\nSaturated Fat 7g', undefined],
    ['Saturated Fat 1g 5%\nTrans Fat 0g', undefined],
    ['Trans\nFat 0g', undefined],
    ['Total Fat Less than 65g 80g', undefined],
  ])('reads %j as %s', (fatRow, grams) => {
    expect(readPanel(fatRow).fat).toEqual(grams === undefined ? undefined : { grams, basis: 'perServing' });
  });

  test.each([
    ['Serving size 2/3 cup (559)', 55],
    ['Serving size 1 cup (240)', undefined],
    ['Serving size\n1 bar (49g)', 49],
    ['Serving Size 1 oz (28g/about 15 chips)', 28],
    ['Serving size 8 fl oz (240mL)', 240],
    ['Serving size 1 piece (100g)', 100],
    ['Serving size 1 cup', undefined],
  ])('reads %j as %s', (servingRow, servingGrams) => {
    expect(readPanel('Total Fat 8g 10%', servingRow)).toEqual({ fat: { grams: 8, basis: 'perServing' }, servingGrams });
  });
});

describe('a panel per 100 g', () => {
  test.each([
    ['Typical values per 100g\nEnergy 2100kJ/502kcal\nFat 24g\nof which saturates 12g', 24, undefined],
    ['Per 100ml\nFat 1,5 g', 1.5, undefined],
    ['Per 100g\nFat <0.5g', 0.5, undefined],
    ['Per 100g\nFat (g) 19', 19, undefined],
    ['Per 100g Per 30g serving RI\nFat 24g 7.2g 70g', 24, 30],
    ['Per 100g\nPer 30g serving\nFat\n24g\n7.2g\n10%', 24, 30],
    ['Per 100g Per 30g serving\nFat 249 7.29', 24, 30],
    ['Per 100g Per 30g serving\nFat 249 729', undefined, 30],
    ['Per 100g Each pot (150g) contains\nFat 34g 5.1g', 3.4, 150],
    ['Per 100g Per biscuit\nFat 24g 3.6g', 24, undefined],
    ['Serving size: 30g\nPer serving Per 100g\nFat, total 7.2g 24g', 24, 30],
    ['Each 30g serving contains\nFat 7.2g 10%\nTypical values per 100g: Energy 502kcal', undefined, 30],
    ['Per 100g Per 30g serving\nFat 7.2g', undefined, 30],
    ['Per 100g Per 30g serving\nFat 4g 7.2g', undefined, 30],
    ['Per 100g\nFat 99', undefined, undefined],
    ['Per 100g\nFat 245g', undefined, undefined],
    ['Per 100g\nEnergy 64kcal\nFat 36g', undefined, undefined],
    ['Energy\nFat\nProtein\nPer 100g\n502kcal\n24g\n6g', undefined, undefined],
    ['Fat 24g', undefined, undefined],
  ])('reads %j as %s g with a serving of %s g', (text, grams, servingGrams) => {
    const fat = grams === undefined ? undefined : { grams, basis: 'per100g' };
    expect(readNutritionPanel(text)).toEqual({ fat, servingGrams });
  });
});
