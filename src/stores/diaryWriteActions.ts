import { getDeclaredTriggerKey, type CollectionName, type DeclaredTrigger, type DiaryRecord } from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import type { DiaryDatabase } from '@/services/storage/DiaryDatabase';
import type { DiaryEntry } from '@/services/storage/shardFormat';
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

function indexById(records: readonly DiaryRecord[]): Map<string, DiaryRecord> {
  return new Map(records.map((record) => [record.id, record]));
}

export function createWriteActions({
  database,
  loadDatabase,
  getState,
  listTriggers,
  onWrite,
}: WriteActionOptions): Pick<DiaryState, 'saveRecord' | 'saveRecords' | 'insertRecords' | 'deleteRecord'> {
  /** Adds tombstones for the other triggers that share a name with an old or new version in `entries`. */
  function addDuplicateDeletions(entries: DiaryEntry[], editId: string): DiaryEntry[] {
    if (entries[0]?.collection !== 'triggers') return entries;
    const versions = entries.flatMap((entry) => [entry.record, database.getEntry(entry)?.record]).filter(Boolean);
    const keys = new Set((versions as DeclaredTrigger[]).map(getDeclaredTriggerKey));
    const tombstones = listTriggers()
      .filter((trigger) => keys.has(getDeclaredTriggerKey(trigger)) && !entries.some(({ id }) => id === trigger.id))
      .flatMap(({ id }) => createDeletedEntry(database.getEntry({ collection: 'triggers', id }), editId) ?? []);
    return [...entries, ...tombstones];
  }

  /** Returns the published versions of `records`. The search ends at the last match, which is usually a recent one. */
  function findVisibleRecords(collection: CollectionName, records: readonly DiaryRecord[]): Map<string, DiaryRecord> {
    const ids = new Set(records.map(({ id }) => id).filter((id) => database.getEntry({ collection, id })));
    const matches = new Map<string, DiaryRecord>();
    for (const record of collection === 'profile' ? [getState().profile] : getState()[collection]) {
      if (matches.size === ids.size) break;
      if (record && ids.has(record.id)) matches.set(record.id, record);
    }
    return matches;
  }

  async function saveRecords(collection: CollectionName, records: readonly DiaryRecord[]): Promise<void> {
    const editId = createUuid();
    const visibleRecords = findVisibleRecords(collection, records);
    function createEntry(input: DiaryRecord): DiaryEntry | null {
      const record = validateRecord(collection, input);
      const previous = database.getEntry({ collection, id: record.id });
      return previous
        ? createEditedEntry(previous, visibleRecords.get(record.id), record, editId)
        : { collection, id: record.id, record, pendingEdits: [{ id: editId, kind: 'put' }] };
    }
    await database.updateEntries([...indexById(records).values()], (batch) =>
      addDuplicateDeletions(
        batch.flatMap((record) => createEntry(record) ?? []),
        editId,
      ),
    );
  }

  async function insertRecords(collection: CollectionName, records: readonly DiaryRecord[]): Promise<void> {
    await loadDatabase();
    const pendingEdits = [{ id: createUuid(), kind: 'insert' } as const];
    await database.updateEntries([...indexById(records).values()], (batch) =>
      batch
        .filter(({ id }) => !database.getEntry({ collection, id }))
        .map((record) => ({ collection, id: record.id, record: validateRecord(collection, record), pendingEdits })),
    );
  }

  async function deleteRecord(collection: CollectionName, id: string): Promise<void> {
    const editId = createUuid();
    if (!database.getEntry({ collection, id })) await loadDatabase();
    await database.updateEntries([{ collection, id }], (references) =>
      addDuplicateDeletions(
        references.flatMap((reference) => createDeletedEntry(database.getEntry(reference), editId) ?? []),
        editId,
      ),
    );
  }

  return {
    saveRecord: (collection, record) => saveRecords(collection, [record]).finally(onWrite),
    saveRecords: (collection, records) => saveRecords(collection, records).finally(onWrite),
    insertRecords: (collection, records) => insertRecords(collection, records).finally(onWrite),
    deleteRecord: (collection, id) => deleteRecord(collection, id).finally(onWrite),
  };
}
