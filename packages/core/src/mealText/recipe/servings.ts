import { type Component, isInClass, isInGroup, sumGrams } from '../component';
import { NUMBER_WORDS } from '../quantity';

export const MAX_SERVING_COUNT = 200;

/** A range such as "4-6" gives its lower end, and so the larger serving. */
const COUNT_SOURCE = String.raw`(\d{1,3}|${NUMBER_WORDS.join('|')})\b(?![./]\d)(?: 1/2| ?½)?(?:(?: ?- ?| to | or )(?:\d{1,3}|${NUMBER_WORDS.join('|')})\b)?`;
const PEOPLE_SOURCE = '(?:servings?|portions?|people|persons?|adults)';
const YIELD_SOURCE = String.raw`(?:makes|yields?|cuts into):? (?:about |approx\.? |around )?`;

export type ServingStatement = {
  /** A `suffix` may also be the amount that one person ate: "lasagna, 2 portions". */
  kind: 'people' | 'suffix' | 'pieces' | 'piecesPerServing';
  count: number;
};

const STATEMENT_SOURCES: readonly (readonly [ServingStatement['kind'], string])[] = [
  [
    'people',
    String.raw`\b(?:serves|feeds|(?<!\d )(?:number of )?(?:servings|portions)(?: per recipe)?)[ :-]{0,3}(?:about |approx\.? |up to )?${COUNT_SOURCE}(?: ${PEOPLE_SOURCE})?(?: as an? [a-z ]{1,20})?`,
  ],
  ['people', String.raw`(?:^|\| |\bfor |\b${YIELD_SOURCE})${COUNT_SOURCE} ${PEOPLE_SOURCE}\b(?! [a-z])`],
  ['suffix', String.raw`(?:\(|, | - )${COUNT_SOURCE} ${PEOPLE_SOURCE}\b(?! [a-z])`],
  ['people', String.raw`^for ${COUNT_SOURCE}$`],
  ['suffix', String.raw`(?<=^[a-z' ]{0,60})\bfor ${COUNT_SOURCE}$`],
  ['pieces', String.raw`^${YIELD_SOURCE}.{1,40}[(,] ?(?:about )?${COUNT_SOURCE} (?:slices|pieces|squares|bars)\b`],
  ['pieces', String.raw`(?:^|[|,.-] |\()${YIELD_SOURCE}${COUNT_SOURCE}( dozen)?(?: [a-z ]{1,40})?`],
  ['piecesPerServing', String.raw`^serving(?: size)?:? ${COUNT_SOURCE} [a-z ]{1,40}$`],
];
const STATEMENT_PATTERNS = STATEMENT_SOURCES.map(([kind, source]) => [kind, new RegExp(source, 'i')] as const);
const STATEMENT_CUE_PATTERN = /serv|feeds|portion|people|person|adults|makes|yield|cuts|for \w+$/i;
/** A yield in these is not a count of pieces. */
const BULK_UNIT_PATTERN =
  /\b(?:loaf|loaves|jars?|cups?|pints?|quarts?|lit(?:re|er)s?|g|grams|ml|kg|oz|ounces|lbs?|pounds?|tbsp|tablespoons|batch|inch)\b|\b[1-3] (?:pies|cakes|tarts)/i;

/** Finds "Serves 4" and its variants in `line`. A yield such as "Makes 1 loaf" is removed, but states no count. */
export function extractServingStatements(line: string): { statements: ServingStatement[]; remainingText: string } {
  const statements: ServingStatement[] = [];
  let remainingText = line;
  for (const [kind, pattern] of STATEMENT_CUE_PATTERN.test(line) ? STATEMENT_PATTERNS : []) {
    const match = pattern.exec(remainingText);
    if (!match) continue;
    const count = (Number(match[1]) || NUMBER_WORDS.indexOf(match[1]!.toLowerCase()) + 1) * (match[2] ? 12 : 1);
    const isBulkYield =
      kind.startsWith('pieces') &&
      (count === 1 || BULK_UNIT_PATTERN.test(match[0].slice(match[0].lastIndexOf(match[1]!))));
    if (count >= 1 && count <= MAX_SERVING_COUNT && !isBulkYield) statements.push({ kind, count });
    remainingText = remainingText
      .replace(match[0], match[0].startsWith('(') ? '( ' : ' ')
      .replace(/^[ ().,:|-]+| ?\( \)|[ (.,:|-]{1,9}$/g, '');
  }
  return { statements, remainingText };
}

/** Returns the serving count that `statements` give. A count of people outranks a yield; within a kind, the first. */
export function selectServingCount(statements: readonly ServingStatement[]): number | null {
  const findCount = (kind: ServingStatement['kind']): number | undefined =>
    statements.find((statement) => statement.kind === kind)?.count;
  const pieceCount = findCount('pieces');
  const yieldCount = pieceCount && Math.max(1, Math.floor(pieceCount / (findCount('piecesPerServing') ?? 1)));
  return findCount('people') ?? findCount('suffix') ?? yieldCount ?? null;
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
