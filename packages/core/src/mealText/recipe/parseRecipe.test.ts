import { parseMealText } from '..';
import { assessText, listUnrecognizedNames, parseGramsByName } from '../testing/parseText';

const parseLines = (...lines) => parseGramsByName(['Ingredients', ...lines].join('\n'), 1);

const INGREDIENT_LINES = ['400g pasta', '1,5 dl double cream', '2 tbsp butter', '2 leeks, sliced', 'Salt, to taste'];
const RECIPE_TEXT = ['Serves 4', ...INGREDIENT_LINES].join('\n');

describe('ingredient lines', () => {
  it.each([
    ['1½ cups milk', 'milk', 366],
    ['1 1/2 cups milk', 'milk', 366],
    ['1-1/2 cups milk', 'milk', 366],
    ['11/2 cups milk', 'milk', 366],
    ['1 and 1/2 cups of milk', 'milk', 366],
    ['Half a cup of milk', 'milk', 122],
    ['200g butter', 'butter', 200],
    ['1,000 g flour', 'flour', 1000],
    ['0,25 kg butter', 'butter', 250],
    ['Butter: 50 g', 'butter', 50],
    ['250g/9oz butter, softened', 'butter', 250],
    ['2 sticks (1 cup) butter', 'butter', 227],
    ['1 stick butter', 'butter', 113],
    ['A knob of butter', 'butter', 14],
    ['2-3 tbsp olive oil', 'olive oil', 34],
    ['2 to 3 heaped tablespoons olive oil ($0.56)', 'olive oil', 34],
    ['1 cup plus 2 tbsp olive oil', 'olive oil', 245],
    ['1 cup plus 1 tbsp (235 g) olive oil', 'olive oil', 235],
    ['1,5 dl cream', 'cream', 151],
    ['2 (14 oz) cans coconut milk', 'coconut milk', 794],
    ['2 14-ounce cans coconut milk', 'coconut milk', 794],
    ['2 cans (14 oz each) coconut milk', 'coconut milk', 794],
    ['2 x 400g tins tomatoes', 'tomatoes', 800],
    ['3 sausages (225 g)', 'sausages', 225],
    ['4 sausages (about 60 g)', 'sausages', 240],
    ['Three large eggs', 'eggs', 150],
    ['Eggs x 3', 'eggs', 150],
    ['1. 3 eggs', 'eggs', 150],
    ['▢ 500 g ground beef (93% lean)', 'ground beef, 93% lean', 500],
    ['100 g cheddar (or low-fat cheese)', 'cheddar', 100],
    ['100 g coconut or olive oil', 'coconut oil', 100],
    ['100 g vegetable, canola or olive oil, or a mixture', 'vegetable oil', 100],
    ['100 g vegetable or olive oil or a mixture', 'vegetable oil', 100],
    ['100 g beef or pork sausages', 'beef sausages', 100],
    ['2 (100 g) cans cooked chicken', 'cooked chicken', 200],
    ['1 (2 kg) chicken', 'whole chicken', 1190],
    ['100 g butter or olive oil', 'butter', 100],
    ['1lb 2oz butter', 'butter', 510],
    ['500g/1lb 2oz butter', 'butter', 500],
    ['125 g | 4.5 oz butter', 'butter', 125],
    ['500 g 93/7 ground beef', '93% lean ground beef', 500],
    ['Eggs - 3 (large)', 'eggs', 150],
    ['| Eggs | 4 |', 'eggs', 200],
    ['100 g butter\nOR\n80 g oil', 'butter', 100],
    ['2 table spoons olive oil', 'olive oil', 27],
    ['12 mini sausages', 'mini sausages', 390],
    ['Eggs - 2 nos', 'eggs', 100],
    ['3 (1 ounce) chocolate squares', 'chocolate squares', 85],
    ['48 wonton wrappers (12-oz package)', 'wonton wrappers', 340],
    ['8 (6-inch) flour tortillas', 'flour tortillas', 225],
    ['400 g can chickpeas, drained', 'chickpeas', 240],
    ['1 kg lamb or pork, trimmed of fat', 'lamb', 850],
    ['100 g chicken, beef or vegetable stock', 'chicken stock', 100],
    ['100 g bacon, cooked until crisp', 'bacon', 100],
    ['1 kg beef bones', 'beef bones', 300],
    ['100 g Kraft refrigerated macaroni', 'macaroni', 100],
  ])('reads %j', (line, name, grams) => {
    expect(parseLines(line)).toEqual({ [name]: expect.closeTo(grams, 0) });
  });

  it('splits a line of several foods', () => {
    expect(parseLines('200 g pasta, 2 eggs and 50 g bacon')).toEqual({ pasta: 200, eggs: 100, bacon: 50 });
    expect(Object.keys(parseLines('To serve: sour cream, chives and lime'))).toEqual(['sour cream', 'chives', 'lime']);
  });

  it.each([
    ['200 g pasta, butter, bacon', ['pasta', 'butter', 'bacon']],
    ['200 g mushrooms, fried in butter', ['mushrooms, fried', 'butter']],
    ['200 g cod, battered', ['cod, battered']],
    ['200 g rice, xacuti', ['rice', 'xacuti']],
    ['200 g cheese, such as cheddar, gouda or brie', ['cheese']],
  ])('keeps the further foods and cooking methods of %j', (line, names) => {
    expect(Object.keys(parseLines(line))).toEqual(names);
  });

  it('keeps an unknown line, with its weight, and does not call the recipe lower risk', () => {
    const text = 'Serves 2\n200 g rice\n1 cup peas\n100 g xacuti';
    expect(parseGramsByName(text).xacuti).toBe(50);
    expect(listUnrecognizedNames(text)).toEqual(['xacuti']);
    expect(assessText(text).band).toBe('caution');
  });
});

