import type { LexiconEntry, TriggerClass } from '../types';

export type Modifier = {
  id: string;
  aliases: string;
  /** Returns the fat per 100 g of the modified food. */
  adjustFat: (fatPer100g: number, entry: LexiconEntry) => number;
  /** The modifier is ignored for other entries: light olive oil is as fatty as any oil. */
  isApplicable?: (entry: LexiconEntry) => boolean;
  triggerClass?: TriggerClass;
  /** Id of the class that a modified food joins. */
  parentId?: string;
};

const isMeat = ({ group }: LexiconEntry): boolean => group === 'meat' || group === 'poultry';
const isReducible = ({ fatPer100g }: LexiconEntry): boolean => fatPer100g > 1 && fatPer100g < 95;
const isSavoryBase = (entry: LexiconEntry): boolean =>
  entry.fatPer100g < 20 && (isMeat(entry) || ['fish', 'vegetable', 'legume', 'egg'].includes(entry.group));
const isDishBase = (entry: LexiconEntry): boolean =>
  isSavoryBase(entry) || (entry.fatPer100g < 10 && ['grain', 'dish', 'sauce'].includes(entry.group));

/** Factors and increments are typical ratios between USDA foods with and without the modifier. */
export const MODIFIERS: Modifier[] = [
  {
    id: 'fat-free',
    aliases: 'fatfree, nonfat, non fat, no fat, zero fat, skim, skimmed, defatted, virtually fat free',
    adjustFat: (fat) => Math.max(0.2, fat * 0.03),
    isApplicable: isReducible,
  },
  {
    id: 'low-fat',
    aliases: 'lowfat, extra light',
    adjustFat: (fat) => fat * (fat <= 10 ? 0.35 : 0.5),
    isApplicable: isReducible,
  },
  {
    id: 'reduced-fat',
    aliases: `fat reduced, lower fat, less fat, half fat, semi skimmed, semi skim, part skim, part skimmed,
      partly skimmed, partially skimmed, partially defatted`,
    adjustFat: (fat) => fat * (fat <= 10 ? 0.55 : 0.7),
    isApplicable: isReducible,
  },
  {
    id: 'light',
    aliases: 'lighter',
    adjustFat: (fat) => fat * 0.55,
    isApplicable: (entry) => isReducible(entry) && ['cheese', 'dairy', 'fat', 'sauce'].includes(entry.group),
  },
  {
    id: 'extra-lean',
    aliases: 'very lean',
    adjustFat: (fat) => Math.max(Math.min(fat, 3), fat * 0.35),
    isApplicable: isMeat,
  },
  {
    id: 'lean',
    aliases: 'fat trimmed, trimmed of fat, fat removed',
    adjustFat: (fat) => Math.max(Math.min(fat, 4), fat * 0.6),
    isApplicable: isMeat,
  },
  {
    id: 'skinless',
    aliases: 'skinned, no skin, without skin, skin removed, skin off',
    adjustFat: (fat) => Math.max(4, fat * 0.5),
    isApplicable: ({ group, fatPer100g }) => group === 'poultry' && fatPer100g > 4,
  },
  {
    id: 'skin-on',
    aliases: 'with skin, and skin',
    adjustFat: (fat) => Math.max(fat, Math.min(fat + 5, 15)),
    isApplicable: ({ group }) => group === 'poultry',
  },
  {
    id: 'battered',
    aliases: 'beer battered, in batter, breaded, crumbed, in breadcrumbs, crusted, panko crusted',
    adjustFat: (fat) => Math.max(fat, Math.min(fat + 12, 24)),
    triggerClass: 'fried',
    parentId: 'fried food',
  },
  {
    id: 'fried',
    aliases:
      'deep fried, deepfried, shallow fried, southern fried, french fried, country fried, chicken fried, prefried',
    adjustFat: (fat, { group }) => (group === 'egg' ? fat + 5.3 : Math.max(fat, Math.min(fat + 10, 24))),
    triggerClass: 'fried',
    parentId: 'fried food',
  },
  {
    id: 'crispy',
    aliases: '',
    adjustFat: (fat) => Math.min(fat + 10, 24),
    isApplicable: (entry) => isSavoryBase(entry) && !entry.parentIds.includes('salad greens'),
    triggerClass: 'fried',
    parentId: 'fried food',
  },
  {
    id: 'pan-fried',
    aliases: 'panfried, stir fried, stirfried, wok fried, sauteed, saute',
    adjustFat: (fat) => Math.max(fat, Math.min(fat + 4.5, 24)),
    triggerClass: 'fried',
    parentId: 'fried food',
  },
  {
    id: 'creamy',
    aliases: 'creamed, scalloped',
    adjustFat: (fat) => fat + 7,
    isApplicable: isDishBase,
    triggerClass: 'dairyFat',
    parentId: 'cream',
  },
  {
    id: 'buttered',
    aliases: 'buttery',
    adjustFat: (fat, { portionGrams }) => fat + Math.min(15, 800 / portionGrams),
    isApplicable: ({ fatPer100g, group }) => fatPer100g < 30 && group !== 'additive',
    triggerClass: 'dairyFat',
    parentId: 'butter',
  },
  {
    id: 'cheesy',
    aliases: 'au gratin, loaded',
    adjustFat: (fat) => fat + 7,
    isApplicable: ({ fatPer100g, group }) => fatPer100g < 20 && group !== 'additive',
    triggerClass: 'cheese',
    parentId: 'cheese',
  },
  { id: 'stuffed', aliases: 'smothered', adjustFat: (fat) => fat + 6, isApplicable: isDishBase },
  { id: 'spicy', aliases: 'fiery', adjustFat: (fat) => fat, parentId: 'spicy food' },
];
