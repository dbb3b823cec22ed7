import { listDishIngredients } from '../../dishes/dish';
import { type FoodGroup, resolveIngredient } from '../../ingredients';
import { type Component, isInClass, isInGroup, scaleComponents, sumGrams } from '../component';
import { addModifier, addQualifier, combineDishes, makePlantBased, PROTEIN_GROUPS } from './editDish';
import { type Amount, isFoodPhrase, isUnknownPhrase, type MealItem } from './mealItem';
import { getDishPortionCount, getFoodGrams } from './portionSize';
import { joinPhrases, type Phrase } from './scanPhrases';

export type ComposedItem = { components: Component[]; isDish: boolean };

const USUAL_AMOUNT: Amount = { sizeFactor: 1 };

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
  if (secondEntry.role !== undefined) return false;
  if (second.text === 'toast' && firstEntry.group !== 'grain' && firstEntry.group !== 'bakery') return true;
  if (firstEntry.parentIds.concat(firstEntry.id).includes('pasta') && secondEntry.group === 'sauce') return true;
  const firstCategory = PLATE_CATEGORIES[firstEntry.group];
  const secondCategory = PLATE_CATEGORIES[secondEntry.group];
  if (!firstCategory || !secondCategory) return false;
  return firstCategory !== secondCategory || firstEntry.parentIds.includes('processed meat');
}

