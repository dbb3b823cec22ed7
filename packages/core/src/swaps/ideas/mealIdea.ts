export const MEAL_OCCASIONS = ['breakfast', 'lunch', 'dinner', 'snack', 'eatingOut'] as const;
export type MealOccasion = (typeof MEAL_OCCASIONS)[number];

export type MealIdeaDefinition = {
  title: string;
  /** How to make or order it. */
  note: string;
  /** Grams as served, by lexicon name, with the fat that it is cooked in. */
  grams: Readonly<Record<string, number>>;
};
