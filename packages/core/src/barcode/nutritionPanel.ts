/**
 * Reads total fat and serving size from the OCR text of a nutrition panel. OCR reads "9g" as "99" and drops decimal
 * points, so a damaged figure is repaired only when another figure of the panel confirms the repair, and a figure
 * that the panel contradicts is left out.
 */
import { MAX_SERVING_GRAMS } from '../schemas';

export type FatBasis = 'per100g' | 'perServing';
export type FatFigure = { grams: number; basis: FatBasis };
export type NutritionReading = { fat?: FatFigure; servingGrams?: number };

/** Daily values for fat: US, Canadian, and both before 2016. */
const DAILY_FAT_GRAMS = [78, 75, 65];
const KILOCALORIES_PER_FAT_GRAM = 9;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const WEIGHT = String.raw`(?<![\d.,/])(${NUMBER}) ?(?:g|ml)\b`;
/** A weight in brackets always has a unit, so a final 9 there is a misread g. A final 0 is ambiguous. */
const BRACKETED_WEIGHT = String.raw`[({\[](?:about |approx\.? )?(${NUMBER}) ?(?:g|ml|9)(?: ?[)}\]]|(?<=[gl]) ?/)`;
const SERVING_PATTERNS = [
  String.raw`serv(?:ing|\.)? size\W*[^\n(]{0,40}?\s*${BRACKETED_WEIGHT}`,
  String.raw`serv(?:ing|\.)? size\W*(?:about )?${WEIGHT}`,
  String.raw`\b(?:per|each|one|a) [^\n(]{0,30}?\s*${BRACKETED_WEIGHT}`,
  String.raw`${WEIGHT}\)? (?:serving|portion)\b(?! size)`,
  String.raw`\b(?:per|each) (?:serving |portion )?(?:of )?${WEIGHT}`,
].map((source) => new RegExp(source, 'g'));

