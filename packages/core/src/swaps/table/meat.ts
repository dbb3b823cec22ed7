import { PLAIN_FOOD, type SwapRule } from '../rule';
import { BREAST, CHICKEN, GROUND_TURKEY, LENTILS, MUSHROOMS, STEWED_CHICKEN, WHITE_FISH } from './leanProteins';

const LEAN_ORDER = 'Ask for the same dish with chicken breast, shrimp or vegetables.';
const LEAN_STEAK_RULE: SwapRule = {
  reason: 'The fat in beef depends on the cut, and trimmed sirloin is among the leanest.',
  orderingHint: 'Choose a small, lean cut with no butter, or chicken breast.',
  options: [
    {
      use: { 'lean sirloin': 0.75 },
      hint: 'Cut off the white fat, cook it quickly and slice it thinly across the grain.',
    },
    CHICKEN,
    MUSHROOMS,
  ],
};

export const MEAT_RULES: readonly SwapRule[] = [
  {
    foods: ['ground beef', 'beef patty', 'ground meat'],
    reason: 'Ordinary ground meat is 15 to 25% fat. The leanest kind has about 5%.',
    orderingHint: 'Choose grilled chicken or beans in place of ground meat.',
    options: [
      {
        use: { 'extra-lean ground beef': 0.7, 'chopped mushrooms': 0.3 },
        hint: 'Look for 5% fat (95% lean). Finely chopped mushrooms make up the weight and keep it juicy.',
      },
      GROUND_TURKEY,
      LENTILS,
    ],
  },
  {
    foods: ['ground pork', 'ground lamb', 'ground turkey', 'ground chicken', 'meatball', 'meatloaf', 'haggis'],
    reason: 'Ground meat usually includes fat or skin. Ground breast meat has very little.',
    options: [GROUND_TURKEY, LENTILS],
  },
  {
    foods: ['bacon', 'salt pork'],
    reason: 'Lean smoked ham is as salty and smoky as bacon, with a fraction of the fat.',
    orderingHint: 'Ask for lean ham in place of bacon, or for none.',
    options: [
      { use: { 'lean smoked ham': 1 }, hint: 'Brown it in a dry non-stick pan until the edges crisp.' },
      { use: { 'smoked turkey breast': 1 }, hint: 'Brown it quickly in a dry non-stick pan.' },
      MUSHROOMS,
    ],
  },
  {
    foods: ['pepperoni', 'salami', 'bologna', 'luncheon meat', 'prosciutto', 'pâté', 'foie gras'],
    reason: 'Cured meats are made with a lot of fat. Plain cooked slices are not.',
    orderingHint: 'Ask for ham, chicken or vegetables instead.',
    options: [
      { use: { 'lean ham': 1 }, hint: 'Slice it thinly and trim off any white edge.' },
      { use: { 'sliced turkey breast': 1 }, hint: 'Slice it thinly and season it with smoked paprika.' },
      { use: { 'roasted bell pepper': 1 }, hint: 'Buy them in brine, not in oil.' },
    ],
  },
  {
    foods: ['frankfurter'],
    reason: 'Ordinary hot dogs are about a quarter fat.',
    orderingHint: 'Choose a grilled chicken sandwich instead.',
    options: [
      { use: { 'turkey sausage': 1 }, hint: 'Look for 9 g of fat or less per 100 g, and grill or simmer it.' },
      CHICKEN,
    ],
  },
  {
    foods: ['chorizo'],
    reason: 'Chorizo is over a third fat. Its taste comes from smoked paprika.',
    options: [
      {
        use: { 'extra-lean ground turkey': 1 },
        add: { 'smoked paprika': 1 },
        hint: 'Brown it with the paprika, salt and a splash of vinegar.',
      },
      MUSHROOMS,
    ],
  },
  {
    foods: ['sausage', 'black pudding', 'chicken sausage', 'turkey sausage'],
    reason: 'Sausages are made with added fat, often a quarter of their weight.',
    orderingHint: 'Ask for grilled chicken, lean ham or beans instead.',
    options: [
      {
        use: { 'turkey sausage': 0.8 },
        hint: 'Look for 9 g of fat or less per 100 g. Cook it without oil and pour off any fat.',
      },
      {
        use: { 'extra-lean ground turkey': 1 },
        hint: 'Season it with sage, fennel seed and salt, then shape or crumble it.',
      },
      MUSHROOMS,
    ],
  },
  {
    foods: [
      'ham',
      'ham hock',
      'corned beef',
      'pastrami',
      'turkey ham',
      'turkey bacon',
      'canadian bacon',
      'processed meat',
    ],
    reason: 'Smoked turkey breast is as savoury, and one of the leanest meats there is.',
    options: [
      { use: { 'smoked turkey breast': 1 }, hint: 'It is already cooked, so it only needs warming.' },
      CHICKEN,
      MUSHROOMS,
    ],
  },
  {
    foods: ['pork rinds', 'chicken skin', 'bone marrow'],
    excludedRoles: ['alone'],
    reason: 'This is the fattiest part of the animal.',
    orderingHint: 'Leave it on the plate.',
    options: [{ hint: 'Leave it off, and season the rest of the dish a little more.' }],
  },
  {
    foods: ['pork rinds'],
    reason: 'Pork rinds are fried skin.',
    options: [{ use: { pretzels: 1 }, hint: 'They are as salty and crunchy, and baked.' }],
  },
  {
    foods: ['pork tenderloin', 'chicken breast', 'turkey breast', 'venison', 'goat', 'rabbit'],
    reason: 'The meat itself is lean. The fat is in the skin, or in what it is cooked with.',
    options: [
      {
        use: { [`plain ${PLAIN_FOOD}`]: 1 },
        hint: 'Take off any skin, season the meat itself and cook it without fat.',
      },
      {
        keep: 'piece',
        reason: 'This meat is lean, but a large piece still adds up.',
        hint: 'Slice it thinly, and fill the plate with vegetables, rice or potatoes.',
      },
      CHICKEN,
      { use: { 'turkey breast': 1 }, hint: 'Cook it in the same way, until just cooked through.' },
      WHITE_FISH,
    ],
  },
  {
    foods: ['poultry'],
    roles: ['precooked'],
    reason: 'Skinless breast has much less fat than dark meat or skin.',
    options: [
      { use: { [BREAST]: 1 }, hint: 'Poach it for about 15 minutes, until cooked through, then shred or slice it.' },
      { use: { 'white beans': 1 }, hint: 'Drain a can and warm them through.' },
    ],
  },
  {
    foods: ['pork'],
    reason: 'Tenderloin is the one cut of pork that is as lean as chicken breast.',
    orderingHint: LEAN_ORDER,
    options: [
      {
        use: { 'pork tenderloin': 1 },
        hint: 'Keep the seasoning, but shorten the cooking: about 25 minutes whole, or 5 in slices.',
      },
      CHICKEN,
      MUSHROOMS,
    ],
  },
  { ...LEAN_STEAK_RULE, foods: ['steak'], excludedRoles: ['stew', 'pastry'] },
  { ...LEAN_STEAK_RULE, foods: ['beef'], roles: ['grill', 'stirFry'], excludedRoles: ['stew'] },
  {
    foods: ['beef chuck', 'brisket', 'short ribs', 'oxtail', 'stewing beef'],
    reason: 'Braising cuts are marbled with fat that melts into the sauce.',
    orderingHint: LEAN_ORDER,
    options: [
      {
        use: { 'lean beef round': 0.8 },
        hint: 'Also sold as topside or silverside. Trim it, cook it covered on a low heat and skim the sauce.',
      },
      STEWED_CHICKEN,
      MUSHROOMS,
    ],
  },
  {
    foods: ['beef', 'veal', 'bison'],
    roles: ['stew', 'curry', 'soup', 'roast', 'pastry'],
    reason: 'Round is the leanest cut of beef.',
    orderingHint: LEAN_ORDER,
    options: [
      {
        use: { 'lean beef round': 0.8 },
        hint: 'Also sold as topside or silverside. Trim it, cook it gently and skim any sauce.',
      },
      STEWED_CHICKEN,
      MUSHROOMS,
    ],
  },
  { ...LEAN_STEAK_RULE, foods: ['beef', 'veal', 'bison'] },
  {
    foods: ['doner meat'],
    reason: 'Doner meat is ground with fat. Skewered chicken is plain meat.',
    orderingHint: 'Ask for a chicken shish instead.',
    options: [
      { use: { 'grilled chicken breast': 1 }, hint: 'Marinate it in lemon and spices, and grill it on skewers.' },
      WHITE_FISH,
    ],
  },
  {
    foods: ['lamb'],
    roles: ['curry', 'stew', 'soup'],
    reason: 'Lamb is one of the fattiest meats, and its fat melts into the sauce.',
    orderingHint: LEAN_ORDER,
    options: [STEWED_CHICKEN, { use: { chickpeas: 1 }, hint: 'Drain a can and add them for the last 15 minutes.' }],
  },
  {
    foods: ['lamb'],
    reason: 'Lamb is one of the fattiest meats. Trimmed leg is its leanest cut.',
    orderingHint: LEAN_ORDER,
    options: [
      {
        use: { 'lean leg of lamb': 0.7 },
        hint: 'Cut off all the white fat, and cook it on a rack so that the rest drips away.',
      },
      CHICKEN,
    ],
  },
  {
    foods: ['chicken wing'],
    reason: 'Wings are mostly skin, which is where a chicken’s fat is.',
    orderingHint: 'Choose grilled chicken breast or skewers instead.',
    options: [
      {
        use: { [BREAST]: 1 },
        hint: 'Cut it into strips, season it as you would the wings and bake for about 15 minutes.',
      },
      WHITE_FISH,
    ],
  },
  {
    foods: ['rotisserie chicken', 'whole chicken'],
    reason: 'Most of a chicken’s fat is in its skin and dark meat.',
    orderingHint: 'Ask for breast meat, and leave the skin.',
    options: [
      { use: { [BREAST]: 1 }, hint: 'Take your share from the breast, without the skin or the pan juices.' },
      WHITE_FISH,
    ],
  },
  {
    foods: ['duck', 'goose'],
    reason: 'Duck and goose have a thick layer of fat under the skin.',
    orderingHint: LEAN_ORDER,
    options: [
      { use: { 'turkey breast': 1 }, hint: 'Keep the seasoning and the sauce, and cook it only until it is done.' },
      WHITE_FISH,
    ],
  },
  {
    foods: ['turkey'],
    reason: 'Most of a turkey’s fat is in its skin and dark meat.',
    orderingHint: 'Ask for breast meat, and leave the skin.',
    options: [
      { use: { 'skinless turkey breast': 1 }, hint: 'Take your share from the breast, without the skin.' },
      CHICKEN,
      WHITE_FISH,
    ],
  },
  {
    groups: ['poultry', 'meat'],
    roles: ['curry', 'stew', 'soup'],
    reason: 'Skinless breast has much less fat than dark meat or skin.',
    options: [
      STEWED_CHICKEN,
      WHITE_FISH,
      { use: { chickpeas: 1 }, hint: 'Drain a can and add them for the last 15 minutes.' },
    ],
  },
  {
    groups: ['poultry', 'meat'],
    reason: 'Skinless breast has much less fat than dark meat or skin.',
    orderingHint: 'Ask for breast meat, and leave any skin.',
    options: [CHICKEN, WHITE_FISH, MUSHROOMS],
  },
];
