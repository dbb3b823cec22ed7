export type FoodGroup =
  | 'additive'
  | 'bakery'
  | 'cheese'
  | 'dairy'
  | 'dish'
  | 'drink'
  | 'egg'
  | 'fat'
  | 'fish'
  | 'fruit'
  | 'grain'
  | 'legume'
  | 'meat'
  | 'nut'
  | 'poultry'
  | 'sauce'
  | 'seasoning'
  | 'snack'
  | 'sweet'
  | 'vegetable';

export type TriggerClass =
  | 'addedFat'
  | 'cheese'
  | 'chocolate'
  | 'dairyFat'
  | 'eggYolk'
  | 'fattyMeat'
  | 'fried'
  | 'highFat'
  | 'pastry'
  | 'richSauce';

type EntryProperties = {
  group: FoodGroup;
  /** Comma-separated ids of the direct parent classes. */
  parents?: string;
  /** Comma-separated ids of foods that this one is made from without being a kind of them: pork for lard. */
  sources?: string;
  triggerClass?: TriggerClass | null;
  /** Grams in a usual portion. */
  portion: number;
  /** Grams in a US cup. */
  cup: number;
  /** Grams in one counted unit: an egg, a slice, a clove. */
  piece?: number;
  /**
   * How the entry combines with a food named before it. A `derivative` replaces it ("corn oil" is not corn), and a
   * `generic` entry yields to it ("cumin seed" is cumin).
   */
  role?: 'derivative' | 'generic';
};

export type EntryDefinition = Partial<EntryProperties> & {
  /** Grams of fat per 100 g. */
  fat?: number;
  /** Comma-separated synonyms. Plurals and the spellings in `spellingVariants.ts` need no alias. */
  aliases?: string;
};

/** Entries, keyed by id, that share defaults. A string value abbreviates `{ aliases }`. */
export type LexiconSection = {
  defaults: EntryProperties & { fat: number };
  entries: Record<string, EntryDefinition | string>;
};

export type LexiconEntry = {
  /** Lower-case canonical name. */
  id: string;
  /** All ancestor classes, nearest first. */
  parentIds: readonly string[];
  /** Foods that this one is made from. They match triggers, and add no fat. */
  sourceIds: readonly string[];
  group: FoodGroup;
  triggerClass: TriggerClass | null;
  fatPer100g: number;
  portionGrams: number;
  cupGrams: number;
  pieceGrams: number | null;
  role?: EntryProperties['role'];
};

export type ResolvedIngredient = Omit<LexiconEntry, 'role' | 'sourceIds'> & {
  /** Canonical name with its modifiers, such as "fried shrimp". */
  name: string;
  /** Ids of the modifiers that `fatPer100g` includes. */
  modifierIds: readonly string[];
  /** Ids of the other foods in the name, which `fatPer100g` includes: "olive oil" for "tuna in olive oil". */
  componentIds: readonly string[];
  /** True when every word is in the lexicon and the words name a single food. */
  isExactMatch: boolean;
};
