import {
  applyEdits,
  getRecordKey,
  isJsonEqual,
  MAX_SYNC_CHANGE_COUNT,
  readSnapshotRecord,
  type EndpointResponse,
  type RecordChange,
  type RecordSnapshot,
} from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../api/ApiClient';
import type { Checkpoint } from '../storage/checkpoint';
import type { DiaryDatabase } from '../storage/DiaryDatabase';
import type { DiaryEntry } from '../storage/shardFormat';

/** A request takes no further change past this JSON length in UTF-16 code units. */
const TARGET_REQUEST_LENGTH = 300_000;

type SyncResponse = EndpointResponse<'syncRecords'>;

/** Returns the next batch of unconfirmed changes, without those of `rejectedEntries`. */
export function selectChanges(database: DiaryDatabase, rejectedEntries: ReadonlySet<DiaryEntry>): DiaryEntry[] {
  const entries: DiaryEntry[] = [];
  let requestLength = 0;
  for (const entry of database.pendingEntries.values()) {
    if (rejectedEntries.has(entry)) continue;
    requestLength += JSON.stringify(entry).length;
    if (entries.length > 0 && requestLength > TARGET_REQUEST_LENGTH) break;
    if (entries.push(entry) === MAX_SYNC_CHANGE_COUNT) break;
  }
  return entries;
}

function createChange({ collection, id, record, pendingEdits }: DiaryEntry): RecordChange {
  return { collection, id, record, edits: [...pendingEdits] };
}

/**
 * Returns the entry that results from the server's `snapshot`, or null if `local` stands. `sent` is the entry that the
 * snapshot confirms; edits made since it was sent stay pending on top of the server's version.
 */
function reconcileEntry(snapshot: RecordSnapshot, local?: DiaryEntry, sent?: DiaryEntry): DiaryEntry | null {
  const { collection, id } = snapshot;
  const remoteRecord = readSnapshotRecord(snapshot);
  if (!local) return { collection, id, record: remoteRecord, pendingEdits: [] };
  // The reply that confirms the pending edits will carry the merged record.
  if (!sent && local.pendingEdits.length > 0) return null;

  const pendingEdits = local.pendingEdits.filter((edit) => !sent?.pendingEdits.some(({ id }) => id === edit.id));
  const record = applyEdits(collection, remoteRecord, local.record, pendingEdits);
  if (isJsonEqual(record, local.record)) return sent ? { ...local, pendingEdits } : null;
  return { collection, id, record, pendingEdits: record === null ? [] : pendingEdits };
}

/** Queues every confirmed entry again, for a server that has lost revisions. */
function requeueEntries(database: DiaryDatabase): Promise<void> {
  const id = createUuid();
  return database.updateEntries(database.listEntries(), (batch) =>
    batch
      .flatMap((reference) => database.getEntry(reference) ?? [])
      .filter(({ pendingEdits }) => pendingEdits.length === 0)
      .map((entry) => ({ ...entry, pendingEdits: [{ id, kind: entry.record ? 'put' : 'delete' }] })),
  );
}

function advanceRestore(previous: Checkpoint['restore'], page: SyncResponse['restorePage']): Checkpoint['restore'] {
  if (!page?.nextPositions) return null;
  const previousCount = page.totalCount === undefined ? (previous?.loadedCount ?? 0) : 0;
  const loadedCount = previousCount + page.records.length;
  const totalCount = Math.max(page.totalCount ?? previous?.totalCount ?? 0, loadedCount);
  return { positions: page.nextPositions, loadedCount, totalCount };
}

/** Sends `entries` in one request and stores the reply. The cursor is written last, so an interruption repeats work. */
export async function exchangeRecords(
  { database, api, signal }: { database: DiaryDatabase; api: ApiClient; signal: AbortSignal },
  entries: readonly DiaryEntry[],
): Promise<{ rejectedEntries: DiaryEntry[]; hasMoreChanges: boolean }> {
  const { cursor, restore } = database.checkpoint;
  const response = await api.call(
    'syncRecords',
    { changes: entries.map(createChange), cursor, restorePositions: restore?.positions },
    { signal },
  );

  if (cursor !== null && response.restorePage?.totalCount !== undefined) await requeueEntries(database);

  const sentEntries = new Map(entries.map((entry) => [getRecordKey(entry), entry]));
  // The server read the lists in this order, so a later snapshot of a record is never the older one.
  for (const snapshots of [response.accepted, response.changed, response.restorePage?.records ?? []]) {
    await database.updateEntries(snapshots, (batch) =>
      batch.flatMap((snapshot) => {
        const sent = snapshots === response.accepted ? sentEntries.get(getRecordKey(snapshot)) : undefined;
        return reconcileEntry(snapshot, database.getEntry(snapshot), sent) ?? [];
      }),
    );
  }

  if (response.cursor !== cursor || response.restorePage) {
    await database.updateCheckpoint({
      cursor: response.cursor,
      restore: advanceRestore(restore, response.restorePage),
    });
  }
  return {
    rejectedEntries: response.rejected.flatMap((reference) => sentEntries.get(getRecordKey(reference)) ?? []),
    hasMoreChanges: response.hasMoreChanges,
  };
}
