export type { Dish, DishIngredient } from './dish';
export { findDish, listDishes } from './findDish';