describe('amounts eaten', () => {
  it.each([
    [['2 litres vegetable oil, for deep frying']],
    [['Oil for frying']],
    [['2 cups oil', 'Method', 'Fry the potatoes until golden.']],
    [['Method', 'Deep-fry the potatoes until golden.']],
  ])('counts only the absorbed oil of %j', (lines) => {
    expect(parseLines('1 kg potatoes', ...lines)).toEqual({ potatoes: 1000, 'frying oil': 80 });
  });

  it('takes much oil beside coated meat for a frying bath', () => {
    expect(parseLines('1 kg cod', '150 g flour', '2 cups oil')['frying oil']).toBe(80);
  });

  it('counts all the oil of a cake or a pan', () => {
    expect(parseLines('300 g flour', '250 g oil').oil).toBe(250);
    expect(parseLines('300 g rice', '30 g oil, for frying').oil).toBe(30);
  });

  it.each([
    ['Brown the beef and drain off the fat.', 300],
    ['Brown the beef, but do not drain the fat.', 400],
  ])('follows the method %j', (method, grams) => {
    expect(parseLines('400 g ground beef', method)).toEqual({ 'ground beef': grams });
  });

  it('counts half the oil of a discarded marinade, and all other oil', () => {
    const lines = ['20 g sesame oil', 'For the marinade', '60 g olive oil'];
    expect(parseLines(...lines, 'Remove the meat and discard the marinade.')).toEqual({
      'sesame oil': 20,
      'olive oil': 30,
    });
    expect(parseLines(...lines)['olive oil']).toBe(60);
  });

  it('removes the skin of a chicken that is boiled, but not of one that is brined', () => {
    const lines = ['1 (2 kg) chicken', '3 litres water'];
    expect(Object.keys(parseLines(...lines))).toEqual(['chicken', 'water']);
    expect(Object.keys(parseLines(...lines, '150 g salt'))).toContain('whole chicken');
  });

  it('subtracts bones', () => {
    const getGrams = (line) => Object.values(parseLines(line))[0];
    expect(getGrams('1 kg bone-in chicken thighs') / getGrams('1 kg boneless chicken thighs')).toBeCloseTo(0.8);
  });

  it('counts a measured optional food in full, and a garnish as a few grams', () => {
    expect(parseLines('50 g pecans (optional)', 'Almonds, to garnish', 'Butter for greasing the tin')).toEqual({
      pecans: 50,
      almonds: 3,
      butter: 0.7,
    });
  });

  it('adds the fatty foods that the method serves the dish with or fries it in', () => {
    const gramsByName = parseLines(
      '200 g cod',
      'Fry the cod in butter for 5 minutes.',
      'Serve with chips and the lemon.',
    );
    expect(Object.keys(gramsByName)).toEqual(['cod', 'butter', 'chips']);
  });

  it.each(['Method', 'Notes'])('keeps an ingredient list that follows the heading %j', (heading) => {
    const gramsByName = parseLines('200 g flour', heading, '1 Sift the flour into a bowl', '100 g butter', '2 eggs');
    expect(gramsByName).toEqual({ flour: 200, butter: 100, eggs: 100 });
  });

  it('adds a measured food that only the method names, and repeats none', () => {
    expect(parseLines('50 g butter', 'Method', 'Melt 25 g butter, then stir in 200 g cream.')).toEqual({
      butter: 50,
      cream: 200,
    });
  });
});

