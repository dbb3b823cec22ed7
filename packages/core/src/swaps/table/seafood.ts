import type { SwapRule } from '../rule';
import { CHICKEN, MUSHROOMS, WHITE_FISH } from './leanProteins';

export const SEAFOOD_RULES: readonly SwapRule[] = [
  {
    foods: ['anchovy', 'roe'],
    reason: 'It is here for its salty taste, so a little is enough.',
    options: [
      { keep: 'half', hint: 'Drain it and pat it dry first.' },
      { use: { capers: 1 }, hint: 'Chop them finely for the same salty depth.' },
    ],
  },
  {
    foods: ['tuna', 'sardine'],
    reason: 'Tuna in water has almost no fat. Oily fish and fish in oil have several times as much.',
    options: [{ use: { 'tuna in water': 1 }, hint: 'Drain it and moisten it with a squeeze of lemon.' }, CHICKEN],
  },
  {
    foods: ['smoked salmon'],
    reason: 'Salmon is an oily fish, and the gallbladder responds to any kind of fat.',
    options: [
      { keep: 'half', hint: 'Cut it into ribbons so that it goes further.' },
      { use: { 'sliced turkey breast': 1 }, hint: 'Choose a smoked one for a similar taste.' },
    ],
  },
  {
    foods: ['oily fish'],
    roles: ['rawFish'],
    reason: 'Salmon and eel are oily fish, and the gallbladder responds to any kind of fat.',
    orderingHint: 'Choose lean tuna, shrimp or white fish.',
    options: [
      { use: { 'fresh tuna': 1 }, hint: 'Choose the lean red cut, sold for eating raw.' },
      { use: { 'cooked shrimp': 1 }, hint: 'Split them lengthwise so that they lie flat.' },
    ],
  },
  {
    foods: ['oily fish', 'catfish'],
    reason: 'The fat in oily fish is a healthy kind, but the gallbladder squeezes for it all the same.',
    orderingHint: 'Choose grilled or steamed white fish.',
    options: [WHITE_FISH, { keep: 'smallPiece', hint: 'Leave the skin and the grey layer under it.' }, CHICKEN],
  },
  {
    foods: ['shellfish', 'surimi'],
    options: [
      { use: { cod: 1 }, hint: 'Cut any firm white fish into chunks, and cook it gently until it flakes.' },
      {
        use: { 'turkey breast': 1 },
        hint: 'Cut it into small pieces and give it a few minutes longer, until cooked through.',
      },
      MUSHROOMS,
    ],
  },
  {
    groups: ['fish'],
    options: [
      WHITE_FISH,
      { use: { 'turkey breast': 1 }, hint: 'Slice it thinly and cook it right through.' },
      CHICKEN,
      MUSHROOMS,
    ],
  },
];
