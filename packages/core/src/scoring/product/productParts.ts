import type { ResolvedIngredient } from '../../ingredients';
import { resolveLabelIngredient } from '../../ingredients/label/labelItem';
import type { IngredientInput } from '../../schemas';
import { findProductKind } from './productKind';

export type ProductPart = { input: IngredientInput; ingredient: ResolvedIngredient | null; sharePercent: number };

/** Fat per 100 g assumed for an unrecognized part of a product. */
const UNRECOGNIZED_FAT_PER_100G = 10;

/** The pork of a product named "Ham" is ham, and the milk of one named "Cheddar" is cheddar. */
function isMadeInto(ingredient: ResolvedIngredient, kind: ResolvedIngredient): boolean {
  if (kind.group === 'cheese')
    return ingredient.fatPer100g > 1 && [ingredient.id, ...ingredient.parentIds].includes('milk');
  return kind.group === 'meat' && ingredient.modifierIds.length === 0 && kind.parentIds.includes(ingredient.id);
}

function isCoagulant({ input, ingredient }: ProductPart): boolean {
  return ingredient?.group === 'additive' && /rennet|cheese culture|coagulant|^enzymes$/i.test(input.name);
}

export function listProductParts(productName: string, inputs: readonly IngredientInput[]): ProductPart[] {
  const parts: ProductPart[] = [];
  inputs.forEach((input) => {
    const { name, sharePercent } = input;
    if (sharePercent !== undefined) parts.push({ input, ingredient: resolveLabelIngredient(name), sharePercent });
  });
  const namedKind = findProductKind(productName);
  const isCheese = namedKind?.group !== 'cheese' && namedKind?.group !== 'dairy' && parts.slice(1, 5).some(isCoagulant);
  const kind = isCheese ? resolveLabelIngredient('cheese') : namedKind;
  const firstPart = parts[0];
  if (kind && firstPart?.ingredient && isMadeInto(firstPart.ingredient, kind)) firstPart.ingredient = kind;
  return parts;
}

export function sumSharePercent(parts: readonly ProductPart[]): number {
  return parts.reduce((total, { sharePercent }) => total + sharePercent, 0);
}

/** Returns the grams of fat that `part` adds to 100 g of the product, by the lexicon. */
export function getPartFat({ ingredient, sharePercent }: ProductPart): number {
  return ((ingredient?.fatPer100g ?? UNRECOGNIZED_FAT_PER_100G) * sharePercent) / 100;
}

/** Returns the fat per 100 g of a plain mixture of `parts`. */
export function getMixtureFat(parts: readonly ProductPart[]): number {
  return (100 * parts.reduce((total, part) => total + getPartFat(part), 0)) / (sumSharePercent(parts) || 1);
}

/** Returns the index of the part, other than a trace, that adds the most fat; -1 if there are no parts. */
export function findMainFatSourceIndex(parts: readonly ProductPart[], partFats = parts.map(getPartFat)): number {
  let mainIndex = parts.length > 0 ? 0 : -1;
  let maxFat = -1;
  for (let index = 0; index < parts.length; index++) {
    if (partFats[index]! <= maxFat || parts[index]!.input.isLabelTrace) continue;
    mainIndex = index;
    maxFat = partFats[index]!;
  }
  return mainIndex;
}
