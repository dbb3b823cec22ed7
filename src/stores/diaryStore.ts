import {
  COLLECTION_NAMES,
  deduplicateTriggers,
  getDeclaredTriggerKey,
  getRecordKey,
  isJsonEqual,
  type CollectionName,
  type DeclaredTrigger,
  type DiaryRecord,
} from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ApiClient } from '@/services/api/ApiClient';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';
import { DiaryDatabase } from '@/services/storage/DiaryDatabase';
import { DiaryStorage } from '@/services/storage/DiaryStorage';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { NewerFormatError, type DiaryEntry } from '@/services/storage/shardFormat';
import { yieldToEventLoop } from '@/services/storage/timeSlicer';
import { createDeletedEntry, createSavedEntry, validateRecord } from '@/services/sync/localEdits';
import { SyncEngine } from '@/services/sync/SyncEngine';
import { DiaryRecordList } from './diaryRecordList';
import type { DiaryState, SyncStatus } from './diaryState';

export type DiaryStoreOptions = {
  userId: string;
  storage: KeyValueStorage;
  api: ApiClient;
  network: NetworkMonitor;
  /** After it aborts, the store starts no storage write and no request. */
  signal: AbortSignal;
};

/** Creates one user's diary store, which starts to load and to sync at once. */
export function createDiaryStore({ userId, storage, api, network, signal }: DiaryStoreOptions): StoreApi<DiaryState> {
  const lists = new Map(COLLECTION_NAMES.map((collection) => [collection, new DiaryRecordList()]));
  const database = new DiaryDatabase(new DiaryStorage(storage, userId, signal), (entry, previous) =>
    lists.get(entry.collection)?.replaceRecord(previous?.record ?? null, entry.record),
  );
  const engine = new SyncEngine({ database, api, signal, loadDatabase, onProgress: publishState });
  let activeLoad: Promise<void> | null = null;

  function getRecords<Name extends CollectionName>(collection: Name): readonly DiaryRecord<Name>[] {
    return lists.get(collection)?.getRecords() as readonly DiaryRecord<Name>[];
  }

  function getSyncStatus(): SyncStatus {
    const { restore } = database.checkpoint;
    return {
      phase: engine.phase,
      pendingCount: database.pendingEntries.size,
      rejectedCount: engine.countRejectedEntries(),
      restoreProgress: restore && { loadedCount: restore.loadedCount, totalCount: restore.totalCount },
    };
  }

  function publishState(update?: Partial<DiaryState>): void {
    if (signal.aborted) return;
    const profile = getRecords('profile')[0] ?? null;
    const triggers = deduplicateTriggers(getRecords('triggers'));
    const syncStatus = getSyncStatus();
    store.setState((state) => ({
      profile,
      isProfileAbsent: profile === null && engine.hasCaughtUp,
      triggers: shallow(triggers, state.triggers) ? state.triggers : triggers,
      dismissals: getRecords('dismissals'),
      meals: getRecords('meals'),
      attacks: getRecords('attacks'),
      products: getRecords('products'),
      recipes: getRecords('recipes'),
      syncStatus: isJsonEqual(syncStatus, state.syncStatus) ? state.syncStatus : syncStatus,
      ...update,
    }));
  }

  async function runLoad(): Promise<void> {
    try {
      await database.loadRecent();
      publishState({ loadState: 'recent' });
      await yieldToEventLoop();
      await database.loadRemaining();
      publishState({ loadState: 'complete' });
    } catch (error) {
      activeLoad = null;
      publishState({ loadState: 'failed', isAppOutdated: error instanceof NewerFormatError });
      throw error;
    }
  }

  function loadDatabase(): Promise<void> {
    return (activeLoad ??= runLoad());
  }

  /** Returns tombstones for the hidden triggers that share a name with an old or new version in `entries`. */
  function deleteDuplicateTriggers(entries: readonly DiaryEntry[], editId: string): DiaryEntry[] {
    const triggerEntries = entries.filter(({ collection }) => collection === 'triggers');
    if (triggerEntries.length === 0) return [];
    const versions = triggerEntries.flatMap((entry) => [entry.record ?? [], database.getEntry(entry)?.record ?? []]);
    const keys = new Set((versions.flat() as DeclaredTrigger[]).map(getDeclaredTriggerKey));
    return getRecords('triggers')
      .filter((trigger) => keys.has(getDeclaredTriggerKey(trigger)) && !entries.some(({ id }) => id === trigger.id))
      .flatMap(({ id }) => createDeletedEntry(database.getEntry({ collection: 'triggers', id }), editId) ?? []);
  }

  async function commitEntries(createEntries: (editId: string) => (DiaryEntry | null)[]): Promise<void> {
    const editId = createUuid();
    try {
      await database.updateEntries(() => {
        const entries = createEntries(editId).filter((entry) => entry !== null);
        return [...entries, ...deleteDuplicateTriggers(entries, editId)];
      });
    } finally {
      publishState();
      if (database.pendingEntries.size > 0) void engine.requestSync();
    }
  }

  async function saveRecords(collection: CollectionName, records: readonly DiaryRecord[]): Promise<void> {
    const recordsById = new Map(records.map((record) => [record.id, validateRecord(collection, record)]));
    await commitEntries((editId) =>
      Array.from(recordsById, ([id, record]) =>
        createSavedEntry(collection, record, database.getEntry({ collection, id }), { id: editId, kind: 'put' }),
      ),
    );
  }

  async function deleteRecord(collection: CollectionName, id: string): Promise<void> {
    if (!database.getEntry({ collection, id })) await loadDatabase();
    await commitEntries((editId) => [createDeletedEntry(database.getEntry({ collection, id }), editId)]);
  }

  const store = createStore<DiaryState>(() => ({
    loadState: 'loading',
    isAppOutdated: false,
    profile: null,
    isProfileAbsent: false,
    triggers: [],
    dismissals: [],
    meals: [],
    attacks: [],
    products: [],
    recipes: [],
    syncStatus: getSyncStatus(),
    saveRecord: (collection, record) => saveRecords(collection, [record]),
    saveRecords,
    deleteRecord,
    isSyncPending: (collection, id) => database.pendingEntries.has(getRecordKey({ collection, id })),
    syncNow: () => engine.restartSync(),
  }));

  if (!signal.aborted) {
    void engine.requestSync();
    let wasOnline = true;
    const unsubscribe = network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) void engine.restartSync();
      wasOnline = isOnline;
    });
    signal.addEventListener('abort', unsubscribe);
  }
  return store;
}
