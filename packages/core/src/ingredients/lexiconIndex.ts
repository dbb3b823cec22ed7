import { LEXICON_SECTIONS } from './lexicon';
import { DESCRIPTORS } from './lexicon/descriptors';
import { GRAMMAR_WORDS, type GrammarFunction } from './lexicon/grammar';
import { type Modifier, MODIFIERS } from './lexicon/modifiers';
import { createLazyGetter } from './memoize';
import { splitList, tokenizeName } from './tokenize';
import type { LexiconEntry } from './types';

export type Term =
  | { kind: 'food'; entry: LexiconEntry }
  | { kind: 'modifier'; modifier: Modifier }
  | { kind: GrammarFunction | 'descriptor' | 'separator' | 'unknown' };

export type PhraseNode = { term?: Term; children?: Map<string, PhraseNode> };

type Lexicon = { entriesById: Map<string, LexiconEntry>; phrases: [phrase: string, term: Term][] };

function collectAncestorIds(entry: LexiconEntry, entriesById: Map<string, LexiconEntry>): string[] {
  const ancestorIds = new Set(entry.parentIds);
  // A Set iterator also visits the values that are added during iteration.
  for (const id of ancestorIds) entriesById.get(id)?.parentIds.forEach((parentId) => ancestorIds.add(parentId));
  return [...ancestorIds];
}

export const getLexicon = createLazyGetter((): Lexicon => {
  const entriesById = new Map<string, LexiconEntry>();
  const phrases: Lexicon['phrases'] = [];
  const addPhrases = (names: string[], term: Term): void => names.forEach((name) => phrases.push([name, term]));

  for (const { defaults, entries } of LEXICON_SECTIONS) {
    for (const [id, value] of Object.entries(entries)) {
      const definition = { ...defaults, ...(typeof value === 'string' ? { aliases: value } : value) };
      const entry: LexiconEntry = {
        id,
        parentIds: splitList(definition.parents).filter((parentId) => parentId !== id),
        sourceIds: splitList(definition.sources),
        group: definition.group,
        triggerClass: definition.triggerClass ?? null,
        fatPer100g: definition.fat,
        portionGrams: definition.portion,
        cupGrams: definition.cup,
        pieceGrams: definition.piece ?? null,
        role: definition.role,
      };
      entriesById.set(id, entry);
      addPhrases([id, ...splitList(definition.aliases)], { kind: 'food', entry });
    }
  }
  entriesById.forEach((entry) => {
    if (entry.parentIds.length > 0) entry.parentIds = collectAncestorIds(entry, entriesById);
  });
  for (const modifier of MODIFIERS) {
    addPhrases([modifier.id, ...splitList(modifier.aliases)], { kind: 'modifier', modifier });
  }
  for (const [kind, words] of Object.entries(GRAMMAR_WORDS)) {
    addPhrases(splitList(words), { kind: kind as GrammarFunction });
  }
  addPhrases(splitList(DESCRIPTORS), { kind: 'descriptor' });
  return { entriesById, phrases };
});

/** Trie of all phrases, with one edge per normalized word. */
export const getPhraseTrie = createLazyGetter((): PhraseNode => {
  const root: PhraseNode = { children: new Map([[',', { term: { kind: 'separator' } }]]) };
  for (const [phrase, term] of getLexicon().phrases) {
    let node = root;
    for (const token of tokenizeName(phrase)) {
      node.children ??= new Map();
      let child = node.children.get(token);
      if (!child) node.children.set(token, (child = {}));
      node = child;
    }
    node.term ??= term;
  }
  return root;
});

/** Lists canonical names, followed by their synonyms if `includeAliases` is set. */
export function listIngredientNames({ includeAliases = false } = {}): string[] {
  const { entriesById, phrases } = getLexicon();
  const aliases = includeAliases ? phrases.filter(([name, { kind }]) => kind === 'food' && !entriesById.has(name)) : [];
  return [...entriesById.keys(), ...aliases.map(([name]) => name)];
}
