export const DEFAULT_MEAL_TITLE = 'Meal';
export const DEFAULT_PRODUCT_TITLE = 'Packaged food';
