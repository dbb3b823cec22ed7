import { startsWithQuantity } from '../quantity';

const MIN_SENTENCE_WORD_COUNT = 5;
const MIN_PROSE_WORD_COUNT = 14;
const COOKING_VERB_PATTERN =
  /^(?:(?:then|next|now|first|finally|meanwhile|gently|slowly|lightly|carefully),? )?(?:add|allow|arrange|bake|beat|blend|boil|bring|brush|chill|chop|combine|cook|cover|cut|divide|drain|enjoy|flip|fold|heat|in an? (?:small|medium|large|separate|bowl|pan)|knead|leave|let|line|marinate|meanwhile|melt|mix|once|place|pour|pre-?heat|put|reduce|refrigerate|remove|repeat|return|rinse|saut[eé]|season|serve|set|sift|simmer|stir(?![ -]fr)|toss|transfer|turn|when|while|whisk|(?:butter|cream|oil) (?:the|an?|together)|(?:brown|drizzle|(?:deep[ -]|stir[ -])?fry|garnish|grease|grill|mash|roast|roll|slice|spread|sprinkle|toast|top) (?:the|a|an|in|for|until|with|over|out|each|\d+))(?![a-zé-])/i;

export const startsWithCookingVerb = (text: string): boolean => COOKING_VERB_PATTERN.test(text);

/** Prose without a cooking verb counts as method only beside an ingredient list; otherwise it describes a meal. */
export function isMethodSentence(line: string, hasIngredientList: boolean): boolean {
  const wordCount = line.split(' ').length;
  const isSentence = /[.!]$/.test(line);
  if (startsWithCookingVerb(line.replace(/^\d{1,2} /, ''))) return isSentence || wordCount >= MIN_SENTENCE_WORD_COUNT;
  return hasIngredientList && isSentence && wordCount >= MIN_PROSE_WORD_COUNT && !startsWithQuantity(line);
}
