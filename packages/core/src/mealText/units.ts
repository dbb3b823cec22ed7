import { convertUnit, type UnitOfMeasure, unitsOfMeasure } from 'parse-ingredient';
import type { FoodGroup, ResolvedIngredient } from '../ingredients';
import { memoizeByText } from '../ingredients/memoize';

/** Spellings that `parse-ingredient` lacks for its own units. */
const EXTRA_SPELLINGS: Partial<Record<keyof typeof unitsOfMeasure, string>> = {
  can: 'tin tins',
  deciliter: 'decilitre decilitres',
  'fluid ounce': 'fl._oz fl.oz',
  gram: 'gr gm gms grm gramme grammes',
  kilogram: 'kilo kilos kgs',
  liter: 'litre litres ltr',
  milliliter: 'millilitre millilitres mls',
  ounce: 'ozs',
  pound: 'ib ibs',
  tablespoon: 'tbs tbl tbls tblsp tbsps tb tbspn tablespoonfuls',
  teaspoon: 'tsps tspn teaspoonfuls',
};

function defineUnit(spellings: string, milliliters?: number): UnitOfMeasure {
  const [short = '', ...synonyms] = spellings.split(' ');
  const pluralizeUnit = (word: string): string => word + (/(?:s|sh)$/.test(word) ? 'es' : 's');
  return {
    short,
    plural: pluralizeUnit(short),
    alternates: [...synonyms, ...synonyms.map(pluralizeUnit)],
    ...(milliliters === undefined ? { type: 'count' } : { type: 'volume', conversionFactor: milliliters }),
  };
}

export const UNITS: Record<string, UnitOfMeasure> = {
  ...Object.fromEntries(
    Object.entries<UnitOfMeasure>(unitsOfMeasure).map(([id, unit]) => {
      const spellings = EXTRA_SPELLINGS[id]?.split(' ') ?? [];
      return [
        id,
        { ...unit, alternates: [...(unit.alternates ?? []), ...spellings.map((text) => text.replace('_', ' '))] },
      ];
    }),
  ),
  centiliter: defineUnit('cl centiliter centilitre', 10),
  dessertspoon: defineUnit('dessertspoon dsp', 10),
  spoonful: defineUnit('spoonful spoon knob glug squirt', 15),
  dollop: defineUnit('dollop splash', 30),
  drizzle: defineUnit('drizzle pat dab squeeze smear scrape', 6),
  sprinkle: defineUnit('sprinkle sprinkling', 8),
  handful: defineUnit('handful fistful', 60),
  shot: defineUnit('shot jigger', 40),
  glass: defineUnit('glass', 240),
  mug: defineUnit('mug', 300),
  ladle: defineUnit('ladle', 120),
  bar: defineUnit('bar'),
  block: defineUnit('block brick'),
  bottle: defineUnit('bottle'),
  cube: defineUnit('cube square'),
  jar: defineUnit('jar'),
  leaf: defineUnit('leaf leaves'),
  loaf: defineUnit('loaf loaves'),
  packet: defineUnit('packet pkt'),
  sachet: defineUnit('sachet envelope'),
  scoop: defineUnit('scoop'),
  sheet: defineUnit('sheet'),
  slice: defineUnit('slice strip'),
  pot: defineUnit('pot'),
  tub: defineUnit('tub punnet'),
};

type GramsByGroup = Partial<Record<FoodGroup, number>> & { default: number };

const PACKAGE_GRAMS: GramsByGroup = {
  default: 300,
  additive: 8,
  cheese: 225,
  fat: 250,
  grain: 400,
  meat: 400,
  nut: 150,
  poultry: 450,
  seasoning: 25,
  snack: 200,
  sweet: 200,
};
const TUB_GRAMS: GramsByGroup = { default: 250, cheese: 300, dairy: 300, drink: 950, fruit: 300 };

