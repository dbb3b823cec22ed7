/** Words that relate the foods in a name to each other, by function. */
export const GRAMMAR_WORDS = {
  /** Ends a noun phrase; the next one names a further food. */
  conjunction: 'and, with, in, on, plus, over, topped with, made from, served with, containing, contains, including',
  /** Ends a noun phrase; the next one names an alternative or restates the food. */
  alternative: 'or, and or, such as, like, preferably',
  /** The next noun phrase names an origin or purpose, which is not part of the food. */
  origin: 'from, by, for, as, to, derived from, processed with, treated with, instead of, source of',
  negation: 'no, without, hold the, free from, free of, minus, sans, never, nothing',
  /** Negates only the next word: "non-organic butter". */
  wordNegation: 'non, not',
  negationSuffix: 'free',
  /** The preceding food is imitated: "cheese flavored crackers". */
  imitationSuffix: 'flavored, style, type, scented',
  plantBased: `vegan, vegetarian, plant based, meatless, meat free, dairy free, non dairy, nondairy, mock, substitute,
    alternative, replacer, imitation`,
} as const;

/** Descriptors that, after a lean food, may name a richer one made from it: "lemon bar", "apple crumble". */
export const DISH_SUFFIX_PATTERN =
  /^(?:ball|bar|bite|breakfast|cluster|coated|coating|covered|crumble|dinner|dipped|drizzle|filled|filling|frosted|loaf|lunch|split|square|twist|swirl|topping)$/;

export type GrammarFunction = keyof typeof GRAMMAR_WORDS;
