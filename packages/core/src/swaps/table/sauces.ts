import type { SwapOption, SwapRule } from '../rule';

const SIDE_ORDER = 'Ask for it on the side, or for none.';
const BALSAMIC: SwapOption = {
  use: { 'balsamic vinegar': 0.5 },
  hint: 'Shake it with a little mustard and honey so that it clings.',
};
const SALSA: SwapOption = { use: { 'tomato salsa': 1 }, hint: 'A fresh, chunky one is best.' };
const HERB_YOGURT: SwapOption = {
  use: { 'fat-free Greek yogurt': 1 },
  hint: 'Season it with salt, herbs and a squeeze of lemon.',
};
const TOMATO_SAUCE: SwapOption = {
  use: { 'crushed tomatoes': 1 },
  hint: 'Simmer them for 10 minutes with the same seasoning.',
};

export const SAUCE_RULES: readonly SwapRule[] = [
  {
    foods: ['tartar sauce', 'burger sauce', 'aioli', 'garlic sauce'],
    reason: 'This sauce is mostly oil. Yogurt carries the same seasoning.',
    orderingHint: SIDE_ORDER,
    options: [
      {
        use: { 'fat-free Greek yogurt': 1 },
        hint: 'Stir in a little mustard and whatever seasons the original, such as pickles or herbs.',
      },
      SALSA,
    ],
  },
  {
    foods: ['mayonnaise'],
    reason: 'Mayonnaise is mostly oil. Yogurt with a little of the light kind tastes much the same.',
    orderingHint: 'Ask for no mayonnaise, or for mustard instead.',
    options: [
      {
        use: { 'fat-free Greek yogurt': 0.75, 'light mayonnaise': 0.25 },
        hint: 'Mix three spoons of yogurt with one of light mayonnaise and a pinch of salt.',
      },
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Season it with a little mustard and salt.' },
      { use: { 'silken tofu': 1 }, hint: 'Blend it smooth with a little mustard, vinegar and salt.' },
    ],
  },
  {
    foods: ['ranch dressing', 'caesar dressing', 'blue cheese dressing', 'thousand island dressing'],
    reason: 'Creamy dressings are based on oil. Yogurt carries the same seasoning.',
    orderingHint: 'Ask for the dressing on the side, or for lemon or vinegar.',
    options: [
      {
        use: { 'fat-free Greek yogurt': 1 },
        hint: 'Thin it with lemon juice or water, and season it with mustard, herbs and salt.',
      },
      BALSAMIC,
    ],
  },
  {
    foods: ['salad dressing'],
    reason: 'The oil in a dressing often has more fat than the rest of the plate.',
    orderingHint: 'Ask for the dressing on the side, or for lemon or vinegar.',
    options: [
      { use: { 'fat-free vinaigrette': 1 }, hint: 'Buy one, or shake vinegar with orange juice, mustard and honey.' },
      BALSAMIC,
    ],
  },
  {
    foods: ['pesto', 'chimichurri', 'tapenade'],
    reason: 'This sauce is largely oil, and strong enough to be stretched.',
    orderingHint: SIDE_ORDER,
    options: [
      {
        keep: 'quarter',
        use: { 'fresh herbs': 0.25 },
        hint: 'Pour off the oil on top, then stretch it with chopped herbs and a little water.',
      },
      TOMATO_SAUCE,
    ],
  },
  {
    foods: ['hollandaise'],
    reason: 'This sauce is made of butter and egg yolks.',
    orderingHint: SIDE_ORDER,
    options: [
      { use: { 'fat-free Greek yogurt': 1 }, hint: 'Warm it very gently with a little mustard and lemon.' },
      { hint: 'Use a squeeze of lemon and some chives instead.' },
    ],
  },
  {
    foods: ['cream sauce', 'cheese sauce', 'white sauce'],
    reason: 'Thickened milk makes a smooth white sauce without butter or cream.',
    orderingHint: 'Choose a tomato-based sauce instead.',
    options: [
      {
        use: { 'skim milk': 0.95, cornstarch: 0.05 },
        hint: 'Whisk 4 teaspoons of cornstarch into each cup of cold milk, simmer, and season with mustard and salt.',
      },
      TOMATO_SAUCE,
    ],
  },
  {
    foods: ['gravy', 'roux'],
    reason: 'Gravy is usually made with the fat from the pan.',
    orderingHint: SIDE_ORDER,
    options: [
      {
        use: { stock: 1, cornstarch: 0.04 },
        hint: 'Boil down a well-seasoned stock, then thicken it with cornstarch mixed with cold water.',
      },
    ],
  },
  {
    foods: ['curry sauce'],
    reason: 'Ready-made curry sauces are rich in oil, cream or coconut.',
    orderingHint: SIDE_ORDER,
    options: [{ use: { 'crushed tomatoes': 1 }, hint: 'Simmer them with ginger, cumin and turmeric until thick.' }],
  },
  {
    foods: ['peanut sauce'],
    reason: 'Powdered peanuts have had most of their oil pressed out.',
    orderingHint: SIDE_ORDER,
    options: [
      {
        use: { 'peanut flour': 0.25 },
        hint: 'Also sold as powdered peanut butter. Whisk it with water, soy sauce and lime.',
      },
      { use: { 'teriyaki sauce': 0.5 }, hint: 'It is saltier, so use half as much.' },
    ],
  },
  {
    foods: ['hummus'],
    reason: 'The fat in hummus comes from oil and tahini, not from the chickpeas.',
    options: [
      { use: { 'mashed chickpeas': 1 }, hint: 'Blend them with lemon, cumin and some liquid from the can.' },
      HERB_YOGURT,
    ],
  },
  {
    foods: ['guacamole'],
    reason: 'Avocado is one of the few fruits that are rich in fat.',
    orderingHint: 'Ask for salsa instead.',
    options: [SALSA, HERB_YOGURT],
  },
  {
    foods: ['dip', 'tzatziki', 'baba ganoush'],
    reason: 'Most dips are based on oil, mayonnaise or cream.',
    orderingHint: SIDE_ORDER,
    options: [HERB_YOGURT, SALSA],
  },
];
