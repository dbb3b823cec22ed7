import type { DishDefinition } from '../dish';
import { AMERICAN_DISHES } from './american';
import { BREAKFAST_DISHES } from './breakfast';
import { BRITISH_DISHES } from './british';
import { CARIBBEAN_AND_AFRICAN_DISHES } from './caribbeanAndAfrican';
import { CHINESE_DISHES } from './chinese';
import { DESSERT_AND_SNACK_DISHES } from './dessertAndSnack';
import { DRINK_DISHES } from './drink';
import { EUROPEAN_DISHES } from './european';
import { FAST_FOOD_DISHES } from './fastFood';
import { ITALIAN_DISHES } from './italian';
import { JAPANESE_AND_KOREAN_DISHES } from './japaneseAndKorean';
import { LATIN_AMERICAN_DISHES } from './latinAmerican';
import { MIDDLE_EASTERN_AND_GREEK_DISHES } from './middleEasternAndGreek';
import { PACKAGED_DISHES } from './packaged';
import { SANDWICH_DISHES } from './sandwich';
import { SOUP_AND_SALAD_DISHES } from './soupAndSalad';
import { SOUTH_ASIAN_DISHES } from './southAsian';
import { SOUTHEAST_ASIAN_DISHES } from './southeastAsian';

export const DISH_DEFINITIONS: readonly DishDefinition[] = [
  ...AMERICAN_DISHES,
  ...BREAKFAST_DISHES,
  ...BRITISH_DISHES,
  ...CARIBBEAN_AND_AFRICAN_DISHES,
  ...CHINESE_DISHES,
  ...DESSERT_AND_SNACK_DISHES,
  ...DRINK_DISHES,
  ...EUROPEAN_DISHES,
  ...FAST_FOOD_DISHES,
  ...ITALIAN_DISHES,
  ...JAPANESE_AND_KOREAN_DISHES,
  ...LATIN_AMERICAN_DISHES,
  ...MIDDLE_EASTERN_AND_GREEK_DISHES,
  ...PACKAGED_DISHES,
  ...SANDWICH_DISHES,
  ...SOUP_AND_SALAD_DISHES,
  ...SOUTH_ASIAN_DISHES,
  ...SOUTHEAST_ASIAN_DISHES,
];
