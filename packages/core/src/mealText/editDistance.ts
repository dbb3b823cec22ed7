/**
 * Tests whether at most `maxEditCount` insertions, deletions, substitutions and adjacent transpositions turn `typed`
 * into `word`, or into a prefix of it if `isPrefix` is set.
 */
export function isWithinEditDistance(typed: string, word: string, maxEditCount: number, isPrefix = false): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index++;
  if (index === typed.length) return isPrefix || word.length - index <= maxEditCount;
  if (maxEditCount === 0) return false;

  const matchesAfter = (typedOffset: number, wordOffset: number): boolean =>
    isWithinEditDistance(typed.slice(index + typedOffset), word.slice(index + wordOffset), maxEditCount - 1, isPrefix);
  const isTransposed = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  return matchesAfter(1, 1) || matchesAfter(0, 1) || matchesAfter(1, 0) || (isTransposed && matchesAfter(2, 2));
}
