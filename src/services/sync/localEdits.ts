import {
  appendEdit,
  applyEdits,
  isJsonEqual,
  isRecordOversized,
  listChangedFields,
  MAX_RECORD_LENGTH,
  recordSchemas,
  type CollectionName,
  type DiaryRecord,
  type RecordEdit,
} from '@gallwise/core';
import type { DiaryEntry } from '../storage/shardFormat';

/** Returns `record` as it will be stored. The error names the invalid fields and none of their values. */
export function validateRecord(collection: CollectionName, record: DiaryRecord): DiaryRecord {
  const { data, error } = recordSchemas[collection].safeParse(record);
  if (error) {
    const fieldPaths = error.issues.map(({ path }) => path.join('.'));
    throw new Error(`Record of ${collection} has invalid fields: ${fieldPaths.join(', ')}`);
  }
  if (isRecordOversized(data)) throw new Error(`Record of ${collection} exceeds ${MAX_RECORD_LENGTH} characters`);
  return data;
}

/**
 * Returns the entry that saves `record` over `previous`, or null if nothing changes. `baseRecord` is the version that
 * the caller could see; a change that was stored since then is merged, not overwritten.
 */
export function createEditedEntry(
  previous: DiaryEntry,
  baseRecord: DiaryRecord | undefined,
  record: DiaryRecord,
  editId: string,
): DiaryEntry | null {
  const { collection, pendingEdits } = previous;
  if (previous.record === null) {
    if (baseRecord) throw new Error(`Record of ${collection} was deleted before its edit was saved`);
    return { ...previous, record, pendingEdits: appendEdit(pendingEdits, { id: editId, kind: 'undelete' }) };
  }
  // Saving the visible version while an own edit is being written reverts that edit.
  const isRevert = pendingEdits.length > 0 && isJsonEqual(baseRecord, record);
  const fields = listChangedFields(collection, baseRecord && !isRevert ? baseRecord : previous.record, record);
  if (fields.length === 0) return null;
  const edit: RecordEdit = { id: editId, kind: 'put', fields };
  return {
    ...previous,
    record: applyEdits(collection, previous.record, record, [edit]),
    pendingEdits: appendEdit(pendingEdits, edit),
  };
}

/** Returns the tombstone of `previous`, or null if there is no record to delete. */
export function createDeletedEntry(previous: DiaryEntry | undefined, editId: string): DiaryEntry | null {
  if (!previous?.record) return null;
  return { ...previous, record: null, pendingEdits: appendEdit(previous.pendingEdits, { id: editId, kind: 'delete' }) };
}
