import { type Component, isInClass, isInGroup, sumGrams } from '../component';
import { NUMBER_WORDS } from '../quantity';

export const MAX_SERVING_COUNT = 200;

const COUNT_SOURCE = String.raw`(\d{1,3}|${NUMBER_WORDS.join('|')})\b(?![./]\d)(?:(?: ?- ?| to | or )\w{1,6})?`;
const PEOPLE_SOURCE = 'servings?|portions?|people|persons?|adults';
/** A range such as "serves 4-6" gives its lower end, and so the larger serving. */
const SERVING_PATTERNS = [
  String.raw`\b(?:serves|feeds|(?:number of )?servings|portions)[ :-]{0,3}(?:about |approx\.? |up to )?${COUNT_SOURCE}(?: (?:${PEOPLE_SOURCE}))?`,
  String.raw`(?:^|\(|\| |, |\bfor |\b(?:makes|yields?):? (?:about )?)${COUNT_SOURCE} (?:${PEOPLE_SOURCE})\b(?! [a-z])`,
  String.raw`(?:^|\| )(?:makes|yields?):? (?:about |approx\.? )?${COUNT_SOURCE}( dozen)?(?: [a-z ]{1,40})?`,
].map((source) => new RegExp(source, 'i'));
/** A yield in these is not a count of servings. */
const BULK_YIELD_PATTERN =
  /\b(?:loaf|loaves|jars?|cups?|pints?|quarts?|lit(?:re|er)s?|g|ml|kg|oz|lbs?|pounds?|batch|inch)\b/i;

export type ServingStatement = { servingCount: number | null; remainingText: string };

/** Finds "Serves 4" and its variants in `line`. A yield such as "Makes 1 loaf" has no `servingCount`. */
export function parseServingStatement(line: string): ServingStatement | null {
  for (const pattern of SERVING_PATTERNS) {
    const match = pattern.exec(line);
    if (!match) continue;
    const count = (Number(match[1]) || NUMBER_WORDS.indexOf(match[1]!.toLowerCase()) + 1) * (match[2] ? 12 : 1);
    const isBulkYield = pattern === SERVING_PATTERNS[2] && (count === 1 || BULK_YIELD_PATTERN.test(match[0]));
    return {
      servingCount: count >= 1 && count <= MAX_SERVING_COUNT && !isBulkYield ? count : null,
      remainingText: line.replace(match[0], ' ').replace(/^[ ().,:|-]+|\( \)|[ ().,:|-]{1,9}$/g, ''),
    };
  }
  return null;
}

/** Generous servings, so that a wrong guess overstates the fat. */
const MAIN_COURSE_GRAMS = 450;
const BAKED_SWEET_GRAMS = 130;
const MIN_SWEET_SHARE = 0.15;
const ABSORBED_WATER_SHARE = 1.2;

/** Guesses how many people a recipe feeds from the total weight of its `components`. */
export function estimateServingCount(components: readonly Component[]): number {
  const dryGrains = components.filter(({ name }) => isInClass(name, ['pasta', 'rice']) && !/\bcooked/.test(name));
  const totalGrams = sumGrams(components) + sumGrams(dryGrains) * ABSORBED_WATER_SHARE;
  const sweetGrams = sumGrams(
    components.filter(({ name }) => isInGroup(name, ['sweet']) || isInClass(name, ['sugar'])),
  );
  const isBatch = totalGrams > MAIN_COURSE_GRAMS && sweetGrams >= totalGrams * MIN_SWEET_SHARE;
  const servingCount = Math.floor(totalGrams / (isBatch ? BAKED_SWEET_GRAMS : MAIN_COURSE_GRAMS));
  return Math.min(MAX_SERVING_COUNT, Math.max(1, servingCount));
}
