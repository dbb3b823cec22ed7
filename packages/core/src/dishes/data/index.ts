import type { DishDefinition } from '../dish';
import { ITALIAN_DISHES } from './italian';

export const DISH_DEFINITIONS: readonly DishDefinition[] = [...ITALIAN_DISHES];
