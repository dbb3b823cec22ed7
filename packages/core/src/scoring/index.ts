export { assessFood, assessMeal, assessProduct } from './assessFood';
export type * from './assessment';
export * from './createFood';
export * from './scoreRules';
export * from './text/evidenceSources';
export { GENERAL_REASONS } from './text/generalReasons';
