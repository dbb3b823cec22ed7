import { z } from 'zod';
import { idSchema, type CollectionName, type DiaryRecord } from '../schemas';
import { isJsonEqual, isRecordOversized, parseRecord } from './records';

export const MAX_PENDING_EDIT_COUNT = 50;

/** One change to one record. The values are in the record that accompanies the edit. */
export const recordEditSchema = z.object({
  /** The server applies each id once per record. */
  id: idSchema,
  /**
   * `put` sets `fields` unless the record is deleted. `insert` creates the record unless its id is known.
   * `undelete` replaces a tombstone. `delete` leaves a tombstone.
   */
  kind: z.enum(['put', 'insert', 'undelete', 'delete']),
  /** Top-level fields that a `put` changed. Absent means all. */
  fields: z.array(z.string().max(64)).max(64).optional(),
});
export type RecordEdit = z.infer<typeof recordEditSchema>;

type FieldValues = Record<string, unknown>;

/** Fields that are only consistent together, so a merge takes all of them from one side. */
const DEPENDENT_FIELDS: { [Name in CollectionName]?: readonly (keyof DiaryRecord<Name>)[] } = {
  meals: ['ingredients', 'portionCount', 'label', 'score', 'band', 'fatGrams'],
  attacks: ['endedAt', 'isOngoing'],
  recipes: ['food', 'swaps', 'newScore'],
};

/** Returns the fields that differ between two versions of a record, with the fields that depend on them. */
export function listChangedFields(collection: CollectionName, previous: FieldValues, next: FieldValues): string[] {
  const changedFields = Object.keys({ ...previous, ...next }).filter(
    (field) => !isJsonEqual(previous[field], next[field]),
  );
  const dependentFields: readonly string[] = DEPENDENT_FIELDS[collection] ?? [];
  return changedFields.some((field) => dependentFields.includes(field))
    ? [...new Set([...changedFields, ...dependentFields])]
    : changedFields;
}

function combineEdits(earlier: RecordEdit, later: RecordEdit): RecordEdit {
  if (later.kind !== 'put' || earlier.kind === 'insert') return later;
  if (earlier.kind === 'undelete') return { id: later.id, kind: 'undelete' };
  return { ...later, fields: earlier.fields && later.fields && [...new Set([...earlier.fields, ...later.fields])] };
}

/** Appends `edit`. Past `MAX_PENDING_EDIT_COUNT`, the two oldest edits are combined. */
export function appendEdit(edits: readonly RecordEdit[], edit: RecordEdit): RecordEdit[] {
  const [first, second, ...rest] = edits;
  return first && second && edits.length >= MAX_PENDING_EDIT_COUNT
    ? [combineEdits(first, second), ...rest, edit]
    : [...edits, edit];
}

/**
 * Applies `edits`, which produced `edited` on a device, to `current`. Null is a tombstone, and an undefined `current`
 * is an unknown id. No clock takes part: a deletion beats a concurrent `put`, and for one field the last call wins.
 */
export function applyEdits(
  collection: CollectionName,
  current: DiaryRecord | null | undefined,
  edited: DiaryRecord | null,
  edits: readonly RecordEdit[],
): DiaryRecord | null {
  if (current === undefined) return edited;
  if (edits.length === 0) return current;
  if (edited === null) return null;
  if (edits.some(({ kind }) => kind === 'undelete')) return edited;
  if (current === null) return null;

  const puts = edits.filter(({ kind }) => kind === 'put');
  if (puts.some(({ fields }) => fields === undefined)) return edited;
  const editedFields = new Set(puts.flatMap(({ fields }) => fields));
  const merged = parseRecord(
    collection,
    current.id,
    Object.fromEntries([
      ...Object.entries(current).filter(([field]) => !editedFields.has(field)),
      ...Object.entries(edited).filter(([field]) => editedFields.has(field)),
    ]),
  );
  // Two valid versions can merge into an invalid one, such as an attack that ends before it starts.
  return merged && !isRecordOversized(merged) ? merged : edited;
}
