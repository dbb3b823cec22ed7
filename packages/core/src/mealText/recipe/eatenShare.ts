import { guessIngredient, isInClass, isInGroup, PROTEIN_GROUPS } from '../component';

/** Edible share of foods that are weighed with bone or shell, after the refuse figures of USDA SR28. */
const EDIBLE_SHARES: readonly (readonly [RegExp, number])[] = [
  [/\b(?:mussels|clams)\b/, 0.3],
  [/\b(?:wings?|wingettes?|drumettes?|oxtails?)\b/, 0.55],
  [/\b(?:ribs|spareribs|shanks?|hocks?|rack of)\b/, 0.65],
  [/\b(?:whole (?:chicken|turkey|duck|fish)|drumsticks?|(?:chicken|duck|turkey) legs?)\b/, 0.7],
  [/\b(?:bone[- ]in|on the bone|with bones?)\b/, 0.8],
];

/** Tests whether "chicken" is a bird with its skin and bones, as in "1 (4 lb) chicken", and not plain meat. */
export function isWholeChicken(name: string, count: number | null, line: string): boolean {
  const isCounted = count !== null && !/\b(?:cans?|tins?|pack\w*|bags?|pouch\w*)\b/.test(line);
  const isJointed = /\b(?:jointed|spatchcock|quartered|cut[- ]up|serving pieces|bone[- ]in)/.test(line);
  return guessIngredient(name)?.name === 'chicken' && /chickens?$/.test(name) && (isCounted || isJointed);
}

/** Raw meat and fish lose water and some fat in cooking, and the lexicon's figures lie between raw and cooked. */
const COOKING_YIELD = 0.85;
/** Share of a can of beans that is not liquid. */
const DRAINED_SHARE = 0.6;
/** Share of stock bones that ends up in the soup as meat and fat. */
const STOCK_BONE_SHARE = 0.3;

/** Returns the share of an ingredient's stated amount that is eaten. `line` is in lower case. */
export function getEatenShare(name: string, line: string, isWeighed: boolean): number {
  if (isInGroup(name, ['legume']) && /\b(?:cans?|tins?)\b.*\b(?:drained|rinsed)\b(?! weight)/.test(line))
    return DRAINED_SHARE;
  if (!isInGroup(name, PROTEIN_GROUPS) || isInClass(name, ['processed meat'])) return 1;
  if (/(?<!\b(?:with|and|the|no|without) )\b(?:bones|carcass(?:es)?)$/.test(name)) return STOCK_BONE_SHARE;
  const hasRefuse = isWeighed && !/\b(?:boneless|boned|shelled|shucked|meat)\b/.test(line);
  const edibleShare =
    (hasRefuse ? EDIBLE_SHARES.find(([pattern]) => pattern.test(`${name} ${line}`))?.[1] : undefined) ?? 1;
  const keepsFat = /\b(?:cooked|rotisserie|leftover|smoked|canned|ground|minced?)\b/.test(name);
  return edibleShare * (keepsFat ? 1 : COOKING_YIELD);
}
