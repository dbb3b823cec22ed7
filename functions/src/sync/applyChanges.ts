import {
  applyEdits,
  getSortTimestamp,
  isRecordOversized,
  MAX_PENDING_EDIT_COUNT,
  MAX_RECORD_LENGTH,
  parseRecord,
  type DiaryRecord,
  type EndpointResponse,
  type RecordChange,
} from '@gallwise/core';
import { getPhotoOwnerId } from '../photos/photoKeys';
import { createSnapshot } from './readPages';
import type { RecordDocument, RecordStore } from './RecordStore';

/** A replay is recognized until its record has received this many further edits. */
const RETAINED_EDIT_ID_COUNT = 4 * MAX_PENDING_EDIT_COUNT;

type ValidChange = RecordChange & { record: DiaryRecord | null };
type ChangeOutcome = Pick<EndpointResponse<'syncRecords'>, 'accepted' | 'rejected'> & {
  previousHeadRevision: number;
  headRevision: number;
};

/** Firestore fails a whole commit for one unpaired surrogate, as in a text that was cut in the middle of an emoji. */
function replaceUnpairedSurrogates(record: DiaryRecord): DiaryRecord {
  const json = JSON.stringify(record, (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
  return JSON.parse(json) as DiaryRecord;
}

function validateChange(change: RecordChange, userId: string): ValidChange | { reason: string } {
  const isDeletion = change.edits.at(-1)?.kind === 'delete';
  if (isDeletion !== (change.record === null)) return { reason: 'record must be null exactly after a delete edit' };
  if (isDeletion) return { ...change, record: null };
  const record = parseRecord(change.collection, change.id, change.record);
  if (!record) return { reason: `record does not match the schema of ${change.collection} or the change's id` };
  if (isRecordOversized(record)) return { reason: `record exceeds ${MAX_RECORD_LENGTH} characters` };
  if ('photoKey' in record && record.photoKey && getPhotoOwnerId(record.photoKey) !== userId) {
    return { reason: "photoKey must start with the caller's user id" };
  }
  return { ...change, record: replaceUnpairedSurrogates(record) };
}

/** Applies the valid changes in one transaction. An edit whose id the record already lists is skipped. */
export async function applyChanges(
  store: RecordStore,
  userId: string,
  changes: readonly RecordChange[],
): Promise<ChangeOutcome> {
  const validChanges: ValidChange[] = [];
  const rejected: ChangeOutcome['rejected'] = [];
  for (const change of changes) {
    const result = validateChange(change, userId);
    if ('reason' in result) rejected.push({ collection: change.collection, id: change.id, reason: result.reason });
    else validChanges.push(result);
  }
  if (validChanges.length === 0) {
    const headRevision = await store.getHeadRevision();
    return { accepted: [], rejected, previousHeadRevision: headRevision, headRevision };
  }

  return store.updateDocuments(validChanges, (previousHeadRevision, currentDocuments) => {
    const documents: RecordDocument[] = [];
    const accepted = validChanges.map(({ collection, id, record: editedRecord, edits }, index) => {
      const current = currentDocuments[index];
      const appliedEditIds = current?.editIds ?? [];
      const newEdits = edits.filter((edit) => !appliedEditIds.includes(edit.id));
      const currentRecord = current && createSnapshot(current)?.record;
      const record = applyEdits(collection, currentRecord, editedRecord, newEdits);
      if (newEdits.length > 0 || currentRecord === undefined) {
        documents.push({
          collection,
          id,
          revision: previousHeadRevision + documents.length + 1,
          sortTime: record ? Date.parse(getSortTimestamp(record)) : 0,
          editIds: [...appliedEditIds, ...newEdits.map((edit) => edit.id)].slice(-RETAINED_EDIT_ID_COUNT),
          record,
        });
      }
      return { collection, id, record };
    });
    const headRevision = previousHeadRevision + documents.length;
    return { documents, headRevision, result: { accepted, rejected, previousHeadRevision, headRevision } };
  });
}
