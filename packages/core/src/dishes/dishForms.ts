import type { GramsByIngredient } from './dish';

/** A kind of dish that takes any filling: "X sandwich", "X curry". */
export type DishForm = {
  /** Comma-separated words for the form. */
  names: string;
  base: GramsByIngredient;
  /** What a restaurant or shop adds to `base`. */
  restaurantGrams?: GramsByIngredient;
  /** Upper limit on the grams of each filling. */
  maxFillingGrams: number;
  /** True if "with" introduces a filling ("sandwich with ham"), not a side ("curry with rice"). */
  isFilledByWith?: boolean;
  /** Items in one portion. */
  pieceCount?: number;
};

export const DISH_FORMS: readonly DishForm[] = [
  {
    names: 'sandwich, sarnie, butty, sando',
    base: { bread: 72, butter: 5 },
    restaurantGrams: { mayonnaise: 12 },
    maxFillingGrams: 75,
    isFilledByWith: true,
  },
  {
    names: 'toastie, toasted sandwich, panini, melt',
    base: { bread: 80, cheddar: 35, butter: 9 },
    maxFillingGrams: 60,
    isFilledByWith: true,
  },
  {
    names: 'sub, hoagie, sub sandwich, submarine sandwich, torta',
    base: { 'bread roll': 85, mayonnaise: 10, lettuce: 20 },
    maxFillingGrams: 85,
    isFilledByWith: true,
  },
  { names: 'baguette', base: { baguette: 120, butter: 8 }, maxFillingGrams: 85 },
  {
    names: 'wrap',
    base: { 'flour tortilla': 65, mayonnaise: 10, lettuce: 20 },
    maxFillingGrams: 90,
    isFilledByWith: true,
  },
  {
    names: 'taco',
    base: { 'corn tortilla': 52, salsa: 25, cheddar: 15, 'vegetable oil': 5 },
    maxFillingGrams: 85,
    pieceCount: 2,
  },
  {
    names: 'burrito',
    base: { 'flour tortilla': 100, rice: 85, 'pinto beans': 65, cheddar: 28, salsa: 32, 'vegetable oil': 4 },
    maxFillingGrams: 100,
  },
  { names: 'salad', base: { lettuce: 70, tomato: 40, cucumber: 35, vinaigrette: 20 }, maxFillingGrams: 110 },
  { names: 'soup', base: { 'vegetable broth': 220, onion: 20, butter: 4 }, maxFillingGrams: 90 },
  {
    names: 'stew, casserole',
    base: { 'vegetable broth': 110, potato: 80, carrot: 50, onion: 30, 'vegetable oil': 5 },
    maxFillingGrams: 130,
  },
  { names: 'curry, masala', base: { onion: 70, tomato: 85, 'vegetable oil': 17, spices: 5 }, maxFillingGrams: 150 },
  { names: 'stir-fry', base: { 'mixed vegetables': 160, 'vegetable oil': 11, 'soy sauce': 18 }, maxFillingGrams: 130 },
  {
    names: 'pasta, spaghetti, linguine, penne, tagliatelle, rigatoni, fettuccine, pappardelle',
    base: { pasta: 220, 'olive oil': 10, parmesan: 8 },
    maxFillingGrams: 100,
  },
  { names: 'noodles', base: { noodles: 220, 'vegetable oil': 11, 'soy sauce': 15 }, maxFillingGrams: 100 },
  { names: 'rice', base: { rice: 190, 'vegetable oil': 6 }, maxFillingGrams: 120 },
  { names: 'pie, pasty, tart, turnover', base: { 'pie crust': 80 }, maxFillingGrams: 90 },
  { names: 'crumble, cobbler', base: { flour: 28, butter: 17, sugar: 26 }, maxFillingGrams: 110 },
  {
    names: 'traybake, tray bake, sheet pan dinner',
    base: { potato: 150, 'mixed vegetables': 120, 'olive oil': 10 },
    maxFillingGrams: 140,
  },
  { names: 'bake, gratin', base: { cheddar: 30, 'heavy cream': 30 }, maxFillingGrams: 200 },
  { names: 'fritter', base: { flour: 30, egg: 20, 'frying oil': 17 }, maxFillingGrams: 90, pieceCount: 2 },
  { names: 'smoothie', base: { banana: 80, 'orange juice': 120 }, maxFillingGrams: 120, isFilledByWith: true },
];
