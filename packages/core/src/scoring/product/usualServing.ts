import { type FoodGroup, HIGH_FAT_PER_100G, LOW_FAT_PER_100G, type ResolvedIngredient } from '../../ingredients';
import type { ProductPart } from './productParts';
import { findProductKind, getKindRank } from './productKind';

const DEFAULT_SERVING_GRAMS = 100;
const READY_MEAL_GRAMS = 300;
const SAUCE_OR_SOUP_GRAMS = 150;
const BAR_GRAMS = 45;
const SNACK_GRAMS = 30;
const MIN_SERVING_GRAMS = 5;
const MIN_READY_MEAL_PART_PERCENT = 5;
/** A drink, a fruit or a staple with more fat per 100 g than this is a dry mix, a sauce or a snack. */
const MAX_WATERY_FAT_PER_100G = 10;

/** Kinds that are sold, or eaten from the package, in another amount than they add to a meal. */
const SERVING_GRAMS_BY_CLASS = new Map([
  ['cooking spray', 1],
  ['oil', 14],
  ['ice cream', 90],
  ['cream', 30],
  ['coconut milk', 80],
  ['evaporated milk', 30],
  ['cocoa', 30],
  ['seeds', 30],
  ['sugar', 30],
  ['pizza', 160],
  ['soup', 250],
  ['salad', 150],
  ['burger', 115],
  ['porridge', 50],
]);
const WATERY_GROUPS: readonly FoodGroup[] = ['drink', 'fruit', 'vegetable', 'grain', 'legume', 'dairy'];
const DRY_GROUPS: readonly FoodGroup[] = ['additive', 'grain', 'seasoning', 'sweet'];
const DRY_SERVING_GRAMS_BY_GROUP: Partial<Record<FoodGroup, number>> = { dish: 85, drink: 30, grain: 70, sauce: 20 };
const PROTEIN_GROUPS: readonly FoodGroup[] = ['meat', 'poultry', 'fish'];

function isReadyMeal(parts: readonly ProductPart[]): boolean {
  const mainParts = parts.filter(({ sharePercent }) => sharePercent >= MIN_READY_MEAL_PART_PERCENT);
  return (
    mainParts.some(({ ingredient }) => ingredient && PROTEIN_GROUPS.includes(ingredient.group)) &&
    mainParts.some(({ ingredient }) => ingredient && /(?:rice|pasta|noodles|potato|semolina)$/.test(ingredient.id))
  );
}

function isDryMix(parts: readonly ProductPart[]): boolean {
  const firstGroup = parts[0]?.ingredient?.group;
  return (
    firstGroup !== undefined &&
    DRY_GROUPS.includes(firstGroup) &&
    parts.every(
      ({ ingredient }) => ingredient?.id !== 'water' && !(ingredient && PROTEIN_GROUPS.includes(ingredient.group)),
    )
  );
}

function getKindServingGrams({ id, parentIds, group, portionGrams }: ResolvedIngredient, fatPer100g: number): number {
  const classId = [id, ...parentIds].find((candidate) => SERVING_GRAMS_BY_CLASS.has(candidate));
  if (classId) return SERVING_GRAMS_BY_CLASS.get(classId)!;
  const isWatery = WATERY_GROUPS.includes(group);
  if (id === 'chips' && fatPer100g > MAX_WATERY_FAT_PER_100G) return SNACK_GRAMS;
  if (fatPer100g > HIGH_FAT_PER_100G && isWatery) return SNACK_GRAMS;
  if (fatPer100g > MAX_WATERY_FAT_PER_100G && isWatery) return Math.min(portionGrams, DEFAULT_SERVING_GRAMS);
  return Math.max(MIN_SERVING_GRAMS, portionGrams);
}

/** Returns the usual portion of the kind of food that the product's name, or else its main ingredient, shows. */
export function getUsualServingGrams(productName: string, parts: readonly ProductPart[], fatPer100g: number): number {
  const namedKind = findProductKind(productName);
  if (/\bbars?\b/i.test(productName) && namedKind?.group !== 'dairy' && namedKind?.group !== 'dish') return BAR_GRAMS;
  const canBeMeal = !namedKind || (getKindRank(namedKind) < 3 && fatPer100g <= HIGH_FAT_PER_100G);
  if (canBeMeal && isReadyMeal(parts)) return READY_MEAL_GRAMS;

  // A fatty product named "Honey" is a candy, and not honey.
  const isContradicted = namedKind !== null && namedKind.fatPer100g < 1 && fatPer100g > 2 * LOW_FAT_PER_100G;
  const isNamed =
    namedKind !== null &&
    !isContradicted &&
    (getKindRank(namedKind) >= 1 || namedKind.group === parts[0]?.ingredient?.group);
  const kind = isNamed ? namedKind : (parts[0]?.ingredient ?? namedKind);
  if (!kind) return fatPer100g > HIGH_FAT_PER_100G ? BAR_GRAMS : DEFAULT_SERVING_GRAMS;
  if (kind.id === 'water' && fatPer100g > LOW_FAT_PER_100G && fatPer100g <= HIGH_FAT_PER_100G)
    return SAUCE_OR_SOUP_GRAMS;

  const maxGrams =
    (kind.id !== 'filled pasta' && isDryMix(parts) ? DRY_SERVING_GRAMS_BY_GROUP[kind.group] : undefined) ?? Infinity;
  // Starch or spice as the first ingredient of a fatty product says nothing of the portion.
  const minGrams =
    !isNamed && kind.group !== 'fat' && fatPer100g > MAX_WATERY_FAT_PER_100G && parts.length > 1 ? SNACK_GRAMS : 0;
  return Math.max(minGrams, Math.min(getKindServingGrams(kind, fatPer100g), maxGrams));
}
