import fc from 'fast-check';
import { assessFood, assessProduct, createFoodFromProduct } from '..';
import { createIngredientInput, listIngredientNames } from '../../ingredients';
import { foodSchema, mealIngredientSchema, scoreSchema } from '../../schemas';

const assessLabel = (ingredientsText, fields = {}, triggers = []) =>
  assessProduct({ name: 'Test', ingredientsText, ...fields }, triggers);
const listFlagged = ({ ingredients }) => ingredients.filter(({ flagged }) => flagged).map(({ name }) => name);
const ONION_TRIGGER = [{ name: 'onion', weight: 0.8 }];

describe('flags', () => {
  it.each([
    ['Rice, sugar, salt. May contain peanuts and milk.', []],
    ['Water, Cream (milk) 28%, onion', ['Cream']],
    ['Flour, water, contains 2% or less of: soybean oil, salt', []],
    ['Potatoes, corn and/or soybean oil, salt', ['Corn oil / soybean oil']],
    ['Egg whites, sugar, cream of tartar', []],
  ])('flags in %j: %j', (text, names) => {
    expect(listFlagged(assessLabel(text))).toEqual(names);
  });

  it('flags only personal triggers in a product that is low in fat per 100 g and per serving', () => {
    const text = 'Water, cream, contains 2% or less of onion';
    expect(listFlagged(assessLabel(text, { fatPer100g: 3, servingGrams: 100 }, ONION_TRIGGER))).toEqual(['Onion']);
    expect(listFlagged(assessLabel(text, { fatPer100g: 3, servingGrams: 300 }))).toEqual(['Cream']);
  });

  it('flags the main source of fat in a small serving of a high-fat product', () => {
    expect(listFlagged(assessLabel('Sugar, palm oil', { fatPer100g: 30, servingGrams: 3 }))).toEqual(['Palm oil']);
  });

  it.each([
    ['Mature Cheddar', 'Milk, salt, cultures, rennet', 'Cheese'],
    ['Cave Reserve', 'Pasteurized milk, cheese cultures, salt, enzymes', 'Cheese'],
    ['Acme, Potato Chips, Sea Salt', 'Potatoes, sunflower oil, salt', 'Fried food'],
    ['Smoked Bacon', 'Cured with water, salt, sugar, sodium nitrite', 'Processed meat'],
  ])('matches %s with the trigger that its kind of food implies', (name, text, triggerName) => {
    const { ingredients } = assessLabel(text, { name }, [{ name: triggerName, weight: 0.8 }]);
    expect(ingredients.filter(({ flagSource }) => flagSource === 'personal')).toHaveLength(1);
  });
});

describe('personal triggers', () => {
  const hasTrigger = (text, name) =>
    assessLabel(text, {}, [{ name, weight: 0.8 }]).ingredients.some(({ flagSource }) => flagSource === 'personal');

  it.each([
    ['Sugar, contains 2% or less of dried egg whites', 'egg'],
    ['Rice, cheese (milk, rennet (contains egg))', 'egg'],
    ['Rice, cheese (milk, preservative: lysozyme from egg)', 'egg'],
    ['Rice, natural flavor [contains wheat and milk], salt', 'dairy'],
    ['Rice, flavoring (milk)', 'dairy'],
    ['Sugar, cream, water, cranberries, lemon, cheese culture', 'cheese'],
    ['Chicken, salt. In a natural pork casing.', 'pork'],
    ['Sugar, gelatin (from pork)', 'pork'],
    ['Flour, shortening (lard, BHA)', 'pork'],
    ['Corn, salt. Fried in: vegetable oil (soybean, corn)', 'fried food'],
  ])('finds in %j the trigger %s', (text, name) => expect(hasTrigger(text, name)).toBe(true));

  it.each([
    ['Rice, flavoring (may contain milk), salt', 'dairy'],
    ['Rice, salt. May contain egg, shrimp.', 'egg'],
    ['Rice, salt. (Contains: milk)', 'dairy'],
    ['Rice, non-dairy butter flavor', 'dairy'],
  ])('does not find in %j the trigger %s', (text, name) => expect(hasTrigger(text, name)).toBe(false));
});