describe('servings', () => {
  it.each([
    ['Serves 4', 4],
    ['SERVES: 4-6 people', 4],
    ['Servings:\n6', 6],
    ['Yield: 8 servings', 8],
    ['Feeds six', 6],
    ['Yield: 6 to 8', 6],
    ['Makes 12', 12],
    ['Muffins - makes 12', 12],
    ['Makes 1 loaf (10 slices)', 10],
    ['Cuts into 10 slices', 10],
    ['Makes 24 (12 servings)', 12],
    ['Yield: about 2 1/2 dozen cookies', 24],
    ['Makes 48\nServing size: 6 straws', 8],
    ['Makes 2 pies\nServes 12', 12],
    ['Servings Per Recipe: 8', 8],
    ['Creamy leek pasta for 6', 6],
    ['Related: lasagna that serves 20\nServes 2', 2],
    ['Makes 2 dozen cookies', 24],
    ['Prep 10 mins | Serves 3', 3],
  ])('reads %j', (line, count) => {
    const { servings, food } = parseMealText([line, ...INGREDIENT_LINES].join('\n'));
    expect(servings).toEqual({ count, source: 'text' });
    expect(food.ingredients).toHaveLength(INGREDIENT_LINES.length);
  });

  it.each(['', 'Makes 1 loaf', 'Serves 0'])('reports an assumed count after %j', (line) => {
    expect(parseMealText([line, 'Ingredients', ...INGREDIENT_LINES].join('\n')).servings).toEqual({
      count: 2,
      source: 'assumed',
    });
  });

  it('assumes that a short list of weighed foods is for one person', () => {
    expect(parseMealText('400 g steak, 300 g fries, 500 ml beer').servings).toEqual({ count: 1, source: 'assumed' });
  });

  it('does not divide a meal by the portions that one person ate', () => {
    expect(assessText('lasagna, 2 portions, 200 ml coke').fatGrams).toBeCloseTo(2 * assessText('lasagna').fatGrams, 0);
  });

  it('prefers the servingCount option', () => {
    expect(parseGramsByName(RECIPE_TEXT, 2).pasta).toBe(200);
  });

  it.each([0, -1, NaN, Infinity])('rejects a servingCount of %d', (servingCount) => {
    expect(() => parseMealText(RECIPE_TEXT, { servingCount })).toThrow(RangeError);
  });
});

