import type { Modifier } from './lexicon/modifiers';
import { getPhraseTrie, type PhraseNode, type Term } from './lexiconIndex';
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
};

const UNKNOWN_TERM: Term = { kind: 'unknown' };
const DESCRIPTOR_TERM: Term = { kind: 'descriptor' };

/** Covers `tokens` with the longest lexicon phrases, from left to right. */
export function scanTerms(tokens: readonly string[]): Term[] {
  const root = getPhraseTrie();
  const terms: Term[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    let term: Term | undefined;
    let endIndex = startIndex + 1;
    let node: PhraseNode | undefined = root;
    for (let index = startIndex; node && index < tokens.length; index++) {
      node = node.children?.get(tokens[index]!);
      if (node?.term) {
        term = node.term;
        endIndex = index + 1;
      }
    }
    terms.push(term ?? (/^(?:\d|[a-z]$)/.test(tokens[startIndex]!) ? DESCRIPTOR_TERM : UNKNOWN_TERM));
    startIndex = endIndex;
  }
  return terms;
}

function createPhrase(relation: NounPhrase['relation']): NounPhrase {
  return { relation, foods: [], modifiers: [], isPlantBased: false, hasUnknownQualifier: false, hasUnknownHead: false };
}

function addFood(phrase: NounPhrase, entry: LexiconEntry): void {
  const previous = phrase.foods[phrase.foods.length - 1];
  phrase.hasUnknownQualifier ||= phrase.hasUnknownHead;
  phrase.hasUnknownHead = false;
  if (previous && (entry.role === 'generic' || previous === entry || previous.parentIds.includes(entry.id))) return;
  if (entry.role === 'derivative') phrase.foods = [];
  else if (previous && entry.parentIds.includes(previous.id)) phrase.foods.pop();
  phrase.foods.push(entry);
}

/** Groups the words of an ingredient name into noun phrases. */
export function parseNounPhrases(tokens: readonly string[]): NounPhrase[] {
  let phrase = createPhrase('separator');
  const phrases = [phrase];
  let previousKind: Term['kind'] | undefined;
  for (const term of scanTerms(tokens)) {
    switch (term.kind) {
      case 'food':
        addFood(phrase, term.entry);
        break;
      case 'modifier':
        phrase.modifiers.push(term.modifier);
        break;
      case 'unknown':
        phrase.hasUnknownHead = true;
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
