import { listDishes } from '../dishes';
import { createIngredientInput } from '../ingredients';
import { assessFood, createFoodFromMeal, createFoodFromProduct } from '../scoring';
import { applySwaps } from './applySwaps';
import { planSwaps } from './planSwaps';
import { createFood, createTriggers } from './testing/foods';

const findSwap = (food, from, triggers = []) => planSwaps(food, triggers).swaps.find((swap) => swap.from === from);

function assessSwapped(food, triggers = []) {
  return assessFood(applySwaps(food, planSwaps(food, triggers).swaps), triggers);
}

const CAKE = { flour: 30, sugar: 30, butter: 25, eggs: 25, 'baking powder': 1 };

describe('the substitute follows the role', () => {
  test.each([
    ['Victoria sponge', CAKE, 'butter', 'Half as much, plus applesauce'],
    ['Untitled', CAKE, 'butter', 'Half as much, plus applesauce'],
    ['Untitled', { flour: 40, butter: 20, water: 8 }, 'butter', 'Half as much, plus fat-free Greek yogurt'],
    ['White sauce', { butter: 15, flour: 12, milk: 150, 'black pepper': 0.2 }, 'butter', '½ teaspoon a portion'],
    ['Toast', { bread: 70, butter: 14 }, 'butter', 'Light cream cheese'],
    ['Ham sandwich', { bread: 70, ham: 40, butter: 14 }, 'butter', 'Leave it out'],
    ['Mashed potatoes', { potato: 200, butter: 20 }, 'butter', 'Fat-free Greek yogurt'],
    ['Crab cakes', { crab: 100, breadcrumbs: 20, butter: 12 }, 'butter', '½ teaspoon a portion'],
    ['Pasta', { pasta: 200, cream: 80, garlic: 3 }, 'cream', 'Fat-free evaporated milk and cornstarch'],
    ['Korma', { 'chicken breast': 120, cream: 60, onion: 50 }, 'cream', 'Fat-free Greek yogurt'],
    ['Untitled', { cream: 120, 'egg yolk': 15, sugar: 15 }, 'cream', 'Low-fat evaporated milk'],
    ['Eton mess', { cream: 60, 'egg white': 10, sugar: 20, strawberries: 80 }, 'cream', 'Fat-free Greek yogurt'],
    ['Green salad', { lettuce: 80, 'olive oil': 14 }, 'olive oil', 'A quarter as much, plus orange juice'],
    ['Schnitzel', { 'pork tenderloin': 120, breadcrumbs: 30, 'frying oil': 20 }, 'frying oil', 'Baked or air-fried'],
    ['Dinner', { 'fried shrimp': 150, rice: 150 }, 'fried shrimp', 'Grilled shrimp'],
    ['Beef stew', { 'short ribs': 150, carrot: 80 }, 'short ribs', 'Lean beef round'],
    ['Korean barbecue', { 'short ribs': 150, rice: 80 }, 'short ribs', 'Lean sirloin'],
    ['Noodles', { noodles: 200, tahini: 20, 'soy sauce': 10 }, 'tahini', 'A third as much'],
    ['Tacos', { 'corn tortillas': 80, salsa: 30, 'quesadilla cheese': 80 }, 'quesadilla cheese', 'Reduced-fat cheese'],
    ['Apple bread', { flour: 25, sugar: 25, apple: 25, egg: 6, oil: 14 }, 'oil', 'A third as much, plus applesauce'],
    ['Snack', { almonds: 40 }, 'almonds', 'Pretzels'],
    ['Steak and cake', { steak: 200, ...CAKE }, 'butter', 'Half as much'],
  ])('%s %j: %s becomes "%s"', (title, grams, from, expected) => {
    expect(findSwap(createFood(title, grams), from).to).toBe(expected);
  });

  test('a lean meat is left alone', () => {
    const food = createFood('Creamy chicken', { 'chicken breast': 140, cream: 80 });
    expect(planSwaps(food, []).swaps.map(({ from }) => from)).toEqual(['cream']);
  });

  test.each([
    ['Vegan slaw', { cabbage: 100, mayonnaise: 30 }, /yogurt|egg/i],
    ['Wrap', { 'vegan mayonnaise': 30, lettuce: 40, pita: 60 }, /yogurt|egg/i],
    ['Breakfast', { 'turkey bacon': 80, bread: 60 }, /ham|pork/i],
    ['Toast', { bread: 60, 'almond butter': 35 }, /peanut/i],
    ['Sticky rolls', { 'cinnamon rolls': 100, cream: 40, butter: 15, sugar: 30 }, /bagel|filo|yogurt/i],
    ['Keema', { 'ground lamb': 150, peas: 50 }, /beef|pork/i],
  ])('%s %j gets no %s', (title, grams, pattern) => {
    const { swaps } = planSwaps(createFood(title, grams), []);
    expect(swaps).not.toHaveLength(0);
    expect(swaps.map(({ to }) => to).join()).not.toMatch(pattern);
  });
});

