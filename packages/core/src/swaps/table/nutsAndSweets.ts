import { BAKING_ROLES } from '../roles';
import type { SwapOption, SwapRule } from '../rule';

const NUT_REASON = 'Nuts and seeds are about half fat.';
const THINNED_PASTE: SwapOption = { keep: 'third', hint: 'Loosen it with warm water so that it goes further.' };
const DRIED_FRUIT: SwapOption = {
  use: { raisins: 0.75 },
  hint: 'Any chopped dried fruit gives a sweet bite in its place.',
};

/** Nuts, seeds and the fruits that are rich in fat. */
export const NUT_RULES: readonly SwapRule[] = [
  {
    foods: ['peanut butter'],
    roles: ['cookie', 'cake', 'crumbBase'],
    reason: 'Peanut butter is half fat. Powdered peanuts have had most of it pressed out.',
    options: [
      {
        keep: 'half',
        use: { 'peanut flour': 0.25 },
        hint: 'Replace half with peanut flour (powdered peanut butter), mixed to a paste with water.',
      },
    ],
  },
  {
    foods: ['peanut butter'],
    reason: 'Peanut butter is half fat. Powdered peanuts have had most of it pressed out.',
    options: [
      {
        use: { 'peanut flour': 0.4 },
        hint: 'Also sold as powdered peanut butter. Stir in water until it is as thick as you need.',
      },
    ],
  },
  {
    foods: ['nut butter', 'sunflower butter'],
    roles: ['sweet', 'sandwich'],
    reason: NUT_REASON,
    options: [
      { keep: 'third', use: { 'mashed banana': 0.5 }, hint: 'Mash them together. Banana is as sticky and smooth.' },
      { use: { 'mashed banana': 1 }, hint: 'A ripe one is as sticky and smooth.' },
    ],
  },
  {
    foods: ['nut butter', 'sunflower butter'],
    reason: NUT_REASON,
    options: [THINNED_PASTE],
  },
  {
    foods: ['tahini'],
    excludedRoles: ['stirFry', 'sweet'],
    reason: 'Tahini is ground sesame, which is over half fat.',
    orderingHint: 'Ask for the sauce on the side.',
    options: [
      {
        keep: 'quarter',
        use: { 'fat-free Greek yogurt': 0.75 },
        hint: 'Whisk one spoon of tahini into three of yogurt.',
      },
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Season it with salt and a squeeze of lemon.' },
      THINNED_PASTE,
    ],
  },
  { foods: ['tahini'], reason: NUT_REASON, options: [THINNED_PASTE] },
  {
    foods: ['almond flour'],
    reason: 'Almond flour is half fat. Grain flours have very little.',
    options: [
      {
        keep: 'half',
        use: { 'oat flour': 0.4 },
        hint: 'Replace half with oat flour, and add a splash more liquid if the mixture is stiff.',
      },
      {
        use: { 'oat flour': 0.8 },
        hint: 'Use a little less, with a splash more liquid. The result is drier, so bake it for less time.',
      },
    ],
  },
  {
    foods: ['flaxseed', 'chia seeds'],
    reason: 'These seeds are a third fat or more.',
    options: [{ keep: 'half', hint: 'Use half. If they thicken the dish, make up the rest with oats.' }],
  },
  {
    foods: ['coconut'],
    reason: 'Coconut flesh is rich in fat, above all when it is dried.',
    options: [{ keep: 'third', hint: 'Toast it in a dry pan, which makes a little taste like more.' }],
  },
  {
    groups: ['nut'],
    roles: ['snack'],
    reason: `${NUT_REASON} One handful has about 15 g.`,
    options: [
      { use: { pretzels: 1 }, hint: 'They are as salty and crunchy, and baked without fat.' },
      { use: { 'air-popped popcorn': 0.7 }, hint: 'Pop plain kernels in a covered bowl in the microwave.' },
    ],
  },
  {
    foods: ['cashew', 'almond'],
    roles: ['curry', 'soup', 'pasta'],
    excludedRoles: ['salad', 'stirFry'],
    reason: NUT_REASON,
    options: [
      {
        keep: 'third',
        hint: 'If they thicken the sauce, blend in a spoonful of white beans or cooked onion to make up for it.',
      },
    ],
  },
  {
    groups: ['nut'],
    roles: ['sweet'],
    reason: NUT_REASON,
    options: [
      { keep: 'third', hint: 'Toast them and chop them finely, so that a few give the taste of many.' },
      DRIED_FRUIT,
    ],
  },
  {
    groups: ['nut'],
    reason: NUT_REASON,
    orderingHint: 'Ask for it without nuts or seeds.',
    options: [{ keep: 'third', hint: 'Toast them in a dry pan, so that a few give the taste of many.' }],
  },
  {
    foods: ['avocado'],
    roles: ['sweet', 'drink'],
    reason: 'Banana is as creamy as avocado, without the fat.',
    options: [{ use: { banana: 1 }, hint: 'Use a ripe one, and cut back any other sweetener.' }],
  },
  {
    foods: ['avocado'],
    roles: ['dip', 'sandwich'],
    reason: 'Half an avocado has about 11 g of fat.',
    options: [
      {
        keep: 'third',
        use: { 'crushed peas': 0.67 },
        hint: 'Mash it with cooked peas, lime and salt. It stays green and creamy.',
      },
      { use: { 'crushed peas': 1 }, hint: 'Mash cooked peas with lime, mint and salt.' },
    ],
  },
  {
    foods: ['avocado'],
    reason: 'Half an avocado has about 11 g of fat.',
    orderingHint: 'Ask for it without avocado.',
    options: [
      { keep: 'third', use: { cucumber: 0.5 }, hint: 'Dice it small, and make up the rest with cucumber.' },
      { use: { cucumber: 1 }, hint: 'Dice it and add a pinch of salt.' },
    ],
  },
  {
    foods: ['olive'],
    reason: 'Olives are the fruit that olive oil is pressed from.',
    options: [
      { keep: 'third', hint: 'Buy them in brine and slice them thinly.' },
      { use: { capers: 0.3 }, hint: 'A spoonful gives the same salty tang.' },
    ],
  },
  {
    foods: ['sun-dried tomato'],
    reason: 'The fat comes from the oil in the jar.',
    options: [{ keep: 'half', hint: 'Rinse them and pat them dry. The kind sold dry in a bag has even less fat.' }],
  },
];

