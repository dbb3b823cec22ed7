import {
  applyModifiers,
  combineFoods,
  HIGH_FAT_PER_100G,
  listPhraseFoods,
  type ModifiedFood,
  parseStatedFat,
} from './fatContent';
import { getLexicon } from './lexiconIndex';
import { memoizeByText } from './memoize';
import { addSources, type NounPhrase, parseNounPhrases } from './parseName';
import { tokenizeName } from './tokenize';
import type { FoodGroup, ResolvedIngredient } from './types';

/** Precedes the compound that a label's ingredient belongs to: "Cream (part of butter)". */
export const PART_OF_SEPARATOR = ' (part of ';
/** Groups in which an unknown qualifier names a variety or a brand, and not a richer dish. */
const VARIETY_GROUPS: readonly FoodGroup[] = ['additive', 'cheese', 'fruit', 'seasoning'];
const NO_IDS: readonly string[] = [];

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
  /** Equal for names that differ only in case, accents, plurals or regional spelling. */
  tokens: readonly string[];
  unknownWordCount: number;
  /** True for one phrase with at most one food term, which cannot be a list of foods. */
  isSingleItem: boolean;
};

/** Records the egg of "lysozyme from egg" as a source of the derivative that ends `phrase`. */
function attachOrigin({ foods }: NounPhrase, origin: NounPhrase): void {
  const head = foods[foods.length - 1];
  if (head?.role === 'derivative') foods[foods.length - 1] = addSources(head, origin.foods);
}

/** Drops negated phrases, and origins unless nothing else names a food ("made from oats"). */
function selectPhrases(phrases: NounPhrase[], namesSource: boolean): NounPhrase[] {
  const selectedPhrases: NounPhrase[] = [];
  let hasFood = false;
  for (const phrase of phrases) {
    if (namesSource && hasFood && phrase.relation === 'origin')
      attachOrigin(selectedPhrases[selectedPhrases.length - 1]!, phrase);
    // In "no salt tomatoes" only the first food is negated.
    const isNegated = phrase.relation === 'negation';
    if (isNegated ? hasFood || phrase.foods.length < 2 : phrase.relation === 'origin' && hasFood) continue;
    selectedPhrases.push(isNegated ? { ...phrase, foods: phrase.foods.slice(1) } : phrase);
    hasFood ||= phrase.foods.length > 0;
  }
  return selectedPhrases;
}

function matchPhrases(allPhrases: NounPhrase[], tokens: readonly string[]): IngredientMatch {
  const phrases = allPhrases.length > 1 ? selectPhrases(allPhrases, tokens.includes('from')) : allPhrases;
  const headPhrase = phrases.find(({ foods }) => foods.length > 0);
  const detachedModifiers: NounPhrase['modifiers'] = [];
  let hasUnknownHead = false;
  let unknownWordCount = 0;
  for (const phrase of phrases) {
    // A phrase without a food describes the head: "chicken, fried".
    if (phrase.foods.length === 0) detachedModifiers.push(...phrase.modifiers);
    hasUnknownHead ||= phrase.hasUnknownHead;
    unknownWordCount += phrase.unknownWordCount;
  }
  const isSingleItem = allPhrases.length === 1 && allPhrases[0]!.foodTermCount <= 1;
  const mentionedFoods: ModifiedFood[] = [];
  if (!headPhrase) {
    return {
      ingredient: null,
      confidence: 'partial',
      foods: mentionedFoods,
      tokens,
      unknownWordCount,
      isSingleItem,
      modifierParentIds: detachedModifiers.map(({ parentId }) => parentId).filter((id) => id !== undefined),
      isNegated: !hasUnknownHead && allPhrases.some(({ foods }) => foods.length > 0),
    };
  }
  headPhrase.modifiers.push(...detachedModifiers);

  for (const phrase of phrases) mentionedFoods.push(...listPhraseFoods(phrase, phrase === headPhrase ? tokens : []));
  const firstFood = mentionedFoods[0]!;
  // "cheese, cheddar" is cheddar.
  const subclassId = mentionedFoods.find(({ parentIds }) => parentIds.includes(firstFood.id))?.id;
  const subclass = subclassId && getLexicon().entriesById.get(subclassId);
  const head = subclass ? applyModifiers(subclass, headPhrase.modifiers, parseStatedFat(tokens, subclass)) : firstFood;
  const components = mentionedFoods.filter(
    ({ id, sourceIds }, index) =>
      (id !== head.id && id !== firstFood.id) ||
      (index > 0 && id === firstFood.id && sourceIds !== firstFood.sourceIds),
  );

  const hasDishSuffix = phrases.some((phrase) => phrase.hasDishSuffix) && head.group !== 'bakery';
  const hasUnknownWord = hasUnknownHead || hasDishSuffix || phrases.some((phrase) => phrase.hasUnknownQualifier);
  const canHideFat =
    hasUnknownHead || (head.fatPer100g <= HIGH_FAT_PER_100G && (hasDishSuffix || !VARIETY_GROUPS.includes(head.group)));
  const uncertainConfidence = headPhrase.hasUnknownHead ? 'partial' : 'probable';
  const foods = [head, ...components];
  return {
    ingredient: combineFoods(head, components, !hasUnknownWord),
    confidence: hasUnknownWord && canHideFat ? uncertainConfidence : 'certain',
    foods,
    modifierParentIds: NO_IDS,
    isNegated: false,
    tokens,
    unknownWordCount,
    isSingleItem,
  };
}

const isPercentage = (token: string): boolean => token[token.length - 1] === '%';
const plainMatchesByKey = new Map<string, IngredientMatch>();

/** Reads a tokenized name without caching it. */
export function matchTokens(tokens: readonly string[]): IngredientMatch {
  const phrases = parseNounPhrases(tokens);
  const phrase = phrases[0]!;
  const isQualified =
    phrase.modifiers.length + phrase.unknownWordCount > 0 || phrase.isPlantBased || phrase.hasDishSuffix;
  if (phrases.length > 1 || phrase.foods.length !== 1 || isQualified || tokens.some(isPercentage)) {
    return matchPhrases(phrases, tokens);
  }
  // Most names are one food with descriptors, and all such names of a food share one reading.
  const { id, sourceIds } = phrase.foods[0]!;
  const key = sourceIds.length > 0 ? `${id} from ${sourceIds.join()}` : id;
  let plainMatch = plainMatchesByKey.get(key);
  if (!plainMatch) plainMatchesByKey.set(key, (plainMatch = matchPhrases(phrases, tokens)));
  const { ingredient, foods, modifierParentIds } = plainMatch;
  return {
    ingredient,
    confidence: 'certain',
    foods,
    modifierParentIds,
    isNegated: false,
    tokens,
    unknownWordCount: 0,
    isSingleItem: phrase.foodTermCount === 1,
  };
}

/** Returns `name` in lower case, without the compound that it is part of. */
export function getBaseName(name: string): string {
  const separatorIndex = name.indexOf(PART_OF_SEPARATOR);
  return (separatorIndex < 0 ? name : name.slice(0, separatorIndex)).toLowerCase();
}

/** Equals `matchIngredient` for a result of `getBaseName`, such as cleaned label text. */
export const matchBaseName = memoizeByText((baseName) => matchTokens(tokenizeName(baseName)));

export const matchIngredient = memoizeByText((name) => matchBaseName(getBaseName(name)));

/** Returns the lexicon's reading of `name`, or null if unknown words could hide fat, as in "chicken zorba". */
export function resolveIngredient(name: string): ResolvedIngredient | null {
  const { ingredient, confidence } = matchIngredient(name);
  return confidence === 'certain' ? ingredient : null;
}
