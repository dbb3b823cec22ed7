export type { Dish, DishIngredient } from './dish';
export { findDish, findDishByName, listDishes } from './findDish';
