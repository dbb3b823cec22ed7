export * from './createMeal';
