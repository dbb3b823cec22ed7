import { assessRecipe, parseMealText, replaceMisspelling } from '..';
import { listDishes } from '../../dishes';
import { assessText, listUnrecognizedNames, parseGramsByName } from '../testing/parseText';

const getTotalGrams = (text) => Object.values(parseGramsByName(text)).reduce((total, grams) => total + grams, 0);

describe('dishes', () => {
  it('reads every dish name and synonym as that dish', () => {
    const mismatches = listDishes().flatMap(({ name, synonyms, ingredients }) => {
      const expectedNames = ingredients.map((ingredient) => ingredient.name).join();
      return [name, ...synonyms].filter((text) => Object.keys(parseGramsByName(text)).join() !== expectedNames);
    });
    expect(mismatches).toEqual([]);
  });

  it.each([
    ['chicken korma with naan', ['chicken breast', 'heavy cream', 'naan'], []],
    ['big cheeseburger, no mayo', ['ground beef', 'american cheese'], ['mayonnaise']],
    ['no mayo cheeseburger', ['ground beef'], ['mayonnaise']],
    ['cheeseburger and fries without cheese or mayo', ['french fries'], ['american cheese', 'mayonnaise']],
    ['burger no mayo and fries', ['french fries'], ['mayonnaise']],
    ['burger no mayo large fries', ['french fries'], ['mayonnaise']],
    ['prawn salad no dressing', ['prawn', 'lettuce'], ['vinaigrette']],
    ['lamb korma', ['lamb', 'heavy cream'], ['chicken breast']],
    ['turkey lasagna', ['ground turkey'], ['ground beef']],
    ['mushroom burger', ['ground beef', 'mushroom'], []],
    ['vegan cheeseburger', ['plant-based ground beef'], ['ground beef']],
    ['oat latte', ['oat milk'], ['whole milk']],
    ['porridge made with water', ['oats', 'water'], ['low-fat milk']],
    ['prawn salad with lemon', ['lemon'], ['vinaigrette']],
    ['caesar salad with lemon', ['caesar dressing'], []],
    ['salad with ranch', ['ranch'], ['vinaigrette']],
    ['creamy tomato soup', ['heavy cream'], []],
    ['deep fried pizza', ['frying oil'], []],
    ['chicken fried rice', ['chicken', 'rice', 'egg'], []],
    ['salmon sandwich', ['salmon', 'bread', 'butter'], ['ham']],
    ['sandwich with brie', ['brie', 'bread'], ['ham']],
    ['mushroom curry', ['mushroom', 'vegetable oil'], ['chicken']],
    ['sardines on toast', ['sardines', 'toast'], []],
    ['gluten free pizza', ['mozzarella'], ['gluten']],
    ['chicken, fried', ['fried chicken'], []],
    ['fish from the chippy', ['fried fish'], []],
    ['popeyes chicken sandwich', ['fried chicken breast', 'mayonnaise'], []],
    ['grilled chicken wrap and a coke from mcdonalds', ['chicken breast', 'mayonnaise'], []],
    ['subway 6 inch turkey no mayo', ['turkey breast', 'bread roll'], ['mayonnaise']],
    ['dominos pepperoni', ['pizza dough', 'mozzarella'], []],
    ['burrito bowl with carnitas', ['pork shoulder'], ['chicken thigh']],
    ['beef tacos with shrimp', ['ground beef', 'shrimp'], []],
    ['tuna sandwich with light mayo', ['light mayo'], ['mayonnaise']],
    ['bolognese with 5% mince', ['5% fat mince'], ['ground beef']],
    ['mash made with skimmed milk', ['skimmed milk'], ['whole milk']],
    ['omelette made with 3 eggs', ['eggs'], ['egg']],
    ['pork souvlaki gyro', ['ground pork'], ['pork']],
    ['goan prawn curry', ['prawn', 'vegetable oil'], []],
    ['polish sausage', ['sausage'], []],
    ['bacon wrapped shrimp', ['bacon', 'shrimp'], []],
    ['cornflakes and semi skimmed', ['cornflakes', 'semi skimmed milk'], []],
    ['red duck curry', ['duck', 'coconut milk'], ['chicken']],
    ['sliced turkey on rye', ['sliced turkey breast', 'rye bread'], []],
    ['pears in juice', ['pears'], ['juice']],
    ['crisps and a pint', ['beer'], []],
    ['blt on rye', ['rye bread'], ['bread']],
    ['mcchicken sandwich', ['hamburger bun'], ['bread']],
    ['fried shrimp basket', ['french fries'], []],
    ['vegetable tempura', ['frying oil'], ['shrimp']],
    ['beef stew and dumplings', ['suet'], ['ground pork']],
    ['roast lamb dinner', ['lamb', 'potato'], []],
    ['2 eggs over easy', ['fried eggs'], []],
    ['beef and cheese empanada', ['ground beef', 'cheese'], ['beef']],
    ['lamb meatballs', ['ground lamb'], ['ground beef']],
    ['egg bap', ['egg', 'bap'], []],
    ['air fryer chicken breast', ['chicken breast'], []],
    ['half a rack of bbq ribs', ['pork ribs'], []],
    ['big mac meal', ['ground beef', 'french fries'], []],
    ['Lunch: I had a ham sandwich at 1pm', ['ham', 'bread'], []],
  ])('reads %j', (text, presentNames, absentNames) => {
    const names = Object.keys(parseGramsByName(text));
    expect(names).toEqual(expect.arrayContaining(presentNames));
    expect(names.filter((name) => absentNames.includes(name))).toEqual([]);
    expect(listUnrecognizedNames(text)).toEqual([]);
  });

  it.each([
    'grilled chicken with rice',
    'grilled chicken wrap',
    'turkey bolognese',
    'turkey chilli with rice',
    'couscous with vegetables',
    'couscous with roasted veg',
    'grilled fish tacos',
    'turkey sandwich with mustard',
  ])('calls the low-fat meal %j lower risk', (text) => {
    expect(assessText(text).band).toBe('safe');
  });

  it('adds a fat that is named after "with", although the dish is made with it', () => {
    expect(parseGramsByName('pancakes with butter').butter).toBeGreaterThan(parseGramsByName('pancakes').butter);
  });

  it('matches personal triggers inside a dish', () => {
    const { ingredients } = assessRecipe({ text: 'fish and chips' }, [{ name: 'fried food', weight: 0.8 }]);
    expect(ingredients.filter(({ flagSource }) => flagSource === 'personal')).toMatchObject([{ name: 'frying oil' }]);
  });
});

