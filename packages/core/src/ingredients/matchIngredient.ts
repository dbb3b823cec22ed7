import { type Modifier, MODIFIERS } from './lexicon/modifiers';
import { getLexicon } from './lexiconIndex';
import { memoizeByText } from './memoize';
import { type NounPhrase, parseNounPhrases } from './parseName';
import { tokenizeName } from './tokenize';
import type { FoodGroup, LexiconEntry, ResolvedIngredient } from './types';

export const LOW_FAT_PER_100G = 3;
export const HIGH_FAT_PER_100G = 17.5;
const FATTY_MEAT_MIN_FAT_PER_100G = 10;
const ANIMAL_GROUPS: readonly FoodGroup[] = ['cheese', 'dairy', 'egg', 'fish', 'meat', 'poultry'];
/** Groups in which an unknown qualifier names a variety or a brand, and not a richer dish. */
const VARIETY_GROUPS: readonly FoodGroup[] = ['additive', 'cheese', 'fruit', 'seasoning'];

export type IngredientMatch = {
  /** Best reading of the name; null when it names no known food. */
  ingredient: ResolvedIngredient | null;
  /**
   * `certain`: unknown words cannot hide much fat. `probable`: the head is known, and an unknown word qualifies it.
   * `partial`: a known food only qualifies an unknown head.
   */
  confidence: 'certain' | 'probable' | 'partial';
  /** Every food that the name mentions and does not negate, head first, with modifiers applied. */
  foods: readonly ModifiedFood[];
  /** Classes that the name's modifiers add, also when its food is unknown. */
  modifierParentIds: readonly string[];
  /** True when all that the name says is that a food is absent: "no cheese". */
  isNegated: boolean;
  unknownWordCount: number;
};

type ModifiedFood = LexiconEntry & { modifierIds: string[] };

/** Reads "93% lean", "5% fat" and, for milk and yogurt, a bare "2%". */
function parseStatedFat(tokens: readonly string[], entry: LexiconEntry): number | null {
  const index = tokens.findIndex((token) => token.endsWith('%'));
  const percent = index < 0 ? NaN : parseFloat(tokens[index]!);
  if (!(percent <= 100) || !ANIMAL_GROUPS.includes(entry.group)) return null;
  const suffix = tokens.slice(index + 1, index + 3).join(' ');
  if (/^(?:lean|fat free)/.test(suffix)) return percent >= 50 && percent < 100 ? 100 - percent : null;
  if (/^(?:milk ?)?fat/.test(suffix)) return percent;
  return percent <= 5 && entry.fatPer100g <= 10 && entry.parentIds.includes('dairy') ? percent : null;
}

