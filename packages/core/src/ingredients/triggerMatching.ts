import { MAX_TRIGGER_NAME_LENGTH } from '../schemas';
import { HIGH_FAT_PER_100G } from './fatContent';
import { getLexicon } from './lexiconIndex';
import { getBaseName, type IngredientMatch, matchIngredient, resolveIngredient } from './matchIngredient';
import { memoizeByText } from './memoize';
import { splitWords, tokenizeName } from './tokenize';
import type { FoodGroup } from './types';

export const COMMON_TRIGGER_NAMES: readonly string[] = [
  'Fried food',
  'Cream',
  'Cheese',
  'Fatty meat',
  'Butter',
  'Eggs',
  'Processed meat',
  'Pastry',
  'Chocolate',
  'Mayonnaise',
  'Nuts',
  'Spicy food',
  'Onion',
  'Coffee',
  'Alcohol',
];

/** Classes that a user may declare, but that are too broad to learn. */
const GROUP_CLASS_IDS: Partial<Record<FoodGroup, string>> = {
  fish: 'seafood',
  fruit: 'fruit',
  meat: 'meat',
  poultry: 'meat',
  vegetable: 'vegetables',
};

const getWordSequence = memoizeByText((name) => {
  const words = tokenizeName(name).filter((token) => token !== ',');
  return ` ${words.length > 0 ? words.join(' ') : name.trim()} `;
});

/** Normalizes an unrecognized name, cut at a word boundary to a valid trigger name. */
function normalizeUnknownName(name: string): string {
  const text =
    splitWords(name)
      .filter((word) => !/^[,;:()]$/.test(word))
      .join(' ') || name.trim();
  return text.length > MAX_TRIGGER_NAME_LENGTH
    ? text.slice(0, Math.max(0, text.lastIndexOf(' ', MAX_TRIGGER_NAME_LENGTH)))
    : text;
}

function collectTriggerNames(ingredientName: string): Set<string> {
  const { confidence, foods, modifierParentIds, isNegated } = matchIngredient(ingredientName);
  const names = new Set<string>();
  if (isNegated) return names;
  const unknownName = confidence === 'certain' ? '' : normalizeUnknownName(getBaseName(ingredientName));
  if (unknownName !== '') names.add(unknownName);
  for (const { id, parentIds } of foods) {
    names.add(id);
    for (const parentId of parentIds) names.add(parentId);
  }
  for (const parentId of modifierParentIds) names.add(parentId);
  return names;
}

/** Lists the names under which an ingredient can be a trigger: its identity, then its classes and cooking method. */
export const getTriggerNames = memoizeByText((name): readonly string[] => [...collectTriggerNames(name)]);

/** Names with one reading share their `foods` array. */
const keysByReading = new WeakMap<IngredientMatch['foods'], ReadonlySet<string>>();

function getIngredientKeys(ingredientName: string): ReadonlySet<string> {
  const { foods } = matchIngredient(ingredientName);
  const cachedKeys = keysByReading.get(foods);
  if (cachedKeys) return cachedKeys;
  const keys = collectTriggerNames(ingredientName);
  for (const { group, fatPer100g, modifierIds, sourceIds } of foods) {
    for (const sourceId of sourceIds) {
      [sourceId, ...getLexicon().entriesById.get(sourceId)!.parentIds].forEach((id) => keys.add(id));
    }
    const groupClassId = GROUP_CLASS_IDS[group];
    if (groupClassId) keys.add(groupClassId);
    if (fatPer100g > HIGH_FAT_PER_100G && group !== 'seasoning' && group !== 'additive') keys.add('fatty food');
    modifierIds.forEach((id) => keys.add(id));
  }
  if (keys.has('fried food')) keys.add('fried').add('fatty food');
  keysByReading.set(foods, keys);
  return keys;
}

/** Keys that an ingredient must all have to match the trigger; null if the lexicon lacks the trigger. */
const getRequiredKeys = memoizeByText((triggerName): readonly string[] | null => {
  const { ingredient, confidence, modifierParentIds } = matchIngredient(triggerName);
  if (ingredient && confidence === 'certain') {
    return [ingredient.id, ...ingredient.componentIds, ...ingredient.modifierIds];
  }
  // A cooking method on its own, such as "deep-fried", stands for its class.
  const isMethodOnly = modifierParentIds.length > 0 && matchIngredient(`${triggerName} rice`).confidence === 'certain';
  return isMethodOnly ? modifierParentIds : null;
});

/** Matches by identity and parent class, or by whole words if the lexicon lacks `triggerName`. */
export function matchesTrigger(ingredientName: string, triggerName: string): boolean {
  const requiredKeys = getRequiredKeys(triggerName);
  const keys = getIngredientKeys(ingredientName);
  if (keys.has(triggerName)) return true;
  if (requiredKeys) return requiredKeys.every((key) => keys.has(key));
  const words = getWordSequence(ingredientName);
  const triggerWords = getWordSequence(triggerName);
  const index = words.indexOf(triggerWords);
  if (index < 0) return false;
  return !/ (?:no|without)$/.test(words.slice(0, index)) && !words.startsWith('free ', index + triggerWords.length);
}

/**
 * Matches a meal's title against a trigger that no ingredient list shows: a kind of dish, or a name that the lexicon
 * lacks. Other triggers follow the ingredients, which the user may have edited.
 */
export function matchesDishTrigger(title: string, triggerName: string): boolean {
  const trigger = resolveIngredient(triggerName);
  const isDish = !trigger || (trigger.group === 'dish' && !trigger.id.endsWith(' food'));
  return isDish && matchesTrigger(title, triggerName);
}

function filterMatches(ingredientName: string, triggerNames: readonly string[]): string[] {
  return triggerNames.filter((triggerName) => matchesTrigger(ingredientName, triggerName));
}

/** Returns a memoized function that lists which of `triggerNames` match an ingredient. */
export function createTriggerMatcher(triggerNames: readonly string[]): (ingredientName: string) => readonly string[] {
  const lexiconNames = triggerNames.filter((name) => getRequiredKeys(name));
  const otherNames = triggerNames.filter((name) => !getRequiredKeys(name));
  const matchesByReading = new WeakMap<IngredientMatch['foods'], readonly string[]>();
  const listLexiconMatches = (ingredientName: string): readonly string[] => {
    const { foods } = matchIngredient(ingredientName);
    let matches = matchesByReading.get(foods);
    if (!matches) matchesByReading.set(foods, (matches = filterMatches(ingredientName, lexiconNames)));
    return matches;
  };
  return otherNames.length === 0
    ? listLexiconMatches
    : memoizeByText((name) => listLexiconMatches(name).concat(filterMatches(name, otherNames)));
}
