import type { LexiconSection } from '../types';
import { ADDITIVES } from './additives';
import { BAKERY } from './bakery';
import { BRAND_NAMES } from './brandNames';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { FATS } from './fats';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { MEAT } from './meat';
import { NUTS_AND_SEEDS } from './nuts';
import { PREPARED_FOODS } from './preparedFoods';
import { SAUCES } from './sauces';
import { SEAFOOD } from './seafood';
import { SEASONINGS } from './seasonings';
import { SNACKS_AND_SWEETS } from './snacks';
import { VEGETABLES } from './vegetables';

export const LEXICON_SECTIONS: LexiconSection[] = [
  DAIRY,
  FATS,
  MEAT,
  SEAFOOD,
  VEGETABLES,
  FRUIT,
  NUTS_AND_SEEDS,
  GRAINS,
  BAKERY,
  SNACKS_AND_SWEETS,
  SAUCES,
  SEASONINGS,
  DRINKS,
  PREPARED_FOODS,
  BRAND_NAMES,
  ADDITIVES,
].flat();
