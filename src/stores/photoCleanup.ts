import type { Meal } from '@gallwise/core';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/services/api/ApiClient';
import type { PhotoEntry, PhotoRegistry } from '@/services/media/PhotoRegistry';
import type { RemotePhotos } from '@/services/media/remotePhotos';
import type { DiaryState } from './diaryState';
import type { UserStoreDependencies } from './userStoreDependencies';

const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type PhotoCleanupOptions = Pick<
  UserStoreDependencies,
  'crashReporter' | 'network' | 'photoFiles' | 'signal' | 'userId'
> & {
  diaryStore: StoreApi<DiaryState>;
  registry: PhotoRegistry;
  remotePhotos: RemotePhotos;
  /** Keys of the unsaved photos whose scan is running or whose result is open. Their uploads stay. */
  activeKeys: ReadonlySet<string>;
};

/** Returns the part of `previous` between the prefix and the suffix that it shares with `current`. */
function sliceChangedMeals(previous: readonly Meal[], current: readonly Meal[]): readonly Meal[] {
  let start = 0;
  let end = previous.length;
  const lengthChange = current.length - previous.length;
  while (start < end && previous[start] === current[start]) start += 1;
  while (end > start && previous[end - 1] === current[end - 1 + lengthChange]) end -= 1;
  return previous.slice(start, end);
}

/**
 * Advances each registry entry until it can be removed, whenever the diary or the network changes, and retries failures
 * with backoff. Returns a function that requests a pass and resolves after it; it never rejects.
 */
export function startPhotoCleanup(options: PhotoCleanupOptions): () => Promise<void> {
  const { activeKeys, crashReporter, diaryStore, network, photoFiles, registry, remotePhotos, signal, userId } =
    options;
  /** One task per photo, so that a slow request delays no other photo. */
  const tasks = new Map<string, Promise<void>>();
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function releaseDeviceCopy(photoKey: string): Promise<void> {
    if (!(await remotePhotos.hasPhoto(photoKey))) {
      const jpeg = await photoFiles.readPhoto(photoKey);
      if (jpeg) await remotePhotos.uploadPhoto(photoKey, jpeg);
    }
    await photoFiles.deletePhoto(photoKey);
  }

  /** Does the work that `entry` is ready for. Resolves with the next entry, with `entry` to wait, or with null at the end. */
  async function advanceEntry(photoKey: string, entry: PhotoEntry): Promise<PhotoEntry | null> {
    const diary = diaryStore.getState();
    // `isDeleted` reads the database, which is ahead of `meals` while a sync reply is being stored.
    const meal = diary.meals.find(
      (candidate) => candidate.photoKey === photoKey && !diary.isDeleted('meals', candidate.id),
    );
    if (meal && (entry.state !== 'attached' || entry.mealId !== meal.id)) return { state: 'attached', mealId: meal.id };

    switch (entry.state) {
      case 'unsaved':
        if (!entry.hasUpload || activeKeys.has(photoKey) || diary.loadState !== 'complete') return entry;
        await remotePhotos.deletePhoto(photoKey);
        return { ...entry, hasUpload: false };
      case 'attached':
        // Only a tombstone proves a deletion. A meal that is merely absent may be unloaded or quarantined.
        if (diary.isDeleted('meals', entry.mealId)) return { ...entry, state: 'detached' };
        if (!meal || diary.isSyncPending('meals', meal.id)) return entry;
        await releaseDeviceCopy(photoKey);
        return null;
      case 'detached': {
        const isDeletionPending = entry.mealId !== undefined && diary.isSyncPending('meals', entry.mealId);
        const isDiarySynced = diary.loadState === 'complete' && diary.syncStatus.phase === 'idle';
        return isDiarySynced && !isDeletionPending ? { state: 'discarded', hasUpload: true } : entry;
      }
      case 'discarded':
        await photoFiles.deletePhoto(photoKey);
        if (entry.hasUpload) await remotePhotos.deletePhoto(photoKey);
        return null;
    }
  }

  async function processPhoto(photoKey: string): Promise<void> {
    for (let entry = registry.entries.get(photoKey); entry && !signal.aborted; entry = registry.entries.get(photoKey)) {
      const diary = diaryStore.getState();
      const nextEntry = await advanceEntry(photoKey, entry);
      if (registry.entries.get(photoKey) !== entry) continue;
      if (nextEntry !== entry) await registry.setEntry(photoKey, nextEntry);
      else if (diaryStore.getState() === diary) return;
    }
  }

  function scheduleRetry(error: unknown): void {
    if (!(error instanceof ApiError)) crashReporter.reportError(error);
    if (signal.aborted || retryTimer !== undefined) return;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      void runPass();
    }, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function runPass(): Promise<void> {
    await registry.loaded;
    for (const photoKey of registry.entries.keys()) {
      if (tasks.has(photoKey)) continue;
      const task = processPhoto(photoKey).catch(scheduleRetry);
      tasks.set(
        photoKey,
        task.finally(() => tasks.delete(photoKey)),
      );
    }
    await Promise.all(tasks.values());
    if (retryTimer === undefined) retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  async function handleDiaryChange(diary: DiaryState, previousDiary: DiaryState): Promise<void> {
    await registry.loaded;
    const changedMeals = diary.meals === previousDiary.meals ? [] : sliceChangedMeals(previousDiary.meals, diary.meals);
    for (const { id, photoKey } of changedMeals) {
      if (photoKey?.startsWith(`${userId}/`) && diary.isDeleted('meals', id)) {
        await registry.setEntry(photoKey, { state: 'detached', mealId: id });
      }
    }
    await runPass();
  }

  const unsubscribeFunctions = [
    diaryStore.subscribe((diary, previousDiary) => void handleDiaryChange(diary, previousDiary)),
    network.subscribe((isOnline) => isOnline && void runPass()),
    () => clearTimeout(retryTimer),
  ];
  signal.addEventListener('abort', () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()));
  void runPass();
  return runPass;
}
