import { resolveIngredient } from '../../ingredients';
import { createLazyGetter } from '../../ingredients/memoize';
import { splitList, splitWords } from '../../ingredients/tokenize';
import { guessIngredient, isInClass, isInGroup, PROTEIN_GROUPS } from '../component';
import { NEUTRAL_WORDS } from '../neutralWords';
import { hasUnknownWord } from '../vocabulary';

/** Starts a comment on the food: its purpose, an example or a second amount. */
const COMMENT_PATTERN =
  / (?:for|plus|such as|like|to|as|if|from|about|approximately|weighing|according|per|(?:[a-z]+ )?into|cut in|dissolved|at room|of (?:your )?choice|divided|optional|see|i use|i like|preferably|(?:with |and )?(?:the )?(?!skin |fat )[a-z]+ (?:removed|attached|reserved))\b.*/;
const ALTERNATIVE_PATTERN = /\b(?:or|substitute|instead|can use|if)\b/;
/** Words outside the name that change a food's fat: "ground beef (93% lean)", "chicken thighs, skinless". */
const FAT_QUALIFIER_PATTERN =
  /\d{1,2} ?% ?(?:lean|fat)|\b(?:skinless|skinned|skin off|skin[- ]on|(?:extra[- ])?lean|(?:low|reduced|non)[- ]?fat|fat[- ]free|in (?:olive )?oil|(?:deep[- ]|pan[- ])?fried|battered|breaded|buttered)\b/;
const SKIN_REMOVED_PATTERN = /\b(?:bones? and )?skin(?: and (?:bones?|fat))? (?:removed|discarded)/;

