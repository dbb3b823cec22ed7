import { guessIngredient } from '../component';
import { isMeasuredUnit } from '../units';
import { hasUnknownWord } from '../vocabulary';
import { type LineAmount, parseLineAmount } from './lineAmount';

export type FoodLine = { line: string; amount: LineAmount };

/** A longer line is prose or a run-on list. The quantity parser is quadratic in a line's length. */
const MAX_FOOD_LINE_LENGTH = 300;

export function createFoodLine(line: string): FoodLine {
  const isParsable = line.length <= MAX_FOOD_LINE_LENGTH || /^[\d¼-¾⅐-⅞]/.test(line);
  return { line, amount: parseLineAmount(isParsable ? line.slice(0, MAX_FOOD_LINE_LENGTH) : '') };
}

export const isMeasuredLine = ({ amount }: FoodLine): boolean =>
  amount.measurements.some(({ unitId }) => isMeasuredUnit(unitId));

/** Tests whether `part` starts with a food, known or not, and not with a note such as "2 tbsp reserved". */
function startsWithFood(part: string): boolean {
  const name =
    createFoodLine(part)
      .amount.description.split(/[,(]| for /)
      .find((text) => /[a-z]/.test(text)) ?? '';
  return guessIngredient(name) !== null || hasUnknownWord(name);
}

/** Splits a run-on list before each amount that names a further food: "200 g pasta, 2 eggs and 50 g bacon". */
export function splitRunOnList(line: string): string[] {
  // Separators have the odd indexes.
  const parts = line.split(/((?:[,;]| and| with| &| \+)(?: and)? )(?=[\d¼-¾⅐-⅞])(?!\d{1,3} ?%)/i);
  if (parts.length === 1) return parts;
  const foodTexts = [''];
  let openBracketCount = 0;
  let hasFood = false;
  for (let index = 0; index < parts.length; index += 2) {
    const part = parts[index]!;
    const isFood = startsWithFood(part);
    if (hasFood && isFood && openBracketCount <= 0) foodTexts.push(part);
    else foodTexts[foodTexts.length - 1] += (parts[index - 1] ?? '') + part;
    hasFood ||= isFood;
    openBracketCount += part.split('(').length - part.split(')').length;
  }
  return foodTexts;
}
