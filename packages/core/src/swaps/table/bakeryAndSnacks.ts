import type { SwapOption, SwapRule } from '../rule';

const DESSERT_ORDER = 'Sorbet, meringue or fruit has almost no fat.';
const SORBET: SwapOption = { use: { sorbet: 1 }, hint: 'Choose a fruit one, and add fresh berries.' };
const PRETZELS: SwapOption = {
  use: { pretzels: 1 },
  hint: 'They are as salty and crunchy, and baked rather than fried.',
};
const RICE_CAKES: SwapOption = { use: { 'rice cakes': 0.7 }, hint: 'Plain or lightly salted ones have the least fat.' };
const POPCORN: SwapOption = {
  use: { 'air-popped popcorn': 0.7 },
  hint: 'Pop plain kernels in a covered bowl in the microwave, then salt them.',
};

export const BAKERY_RULES: readonly SwapRule[] = [
  {
    foods: ['croissant', 'danish pastry', 'brioche'],
    roles: ['custard'],
    reason: 'These pastries are rich in butter before any cream is added.',
    options: [{ keep: 'half', hint: 'Use mini ones, or halve them, and fill the dish with sliced fruit.' }],
  },
  {
    foods: ['croissant', 'danish pastry', 'doughnut', 'scone', 'muffin', 'brioche', 'flapjack'],
    excludedRoles: ['sandwich'],
    reason: 'Pastries and muffins are rich in butter or oil. Plain breads have almost none.',
    orderingHint: 'Choose a bagel, a teacake or toast with jam.',
    options: [{ use: { bagel: 0.9 }, hint: 'Toast it. Jam or honey makes it sweet without adding fat.' }, RICE_CAKES],
  },
  {
    foods: ['croissant', 'biscuit', 'brioche', 'focaccia', 'muffin'],
    excludedRoles: ['sweet'],
    reason: 'This bread has butter or oil worked into its dough.',
    orderingHint: 'Ask for a plain roll or an English muffin.',
    options: [{ use: { 'plain bread roll': 0.8 }, hint: 'Warm or toast it so that it needs no butter.' }],
  },
  {
    foods: ['éclair', 'baklava', 'cheesecake', 'tiramisu', 'brownie'],
    reason: 'This dessert is built on butter, cream or nuts. Meringue has no fat at all.',
    orderingHint: DESSERT_ORDER,
    options: [
      { use: { meringue: 0.25, berries: 0.75 }, hint: 'Crush the meringue over the fruit just before serving.' },
      SORBET,
    ],
  },
  {
    foods: ['pie'],
    reason: 'Much of the fat in a pie is in its crust.',
    options: [{ keep: 'half', hint: 'Take a thin slice, and leave the thick edge of the crust.' }],
  },
  {
    foods: ['pastry'],
    reason: 'Ordinary pastry is about a third fat. Filo has very little.',
    orderingHint: 'Eat the filling and leave most of the pastry.',
    options: [
      {
        use: { 'filo pastry': 0.45 },
        add: { 'cooking spray': 1 },
        hint: 'Layer three or four sheets with a short spray between them. It browns faster, so check it early.',
      },
      {
        use: { 'filo pastry': 0.45 },
        hint: 'Layer three or four sheets, brushed with water. It browns faster, so check it early.',
      },
    ],
  },
  {
    foods: ['cake'],
    excludedRoles: ['cakeMix'],
    reason: 'Angel food cake is raised with egg whites and has no butter or oil.',
    orderingHint: DESSERT_ORDER,
    options: [{ use: { 'angel food cake': 0.7 }, hint: 'A fatless sponge works too. Serve it with fruit.' }, SORBET],
  },
  { foods: ['cake'], options: [] },
  {
    foods: ['cookie', 'graham cracker', 'biscuit'],
    roles: ['crumbBase'],
    excludedRoles: ['snack'],
    reason: 'Cookies bring fat of their own, and plain ones have the least.',
    options: [
      {
        use: { 'graham crackers': 0.6 },
        hint: 'Any plain, light cookie will do. Use a thinner layer, on the bottom only.',
      },
    ],
  },
  {
    foods: ['cookie', 'wafer', 'biscuit'],
    excludedRoles: ['cookie', 'cake', 'frozen'],
    reason: 'Most cookies are about a quarter fat. Meringues have none.',
    options: [{ use: { meringues: 0.6 }, hint: 'Fig bars and sponge fingers are lighter choices too.' }, RICE_CAKES],
  },
  {
    foods: ['garlic bread'],
    reason: 'Garlic bread is soaked in butter.',
    orderingHint: 'Ask for plain bread.',
    options: [{ use: { 'toasted baguette': 0.8 }, hint: 'Toast it dry, and sprinkle it with herbs while it is hot.' }],
  },
  {
    foods: ['naan', 'paratha', 'chapati', 'flatbread'],
    reason: 'This bread is made or brushed with ghee or oil.',
    orderingHint: 'Ask for plain boiled rice, or a roti with no ghee.',
    options: [
      { use: { pita: 0.8 }, hint: 'Sprinkle it with water and warm it in a dry pan.' },
      { use: { 'boiled rice': 1.5 }, hint: 'Cook it in plain water, with no oil.' },
    ],
  },
  {
    foods: ['tortilla', 'taco shell'],
    reason: 'Flour tortillas and crisp shells are made with fat. Soft corn ones are not.',
    orderingHint: 'Ask for soft corn tortillas, or have it as a bowl.',
    options: [
      {
        use: { 'soft corn tortillas': 1 },
        hint: 'Warm them in a dry pan so that they fold. They are smaller, so use two.',
      },
      { use: { pita: 1 }, hint: 'Warm it and fill it.' },
    ],
  },
  {
    foods: ['croutons', 'crispy onions'],
    reason: 'This topping is fried or tossed in oil.',
    options: [{ use: { 'toasted bread': 1 }, hint: 'Cut it into small cubes and bake them dry until crisp.' }],
  },
  {
    foods: ['pancake', 'waffle', 'french toast'],
    reason: 'There is fat both in the batter and in the pan.',
    orderingHint: 'Have a smaller stack, with fruit and no butter.',
    options: [{ keep: 'half', use: { berries: 0.5 }, hint: 'Top with fruit and syrup, which have no fat.' }],
  },
];

