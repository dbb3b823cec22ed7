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

/** The result may repeat a name. */
function collectTriggerNames(
  ingredientName: string,
  { confidence, foods, modifierParentIds, isNegated }: IngredientMatch,
): string[] {
  const names: string[] = [];
  if (isNegated) return names;
  const unknownName = confidence === 'certain' ? '' : normalizeUnknownName(getBaseName(ingredientName));
  if (unknownName !== '') names.push(unknownName);
  foods.forEach(({ id, parentIds }) => names.push(id, ...parentIds));
  names.push(...modifierParentIds);
  return names;
}

/** Lists the names under which an ingredient can be a trigger: its identity, then its classes and cooking method. */
export const getTriggerNames = memoizeByText((name): readonly string[] => [
  ...new Set(collectTriggerNames(name, matchIngredient(name))),
]);

/** Lists the trigger names of an ingredient, and the broader classes and sources that are matched but never learned. */
function listIngredientKeys(ingredientName: string): readonly string[] {
  const match = matchIngredient(ingredientName);
  const keys = collectTriggerNames(ingredientName, match);
  for (const { group, fatPer100g, modifierIds, sourceIds } of match.foods) {
    sourceIds.forEach((id) => keys.push(id, ...getLexicon().entriesById.get(id)!.parentIds));
    const groupClassId = GROUP_CLASS_IDS[group];
    if (groupClassId) keys.push(groupClassId);
    if (fatPer100g > HIGH_FAT_PER_100G && group !== 'seasoning' && group !== 'additive') keys.push('fatty food');
    keys.push(...modifierIds);
  }
  if (keys.includes('fried food')) keys.push('fried', 'fatty food');
  return keys;
}

const getIngredientKeys = memoizeByText(listIngredientKeys);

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

function matchesKeys(keys: readonly string[], triggerName: string, requiredKeys: readonly string[]): boolean {
  return keys.includes(triggerName) || requiredKeys.every((key) => keys.includes(key));
}

/** Matches by identity and parent class, or by whole words if the lexicon lacks `triggerName`. */
export function matchesTrigger(ingredientName: string, triggerName: string): boolean {
  const requiredKeys = getRequiredKeys(triggerName);
  const keys = getIngredientKeys(ingredientName);
  if (requiredKeys) return matchesKeys(keys, triggerName, requiredKeys);
  if (keys.includes(triggerName)) return true;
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

/** Returns a memoized function that lists which of `triggerNames` match an ingredient. */
export function createTriggerMatcher(triggerNames: readonly string[]): (ingredientName: string) => readonly string[] {
  const lexiconNames = triggerNames.filter((name) => getRequiredKeys(name));
  const otherNames = triggerNames.filter((name) => !getRequiredKeys(name));
  const requiredKeyLists = lexiconNames.map((name) => getRequiredKeys(name)!);
  const filterByKeys = (keys: readonly string[]): string[] =>
    lexiconNames.filter((name, index) => matchesKeys(keys, name, requiredKeyLists[index]!));
  // Names with one reading share their `foods` array.
  const matchesByReading = new WeakMap<IngredientMatch['foods'], readonly string[]>();
  const listLexiconMatches = (ingredientName: string): readonly string[] => {
    const { foods } = matchIngredient(ingredientName);
    let matches = matchesByReading.get(foods);
    if (!matches) matchesByReading.set(foods, (matches = filterByKeys(listIngredientKeys(ingredientName))));
    return matches;
  };
  return otherNames.length === 0
    ? listLexiconMatches
    : memoizeByText((name) =>
        listLexiconMatches(name).concat(otherNames.filter((triggerName) => matchesTrigger(name, triggerName))),
      );
}
