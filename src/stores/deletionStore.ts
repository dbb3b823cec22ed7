import type { CollectionName, DiaryRecord } from '@gallwise/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiaryState } from './diaryState';

export const UNDO_PERIOD_MS = 6000;

export type DeletionState = {
  /** Ids of records in their undo period. Lists hide them. */
  pendingIds: ReadonlySet<string>;
  /**
   * Deletes the record after `UNDO_PERIOD_MS`. The returned function cancels that, or saves the record again if it is
   * already deleted. `onError` receives the operation whose device write failed.
   */
  scheduleDeletion: (
    collection: CollectionName,
    id: string,
    onError: (operation: 'delete' | 'undo') => void,
  ) => () => void;
  /** Commits every scheduled deletion now. */
  flushDeletions: () => Promise<void>;
};

export function createDeletionStore(diaryStore: StoreApi<DiaryState>): StoreApi<DeletionState> {
  const deletionsById = new Map<string, { commitDeletion: () => Promise<unknown>; undoDeletion: () => void }>();

  /** Resolves with the version that was deleted. */
  async function deleteRecord(collection: CollectionName, id: string): Promise<DiaryRecord | null | undefined> {
    const diary = diaryStore.getState();
    const record = collection === 'profile' ? diary.profile : diary[collection].find((item) => item.id === id);
    await diary.deleteRecord(collection, id);
    return record;
  }

  return createStore<DeletionState>((set) => ({
    pendingIds: new Set(),
    scheduleDeletion: (collection, id, onError) => {
      const scheduledDeletion = deletionsById.get(id);
      if (scheduledDeletion) return scheduledDeletion.undoDeletion;

      const timer = setTimeout(() => void commitDeletion(), UNDO_PERIOD_MS);
      let deletion: ReturnType<typeof deleteRecord> | undefined;
      function endUndoPeriod(): void {
        clearTimeout(timer);
        deletionsById.delete(id);
        set({ pendingIds: new Set(deletionsById.keys()) });
      }
      function commitDeletion(): Promise<unknown> {
        return (deletion ??= deleteRecord(collection, id)
          .catch(() => void onError('delete'))
          .finally(endUndoPeriod));
      }
      function undoDeletion(): void {
        if (!deletion) return endUndoPeriod();
        // A flush commits the deletion while Undo is still on screen.
        deletion
          .then((record) => record && diaryStore.getState().saveRecord(collection, record))
          .catch(() => onError('undo'));
      }
      deletionsById.set(id, { commitDeletion, undoDeletion });
      set({ pendingIds: new Set(deletionsById.keys()) });
      return undoDeletion;
    },
    flushDeletions: async () => {
      await Promise.all([...deletionsById.values()].map(({ commitDeletion }) => commitDeletion()));
    },
  }));
}
