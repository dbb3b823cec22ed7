import { guessIngredient } from '../component';
import { startsWithQuantity } from '../quantity';
import { createFoodLine, type FoodLine, isMeasuredLine } from './foodLine';
import { hasAmount } from './lineAmount';
import { repairLineBreaks, splitRunOnList } from './lineBreaks';
import { isMethodSentence, startsWithCookingVerb } from './methodSentence';
import { isMetadataLine, isPageText } from './pageText';
import { extractServingStatements, type ServingStatement } from './servings';

/** The lines of a text, sorted by their role in a recipe. */
export type TextOutline = {
  /** Lines above an "Ingredients" heading: a site's menu, the title, an introduction. */
  preambleLines: string[];
  foodLines: FoodLine[];
  methodLines: string[];
  /** Those above the ingredient list, nearest first, then those below it. A page may advertise other recipes. */
  servingStatements: ServingStatement[];
  hasIngredientsHeading: boolean;
};

type Section = 'preamble' | 'ingredients' | 'method' | 'appendix' | 'footer';

const MAX_EVIDENT_LINE_LENGTH = 80;
const MIN_LIST_LINE_COUNT = 3;
const MIN_INTRODUCTION_WORD_COUNT = 5;

const createHeadingPattern = (source: string): RegExp =>
  new RegExp(String.raw`^(?:${source})(?: ?\(.{0,40}\))?(?: ?: ?|\.?$)`, 'i');
const INGREDIENTS_HEADING_PATTERN = createHeadingPattern(
  String.raw`ingredients?(?: list| checklist)?(?: ?[\d½./]{1,3} ?x){0,5}|(?:what )?you(?:'ll| will)? need|shopping list`,
);
const SECTION_HEADINGS: readonly (readonly [Section, RegExp])[] = [
  ['ingredients', INGREDIENTS_HEADING_PATTERN],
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
  [
    'footer',
    createHeadingPattern(
      String.raw`(?:\d{1,5} )?reviews|\d{1,5} comments|comments(?= \()|you(?:'ll| may| might) also (?:like|love)|(?:related|more|similar) recipes`,
    ),
  ],
];
const SUBHEADING_PATTERN =
  /^(?:for (?:the )?[a-z' &-]{3,40}|to (?:serve|finish|garnish|decorate)|(?:optional )?(?:toppings?|garnish(?:es)?|filling|assembly)|(?:dry|wet|other) ingredients|optional)$|:$/i;
/** Without an amount, and above lines that have one, these words head a part of the recipe. */
const PART_NAME_PATTERN =
  /^(?:the )?(?:sauce|dressing|marinade|glaze|frosting|icing|crust|base|dough|batter|salad|cake|streusel)$/i;
const STEP_NUMBER_PATTERN = /^(?:step \d{1,2}[.:)]?|\d{1,2}[.)]) /i;

/** Tests for a line that is an ingredient wherever it stands, such as "50 g butter" below the method. */
function isEvidentIngredient(line: string): boolean {
  if (line.length > MAX_EVIDENT_LINE_LENGTH || /[.!]$/.test(line) || startsWithCookingVerb(line)) return false;
  const foodLine = createFoodLine(line);
  return (
    (startsWithQuantity(line) && isMeasuredLine(foodLine)) ||
    (hasAmount(foodLine.amount) && guessIngredient(foodLine.amount.description)?.isExactMatch === true)
  );
}

function isSubheading(line: string, nextLine: string | undefined): boolean {
  if (nextLine === undefined) return false;
  const isHeadingText = SUBHEADING_PATTERN.test(line) || (startsWithQuantity(nextLine) && PART_NAME_PATTERN.test(line));
  return isHeadingText && !hasAmount(createFoodLine(line).amount);
}

export function outlineText(pastedLines: readonly string[]): TextOutline {
  const lines = repairLineBreaks(pastedLines);
  const hasIngredientList = lines.filter(startsWithQuantity).length >= MIN_LIST_LINE_COUNT;
  const extractions = lines.map(extractServingStatements);
  const hasIngredientsHeading = extractions.some(({ remainingText }) =>
    INGREDIENTS_HEADING_PATTERN.test(remainingText),
  );
  const preambleLines: string[] = [];
  const foodLines: FoodLine[] = [];
  const methodLines: string[] = [];
  const servingStatements: ServingStatement[] = [];
  let section: Section = hasIngredientsHeading ? 'preamble' : 'ingredients';
  let subheading: string | undefined;
  // Until a food has a number, the food lines may be a site's menu or a blog's introduction.
  let hasListStarted = false;

  const enterSection = (nextSection: Section, heading: string): void => {
    if (nextSection === 'ingredients' && hasIngredientList && !hasListStarted && !heading.includes('(')) {
      preambleLines.push(...foodLines.splice(0).map(({ line }) => line));
    }
    // Above the first food, "Nutrition" after "Ingredients" is a tab, and "Reviews" is a link.
    const isTab = hasIngredientsHeading && section === 'ingredients' && foodLines.length === 0;
    const isLink = nextSection === 'footer' && !hasListStarted;
    if (!isTab && !isLink) [section, subheading] = [nextSection, undefined];
  };

  const addStatement = (statement: ServingStatement, remainingText: string): void => {
    // Only a title or a line of its own has a suffix for the whole recipe; "Bake for 20" and "rice, 2 portions" do not.
    if (section === 'footer' || (statement.kind === 'suffix' && remainingText !== '' && foodLines.length > 0)) return;
    if (hasListStarted) servingStatements.push(statement);
    else servingStatements.unshift(statement);
    // Long lines between the title and a "Serves 4" above the list are an introduction.
    if (!hasListStarted && hasIngredientList && !hasIngredientsHeading) {
      foodLines.push(...foodLines.splice(1).filter(({ line }) => line.split(' ').length < MIN_INTRODUCTION_WORD_COUNT));
    }
  };

  extractions.forEach(({ statements, remainingText }, index) => {
    let line = remainingText.trim();
    for (const statement of statements) addStatement(statement, line);

    const heading = SECTION_HEADINGS.find(([, pattern]) => pattern.test(line));
    if (heading && !isMetadataLine(`${line}.`)) {
      enterSection(heading[0], line);
      line = line.replace(heading[1], '');
    }
    line = line.replace(STEP_NUMBER_PATTERN, '');
    if (section === 'footer' || !/[^\d\s.,:;()-]/.test(line) || isPageText(line, [lines[index - 1], lines[index + 1]]))
      return;

    const isTitle = index === 0 && section === 'preamble' && !isMeasuredLine(createFoodLine(line));
    if (section !== 'ingredients' && (isTitle || !isEvidentIngredient(line))) {
      if (section === 'preamble') preambleLines.push(line);
      if (section === 'method') methodLines.push(line);
    } else if (lines.length > 1 && isMethodSentence(line, hasIngredientList)) {
      methodLines.push(line);
    } else if (isSubheading(line, lines[index + 1])) {
      subheading = line.toLowerCase();
    } else {
      foodLines.push(...splitRunOnList(line).map((text) => ({ ...createFoodLine(text), subheading })));
      hasListStarted ||= startsWithQuantity(line) || isMeasuredLine(foodLines.at(-1)!);
    }
  });
  return { preambleLines, foodLines, methodLines, servingStatements, hasIngredientsHeading };
}
