export * from './createMeal';
export * from './editIngredient';
