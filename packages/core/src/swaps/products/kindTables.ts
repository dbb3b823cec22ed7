import type { FoodGroup } from '../../ingredients';

/** Lexicon ids that a shopper finds on one shelf and uses in the same way. */
export const IDS_BY_ALTERNATIVE_KIND: Record<string, readonly string[]> = {
  bacon: ['back bacon', 'turkey bacon', 'canadian bacon', 'pancetta'],
  butter: ['margarine', 'vegetable oil spread'],
  cheddar: ['colby', 'monterey jack', 'red leicester', 'double gloucester'],
  'coconut milk': ['light coconut milk', 'coconut cream'],
  cookie: ['shortbread'],
  cracker: ['water cracker'],
  cream: ['heavy cream', 'double cream', 'single cream', 'half-and-half'],
  'cream cheese': ['neufchatel', 'mascarpone'],
  'french fries': ['oven chips'],
  'ice cream': ['frozen yogurt'],
  mayonnaise: ['light mayonnaise'],
  milk: ['whole milk', 'skim milk', 'low-fat milk', 'semi-skimmed milk'],
  popcorn: ['air-popped popcorn'],
  sausage: ['chicken sausage', 'turkey sausage'],
  'potato chips': ['vegetable chips'],
  'sour cream': ['crème fraîche'],
  vinaigrette: ['italian dressing'],
  'whipped cream': ['whipped topping'],
  yogurt: ['greek yogurt', 'skyr'],
};

/** Words that make another product of the same food: cookie dough is not a cookie. Synonyms share a row. */
export const FORM_WORDS: readonly (readonly string[])[] = [
  ['bar'],
  ['mix', 'kit'],
  ['dough'],
  ['dip'],
  ['sauce'],
  ['soup'],
  ['salad'],
  ['cereal'],
  ['cone'],
  ['crust', 'shell'],
  ['filling'],
  ['powder', 'powdered', 'seasoning'],
  ['spray'],
  ['drink', 'beverage', 'shake'],
  ['covered', 'coated', 'dipped'],
  ['puff', 'curl', 'ball'],
  ['sandwich'],
  ['gravy'],
  ['baking'],
  ['vienna'],
  ['summer'],
  ['vegan', 'vegetarian', 'meatless', 'alternative', 'imitation'],
];

/** Foods that are made to a recipe. A leaner almond, oil or chocolate is another food, or a wrong figure. */
export const MADE_FOOD_GROUPS: readonly FoodGroup[] = ['bakery', 'cheese', 'dairy', 'dish', 'sauce', 'snack'];
export const OTHER_MADE_FOODS: readonly string[] = [
  'butter',
  'candy',
  'coconut milk',
  'frosting',
  'granola',
  'instant noodles',
  'mousse',
  'muesli',
  'filled pasta',
  'veggie burger',
  'processed meat',
  'meatball',
  'beef patty',
  'ground beef',
  'ground pork',
  'ground turkey',
  'ground chicken',
];

/** Foods whose fat hardly varies unless the name says so, as in "light mayonnaise". */
export const STANDARDIZED_FOODS: readonly string[] = [
  'bacon',
  'butter',
  'cheese',
  'mayonnaise',
  'pepperoni',
  'potato chips',
  'salami',
  'sour cream',
  'tortilla chips',
];

/** Kinds that hold unlike products, so that two names must also share another word, as "lemon pie" does. */
export const BROAD_KINDS: readonly string[] = [
  'biscuit',
  'bread',
  'cake',
  'candy',
  'cheese',
  'chips',
  'dairy',
  'dip',
  'dough',
  'pastry',
  'patty',
  'pie',
  'salad',
  'salad dressing',
  'sandwich',
  'sauce',
  'soup',
  'spicy food',
];
