import type { ResolvedIngredient } from '../../ingredients';
import { guessIngredient } from '../component';
import type { Measurement } from '../quantity';
import { getUnitGrams, isMassUnit, isMeasuredUnit } from '../units';
import { type LineAmount, PACKAGE_UNIT_PATTERN } from './lineAmount';

/** From this count on, "12 tart shells" are single portions and "48 wrappers (12 oz package)" share one package. */
const MIN_BATCH_COUNT = 6;
/** Diameter of the lexicon's flour tortilla. */
const TORTILLA_INCHES = 8;
const MINI_SIZE_FACTOR = 0.5;

const getTextBefore = (text: string, { startIndex }: Measurement): string =>
  text.slice(Math.max(0, startIndex - 20), startIndex);

const getMeasurementGrams = ({ quantity, unitId }: Measurement, ingredient: ResolvedIngredient | null): number =>
  quantity * (getUnitGrams(unitId, ingredient) ?? 0);

/** Returns the first weight, or else the first volume. */
const findMeasured = (measurements: readonly Measurement[]): Measurement | undefined =>
  measurements.find(({ unitId }) => isMassUnit(unitId)) ?? measurements.find(({ unitId }) => isMeasuredUnit(unitId));

/** Adds up a line that starts with a weight or volume: "1 cup plus 2 tbsp", "1 lb 2 oz". */
function sumMeasuredGrams({ text, measurements }: LineAmount, ingredient: ResolvedIngredient | null): number {
  const isAddition = (measurement: Measurement): boolean =>
    /(?:\bplus|\band|\+) ?(?:an? (?:extra|additional) )?$/i.test(getTextBefore(text, measurement));
  // A weight restates a volume more exactly, and covers the additions before it: "1 cup plus 1 tbsp (235 g)".
  const measured = findMeasured(measurements)!;
  const primary = isAddition(measured) ? measurements[0]! : measured;
  const isRemainder = ({ unitId, startIndex }: Measurement): boolean =>
    primary.unitId === 'pound' && unitId === 'ounce' && startIndex <= primary.endIndex + 1;
  return measurements
    .filter(
      (next) => next === primary || (next.startIndex > primary.startIndex && (isAddition(next) || isRemainder(next))),
    )
    .reduce((total, measurement) => total + getMeasurementGrams(measurement, ingredient), 0);
}

/** Finds the unit of "4 bacon slices" and "6 basil leaves". */
function findTrailingUnitId(text: string): string | null {
  const word = /^[^,(]{0,60}\b(slice|sprig|cube|leaves)s?\b(?! steak)/i.exec(text)?.[1]?.toLowerCase();
  return word === undefined || /\b(?:cut|into|in|with)\b/i.test(text) ? null : word.replace('leaves', 'leaf');
}

function getPieceGrams(
  { text, count, measurements }: LineAmount,
  ingredient: ResolvedIngredient | null,
): number | null {
  const countedUnitId = count === null ? measurements[0]!.unitId : null;
  const isSize = countedUnitId === null || /^(?:small|medium|large)$/.test(countedUnitId);
  const grams = getUnitGrams((isSize ? findTrailingUnitId(text) : null) ?? countedUnitId, ingredient);
  const inches = ingredient?.id === 'tortilla' && /\b(\d{1,2})[ -]?(?:inch|")/i.exec(text)?.[1];
  return grams && inches ? grams * (Number(inches) / TORTILLA_INCHES) ** 2 : grams;
}

/** Tests whether the wording gives the weight of each piece: "2 (14 oz) cans", "4 x 150 g steaks". */
function isWeightPerPiece({ text, count, measurements }: LineAmount, pieceCount: number): boolean {
  if (/\b(?:each|apiece)\b/i.test(text)) return true;
  const packageIndex = text.search(PACKAGE_UNIT_PATTERN);
  if (packageIndex >= 0) return pieceCount < MIN_BATCH_COUNT || !guessIngredient(text.slice(0, packageIndex));
  const { startIndex, unitId } = measurements[0]!;
  const isBeforeName = count !== null && count >= 1 && !/[a-wyz]/i.test(text.slice(0, startIndex));
  // US recipes write "4 (6 ounce) fillets", whereas "3 (150 g) eggs" may be a total.
  return isBeforeName && (unitId === 'ounce' || !text.slice(0, startIndex).includes('('));
}

function getCountedGrams(amount: LineAmount, pieceCount: number, ingredient: ResolvedIngredient | null): number | null {
  const pieceGrams = getPieceGrams(amount, ingredient);
  const measured = findMeasured(amount.measurements);
  if (!measured) {
    const maxGrams =
      ingredient?.group === 'bakery' && pieceCount >= MIN_BATCH_COUNT ? ingredient.portionGrams : Infinity;
    const sizeFactor = /^\W*(?:mini|miniature|bite[- ]sized?)\b/.test(amount.description) ? MINI_SIZE_FACTOR : 1;
    return pieceGrams === null ? null : pieceCount * Math.min(pieceGrams, maxGrams) * sizeFactor;
  }
  const grams = getMeasurementGrams(measured, ingredient);
  if (/\b(?:total|in all)\b/i.test(amount.text)) return grams;
  // Where the wording leaves it open, the reading nearer to the usual piece weight stands.
  const getLogError = (candidateGrams: number): number =>
    Math.abs(Math.log(candidateGrams / (pieceGrams ?? candidateGrams)));
  const isPerPiece = isWeightPerPiece(amount, pieceCount) || getLogError(grams) < getLogError(grams / pieceCount);
  return isPerPiece ? pieceCount * grams : grams;
}

/** Returns the total weight that a line states for `ingredient`; null if it states none or counts an unknown food. */
export function getLineGrams(lineAmount: LineAmount, ingredient: ResolvedIngredient | null): number | null {
  const { text, count } = lineAmount;
  // Amounts after "or" belong to an alternative food.
  const measurements = lineAmount.measurements.filter(
    (measurement, index) =>
      (index === 0 && count === null) ||
      !/\b(?:or|makes|yields?) (?:about |an? |one |two )?$/i.test(getTextBefore(text, measurement)),
  );
  const amount = { ...lineAmount, measurements };
  const [first] = measurements;
  if (count === null && first && isMeasuredUnit(first.unitId)) return sumMeasuredGrams(amount, ingredient);
  const pieceCount = count ?? first?.quantity;
  return pieceCount === undefined ? null : getCountedGrams(amount, pieceCount, ingredient);
}
