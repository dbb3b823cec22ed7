/** Grams by lexicon ingredient name. */
export type GramsByIngredient = Readonly<Record<string, number>>;

export type PortionCounts = {
  /** Items in one portion of a dish that is counted by the item: "3 tacos". */
  pieceCount?: number;
  /** Slices or pieces in one portion of a dish that is counted by the portion: "2 sushi rolls", "2 large fries". */
  sliceCount?: number;
  /** Portions in a whole pizza, pie or cake. */
  portionsPerWhole?: number;
};

type DishOptions = PortionCounts & {
  /** True if the diner chooses the meat, so that one named after "with" replaces the usual one. */
  hasProteinChoice?: boolean;
  /** What a restaurant or shop adds to a dish that is lean only when made at home. */
  restaurantGrams?: GramsByIngredient;
};

/** One row of a data file. Weights are as served, in one usual portion. */
export type DishDefinition = DishOptions & { name: string; synonyms?: readonly string[]; grams: GramsByIngredient };

export type DishIngredient = { name: string; portionGrams: number };

export type Dish = DishOptions & {
  name: string;
  synonyms: readonly string[];
  ingredients: readonly DishIngredient[];
};

export function listDishIngredients(grams: GramsByIngredient): DishIngredient[] {
  return Object.entries(grams).map(([name, portionGrams]) => ({ name, portionGrams }));
}
