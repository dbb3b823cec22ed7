import { listMeasurements, type Measurement, NUMBER_WORDS, parseQuantity, QUANTITY_SOURCE } from '../quantity';
import { UNITS } from '../units';

export type LineAmount = {
  /** The line with its number words spelled as digits; the indexes of `measurements` refer to it. */
  text: string;
  /** A number without a unit: the 2 of "2 onions" and of "2 (14 oz) cans". */
  count: number | null;
  measurements: Measurement[];
  /** The line in lower case, without `count` and `measurements`. */
  description: string;
};

const PACKAGE_UNIT_SOURCE =
  'can|tin|jar|bag|box|bottle|carton|container|pack|packet|package|pkg|tub|pot|block|bar|envelope|sachet|pouch|tube';
export const PACKAGE_UNIT_PATTERN = new RegExp(String.raw`\b(?:${PACKAGE_UNIT_SOURCE})(?:e?s)?\b\.?`, 'i');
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
const TRAILING_COUNT_PATTERN = new RegExp(
  String.raw`(?:[,:(|-]| x)? ?(?<![\d#/.])(${QUANTITY_SOURCE})(?:\)| nos?\.?)?(?=(?: \([a-z ,]{1,40}\)|, [a-z ]{1,40})?$)`,
  'i',
);

const isLengthUnit = (unitId: string): boolean => UNITS[unitId]?.type === 'length';

function spellQuantityAsDigits(line: string): string {
  return line
    .replace(/^1 (?=optional|garnish)/i, '')
    .replace(PREFIX_PATTERN, '')
    .replace(/\b(?:(tab)[a-z]{1,4}|te[a-z]{0,2})[ -]?spo+ns?\b/gi, (_match, prefix?: string) =>
      prefix ? 'tbsp' : 'tsp',
    )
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
