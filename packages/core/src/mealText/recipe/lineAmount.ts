import type { ResolvedIngredient } from '../../ingredients';
import { listMeasurements, type Measurement, NUMBER_WORDS, parseQuantity, QUANTITY_SOURCE } from '../quantity';
import { getUnitGrams, isMassUnit, isMeasuredUnit, UNITS } from '../units';

export type LineAmount = {
  /** The line with its number words spelled as digits; the indexes of `measurements` refer to it. */
  text: string;
  /** A number without a unit: the 2 of "2 onions" and of "2 (14 oz) cans". */
  count: number | null;
  measurements: Measurement[];
  /** The line in lower case, without `count` and `measurements`. */
  description: string;
};

const MIN_SINGLE_PORTION_COUNT = 6;
const PACKAGE_UNIT_SOURCE =
  'can|tin|jar|bag|box|bottle|carton|container|pack|packet|package|pkg|tub|pot|block|bar|envelope|sachet|pouch|tube';
const PACKAGE_UNIT_PATTERN = new RegExp(String.raw`\b(?:${PACKAGE_UNIT_SOURCE})(?:e?s)?\b\.?`, 'i');
const LEADING_PACKAGE_PATTERN = new RegExp(String.raw`^([^a-z]*)(?:${PACKAGE_UNIT_SOURCE}|piece)(?:e?s)?\b`);
const SIZE_SOURCE = 'heaped|heaping|level|rounded|generous|scant|good|big|large|medium|small|thin|thick|packed|full';
const COUNTED_UNIT_SOURCE = `${PACKAGE_UNIT_SOURCE}|pinch|dash|handful|knob|splash|drizzle|dollop|glug|sprinkle|squeeze|bunch|sprig|head|clove|slice|stick|loaf|cup|tablespoon|teaspoon|tbsp|tsp`;
const SIZED_UNIT_PATTERN = new RegExp(String.raw`\b(?:${SIZE_SOURCE}) (?=(?:${COUNTED_UNIT_SOURCE})(?:e?s)?\b)`, 'gi');
const BARE_UNIT_PATTERN = new RegExp(
  `^(?=(?:pinch|dash|handful|knob|splash|drizzle|dollop|bunch) |(?:${COUNTED_UNIT_SOURCE}) of )`,
  'i',
);
const PREFIX_PATTERN =
  /^(?:\(?optional\)?:?|about|approximately|approx\.?|additional|around|scant|up to|(?:(?:finely |grated |the )*(?:juice|zest)(?: and| &)? )+(?:of|from)?) ?/i;
const NUMBER_WORD_PATTERN = new RegExp(`^(${NUMBER_WORDS.join('|')}) (?!spice)`, 'i');
const LEADING_COUNT_PATTERN = new RegExp(String.raw`^(${QUANTITY_SOURCE})(?![\d.]| ?%)(?: ?x\b)?`, 'i');
const TRAILING_COUNT_PATTERN = new RegExp(String.raw`(?:[,:(-]| x)? ?(?<![\d#/.])(${QUANTITY_SOURCE})\)?$`, 'i');

const isLengthUnit = (unitId: string): boolean => UNITS[unitId]?.type === 'length';

function spellQuantityAsDigits(line: string): string {
  return line
    .replace(PREFIX_PATTERN, '')
    .replace(/\b(?:small|medium)(?: to | or |-to-|-)(?=medium|large)/gi, '')
    .replace(SIZED_UNIT_PATTERN, '')
    .replace(/^(?:a |one )?half (?!(?:and|&|n) half|fat)(?:of )?(?:an? )?/i, '1/2 ')
    .replace(/^(?:a )?quarter (?:of )?(?:an? )?/i, '1/4 ')
    .replace(/^(?:a )?(?:couple|few|several)(?: of)? /i, '2 ')
    .replace(/^an? (?!little|bit|lot)/i, '1 ')
    .replace(NUMBER_WORD_PATTERN, (_match, word: string) => `${NUMBER_WORDS.indexOf(word.toLowerCase()) + 1} `)
    .replace(BARE_UNIT_PATTERN, '1 ');
}

