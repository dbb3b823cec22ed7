export type GramsParseResult = { status: 'parsed'; grams: number } | { status: 'empty' | 'invalid' | 'ambiguous' };

/** Reads a typed amount such as `12`, `1.5`, `1,5` or `30 g`. `1,500` may be 1.5 or 1500 and is `ambiguous`. */
export function parseGrams(text: string): GramsParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'empty' };
  const digits = /^(\d+[.,]?|\d*[.,]\d+)\s*(?:g|gr|grams?)?$/i.exec(trimmedText)?.[1];
  if (digits === undefined) return { status: 'invalid' };
  if (/^[1-9][.,]\d{3}$/.test(digits)) return { status: 'ambiguous' };
  return { status: 'parsed', grams: Number(digits.replace(',', '.')) };
}
