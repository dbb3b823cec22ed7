import type { SwapOption, SwapRule } from '../rule';

const COATING_REASON = 'A fried coating holds a lot of oil.';
const GRILLED_CHICKEN: SwapOption = {
  use: { 'grilled chicken breast': 0.8 },
  hint: 'Season it well and grill it until just cooked through.',
};
const GRILLED_FISH: SwapOption = {
  use: { 'grilled white fish': 0.9 },
  hint: 'Grill or bake it with lemon until it flakes.',
};
const BOILED_RICE: SwapOption = { use: { 'boiled rice': 1 }, hint: 'Cook it in stock for more taste.' };

/** Whole dishes that are listed as one ingredient. */
export const DISH_RULES: readonly SwapRule[] = [
  {
    foods: ['french fries', 'hash browns', 'roast potatoes', 'oven chips', 'onion rings'],
    reason: 'The vegetable has almost no fat. It all comes from the oil.',
    orderingHint: 'Ask for a baked potato, rice or a side salad instead.',
    options: [
      {
        use: { 'baked potato': 1.2 },
        add: { 'cooking spray': 1.5 },
        hint: 'Cut it into wedges, spray them and bake at 220°C (425°F) for about 35 minutes.',
      },
      { use: { 'baked potato': 1.2 }, hint: 'Bake it whole, and eat it without butter.' },
      BOILED_RICE,
    ],
  },
  {
    foods: ['mashed potatoes', 'gratin', 'potato salad'],
    reason: 'Potato has almost no fat until butter, cream or mayonnaise goes in.',
    orderingHint: 'Ask for boiled or baked potatoes with no butter.',
    options: [
      {
        use: { 'boiled potatoes': 0.85, 'fat-free Greek yogurt': 0.15 },
        hint: 'Mash or toss them with the yogurt, salt and chives.',
      },
      { use: { 'boiled potatoes': 1 }, hint: 'Toss them with herbs and salt.' },
      BOILED_RICE,
    ],
  },
  {
    foods: ['nuggets', 'chicken tenders', 'schnitzel', 'chicken kiev', 'cordon bleu', 'kebab'],
    reason: 'Plain grilled chicken has a fraction of the fat.',
    orderingHint: 'Ask for grilled chicken instead.',
    options: [GRILLED_CHICKEN, GRILLED_FISH],
  },
  {
    foods: ['fish fingers', 'fishcake', 'crab cake', 'calamari', 'scampi', 'tempura'],
    reason: COATING_REASON,
    orderingHint: 'Ask for grilled or steamed seafood instead.',
    options: [GRILLED_FISH, GRILLED_CHICKEN],
  },
  {
    foods: ['falafel'],
    reason: 'Falafel is deep-fried. The chickpeas themselves are low in fat.',
    options: [
      {
        method: 'Baked falafel',
        use: { chickpeas: 1 },
        add: { 'cooking spray': 2 },
        hint: 'Shape flat patties, spray them and bake at 200°C (400°F) for about 25 minutes.',
      },
      GRILLED_CHICKEN,
    ],
  },
  {
    foods: ['spring roll', 'prawn toast'],
    reason: COATING_REASON,
    orderingHint: 'Ask for fresh summer rolls or a clear soup.',
    options: [
      {
        method: 'Fresh summer rolls',
        use: { 'rice paper': 0.2, vegetables: 0.8 },
        hint: 'Soften rice paper in warm water and roll it around raw vegetables and herbs.',
      },
    ],
  },
  {
    foods: ['fried rice', 'pilaf'],
    reason: 'Rice has almost no fat until it is cooked in oil.',
    orderingHint: 'Ask for plain boiled or steamed rice.',
    options: [BOILED_RICE],
  },
  {
    foods: ['burger'],
    reason: 'The patty, the cheese and the sauce are all rich in fat.',
    orderingHint: 'Choose a grilled chicken sandwich with no mayonnaise or cheese.',
    options: [
      {
        use: { 'grilled chicken breast': 0.5, 'bread roll': 0.3 },
        hint: 'Add lettuce, tomato, pickles and mustard or ketchup.',
      },
    ],
  },
  {
    foods: ['coleslaw'],
    reason: 'The fat in coleslaw is all in its mayonnaise.',
    orderingHint: 'Ask for a side salad with no dressing.',
    options: [
      {
        use: { 'shredded cabbage': 0.75, 'fat-free Greek yogurt': 0.25 },
        hint: 'Season the yogurt with vinegar, mustard and a pinch of sugar.',
      },
      { use: { cucumber: 1 }, hint: 'Slice it thinly and dress it with vinegar and a pinch of sugar.' },
    ],
  },
  {
    foods: ['tuna salad'],
    reason: 'The fat here is nearly all mayonnaise.',
    options: [
      {
        use: { 'tuna in water': 0.7, 'fat-free Greek yogurt': 0.3 },
        hint: 'Season it with a little mustard and lemon.',
      },
    ],
  },
  {
    foods: ['egg salad'],
    reason: 'The fat here is in the mayonnaise and the yolks.',
    options: [
      {
        method: 'Egg salad made with yogurt',
        use: { 'boiled egg': 0.35, 'egg whites': 0.35, 'fat-free Greek yogurt': 0.3 },
        hint: 'Keep all of the whites and half of the yolks, and season with mustard.',
      },
    ],
  },
  {
    foods: ['chicken salad'],
    reason: 'The fat here is nearly all mayonnaise.',
    options: [
      {
        use: { 'cooked chicken breast': 0.7, 'fat-free Greek yogurt': 0.3 },
        hint: 'Season it with a little mustard and lemon.',
      },
    ],
  },
  {
    foods: ['cream soup'],
    roles: ['alone'],
    reason: 'Soups based on broth have a fraction of the fat.',
    orderingHint: 'Ask which soups are made without cream.',
    options: [{ use: { 'vegetable soup': 1 }, hint: 'Blend in a cooked potato to make it creamy.' }],
  },
  {
    foods: ['cream soup'],
    reason: 'The low-fat kind thickens a dish in the same way.',
    options: [{ use: { 'low-fat cream soup': 1 }, hint: 'Use the same amount, in the same variety.' }],
  },
  {
    foods: ['alfredo', 'carbonara', 'macaroni cheese'],
    reason: 'The pasta has almost no fat. It is all in the sauce.',
    orderingHint: 'Choose a tomato-based sauce instead.',
    options: [{ use: { pasta: 0.65, 'tomato sauce': 0.35 }, hint: 'Finish it with basil in place of cheese.' }],
  },
  {
    foods: ['filled pasta'],
    reason: 'The fat is in the cheese or meat filling.',
    options: [
      {
        keep: 'half',
        use: { pasta: 0.5 },
        hint: 'Make up the rest with a plain shape that cooks in about the same time.',
      },
      { use: { pasta: 1 }, hint: 'Shells hold a sauce well.' },
    ],
  },
  {
    groups: ['dish'],
    excludedRoles: ['sweet'],
    reason: 'The fat is cooked into this dish, so the amount is what you can change.',
    orderingHint: 'Share it or order a small one, with a plain side.',
    options: [
      {
        keep: 'half',
        use: { 'steamed vegetables': 0.5 },
        hint: 'Fill the rest of the plate with vegetables, or with salad and no dressing.',
      },
      { keep: 'half', hint: 'Keep the other half for another meal.' },
    ],
  },
];
