import { resolveIngredient } from '../../ingredients';
import { guessIngredient, isInClass, isInGroup } from '../component';
import type { Venue } from '../keywords';
import { composeDish, findHead } from './composeDish';
import { composeFoods, createFoodComponent, FILLING_GROUPS, USUAL_AMOUNT } from './composeFoods';
import { isMainProtein } from './editDish';
import { type ComposedItem, isUnknownPhrase, type MealItem } from './mealItem';
import { joinPhrases, type Phrase, scanPhrases } from './scanPhrases';

/** Turns "gluten free" and "cheese flavored" into descriptors, since they name no food that is present. */
function mergeSuffixes(phrases: readonly Phrase[]): Phrase[] {
  const mergedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const kind = phrase.term?.kind;
    const previous = mergedPhrases[mergedPhrases.length - 1];
    if (previous && (kind === 'negationSuffix' || (kind === 'imitationSuffix' && previous.term && !previous.dish))) {
      mergedPhrases.pop();
      mergedPhrases.push({ text: joinPhrases([previous, phrase]), tokens: [], term: { kind: 'descriptor' } });
    } else {
      mergedPhrases.push(phrase);
    }
  }
  return mergedPhrases;
}

/**
 * Turns one item into ingredients with weights. Unknown words stay among them as an unrecognized ingredient.
 * `lineVenue`, a venue named anywhere in the line, applies to a dish that has none of its own.
 */
export function composeItem(item: MealItem, isFollowedByWith: boolean, lineVenue?: Venue): ComposedItem {
  const typedPhrases = mergeSuffixes(item.phrases);
  const defaultDishName = item.venue?.defaultDishName;
  if (defaultDishName && !findHead(typedPhrases) && typedPhrases.some(({ text }) => isInGroup(text, FILLING_GROUPS))) {
    typedPhrases.push(...scanPhrases(defaultDishName));
  }
  const head = findHead(typedPhrases);
  // A region or style adds nothing to a known dish or a fatty food, but "goan prawns" are an unknown dish.
  const isVarietyKnown = head !== undefined || typedPhrases.some(({ text }) => guessIngredient(text)?.triggerClass);
  const phrases = typedPhrases.filter(
    (phrase) => !(isVarietyKnown && phrase.keyword?.kind === 'variety' && isUnknownPhrase(phrase)),
  );
  const unknownText = joinPhrases(phrases.filter(isUnknownPhrase));
  const knownPhrases = phrases.filter((phrase) => !isUnknownPhrase(phrase));
  const foods = head ? [] : composeFoods(phrases, item);
  // The lexicon takes an unknown word before a fruit for a variety. In a meal it may be a second food.
  const isUnknownHidden = unknownText !== '' && foods.every(({ name }) => resolveIngredient(name));
  const knownFoods = isUnknownHidden && !head ? composeFoods(knownPhrases, item) : foods;
  const components = head
    ? composeDish(head, knownPhrases, { ...item, venue: item.venue ?? lineVenue }, isFollowedByWith)
    : knownFoods;
  if (isUnknownHidden) components.push({ name: unknownText });
  if (item.isCombo && components.some(({ name }) => isInClass(name, ['hamburger bun', 'fried food']))) {
    components.push(createFoodComponent('french fries', USUAL_AMOUNT));
  }
  const isProteinAssumed = head?.dish?.hasProteinChoice && !joinPhrases(phrases).split(' ').some(isMainProtein);
  const assumedProtein = isProteinAssumed ? components.find(({ name }) => isMainProtein(name)) : undefined;
  return { components, isDish: head !== undefined, assumedProtein };
}
