import {
  COLLECTION_NAMES,
  deduplicateTriggers,
  getRecordKey,
  isJsonEqual,
  type CollectionName,
  type DiaryRecord,
} from '@gallwise/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ApiClient } from '@/services/api/ApiClient';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';
import { DiaryDatabase } from '@/services/storage/DiaryDatabase';
import { DiaryStorage } from '@/services/storage/DiaryStorage';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { NewerFormatError } from '@/services/storage/shardFormat';
import { yieldToEventLoop } from '@/services/storage/timeSlicer';
import { SyncEngine } from '@/services/sync/SyncEngine';
import { DiaryRecordList } from './diaryRecordList';
import type { DiaryState, SyncStatus } from './diaryState';
import { createWriteActions } from './diaryWriteActions';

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

  const store: StoreApi<DiaryState> = createStore<DiaryState>(() => ({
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
    ...createWriteActions({
      database,
      loadDatabase,
      getState: () => store.getState(),
      listTriggers: () => getRecords('triggers'),
      onWrite: () => {
        publishState();
        if (database.pendingEntries.size > 0) void engine.requestSync();
      },
    }),
    isDeleted: (collection, id) => database.getEntry({ collection, id })?.record === null,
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
