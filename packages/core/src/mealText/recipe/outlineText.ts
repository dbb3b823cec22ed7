import { guessIngredient } from '../component';
import { QUANTITY_SOURCE } from '../quantity';
import { createFoodLine, type FoodLine, isMeasuredLine, splitRunOnList } from './foodLine';
import { hasAmount, parseLineAmount } from './lineAmount';
import { parseServingStatement } from './servings';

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

const MAX_EVIDENT_LINE_LENGTH = 80;
const MIN_LIST_LINE_COUNT = 3;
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
const BARE_AMOUNT_PATTERN = new RegExp(`^${QUANTITY_SOURCE}(?: [a-z. ]{1,12})?$`, 'i');
const COOKING_VERB_PATTERN =
  /^(?:(?:then|next|now|first|finally|meanwhile|gently|slowly|lightly|carefully),? )?(?:add|allow|arrange|bake|beat|blend|boil|bring|brush|chill|chop|combine|cook|cover|cut|divide|drain|enjoy|flip|fold|heat|in an? (?:small|medium|large|separate|bowl|pan)|knead|leave|let|line|marinate|meanwhile|melt|mix|once|place|pour|pre-?heat|put|reduce|refrigerate|remove|repeat|return|rinse|saut[eé]|season|serve|set|sift|simmer|stir(?![ -]fr)|toss|transfer|turn|when|while|whisk|(?:butter|cream|oil) (?:the|an?|together)|(?:brown|drizzle|(?:deep[ -]|stir[ -])?fry|garnish|grease|grill|mash|roast|roll|slice|spread|sprinkle|toast|top) (?:the|a|an|in|for|until|with|over|out|each|\d+))(?![a-zé-])/i;

/** Prose without a cooking verb counts as method only beside an ingredient list; otherwise it describes a meal. */
function isMethodSentence(line: string, hasIngredientList: boolean): boolean {
  const wordCount = line.split(' ').length;
  const isSentence = /[.!]$/.test(line);
  if (COOKING_VERB_PATTERN.test(line.replace(/^\d{1,2} /, '')))
    return isSentence || wordCount >= MIN_SENTENCE_WORD_COUNT;
  return hasIngredientList && isSentence && wordCount >= MIN_PROSE_WORD_COUNT && !LEADING_QUANTITY_PATTERN.test(line);
}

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

/** Rejoins what a copied table or web page breaks over two lines: "Servings:" and "4", "1 cup" and "butter". */
function joinBrokenLines(lines: readonly string[]): string[] {
  const joinedLines: string[] = [];
  for (let index = 0; index < lines.length; index++) {
    const [line, nextLine = ''] = [lines[index]!, lines[index + 1]];
    const isServingLabel =
      /^\d{1,3}$/.test(nextLine) && !/\d/.test(line) && parseServingStatement(`${line} ${nextLine}`) !== null;
    const isBareAmount =
      BARE_AMOUNT_PATTERN.test(line) && /^[a-z]/i.test(nextLine) && !/[a-z]/.test(parseLineAmount(line).description);
    joinedLines.push(isServingLabel || isBareAmount ? `${line} ${lines[++index]}` : line);
  }
  return joinedLines;
}

export function outlineText(brokenLines: readonly string[]): TextOutline {
  const lines = joinBrokenLines(brokenLines);
  const hasIngredientList = lines.filter((line) => LEADING_QUANTITY_PATTERN.test(line)).length >= MIN_LIST_LINE_COUNT;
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
    const statement = parseServingStatement(fullLine);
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
    } else if (lines.length > 1 && isMethodSentence(line, hasIngredientList)) {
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
