import { resolveIngredient } from '../../ingredients';
import { createLazyGetter } from '../../ingredients/memoize';
import { splitList, splitWords } from '../../ingredients/tokenize';
import { guessIngredient } from '../component';
import { NEUTRAL_WORDS } from '../neutralWords';

/** Starts a comment on the food: its purpose, an example or a second amount. */
const COMMENT_PATTERN =
  / (?:for|plus|such as|like|to|as|if|from|about|approximately|weighing|according|per|(?:[a-z]+ )?into|cut in|dissolved|at room|of (?:your )?choice|divided|optional|see|i use|i like|preferably|(?:with |and )?(?:the )?(?!skin |fat )[a-z]+ (?:removed|attached|reserved))\b.*/;
const ALTERNATIVE_PATTERN = /\b(?:or|substitute|instead|can use|if)\b/;
/** Words outside the name that change a food's fat: "ground beef (93% lean)", "chicken thighs, skinless". */
const FAT_QUALIFIER_PATTERN =
  /\d{1,2} ?% ?(?:lean|fat)|\b(?:skinless|skin removed|skin off|skin[- ]on|(?:extra[- ])?lean|(?:low|reduced|non)[- ]?fat|fat[- ]free|in (?:olive )?oil)\b/;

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
  const segments = mainText.split(/[,;:]| - |\. /).map(trimName);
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
