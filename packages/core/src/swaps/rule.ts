import type { FoodGroup } from '../ingredients';
import type { Role } from './roles';

/** Amounts of the original that an option can keep: a share of it, or a weight per portion. */
export const KEPT_AMOUNTS = {
  twoThirds: { label: 'A third less', share: 2 / 3 },
  half: { label: 'Half as much', share: 1 / 2 },
  third: { label: 'A third as much', share: 1 / 3 },
  quarter: { label: 'A quarter as much', share: 1 / 4 },
  piece: { label: 'A smaller piece', grams: 140 },
  smallPiece: { label: 'A smaller piece', grams: 90 },
  teaspoon: { label: '1 teaspoon a portion', grams: 4.5 },
  halfTeaspoon: { label: '½ teaspoon a portion', grams: 2.3 },
  drops: { label: 'A few drops', grams: 1 },
} satisfies Record<string, { label: string } & ({ share: number } | { grams: number })>;

/** In a substitute's name, stands for the original without its modifiers: "shrimp" for "fried shrimp". */
export const PLAIN_FOOD = '{food}';

/** One way to change an ingredient. An option without `keep`, `use` and `add` leaves the ingredient out. */
export type SwapOption = {
  keep?: keyof typeof KEPT_AMOUNTS;
  /** Grams of each substitute per gram of the original. */
  use?: Readonly<Record<string, number>>;
  /** Grams of each substitute per portion. */
  add?: Readonly<Record<string, number>>;
  /** Names a change of cooking method. It is shown in place of the substitutes' names. */
  method?: string;
  /** Replaces the general reason of an option that is not the rule's first. */
  reason?: string;
  hint: string;
};

/** Options for some foods in some roles. Of the rules that match an ingredient, the first in the table applies. */
export type SwapRule = {
  /** Lexicon ids. An id also matches its subclasses within its food group. */
  foods?: readonly string[];
  groups?: readonly FoodGroup[];
  /** Lexicon modifier ids, such as "fried". */
  modifiers?: readonly string[];
  /** The ingredient must have one of these roles. */
  roles?: readonly Role[];
  /** The ingredient must have none of these roles. */
  excludedRoles?: readonly Role[];
  /** Why the first option lowers the fat. A rule without a reason applies to personal triggers only. */
  reason?: string;
  /** What to ask for when somebody else cooks. */
  orderingHint?: string;
  /** In order of preference. The first one that helps and holds no personal trigger is offered. */
  options: readonly SwapOption[];
};
