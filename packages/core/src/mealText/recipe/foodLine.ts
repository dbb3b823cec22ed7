import { startsWithQuantity } from '../quantity';
import { isMeasuredUnit } from '../units';
import { type LineAmount, parseLineAmount } from './lineAmount';

export type FoodLine = {
  line: string;
  amount: LineAmount;
  /** The nearest subheading above the line, in lower case: "for the marinade". */
  subheading?: string;
};

/** A longer line is prose or a run-on list. The quantity parser is quadratic in a line's length. */
const MAX_FOOD_LINE_LENGTH = 300;

export function createFoodLine(line: string): FoodLine {
  const isParsable = line.length <= MAX_FOOD_LINE_LENGTH || startsWithQuantity(line);
  return { line, amount: parseLineAmount(isParsable ? line.slice(0, MAX_FOOD_LINE_LENGTH) : '') };
}

export const isMeasuredLine = ({ amount }: FoodLine): boolean =>
  amount.measurements.some(({ unitId }) => isMeasuredUnit(unitId));
