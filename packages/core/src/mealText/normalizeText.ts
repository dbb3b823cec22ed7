/** A bullet or check box also ends a line, since some apps paste a list without its line breaks. */
const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029•●▪▢□☐]/;
const LIST_NUMBER_PATTERN = /^(\d{1,2})(?:\) ?|\.(?!(?:5|25|75)\b) ?| (?=\d)(?!\d\/))/;
const MIN_NUMBERED_LINE_COUNT = 3;
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff®™]|\ufe0f/g;
/** Bullets, check boxes, Markdown marks and emoji. */
const LEADING_SYMBOLS_PATTERN = /^(?:[\s*#>+_=|~·\u2010-\u2027\u2043\u2190-\u2bff\ud800-\uf8ff-]|\[[ x]?\])+/i;
const HTML_ENTITIES = new Map([
  ['&amp;', '&'],
  ['&nbsp;', ' '],
]);

/** Rewrites numbers into the one spelling that the quantity parser expects. */
function normalizeNumbers(line: string): string {
  if (!/[\d¼-¾⅐-⅞]/.test(line)) return line;
  return line
    .replace(/(\d) ?[\u2044\u2215] ?(?=\d)/g, '$1/')
    .replace(/([a-z]{3})(?=[\d¼-¾⅐-⅞])/gi, '$1 ')
    .replace(/\b([7-9]\d)\/(\d{1,2})\b(?: lean)?/g, (ratio, lean: string, fat: string) =>
      Number(lean) + Number(fat) === 100 ? `${lean}% lean` : ratio,
    )
    .replace(/\b([12]?\d) ?% (?=(?:(?:beef|pork|lamb|turkey) )?mince|ground )/gi, '$1% fat ')
    .replace(/\b([1-9]\d{0,2}),(\d{3})(?= ?(?:g|ml|grams?)\b)/gi, '$1$2')
    .replace(/(\d),(?=\d{1,3}(?![\d/]))/g, '$1.')
    .replace(/(^|[^\d/])(\d{1,2})(?:-| and | & )(?=\d\/\d|[¼-¾⅐-⅞])/gi, '$1$2 ')
    .replace(/(\d) ?- (?=[a-z])/gi, '$1 ')
    .replace(/\b([1-9])(?=1\/[23468]\b|2\/3\b|3\/4\b)/g, '$1 ')
    .replace(/([a-z.])\/(?=[\d¼-¾⅐-⅞])/gi, '$1 / ')
    .replace(/([\d¼-¾⅐-⅞])(?=[a-z×])(?!up\b)/gi, '$1 ')
    .replace(/(^| )[x×](?=\d)/gi, '$1x ')
    .replaceAll('×', 'x');
}

function cleanLine(line: string): string {
  return line
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/&(?:amp|nbsp);/gi, (entity) => HTML_ENTITIES.get(entity.toLowerCase())!)
    .replace(/\(?[$£€]\d{1,4}(?:\.\d\d)?\)?|[*_]/g, ' ')
    .replace(/[^!-~\u00a1-\uffff]+|\s/g, ' ')
    .replace(/ +/g, ' ')
    .replace(LEADING_SYMBOLS_PATTERN, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/\| ?$/, '')
    .trim();
}

/** Removes the numbers of lines that count up from 1. Only the sequence tells "2.50g butter" from a decimal. */
function removeListNumbers(lines: readonly string[]): string[] {
  const numbers = lines.map((line) => Number(LIST_NUMBER_PATTERN.exec(line)?.[1]));
  let listEndIndex = 0;
  return lines.map((line, index) => {
    let lineCount = 0;
    while (numbers[index + lineCount] === lineCount + 1) lineCount++;
    if (lineCount >= MIN_NUMBERED_LINE_COUNT) listEndIndex = index + lineCount;
    return index < listEndIndex ? line.replace(LIST_NUMBER_PATTERN, '') : line;
  });
}

/** Splits `text` into non-empty lines without bullets, list numbers, prices and invisible characters. */
export function splitLines(text: string): string[] {
  const lines = text.split(LINE_BREAK_PATTERN).map(cleanLine).filter(Boolean);
  return removeListNumbers(lines).map(normalizeNumbers).filter(Boolean);
}