export const SWEET_RULES: readonly SwapRule[] = [
  {
    foods: ['cocoa'],
    options: [{ use: { 'carob powder': 1 }, hint: 'It is sweeter, so cut the sugar by a quarter.' }],
  },
  {
    foods: ['chocolate spread'],
    reason: 'Chocolate spread is nearly a third oil.',
    options: [
      { keep: 'third', hint: 'Warm it and drizzle it on top, where you taste it most.' },
      { use: { jam: 1 }, hint: 'Cherry or raspberry is rich enough to stand in.' },
    ],
  },
  {
    foods: ['chocolate'],
    roles: ['drink'],
    reason: 'Cocoa powder is chocolate with most of its fat pressed out.',
    options: [
      { use: { 'cocoa powder': 0.35, sugar: 0.4 }, hint: 'Stir them to a paste with a little of the liquid first.' },
    ],
  },
  {
    foods: ['chocolate', 'candy', 'toffee', 'fudge', 'caramel', 'nougat', 'halva', 'confectionery coating'],
    roles: ['snack'],
    reason: 'Sweets made only of sugar have no fat. Chocolate and toffee have a lot.',
    options: [{ use: { marshmallows: 0.7 }, hint: 'Jelly sweets, mints and meringues are fat-free too.' }, DRIED_FRUIT],
  },
  {
    foods: ['white chocolate', 'confectionery coating'],
    reason: 'White chocolate is a third fat.',
    options: [{ keep: 'half', hint: 'Chop it finely or drizzle it thinly, so that less goes further.' }, DRIED_FRUIT],
  },
  {
    foods: ['chocolate'],
    roles: ['cookie', 'batter', 'yeastDough', 'pastry'],
    reason: 'Chocolate is about a third fat.',
    options: [
      { keep: 'third', hint: 'Use mini chips or chop it finely, so that there is some in every bite.' },
      DRIED_FRUIT,
    ],
  },
  {
    foods: ['ganache', 'frosting'],
    reason: 'Frosting is made with butter or cream. A glaze needs neither.',
    orderingHint: 'Leave the frosting on the plate.',
    options: [
      {
        method: 'A sugar glaze',
        use: { 'powdered sugar': 0.5 },
        hint: 'Stir water into powdered sugar, a teaspoon at a time, until it just pours.',
      },
    ],
  },
  {
    foods: ['chocolate'],
    roles: ['sweet', ...BAKING_ROLES],
    reason: 'Chocolate is about a third fat. Cocoa powder has its taste, with much less.',
    options: [
      {
        keep: 'half',
        use: { 'cocoa powder': 0.08 },
        hint: 'Where it is melted in, add a tablespoon of cocoa for each 35 g that you leave out. Chop any pieces finely.',
      },
    ],
  },
  {
    foods: ['mousse'],
    reason: 'Mousse is mostly whipped cream.',
    options: [
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Beat it with honey, and top it with fruit.' },
      { use: { sorbet: 1 }, hint: 'Choose a fruit one.' },
    ],
  },
];