describe('the score rises', () => {
  test('for fettuccine alfredo without amounts', () => {
    const ingredients = [
      { name: 'pasta', fatLevel: 'low' },
      { name: 'cream', fatLevel: 'high' },
      { name: 'butter', fatLevel: 'high' },
    ];
    expect(assessSwapped(createFoodFromMeal({ title: 'Fettuccine alfredo', ingredients })).band).toBe('safe');
  });

  test('for a meal with 120 g of fat', () => {
    const food = createFood('Feast', { 'pork belly': 130, 'french fries': 200, mayonnaise: 30 });
    expect(assessFood(food, []).fatGrams).toBeGreaterThanOrEqual(120);
    expect(assessSwapped(food).score).toBeGreaterThan(assessFood(food, []).score + 40);
  });

  test('for a meal with six high-fat triggers', () => {
    const grams = { butter: 25, cream: 80, cheddar: 50, bacon: 50, sausage: 90, mayonnaise: 25 };
    const food = createFood('Pasta bake', { pasta: 200, ...grams });
    for (const triggers of [[], createTriggers(...Object.keys(grams))]) {
      expect(assessFood(food, triggers).score).toBe(0);
      expect(assessSwapped(food, triggers).score).toBeGreaterThanOrEqual(40);
    }
  });

  test('for every built-in dish that is risky', () => {
    const foods = listDishes().map(({ name }) => createFoodFromMeal({ title: name, ingredients: [] }));
    const unimproved = foods.filter((food) => {
      const { band, score } = assessFood(food, []);
      return band === 'risky' && assessSwapped(food).score <= score;
    });
    expect(unimproved.map(({ title }) => title)).toEqual([]);
  });
});

describe('personal triggers', () => {
  test('a low-fat trigger is replaced, and only for the user who has it', () => {
    const food = createFood('Rice bowl', { shrimp: 120, rice: 160 });
    expect(planSwaps(food, []).swaps).toEqual([]);
    expect(findSwap(food, 'shrimp', createTriggers('Prawns'))).toMatchObject({
      to: 'Cod',
      reason: 'This avoids one of your triggers: prawns.',
    });
    expect(findSwap(food, 'shrimp', createTriggers('Seafood')).to).toBe('Turkey breast');
  });

  test('the next option replaces a substitute that is a trigger', () => {
    const food = createFood('Pasta', { pasta: 200, cream: 80, garlic: 3 });
    expect(findSwap(food, 'cream', createTriggers('Dairy')).to).toBe('Oat milk and cornstarch');
  });

  test('no hint recommends a trigger, but one may advise against it', () => {
    const food = createFood('Curry', { lamb: 150, cream: 50 });
    expect(findSwap(food, 'lamb').orderingHint).toMatch(/shrimp/);
    expect(findSwap(food, 'lamb', createTriggers('Prawns')).orderingHint).toBeUndefined();
    expect(findSwap(food, 'cream', createTriggers('Cream')).orderingHint).toBe('Ask for it without cream.');
    const sandwich = createFood('Sandwich', { bread: 70, cheddar: 50 });
    expect(findSwap(sandwich, 'cheddar', createTriggers('Mustard')).hint).toBe(
      'Use less than half as much, sliced thinly or grated.',
    );
  });

  test('the food that a dish consists of is not swapped for a seasoning substitute', () => {
    const food = createFood('Onion rings', { onion: 65, flour: 30, 'frying oil': 20 });
    expect(findSwap(food, 'onion', createTriggers('Onion'))).toBeUndefined();
  });

  test('egg whites are not offered against an egg trigger', () => {
    const food = createFood('Omelette', { eggs: 150, milk: 20, onion: 20 });
    expect(findSwap(food, 'eggs').to).toMatch(/egg whites/);
    expect(findSwap(food, 'eggs', createTriggers('Eggs')).to).toBe('Silken tofu');
  });

  test.each(['Fried chicken', 'Fish and chips'])('baked, "%s" no longer counts as fried food', (title) => {
    const { ingredients } = assessSwapped(createFoodFromMeal({ title, ingredients: [] }), createTriggers('Fried food'));
    expect(ingredients.filter(({ flagSource }) => flagSource === 'personal')).toEqual([]);
  });

  test('no swap claims to avoid a trigger that is the dish itself', () => {
    const food = createFood('Chicken curry', { 'chicken breast': 120, cream: 60, ghee: 15 });
    const triggers = createTriggers('Curry');
    expect(findSwap(food, 'cream', triggers).reason).not.toMatch(/trigger/);
    expect(assessSwapped(food, triggers).band).toBe('caution');
  });
});

