import {
  appendEdit,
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
 * Returns the entry that saves `record` over `previous`, or null if nothing changes. `creationEdit` is the edit for an
 * unknown id; any other edit takes only its id.
 */
export function createSavedEntry(
  collection: CollectionName,
  record: DiaryRecord,
  previous: DiaryEntry | undefined,
  creationEdit: RecordEdit,
): DiaryEntry | null {
  if (!previous) return { collection, id: record.id, record, pendingEdits: [creationEdit] };
  const { id } = creationEdit;
  const edit: RecordEdit = previous.record
    ? { id, kind: 'put', fields: listChangedFields(collection, previous.record, record) }
    : { id, kind: 'undelete' };
  if (edit.fields?.length === 0) return null;
  return { ...previous, record, pendingEdits: appendEdit(previous.pendingEdits, edit) };
}

/** Returns the tombstone of `previous`, or null if there is no record to delete. */
export function createDeletedEntry(previous: DiaryEntry | undefined, editId: string): DiaryEntry | null {
  if (!previous?.record) return null;
  return { ...previous, record: null, pendingEdits: appendEdit(previous.pendingEdits, { id: editId, kind: 'delete' }) };
}