describe('amounts', () => {
  it.each([
    ['big cheeseburger', 'cheeseburger', 1.4],
    ['2 x sausage rolls', 'sausage roll', 2],
    ['sausage rolls x2', 'sausage roll', 2],
    ['3 tuna and cucumber sandwiches', 'tuna and cucumber sandwich', 3],
    ['3 tacos', 'tacos', 1.5],
    ['a dozen wings', 'wings', 2],
    ['2 large fries', 'fries', 2.8],
    ['pizza, 3 slices', 'pizza', 1.5],
    ['half a pizza', 'pizza', 1.5],
    ['12" pizza', 'pizza', 3],
    ['footlong meatball sub', 'meatball sub', 2],
    ['3 egg omelette', 'omelette', 1.2],
  ])('reads %j as %j times %d', (text, usualText, factor) => {
    expect(getTotalGrams(text) / getTotalGrams(usualText)).toBeCloseTo(factor);
  });

  it.each([
    ['200g salmon', { salmon: 200 }],
    ['two eggs 100 g ham', { eggs: 100, ham: 100 }],
    ['coffee w/ milk', { milk: 30 }],
    ['2 fried eggs and bacon', { 'fried eggs': 100, bacon: 30 }],
    ['4 sausage chips', { sausage: 260, 'french fries': 130 }],
    ['eggs', { eggs: 100 }],
    ['2 slices of peanut butter toast', { 'peanut butter': 32, toast: 64 }],
    ['1 popcorn', { popcorn: 30 }],
  ])('reads the weights of %j', (text, gramsByName) => {
    expect(parseGramsByName(text)).toMatchObject(gramsByName);
  });
});

describe('unknown words', () => {
  it.each([
    ['chicken xacuti', 'chicken xacuti'],
    ['rice and xacuti', 'xacuti'],
    ['xacuti porridge', 'xacuti'],
    ['xacuti mango', 'xacuti'],
    ['mcdonalds and a coke', 'mcdonalds'],
    ['leftovers and an apple', 'leftovers'],
    ['a slice and a coke', 'slice'],
    ['apple and constructor', 'constructor'],
  ])('keeps the unknown part of %j and does not call it lower risk', (text, name) => {
    expect(listUnrecognizedNames(text)).toEqual([name]);
    expect(assessText(text).band).not.toBe('safe');
  });

  it.each([
    'half a chicken',
    '4 fish fingers chips and beans',
    'tube of pringles',
    'half a toblerone',
    'half a packet of biscuits',
    'camembert and bread',
    'kfc 2 piece chips',
    'tea no sugar steak',
    '2 scoops of gelato tea',
    'doritos dip',
    'tortellini at 7',
    'an onion rings',
    'goan prawns',
    'creamy mushroom pasta',
    'toast with no end of butter',
    'tub of ice cream',
    'bar of dairy milk',
    '200 g peas\nI also had a plate of chicken wings with lots of ranch dressing on the side.',
  ])('does not call %j lower risk', (text) => {
    expect(assessText(text).band).not.toBe('safe');
  });
});

describe('spelling', () => {
  it.each([
    ['chiken and brocoli', 'chicken and broccoli'],
    ['chiken parmesean', 'chicken parmesan'],
    ['lasanga', 'lasagna'],
    ['chesecake', 'cheesecake'],
    ['ham sandwhich', 'ham sandwich'],
  ])('reads %j as %j', (text, correctText) => {
    expect(parseGramsByName(text)).toEqual(parseGramsByName(correctText));
  });

  it.each(['cinnabon', 'pastis', 'salam', 'caramello'])('does not turn %j into a lean food', (text) => {
    expect(assessText(text).band).not.toBe('safe');
  });

  it('offers a doubtful correction without applying it', () => {
    const [correction] = parseMealText('rice and Spinich, spinacg').corrections.filter(({ isApplied }) => !isApplied);
    expect(correction).toEqual({ typed: 'spinacg', corrected: 'spinach', isApplied: false });
    expect(replaceMisspelling('Rice and SPINACG.', correction)).toBe('Rice and spinach.');
  });

  it('reports a correction in its usual spelling', () => {
    expect(parseMealText('cokie').corrections).toEqual([{ typed: 'cokie', corrected: 'cookie', isApplied: true }]);
  });
});
