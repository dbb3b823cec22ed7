import type { SwapOption } from '../rule';

export const BREAST = 'skinless chicken breast';
export const CHICKEN: SwapOption = {
  use: { [BREAST]: 1 },
  hint: 'It cooks quickly, so take it off the heat as soon as it is cooked through.',
};
export const STEWED_CHICKEN: SwapOption = {
  use: { [BREAST]: 1 },
  hint: 'Add it for the last 20 minutes only, so that it cooks through without drying.',
};
export const GROUND_TURKEY: SwapOption = {
  use: { 'extra-lean ground turkey': 1 },
  hint: 'Look for breast meat. Season it well, and mix in grated zucchini or chopped mushrooms to keep it moist.',
};
export const LENTILS: SwapOption = {
  use: { 'cooked lentils': 1 },
  hint: 'Use green or brown ones. Mash half of them if the mixture has to hold a shape.',
};
export const MUSHROOMS: SwapOption = {
  use: { mushrooms: 1 },
  hint: 'Brown them well in a dry pan, with smoked paprika and salt.',
};
export const WHITE_FISH: SwapOption = {
  use: { cod: 1 },
  hint: 'Any firm white fish works. It cooks faster, so stop as soon as it flakes.',
};
