import { extractMeasurements, parseIngredient } from 'parse-ingredient';
import { memoizeByText } from '../ingredients/memoize';
import { UNITS } from './units';

const NUMBER_SOURCE = String.raw`(?:\d{1,3} \d{1,2}\/\d{1,2}|\d{1,2}\/\d{1,2}|(?:\d{1,3} ?)?[¼-¾⅐-⅞]|\d{0,6}\.\d{1,9}|\d{1,6})`;
/** Matches a number or a range of two, as `splitLines` spells them. */
export const QUANTITY_SOURCE = `${NUMBER_SOURCE}(?:(?: ?- ?| to | or )${NUMBER_SOURCE})?`;

export const startsWithQuantity = (text: string): boolean => /^\.?[\d¼-¾⅐-⅞]/.test(text);

export const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export type Measurement = { quantity: number; unitId: string; startIndex: number; endIndex: number };

const averageRange = (low: number, high: number | null): number => (high === null ? low : (low + high) / 2);

/** Returns the value of text that matches `QUANTITY_SOURCE`; a range gives its midpoint. */
export const parseQuantity = memoizeByText((text): number | null => {
  const { quantity = null, quantity2 = null } = parseIngredient(text)[0] ?? {};
  return quantity === null ? null : averageRange(quantity, quantity2);
});

/** Lists every quantity in `text` that has a unit. */
export function listMeasurements(text: string): Measurement[] {
  return extractMeasurements(text, { additionalUOMs: UNITS }).map((measurement) => ({
    quantity: averageRange(measurement.quantity, measurement.quantity2),
    unitId: measurement.unitOfMeasureID,
    startIndex: measurement.startIndex,
    endIndex: measurement.endIndex,
  }));
}
