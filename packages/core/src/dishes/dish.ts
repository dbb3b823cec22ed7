/** One row of a data file. Weights are as served, in one usual portion. */
export type DishDefinition = {
  name: string;
  synonyms?: readonly string[];
  /** Slices or pieces in one portion; 1 when absent. */
  pieceCount?: number;
  /** Portions in a whole pizza, pie or cake. */
  portionsPerWhole?: number;
  /** Grams by lexicon ingredient name. */
  grams: Readonly<Record<string, number>>;
};

export type DishIngredient = { name: string; portionGrams: number };

export type Dish = {
  name: string;
  synonyms: readonly string[];
  pieceCount: number;
  portionsPerWhole: number;
  ingredients: readonly DishIngredient[];
};