/** Splits phrases into runs that each name one food or dish. Describing words stay with the food that follows. */
function splitFoodRuns(phrases: readonly Phrase[], isSeparate: (first: Phrase, second: Phrase) => boolean): Phrase[][] {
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

function createFoodComponent(name: string, amount: Amount): Component {
  return { name, portionGrams: getFoodGrams(amount, name) };
}

function composeFoods(phrases: readonly Phrase[], { amount, venue }: MealItem): Component[] {
  const isFriedByDefault = venue?.keyword?.kind === 'venue' && venue.keyword.isFried;
  const names = splitFoodRuns(phrases, areSeparateFoods).map(joinPhrases);
  // The amount counts the eggs of "2 eggs toast", but the toast of "2 slices of peanut butter toast".
  const countedIndex = names.at(-1)!.endsWith('toast') && !names[0]!.endsWith('s') ? names.length - 1 : 0;
  return names.map((name, index) => {
    const isFried = isFriedByDefault && isInGroup(name, PROTEIN_GROUPS) && !/grilled|steamed|fried/.test(name);
    return createFoodComponent(isFried ? `fried ${name}` : name, index === countedIndex ? amount : USUAL_AMOUNT);
  });
}

const isSingleIngredient = ({ term }: Phrase): boolean => term?.kind === 'food' && term.entry.group !== 'dish';

/** Lists one usual portion of each food or dish in `phrases`. */
function listQualifiers(phrases: readonly Phrase[]): ComposedItem[] {
  const isSeparate = (first: Phrase, { dish, term }: Phrase): boolean =>
    Boolean(first.dish ?? dish) || term?.kind !== 'food' || term.entry.role === undefined;
  return splitFoodRuns(phrases, isSeparate).flatMap((run): ComposedItem[] => {
    const phrase = run.find(isFoodPhrase);
    if (!phrase) return [];
    // A word such as "chili" qualifies a dish as the ingredient, not as the dish of that name.
    const { dish, form }: Partial<Phrase> = isSingleIngredient(phrase) ? {} : phrase;
    const ingredients = dish?.ingredients ?? (form && listDishIngredients(form.base));
    return [
      {
        components: [...(ingredients ?? [createFoodComponent(joinPhrases(run), USUAL_AMOUNT)])],
        isDish: ingredients !== undefined,
      },
    ];
  });
}

function composeDish(head: Phrase, phrases: readonly Phrase[], amount: Amount, isFollowedByWith: boolean): Component[] {
  const otherPhrases = phrases.filter((phrase) => phrase !== head);
  const qualifiers = listQualifiers(otherPhrases);
  const isFilled = qualifiers.length > 0 || (isFollowedByWith && head.form?.isFilledByWith === true);
  const form = isFilled || !head.dish ? head.form : undefined;

  let components: Component[];
  if (form) {
    const fillings = qualifiers.flatMap(({ components, isDish }) =>
      // A dish brings its sauce or coating into the filling, so it may weigh twice as much.
      scaleComponents(components, Math.min(1, (form.maxFillingGrams * (isDish ? 2 : 1)) / sumGrams(components))),
    );
    components = [...fillings, ...listDishIngredients(form.base)];
    if (!isFilled) components.push({ name: `${head.text} contents` });
  } else {
    components = [...head.dish!.ingredients];
    for (const qualifier of qualifiers) {
      if (qualifier.isDish) components = combineDishes(components, qualifier.components);
      else components = addQualifier(components, qualifier.components[0]!, head, qualifier === qualifiers[0]);
    }
  }
  for (const { term, text } of otherPhrases) {
    if (term?.kind === 'modifier') components = addModifier(components, term.modifier);
    if (term?.kind === 'plantBased') components = makePlantBased(components, text);
  }

  // The number in "3 egg omelette" counts eggs.
  const eggs =
    phrases[0]?.text === 'egg' && !head.text.endsWith('s') ? components.find(({ name }) => name === 'egg') : undefined;
  if (eggs && eggs === components[0] && !form && amount.count !== undefined) {
    return scaleComponents(components, createFoodComponent('egg', amount).portionGrams! / eggs.portionGrams!);
  }
  const portionCount = getDishPortionCount(amount, form ?? head.dish!, sumGrams(components));
  return scaleComponents(components, portionCount * amount.sizeFactor);
}

/** Returns the dish or form that the other phrases qualify. */
function findHead(phrases: readonly Phrase[]): Phrase | undefined {
  const [last, ...earlierPhrases] = phrases.filter(isFoodPhrase).reverse();
  if (!last) return undefined;
  if (last.dish ?? (last.form && (last.form.isFilledByWith ?? !isSingleIngredient(last)))) return last;
  // Before another food, "chili" is the ingredient: "chili prawns".
  const dishPhrase = earlierPhrases.find(
    (phrase) => phrase.dish && !(isSingleIngredient(phrase) && isInGroup(phrase.text, ['seasoning', 'vegetable'])),
  );
  // "Mushroom pasta" is a dish; "penne pasta" and "pasta" are the ingredient.
  const hasFilling = earlierPhrases.some(({ text }) => !isInGroup(text, ['grain', 'bakery']));
  return dishPhrase ?? (last.form && hasFilling ? last : undefined);
}

/** Turns one item into ingredients with weights. Unknown words stay among them as an unrecognized ingredient. */
export function composeItem(item: MealItem, isFollowedByWith: boolean): ComposedItem {
  const phrases = mergeSuffixes(item.phrases);
  const head = findHead(phrases);
  const unknownText = joinPhrases(phrases.filter(isUnknownPhrase));
  if (!head) {
    const components = composeFoods(phrases, item);
    // The lexicon takes an unknown word before a fruit for a variety. In a meal it may be a second food.
    const isUnknownHidden = unknownText !== '' && components.every(({ name }) => resolveIngredient(name));
    if (!isUnknownHidden) return { components, isDish: false };
  }
  const knownPhrases = phrases.filter((phrase) => !isUnknownPhrase(phrase));
  const components = head
    ? composeDish(head, knownPhrases, item.amount, isFollowedByWith)
    : composeFoods(knownPhrases, item);
  if (unknownText !== '') components.push({ name: unknownText });
  if (item.isCombo && components.some(({ name }) => isInClass(name, ['hamburger bun', 'frying oil']))) {
    components.push(createFoodComponent('french fries', USUAL_AMOUNT));
  }
  return { components, isDish: head !== undefined };
}
