/** OCR confuses a capital I with l, 1 and |. */
const HEADING_WORD = '[il1|]?ngr[eé]d[il1]ents?';
const HEADING_PATTERNS = [
  new RegExp(`^\\W*${HEADING_WORD}\\s*[:;]`, 'im'),
  new RegExp(`^\\W*${HEADING_WORD}\\b(?! in bold| listed| marked)[.-]?`, 'im'),
  new RegExp(`${HEADING_WORD}\\s*:`, 'i'),
];

const NUTRIENT_ROW_PATTERN =
  /^\W*(?:total |of which |dietary |trans |saturated |includes )?(?:fat|saturates|energy|calories|carbohydrates?|sugars|fib(?:re|er)|protein|salt|sodium|cholesterol|calcium|iron|potassium|vitamin d)\W*\d[\d.,]*(?![\d.,]*\s*%)/i;
const OTHER_SECTION_PATTERN =
  /^\W*(?:nutrition(?:al)? (?:facts|information|values)|nutrition\b|typical values|per 100|serving size|servings per|\d+ servings|amount per|daily value|reference intake|storage|store (?:in|at)|keep (?:refrigerated|frozen|cool|in)|once opened|best before|use by|(?:distributed|manufactured|produced|packed) (?:by|for|in)|made in|product of|net (?:wt|weight)|(?:cooking|heating) instructions|directions|suitable for|www\.)/i;

function isOtherSection(line: string): boolean {
  return OTHER_SECTION_PATTERN.test(line) || NUTRIENT_ROW_PATTERN.test(line);
}

/**
 * Returns the ingredient list in the text of a label, on one line. It errs toward keeping text: a surplus word shows
 * as unrecognized, but a dropped ingredient would raise the score unnoticed.
 */
export function extractIngredientSection(labelText: string): string {
  const heading = HEADING_PATTERNS.map((pattern) => pattern.exec(labelText)).find((match) => match !== null);
  const lines = labelText.slice(heading ? heading.index + heading[0].length : 0).split('\n');
  let section = '';
  let isInOtherSection = false;
  for (const line of lines.map((text) => text.trim()).filter(Boolean)) {
    const startsOtherSection = isOtherSection(line);
    if (startsOtherSection && heading && section.endsWith('.')) break;
    // OCR interleaves the lines of adjacent columns, so an unfinished list can resume after another section.
    const isListLine = /[a-z)%],(?: *[a-z]|$)/i.test(line) || (!startsOtherSection && /^\D+\.$/.test(line));
    isInOtherSection = (isInOtherSection || startsOtherSection) && !isListLine;
    if (!isInOtherSection) section += `\n${line}`;
  }
  // A line break after a hyphen stays, because the label parser decides whether it splits a word.
  return section.replace(/([^-])\n/g, '$1 ').trim();
}