/** Weights of the units that have no fixed size, as they are bought for cooking. */
const UNIT_GRAMS: Partial<Record<string, GramsByGroup>> = {
  bag: { ...PACKAGE_GRAMS, drink: 2 },
  bar: { default: 100, cheese: 225 },
  block: { default: 225, legume: 400 },
  bottle: { default: 350, drink: 500 },
  box: PACKAGE_GRAMS,
  bunch: { default: 200, seasoning: 40 },
  can: { default: 400, drink: 340, fish: 130, meat: 340, poultry: 200 },
  carton: TUB_GRAMS,
  clove: { default: 3 },
  container: TUB_GRAMS,
  cube: { default: 12 },
  dash: { default: 0.6, dairy: 15 },
  drop: { default: 0.05, dairy: 10 },
  head: { default: 500, seasoning: 40 },
  jar: { default: 350, sauce: 500 },
  leaf: { default: 5, seasoning: 0.5 },
  loaf: { default: 500 },
  pack: PACKAGE_GRAMS,
  package: PACKAGE_GRAMS,
  packet: { ...PACKAGE_GRAMS, sauce: 30, sweet: 80 },
  pinch: { default: 0.4 },
  pot: TUB_GRAMS,
  sachet: { default: 25, additive: 7 },
  sprig: { default: 1 },
  tub: TUB_GRAMS,
};

const BUTTER_STICK_GRAMS = 113;
const MAX_SLICE_GRAMS: GramsByGroup = {
  default: 40,
  bakery: 120,
  cheese: 24,
  dish: 150,
  fruit: 30,
  seasoning: 3,
  sweet: 120,
  vegetable: 20,
};
const SCOOP_GRAMS: GramsByGroup = { default: 66, additive: 30, legume: 30 };
const MILLILITERS_PER_CUP = 236.6;
const SIZE_FACTORS: Partial<Record<string, number>> = { small: 0.7, large: 1.3 };

const getGroupGrams = (table: GramsByGroup, ingredient: ResolvedIngredient | null): number =>
  (ingredient && table[ingredient.group]) ?? table.default;

const getMassGrams = memoizeByText((unitId) => convertUnit(1, unitId, 'gram', { additionalUOMs: UNITS }));
const getMilliliters = memoizeByText((unitId) => convertUnit(1, unitId, 'milliliter', { additionalUOMs: UNITS }));

export const isMassUnit = (unitId: string): boolean => getMassGrams(unitId) !== null;
export const isMeasuredUnit = (unitId: string): boolean => isMassUnit(unitId) || getMilliliters(unitId) !== null;

/**
 * Returns the weight of one `unitId` of `ingredient`, or of one piece if `unitId` is null. An unknown ingredient has
 * the density of water and no piece weight.
 */
export function getUnitGrams(unitId: string | null, ingredient: ResolvedIngredient | null): number | null {
  const pieceGrams = ingredient && (ingredient.pieceGrams ?? ingredient.portionGrams);
  if (unitId === null) return pieceGrams;
  const milliliters = getMilliliters(unitId);
  if (milliliters !== null) return (milliliters * (ingredient?.cupGrams ?? MILLILITERS_PER_CUP)) / MILLILITERS_PER_CUP;
  const table = UNIT_GRAMS[unitId];
  const fixedGrams = table ? getGroupGrams(table, ingredient) : getMassGrams(unitId);
  if (fixedGrams !== null || pieceGrams === null) return fixedGrams;

  switch (unitId) {
    case 'stick':
      return ingredient?.group === 'fat' ? BUTTER_STICK_GRAMS : pieceGrams;
    case 'slice':
      return Math.min(pieceGrams, getGroupGrams(MAX_SLICE_GRAMS, ingredient));
    case 'scoop':
      return getGroupGrams(SCOOP_GRAMS, ingredient);
    case 'dozen':
      return pieceGrams * 12;
    default:
      // The lexicon's egg is a large one.
      return pieceGrams * (ingredient?.group === 'egg' ? 1 : (SIZE_FACTORS[unitId] ?? 1));
  }
}
