import type {
  Attack,
  CollectionName,
  DeclaredTrigger,
  DiaryRecord,
  Meal,
  Profile,
  SavedRecipe,
  TriggerDismissal,
  UserProduct,
} from '@gallwise/core';

export type SyncStatus = {
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  /** Records that the server has not confirmed. */
  pendingCount: number;
  /** Records that the server refused; they stay on the device. */
  rejectedCount: number;
  /** Present while this device downloads the diary for the first time or restores a corrupt shard. */
  restoreProgress: { loadedCount: number; totalCount: number } | null;
};

export type DiaryState = {
  /** `recent`: enough for Home and the top of History. `complete`: every shard on the device is loaded. */
  loadState: 'loading' | 'recent' | 'complete' | 'failed';
  /** True if the load failed because a newer version of the app wrote the stored data. */
  isAppOutdated: boolean;
  profile: Profile | null;
  /** True only after the server has reported that no profile exists. */
  isProfileAbsent: boolean;
  /** Newest first, one per name. */
  triggers: readonly DeclaredTrigger[];
  dismissals: readonly TriggerDismissal[];
  /** Newest first, by `eatenAt ?? createdAt`. An unchanged record keeps its object identity. */
  meals: readonly Meal[];
  /** Newest first, by `startedAt`. */
  attacks: readonly Attack[];
  /** Newest first, by `createdAt`. */
  products: readonly UserProduct[];
  /** Newest first, by `createdAt`. */
  recipes: readonly SavedRecipe[];
  syncStatus: SyncStatus;

  /** Creates or replaces a record. Resolves after the device write, without the network; rejects if the write fails. */
  saveRecord: <Name extends CollectionName>(collection: Name, record: DiaryRecord<Name>) => Promise<void>;
  saveRecords: <Name extends CollectionName>(collection: Name, records: DiaryRecord<Name>[]) => Promise<void>;
  /** Adds the records whose ids are unknown, here and on the server. It changes and undeletes nothing. */
  insertRecords: <Name extends CollectionName>(collection: Name, records: DiaryRecord<Name>[]) => Promise<void>;
  deleteRecord: (collection: CollectionName, id: string) => Promise<void>;
  isDeleted: (collection: CollectionName, id: string) => boolean;
  isSyncPending: (collection: CollectionName, id: string) => boolean;
  /** Retries a failed load, then syncs without backoff. Never rejects; see `syncStatus`. */
  syncNow: () => Promise<void>;
};
