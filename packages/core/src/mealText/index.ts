export { assessRecipe } from './assessRecipe';
export * from './parseMealText';
export { MAX_SERVING_COUNT } from './recipe/servings';
export { replaceMisspelling, type SpellingCorrection } from './spelling';
export * from './suggestFoods';
