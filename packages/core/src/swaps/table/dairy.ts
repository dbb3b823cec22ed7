import { BAKING_ROLES } from '../roles';
import { PLAIN_FOOD, type SwapOption, type SwapRule } from '../rule';

const OAT_MILK: SwapOption = {
  use: { 'oat milk': 1 },
  hint: 'Use the same amount, unsweetened. Barista versions have more fat.',
};
const THICKENED_OAT_MILK: SwapOption = {
  use: { 'oat milk': 1, cornstarch: 0.04 },
  hint: 'Whisk a tablespoon of cornstarch into each cup of cold, unsweetened oat milk, and simmer until thick.',
};
const EVAPORATED_MILK: SwapOption = {
  use: { 'fat-free evaporated milk': 1, cornstarch: 0.03 },
  hint: 'Whisk 2 teaspoons of cornstarch into each cup while it is cold. Heat it gently, as a hard boil can split it.',
};
const SWEET_TOFU: SwapOption = {
  use: { 'silken tofu': 1 },
  hint: 'Blend it very smooth with a little sugar and vanilla.',
};
const FRUIT_PUREE: SwapOption = {
  use: { 'berry purée': 0.7 },
  hint: 'Crush berries with a little sugar and spoon them over.',
};

/** Milk, cream, yogurt and their coconut counterparts. */
export const DAIRY_RULES: readonly SwapRule[] = [
  {
    foods: ['ice cream'],
    reason: 'Ice cream gets its richness from cream. Other frozen desserts have little or none.',
    orderingHint: 'Ask for sorbet or frozen yogurt.',
    options: [
      { use: { 'fat-free frozen yogurt': 1 }, hint: 'Let it soften for 5 minutes so that it tastes creamier.' },
      { use: { sorbet: 1 }, hint: 'Choose a fruit one. Chocolate and coconut sorbets have fat.' },
    ],
  },
  {
    foods: ['whipped cream', 'whipped topping'],
    roles: ['drink'],
    reason: 'The topping can have more fat than the drink under it.',
    orderingHint: 'Ask for no cream on top.',
    options: [{ hint: 'Top it with a dusting of cinnamon instead.' }],
  },
  {
    foods: ['whipped cream', 'whipped topping', 'clotted cream'],
    reason: 'Thick yogurt is as cool and creamy, with almost no fat.',
    orderingHint: 'Ask for it without cream.',
    options: [
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Beat it with a little powdered sugar and vanilla.' },
      FRUIT_PUREE,
    ],
  },
  {
    foods: ['sour cream', 'crème fraîche', 'labneh'],
    roles: ['sweet', ...BAKING_ROLES],
    reason: 'Greek yogurt has the same tang and thickness, with almost no fat.',
    options: [
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Swap it spoon for spoon.' },
      { use: { applesauce: 0.75 }, hint: 'Use three quarters as much, unsweetened.' },
    ],
  },
  {
    foods: ['sour cream', 'crème fraîche', 'labneh'],
    reason: 'Greek yogurt has the same tang and thickness, with almost no fat.',
    orderingHint: 'Ask for it without, or on the side.',
    options: [
      {
        use: { 'fat-free Greek yogurt': 1 },
        hint: 'Swap it spoon for spoon. In a hot dish, stir it in off the heat so that it does not split.',
      },
      { use: { 'silken tofu': 1 }, hint: 'Blend it smooth with a squeeze of lemon and a pinch of salt.' },
    ],
  },
  {
    foods: ['cream', 'creamer'],
    roles: ['drink', 'alone'],
    reason: 'Evaporated milk pours like cream because water was taken out, not because fat was put in.',
    orderingHint: 'Ask for skim milk and no cream.',
    options: [
      { use: { 'fat-free evaporated milk': 1 }, hint: 'Use the same amount. Whisk or froth it for more body.' },
      OAT_MILK,
    ],
  },
  {
    foods: ['cream'],
    roles: ['frozen'],
    reason: 'Made with thick yogurt, it freezes creamy with very little fat.',
    options: [
      {
        use: { 'low-fat Greek yogurt': 1 },
        hint: 'Stir it in cold. Churn it, or stir every half hour as it freezes, and let it soften before scooping.',
      },
      { use: { 'frozen banana': 1 }, hint: 'Blend frozen slices until they turn smooth and creamy.' },
    ],
  },
  {
    foods: ['cream'],
    roles: ['custard', 'eggDish', 'yeastDough', 'batter', 'cookie'],
    excludedRoles: ['cheesecake'],
    reason: 'Where cream is cooked or baked in, a rich-tasting milk can take its place.',
    options: [
      {
        use: { 'low-fat evaporated milk': 1 },
        hint: 'Use the same amount and keep the heat gentle. It sets a little softer and will not whip.',
      },
      OAT_MILK,
    ],
  },
  {
    foods: ['cream'],
    roles: ['cake', 'cheesecake', 'sweetPastry'],
    reason: 'Thick yogurt keeps a bake moist and makes a creamy filling, with almost no fat.',
    orderingHint: 'Ask for it without cream.',
    options: [
      {
        use: { 'fat-free Greek yogurt': 1 },
        hint: 'In a dough, batter or sauce, thin it with a little milk. As a filling or topping, sweeten it and use it unwhipped.',
      },
      SWEET_TOFU,
    ],
  },
  {
    foods: ['cream'],
    roles: ['sweet'],
    reason: 'Thick yogurt is as cool and creamy, with almost no fat.',
    orderingHint: 'Ask for it without cream.',
    options: [
      {
        use: { 'fat-free Greek yogurt': 1 },
        hint: 'It will not whip or boil, so sweeten it and fold it in cold. Where the cream is heated, use half as much milk.',
      },
      SWEET_TOFU,
    ],
  },
  {
    foods: ['cream'],
    roles: ['curry', 'salad', 'dip'],
    reason: 'Yogurt makes a sauce mild and creamy with almost no fat.',
    orderingHint: 'Ask for it without cream.',
    options: [
      {
        use: { 'fat-free Greek yogurt': 1 },
        hint: 'Stir it in a spoonful at a time, away from any heat, so that it does not split.',
      },
      THICKENED_OAT_MILK,
    ],
  },
  {
    foods: ['cream'],
    roles: ['mash'],
    reason: 'The starch in potato makes it creamy without cream.',
    options: [{ use: { 'skim milk': 0.8 }, hint: 'Warm it first and add it a little at a time.' }, OAT_MILK],
  },
  {
    foods: ['cream', 'creamer', 'cashew cream'],
    reason: 'In a sauce or soup, thickened milk gives the same body as cream with almost none of the fat.',
    orderingHint: 'Choose a dish based on tomato or broth rather than cream.',
    options: [EVAPORATED_MILK, THICKENED_OAT_MILK],
  },
  {
    foods: ['light coconut milk'],
    excludedRoles: ['sweet', 'drink'],
    reason: 'Even light coconut milk adds up by the cupful.',
    options: [
      {
        keep: 'half',
        use: { 'vegetable stock': 0.5 },
        hint: 'Simmer in the stock, and stir in the coconut milk at the end.',
      },
      THICKENED_OAT_MILK,
    ],
  },
  {
    foods: ['coconut milk', 'coconut cream'],
    roles: ['sweet', 'drink', 'alone'],
    reason: 'Light coconut milk keeps the taste, with less than a third of the fat.',
    options: [
      { use: { 'light coconut milk': 1 }, hint: 'Use the same amount. It is thinner and will not whip.' },
      OAT_MILK,
    ],
  },
  {
    foods: ['coconut milk', 'coconut cream'],
    reason: 'Coconut milk has as much fat as pouring cream. The light kind keeps the taste.',
    orderingHint: 'Choose a clear soup or a stir-fry rather than a coconut sauce.',
    options: [
      {
        use: { 'light coconut milk': 0.6, 'vegetable stock': 0.4 },
        hint: 'Simmer in the stock and add the coconut milk at the end. A little cornstarch will thicken it.',
      },
      EVAPORATED_MILK,
      THICKENED_OAT_MILK,
    ],
  },
  {
    foods: ['condensed milk'],
    reason: 'Its sugar does the thickening, so the fat-free kind works in the same way.',
    options: [{ use: { 'fat-free condensed milk': 1 }, hint: 'Use the same amount. It may be sold as “light”.' }],
  },
  {
    foods: ['evaporated milk'],
    reason: 'The fat-free kind is just as thick.',
    options: [{ use: { 'fat-free evaporated milk': 1 }, hint: 'Use the same amount, and heat it gently.' }, OAT_MILK],
  },
  {
    foods: ['milk powder'],
    reason: 'Whole milk powder is a quarter fat. The skim kind has almost none.',
    options: [{ use: { 'fat-free milk powder': 1 }, hint: 'Use the same amount.' }],
  },
  {
    foods: ['milkshake', 'eggnog', 'chocolate milk'],
    reason: 'Banana makes a drink thick and sweet without cream.',
    orderingHint: 'Ask for a fruit smoothie made without ice cream.',
    options: [
      { use: { 'skim milk': 0.7, banana: 0.3 }, hint: 'Freeze the banana first, then blend.' },
      { use: { 'fruit smoothie': 1 }, hint: 'Blend frozen fruit with juice.' },
    ],
  },
  {
    foods: ['custard', 'pudding'],
    reason: 'It sets just as well when it is made with skim milk.',
    options: [
      { use: { [`low-fat ${PLAIN_FOOD}`]: 1 }, hint: 'Buy a low-fat one, or make it from powder with skim milk.' },
    ],
  },
  {
    foods: ['buttermilk'],
    options: [
      { use: { 'oat milk': 1 }, hint: 'Sour each cup with a tablespoon of vinegar and leave it for 5 minutes.' },
    ],
  },
  {
    foods: ['milk'],
    reason: 'Skim milk has the same protein and calcium, and almost no fat.',
    orderingHint: 'Ask for skim milk in drinks.',
    options: [
      { use: { 'skim milk': 1 }, hint: 'Use the same amount.' },
      OAT_MILK,
      { use: { 'rice milk': 1 }, hint: 'Use the same amount, unsweetened.' },
    ],
  },
  {
    foods: ['greek yogurt', 'coconut yogurt'],
    reason: 'Greek yogurt is thick because it is strained, so the fat-free kind is thick too.',
    options: [
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Swap it spoon for spoon.' },
      { use: { 'silken tofu': 1 }, hint: 'Blend it smooth with a squeeze of lemon.' },
    ],
  },
  {
    foods: ['yogurt', 'fromage frais'],
    reason: 'The fat-free kind has the same tang.',
    options: [
      { use: { [`fat-free ${PLAIN_FOOD}`]: 1 }, hint: 'Swap it spoon for spoon.' },
      { use: { 'silken tofu': 1 }, hint: 'Blend it smooth with a squeeze of lemon.' },
    ],
  },
];
