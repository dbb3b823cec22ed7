import type { SwapOption, SwapRule } from '../rule';

const SPREADS = ['butter', 'margarine', 'vegetable oil spread'];
const SOLID_FATS = [...SPREADS, 'shortening', 'lard', 'suet'];
const DESSERT_ORDER = 'Sorbet, meringue or fruit has almost no fat.';

const SPRAY: SwapOption = {
  add: { 'cooking spray': 1 },
  hint: 'Use a non-stick pan or baking paper and a short spray. Add a splash of water if anything sticks.',
};
const STOCK: SwapOption = {
  add: { 'vegetable stock': 30 },
  hint: 'Cook in a non-stick pan with a few spoonfuls of stock, and add more as it dries.',
};
const BANANA: SwapOption = {
  use: { 'mashed banana': 0.75 },
  hint: 'Use three quarters of the weight in ripe banana. The crumb will be denser, so check it 5 minutes early.',
};

/** Butter, oil and other cooking fats. */
export const FAT_RULES: readonly SwapRule[] = [
  { foods: ['cooking spray'], options: [STOCK] },
  {
    foods: ['sesame oil', 'chili oil', 'truffle oil', 'walnut oil'],
    excludedRoles: ['sweet', 'heavy'],
    reason: 'This oil is here for its taste, and a little goes a long way.',
    options: [
      { keep: 'drops', hint: 'Add it at the very end, off the heat, where you will taste it most.' },
      { add: { 'rice vinegar': 5 }, hint: 'Finish with a splash of vinegar for lift instead.' },
    ],
  },
  {
    groups: ['fat'],
    roles: ['mixedCourses'],
    reason: 'The fat in the main dish and the fat in the dessert reach the gallbladder together.',
    orderingHint: DESSERT_ORDER,
    options: [
      {
        keep: 'half',
        hint: 'Use a non-stick pan for the main dish. In a bake, applesauce can replace the half that you leave out.',
      },
    ],
  },
  {
    groups: ['fat'],
    roles: ['filo'],
    reason: 'Filo has little fat of its own. Nearly all of it is brushed on.',
    options: [
      { keep: 'quarter', hint: 'Brush only every third sheet, and the top, very thinly.' },
      { use: { 'egg white': 0.5 }, hint: 'Brush the sheets with lightly beaten egg white. They still bake crisp.' },
    ],
  },
  {
    foods: SOLID_FATS,
    roles: ['frostedCake'],
    reason: 'Buttercream is mostly fat, and in the cake itself yogurt gives the same moisture.',
    orderingHint: DESSERT_ORDER,
    options: [
      {
        keep: 'quarter',
        use: { 'fat-free Greek yogurt': 0.3 },
        hint: 'Top with a thin glaze of powdered sugar and yogurt, not buttercream. If the batter has butter, replace half with yogurt.',
      },
      {
        use: { applesauce: 0.4 },
        hint: 'Use applesauce in the batter, and top with a glaze of powdered sugar and water. The cake will be denser.',
      },
    ],
  },
  {
    foods: ['oil'],
    roles: ['cake'],
    reason: 'In a cake, oil is there for moisture, and fruit purée does the same job.',
    orderingHint: DESSERT_ORDER,
    options: [
      {
        keep: 'third',
        use: { applesauce: 0.67 },
        hint: 'Replace two thirds of the oil with unsweetened applesauce. Mix gently and check it 5 minutes early.',
      },
      BANANA,
    ],
  },
  {
    groups: ['fat'],
    roles: ['cake'],
    reason: 'A cake needs some fat to stay tender, but fruit purée can supply the rest of the moisture.',
    orderingHint: DESSERT_ORDER,
    options: [
      {
        keep: 'half',
        use: { applesauce: 0.5 },
        hint: 'Replace half with unsweetened applesauce, added with the wet ingredients. Check it 5 minutes early.',
      },
      BANANA,
    ],
  },
  {
    groups: ['fat'],
    roles: ['batter'],
    reason: 'A batter needs little fat if the pan is non-stick.',
    orderingHint: 'Ask for no butter on top.',
    options: [
      {
        keep: 'third',
        hint: 'Loosen the batter with a splash more of its liquid, and wipe the hot pan with the fat rather than pouring it in.',
      },
      SPRAY,
    ],
  },
  {
    groups: ['fat'],
    roles: ['cookie'],
    reason: 'The dough needs some fat to hold together, but not all of it.',
    options: [
      {
        keep: 'half',
        use: { applesauce: 0.25 },
        hint: 'Add a spoonful of applesauce for every two of fat that you take out. Flatten before baking, and expect a softer bite.',
      },
      {
        use: { 'canola oil': 0.35, 'mashed banana': 0.25 },
        hint: 'Use a third of the weight in oil and a little banana. Chill the dough and flatten it before baking.',
      },
    ],
  },
  {
    groups: ['fat'],
    roles: ['crumble'],
    reason: 'The fat is all in the topping. The fruit has none.',
    orderingHint: DESSERT_ORDER,
    options: [
      {
        keep: 'third',
        use: { 'maple syrup': 0.3 },
        hint: 'Melt it with the syrup and toss with the dry topping until it clumps.',
      },
      { use: { 'maple syrup': 0.5 }, hint: 'Toss the dry topping with syrup until it clumps. It bakes like granola.' },
    ],
  },
  {
    foods: SOLID_FATS,
    roles: ['pastry'],
    reason: 'Rich dough is one of the fattiest parts of any dish. Yogurt keeps a leaner one tender.',
    options: [
      {
        keep: 'half',
        use: { 'fat-free Greek yogurt': 0.4 },
        hint: 'Work in half the fat, then bind with cold yogurt in place of some of the liquid. It will be softer and less flaky.',
      },
      {
        use: { 'canola oil': 0.45 },
        hint: 'Stir the oil into the flour, bind with cold water and handle it as little as you can.',
      },
    ],
  },
  {
    groups: ['fat'],
    roles: ['yeastDough', 'dough'],
    excludedRoles: ['pizza', 'curry'],
    reason: 'Dough gets its structure from flour, so it works with much less fat.',
    options: [
      {
        keep: 'third',
        hint: 'Cut it to a third wherever it is used. Add a spoonful more liquid if the dough feels dry.',
      },
      {
        use: { 'canola oil': 0.25 },
        hint: 'Use a quarter of the weight in oil, and a spoonful more liquid if the dough feels dry.',
      },
    ],
  },
  {
    groups: ['fat'],
    roles: ['crumbBase'],
    reason: 'The crumbs already hold fat, and need only a little more to stick together.',
    options: [
      {
        keep: 'half',
        hint: 'Add a spoonful of water to the crumbs if they will not hold, and press them down firmly.',
      },
      { use: { honey: 0.5 }, hint: 'Bind the crumbs with warm honey and press them down firmly.' },
    ],
  },
  {
    groups: ['fat'],
    roles: ['drink'],
    reason: 'Fat stirred into a drink reaches the gut all at once.',
    options: [
      { add: { 'skim milk': 60 }, hint: 'Froth the milk for the same smooth feel.' },
      { hint: 'Make the drink without it.' },
    ],
  },
  {
    groups: ['fat'],
    roles: ['sweet'],
    reason: 'Here it adds richness rather than structure, so less will do.',
    options: [
      { keep: 'half', hint: 'Use half, and line the dish with baking paper if it needs greasing.' },
      { hint: 'Leave it out, and add a little vanilla or cinnamon.' },
    ],
  },
  {
    foods: SOLID_FATS,
    roles: ['mash'],
    reason: 'Potato has almost no fat until butter goes in.',
    orderingHint: 'Ask for boiled or baked potatoes with no butter.',
    options: [
      { use: { 'fat-free Greek yogurt': 2 }, hint: 'Fork it into the hot potato, off the heat, with salt and chives.' },
      { use: { 'vegetable stock': 2 }, hint: 'Moisten the potato with hot stock or some of its cooking water.' },
    ],
  },
  {
    foods: [...SOLID_FATS, 'poultry fat', 'tallow'],
    roles: ['roux'],
    reason: 'It is the flour that thickens a sauce, not the fat.',
    options: [
      {
        keep: 'halfTeaspoon',
        hint: 'Skip the roux: whisk the flour into a little cold liquid, stir it in and simmer until thick.',
      },
      {
        method: 'Thickened without fat',
        hint: 'Whisk the flour into a little cold liquid, stir it in and simmer until thick.',
      },
    ],
  },
  {
    foods: SPREADS,
    roles: ['filledSandwich'],
    excludedRoles: ['curry', 'soup', 'eggDish', 'toasted'],
    reason: 'With a filling on the bread, you will hardly miss the butter.',
    orderingHint: 'Ask for the bread unbuttered.',
    options: [{ hint: 'Leave the bread bare, or spread it with mustard or chutney.' }],
  },
  {
    foods: SPREADS,
    roles: ['sandwich', 'alone'],
    excludedRoles: ['curry', 'soup', 'eggDish', 'toasted'],
    reason: 'Butter and spreads are mostly fat. Soft cheese spreads as well, with far less.',
    orderingHint: 'Ask for the bread unbuttered.',
    options: [
      { use: { 'light cream cheese': 1 }, hint: 'Spread it thinly. Jam and honey have no fat at all.' },
      { hint: 'Leave the bread bare, or use jam or honey for sweet and mustard or chutney for savoury.' },
    ],
  },
  {
    foods: SOLID_FATS,
    roles: ['toasted'],
    reason: 'Bread soaks up all the fat that it is toasted in.',
    orderingHint: 'Ask for the bread toasted dry.',
    options: [
      {
        add: { 'cooking spray': 1 },
        hint: 'Give the bread a short spray, and toast it in a non-stick pan or under the grill.',
      },
      { method: 'Toasted dry', hint: 'Toast the bread in a dry non-stick pan or under the grill.' },
    ],
  },
  {
    foods: ['oil'],
    roles: ['dip'],
    reason: 'The oil only loosens the mixture, and lemon juice does that too.',
    options: [
      { use: { 'lemon juice': 0.5 }, hint: 'Loosen it with lemon juice and cold water, and skip the drizzle on top.' },
      { hint: 'Loosen it with cold water, and skip the drizzle on top.' },
    ],
  },
  {
    foods: ['oil'],
    roles: ['salad'],
    excludedRoles: ['roast'],
    reason: 'The oil in a dressing often has more fat than the rest of the plate.',
    orderingHint: 'Ask for the dressing on the side, or for lemon or vinegar.',
    options: [
      {
        keep: 'quarter',
        use: { 'orange juice': 0.5 },
        hint: 'Make up the dressing with orange juice. A little mustard helps it cling.',
      },
      { use: { 'balsamic vinegar': 0.5 }, hint: 'Dress it with a mild vinegar, a pinch of salt and plenty of herbs.' },
    ],
  },
  {
    groups: ['fat'],
    roles: ['roast', 'grill'],
    excludedRoles: ['stew', 'soup', 'pasta', 'heavy'],
    reason: 'A thin film browns food as well as a generous pour.',
    orderingHint: 'Ask for it with no extra oil or butter.',
    options: [
      { keep: 'halfTeaspoon', hint: 'Measure it, then brush or rub it on so that a little coats everything.' },
      { add: { 'cooking spray': 1 }, hint: 'Spray the food lightly just before it cooks.' },
      { add: { 'lemon juice': 10 }, hint: 'Moisten the food with lemon juice so that the seasoning sticks.' },
    ],
  },
  {
    groups: ['fat'],
    roles: ['curry'],
    reason: 'Spices need only a little fat to release their taste.',
    orderingHint: 'Choose a dry or tomato-based dish with plain rice, and leave the oil that pools on top.',
    options: [
      {
        keep: 'halfTeaspoon',
        hint: 'Cook the base slowly in a non-stick pan, and add a splash of water whenever it catches.',
      },
      SPRAY,
      STOCK,
    ],
  },
  {
    groups: ['fat'],
    roles: ['stirFry'],
    excludedRoles: ['heavy'],
    reason: 'In a hot pan, steam can do most of the work of the oil.',
    orderingHint: 'Ask for it cooked with very little oil, or choose a steamed dish and plain rice.',
    options: [
      {
        keep: 'halfTeaspoon',
        hint: 'Use a hot non-stick pan, and add a spoonful of water rather than more oil when it dries.',
      },
      SPRAY,
      STOCK,
    ],
  },
  {
    groups: ['fat'],
    roles: ['pizza'],
    reason: 'The base bakes just as crisp with less oil.',
    options: [
      { keep: 'drops', hint: 'Skip the drizzle, and bake on a hot tray dusted with flour.' },
      { hint: 'Bake on a hot tray dusted with flour.' },
    ],
  },
  {
    groups: ['fat'],
    roles: ['pasta'],
    excludedRoles: ['soup'],
    reason: 'Starchy pasta water makes a sauce glossy, so it needs little fat.',
    orderingHint: 'Choose a tomato-based sauce, with no oil or butter to finish.',
    options: [
      { keep: 'halfTeaspoon', hint: 'Cook in a non-stick pan, and loosen the sauce with a splash of pasta water.' },
      SPRAY,
      STOCK,
    ],
  },
  {
    groups: ['fat'],
    roles: ['heavy'],
    reason: 'Each tablespoon of cooking fat adds 11 to 14 g of fat.',
    orderingHint: 'Ask for it cooked with as little oil or butter as possible.',
    options: [
      { keep: 'teaspoon', hint: 'Measure it, use a non-stick pan, and make up any sauce with stock or cooking water.' },
      SPRAY,
      STOCK,
    ],
  },
  {
    groups: ['fat'],
    reason: 'Cooking fat adds up fast, and most dishes need much less than they get.',
    orderingHint: 'Ask for it cooked with as little oil or butter as possible.',
    options: [
      {
        keep: 'halfTeaspoon',
        hint: 'Measure it with a spoon, and use a non-stick pan or baking paper so that nothing sticks.',
      },
      SPRAY,
      STOCK,
    ],
  },
];
