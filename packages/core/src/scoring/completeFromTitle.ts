import { type DishIngredient, findDish } from '../dishes';
import { createIngredientInput, matchesTrigger, matchIngredient, resolveIngredient } from '../ingredients';
import type { IngredientInput } from '../schemas';

type NameComparator = (first: string, second: string) => boolean;

const isSameFood: NameComparator = (first, second) => {
  const id = resolveIngredient(first)?.id;
  return id !== undefined && id === resolveIngredient(second)?.id;
};
const isRelatedFood: NameComparator = (first, second) =>
  resolveIngredient(first)?.group === resolveIngredient(second)?.group &&
  (matchesTrigger(first, second) || matchesTrigger(second, first));

/** Pairs each input with at most one ingredient of the dish, equal identities first, and copies missing amounts. */
function fillAmounts(
  inputs: readonly IngredientInput[],
  dishIngredients: readonly DishIngredient[],
): IngredientInput[] {
  const unpairedIngredients = [...dishIngredients];
  const dishGrams: (number | undefined)[] = [];
  for (const isPair of [isSameFood, isRelatedFood]) {
    inputs.forEach((input, inputIndex) => {
      if (dishGrams[inputIndex] !== undefined) return;
      const index = unpairedIngredients.findIndex(({ name }) => isPair(input.name, name));
      if (index >= 0) dishGrams[inputIndex] = unpairedIngredients.splice(index, 1)[0]!.portionGrams;
    });
  }
  return inputs.map((input, index) => {
    const portionGrams = input.portionGrams ?? dishGrams[index];
    return portionGrams === undefined ? input : { ...input, portionGrams };
  });
}

/** Turns the "chicken" of a meal titled "Fried chicken" into "fried chicken", unless the list shows the frying fat. */
function addCookingMethod(title: string, inputs: IngredientInput[]): IngredientInput[] {
  const friedFood = matchIngredient(title).foods.find(
    ({ triggerClass, modifierIds }) => triggerClass === 'fried' && modifierIds.length > 0,
  );
  if (!friedFood || inputs.some(({ name }) => matchesTrigger(name, 'fried food') || matchesTrigger(name, 'oil'))) {
    return inputs;
  }
  return inputs.map((input) =>
    matchesTrigger(input.name, friedFood.id)
      ? { ...input, name: createIngredientInput(`${friedFood.modifierIds.join(' ')} ${input.name.toLowerCase()}`).name }
      : input,
  );
}

/** Adds what a meal's title says and its ingredient list omits: amounts, the cooking method, or the whole list. */
export function completeFromTitle(title: string, inputs: IngredientInput[]): IngredientInput[] {
  const isComplete = inputs.length > 0 && inputs.every(({ portionGrams }) => portionGrams !== undefined);
  const dishIngredients = (isComplete ? null : findDish(title))?.ingredients ?? [];
  return inputs.length === 0
    ? dishIngredients.map(({ name, portionGrams }) => createIngredientInput(name, portionGrams))
    : addCookingMethod(title, fillAmounts(inputs, dishIngredients));
}
