const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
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

/** Splits `text` into non-empty lines without bullets, prices and invisible characters. */
export function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .map((line) =>
      normalizeNumbers(
        line
          .normalize('NFC')
          .replace(INVISIBLE_PATTERN, '')
          .replace(/&(?:amp|nbsp);/gi, (entity) => HTML_ENTITIES.get(entity.toLowerCase())!)
          .replace(/\(?[$£€]\d{1,4}(?:\.\d\d)?\)?|[*_]/g, ' ')
          .replace(/[^!-~\u00a1-\uffff]+|\s/g, ' ')
          .replace(/ +/g, ' ')
          .replace(LEADING_SYMBOLS_PATTERN, '')
          .replace(/[\u2010-\u2015\u2212]/g, '-')
          .replace(/[‘’]/g, "'")
          .replace(/[“”″]/g, '"'),
      ).trim(),
    )
    .filter((line) => line !== '');
}
