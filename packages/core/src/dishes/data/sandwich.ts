import type { DishDefinition } from '../dish';

export const SANDWICH_DISHES: readonly DishDefinition[] = [
  {
    name: 'BLT',
    synonyms: ['bacon lettuce and tomato sandwich', 'BLT sandwich'],
    grams: { bread: 72, bacon: 34, mayonnaise: 16, lettuce: 15, tomato: 40 },
  },
  {
    name: 'club sandwich',
    synonyms: ['turkey club', 'chicken club', 'club'],
    grams: { bread: 100, 'turkey breast': 65, bacon: 24, mayonnaise: 22, lettuce: 15, tomato: 40 },
  },
  {
    name: 'grilled cheese',
    synonyms: ['grilled cheese sandwich', 'cheese toastie', 'toasted cheese sandwich'],
    grams: { bread: 72, cheddar: 50, butter: 12 },
  },
  {
    name: 'ham and cheese sandwich',
    synonyms: ['cheese and ham sandwich'],
    grams: { bread: 72, ham: 45, cheddar: 28, butter: 7 },
  },
  {
    name: 'peanut butter and jelly sandwich',
    synonyms: ['pb and j', 'pbj', 'peanut butter and jelly', 'peanut butter and jam sandwich', 'pb and j sandwich'],
    grams: { bread: 64, 'peanut butter': 32, jam: 22 },
  },
  { name: 'peanut butter sandwich', grams: { bread: 64, 'peanut butter': 32 } },
  {
    name: 'tuna sandwich',
    synonyms: ['tuna mayo sandwich', 'tuna salad sandwich', 'tuna mayonnaise sandwich'],
    grams: { bread: 72, tuna: 70, mayonnaise: 24 },
  },
  { name: 'tuna melt', grams: { bread: 72, tuna: 70, mayonnaise: 22, cheddar: 32, butter: 8 } },
  {
    name: 'egg salad sandwich',
    synonyms: ['egg mayo sandwich', 'egg and cress sandwich', 'egg mayonnaise sandwich'],
    grams: { bread: 72, egg: 80, mayonnaise: 22 },
  },
  {
    name: 'chicken salad sandwich',
    synonyms: ['chicken mayo sandwich'],
    grams: { bread: 72, 'chicken breast': 70, mayonnaise: 26, celery: 12 },
  },
  { name: 'prawn mayo sandwich', synonyms: ['prawn sandwich'], grams: { bread: 72, shrimp: 60, mayonnaise: 24 } },
  {
    name: 'bacon sandwich',
    synonyms: ['bacon butty', 'bacon roll', 'bacon bap', 'bacon sarnie'],
    grams: { bread: 72, bacon: 45, butter: 8 },
  },
  {
    name: 'Reuben',
    synonyms: ['Reuben sandwich'],
    grams: {
      bread: 70,
      'corned beef': 105,
      'swiss cheese': 35,
      sauerkraut: 45,
      'thousand island dressing': 25,
      butter: 9,
    },
  },
  { name: 'pastrami on rye', grams: { bread: 70, pastrami: 150, mustard: 12 } },
  {
    name: 'Philly cheesesteak',
    synonyms: ['cheesesteak', 'steak and cheese sub'],
    grams: { 'bread roll': 100, ribeye: 125, provolone: 42, onion: 35, 'vegetable oil': 7 },
  },
  {
    name: 'French dip',
    synonyms: ['Italian beef'],
    grams: { 'bread roll': 95, beef: 130, provolone: 25, 'beef broth': 60 },
  },
  {
    name: 'meatball sub',
    synonyms: ['meatball marinara', 'meatball sandwich'],
    grams: { 'bread roll': 90, 'ground beef': 100, 'tomato sauce': 65, mozzarella: 28 },
  },
  {
    name: 'Italian sub',
    synonyms: ['Italian BMT', 'Italian hoagie', 'cold cut sub', 'muffuletta', 'Italian sandwich'],
    grams: { 'bread roll': 90, salami: 32, ham: 32, pepperoni: 16, provolone: 25, 'olive oil': 7, lettuce: 20 },
  },
  {
    name: 'sloppy joe',
    synonyms: ['sloppy joes'],
    grams: { 'hamburger bun': 55, 'ground beef': 90, 'tomato sauce': 50 },
  },
  {
    name: 'pulled pork sandwich',
    synonyms: ['pulled pork bun', 'pulled pork burger', 'bbq sandwich'],
    grams: { 'hamburger bun': 65, 'pork shoulder': 120, 'barbecue sauce': 32 },
  },
  { name: 'patty melt', grams: { bread: 68, 'ground beef': 110, 'swiss cheese': 38, onion: 35, butter: 12 } },
  { name: 'lobster roll', grams: { 'hot dog bun': 52, lobster: 105, mayonnaise: 24, butter: 9 } },
  {
    name: "po' boy",
    grams: { baguette: 105, shrimp: 90, cornmeal: 22, 'frying oil': 16, mayonnaise: 22, lettuce: 20 },
  },
  {
    name: 'Cuban sandwich',
    synonyms: ['cubano'],
    grams: { 'bread roll': 100, 'pork shoulder': 70, ham: 45, 'swiss cheese': 35, butter: 9, pickles: 18 },
  },
  { name: 'Monte Cristo', grams: { bread: 72, ham: 40, 'turkey breast': 40, 'swiss cheese': 38, egg: 35, butter: 15 } },
  {
    name: 'chicken Caesar wrap',
    synonyms: ['Caesar wrap'],
    grams: { 'flour tortilla': 72, 'chicken breast': 85, 'caesar dressing': 32, parmesan: 10, lettuce: 45 },
  },
  {
    name: 'sandwich',
    synonyms: ['sarnie', 'butty', 'packed lunch'],
    grams: { bread: 72, ham: 45, cheddar: 20, butter: 7, lettuce: 10 },
  },
  {
    name: 'grilled chicken wrap',
    restaurantGrams: { mayonnaise: 14 },
    grams: { 'flour tortilla': 65, 'chicken breast': 90, lettuce: 20, tomato: 30 },
  },
  { name: 'toastie', grams: { bread: 72, cheddar: 40, ham: 30, butter: 9 } },
];
