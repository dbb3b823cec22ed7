export const BARCODE_SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;
export type BarcodeSymbology = (typeof BARCODE_SYMBOLOGIES)[number];

export type BarcodeParseResult =
  | { status: 'valid'; barcode: string }
  | { status: 'empty' | 'invalidCharacter' | 'invalidLength' | 'invalidCheckDigit' };

export const BARCODE_LENGTH = 13;

/** Returns the GS1 check digit for `payload`, the digits before it. */
export function computeCheckDigit(payload: string): number {
  let sum = 0;
  for (let index = 0; index < payload.length; index += 1) {
    sum += Number(payload[index]) * ((payload.length - index) % 2 === 1 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

function hasValidCheckDigit(digits: string): boolean {
  return /[1-9]/.test(digits) && computeCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** Restores the zeros that an 8-digit UPC-E code suppresses. The seventh digit says where they belong. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${digits[7]}`;
  if (mode <= 4) return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${digits[7]}`;
  return `${digits.slice(0, 6)}0000${digits.slice(6)}`;
}

/** Lists the full codes that `digits` can stand for, the likelier first. */
function listCandidates(digits: string, symbology: BarcodeSymbology | undefined): string[] {
  if (digits.length === 14 && digits.startsWith('0')) return [digits.slice(1)];
  // iOS reports UPC-A as `ean13` with 12 or 13 digits, so only an 8-digit code depends on `symbology`.
  if (digits.length === 12 || digits.length === 13) return [digits];
  if (digits.length !== 8) return [];
  if (symbology === 'upc_e') return /^[01]/.test(digits) ? [expandUpcE(digits)] : [];
  if (symbology === 'ean8' || !/^[01]/.test(digits)) return [digits];
  return digits.startsWith('0') ? [expandUpcE(digits), digits] : [digits, expandUpcE(digits)];
}

/** Like `normalizeBarcode`, but names the cause of a refusal. Spaces, dashes and invisible marks are ignored. */
export function parseBarcode(code: string, symbology?: BarcodeSymbology): BarcodeParseResult {
  const digits = code.normalize('NFKC').replace(/[\s\u200b-\u2015\u202a-\u202e-]/g, '');
  if (digits === '') return { status: 'empty' };
  if (/\D/.test(digits)) return { status: 'invalidCharacter' };
  const candidates = listCandidates(digits, symbology);
  if (candidates.length === 0) return { status: 'invalidLength' };
  const validCode = candidates.find(hasValidCheckDigit);
  if (validCode === undefined) return { status: 'invalidCheckDigit' };
  return { status: 'valid', barcode: validCode.padStart(BARCODE_LENGTH, '0') };
}

/** Returns `code` as 13 digits, or null when its length or check digit is wrong. */
export function normalizeBarcode(code: string, symbology?: BarcodeSymbology): string | null {
  const result = parseBarcode(code, symbology);
  return result.status === 'valid' ? result.barcode : null;
}

/**
 * Returns whether a shop assigned the normalized `barcode`, so that it means another product in another shop:
 * EAN-13 prefixes 20 to 29, and UPC-A number systems 2 and 4.
 */
export function isInStoreBarcode(barcode: string): boolean {
  return /^(2|0[24])/.test(barcode);
}

/** Returns the 8-digit UPC-E code that expands to the normalized `barcode`, or null when there is none. */
export function compressToUpcE(barcode: string): string | null {
  if (!/^0[01]/.test(barcode)) return null;
  const upcA = barcode.slice(1);
  const payloads = [
    upcA.slice(0, 3) + upcA.slice(8, 11) + upcA[3],
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA[10]}4`,
    upcA.slice(0, 6) + upcA[10],
  ];
  return payloads.map((payload) => payload + upcA[11]).find((code) => expandUpcE(code) === upcA) ?? null;
}
