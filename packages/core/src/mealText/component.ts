import { type FoodGroup, matchIngredient, type ResolvedIngredient } from '../ingredients';

/** An ingredient while it is being parsed. The weight is absent when neither the text nor the lexicon gives one. */
export type Component = { name: string; portionGrams?: number };

export const PROTEIN_GROUPS: readonly FoodGroup[] = ['fish', 'meat', 'poultry'];

/** Returns the lexicon's best reading of `name`, also when the name has unknown words. */
export function guessIngredient(name: string): ResolvedIngredient | null {
  return matchIngredient(name).ingredient;
}

export function isInGroup(name: string, groups: readonly FoodGroup[]): boolean {
  const ingredient = guessIngredient(name);
  return ingredient !== null && groups.includes(ingredient.group);
}

/** Tests whether `name` is one of the lexicon entries `classNames`, or a subclass of one. */
export function isInClass(name: string, classNames: readonly string[]): boolean {
  const ingredient = guessIngredient(name);
  if (!ingredient) return false;
  return classNames.some((className) => {
    const classId = guessIngredient(className)?.id;
    return classId !== undefined && (ingredient.id === classId || ingredient.parentIds.includes(classId));
  });
}

export function scaleComponents(components: readonly Component[], factor: number): Component[] {
  return components.map(({ name, portionGrams }) =>
    portionGrams === undefined ? { name } : { name, portionGrams: portionGrams * factor },
  );
}

export function sumGrams(components: readonly Component[]): number {
  return components.reduce((total, { portionGrams = 0 }) => total + portionGrams, 0);
}

export function sumComponentFat(components: readonly Component[]): number {
  return components.reduce(
    (total, { name, portionGrams = 0 }) => total + (portionGrams * (guessIngredient(name)?.fatPer100g ?? 0)) / 100,
    0,
  );
}
