import { DISH_SUFFIX_PATTERN } from './lexicon/grammar';
import type { Modifier } from './lexicon/modifiers';
import { getLexicon, getPhraseTrie, type Term } from './lexiconIndex';
import type { LexiconEntry } from './types';

/** A run of words between conjunctions or separators. Its last food is its head. */
export type NounPhrase = {
  relation: 'conjunction' | 'alternative' | 'origin' | 'negation' | 'separator';
  foods: LexiconEntry[];
  modifiers: Modifier[];
  isPlantBased: boolean;
  /** An unknown word before the head may be a variety or a dish: "kung pao chicken". */
  hasUnknownQualifier: boolean;
  /** An unknown word after the last food is the true head: "chicken kiev". */
  hasUnknownHead: boolean;
  hasDishSuffix: boolean;
  unknownWordCount: number;
  /** Includes the foods that a later word replaced or negated. */
  foodTermCount: number;
};

const SHARED_HEADS = ['oil', 'stock', 'broth', 'bouillon', 'extract', 'flavor'];
const REFINED_IDS = ['oil', 'cooking spray', 'shortening', 'starch', 'vinegar', 'lecithin', 'culture'];
const UNKNOWN_TERM: Term = { kind: 'unknown' };
const DESCRIPTOR_TERM: Term = { kind: 'descriptor' };

export type TermSpan = { term: Term; startIndex: number; endIndex: number };

/** Additive ids by the first number above their range of E numbers. */
const E_NUMBER_RANGES = [
  [200, 'coloring'],
  [260, 'preservative'],
  [280, 'food acid'],
  [290, 'preservative'],
  [300, 'food acid'],
  [322, 'antioxidant'],
  [323, 'lecithin'],
  [400, 'food acid'],
  [420, 'thickener'],
  [430, 'humectant'],
  [440, 'emulsifier'],
  [450, 'thickener'],
  [460, 'mineral salt'],
  [470, 'thickener'],
  [500, 'emulsifier'],
  [600, 'mineral salt'],
  [700, 'flavor enhancer'],
] as const;

function findUnlistedTerm(tokens: readonly string[], index: number): Term {
  const token = tokens[index]!;
  const previousToken = index > 0 ? tokens[index - 1] : '';
  if ((previousToken === 'e' || previousToken === 'ins') && /^\d{3,4}$/.test(token)) {
    const id = E_NUMBER_RANGES.find(([limit]) => Number(token) < limit)?.[1] ?? 'additive';
    return { kind: 'food', entry: getLexicon().entriesById.get(id)! };
  }
  const isNumberOrLetter = token.length === 1 ? token <= 'z' : token < 'a';
  return isNumberOrLetter ? DESCRIPTOR_TERM : UNKNOWN_TERM;
}

/**
 * Covers `tokens` with the fewest lexicon phrases. Of two equal covers the one with the longer last food wins, because
 * the head of an English name comes last: "light cream cheese" is not light cream.
 */
export function scanTermSpans(tokens: readonly string[]): TermSpan[] {
  const root = getPhraseTrie();
  const bestSpans = new Array<TermSpan>(tokens.length);
  const suffixCosts = new Array<number>(tokens.length + 1);
  suffixCosts[tokens.length] = 0;
  for (let startIndex = tokens.length - 1; startIndex >= 0; startIndex--) {
    let node = root.children!.get(tokens[startIndex]!);
    const span = { term: node?.term ?? findUnlistedTerm(tokens, startIndex), startIndex, endIndex: startIndex + 1 };
    let cost = (span.term === UNKNOWN_TERM ? 2 : 1) + suffixCosts[startIndex + 1]!;
    for (let index = startIndex + 1; node?.children && index < tokens.length; index++) {
      node = node.children.get(tokens[index]!);
      if (!node?.term) continue;
      const phraseCost = 1 + suffixCosts[index + 1]!;
      if (phraseCost < cost || (phraseCost === cost && bestSpans[span.endIndex]!.term.kind !== 'food')) {
        cost = phraseCost;
        span.term = node.term;
        span.endIndex = index + 1;
      }
    }
    bestSpans[startIndex] = span;
    suffixCosts[startIndex] = cost;
  }
  const spans: TermSpan[] = [];
  for (let index = 0; index < tokens.length; index = bestSpans[index]!.endIndex) spans.push(bestSpans[index]!);
  return spans;
}

function isDerivativeWord(token: string): boolean {
  const term = getPhraseTrie().children?.get(token)?.term;
  return term?.kind === 'food' && term.entry.role === 'derivative';
}

/** Rewrites "beef or chicken stock" as "beef stock or chicken stock". */
function distributeSharedHead(tokens: readonly string[]): readonly string[] {
  const index = tokens.indexOf('or');
  if (index < 1) return tokens;
  const head = tokens.slice(index + 2, index + 5).find((token) => SHARED_HEADS.includes(token));
  const qualifiers = tokens.slice(0, tokens[index - 1] === 'and' ? index - 1 : index);
  if (!head || qualifiers.some(isDerivativeWord)) return tokens;
  // "butter or olive oil" has no shared head; "corn or olive oil" has.
  const isShared = head !== 'oil' || isOilSource(qualifiers.slice(-1));
  return isShared ? [...qualifiers, head, ...tokens.slice(index)] : tokens;
}

/** Tells whether `tokens`, followed by "oil", name one kind of oil: "corn", "high oleic sunflower". */
export function isOilSource(tokens: readonly string[]): boolean {
  const spans = scanTermSpans([...tokens, 'oil']);
  const { term, startIndex } = spans.pop()!;
  const isNamedOil = startIndex < tokens.length && term.kind === 'food' && term.entry.parentIds.includes('oil');
  return isNamedOil && spans.every((span) => span.term.kind === 'descriptor');
}