const trimName = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .replace(/^(?:[\s.,;:/+|"'x-]+(?= |$)|[\s.,;:/+"'-]+|(?:of|a|an|the|each|plus)\b)+/, '')
    .replace(/[\s.,;:/+|"!-]{1,9}$/, '');

const getNeutralWordPattern = createLazyGetter(
  () => new RegExp(String.raw`\b(?:${splitList(NEUTRAL_WORDS).join('|')})(?![a-z'])-?`, 'g'),
);

function removeNeutralWords(name: string): string {
  if (resolveIngredient(name)) return name;
  const plainName = trimName(name.replace(getNeutralWordPattern(), ''));
  return guessIngredient(plainName) ? plainName : name;
}

/** Separates `text` into the parts outside and inside brackets. */
function splitBrackets(text: string): { mainText: string; bracketText: string } {
  let depth = 0;
  let mainText = '';
  let bracketText = '';
  for (const part of text.split(/([()[\]{}])/)) {
    if (/^[([{]$/.test(part)) depth++;
    else if (/^[)\]}]$/.test(part)) depth = Math.max(0, depth - 1);
    else if (depth === 0) mainText += ` ${part}`;
    else bracketText += `, ${part}`;
  }
  return { mainText, bracketText };
}

const splitSegments = (text: string): string[] => text.split(/[,;:]| - |\. /).map(trimName);

const OR_PATTERN = /[ -](?:and\/)?or |(?<=[a-z]{3}) ?\/ ?(?=[a-z]{3})/;

/**
 * Returns the first of the alternatives in `name`. They may share their last words with a later one in `lineText`:
 * "vegetable, canola or olive oil" names vegetable oil, not vegetables.
 */
function selectAlternative(name: string, lineText: string): string {
  if (!OR_PATTERN.test(lineText)) return name;
  const first = name.split(OR_PATTERN)[0]!;
  const firstIngredient = guessIngredient(first);
  if (firstIngredient?.group === 'fat') return first;
  const alternatives = splitSegments(lineText)
    .flatMap((segment) => segment.replace(COMMENT_PATTERN, '').split(OR_PATTERN))
    .filter((text) => !first.includes(text) && !/\b(?:of|low|excess|visible|the) fat\b/.test(text));
  for (const alternative of alternatives) {
    const words = alternative.split(' ');
    for (const sharedCount of [2, 1].filter((count) => count < words.length)) {
      const completedName = `${first} ${words.slice(-sharedCount).join(' ')}`;
      const completed = resolveIngredient(completedName);
      if (!completed || completed.id === firstIngredient?.id) continue;
      const ownWordsGroup = guessIngredient(words.slice(0, -sharedCount).join(' '))?.group;
      const isParallel = firstIngredient !== null && ownWordsGroup === firstIngredient.group && !first.includes(' ');
      if (completed.isExactMatch || isParallel) return completedName;
    }
  }
  return firstIngredient ? first : name;
}

/** Reduces the lower-case description of a recipe line, with its amounts removed, to the name of its food. */
export function extractIngredientName(description: string): string {
  const { mainText, bracketText } = splitBrackets(description.replace(SKIN_REMOVED_PATTERN, 'skinless'));
  const segments = splitSegments(mainText);
  // The words before the first food belong to it: "boneless, skinless chicken".
  const foodIndex = segments.findIndex((segment) => guessIngredient(segment) !== null);
  if (foodIndex < 0) return trimName(splitWords(mainText).length > 0 ? mainText : bracketText);

  const foodText = trimName(segments.slice(0, foodIndex + 1).join(' '));
  const uncommentedText = foodText.replace(COMMENT_PATTERN, '');
  const name = removeNeutralWords(
    selectAlternative(trimName(guessIngredient(uncommentedText) ? uncommentedText : foodText), mainText),
  );

  const comments = [...segments.slice(foodIndex + 1), ...bracketText.split(',')];
  const qualifier = comments
    .map((comment) => FAT_QUALIFIER_PATTERN.exec(comment.split(ALTERNATIVE_PATTERN)[0]!)?.[0])
    .find((match) => match !== undefined && !name.includes(match));
  return qualifier ? `${name}, ${qualifier}` : name;
}

/** Starts the part of a line that names only alternatives, examples or uses. */
const DIGRESSION_PATTERN = /(?:^|[ -])(?:or|such as|like|e\.g|preferably|ideally|plus|for|from|if|use|used|see)\b.*/;
const ADDITION_PREFIX_PATTERN = /^(?:and |then )*(?:(?:[a-z]+ ){0,2}(?:[a-z]+ed (?:in|with)) |with )?/;

/** Tests for a note on preparation, such as "seeds removed" or "trimmed of fat". */
function isPreparationNote(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  return (
    /^(?:fat|seeds|juices?|crisp|thin)?$/.test(lastWord) ||
    /\b(?:until|into)\b/.test(text) ||
    (/(?:ed|ly|en|ing|off|on)$/.test(lastWord) && !guessIngredient(lastWord))
  );
}

/** Lists the foods that a description names after the food `mainName`: the butter of "mushrooms, fried in butter". */
export function listFurtherNames(description: string, mainName: string): string[] {
  const { mainText } = splitBrackets(description);
  const segments = splitSegments(mainText.replace(DIGRESSION_PATTERN, ''));
  const foodIndex = segments.findIndex((segment) => guessIngredient(segment) !== null);
  // The walnuts of "almonds, walnuts or pecans" and the peanut of "corn, peanut or olive oil" are alternatives.
  const hasSharedEnding = guessIngredient(segments[foodIndex] ?? '')?.id !== guessIngredient(mainName)?.id;
  const isAlternative = (name: string): boolean =>
    OR_PATTERN.test(mainText) &&
    (hasSharedEnding ||
      guessIngredient(name)?.group === guessIngredient(mainName)?.group ||
      (isInGroup(name, PROTEIN_GROUPS) && isInGroup(mainName, PROTEIN_GROUPS)));
  const isFurtherFood = (name: string): boolean => {
    const words = name.split(' ');
    if (!guessIngredient(name)) return words.length <= 2 && words.every(hasUnknownWord);
    const isRestated = isInClass(name, [mainName]) || isInClass(mainName, [name]);
    return resolveIngredient(name) !== null && !isAlternative(name) && !isRestated;
  };
  return segments
    .slice(foodIndex < 0 ? segments.length : foodIndex + 1)
    .map((segment) => trimName(segment.replace(ADDITION_PREFIX_PATTERN, '')))
    .filter((name) => !isPreparationNote(name) && isFurtherFood(name));
}
