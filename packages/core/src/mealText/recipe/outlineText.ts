import { guessIngredient } from '../component';
import { QUANTITY_SOURCE } from '../quantity';
import { isMeasuredUnit } from '../units';
import { hasUnknownWord } from '../vocabulary';
import { hasAmount, type LineAmount, parseLineAmount } from './lineAmount';
import { parseServingStatement } from './servings';

export type FoodLine = { line: string; amount: LineAmount };

/** The lines of a text, sorted by their role in a recipe. */
export type TextOutline = {
  /** Lines above an "Ingredients" heading: the title, then an introduction. */
  preambleLines: string[];
  foodLines: FoodLine[];
  methodLines: string[];
  servingCount: number | null;
  hasIngredientsHeading: boolean;
};

type Section = 'preamble' | 'ingredients' | 'method' | 'appendix';

/** A longer line is prose or a run-on list. The quantity parser is quadratic in a line's length. */
const MAX_FOOD_LINE_LENGTH = 300;
const MAX_EVIDENT_LINE_LENGTH = 80;
const MIN_SENTENCE_WORD_COUNT = 5;
const MIN_PROSE_WORD_COUNT = 14;

const createHeadingPattern = (source: string): RegExp =>
  new RegExp(String.raw`^(?:${source})(?: ?\(.{0,40}\))?(?: ?: ?|\.?$)`, 'i');
const SECTION_HEADINGS: readonly (readonly [Section, RegExp])[] = [
  [
    'ingredients',
    createHeadingPattern("ingredients?(?: list| checklist)?|(?:what )?you(?:'ll| will)? need|shopping list"),
  ],
  [
    'method',
    createHeadingPattern(
      'method|(?:cooking )?instructions|directions|steps|preparation|procedure|how to make(?: .{1,60})?|step 1',
    ),
  ],
  [
    'appendix',
    createHeadingPattern(
      "(?:recipe |cook's )?(?:notes|tips)|equipment|storage|nutrition(?:al)?(?: facts| info| information)?(?: per serving)?",
    ),
  ],
];
const METADATA_PATTERN =
  /^(?:(?:prep|preparation|cook|cooking|bake|total|active|rest|chill)(?: time)?:? ?(?:\d{1,3} ?(?:m|h)(?:ins?|inutes?|rs?|ours?)?\b|$)|additional time|ready in |(?:author|course|cuisine|category|keywords?|difficulty|source|calories|serving size|note|tip) ?:|(?:recipe )?by |jump to|print(?: recipe)?$|pin recipe|https?:|www\.|\d{1,4} ?(?:mins?|minutes|hours?|hrs?|kcal|calories)$)/i;
const SUBHEADING_PATTERN =
  /^(?:for (?:the )?[a-z' &-]{3,40}|to (?:serve|finish|garnish|decorate)|(?:optional )?(?:toppings?|garnish(?:es)?|filling|assembly)|(?:dry|wet|other) ingredients|optional)$|:$/i;
/** Without an amount, and above lines that have one, these words head a part of the recipe. */
const PART_NAME_PATTERN =
  /^(?:the )?(?:sauce|dressing|marinade|glaze|frosting|icing|crust|base|dough|batter|salad|cake|streusel)$/i;
const LIST_NUMBER_PATTERN = /^(?:step \d{1,2}[.:)]?|\d{1,2}[.)]) /i;
const NUTRIENT_PATTERN =
  /^\W*(?:(?:total|saturated|trans|dietary) )?(?:fat|saturates|carb\w*|protein|fib(?:er|re)|sugars|sodium|cholesterol)\W*$/;
const LEADING_QUANTITY_PATTERN = new RegExp(`^${QUANTITY_SOURCE}`);
const COOKING_VERB_PATTERN =
  /^(?:(?:then|next|now|first|finally|meanwhile|gently|slowly|lightly|carefully),? )?(?:add|allow|arrange|bake|beat|blend|boil|bring|brush|chill|chop|combine|cook|cover|cut|divide|drain|enjoy|flip|fold|heat|in an? (?:small|medium|large|separate|bowl|pan)|knead|leave|let|line|marinate|meanwhile|melt|mix|once|place|pour|pre-?heat|put|reduce|refrigerate|remove|repeat|return|rinse|saut[eé]|season|serve|set|sift|simmer|stir(?![ -]fr)|toss|transfer|turn|when|while|whisk|(?:butter|cream|oil) (?:the|an?|together)|(?:brown|drizzle|(?:deep[ -]|stir[ -])?fry|garnish|grease|grill|mash|roast|roll|slice|spread|sprinkle|toast|top) (?:the|a|an|in|for|until|with|over|out|each|\d+))(?![a-zé-])/i;

function isMethodSentence(line: string): boolean {
  const wordCount = line.split(' ').length;
  const isSentence = /[.!]$/.test(line);
  if (COOKING_VERB_PATTERN.test(line.replace(/^\d{1,2} /, '')))
    return isSentence || wordCount >= MIN_SENTENCE_WORD_COUNT;
  return isSentence && wordCount >= MIN_PROSE_WORD_COUNT && !LEADING_QUANTITY_PATTERN.test(line);
}

