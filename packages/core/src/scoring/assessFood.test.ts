import { createIngredientInput } from '../ingredients';
import { mealIngredientSchema } from '../schemas';
import { assessFood, assessMeal, createFoodFromMeal, getBand, getFatLimitedPortionGrams, getPortionFatCap } from '.';

const createInputs = (amounts) =>
  Object.entries(amounts).map(([name, grams]) => createIngredientInput(name, grams ?? undefined));
const assessAmounts = (amounts, triggers = []) =>
  assessMeal({ title: 'Test', ingredients: createInputs(amounts) }, triggers);
const listFlagged = ({ ingredients }) => ingredients.filter(({ flagged }) => flagged).map(({ name }) => name);

describe('formula', () => {
  it('acceptance 3: fettuccine alfredo is risky, with cream and butter flagged', () => {
    const ingredients = [
      { name: 'pasta', fatLevel: 'low' },
      { name: 'cream', fatLevel: 'high' },
      { name: 'butter', fatLevel: 'high' },
    ];
    const assessment = assessMeal({ title: 'Fettuccine Alfredo', ingredients }, []);
    expect(assessment).toMatchObject({ band: 'risky', formulaScore: 50 });
    expect(listFlagged(assessment)).toEqual(['cream', 'butter']);
    expect(assessment.ingredients[1]).toMatchObject({
      flagSource: 'general',
      reason: expect.stringContaining('gallbladder'),
    });
    expect(assessMeal({ title: 'Dinner', ingredients }, []).band).toBe('risky');
  });

  it.each([
    [1, 'low', 100],
    [2, 'medium', 90],
    [7, 'high', 75],
  ])('gives %d g of butter the level %s and the score %d', (grams, fatLevel, score) => {
    expect(assessAmounts({ butter: grams, rice: 150 })).toMatchObject({
      score,
      ingredients: [
        { fatLevel, isTrace: fatLevel === 'low' },
        { fatLevel: 'low', isTrace: false },
      ],
    });
  });

  it('takes the higher level of fat per 100 g and of a usual portion when the amount is unknown', () => {
    const { ingredients } = assessAmounts({ parmesan: null, salmon: null, olives: null, rice: null, nutmeg: null });
    expect(ingredients.map(({ fatLevel }) => fatLevel)).toEqual(['high', 'high', 'medium', 'low', 'low']);
  });

  it('deducts each identity once', () => {
    const { deductions } = assessAmounts({ prawns: 50, shrimp: 50 }, [{ name: 'shrimp', weight: 0.3 }]);
    expect(deductions).toEqual([{ name: 'prawns', weight: 0.3, triggerPoints: 7.5, highFatPoints: 0 }]);
  });

  it('applies the floor of 0.4 to general triggers only, and rounds', () => {
    expect(assessAmounts({ butter: 3 }, [{ name: 'butter', weight: 0.1 }]).formulaScore).toBe(90);
    expect(assessAmounts({ onion: 50 }, [{ name: 'onion', weight: 0.1 }]).formulaScore).toBe(98);
  });

  it('flags nothing in a plain low-fat meal', () => {
    expect(assessAmounts({ 'grilled chicken': 140, rice: 160, 'steamed veg': 100 }).score).toBe(100);
    expect(assessAmounts({ 'grilled chicken thighs': 140, rice: 160 }).band).not.toBe('safe');
  });

  it('clamps at 0', () => {
    expect(assessAmounts({ butter: 20, cream: 50, bacon: 50, cheddar: 50, lard: 20 }).score).toBe(0);
  });

  it('flags a trace only as a personal trigger', () => {
    expect(listFlagged(assessAmounts({ butter: 1, rice: 100 }, [{ name: 'dairy', weight: 0.2 }]))).toEqual(['butter']);
  });

  it('shows a declared and a learned weight, and scores the higher', () => {
    const learned = { name: 'shrimp', weight: 1, source: 'learned', painfulMealCount: 3, mealCount: 3 };
    const declared = { name: 'Prawns', weight: 0.8 };
    expect(assessAmounts({ shrimp: 100 }, [declared, learned])).toMatchObject({
      formulaScore: 75,
      ingredients: [
        {
          flagSource: 'personal',
          matchedTriggers: [learned, declared],
          reason: 'You listed prawns as one of your triggers. You logged pain after 3 of your 3 meals with shrimp.',
        },
      ],
    });
  });

  it('keeps the higher of the proposed level and the lexicon’s', () => {
    const ingredients = [
      { name: 'butter', fatLevel: 'low', portionGrams: 10 },
      { name: 'eggplant', fatLevel: 'high', portionGrams: 100 },
    ];
    expect(assessMeal({ title: 'Test', ingredients }, []).ingredients).toMatchObject([
      { fatLevel: 'high' },
      { fatLevel: 'high', flagged: true, fatGrams: 5 },
    ]);
  });
});

