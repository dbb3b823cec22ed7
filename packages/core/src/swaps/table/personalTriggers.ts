import { BAKING_ROLES } from '../roles';
import type { SwapOption, SwapRule } from '../rule';

const RICE: SwapOption = { use: { rice: 1 }, hint: 'Boil it plain, and serve the rest of the dish over it.' };
const POTATO: SwapOption = { use: { 'boiled potatoes': 1 }, hint: 'Boil or bake them without fat.' };
const VEGETABLES: SwapOption[] = [
  { use: { zucchini: 1 }, hint: 'Cut it to the same size. It cooks quickly, so add it late.' },
  { use: { carrot: 1 }, hint: 'Slice it thinly so that it cooks in the same time.' },
  { use: { 'green beans': 1 }, hint: 'Cut them short and cook them until just tender.' },
];

/** Low-fat foods, which are replaced only when they are among the user's triggers. */
export const PERSONAL_TRIGGER_RULES: readonly SwapRule[] = [
  { foods: ['onion'], roles: ['onionDish'], options: [] },
  {
    foods: ['onion', 'leek'],
    orderingHint: 'Ask for it without onion.',
    options: [
      { use: { celery: 1 }, hint: 'Chop it finely. It is crisp when raw and turns sweet when cooked.' },
      { use: { fennel: 1 }, hint: 'Slice the bulb thinly and use it in the same way.' },
    ],
  },
  {
    foods: ['garlic'],
    options: [{ use: { 'fresh herbs': 1 }, hint: 'Stir in parsley, basil or thyme near the end.' }],
  },
  {
    foods: ['chili', 'chili powder', 'hot sauce'],
    orderingHint: 'Ask for it mild, with no chili.',
    options: [{ add: { 'fresh herbs': 3 }, hint: 'Herbs and a squeeze of lime keep it lively without the heat.' }],
  },
  {
    foods: ['curry powder', 'curry paste'],
    options: [{ add: { cumin: 0.5, turmeric: 0.5 }, hint: 'These give warmth and colour without the heat.' }],
  },
  {
    foods: ['tomato', 'tomato sauce', 'salsa', 'ketchup'],
    options: [
      { use: { 'roasted bell pepper': 1 }, hint: 'Buy them in brine. Slice them, or blend them for a sauce.' },
      { use: { pumpkin: 1 }, hint: 'Cook and blend it, and sharpen it with a splash of vinegar.' },
    ],
  },
  {
    foods: ['potato', 'sweet potato', 'yam', 'cassava'],
    options: [{ use: { 'butternut squash': 1 }, hint: 'Cook it in the same way, for a little less time.' }, RICE],
  },
  {
    foods: ['salad greens', 'cucumber', 'radish', 'pickle'],
    options: [
      { use: { cucumber: 1 }, hint: 'Slice it thinly and add it raw.' },
      { use: { 'grated carrot': 1 }, hint: 'Grate it coarsely for crunch.' },
    ],
  },
  { groups: ['vegetable'], options: VEGETABLES },
  {
    groups: ['legume'],
    options: [{ use: { 'diced potato': 1 }, hint: 'Cook it until just tender. It is as filling.' }, ...VEGETABLES],
  },
  {
    foods: ['lemon', 'lime'],
    excludedRoles: ['sweet', 'drink'],
    options: [{ use: { 'rice vinegar': 0.5 }, hint: 'Start with half as much, and taste.' }],
  },
  { foods: ['lemon', 'lime'], options: [] },
  {
    groups: ['fruit'],
    options: [
      { use: { pear: 1 }, hint: 'Use a ripe one, in the same way.' },
      { use: { peach: 1 }, hint: 'Fresh ones or ones canned in juice both work.' },
    ],
  },
  {
    foods: ['pasta', 'noodles', 'gnocchi'],
    options: [
      { use: { 'rice noodles': 1 }, hint: 'They cook in a few minutes. Rinse them so that they do not stick.' },
      POTATO,
    ],
  },
  {
    foods: ['flour'],
    roles: BAKING_ROLES,
    options: [{ use: { 'rice flour': 1 }, hint: 'A gluten-free blend with xanthan gum holds together best.' }],
  },
  { foods: ['flour'], options: [{ use: { cornstarch: 0.5 }, hint: 'Half as much thickens or coats just as well.' }] },
  {
    foods: ['rice', 'couscous', 'bulgur', 'quinoa', 'barley'],
    excludedRoles: ['sweet', ...BAKING_ROLES],
    options: [RICE, { use: { couscous: 1 }, hint: 'Soak it in boiling water or stock for 5 minutes.' }, POTATO],
  },
  {
    foods: ['breadcrumbs'],
    options: [{ use: { 'crushed rice cakes': 1 }, hint: 'Crush them finely and use them in the same way.' }],
  },
  {
    foods: ['bread'],
    options: [
      { use: { 'soft corn tortillas': 0.8 }, hint: 'Warm them in a dry pan.' },
      { use: { 'rice cakes': 0.4 }, hint: 'Top them just before eating, so that they stay crisp.' },
    ],
  },
  {
    foods: ['coffee'],
    roles: ['drink', 'alone'],
    options: [{ use: { 'herbal tea': 1 }, hint: 'Rooibos is full-bodied and takes milk well.' }],
  },
  {
    foods: ['alcohol', 'soft drink'],
    roles: ['drink', 'alone'],
    options: [{ use: { 'sparkling water': 1 }, hint: 'Add ice and a few mint leaves.' }],
  },
  { foods: ['alcohol'], roles: ['sweet'], options: [{ use: { 'apple juice': 1 }, hint: 'Use the same amount.' }] },
  {
    groups: ['drink'],
    options: [
      {
        use: { water: 1 },
        hint: 'Drink it still or sparkling. In a savoury dish, stock with a splash of vinegar adds more taste.',
      },
    ],
  },
];
