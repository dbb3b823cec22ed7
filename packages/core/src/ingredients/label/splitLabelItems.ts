import { MAX_INGREDIENT_NAME_LENGTH } from '../../schemas';
import { DISH_SUFFIX_PATTERN } from '../lexicon/grammar';
import { matchBaseName } from '../matchIngredient';
import { memoizeByText } from '../memoize';
import { isOilSource, parseNounPhrases, scanTermSpans } from '../parseName';
import { normalizeWord, splitWords, tokenizeName } from '../tokenize';
import type { LexiconEntry } from '../types';
import { correctSpelling } from './correctSpelling';
import { createLabelFood, type LabelFood } from './labelItem';
import type { LabelNode } from './parseLabelTree';
import { canBeForeign, translateLabelItem } from './translateLabelItem';

export type LabelItem = Pick<LabelNode, 'percent' | 'isTrace'> & {
  food: LabelFood;
  children: readonly LabelItem[];
};

const UNNAMED_FOOD: LabelFood = { name: '', displayName: '', normalizedName: '', ingredient: null };
const NO_ITEMS: readonly LabelItem[] = [];
/** No single name holds this many foods in a row, so its commas are missing. */
const MIN_RUN_ON_FOOD_COUNT = 4;
const FINAL_WORDS = ['oil', 'salt', 'water', 'flour', 'starch', 'sugar'];
/** Marks a name of known words that may still hold two items. */
const BOUNDARY_PATTERN = / (?:and|&|with) |\w (?:sugar|salt|water)\b|(?:oil|butter) |\w \w+ oil|(?: \S+){4}/;
const FAT_CONTENT_PATTERN = /^[\d.]+ ?% ?(?:milk ?)?fat$/;
const PURPOSE_PATTERN = /^(?:(?:added|used) )?(?:to|for|as|from|an?|derived from|(?:processed|treated) with) /;

function isItemBoundary(previous: LexiconEntry, previousWord: string, next: LexiconEntry): boolean {
  if (previous.group === next.group || next.id === 'flavoring' || next.id === 'extract') return false;
  const isFatty = previous.triggerClass !== null || previous.group === 'nut' || previous.group === 'meat';
  if (previous.id === 'cocoa butter' || (next.parentIds.includes('oil') && previous.group !== 'seasoning')) return true;
  return FINAL_WORDS.includes(previousWord) || (isFatty && ['salt', 'water', 'sugar'].includes(next.id));
}

/** Splits at "and" and "with", and where a comma is missing between two foods. */
function splitAtBoundaries(text: string): string[] {
  const words = splitWords(text);
  const spans = scanTermSpans(words.map(normalizeWord));
  const isRunOn =
    spans.filter(({ term }) => term.kind === 'food').length >=
    MIN_RUN_ON_FOOD_COUNT +
      2 * spans.filter(({ term }) => term.kind === 'conjunction' || term.kind === 'alternative').length;
  const hasSharedHead = /^(?:flavor|extract|extractive|color|fiber|protein)$/.test(
    normalizeWord(words[words.length - 1] ?? ''),
  );
  const ranges: [number, number][] = [];
  let startIndex = 0;
  let lastFood: { entry: LexiconEntry; endIndex: number } | undefined;
  let hasContent = false;
  for (const span of spans) {
    const { term } = span;
    if (term.kind === 'origin' || term.kind === 'negation') {
      if (!isRunOn) break;
    } else if (term.kind === 'conjunction' && hasContent && !(hasSharedHead && lastFood?.entry.triggerClass === null)) {
      ranges.push([startIndex, span.startIndex]);
      [startIndex, lastFood, hasContent] = [span.endIndex, undefined, false];
    } else if (term.kind === 'food') {
      const isSeparate = isRunOn && (term.entry.role === undefined || term.entry.id === 'sugar');
      if (lastFood && (isSeparate || isItemBoundary(lastFood.entry, words[lastFood.endIndex - 1]!, term.entry))) {
        ranges.push([startIndex, lastFood.endIndex]);
        startIndex = lastFood.endIndex;
      }
      lastFood = { entry: term.entry, endIndex: span.endIndex };
    } else if (term.kind !== 'descriptor' && term.kind !== 'unknown' && term.kind !== 'modifier') {
      lastFood = undefined;
    }
    hasContent ||= term.kind === 'food' || term.kind === 'unknown';
  }
  if (ranges.length === 0) return [text];
  return [...ranges, [startIndex, words.length]].map((range) =>
    words
      .slice(...range)
      .join(' ')
      .replace(/\b([a-z]) (\d+)(?: ([a-z])\b)?/g, '$1$2$3'),
  );
}