/** True for the "fat" of "5% fat mince", which names no food. */
function isFatUnit(tokens: readonly string[], index: number): boolean {
  return (
    (tokens[index] === 'fat' || tokens[index] === 'milkfat') &&
    tokens[index - 1]?.endsWith('%') === true &&
    tokens[index + 1] !== 'free'
  );
}

function createPhrase(relation: NounPhrase['relation']): NounPhrase {
  const foods: LexiconEntry[] = [];
  const modifiers: Modifier[] = [];
  return {
    relation,
    foods,
    modifiers,
    isPlantBased: false,
    hasUnknownQualifier: false,
    hasUnknownHead: false,
    hasDishSuffix: false,
    unknownWordCount: 0,
    foodTermCount: 0,
  };
}

/** True for "cumin seed" and "crab meat"; false for "honey seeds" and "garlic meat". */
function isGenericNameOf(entry: LexiconEntry, { group }: LexiconEntry): boolean {
  if (entry.role !== 'generic') return false;
  if (entry.group === 'meat') return ['meat', 'poultry', 'fish', 'nut'].includes(group);
  return (
    group === entry.group || ['additive', 'drink', 'fruit', 'grain', 'legume', 'seasoning', 'vegetable'].includes(group)
  );
}

/** Stock, extract and protein retain the food that they are made from; refined oil, starch and sugar do not. */
function retainsSource(derivative: LexiconEntry, source: LexiconEntry): boolean {
  // Onion flavoring is made from onions, while bacon flavoring imitates bacon.
  if (derivative.id === 'flavoring') return source.group === 'vegetable';
  return derivative.group !== 'sweet' && !REFINED_IDS.includes(derivative.id);
}

export function addSources(derivative: LexiconEntry, foods: readonly LexiconEntry[]): LexiconEntry {
  const sourceIds = [...derivative.sourceIds];
  for (const food of foods) {
    const isPlainAdditive = food.group === 'additive' && food.parentIds.length === 0;
    if (!isPlainAdditive && retainsSource(derivative, food)) sourceIds.push(food.id);
    sourceIds.push(...food.sourceIds);
  }
  return sourceIds.length > 0 ? { ...derivative, sourceIds: [...new Set(sourceIds)] } : derivative;
}

function addFood(phrase: NounPhrase, entry: LexiconEntry): void {
  const { foods } = phrase;
  phrase.foodTermCount++;
  phrase.hasUnknownQualifier ||= phrase.hasUnknownHead;
  phrase.hasUnknownHead = false;
  if (foods.length === 0) {
    phrase.foods = [entry];
    return;
  }
  const previous = foods[foods.length - 1]!;
  if (isGenericNameOf(entry, previous) || previous.id === entry.id || previous.parentIds.includes(entry.id)) return;
  if (entry.role === 'derivative') phrase.foods = [addSources(entry, foods)];
  else if (entry.parentIds.includes(previous.id)) foods[foods.length - 1] = entry;
  else foods.push(entry);
}

/** Groups the words of an ingredient name into noun phrases. */
export function parseNounPhrases(tokens: readonly string[]): NounPhrase[] {
  let phrase = createPhrase('separator');
  const phrases = [phrase];
  let previousKind: Term['kind'] | undefined;
  const expandedTokens = distributeSharedHead(
    tokens.includes('fat') || tokens.includes('milkfat')
      ? tokens.filter((_, index) => !isFatUnit(tokens, index))
      : tokens,
  );
  const spans = scanTermSpans(expandedTokens);
  for (let position = 0; position < spans.length; position++) {
    const { term, startIndex, endIndex } = spans[position]!;
    // In "no-bake cheesecake" the negation ends with the unknown word.
    const isNegatedWord = previousKind === 'negation' && term.kind === 'unknown' && endIndex < expandedTokens.length;
    if (isNegatedWord) phrases.push((phrase = createPhrase('separator')));
    if (isNegatedWord || (previousKind === 'wordNegation' && term.kind !== 'origin' && term.kind !== 'separator')) {
      previousKind = 'descriptor';
      continue;
    }
    switch (term.kind) {
      case 'food':
        addFood(phrase, term.entry);
        break;
      case 'modifier':
        phrase.modifiers.push(term.modifier);
        break;
      case 'unknown':
        phrase.unknownWordCount++;
        // A participle, an adverb or a place ("vinegar of Crete") is no head.
        if (
          /\w{3}(?:ed|ly)$/.test(expandedTokens[startIndex]!) ||
          (phrase.foods.length > 0 && expandedTokens[startIndex - 1] === 'of')
        )
          phrase.hasUnknownQualifier = true;
        else phrase.hasUnknownHead = true;
        break;
      case 'wordNegation':
        break;
      case 'plantBased':
        phrase.isPlantBased = true;
        break;
      case 'negationSuffix':
      case 'imitationSuffix':
        if (previousKind === 'food') phrase.foods.pop();
        if (previousKind === 'unknown' && term.kind === 'negationSuffix') phrase.hasUnknownHead = false;
        break;
      case 'descriptor':
        phrase.hasDishSuffix ||= startIndex > 0 && DISH_SUFFIX_PATTERN.test(expandedTokens[startIndex]!);
        break;
      default: {
        // "no cheese or mayo" negates both foods.
        const isNegated = phrase.relation === 'negation' && term.kind === 'alternative';
        phrases.push((phrase = createPhrase(isNegated ? 'negation' : term.kind)));
      }
    }
    previousKind = term.kind;
  }
  return phrases;
}
