import { MAX_TRIGGER_NAME_LENGTH } from '../../schemas';
import { getLexicon } from '../lexiconIndex';
import { resolveIngredient } from '../matchIngredient';
import { tokenizeName } from '../tokenize';
import { LEXICON_SECTIONS } from '.';

const { entriesById, phrases } = getLexicon();
const entries = [...entriesById.values()];
const listIds = (predicate) => entries.filter(predicate).map(({ id }) => id);

describe('lexicon', () => {
  it('defines each id once', () => {
    const ids = LEXICON_SECTIONS.flatMap((section) => Object.keys(section.entries));
    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  it('gives each phrase one meaning', () => {
    const keys = phrases.map(([phrase]) => tokenizeName(phrase).join(' '));
    expect(keys.filter((key, index) => key === '' || keys.indexOf(key) !== index)).toEqual([]);
  });

  it('has lower-case ids that are valid trigger names', () => {
    expect(listIds(({ id }) => id !== id.toLowerCase() || id.length > MAX_TRIGGER_NAME_LENGTH)).toEqual([]);
  });

  it('has only existing parents, and no cycle', () => {
    expect(
      listIds(({ id, parentIds }) => parentIds.some((parentId) => parentId === id || !entriesById.has(parentId))),
    ).toEqual([]);
  });

  it('has only existing sources', () => {
    expect(listIds(({ sourceIds }) => sourceIds.some((sourceId) => !entriesById.has(sourceId)))).toEqual([]);
  });

  it('has physically possible figures', () => {
    expect(listIds(({ fatPer100g }) => !(fatPer100g >= 0 && fatPer100g <= 100))).toEqual([]);
    expect(listIds(({ portionGrams }) => !(portionGrams > 0 && portionGrams <= 500))).toEqual([]);
    expect(listIds(({ cupGrams }) => !(cupGrams >= 8 && cupGrams <= 340))).toEqual([]);
    expect(listIds(({ pieceGrams }) => pieceGrams !== null && !(pieceGrams > 0 && pieceGrams <= 2000))).toEqual([]);
  });

  it('resolves every name and synonym to its own entry', () => {
    const mismatches = phrases.filter(
      ([phrase, term]) => term.kind === 'food' && resolveIngredient(phrase)?.id !== term.entry.id,
    );
    expect(mismatches.map(([phrase]) => phrase)).toEqual([]);
  });
});