export function parseLineAmount(line: string): LineAmount {
  const text = spellQuantityAsDigits(line);
  const allMeasurements = listMeasurements(text);
  const countMatch =
    allMeasurements[0]?.startIndex === 0
      ? null
      : (LEADING_COUNT_PATTERN.exec(text) ?? (allMeasurements.length === 0 ? TRAILING_COUNT_PATTERN.exec(text) : null));

  let description = '';
  let startIndex = 0;
  const countSpans = countMatch
    ? [{ startIndex: countMatch.index, endIndex: countMatch.index + countMatch[0].length }]
    : [];
  for (const span of [...countSpans, ...allMeasurements]) {
    description += `${text.slice(startIndex, span.startIndex)} `;
    startIndex = span.endIndex;
  }
  description = (description + text.slice(startIndex)).toLowerCase();
  // The package word of "1 (14 oz) can tomatoes" follows no number, so it is no measurement.
  description = description.replace(LEADING_PACKAGE_PATTERN, '$1');

  const measurements = allMeasurements.filter(({ unitId }) => !isLengthUnit(unitId));
  const isSizedOnly = !countMatch && measurements.length === 0 && allMeasurements[0]?.startIndex === 0;
  return {
    text,
    count: countMatch ? parseQuantity(countMatch[1]!.toLowerCase()) : isSizedOnly ? 1 : null,
    measurements,
    description,
  };
}

export const hasAmount = ({ count, measurements }: LineAmount): boolean => count !== null || measurements.length > 0;

/** Returns the total weight that a line states for `ingredient`; null if it states none or counts an unknown food. */
export function getLineGrams(
  { text, count, measurements: allMeasurements }: LineAmount,
  ingredient: ResolvedIngredient | null,
): number | null {
  const getGrams = ({ quantity, unitId }: Measurement): number | null => {
    const unitGrams = getUnitGrams(unitId, ingredient);
    return unitGrams === null ? null : quantity * unitGrams;
  };
  // Amounts after "or" belong to an alternative food.
  const measurements = allMeasurements.filter(
    ({ startIndex }, index) =>
      (index === 0 && count === null) ||
      !/\b(?:or|makes|yields?) (?:about )?$/i.test(text.slice(Math.max(0, startIndex - 14), startIndex)),
  );
  const isAddition = ({ startIndex }: Measurement): boolean =>
    /(?:\bplus|\band|\+) ?(?:an? (?:extra|additional) )?$/i.test(text.slice(Math.max(0, startIndex - 20), startIndex));
  const [first] = measurements;
  const measured =
    measurements.find(({ unitId }) => isMassUnit(unitId)) ?? measurements.find(({ unitId }) => isMeasuredUnit(unitId));

  if (count === null && first && isMeasuredUnit(first.unitId)) {
    // A weight restates a volume more exactly, and covers the additions before it: "1 cup plus 1 tbsp (235 g)".
    const primary = measured && !isAddition(measured) ? measured : first;
    const additions = measurements.filter((next) => next.startIndex > primary.startIndex && isAddition(next));
    return [primary, ...additions].reduce((total, measurement) => total + (getGrams(measurement) ?? 0), 0);
  }

  const pieceCount = count ?? first?.quantity;
  if (pieceCount === undefined) return null;
  const pieceGrams = getUnitGrams(count === null ? first!.unitId : findTrailingUnitId(text), ingredient);
  // "12 tart shells" are single portions, although one shell is for a whole pie.
  const isSinglePortion = ingredient?.group === 'bakery' && pieceCount >= MIN_SINGLE_PORTION_COUNT;
  if (!measured)
    return pieceGrams === null
      ? null
      : pieceCount * Math.min(pieceGrams, isSinglePortion ? ingredient.portionGrams : Infinity);

  // A weight beside a count is either that of one piece or the total.
  const measuredGrams = getGrams(measured)!;
  if (/\b(?:total|in all)\b/i.test(text)) return measuredGrams;
  const isBeforeName = count !== null && !/[a-wyz]/i.test(text.slice(0, first!.startIndex));
  if (
    /\b(?:each|apiece)\b/i.test(text) ||
    PACKAGE_UNIT_PATTERN.test(text) ||
    (isBeforeName && pieceCount >= 1 && !text.includes('('))
  ) {
    return pieceCount * measuredGrams;
  }
  const getLogError = (grams: number): number => Math.abs(Math.log(grams / (pieceGrams ?? grams)));
  return getLogError(measuredGrams) < getLogError(measuredGrams / pieceCount)
    ? pieceCount * measuredGrams
    : measuredGrams;
}

/** Finds the unit of "4 bacon slices" and "6 basil leaves". */
function findTrailingUnitId(text: string): string | null {
  const word = /^[^,(]{0,60}\b(slice|sprig|cube|leaves)s?\b/i.exec(text)?.[1]?.toLowerCase();
  return word === undefined || /\b(?:cut|into|in)\b/i.test(text) ? null : word.replace('leaves', 'leaf');
}
