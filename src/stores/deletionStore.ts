import type { CollectionName } from '@gallwise/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiaryState } from './diaryState';

export const UNDO_PERIOD_MS = 6000;

export type DeletionState = {
  /** Ids of records in their undo period. Lists hide them. */
  pendingIds: ReadonlySet<string>;
  /** Deletes the record after `UNDO_PERIOD_MS`, unless the returned function is called first. */
  scheduleDeletion: (collection: CollectionName, id: string, onError: () => void) => () => void;
  /** Ends every undo period now. */
  flushDeletions: () => Promise<void>;
};

export function createDeletionStore(diaryStore: StoreApi<DiaryState>): StoreApi<DeletionState> {
  const commitFunctions = new Map<string, () => Promise<void>>();

  return createStore<DeletionState>((set) => ({
    pendingIds: new Set(),
    scheduleDeletion: (collection, id, onError) => {
      const timer = setTimeout(() => void commitDeletion(), UNDO_PERIOD_MS);
      function endUndoPeriod(): void {
        clearTimeout(timer);
        commitFunctions.delete(id);
        set({ pendingIds: new Set(commitFunctions.keys()) });
      }
      function commitDeletion(): Promise<void> {
        return diaryStore.getState().deleteRecord(collection, id).catch(onError).finally(endUndoPeriod);
      }
      commitFunctions.set(id, commitDeletion);
      set({ pendingIds: new Set(commitFunctions.keys()) });
      return endUndoPeriod;
    },
    flushDeletions: async () => {
      await Promise.all([...commitFunctions.values()].map((commitDeletion) => commitDeletion()));
    },
  }));
}