/** Splits a run-on list before each amount that names a further food: "200 g pasta, 2 eggs and 50 g bacon". */
export function splitRunOnList(line: string): string[] {
  const parts = line.split(/(?:[,;]| and| with| &| \+)(?: and)? (?=[\d¼-¾⅐-⅞])(?!\d{1,3} ?%)/i);
  const foodParts: string[] = [];
  let startIndex = 0;
  let partIndex = 0;
  let openBracketCount = 0;
  let hasFood = false;
  for (const part of parts) {
    const endIndex = partIndex;
    partIndex = line.indexOf(part, partIndex);
    const namesFood =
      parts.length > 1 && guessIngredient(part.split(/[,(]| for /)[0]!.slice(0, MAX_FOOD_LINE_LENGTH)) !== null;
    if (hasFood && openBracketCount <= 0 && (namesFood || isUnknownFood(part))) {
      foodParts.push(line.slice(startIndex, endIndex));
      startIndex = partIndex;
    }
    hasFood ||= namesFood;
    openBracketCount += part.split('(').length - part.split(')').length;
    partIndex += part.length;
  }
  return [...foodParts, line.slice(startIndex)];
}

function isUnknownFood(part: string): boolean {
  return hasUnknownWord(createFoodLine(part).amount.description.split(/[,(]| for /)[0]!);
}

export function createFoodLine(line: string): FoodLine {
  const isParsable = line.length <= MAX_FOOD_LINE_LENGTH || LEADING_QUANTITY_PATTERN.test(line);
  return { line, amount: parseLineAmount(isParsable ? line.slice(0, MAX_FOOD_LINE_LENGTH) : '') };
}

export const isMeasuredLine = ({ amount }: FoodLine): boolean =>
  amount.measurements.some(({ unitId }) => isMeasuredUnit(unitId));

/** Tests for a line that is an ingredient wherever it stands, such as "50 g butter" below the method. */
function isEvidentIngredient(line: string): boolean {
  if (!LEADING_QUANTITY_PATTERN.test(line) || line.length > MAX_EVIDENT_LINE_LENGTH || /[.!]$/.test(line)) return false;
  const foodLine = createFoodLine(line);
  const { description } = foodLine.amount;
  return (
    !NUTRIENT_PATTERN.test(description) &&
    (isMeasuredLine(foodLine) || guessIngredient(description)?.isExactMatch === true)
  );
}

export function outlineText(lines: readonly string[]): TextOutline {
  const firstListIndex = lines.findIndex((line) => SECTION_HEADINGS[0]![1].test(line));
  const outline: TextOutline = {
    preambleLines: [],
    foodLines: [],
    methodLines: [],
    servingCount: null,
    hasIngredientsHeading: firstListIndex >= 0,
  };

  let section: Section = firstListIndex > 0 ? 'preamble' : 'ingredients';

  lines.forEach((fullLine, index) => {
    // Web pages put "Servings:" and its number on two lines.
    if (/^\d{1,3}$/.test(fullLine) && index > 0 && parseServingStatement(`${lines[index - 1]} ${fullLine}`)) return;
    const statement = parseServingStatement(
      /^\d{1,3}$/.test(lines[index + 1] ?? '') ? `${fullLine} ${lines[index + 1]}` : fullLine,
    );
    outline.servingCount ??= statement?.servingCount ?? null;
    let line = (statement?.remainingText ?? fullLine).trim();

    const heading = SECTION_HEADINGS.find(([, pattern]) => pattern.test(line));
    if (heading && !METADATA_PATTERN.test(`${line}.`)) {
      section = heading[0];

      line = line.replace(heading[1], '');
    }
    line = line.replace(LIST_NUMBER_PATTERN, '');
    if (!/[^\d\s.,:;()-]/.test(line) || METADATA_PATTERN.test(line)) return;

    const isTitle = index === 0 && section === 'preamble' && !isMeasuredLine(createFoodLine(line));
    if (section !== 'ingredients' && (isTitle || !isEvidentIngredient(line))) {
      if (section === 'preamble') outline.preambleLines.push(line);
      if (section === 'method') outline.methodLines.push(line);
    } else if (lines.length > 1 && isMethodSentence(line)) {
      outline.methodLines.push(line);
    } else {
      const isAboveAmount = LEADING_QUANTITY_PATTERN.test(lines[index + 1] ?? '');
      const isSubheading =
        index < lines.length - 1 && (SUBHEADING_PATTERN.test(line) || (isAboveAmount && PART_NAME_PATTERN.test(line)));
      const foodLines = splitRunOnList(line).map(createFoodLine);
      if (!isSubheading || foodLines.some(({ amount }) => hasAmount(amount))) outline.foodLines.push(...foodLines);
    }
  });
  return outline;
}