describe('amounts', () => {
  test('two lines of one food become one swap', () => {
    const food = createFood('Rice', { rice: 200, butter: 10, 'unsalted butter': 10 });
    expect(planSwaps(food, []).swaps).toMatchObject([{ change: { indexes: [1, 2] } }]);
  });

  test('a smaller portion is offered only while the fat stays risky', () => {
    const listChangeKinds = (food) => planSwaps(food, []).swaps.map(({ change }) => change.kind);
    expect(listChangeKinds(createFood('Cake', { ...CAKE, butter: 60 }))).toContain('portion');
    expect(listChangeKinds(createFood('Cake', CAKE))).not.toContain('portion');
  });

  test('fat that only a photo shows is removed by a change of method', () => {
    const ingredients = [{ name: 'broccoli', fatLevel: 'high', portionGrams: 120 }];
    expect(findSwap({ title: 'Greens', ingredients, portionCount: 1 }, 'broccoli').to).toBe('Plain broccoli');
  });

  test('less of an unrecognized food is still not lower risk', () => {
    const ingredients = [{ name: 'zorvath', fatLevel: 'high', portionGrams: 60 }, createIngredientInput('rice', 150)];
    expect(assessSwapped({ title: 'Dinner', ingredients, portionCount: 1 }).band).toBe('caution');
  });

  test('a food without a score gets no swap', () => {
    expect(planSwaps(createFood('Dinner', { zorvath: 200 }), [])).toEqual({ swaps: [], unmatchedNames: [] });
  });
});

describe('packaged food', () => {
  const crisps = createFoodFromProduct({
    name: 'Salted Potato Crisps',
    ingredientsText: 'Potatoes, sunflower oil, salt',
    fatPer100g: 34,
    servingGrams: 40,
  });

  test('is replaced as a whole, without its label', () => {
    const swapped = applySwaps(crisps, planSwaps(crisps, []).swaps);
    expect(swapped.ingredients).toMatchObject([{ name: 'pretzels', portionGrams: 40 }]);
    expect(swapped.label).toBeUndefined();
  });

  test('what is eaten on top of it has its own swap', () => {
    const food = { ...crisps, ingredients: [...crisps.ingredients, createIngredientInput('sour cream', 60)] };
    expect(applySwaps(food, [findSwap(food, 'sour cream')]).label).toEqual(crisps.label);
  });

  test('a flavor in the name is not taken for the food', () => {
    const food = createFoodFromProduct({
      name: 'Crunchies, Cheddar',
      ingredientsText: 'Corn meal, sunflower oil, whey, cheddar, salt',
      fatPer100g: 34,
    });
    expect(planSwaps(food, []).swaps).toEqual([]);
  });
});

describe('proposals', () => {
  const food = createFood('Breakfast', { ackee: 150, cod: 80, butter: 10 });
  const createProposal = (from, to) => ({ from, to, reason: 'It is leaner.', hint: 'Warm it through.' });
  const listSubstitutes = (proposals, triggers = []) => planSwaps(food, triggers, proposals).swaps.map(({ to }) => to);

  test('serve only for what the table lacks', () => {
    expect(planSwaps(food, []).unmatchedNames).toEqual(['ackee']);
    expect(listSubstitutes([createProposal('ackee', 'egg whites'), createProposal('butter', 'water')])).toEqual([
      'Egg whites',
      '½ teaspoon a portion',
    ]);
  });

  test.each([
    ['an unknown food', 'zorvath', []],
    ['a fattier food', 'cheddar', []],
    ['a trigger', 'egg whites', createTriggers('Eggs')],
  ])('are refused for %s', (_kind, to, triggers) => {
    expect(listSubstitutes([createProposal('ackee', to)], triggers)).toEqual(listSubstitutes([], triggers));
  });
});