const PER_100_PATTERN = /(?<![\d(])100 ?(?:g|ml)\b|per 1009\b/;
const PER_SERVING_PATTERN = /\b(?:serving|portion|each|contains|per (?!100))|\(\d+ ?(?:g|ml|9)\)/;
const FAT_ROW_PATTERN =
  /(?:(?<!(?:trans|saturated) ?\n)^[^a-z\n]*|\btota[l1i] ?)fat\b(?:,? ?total| ?\/ ?lipides)?( ?\(g\))?/gm;
const SATURATES_ROW_PATTERN = /\b(?:saturates|saturated(?: fat)?|sat\.? fat)( ?\(g\))?/;
const CELL_PATTERN = new RegExp(String.raw`^[\s:|/]*(?:< ?|less than )?(${NUMBER}|o(?=g)) ?(%|g\b|(?![a-z\d]))`);

/** `values` are the amounts that the printed text may have been, the likeliest first. */
type Amount = { values: number[]; isIntact: boolean };
type Row = { amounts: Amount[]; dailyValuePercent?: number };

function parseNumber(text: string): number {
  return text === 'o' ? 0 : Number(text.replace(',', '.'));
}

function readAmount(digits: string, hasUnit: boolean): Amount {
  const readings = hasUnit || !/.9$/.test(digits) ? [digits] : [digits.slice(0, -1), digits];
  const values = readings.flatMap((text) => {
    const value = parseNumber(text);
    if (/^0\d$/.test(text)) return [value / 10];
    return /^\d{2,}$/.test(text) ? [value, value / 10] : [value];
  });
  return { values, isIntact: hasUnit };
}

/** Reads the cells after `match`. A phone's OCR returns each cell as a line of its own. */
function readRow(text: string, match: RegExpExecArray): Row {
  const amounts: Amount[] = [];
  let rest = text.slice(match.index + match[0].length);
  for (let cell = CELL_PATTERN.exec(rest); cell; cell = CELL_PATTERN.exec(rest)) {
    const [cellText, digits = '', unit] = cell;
    if (unit === '%') return { amounts, dailyValuePercent: parseNumber(digits) };
    amounts.push(readAmount(digits, unit === 'g' || match[1] !== undefined));
    rest = rest.slice(cellText.length);
  }
  return { amounts };
}

function readServingGrams(text: string): number | undefined {
  for (const [patternIndex, pattern] of SERVING_PATTERNS.entries()) {
    for (const [, digits = ''] of text.matchAll(pattern)) {
      const grams = parseNumber(digits);
      const isPer100Column = grams === 100 && patternIndex > 2;
      if (grams > 0 && grams <= MAX_SERVING_GRAMS && !isPer100Column) return grams;
    }
  }
  return undefined;
}

function getIntactValue(amount: Amount | undefined): number | undefined {
  return amount?.isIntact ? amount.values[0] : undefined;
}

/** US and Canadian panels state fat per serving, and repeat it as a percentage of the daily value. */
function readFatPerServing({ amounts: [amount], dailyValuePercent }: Row): number | undefined {
  if (dailyValuePercent === undefined) return getIntactValue(amount);
  return amount?.values.find((grams) =>
    DAILY_FAT_GRAMS.some((dailyGrams) => Math.abs((grams / dailyGrams) * 100 - dailyValuePercent) <= 1.3),
  );
}

/** UK, EU and Australian panels state fat per 100 g, often beside a column per serving, in either order. */
function readFatPer100g({ amounts }: Row, header: string, servingGrams: number | undefined): number | undefined {
  const [first, second] = amounts;
  if (!first) return undefined;
  if (!second) return PER_SERVING_PATTERN.test(header) ? undefined : getIntactValue(first);
  if (servingGrams === undefined) {
    const servingIndex = header.search(PER_SERVING_PATTERN);
    if (servingIndex < 0 || !first.isIntact || !second.isIntact) return undefined;
    return getIntactValue(header.search(PER_100_PATTERN) < servingIndex ? first : second);
  }
  const findConfirmedValues = (per100gValues: number[], perServingValues: number[]): number[] =>
    per100gValues.filter(
      (grams) =>
        grams <= 100 &&
        perServingValues.some((value) => Math.abs((grams * servingGrams) / 100 - value) <= 0.1 + value * 0.05),
    );
  // The figures as read outrank their repairs.
  for (const valueCount of [1, Infinity]) {
    const [left, right] = [first.values.slice(0, valueCount), second.values.slice(0, valueCount)];
    const values = new Set([...findConfirmedValues(left, right), ...findConfirmedValues(right, left)]);
    if (values.size === 1) return [...values][0];
  }
  return undefined;
}

/** Returns the column titles: from the line before the last "100 g" to the energy row. Null without a "100 g". */
function findPer100Header(textBeforeRow: string): string | null {
  const lines = textBeforeRow.split('\n');
  const index = lines.map((line) => PER_100_PATTERN.test(line)).lastIndexOf(true);
  if (index < 0) return null;
  if (PER_SERVING_PATTERN.test(lines[index] ?? '')) return lines[index] ?? '';
  return lines.slice(Math.max(0, index - 1), index + 3).join('\n');
}

function isPlausible({ grams, basis }: FatFigure, text: string, servingGrams: number | undefined): boolean {
  if (grams > (basis === 'per100g' ? 100 : (servingGrams ?? 100))) return false;
  const kilocalories = Array.from(text.matchAll(/calories\s*(\d{1,3})\b(?![.,]\d)|\b(\d{1,3}) ?kcal/g), (match) =>
    Number(match[1] ?? match[2]),
  );
  if (kilocalories.length > 0 && grams * KILOCALORIES_PER_FAT_GRAM > Math.max(...kilocalories) * 1.1 + 10) return false;
  const saturatesMatch = SATURATES_ROW_PATTERN.exec(text);
  const saturates = saturatesMatch ? readRow(text, saturatesMatch).amounts.flatMap(({ values }) => values) : [];
  return saturates.length === 0 || Math.min(...saturates) <= grams;
}

export function readNutritionPanel(labelText: string): NutritionReading {
  const text = labelText
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(\d)(?:·|\. | \.)(\d)/g, '$1.$2');
  const servingGrams = readServingGrams(text);
  const isPerServingPanel = /nutrition facts|daily value|amount per serving/.test(text);
  for (const match of text.matchAll(FAT_ROW_PATTERN)) {
    const row = readRow(text, match);
    const header = findPer100Header(text.slice(0, match.index));
    if (header === null && !(isPerServingPanel && /tota|lipides/.test(match[0]))) continue;
    const grams = header === null ? readFatPerServing(row) : readFatPer100g(row, header, servingGrams);
    if (grams === undefined) continue;
    const fat: FatFigure = { grams, basis: header === null ? 'perServing' : 'per100g' };
    if (isPlausible(fat, text, servingGrams)) return { fat, servingGrams };
  }
  return { servingGrams };
}