export const SNACK_RULES: readonly SwapRule[] = [
  {
    foods: ['tortilla chips'],
    reason: 'Tortilla chips are fried. Baked at home, they have almost no fat.',
    orderingHint: 'Ask for soft corn tortillas instead.',
    options: [
      {
        use: { 'baked corn tortillas': 1 },
        hint: 'Cut them into wedges and bake at 190°C (375°F) for about 12 minutes.',
      },
      PRETZELS,
    ],
  },
  { foods: ['popcorn'], reason: 'The fat in popcorn is the oil or butter on it.', options: [POPCORN, PRETZELS] },
  {
    foods: ['poppadom'],
    reason: 'Poppadoms are deep-fried.',
    orderingHint: 'Ask for them roasted.',
    options: [{ keep: 'half', hint: 'Uncooked ones puff up in the microwave in under a minute, with no oil at all.' }],
  },
  {
    foods: ['cracker'],
    excludedRoles: ['sweet'],
    reason: 'Most crackers are baked with oil. Crispbread is only grain and water.',
    options: [{ use: { crispbread: 1 }, hint: 'Choose a plain one, without seeds or cheese.' }, RICE_CAKES],
  },
  {
    foods: ['cereal bar', 'banana chips', 'trail mix'],
    reason: 'Nuts and oil make this richer than it looks. Dried fruit has almost no fat.',
    options: [{ use: { 'dried apricots': 1 }, hint: 'They keep as well in a bag or a desk.' }, RICE_CAKES],
  },
  {
    foods: ['granola'],
    reason: 'Granola is baked in oil.',
    options: [
      { use: { 'whole grain cereal': 0.7 }, hint: 'Flakes or puffs give the crunch. Add raisins for sweetness.' },
    ],
  },
  {
    foods: ['instant noodles'],
    reason: 'Instant noodles are deep-fried before they are packed.',
    options: [
      { use: { 'rice noodles': 1 }, hint: 'They soften in hot broth just as fast. Leave out any sachet of oil.' },
    ],
  },
  {
    foods: ['potato chips', 'cheese puffs', 'vegetable chips', 'prawn crackers', 'bombay mix', 'snack mix'],
    reason: 'Fried snacks are about a third fat.',
    options: [PRETZELS, RICE_CAKES, POPCORN],
  },
];