/** True for text that names nothing to eat: "organic", "to preserve freshness", "gluten free", "12". */
function isRemark(text: string): boolean {
  const { ingredient, isNegated } = matchBaseName(text);
  if (isNegated || (text.includes('%') && FAT_CONTENT_PATTERN.test(text))) return true;
  if (PURPOSE_PATTERN.test(text)) {
    // "A preservative" is a purpose, while "a blend of onions" is a food.
    if (ingredient && ingredient.group !== 'additive' && /^an? /.test(text)) return false;
    return !ingredient?.triggerClass || (ingredient.isExactMatch && text.includes('from '));
  }
  if (ingredient) return false;
  // A bare "filling" or "chocolate flavored coating" is an unknown food.
  const tokens = tokenizeName(text);
  if (tokens.some((token) => DISH_SUFFIX_PATTERN.test(token))) return false;
  return !parseNounPhrases(tokens).some(
    ({ hasUnknownHead, relation }) => hasUnknownHead && relation !== 'origin' && relation !== 'negation',
  );
}

/** Translates a name with unknown words, or corrects its spelling if that changes what it is understood as. */
function repairName(text: string): string {
  const original = matchBaseName(text);
  if (original.unknownWordCount === 0) return text;
  const translation = canBeForeign(text, original.tokens) ? translateLabelItem(text) : null;
  if (translation !== null) {
    // Many chemical names differ from the English by one letter: "carbonato".
    const cognateText = correctSpelling(translation);
    return matchBaseName(cognateText).ingredient?.group === 'additive' ? cognateText : translation;
  }
  if (original.ingredient?.group === 'additive' && original.confidence === 'certain') return text;
  const correctedText = correctSpelling(text);
  if (correctedText === text) return text;
  const corrected = matchBaseName(correctedText);
  const isSameFood =
    original.ingredient?.name === corrected.ingredient?.name && original.foods.length === corrected.foods.length;
  return isSameFood && original.confidence !== 'partial' ? text : correctedText;
}

function listItemNames(rawText: string): string[] {
  const text = rawText.replace(
    /^(?:[^a-z0-9\u00c0-\uffff]|(?:and|or|with|made (?:with|from|of)|including|includes(?: the)?|containing|consists? of|of|in an?|in) )+/,
    '',
  );
  const { ingredient, isSingleItem } = matchBaseName(text);
  if (
    ingredient?.isExactMatch &&
    text.length <= MAX_INGREDIENT_NAME_LENGTH &&
    (isSingleItem || !BOUNDARY_PATTERN.test(text))
  ) {
    return isRemark(text) ? [] : [text];
  }
  const repairedText = repairName(text);
  return (isSingleItem && repairedText === text ? [text] : splitAtBoundaries(repairedText))
    .map((name) => name.slice(0, MAX_INGREDIENT_NAME_LENGTH).trim())
    .filter((name) => !/^[a-z]{0,2}$/.test(name) && !isRemark(name));
}

const listNamedFoods = memoizeByText((text) => listItemNames(text).map(createLabelFood));

const isBareOilSource = memoizeByText((name) => !name.endsWith('s') && isOilSource(tokenizeName(name)));

const matchOilChoice = memoizeByText((text) => /^(.{0,60}?) ?(\bor|\band|&) (.{2,60} oil)s?$/.exec(text));

/** Joins "corn, canola or soybean oil", which commas and "and" have split, into one item. */
function mergeOilChoices(nodes: LabelNode[]): LabelNode[] {
  const mergedNodes: LabelNode[] = [];
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const match = node.text.includes(' oil') ? matchOilChoice(node.text) : null;
    const firstSource = match?.[1] ?? '';
    if (!match || (firstSource === '' ? match[2] !== 'or' : !isBareOilSource(firstSource))) {
      mergedNodes.push(node);
      continue;
    }
    const sources = firstSource === '' ? [] : [firstSource];
    // The first item of "Corn, canola or soybean oil" is corn itself.
    while (mergedNodes.length > 1 && isBareOilSource(mergedNodes[mergedNodes.length - 1]!.text)) {
      sources.unshift(mergedNodes.pop()!.text);
    }
    mergedNodes.push({ ...node, text: [...sources.map((source) => `${source} oil`), match[3]].join(' / ') });
  }
  return mergedNodes;
}

/** Rewrites a parsed list so that each item names one ingredient. A remark with children stays, unnamed. */
export function splitLabelItems(nodes: LabelNode[]): LabelItem[] {
  const items: LabelItem[] = [];
  mergeOilChoices(nodes).forEach(({ text, percent, isTrace, children: childNodes }) => {
    const children = childNodes.length > 0 ? splitLabelItems(childNodes) : NO_ITEMS;
    const foods = listNamedFoods(text);
    if (foods.length === 0 && children.length > 0) items.push({ food: UNNAMED_FOOD, percent, isTrace, children });
    for (let index = 0; index < foods.length; index++) {
      items.push({
        food: foods[index]!,
        percent: index === 0 ? percent : undefined,
        isTrace,
        children: index === foods.length - 1 ? children : NO_ITEMS,
      });
    }
  });
  return items;
}