describe('fat', () => {
  it('prefers the label’s figure, without a margin', () => {
    expect(assessLabel('Water, cream', { fatPer100g: 10, servingGrams: 155 })).toMatchObject({
      score: 54,
      fatGrams: 15.5,
      isFatEstimated: false,
      label: { fatPer100g: 10, servingGrams: 155, isServingAssumed: false, isLabelFatRejected: false },
    });
  });

  it('caps a product with over 17.5 g per 100 g, however small the serving', () => {
    expect(assessLabel('Flour, butter', { fatPer100g: 17.5, servingGrams: 10 }).band).toBe('safe');
    expect(assessLabel('Flour, butter', { fatPer100g: 17.6, servingGrams: 10 })).toMatchObject({
      score: 69,
      caps: [{ kind: 'highFatProduct' }],
    });
  });

  it.each([
    ['Shortbread', 'Wheat flour, butter (32%), sugar, salt', 22, 34],
    ['Potato chips', 'Potatoes, sunflower oil, salt', 22, 40],
    ['Mayonnaise', 'Soybean oil, water, eggs, vinegar, salt', 60, 90],
    ['Chopped tomatoes', 'Tomatoes, tomato juice, citric acid', 0, 1],
    ['Test', 'Water, Cream (milk) 28%, onion', 7, 14],
    ['Test', 'Whole milk, vitamin D3', 3, 4],
    ['Oat drink', 'Water, oats (10%), rapeseed oil, salt', 0.5, 3],
    ['Test', 'Almondmilk (water, almonds), calcium carbonate, salt', 0.5, 3],
    ['Nonfat yogurt', 'Skim milk, cream, cultures', 0, 3],
    ['Honey roast ham', 'Pork (98%), honey, salt', 2, 9],
  ])('estimates the fat of %s from %j', (name, text, minFat, maxFat) => {
    const { label, isFatEstimated } = assessLabel(text, { name });
    expect(isFatEstimated).toBe(true);
    expect(label.fatPer100g).toBeGreaterThanOrEqual(minFat);
    expect(label.fatPer100g).toBeLessThanOrEqual(maxFat);
  });

  it('adds a safety margin to an estimate', () => {
    const { fatGrams, caps } = assessLabel('Almonds', { servingGrams: 30 });
    expect(caps[0].fatGrams / fatGrams).toBeCloseTo(1.15, 1);
  });

  it('sets aside the 0 g of an oil spray', () => {
    const fields = { name: 'Cooking spray', fatPer100g: 0, servingGrams: 0.25 };
    expect(assessLabel('Canola oil*, soy lecithin, propellant. *Adds a trivial amount of fat.', fields)).toMatchObject({
      band: 'caution',
      isFatEstimated: true,
      label: { isLabelFatRejected: true },
    });
  });

  it('keeps a low figure that the ingredients allow', () => {
    expect(assessLabel('Potatoes, sunflower oil', { name: 'Oven fries', fatPer100g: 3.5 }).isFatEstimated).toBe(false);
  });

  it.each([
    ['Cream of Tomato Soup', 'Tomatoes, water, cream', 250],
    ['Cheese & Onion Crisps', 'Potatoes, sunflower oil, cheese powder', 30],
    ['Ice Cream, Cookie Dough', 'Cream, milk, sugar', 90],
    ['Honey', 'Corn syrup, coconut oil, sugar', 30],
    ['Almond Bar', 'Almonds, dates', 45],
    ['Acme Supper', 'Cooked rice, chicken, cream, onion', 300],
  ])('assumes a usual portion of %s', (name, text, servingGrams) => {
    expect(assessLabel(text, { name }).label).toMatchObject({ servingGrams, isServingAssumed: true });
  });

  it('follows edits of the portion count and added ingredients', () => {
    const food = createFoodFromProduct({
      name: 'Bread',
      ingredientsText: 'Flour, water',
      fatPer100g: 2,
      servingGrams: 50,
    });
    const ingredients = [...food.ingredients, createIngredientInput('butter', 10)];
    expect(assessFood({ ...food, ingredients, portionCount: 2 }, [])).toMatchObject({
      fatGrams: 18.2,
      band: 'caution',
    });
  });
});

describe('missing information', () => {
  it.each([
    '',
    'Mąka pszenna, masło, cukier',
    'Weizenmehl, Zucker, Butter, Vollei, Speisesalz',
    '小麦粉、バター',
    'xq7 ##@ lorem ipsum',
    'Zorblax, quuxle, salt',
    'Water, salt, zzz, qqq, wwww, rrrr',
  ])('gives no score to %j without a fat figure', (text) => expect(assessLabel(text).status).toBe('insufficientData'));

  it('names what it did not recognize', () => {
    const { ingredients } = assessLabel('Zorblax, quuxle, salt');
    expect(ingredients.filter(({ recognized }) => !recognized).map(({ name }) => name)).toEqual(['Zorblax', 'Quuxle']);
  });

  it('tells a missing ingredient list from an unrecognized ingredient', () => {
    const food = createFoodFromProduct({ name: 'Test', ingredientsText: '', fatPer100g: 1 });
    expect(assessFood(food, []).caps).toEqual([{ kind: 'missingIngredients', maxScore: 85 }]);
    expect(assessFood({ ...food, ingredients: [createIngredientInput('apple')] }, ONION_TRIGGER).caps).toEqual([
      { kind: 'missingIngredients', maxScore: 69 },
    ]);
  });

  it.each(['Rice, zorblax', ''])('calls %j lower risk only with a fat figure and no personal trigger', (text) => {
    expect(assessLabel(text, { fatPer100g: 1 }).score).toBe(85);
    expect(assessLabel(text, { fatPer100g: 1 }, ONION_TRIGGER).score).toBe(69);
    expect(assessLabel(text).band).not.toBe('safe');
  });
});

it('gives a valid food and assessment for any label', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...listIngredientNames()),
    fc.constantFrom(
      ...',,,;:.()()[]%*\n',
      ' and ',
      ' or ',
      '28%',
      '150%',
      'contains ',
      '2% or less',
      'Ingredients:',
      'constructor',
      '&amp;',
      'huile de ',
    ),
    fc.string({ unit: 'binary', maxLength: 12 }),
  );
  const text = fc.array(fragment, { maxLength: 120, size: 'max' }).map((fragments) => fragments.join(' '));
  const figure = fc.option(fc.oneof(fc.double(), fc.nat(120)), { nil: undefined });
  const examples = [
    '('.repeat(30_000),
    'a'.repeat(30_000),
    'salt and '.repeat(3000),
    Array.from({ length: 900 }, (_, index) => `oil ${index}`).join(),
  ].map((ingredientsText) => [{ name: '', ingredientsText }]);
  fc.assert(
    fc.property(
      fc.record({ name: text, ingredientsText: text, fatPer100g: figure, servingGrams: figure }),
      (product) => {
        const assessment = assessFood(foodSchema.parse(createFoodFromProduct(product)), ONION_TRIGGER);
        assessment.ingredients.forEach((ingredient) => mealIngredientSchema.parse(ingredient));
        return (
          assessment.status !== 'scored' ||
          (scoreSchema.safeParse(assessment.score).success && assessment.fatGrams >= 0)
        );
      },
    ),
    { seed: 1, numRuns: 500, examples },
  );
});
