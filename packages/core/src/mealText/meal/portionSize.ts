import type { PortionCounts } from '../../dishes/dish';
import type { ResolvedIngredient } from '../../ingredients';
import { getUnitGrams, isMeasuredUnit } from '../units';
import type { Amount } from './groupItems';

/** In a meal these hold one usual portion, unlike the family-size packages of a recipe. */
const SINGLE_PORTION_UNITS = new Set(['portion', 'bag', 'carton', 'container', 'pack', 'package', 'packet', 'pot']);
const SNACK_BAR_GRAMS = 45;
/** Below this, "a cheese" or "a popcorn" means a portion and not one piece. */
const MIN_SINGLE_PIECE_GRAMS = 8;
/** Above this, a piece is a joint for a table, and "a leg of lamb" means a portion of it. */
const MAX_SINGLE_PIECE_GRAMS = 350;
/** From this count on, "8 sushi" and "10 chips" mean pieces and not portions. */
const MIN_SLICE_COUNT = 4;
const STANDARD_PIZZA_INCHES = 12;
const STANDARD_SUB_INCHES = 6;

/** Returns the grams that `amount` gives for a single food; undefined if the food and its amount are both unknown. */
export function getFoodGrams(amount: Amount, ingredient: ResolvedIngredient | null): number | undefined {
  const { count, unitId, sizeFactor, hasArticle, isWhole } = amount;
  const pieceGrams = ingredient?.pieceGrams ?? 0;
  const isOnePiece = hasArticle && pieceGrams >= MIN_SINGLE_PIECE_GRAMS && pieceGrams <= MAX_SINGLE_PIECE_GRAMS;
  let unitGrams: number | null | undefined;
  if (unitId === 'bar' && !isWhole) unitGrams = SNACK_BAR_GRAMS;
  else if (unitId && (isWhole || !SINGLE_PORTION_UNITS.has(unitId))) unitGrams = getUnitGrams(unitId, ingredient);
  else if (!unitId && (count !== undefined || isOnePiece || isWhole)) unitGrams = getUnitGrams(null, ingredient);
  else unitGrams = ingredient?.portionGrams;
  return typeof unitGrams === 'number' ? unitGrams * (count ?? 1) * sizeFactor : undefined;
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
