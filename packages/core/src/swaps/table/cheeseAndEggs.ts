import { PLAIN_FOOD, type SwapOption, type SwapRule } from '../rule';

const CHEESE_ORDER = 'Ask for it with no cheese, or with half.';
const SILKEN_TOFU: SwapOption = {
  use: { 'silken tofu': 1 },
  hint: 'Drain it well and blend it smooth with a squeeze of lemon.',
};
const YEAST_FLAKES: SwapOption = {
  add: { 'nutritional yeast': 4 },
  hint: 'The flakes will not melt, but a spoonful gives a savoury, cheesy taste.',
};
const EGG_WHITES: SwapOption = { use: { 'egg whites': 1.2 }, hint: 'Use two whites for each egg.' };
const TOFU_SCRAMBLE: SwapOption = {
  use: { 'silken tofu': 1 },
  hint: 'Drain it, break it up and warm it through with salt and a pinch of turmeric.',
};
const YOLK_REASON = 'All of an egg’s fat is in its yolk.';

export const CHEESE_RULES: readonly SwapRule[] = [
  {
    foods: ['cream cheese', 'mascarpone', 'neufchatel'],
    roles: ['sweet'],
    reason: 'Light cream cheese and thick yogurt give the same tang and body with far less fat.',
    orderingHint: 'Sorbet, meringue or fruit has almost no fat.',
    options: [
      {
        use: { 'light cream cheese': 0.5, 'fat-free Greek yogurt': 0.5 },
        hint: 'Strain the yogurt for an hour and mix only until smooth. It sets softer, so chill it well.',
      },
      SILKEN_TOFU,
    ],
  },
  {
    foods: ['cream cheese', 'mascarpone', 'neufchatel'],
    roles: ['sandwich', 'snack'],
    reason: 'The light kind spreads in the same way, with about half of the fat.',
    orderingHint: 'Ask for light cream cheese, on the side.',
    options: [
      { use: { 'light cream cheese': 0.6 }, hint: 'Spread it a little more thinly than usual.' },
      { use: { 'low-fat cottage cheese': 1 }, hint: 'Blend it if you like it smooth.' },
      { hint: 'Use sliced cucumber or tomato for moisture instead.' },
    ],
  },
  {
    foods: ['cream cheese', 'mascarpone', 'neufchatel'],
    reason: 'Light cream cheese and thick yogurt are as creamy, with far less fat.',
    options: [
      {
        use: { 'light cream cheese': 0.5, 'fat-free Greek yogurt': 0.5 },
        hint: 'Beat them together first. In a hot dish, keep the heat low so that they do not split.',
      },
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Strain it for an hour. In a hot dish, stir it in off the heat.' },
      SILKEN_TOFU,
    ],
  },
  {
    foods: ['ricotta', 'cottage cheese'],
    reason: 'Low-fat cottage cheese is as mild and soft, with a fraction of the fat.',
    options: [
      { use: { 'low-fat cottage cheese': 1 }, hint: 'Drain it, and blend it if you want it smooth.' },
      SILKEN_TOFU,
    ],
  },
  {
    foods: ['paneer', 'halloumi'],
    reason: 'Firm tofu holds its shape and browns in the same way, with a quarter of the fat.',
    orderingHint: 'Choose the same dish with chickpeas, vegetables or chicken.',
    options: [
      { use: { 'firm tofu': 1 }, hint: 'Press it dry, salt it well and brown it in a non-stick pan.' },
      { use: { chickpeas: 1 }, hint: 'Drain a can and warm them through with the seasoning.' },
    ],
  },
  {
    foods: ['parmesan', 'pecorino', 'asiago', 'cotija', 'manchego'],
    reason: 'This cheese is strong enough for a small amount to season the whole dish.',
    orderingHint: 'Ask for the cheese on the side.',
    options: [
      { keep: 'third', hint: 'Grate it very finely and keep most of it for the top, where you taste it first.' },
      YEAST_FLAKES,
    ],
  },
  {
    foods: ['feta'],
    reason: 'Feta is salty enough for a little of the lighter kind to go a long way.',
    orderingHint: 'Ask for the cheese on the side.',
    options: [
      {
        use: { 'reduced-fat feta': 0.5 },
        hint: 'Use half as much, and crumble it finely so that it reaches every bite.',
      },
      { add: { capers: 8 }, hint: 'A spoonful of capers gives the same salty tang.' },
    ],
  },
  {
    foods: ['blue cheese', 'goat cheese', 'queso fresco', 'brie', 'camembert', 'burrata'],
    excludedRoles: ['alone'],
    reason: 'This cheese has no good low-fat version, but a little still gives its taste.',
    orderingHint: 'Ask for the cheese on the side.',
    options: [
      { keep: 'third', hint: 'Break it into small pieces so that it reaches every bite.' },
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Season it with salt and herbs, and add it just before serving.' },
    ],
  },
  {
    groups: ['cheese'],
    roles: ['snack'],
    reason: 'Most cheese is a quarter to a third fat. Cottage cheese is the exception.',
    options: [{ use: { 'low-fat cottage cheese': 1.5 }, hint: 'Good on toast or crispbread, with chives or fruit.' }],
  },
  {
    foods: ['mozzarella', 'provolone'],
    reason: 'Light mozzarella is as mild and still melts, with much less fat.',
    orderingHint: CHEESE_ORDER,
    options: [
      { use: { 'light mozzarella': 0.5 }, hint: 'Use half as much, in small pieces so that it covers more.' },
      YEAST_FLAKES,
    ],
  },
  {
    groups: ['cheese'],
    roles: ['sandwich'],
    excludedRoles: ['dip', 'soup'],
    reason: 'Each slice of ordinary cheese adds 6 to 9 g of fat.',
    orderingHint: CHEESE_ORDER,
    options: [
      {
        use: { 'reduced-fat cheese': 0.4 },
        hint: 'Use less than half as much, sliced thinly or grated. Mustard brings out its taste.',
      },
      { use: { 'sliced tomato': 1 }, hint: 'Tomato and a little mustard or pickle keep it moist and sharp.' },
    ],
  },
  {
    foods: ['cheddar', 'swiss cheese', 'monterey jack'],
    reason: 'A smaller amount of a strong, lighter cheese gives the taste with far less fat.',
    orderingHint: CHEESE_ORDER,
    options: [
      {
        use: { [`reduced-fat ${PLAIN_FOOD}`]: 0.4 },
        hint: 'Buy the strongest that you can find, use less than half as much and grate it finely.',
      },
      YEAST_FLAKES,
    ],
  },
  {
    groups: ['cheese'],
    reason: 'A smaller amount of a strong, lighter cheese gives the taste with far less fat.',
    orderingHint: CHEESE_ORDER,
    options: [
      {
        use: { 'reduced-fat cheese': 0.4 },
        hint: 'Buy the strongest that you can find, use less than half as much and grate it finely.',
      },
      YEAST_FLAKES,
    ],
  },
];