describe('layout', () => {
  const method = 'Fry the leeks in the butter for 5 minutes.\nStir in the cream and the pasta.';

  it.each([
    ['CRLF line endings', RECIPE_TEXT.replaceAll('\n', '\r\n')],
    ['CR line endings', RECIPE_TEXT.replaceAll('\n', '\r')],
    ['a byte order mark and no-break spaces', `\ufeff${RECIPE_TEXT.replaceAll(' ', '\u00a0')}`],
    ['upper case', RECIPE_TEXT.toUpperCase()],
    ['blank lines', `\n\n${RECIPE_TEXT.replaceAll('\n', '\n \n')}\n`],
    ['bullets', RECIPE_TEXT.replaceAll('\n', '\n• ')],
    ['a title', `Creamy leek carbonara\n${RECIPE_TEXT}`],
    ['a numbered title', `15-Minute Creamy Pasta\n${RECIPE_TEXT}`],
    ['subheadings', RECIPE_TEXT.replace('1,5', 'For the sauce\n1,5').replace('400g', '## Base:\n400g')],
    ['a method without a heading', `${RECIPE_TEXT}\n${method}`],
    ['amounts on lines of their own', RECIPE_TEXT.replace(/(g|dl|tbsp) /g, '$1\n')],
    ['one line with a title and a method', `Leek pasta (serves 4): ${INGREDIENT_LINES.join('; ')}. Boil the pasta.`],
    ['inline bullets', RECIPE_TEXT.replaceAll('\n', ' • ')],
    ['no separators', RECIPE_TEXT.replace(/(?<=[a-z])\n(?=\d)/g, ' ')],
    ['lost line breaks', RECIPE_TEXT.replace(/(?<=[a-z])\n(?=\d)/g, '')],
    [
      'list numbers without a space',
      `Serves 4\n${INGREDIENT_LINES.map((line, index) => `${index + 1}.${line}`).join('\n')}`,
    ],
    ['names first on one line', 'Serves 4\npasta 400g, double cream 1,5 dl, butter 2 tbsp, leeks 2\nSalt, to taste'],
    [
      'amounts below their names',
      'Serves 4\npasta\n400g\ndouble cream\n1,5 dl\nbutter\n2 tbsp\n2 leeks\nSalt, to taste',
    ],
    ['notes on lines of their own', RECIPE_TEXT.replace(', sliced', '\nTHINLY SLICED')],
    ['a nutrition panel without a heading', `${RECIPE_TEXT}\nkcal 620\nFat 25g\nSaturates 14g\nSodium 300mg`],
    [
      "a site's menu, buttons and reviews",
      `Ingredients\nBeef\nPork\nLeek pasta\n5 from 23 votes\nIngredients 1x 2x\nNutrition\nUS Customary - Metric\n${RECIPE_TEXT}\nCook Mode\nReviews (9)\n2 cups cheddar`,
    ],
    ['one line', `${INGREDIENT_LINES.join('; ')}; serves 4`],
    [
      'a whole page',
      `Leek pasta\nMy family loves this with bacon.\nPrep time: 10 mins\nIngredients:\n${RECIPE_TEXT}\nMethod\n${method}\nNutrition\n30 g fat`,
    ],
  ])('gives the clean result with %s', (_description, text) => {
    expect(parseGramsByName(text)).toEqual(parseGramsByName(RECIPE_TEXT));
  });

  it('takes the title from the first line', () => {
    expect(parseMealText(`Creamy leek carbonara (serves 4)\n${INGREDIENT_LINES.join('\n')}`).food.title).toBe(
      'Creamy leek carbonara',
    );
  });

  it.each([
    ['Pizza, 2 portions', '200 ml coke\n100 g salad\n30 g ketchup'],
    ['Olive oil', '2 cups rice\n1 onion\nServes 2'],
    ['Salmon', '1 tbsp honey\n1 tbsp soy sauce\nServes 2'],
    ['Pesto', '200 g pasta\n1 cup peas\nServes 2'],
    ['Cheeseburger', '200 g fries\n330 ml coke\n2 tbsp ketchup'],
    ['Fried chicken', '100 g rice\n80 g peas\n200 ml orange juice'],
    ['Bacon and sausages', '100 g rice\n80 g peas\n2 tomatoes\nServes 2'],
  ])('does not take the ingredient %j for a title', (line, otherText) => {
    expect(assessText(`${line}\n${otherText}`).fatGrams).toBeGreaterThan(assessText(otherText).fatGrams + 4);
  });
});
