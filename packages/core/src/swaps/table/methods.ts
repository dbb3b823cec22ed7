import { PLAIN_FOOD, type SwapOption, type SwapRule } from '../rule';

const FRYING_REASON = 'Food soaks up oil as it fries. Dry heat browns it with a fraction of the fat.';
const DRY_BAKING: SwapOption = {
  method: 'Baked without oil',
  hint: 'Bake on baking paper at 200°C (400°F) until cooked through. Use dry crumbs in place of any batter.',
};
const FRYING_MODIFIERS = ['fried', 'battered', 'crispy', 'pan-fried'];

/** Changes of cooking method. */
export const METHOD_RULES: readonly SwapRule[] = [
  {
    foods: ['frying oil'],
    roles: ['fishAndChips'],
    reason: FRYING_REASON,
    orderingHint: 'Ask for it grilled, with boiled potatoes or peas in place of the chips.',
    options: [
      {
        method: 'Oven-baked, with oil spray',
        add: { 'cooking spray': 5 },
        hint: 'Coat in breadcrumbs rather than batter. Parboil the potatoes, spray everything and bake at 220°C (425°F) until crisp and cooked through.',
      },
      DRY_BAKING,
    ],
  },
  {
    foods: ['frying oil'],
    roles: ['sweet'],
    reason: FRYING_REASON,
    orderingHint: 'Choose sorbet, meringue or fruit instead.',
    options: [
      {
        method: 'Baked, with oil spray',
        add: { 'cooking spray': 2 },
        hint: 'Shape, pipe or spoon it onto a lined tray or into a muffin pan, spray, and bake at 200°C (400°F) until golden.',
      },
      DRY_BAKING,
    ],
  },
  {
    foods: ['frying oil'],
    roles: ['dough', 'yeastDough', 'pastry'],
    reason: FRYING_REASON,
    orderingHint: 'Look for a steamed, baked or grilled dish instead.',
    options: [
      {
        method: 'Baked or air-fried',
        add: { 'cooking spray': 3 },
        hint: 'Spray both sides and cook at 200°C (400°F), turning once, until golden and cooked through.',
      },
      DRY_BAKING,
    ],
  },
  {
    foods: ['frying oil'],
    roles: ['coated'],
    reason: FRYING_REASON,
    orderingHint: 'Choose something grilled or steamed, with no batter or crumb.',
    options: [
      {
        method: 'Baked or air-fried',
        add: { 'cooking spray': 3 },
        hint: 'Keep the coating dry, as wet batter runs off. Spray it and cook on a rack at 220°C (425°F) until cooked through.',
      },
      {
        method: 'Baked without oil',
        hint: 'Toast the coating in a dry pan first, then bake on a rack until cooked through.',
      },
    ],
  },
  {
    foods: ['frying oil'],
    roles: ['potato'],
    reason: FRYING_REASON,
    orderingHint: 'Ask for a baked potato, boiled potatoes or rice instead.',
    options: [
      {
        method: 'Baked or air-fried',
        add: { 'cooking spray': 3 },
        hint: 'Dry the potatoes well, spray them and cook in one layer at 220°C (425°F), turning once.',
      },
      { method: 'Baked without oil', hint: 'Parboil, shake to roughen the edges and bake on baking paper.' },
    ],
  },
  {
    foods: ['frying oil'],
    excludedRoles: ['heavy'],
    reason: 'A non-stick pan browns food with almost no oil.',
    orderingHint: 'Ask for it grilled rather than fried.',
    options: [
      {
        method: 'A non-stick pan and oil spray',
        add: { 'cooking spray': 1 },
        hint: 'Use a medium heat, and a lid to help it cook through.',
      },
      {
        method: 'A dry non-stick pan',
        hint: 'Use a medium heat, with a splash of water and a lid to help it cook through.',
      },
    ],
  },
  {
    foods: ['frying oil'],
    reason: FRYING_REASON,
    orderingHint: 'Choose something grilled, baked or steamed instead.',
    options: [
      {
        method: 'Grilled, baked or air-fried',
        add: { 'cooking spray': 2 },
        hint: 'Spray lightly and cook in one layer at 200°C (400°F), turning once, until cooked through.',
      },
      DRY_BAKING,
    ],
  },
  {
    groups: ['egg'],
    modifiers: FRYING_MODIFIERS,
    reason: 'A poached egg has the same soft yolk without the fat from the pan.',
    orderingHint: 'Ask for your eggs poached or boiled.',
    options: [{ use: { 'poached egg': 1 }, hint: 'Slip it into barely simmering water for 3 to 4 minutes.' }],
  },
  {
    groups: ['meat', 'poultry', 'fish'],
    modifiers: FRYING_MODIFIERS,
    reason: FRYING_REASON,
    orderingHint: 'Ask for it grilled, with no batter or butter.',
    options: [
      {
        use: { [`grilled ${PLAIN_FOOD}`]: 0.85 },
        hint: 'Season it well and grill or bake it on a rack, with no coating.',
      },
    ],
  },
  {
    groups: ['vegetable', 'legume', 'fruit'],
    modifiers: FRYING_MODIFIERS,
    reason: FRYING_REASON,
    orderingHint: 'Ask for it steamed, baked or grilled.',
    options: [
      {
        use: { [`baked ${PLAIN_FOOD}`]: 1 },
        hint: 'Spread it out on baking paper and bake or air-fry at 200°C (400°F) until the edges brown.',
      },
    ],
  },
  {
    groups: ['grain', 'dish'],
    modifiers: FRYING_MODIFIERS,
    reason: 'Steaming adds no fat, while frying leaves oil in every bite.',
    orderingHint: 'Ask for it steamed or boiled.',
    options: [{ use: { [`steamed ${PLAIN_FOOD}`]: 1 }, hint: 'Steam or boil it, and season it once it is cooked.' }],
  },
  {
    foods: ['bread'],
    modifiers: [...FRYING_MODIFIERS, 'buttered', 'cheesy'],
    reason: 'Bread has little fat until something rich goes on it.',
    orderingHint: 'Ask for it dry, with any spread on the side.',
    options: [
      { use: { [`plain ${PLAIN_FOOD}`]: 0.9 }, hint: 'Warm or toast it dry. Jam, honey or sliced tomato add no fat.' },
    ],
  },
  {
    groups: ['vegetable', 'legume', 'grain', 'fish', 'poultry', 'meat', 'egg'],
    modifiers: ['buttered', 'creamy', 'cheesy', 'stuffed'],
    reason: 'Much of the fat here is in the topping or sauce, not in the food itself.',
    orderingHint: 'Ask for it plain, with any sauce on the side.',
    options: [{ use: { [`plain ${PLAIN_FOOD}`]: 0.9 }, hint: 'Cook it plain and finish it with fresh herbs.' }],
  },
];
