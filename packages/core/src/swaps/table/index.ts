import type { SwapRule } from '../rule';
import { BAKERY_RULES, SNACK_RULES } from './bakeryAndSnacks';
import { CHEESE_RULES, EGG_RULES } from './cheeseAndEggs';
import { DAIRY_RULES } from './dairy';
import { DISH_RULES } from './dishes';
import { FAT_RULES } from './fats';
import { MEAT_RULES } from './meat';
import { METHOD_RULES } from './methods';
import { NUT_RULES, SWEET_RULES } from './nutsAndSweets';
import { PERSONAL_TRIGGER_RULES } from './personalTriggers';
import { SAUCE_RULES } from './sauces';
import { SEAFOOD_RULES } from './seafood';

/** The order matters: the first rule that matches an ingredient applies, so special cases come first. */
export const SWAP_RULES: readonly SwapRule[] = [
  ...METHOD_RULES,
  ...FAT_RULES,
  ...DAIRY_RULES,
  ...CHEESE_RULES,
  ...EGG_RULES,
  ...MEAT_RULES,
  ...SEAFOOD_RULES,
  ...SAUCE_RULES,
  ...BAKERY_RULES,
  ...SNACK_RULES,
  ...NUT_RULES,
  ...SWEET_RULES,
  ...DISH_RULES,
  ...PERSONAL_TRIGGER_RULES,
];
