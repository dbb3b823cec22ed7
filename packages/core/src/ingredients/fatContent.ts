import { type Modifier, MODIFIERS } from './lexicon/modifiers';
import type { NounPhrase } from './parseName';
import type { FoodGroup, LexiconEntry, ResolvedIngredient } from './types';

export const LOW_FAT_PER_100G = 3;
export const HIGH_FAT_PER_100G = 17.5;
const FATTY_MEAT_MIN_FAT_PER_100G = 10;
/** Oil or butter that coats a food weighs at most this part of it. */
const MAX_ADDED_FAT_RATIO = 0.25;
const ANIMAL_GROUPS: readonly FoodGroup[] = ['cheese', 'dairy', 'egg', 'fish', 'meat', 'poultry'];

export type ModifiedFood = LexiconEntry & { modifierIds: string[] };

/** Reads "93% lean", "5% fat" and, for milk and yogurt, a bare "2%". */
export function parseStatedFat(tokens: readonly string[], entry: LexiconEntry): number | null {
  if (!ANIMAL_GROUPS.includes(entry.group)) return null;
  const index = tokens.findIndex((token) => token.endsWith('%'));
  const percent = index < 0 ? NaN : parseFloat(tokens[index]!);
  if (!(percent <= 100)) return null;
  const suffix = tokens.slice(index + 1, index + 3).join(' ');
  if (/^(?:lean|fat free)/.test(suffix)) return percent >= 50 && percent < 100 ? 100 - percent : null;
  if (/^(?:milk ?)?fat/.test(suffix)) return percent;
  return percent <= 5 && entry.fatPer100g <= 10 && entry.parentIds.includes('dairy') ? percent : null;
}

export function applyModifiers(
  entry: LexiconEntry,
  modifiers: readonly Modifier[],
  statedFat: number | null,
): ModifiedFood {
  const { id, parentIds, sourceIds, group, triggerClass, portionGrams, cupGrams, pieceGrams } = entry;
  const modifierIds: string[] = [];
  const food: ModifiedFood = {
    id,
    parentIds,
    sourceIds,
    group,
    triggerClass,
    portionGrams,
    cupGrams,
    pieceGrams,
    fatPer100g: statedFat ?? entry.fatPer100g,
    modifierIds,
  };
  let isReduced = statedFat !== null;
  let addedClass: Modifier['triggerClass'];
  const orderedModifiers =
    modifiers.length > 1 ? MODIFIERS.filter((modifier) => modifiers.includes(modifier)) : modifiers;
  for (const modifier of orderedModifiers) {
    if (modifier.isApplicable?.(entry) === false) continue;
    // "battered fried fish" absorbs oil once, and "fried doughnut" is fried already.
    if (modifier.parentId && food.parentIds.includes(modifier.parentId)) continue;
    const fatPer100g = modifier.adjustFat(food.fatPer100g, entry);
    if (fatPer100g < food.fatPer100g) {
      if (isReduced) continue;
      isReduced = true;
    }
    food.fatPer100g = fatPer100g;
    modifierIds.push(modifier.id);
    if (modifier.parentId) food.parentIds = [...food.parentIds, modifier.parentId];
    addedClass ??= modifier.triggerClass;
  }
  const isMeat = entry.group === 'meat' || entry.group === 'poultry';
  const ownFatPer100g = addedClass ? Math.min(entry.fatPer100g, food.fatPer100g) : food.fatPer100g;
  if (isMeat && ownFatPer100g >= FATTY_MEAT_MIN_FAT_PER_100G) {
    food.triggerClass ??= 'fattyMeat';
    if (entry.id !== 'fatty meat') food.parentIds = [...food.parentIds, 'fatty meat'];
  }
  food.triggerClass = food.fatPer100g > LOW_FAT_PER_100G ? (addedClass ?? food.triggerClass) : null;
  return food;
}

/** Returns the foods of `phrase`, head first. Modifiers apply to the head. */
export function listPhraseFoods(phrase: NounPhrase, tokens: readonly string[]): ModifiedFood[] {
  return phrase.foods.map((_, index, foods) => {
    const entry = foods[foods.length - 1 - index]!;
    const isImitation = phrase.isPlantBased && (ANIMAL_GROUPS.includes(entry.group) || entry.id === 'butter');
    const baseEntry: LexiconEntry = isImitation
      ? { ...entry, id: `plant-based ${entry.id}`, parentIds: [], sourceIds: [], group: 'legume', triggerClass: null }
      : entry;
    return index === 0
      ? applyModifiers(baseEntry, phrase.modifiers, parseStatedFat(tokens, baseEntry))
      : applyModifiers(baseEntry, [], null);
  });
}

/** Mixes the head with the other foods by usual portions. The result is never leaner than the head. */
export function combineFoods(
  head: ModifiedFood,
  components: ModifiedFood[],
  isFullyKnown: boolean,
): ResolvedIngredient {
  let totalGrams = head.portionGrams;
  let weightedFat = head.fatPer100g * totalGrams;
  let triggerClass = head.triggerClass;
  for (const component of components) {
    if (component.fatPer100g <= head.fatPer100g) continue;
    const grams = Math.min(
      component.portionGrams,
      head.portionGrams * (component.group === 'fat' ? MAX_ADDED_FAT_RATIO : 1),
    );
    totalGrams += grams;
    weightedFat += component.fatPer100g * grams;
    triggerClass ??= component.triggerClass;
  }
  return {
    id: head.id,
    name: head.modifierIds.length > 0 ? `${head.modifierIds.join(' ')} ${head.id}` : head.id,
    parentIds: head.parentIds,
    group: head.group,
    triggerClass,
    fatPer100g: Math.round((weightedFat / totalGrams) * 10) / 10,
    portionGrams: totalGrams,
    cupGrams: head.cupGrams,
    pieceGrams: head.pieceGrams,
    modifierIds: head.modifierIds,
    componentIds: components.map(({ id }) => id),
    isExactMatch: isFullyKnown && components.length === 0,
  };
}