function applyModifiers(entry: LexiconEntry, modifiers: readonly Modifier[], statedFat: number | null): ModifiedFood {
  const food: ModifiedFood = { ...entry, fatPer100g: statedFat ?? entry.fatPer100g, modifierIds: [] };
  let isReduced = statedFat !== null;
  let addedClass: Modifier['triggerClass'];
  for (const modifier of modifiers.length > 0 ? MODIFIERS : []) {
    if (!modifiers.includes(modifier) || modifier.isApplicable?.(entry) === false) continue;
    // "battered fried fish" absorbs oil once, and "fried doughnut" is fried already.
    if (modifier.parentId && food.parentIds.includes(modifier.parentId)) continue;
    const fatPer100g = modifier.adjustFat(food.fatPer100g, entry);
    if (fatPer100g < food.fatPer100g) {
      if (isReduced) continue;
      isReduced = true;
    }
    food.fatPer100g = fatPer100g;
    food.modifierIds.push(modifier.id);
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
function listPhraseFoods(phrase: NounPhrase, tokens: readonly string[]): ModifiedFood[] {
  return [...phrase.foods].reverse().map((entry, index) => {
    const isImitation = phrase.isPlantBased && (ANIMAL_GROUPS.includes(entry.group) || entry.id === 'butter');
    const baseEntry: LexiconEntry = isImitation
      ? { ...entry, id: `plant-based ${entry.id}`, parentIds: [], group: 'legume', triggerClass: null }
      : entry;
    return index === 0
      ? applyModifiers(baseEntry, phrase.modifiers, parseStatedFat(tokens, baseEntry))
      : applyModifiers(baseEntry, [], null);
  });
}

/** Mixes the head with the other foods by usual portions. The result is never leaner than the head. */
function combineFoods(head: ModifiedFood, components: ModifiedFood[], isFullyKnown: boolean): ResolvedIngredient {
  let totalGrams = head.portionGrams;
  let weightedFat = head.fatPer100g * totalGrams;
  let triggerClass = head.triggerClass;
  for (const component of components) {
    if (component.fatPer100g <= head.fatPer100g) continue;
    const grams = Math.min(component.portionGrams, head.portionGrams);
    totalGrams += grams;
    weightedFat += component.fatPer100g * grams;
    triggerClass ??= component.triggerClass;
  }
  return {
    id: head.id,
    name: [...head.modifierIds, head.id].join(' '),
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

/** Drops negated phrases, and origins unless nothing else names a food ("made from oats"). */
function selectPhrases(phrases: NounPhrase[]): NounPhrase[] {
  const selectedPhrases: NounPhrase[] = [];
  let hasFood = false;
  for (const phrase of phrases) {
    // In "no salt tomatoes" only the first food is negated.
    const isNegated = phrase.relation === 'negation';
    if (isNegated ? hasFood || phrase.foods.length < 2 : phrase.relation === 'origin' && hasFood) continue;
    selectedPhrases.push(isNegated ? { ...phrase, foods: phrase.foods.slice(1) } : phrase);
    hasFood ||= phrase.foods.length > 0;
  }
  return selectedPhrases;
}

export function matchTokens(tokens: readonly string[]): IngredientMatch {
  const allPhrases = parseNounPhrases(tokens);
  const phrases = selectPhrases(allPhrases);
  const headPhrase = phrases.find(({ foods }) => foods.length > 0);
  // A phrase without a food describes the head: "chicken, fried".
  const detachedModifiers = phrases.flatMap(({ foods, modifiers }) => (foods.length === 0 ? modifiers : []));
  const hasUnknownHead = phrases.some((phrase) => phrase.hasUnknownHead);
  const unknownWordCount = phrases.reduce((total, phrase) => total + phrase.unknownWordCount, 0);
  if (!headPhrase) {
    return {
      ingredient: null,
      confidence: 'partial',
      foods: [],
      unknownWordCount,
      modifierParentIds: detachedModifiers.flatMap(({ parentId }) => parentId ?? []),
      isNegated: !hasUnknownHead && allPhrases.some(({ foods }) => foods.length > 0),
    };
  }
  headPhrase.modifiers.push(...detachedModifiers);

  const mentionedFoods = phrases.flatMap((phrase) => listPhraseFoods(phrase, phrase === headPhrase ? tokens : []));
  const firstFood = mentionedFoods[0]!;
  // "cheese, cheddar" is cheddar.
  const subclassId = mentionedFoods.find(({ parentIds }) => parentIds.includes(firstFood.id))?.id;
  const subclass = subclassId && getLexicon().entriesById.get(subclassId);
  const head = subclass ? applyModifiers(subclass, headPhrase.modifiers, parseStatedFat(tokens, subclass)) : firstFood;
  const components = mentionedFoods.filter(({ id }) => id !== head.id && id !== firstFood.id);

  const hasDishSuffix = phrases.some((phrase) => phrase.hasDishSuffix) && head.group !== 'bakery';
  const hasUnknownWord = hasUnknownHead || hasDishSuffix || phrases.some((phrase) => phrase.hasUnknownQualifier);
  const canHideFat =
    hasUnknownHead || (head.fatPer100g <= HIGH_FAT_PER_100G && (hasDishSuffix || !VARIETY_GROUPS.includes(head.group)));
  const uncertainConfidence = headPhrase.hasUnknownHead ? 'partial' : 'probable';
  return {
    ingredient: combineFoods(head, components, !hasUnknownWord),
    confidence: hasUnknownWord && canHideFat ? uncertainConfidence : 'certain',
    foods: [head, ...components],
    modifierParentIds: [],
    isNegated: false,
    unknownWordCount,
  };
}

export const matchIngredient = memoizeByText((name) => matchTokens(tokenizeName(name)));

/** Returns the lexicon's reading of `name`, or null if unknown words could hide fat, as in "chicken zorba". */
export function resolveIngredient(name: string): ResolvedIngredient | null {
  const { ingredient, confidence } = matchIngredient(name);
  return confidence === 'certain' ? ingredient : null;
}
