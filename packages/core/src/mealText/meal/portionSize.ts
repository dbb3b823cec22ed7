import type { PortionCounts } from '../../dishes/dish';
import { guessIngredient } from '../component';
import { getUnitGrams, isMeasuredUnit } from '../units';
import { type Amount, isPluralName } from './mealItem';

/** In a meal these hold one usual portion, unlike the family-size packages of a recipe. */
const SINGLE_PORTION_UNITS = new Set(['portion', 'bag', 'carton', 'container', 'pack', 'package', 'packet', 'pot']);
const SNACK_BAR_GRAMS = 45;
/** Below this, "a popcorn" and "2 peanut butter" mean portions and not pieces. */
const MIN_SINGLE_PIECE_GRAMS = 8;
/** Above this, a piece is a joint for a table, and "a leg of lamb" means a portion of it. */
const MAX_SINGLE_PIECE_GRAMS = 350;
/** Up to this piece weight, a plural without a number means two: "eggs", "sausages". */
const MAX_PLURAL_PIECE_GRAMS = 110;
/** From this count on, "8 sushi" and "10 chips" mean pieces and not portions. */
const MIN_SLICE_COUNT = 4;
const STANDARD_PIZZA_INCHES = 12;
const STANDARD_SUB_INCHES = 6;

/** Returns the grams of one counted unit of the food `name`; null if the food and the unit's weight are unknown. */
function getCountedUnitGrams(amount: Amount, name: string): number | null {
  const { count, unitId, hasArticle } = amount;
  const ingredient = guessIngredient(name);
  // People halve a sharing pack, not a single portion: "half a packet of biscuits", "half a toblerone".
  const isWhole = amount.isWhole === true || ((count ?? 1) < 1 && unitId !== 'portion');
  if (isWhole && !unitId && ingredient?.triggerClass === 'chocolate') return getUnitGrams('bar', ingredient);
  if (unitId === 'bar' && !isWhole) return SNACK_BAR_GRAMS;
  const isPieceUnit = unitId === 'slice' || unitId === 'piece';
  if (unitId && !isPieceUnit && (isWhole || !SINGLE_PORTION_UNITS.has(unitId))) return getUnitGrams(unitId, ingredient);
  if (!ingredient) return null;

  const { portionGrams, triggerClass, id } = ingredient;
  const pieceGrams = getUnitGrams(isPieceUnit ? unitId : null, ingredient)!;
  const isPlural = isPluralName(name);
  if (unitId && !isPieceUnit) return portionGrams;
  if (count === undefined && !hasArticle && !isWhole && !unitId) {
    const isPair =
      isPlural && triggerClass && !id.endsWith('s') && ingredient.pieceGrams && pieceGrams <= MAX_PLURAL_PIECE_GRAMS;
    return isPair ? Math.max(portionGrams, 2 * pieceGrams) : portionGrams;
  }
  const isTooSmall =
    pieceGrams < MIN_SINGLE_PIECE_GRAMS &&
    !isPieceUnit &&
    ((count ?? 1) <= 1 || (!isPlural && count! < MIN_SLICE_COUNT));
  const isTooLarge = pieceGrams > MAX_SINGLE_PIECE_GRAMS && count === undefined && !isWhole;

  return isTooSmall || isTooLarge ? portionGrams : pieceGrams;
}

/** Returns the grams that `amount` gives for a single food; undefined if they are unknown. */
export function getFoodGrams(amount: Amount, name: string): number | undefined {
  const unitGrams = getCountedUnitGrams(amount, name);
  return unitGrams === null ? undefined : unitGrams * (amount.count ?? 1) * amount.sizeFactor;
}

/** Returns how many portions of a dish, of `portionGrams` each, `amount` gives before its size factor. */
export function getDishPortionCount(amount: Amount, dish: PortionCounts, portionGrams: number): number {
  const { count = 1, unitId, hasArticle, isWhole, sizeFactor } = amount;
  const { pieceCount, sliceCount, portionsPerWhole } = dish;
  if (unitId === 'inch') {
    return portionsPerWhole ? portionsPerWhole * (count / STANDARD_PIZZA_INCHES) ** 2 : count / STANDARD_SUB_INCHES;
  }
  if (unitId === 'slice' || unitId === 'piece') return count / (pieceCount ?? sliceCount ?? 1);
  if (unitId) return isMeasuredUnit(unitId) ? (count * getUnitGrams(unitId, null)!) / portionGrams : count;

  const isCounted = amount.count !== undefined || hasArticle === true;
  // A pizza is ordered whole and by size. "A cheesecake" is a slice, though "half a cheesecake" is not half a slice.
  const isWholePizza = sliceCount !== undefined && (isCounted || sizeFactor !== 1);
  if (portionsPerWhole && (isWhole || isWholePizza || count < 1)) return count * portionsPerWhole;
  if (sliceCount && count >= MIN_SLICE_COUNT) return count / sliceCount;
  return isCounted && count >= 1 ? count / (pieceCount ?? 1) : count;
}
