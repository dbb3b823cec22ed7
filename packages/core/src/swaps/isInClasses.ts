import { resolveIngredient, type ResolvedIngredient } from '../ingredients';

/** Tests whether an ingredient is one of the lexicon entries `classIds`, or a kind of one. */
export function isInClasses({ id, parentIds, group }: ResolvedIngredient, classIds: readonly string[]): boolean {
  // A parent in another group is a constituent and not a class: hollandaise is not a kind of butter.
  return classIds.some(
    (classId) => classId === id || (parentIds.includes(classId) && resolveIngredient(classId)?.group === group),
  );
}
