import { guessIngredient } from '../component';
import { QUANTITY_SOURCE, startsWithQuantity } from '../quantity';
import { hasUnknownWord } from '../vocabulary';
import { createFoodLine } from './foodLine';
import { hasAmount, parseLineAmount } from './lineAmount';
import { startsWithCookingVerb } from './methodSentence';
import { extractServingStatements } from './servings';

const BARE_AMOUNT_PATTERN = new RegExp(`^${QUANTITY_SOURCE}(?: [a-z. ]{1,12})?$`, 'i');
const INLINE_HEADING_PATTERN =
  /(?<!\b(?:dry|wet|other|cooking)) (?=(?:ingredients|method|directions|instructions) ?: ?\S)/i;
const AMOUNT_FIRST_SEPARATOR_PATTERN =
  /((?:[,;]| and| with| [&+|])(?: and)? |(?<=[a-z]) )(?=[\d¼-¾⅐-⅞])(?!\d{1,3} ?%)/i;
const NAME_FIRST_SEPARATOR_PATTERN =
  /([,;] | and )(?=(?!or |about |plus |cut |from )[a-z][a-z :(-]{2,40}[\d¼-¾⅐-⅞][\d/. ]{0,6}[a-z]{0,11}\)?(?:[,;]| and |$))/i;

const isBareAmount = (line: string): boolean =>
  BARE_AMOUNT_PATTERN.test(line) && !/[a-z]/.test(parseLineAmount(line).description);

/** Tests whether `part` starts with a food, known or not, and not with a note such as "2 tbsp reserved". */
function startsWithFood(part: string): boolean {
  const name =
    createFoodLine(part)
      .amount.description.split(/[,(]| for /)
      .find((text) => /[a-z]/.test(text)) ?? '';
  return guessIngredient(name) !== null || hasUnknownWord(name);
}

/** Tests whether a mere space separates two foods, as in "200 g flour 2 eggs" but not in "cut into 4 steaks". */
function isUnmarkedBoundary(previousPart: string, part: string): boolean {
  return (
    startsWithQuantity(previousPart) &&
    guessIngredient(previousPart.slice(previousPart.lastIndexOf(' ') + 1)) !== null &&
    guessIngredient(createFoodLine(part).amount.description) !== null
  );
}

type BoundaryTest = (previousPart: string, separator: string, part: string) => boolean;

const isAmountFirstBoundary: BoundaryTest = (previousPart, separator, part) =>
  separator !== ' ' || isUnmarkedBoundary(previousPart, part);

const isNameFirstBoundary: BoundaryTest = (previousPart, _separator, part) =>
  guessIngredient(createFoodLine(part).amount.description)?.isExactMatch === true &&
  !/(?:juice|zest)$/i.test(previousPart);

function splitAtFoods(line: string, separatorPattern: RegExp, isBoundary: BoundaryTest): string[] {
  // Separators have the odd indexes.
  const parts = line.split(separatorPattern);
  if (parts.length === 1) return parts;
  const foodTexts = [''];
  let openBracketCount = 0;
  let hasFood = false;
  for (let index = 0; index < parts.length; index += 2) {
    const [separator, part] = [parts[index - 1] ?? '', parts[index]!];
    const isFood = startsWithFood(part);
    if (hasFood && isFood && openBracketCount <= 0 && isBoundary(parts[index - 2]!, separator, part))
      foodTexts.push(part);
    else foodTexts[foodTexts.length - 1] += separator + part;
    hasFood ||= isFood;
    openBracketCount += part.split('(').length - part.split(')').length;
  }
  return foodTexts;
}

/** Splits a line into its foods: "200 g pasta, 2 eggs and 50 g bacon", "flour 200 g, butter 100 g". */
export function splitRunOnList(line: string): string[] {
  return splitAtFoods(line, NAME_FIRST_SEPARATOR_PATTERN, isNameFirstBoundary).flatMap((text) =>
    splitAtFoods(text, AMOUNT_FIRST_SEPARATOR_PATTERN, isAmountFirstBoundary),
  );
}

/** Splits the title and the method off a list: "Pancakes: 200 g flour, 2 eggs. Whisk and fry." */
function splitRunOnRecipe(line: string): string[] {
  if (!/[:.] /.test(line)) return [line];
  const title = /^[a-z][^:]{0,80}: (?=[\d¼-¾⅐-⅞])/i.exec(line)?.[0] ?? '';
  const sentences = line.slice(title.length).split(/(?<=\.) /);
  const methodIndex = sentences.findIndex(startsWithCookingVerb);
  const method = sentences.splice(methodIndex < 0 ? sentences.length : methodIndex).join(' ');
  const list = sentences.join(' ');
  const isList = startsWithQuantity(list) && startsWithFood(list.split(/[,;]/)[0]!) && splitRunOnList(list).length > 1;
  return isList ? [title.slice(0, -2), list, method].filter(Boolean) : [line];
}

/** Tests whether a table has each amount below its food. Its last amount then has no food below it. */
function hasAmountsBelowNames(lines: readonly string[]): boolean {
  const isBareFood = (line = ''): boolean =>
    guessIngredient(line)?.isExactMatch === true && !hasAmount(createFoodLine(line).amount);
  const indexes = lines.flatMap((line, index) => (isBareAmount(line) ? index : []));
  return (
    indexes.length > 0 &&
    indexes.every((index) => isBareFood(lines[index - 1])) &&
    !isBareFood(lines[indexes.at(-1)! + 1])
  );
}

/** Tests for a note such as "finely chopped", which some sites put on a line of its own. */
const isPreparationLine = (line: string): boolean =>
  /^(?:[a-z]+ly )?[a-z]+ed\b/i.test(line) && !guessIngredient(line) && !hasUnknownWord(line);

/** Rejoins what a copied table or web page breaks over two lines: "Servings:" and "4", "1 cup" and "butter". */
function joinBrokenLines(lines: readonly string[]): string[] {
  const isNameFirst = hasAmountsBelowNames(lines);
  const joinedLines: string[] = [];
  for (let index = 0; index < lines.length; index++) {
    const [line, nextLine = ''] = [lines[index]!, lines[index + 1]];
    const isServingLabel =
      /^(?:serves|servings|portions|makes|yields?):?$/i.test(line) &&
      extractServingStatements(`${line} ${nextLine}`).remainingText === '';
    const isBrokenFood = isNameFirst ? isBareAmount(nextLine) : isBareAmount(line) && /^[a-z]/i.test(nextLine);
    if (isServingLabel || isBrokenFood) joinedLines.push(`${line} ${lines[++index]}`);
    else if (index > 0 && nextLine && /^or$/i.test(line))
      joinedLines[joinedLines.length - 1] += ` or ${lines[++index]}`;
    else if (index > 0 && isPreparationLine(line) && !isPreparationLine(lines[index - 1]!))
      joinedLines[joinedLines.length - 1] += `, ${line}`;
    else joinedLines.push(line);
  }
  return joinedLines;
}

/** Restores the line breaks that pasting has lost, and removes those that it has added. */
export function repairLineBreaks(lines: readonly string[]): string[] {
  return joinBrokenLines(lines.flatMap((line) => line.split(INLINE_HEADING_PATTERN)).flatMap(splitRunOnRecipe));
}
