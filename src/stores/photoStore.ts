import { REQUEST_TIMEOUT_MS, type EndpointResponse } from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { runWithDeadline } from '@/services/api/runWithDeadline';
import { PhotoRegistry } from '@/services/media/PhotoRegistry';
import { recognizePhoto, type ScanOptions } from '@/services/media/recognizePhoto';
import { createRemotePhotos } from '@/services/media/remotePhotos';
import type { DiaryState } from './diaryState';
import { startPhotoCleanup } from './photoCleanup';
import type { UserStoreDependencies } from './userStoreDependencies';

/** Bounds the upload and the analysis together. Each request also has its own timeout. */
const SCAN_TIMEOUT_MS = 2 * REQUEST_TIMEOUT_MS;

export type PhotoState = {
  /** Photos whose scan failed or was interrupted and that wait for a retry, newest first. */
  retryPhotoKeys: readonly string[];
  /** Photos of which the device may hold a copy. */
  devicePhotoKeys: readonly string[];
  /** Keeps a copy of the re-encoded JPEG at `uri` and resolves with its key. Rejects if the copy fails. */
  addPhoto: (uri: string) => Promise<string>;
  /**
   * Uploads an added photo and resolves with the analysis. After a recognized meal, the upload stays until a meal is
   * saved with it or `discardPhoto` is called. Otherwise the upload is deleted and the photo waits for a retry.
   */
  scanPhoto: (photoKey: string, options: ScanOptions) => Promise<EndpointResponse<'analyzePhoto'>>;
  /** Returns whether an earlier scan of the photo may have been counted, in which case a retry needs no quota. */
  mayBeCharged: (photoKey: string) => boolean;
  /** Resolves with the device's copy or a signed URL, or with null if neither is available. Never rejects. */
  getPhotoUri: (photoKey: string) => Promise<string | null>;
  /** Deletes the photo from the device and the media store, unless a saved meal uses it. Never rejects. */
  discardPhoto: (photoKey: string) => Promise<void>;
};

export function createPhotoStore(
  dependencies: UserStoreDependencies & { diaryStore: StoreApi<DiaryState> },
): StoreApi<PhotoState> {
  const { api, crashReporter, photoFiles, signal, userId } = dependencies;
  const activeKeys = new Set<string>();
  const remotePhotos = createRemotePhotos(api, signal);
  const registry = new PhotoRegistry({ ...dependencies, onChange: publishKeys, onError: crashReporter.reportError });
  const runCleanup = startPhotoCleanup({ ...dependencies, registry, remotePhotos, activeKeys });

  function publishKeys(): void {
    const devicePhotoKeys = [...registry.entries.keys()].reverse();
    const retryKeys = devicePhotoKeys.filter(
      (key) => registry.entries.get(key)?.state === 'unsaved' && !activeKeys.has(key),
    );
    store.setState(({ retryPhotoKeys }) => ({
      devicePhotoKeys,
      retryPhotoKeys: shallow(retryKeys, retryPhotoKeys) ? retryPhotoKeys : retryKeys,
    }));
  }

  async function scanPhoto(photoKey: string, options: ScanOptions): Promise<EndpointResponse<'analyzePhoto'>> {
    const controller = new AbortController();
    const abortScan = (): void => controller.abort();
    const sourceSignals = [signal, options.signal];
    for (const source of sourceSignals) source.addEventListener('abort', abortScan);
    if (sourceSignals.some(({ aborted }) => aborted)) abortScan();
    activeKeys.add(photoKey);
    let isRecognized = false;
    try {
      await registry.loaded;
      const analysis = await runWithDeadline({ signal: controller.signal, timeoutMs: SCAN_TIMEOUT_MS }, (scanSignal) =>
        recognizePhoto({ api, photoFiles, registry, remotePhotos }, photoKey, { ...options, signal: scanSignal }),
      );
      isRecognized = analysis.status === 'recognized';
      return analysis;
    } finally {
      for (const source of sourceSignals) source.removeEventListener('abort', abortScan);
      if (!isRecognized) activeKeys.delete(photoKey);
      publishKeys();
      void runCleanup();
    }
  }

  const store = createStore<PhotoState>(() => ({
    retryPhotoKeys: [],
    devicePhotoKeys: [],
    scanPhoto,
    addPhoto: async (uri) => {
      await registry.loaded;
      if (signal.aborted) throw new Error('The photo store is closed because the session signal aborted.');
      const photoKey = `${userId}/${createUuid()}.jpg`;
      await photoFiles.savePhoto(photoKey, uri);
      await registry.setEntry(photoKey, {
        state: 'unsaved',
        requestId: createUuid(),
        hasUpload: false,
        mayBeCharged: false,
      });
      return photoKey;
    },
    mayBeCharged: (photoKey) => {
      const entry = registry.entries.get(photoKey);
      return entry?.state === 'unsaved' && entry.mayBeCharged;
    },
    getPhotoUri: (photoKey) =>
      photoFiles
        .getPhotoUri(photoKey)
        .then((uri) => uri ?? remotePhotos.getPhotoUrl(photoKey))
        .catch(() => null),
    discardPhoto: async (photoKey) => {
      await registry.loaded;
      activeKeys.delete(photoKey);
      const entry = registry.entries.get(photoKey);
      const isSaved = dependencies.diaryStore.getState().meals.some((meal) => meal.photoKey === photoKey);
      if (entry?.state === 'unsaved' && !isSaved) {
        await registry.setEntry(photoKey, { state: 'discarded', hasUpload: entry.hasUpload });
      }
      await runCleanup();
    },
  }));
  return store;
}