describe('caps', () => {
  it.each([
    [10, null],
    [10.1, 69],
    [15.5, 54],
    [21, 39],
    [42, 20],
    [819, 1],
  ])('caps %d g of fat at %s', (fatGrams, maxScore) => {
    expect(getPortionFatCap(fatGrams)).toBe(maxScore);
  });

  it.each([
    [70, 'safe'],
    [69, 'caution'],
    [40, 'caution'],
    [39, 'risky'],
  ])('puts %d in the band %s', (score, band) => {
    expect(getBand(score)).toBe(band);
  });

  it('caps by estimated fat with its safety margin', () => {
    expect(assessAmounts({ 'olive oil': 20 })).toMatchObject({
      formulaScore: 75,
      score: 36,
      fatGrams: 20,
      isFatEstimated: true,
      caps: [{ kind: 'portionFat', fatGrams: 23, maxScore: 36 }],
    });
  });

  it('caps at 69 from a personal weight of 0.5', () => {
    expect(assessAmounts({ shrimp: 100 }, [{ name: 'shrimp', weight: 0.49 }])).toMatchObject({ score: 88, caps: [] });
    expect(assessAmounts({ shrimp: 100 }, [{ name: 'shrimp', weight: 0.5 }])).toMatchObject({
      score: 69,
      caps: [{ kind: 'personalTrigger', name: 'shrimp' }],
    });
  });

  it('finds the portion with 10 g of fat', () => {
    expect([30, 0].map(getFatLimitedPortionGrams)).toEqual([33, null]);
  });
});

describe('unrecognized food', () => {
  it.each([
    [{}],
    [{ zorblax: 100 }],
    [{ zorblax: 100, quuxle: 100, rice: 100 }],
    [{ zorblax: null, salt: 1, water: 200 }],
    [{ 'no cheese': null }],
  ])('gives no score to %j', (amounts) => expect(assessAmounts(amounts).status).toBe('insufficientData'));

  it('is never lower risk while a main ingredient is unrecognized', () => {
    expect(assessAmounts({ rice: 150, 'chicken zorblax': 50 })).toMatchObject({
      score: 69,
      caps: [{ kind: 'unrecognizedIngredient', name: 'chicken zorblax' }],
    });
    expect(assessAmounts({ rice: 150, zorblax: 1 }).band).toBe('safe');
  });

  it('scores a meal whose recognized part is risky already', () => {
    expect(assessAmounts({ zorblax: 100, quuxle: 100, butter: 40 }).band).toBe('risky');
  });
});

describe('dishes', () => {
  it.each(['chicken kiev', 'butter chicken', 'homemade baked ziti', 'chili'])(
    'gives 300 g of %s the fat of the dish',
    (name) => {
      const assessment = assessAmounts({ [name]: 300 });
      expect(assessment.fatGrams).toBeGreaterThan(12);
      expect(assessment.ingredients[0]).toMatchObject({ recognized: true, flagged: true });
    },
  );

  it('matches triggers against the usual ingredients of a dish', () => {
    expect(assessAmounts({ moussaka: 50 }, [{ name: 'aubergine', weight: 0.8 }]).ingredients[0].flagSource).toBe(
      'personal',
    );
  });

  it('takes missing amounts from the dish in the title, and keeps given ones', () => {
    const { ingredients } = createFoodFromMeal({
      title: 'Fettuccine alfredo',
      ingredients: createInputs({ cream: null, butter: 5, peas: null }),
    });
    expect(ingredients.map(({ portionGrams }) => portionGrams)).toEqual([expect.any(Number), 5, undefined]);
  });

  it('takes the cooking method from the title', () => {
    const { ingredients } = createFoodFromMeal({
      title: 'Deep-fried prawns with rice',
      ingredients: createInputs({ Shrimp: 100, rice: 150 }),
    });
    expect(ingredients.map(({ name }) => name)).toEqual(['fried shrimp', 'rice']);
  });

  it('counts the oil of a fried dish as frying oil', () => {
    const meal = { title: 'Fried chicken', ingredients: createInputs({ 'chicken breast': 40, 'vegetable oil': 4 }) };
    expect(assessMeal(meal, [{ name: 'Fried food', weight: 0.8 }]).score).toBe(69);
  });

  it('matches a trigger that names the whole dish', () => {
    const meal = { title: 'Vegetable curry', ingredients: createInputs({ cauliflower: 200, 'olive oil': 3 }) };
    expect(assessMeal(meal, [{ name: 'Curry', weight: 0.8 }]).score).toBe(69);
  });
});

describe('editing a saved meal', () => {
  const { ingredients } = assessAmounts({ cheddar: 20 }, [{ name: 'cheese', weight: 0.8 }]);
  const food = { title: 'Test', ingredients: ingredients.map((item) => mealIngredientSchema.parse(item)) };

  it('derives the fat level again', () => {
    expect(assessFood({ ...food, portionCount: 0.5 }, [])).toMatchObject({ score: 90, fatGrams: 3.3 });
  });

  it('drops the saved flag', () => {
    const [ingredient] = assessFood({ ...food, portionCount: 0.1 }, []).ingredients;
    expect([ingredient.flagged, ingredient.reason, ingredient.flagSource]).toEqual([false, undefined, undefined]);
  });
});
