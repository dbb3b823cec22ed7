import { assessProduct } from '../scoring';

/** OCR confuses a capital I with l, 1 and |. "The following ingredients" continues a list. */
const HEADING_WORD = '(?<!following\\s+i?)[il1|]?ngr[eé]d[il1]ents?';
const HEADING_PATTERNS = [
  new RegExp(`${HEADING_WORD} *[:;]|^ *${HEADING_WORD}[ .]*$`, 'im'),
  new RegExp(`^[^\\w\\n]*${HEADING_WORD}\\b(?! in bold| listed| marked)[.-]?`, 'im'),
];

const NUTRIENT_ROW_PATTERN =
  /^\W*(?:total |of which |dietary |trans |saturated |includes )?(?:fat|saturates|energy|calories|carbohydrates?|sugars|fib(?:re|er)|protein|salt|sodium|cholesterol|calcium|iron|potassium|vitamin d)\W*\d[\d.,]*(?![\d.,]*\s*%)/i;
const OTHER_SECTION_PATTERN =
  /^\W*(?:nutrition(?:al)? (?:facts|information|values)|nutrition\b|typical values|per 100|serving size|servings per|\d+ servings|amount per|daily value|not a significant|reference intake|storage|store (?:in|at)|keep (?:refrigerated|frozen|cool|in)|once opened|best before|use by|(?:distributed|manufactured|produced|packed) (?:by|for|in)|made in|product of|net (?:wt|weight)|(?:cooking|heating) instructions|directions|suitable for|www\.)/i;

/** A list needs a greater share of recognized ingredients than this to count as legible. */
const MIN_RECOGNIZED_FRACTION = 0.3;
/** Without a heading, fewer ingredients than this may be a flavour on the front of the package, such as "sea salt". */
const MIN_COUNT_WITHOUT_HEADING = 3;

function isIngredientList(ingredientsText: string, minRecognizedCount: number): boolean {
  const { ingredients } = assessProduct({ name: '', ingredientsText }, []);
  const recognizedCount = ingredients.filter(({ recognized }) => recognized).length;
  return recognizedCount >= minRecognizedCount && recognizedCount > ingredients.length * MIN_RECOGNIZED_FRACTION;
}

/**
 * Returns the ingredient list in the text of a label, or null if it has no legible one. It errs toward keeping text:
 * a surplus word shows as unrecognized, but a dropped ingredient would raise the score unnoticed.
 */
export function extractIngredientSection(labelText: string): string | null {
  const heading = HEADING_PATTERNS.map((pattern) => pattern.exec(labelText)).find((match) => match !== null);
  const lines = labelText.slice(heading ? heading.index + heading[0].length : 0).split('\n');
  let section = '';
  let isInOtherSection = false;
  for (const line of lines.map((text) => text.trim()).filter(Boolean)) {
    const startsOtherSection = OTHER_SECTION_PATTERN.test(line) || NUTRIENT_ROW_PATTERN.test(line);
    // OCR interleaves the lines of adjacent columns, so the list can resume inside another section.
    const mayContinueList = heading !== undefined && !startsOtherSection && !section.endsWith('.');
    isInOtherSection = (isInOtherSection || startsOtherSection) && !isIngredientList(line, mayContinueList ? 1 : 2);
    if (!isInOtherSection) section += `\n${line}`;
  }
  // A line break after a hyphen stays, because the label parser decides whether it splits a word.
  const ingredientsText = section.replace(/([^-])\n/g, '$1 ').trim();
  return isIngredientList(ingredientsText, heading ? 1 : MIN_COUNT_WITHOUT_HEADING) ? ingredientsText : null;
}