export const EGG_RULES: readonly SwapRule[] = [
  {
    foods: ['egg yolk'],
    reason: `${YOLK_REASON} A whole egg binds and thickens as well as two yolks.`,
    options: [
      {
        use: { 'whole egg': 1.4 },
        hint: 'Use one whole egg for every two yolks. It sets sooner, so go gently with the heat.',
      },
    ],
  },
  { foods: ['egg white'], options: [] },
  {
    groups: ['egg'],
    roles: ['cake', 'batter', 'cookie', 'yeastDough'],
    reason: `${YOLK_REASON} The whites give the lift.`,
    options: [
      {
        keep: 'half',
        use: { 'egg whites': 0.6 },
        hint: 'Replace every second egg with two whites. For a single egg, leave out half of its yolk.',
      },
      {
        use: { applesauce: 1.2 },
        hint: 'Use 4 tablespoons for each egg, and an extra half teaspoon of baking powder. It will be denser.',
      },
    ],
  },
  {
    groups: ['egg'],
    roles: ['sweet', 'pastry', 'dough'],
    reason: `${YOLK_REASON} The whites do most of the setting.`,
    options: [
      {
        keep: 'half',
        use: { 'egg whites': 0.6 },
        hint: 'Replace every second egg with two whites. For a single egg, leave out half of its yolk.',
      },
    ],
  },
  {
    foods: ['scrambled eggs', 'omelet'],
    reason: YOLK_REASON,
    orderingHint: 'Ask for it made with egg whites.',
    options: [
      {
        use: { 'whole egg': 0.35, 'egg whites': 0.65 },
        hint: 'Beat one whole egg with three whites, and cook it slowly in a non-stick pan.',
      },
      TOFU_SCRAMBLE,
    ],
  },
  {
    groups: ['egg'],
    roles: ['eggDish'],
    excludedRoles: ['wholeEgg'],
    reason: YOLK_REASON,
    orderingHint: 'Ask for it made with egg whites.',
    options: [
      {
        keep: 'third',
        use: { 'egg whites': 0.75 },
        hint: 'Keep one egg in three whole, and use two whites for each of the others.',
      },
      EGG_WHITES,
      TOFU_SCRAMBLE,
    ],
  },
  {
    groups: ['egg'],
    roles: ['minor'],
    excludedRoles: ['wholeEgg', 'salad'],
    reason: `${YOLK_REASON} The white binds and sets just as well.`,
    options: [EGG_WHITES, { hint: 'Leave it out. If it binds or coats, use a paste of cornstarch and water.' }],
  },
  {
    groups: ['egg'],
    reason: YOLK_REASON,
    orderingHint: 'Have one egg, or leave some of the yolk.',
    options: [
      { keep: 'half', use: { 'egg whites': 0.33 }, hint: 'Keep all of the whites and half of the yolks.' },
      EGG_WHITES,
      TOFU_SCRAMBLE,
    ],
  },
];
