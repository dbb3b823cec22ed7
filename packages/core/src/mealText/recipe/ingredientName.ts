import { resolveIngredient } from '../../ingredients';
import { createLazyGetter } from '../../ingredients/memoize';
import { splitList, splitWords } from '../../ingredients/tokenize';
import { guessIngredient, isInClass } from '../component';
import { NEUTRAL_WORDS } from '../neutralWords';
import { hasUnknownWord } from '../vocabulary';

/** Starts a comment on the food: its purpose, an example or a second amount. */
const COMMENT_PATTERN =
  / (?:for|plus|such as|like|to|as|if|from|about|approximately|weighing|according|per|(?:[a-z]+ )?into|cut in|dissolved|at room|of (?:your )?choice|divided|optional|see|i use|i like|preferably|(?:with |and )?(?:the )?(?!skin |fat )[a-z]+ (?:removed|attached|reserved))\b.*/;
const ALTERNATIVE_PATTERN = /\b(?:or|substitute|instead|can use|if)\b/;
/** Words outside the name that change a food's fat: "ground beef (93% lean)", "chicken thighs, skinless". */
const FAT_QUALIFIER_PATTERN =
  /\d{1,2} ?% ?(?:lean|fat)|\b(?:skinless|skin removed|skin off|skin[- ]on|(?:extra[- ])?lean|(?:low|reduced|non)[- ]?fat|fat[- ]free|in (?:olive )?oil|(?:deep[- ]|pan[- ])?fried|battered|breaded|buttered)\b/;

const trimName = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .replace(/^(?:[\s.,;:/+"'x-]+(?= |$)|[\s.,;:/+"'-]+|(?:of|a|an|the|each|plus)\b)+/, '')
    .replace(/[\s.,;:/+"!-]{1,9}$/, '');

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

/** Returns the first of several alternatives. In "chicken or vegetable stock" they share their last word. */
function selectAlternative(name: string): string {
  const [first = '', ...others] = name.split(/[ -](?:and\/)?or |(?<=[a-z]{3}) ?\/ ?(?=[a-z]{3})/);
  const sharedWords = others[others.length - 1]?.split(' ').slice(1) ?? [];
  const completedName = `${first} ${sharedWords[sharedWords.length - 1] ?? ''}`;
  const completed = sharedWords.length > 0 ? guessIngredient(completedName) : null;
  const firstIngredient = guessIngredient(first);
  const isSharedHead =
    completed?.isExactMatch && completed.id !== firstIngredient?.id && firstIngredient?.group !== 'fat';
  if (isSharedHead) return completedName;
  return firstIngredient ? first : name;
}

/** Reduces the lower-case description of a recipe line, with its amounts removed, to the name of its food. */
export function extractIngredientName(description: string): string {
  const { mainText, bracketText } = splitBrackets(description);
  const segments = splitSegments(mainText);
  // The words before the first food belong to it: "boneless, skinless chicken".
  const foodIndex = segments.findIndex((segment) => guessIngredient(segment) !== null);
  if (foodIndex < 0) return trimName(splitWords(mainText).length > 0 ? mainText : bracketText);

  const foodText = trimName(segments.slice(0, foodIndex + 1).join(' '));
  const uncommentedText = foodText.replace(COMMENT_PATTERN, '');
  const name = removeNeutralWords(
    selectAlternative(trimName(guessIngredient(uncommentedText) ? uncommentedText : foodText)),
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

/** Lists the foods that a description names after the food `mainName`: the butter of "mushrooms, fried in butter". */
export function listFurtherNames(description: string, mainName: string): string[] {
  const segments = splitSegments(splitBrackets(description).mainText.replace(DIGRESSION_PATTERN, ''));
  const foodIndex = segments.findIndex((segment) => guessIngredient(segment) !== null);
  return segments
    .slice(foodIndex < 0 ? segments.length : foodIndex + 1)
    .map((segment) => trimName(segment.replace(ADDITION_PREFIX_PATTERN, '')))
    .filter((name) => {
      // A participle marks a note on preparation: "seeds removed", "fat trimmed".
      if (name === '' || (/(?:ed|ly|en|ing|off|on)$/.test(name) && !guessIngredient(name.split(' ').pop()!)))
        return false;
      if (!guessIngredient(name)) return name.split(' ').length <= 2 && name.split(' ').every(hasUnknownWord);
      return (
        resolveIngredient(name) !== null &&
        !/\b(?:fat|seeds|juices?)$/.test(name) &&
        !isInClass(name, [mainName]) &&
        !isInClass(mainName, [name])
      );
    });
}
