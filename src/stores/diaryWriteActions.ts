import { getDeclaredTriggerKey, type CollectionName, type DeclaredTrigger, type DiaryRecord } from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import { WRITE_BATCH_SIZE, type DiaryDatabase } from '@/services/storage/DiaryDatabase';
import type { DiaryEntry } from '@/services/storage/shardFormat';
import { createTimeSlicer } from '@/services/storage/timeSlicer';
import { createDeletedEntry, createEditedEntry, validateRecord } from '@/services/sync/localEdits';
import type { DiaryState } from './diaryState';

type WriteActionOptions = {
  database: DiaryDatabase;
  loadDatabase: () => Promise<void>;
  getState: () => DiaryState;
  /** Includes the duplicates that `DiaryState.triggers` hides. */
  listTriggers: () => readonly DeclaredTrigger[];
  /** Runs after each action, also after a failed one, which may have written some shards. */
  onWrite: () => void;
};

export function createWriteActions({
  database,
  loadDatabase,
  getState,
  listTriggers,
  onWrite,
}: WriteActionOptions): Pick<DiaryState, 'saveRecord' | 'saveRecords' | 'insertRecords' | 'deleteRecord'> {
  /** Returns tombstones for the other triggers that share a name with an old or new version in `entries`. */
  function deleteDuplicateTriggers(entries: readonly DiaryEntry[], editId: string): DiaryEntry[] {
    const versions = entries.flatMap((entry) => [entry.record, database.getEntry(entry)?.record]).filter(Boolean);
    const keys = new Set((versions as DeclaredTrigger[]).map(getDeclaredTriggerKey));
    return listTriggers()
      .filter((trigger) => keys.has(getDeclaredTriggerKey(trigger)) && !entries.some(({ id }) => id === trigger.id))
      .flatMap(({ id }) => createDeletedEntry(database.getEntry({ collection: 'triggers', id }), editId) ?? []);
  }

  async function commitEntries(createEntries: (editId: string) => (DiaryEntry | null)[]): Promise<void> {
    const editId = createUuid();
    await database
      .updateEntries(() => {
        const entries = createEntries(editId).filter((entry) => entry !== null);
        return entries[0]?.collection === 'triggers'
          ? entries.concat(deleteDuplicateTriggers(entries, editId))
          : entries;
      })
      .finally(onWrite);
  }

  async function saveRecords(collection: CollectionName, records: readonly DiaryRecord[]): Promise<void> {
    const visibleRecords: readonly (DiaryRecord | null)[] =
      collection === 'profile' ? [getState().profile] : getState()[collection];
    const recordsById = new Map(records.map((record) => [record.id, validateRecord(collection, record)]));
    await commitEntries((editId) =>
      Array.from(recordsById, ([id, record]) => {
        const previous = database.getEntry({ collection, id });
        if (!previous) return { collection, id, record, pendingEdits: [{ id: editId, kind: 'put' }] };
        const baseRecord = visibleRecords.find((visibleRecord) => visibleRecord?.id === id);
        return createEditedEntry(previous, baseRecord ?? undefined, record, editId);
      }),
    );
  }

  async function insertRecords(collection: CollectionName, records: readonly DiaryRecord[]): Promise<void> {
    await loadDatabase();
    const uniqueRecords = [...new Map(records.map((record) => [record.id, record])).values()];
    const pendingEdits = [{ id: createUuid(), kind: 'insert' } as const];
    const yieldIfDue = createTimeSlicer();
    for (let index = 0; index < uniqueRecords.length; index += WRITE_BATCH_SIZE) {
      await database.updateEntries(() =>
        uniqueRecords
          .slice(index, index + WRITE_BATCH_SIZE)
          .filter(({ id }) => !database.getEntry({ collection, id }))
          .map((record) => ({ collection, id: record.id, record: validateRecord(collection, record), pendingEdits })),
      );
      await yieldIfDue();
    }
  }

  return {
    saveRecord: (collection, record) => saveRecords(collection, [record]),
    saveRecords,
    insertRecords: (collection, records) => insertRecords(collection, records).finally(onWrite),
    deleteRecord: async (collection, id) => {
      if (!database.getEntry({ collection, id })) await loadDatabase();
      await commitEntries((editId) => [createDeletedEntry(database.getEntry({ collection, id }), editId)]);
    },
  };
}
