import { type Dish, findDish, findDishByName } from '../dishes';
import { matchIngredient, resolveIngredient, type TriggerClass } from '../ingredients';
import { memoizeByText } from '../ingredients/memoize';
import { scanTermSpans } from '../ingredients/parseName';
import { normalizeWord, splitWords, tokenizeName } from '../ingredients/tokenize';
import { CAUTION_FAT_GRAMS } from './scoreRules';

/** The facts that scoring needs about a named food, which is an ingredient or a whole dish. */
export type FoodProfile = {
  identity: string;
  /** False for a best guess: it adds its fat and its flag, and the true food may be fattier. */
  isRecognized: boolean;
  fatPer100g: number;
  portionGrams: number;
  triggerClass: TriggerClass | null;
  isSeasoning: boolean;
  /** The usual ingredients of a dish. */
  ingredientNames: readonly string[];
};

const MAX_SEASONING_GRAMS = 3;
const MIN_DISH_GRAMS = 150;
const DISH_PORTION_RATIO = 10;

function createDishProfile({ name, ingredients }: Dish, isRecognized: boolean): FoodProfile {
  const fatSources = ingredients
    .map((item) => {
      const ingredient = resolveIngredient(item.name);
      return { ingredient, fatGrams: ((ingredient?.fatPer100g ?? 0) * item.portionGrams) / 100 };
    })
    .sort((first, second) => second.fatGrams - first.fatGrams);
  const portionGrams = ingredients.reduce((total, item) => total + item.portionGrams, 0);
  return {
    identity: name,
    isRecognized,
    fatPer100g: (100 * fatSources.reduce((total, { fatGrams }) => total + fatGrams, 0)) / portionGrams,
    portionGrams,
    triggerClass: fatSources[0]?.ingredient?.triggerClass ?? null,
    isSeasoning: false,
    ingredientNames: ingredients.map((item) => item.name),
  };
}

/** Finds the dish that `name` names after any leading descriptors: "homemade butter chicken". */
function findNamedDish(name: string): Dish | null {
  const words = splitWords(name);
  for (const { term, startIndex } of scanTermSpans(words.map(normalizeWord))) {
    const dish = findDishByName(words.slice(startIndex).join(' '));
    if (dish || term.kind !== 'descriptor') return dish;
  }
  return null;
}

function createLexiconProfile(name: string): FoodProfile | null {
  const { ingredient, confidence } = matchIngredient(name);
  if (!ingredient) return null;
  const { id, fatPer100g, portionGrams, triggerClass, group } = ingredient;
  const isSeasoning = group === 'seasoning' || group === 'additive' || portionGrams <= MAX_SEASONING_GRAMS;
  return {
    identity: id,
    isRecognized: confidence === 'certain',
    fatPer100g,
    portionGrams,
    triggerClass,
    isSeasoning,
    ingredientNames: [],
  };
}

/** "Boiled rice" is rice, but "baked ziti" is far richer than pasta. */
function isFarRicher(dish: FoodProfile, plainFood: FoodProfile): boolean {
  const [dishFatGrams, plainFatGrams] = [dish, plainFood].map(
    ({ fatPer100g, portionGrams }) => (fatPer100g * portionGrams) / 100,
  );
  return dishFatGrams! > Math.max(CAUTION_FAT_GRAMS, 2 * plainFatGrams!);
}

const getProfileByName = memoizeByText((name): FoodProfile | null => {
  const { ingredient, isNegated } = matchIngredient(name);
  const lexiconProfile = createLexiconProfile(name);
  const isPlainFood = ingredient?.isExactMatch === true && ingredient.group !== 'dish';
  if (isNegated || (isPlainFood && scanTermSpans(tokenizeName(name)).length === 1)) return lexiconProfile;

  const namedDish = findNamedDish(name);
  if (namedDish) {
    const dishProfile = createDishProfile(namedDish, true);
    return !isPlainFood || isFarRicher(dishProfile, lexiconProfile!) ? dishProfile : lexiconProfile;
  }
  const containedDish = lexiconProfile?.isRecognized ? null : findDish(name);
  return containedDish ? createDishProfile(containedDish, false) : lexiconProfile;
});

/** Describes the food called `name`. `portionGrams` tells 8 g of "chili", the pepper, from 300 g of the dish. */
export function getFoodProfile(name: string, portionGrams = 0): FoodProfile | null {
  const profile = getProfileByName(name);
  const isDishSized =
    profile !== null && portionGrams >= Math.max(MIN_DISH_GRAMS, profile.portionGrams * DISH_PORTION_RATIO);
  const dish = isDishSized ? findDishByName(name) : null;
  return dish ? createDishProfile(dish, true) : profile;
}
