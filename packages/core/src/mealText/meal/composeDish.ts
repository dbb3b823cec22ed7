import { listDishIngredients } from '../../dishes/dish';
import { type Component, isInGroup, scaleComponents, sumGrams } from '../component';
import { createFoodComponent, isFriedAtVenue, splitFoodRuns, USUAL_AMOUNT } from './composeFoods';
import { addModifier, addQualifier, combineDishes, applyPlantBasedClaim } from './editDish';
import { type ComposedItem, isFoodPhrase, isPluralName, type MealItem } from './mealItem';
import { getDishPortionCount } from './portionSize';
import { joinPhrases, type Phrase } from './scanPhrases';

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

/** Dishes in which "chicken" and "turkey" are breast meat. */
const BREAST_MEAT_DISH_PATTERN = /\b(?:sandwich|sarnie|sub|wrap|baguette|congee|salad|skewer|soup|stir ?fr)/;

const selectBreastMeat = (phrase: Phrase): Phrase =>
  /^(?:chicken|turkey)$/.test(phrase.text) ? { ...phrase, text: `${phrase.text} breast` } : phrase;

export function composeDish(
  head: Phrase,
  phrases: readonly Phrase[],
  { amount, venue }: MealItem,
  isFollowedByWith: boolean,
): Component[] {
  const otherPhrases = phrases.filter((phrase) => phrase !== head);
  const qualifiers = listQualifiers(
    BREAST_MEAT_DISH_PATTERN.test(head.text) ? otherPhrases.map(selectBreastMeat) : otherPhrases,
  );
  const isFilled = qualifiers.length > 0 || (isFollowedByWith && head.form?.isFilledByWith === true);
  const form = isFilled || !head.dish ? head.form : undefined;

  let components: Component[];
  if (form) {
    const fillings = qualifiers.flatMap(({ components, isDish }) =>
      // A dish brings its sauce or coating into the filling, so it may weigh twice as much.
      scaleComponents(components, Math.min(1, (form.maxFillingGrams * (isDish ? 2 : 1)) / sumGrams(components))),
    );
    components = [
      ...fillings.map((part) =>
        isFriedAtVenue(part.name, venue, joinPhrases(phrases)) ? { ...part, name: `fried ${part.name}` } : part,
      ),
      // A "McChicken sandwich" brings its own bun.
      ...(fillings.some(({ name }) => name === 'hamburger bun') ? [] : listDishIngredients(form.base)),
    ];
    if (!isFilled) components.push({ name: `${head.text} contents` });
  } else {
    components = [...head.dish!.ingredients];
    for (const qualifier of qualifiers) {
      if (qualifier.isDish) components = combineDishes(components, qualifier.components);
      else components = addQualifier(components, qualifier.components[0]!, head, qualifier === qualifiers[0]);
    }
  }
  if (venue) components.push(...listDishIngredients((form ?? head.dish!).restaurantGrams ?? {}));
  for (const { term, text } of otherPhrases) {
    if (term?.kind === 'modifier') components = addModifier(components, term.modifier);
    if (term?.kind === 'plantBased') components = applyPlantBasedClaim(components, text);
  }

  // The number in "3 egg omelette" counts eggs.
  const eggs =
    phrases[0]?.text === 'egg' && !head.text.endsWith('s') ? components.find(({ name }) => name === 'egg') : undefined;
  if (eggs && eggs === components[0] && !form && amount.count !== undefined) {
    return scaleComponents(components, createFoodComponent('egg', amount).portionGrams! / eggs.portionGrams!);
  }
  // "An onion rings" is an order and not one ring.
  const hasArticle = amount.hasArticle && !isPluralName(head.text);
  const portionCount = getDishPortionCount({ ...amount, hasArticle }, form ?? head.dish!, sumGrams(components));
  return scaleComponents(components, portionCount * amount.sizeFactor);
}

/** Returns the dish or form that the other phrases qualify. */
export function findHead(phrases: readonly Phrase[]): Phrase | undefined {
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
