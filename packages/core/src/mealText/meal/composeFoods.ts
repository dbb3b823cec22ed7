import type { FoodGroup } from '../../ingredients';
import { type Component, isInGroup, PROTEIN_GROUPS } from '../component';
import type { Venue } from '../keywords';
import { type Amount, isFoodPhrase, type MealItem } from './mealItem';
import { getFoodGrams } from './portionSize';
import { joinPhrases, type Phrase } from './scanPhrases';

export const FILLING_GROUPS: readonly FoodGroup[] = [...PROTEIN_GROUPS, 'cheese', 'egg', 'vegetable'];
export const USUAL_AMOUNT: Amount = { sizeFactor: 1 };

/** Neighbouring foods of two of these categories are separate foods: "chicken rice broccoli". */
const PLATE_CATEGORIES: Partial<Record<FoodGroup, string>> = {
  cheese: 'cheese',
  egg: 'egg',
  fish: 'protein',
  grain: 'starch',
  legume: 'legume',
  meat: 'protein',
  poultry: 'protein',
  vegetable: 'vegetable',
};

function areSeparateFoods(first: Phrase, second: Phrase): boolean {
  if (first.dish || second.dish || first.term?.kind !== 'food' || second.term?.kind !== 'food') return true;
  const [firstEntry, secondEntry] = [first.term.entry, second.term.entry];
  // "Gelato tea" and "doritos dip" are no kinds of tea and dip.
  if (
    firstEntry.triggerClass &&
    (secondEntry.group === 'drink' || (firstEntry.group === 'snack' && secondEntry.group === 'sauce'))
  )
    return true;
  if (secondEntry.role !== undefined) return false;
  if (second.text === 'toast' && firstEntry.group !== 'grain' && firstEntry.group !== 'bakery') return true;
  const isSavory = FILLING_GROUPS.includes(firstEntry.group) && firstEntry.group !== 'vegetable';
  if (isSavory && /^(?:bap|cob|roll|bagel|ciabatta|croissant|flatbread|focaccia|pitt?a)s?$/.test(second.text))
    return true;
  if (firstEntry.parentIds.concat(firstEntry.id).includes('pasta') && secondEntry.group === 'sauce') return true;
  const firstCategory = PLATE_CATEGORIES[firstEntry.group];
  const secondCategory = PLATE_CATEGORIES[secondEntry.group];
  if (!firstCategory || !secondCategory) return false;
  return firstCategory !== secondCategory || firstEntry.parentIds.includes('processed meat');
}

/** Splits phrases into runs that each name one food or dish. Describing words stay with the food that follows. */
export function splitFoodRuns(
  phrases: readonly Phrase[],
  isSeparate: (first: Phrase, second: Phrase) => boolean,
): Phrase[][] {
  const runs: Phrase[][] = [];
  let startIndex = 0;
  let lastFoodIndex = -1;
  phrases.forEach((phrase, index) => {
    if (!isFoodPhrase(phrase)) return;
    if (lastFoodIndex >= 0 && isSeparate(phrases[lastFoodIndex]!, phrase)) {
      runs.push(phrases.slice(startIndex, lastFoodIndex + 1));
      startIndex = lastFoodIndex + 1;
    }
    lastFoodIndex = index;
  });
  return [...runs, phrases.slice(startIndex)];
}

export function createFoodComponent(name: string, amount: Amount): Component {
  return { name, portionGrams: getFoodGrams(amount, name) };
}

export const isFriedAtVenue = (name: string, venue: Venue | undefined, typedText: string): boolean =>
  venue?.isFried === true && isInGroup(name, PROTEIN_GROUPS) && !/grilled|steamed|fried/.test(typedText);

export function composeFoods(phrases: readonly Phrase[], { amount, venue }: MealItem): Component[] {
  const names = splitFoodRuns(phrases, areSeparateFoods).map(joinPhrases);
  // The amount counts the eggs of "2 eggs toast", but the toast of "2 slices of peanut butter toast".
  const countedIndex = names.at(-1)!.endsWith('toast') && !names[0]!.endsWith('s') ? names.length - 1 : 0;
  return names.map((name, index) =>
    createFoodComponent(
      isFriedAtVenue(name, venue, name) ? `fried ${name}` : name,
      index === countedIndex ? amount : USUAL_AMOUNT,
    ),
  );
}
