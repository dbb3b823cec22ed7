export { createIngredientInput, MIN_FAT_GRAMS_BY_LEVEL } from './fatLevel';
export { listIngredientNames } from './lexiconIndex';
export { HIGH_FAT_PER_100G, LOW_FAT_PER_100G } from './fatContent';
export { matchIngredient, resolveIngredient } from './matchIngredient';
export { COMMON_TRIGGER_NAMES, getTriggerNames, matchesTrigger } from './triggerMatching';
export type { FoodGroup, ResolvedIngredient, TriggerClass } from './types';
