export * from './applySwaps';
export * from './ideas/listMealIdeas';
export { MEAL_OCCASIONS, type MealOccasion } from './ideas/mealIdea';
export * from './planSwaps';
export { getAlternativeKind, selectFoodCategory } from './products/alternativeKind';
export * from './products/findAlternatives';
export { getMarket, getMaxAlternativeFat, hasLowerFatClaim } from './products/productTraits';
