import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiaryState } from './diaryState';
import type { UserStoreDependencies } from './userStoreDependencies';

export type PhotoState = {
  /** Photos whose scan could not run and that wait for a retry. */
  retryPhotoKeys: readonly string[];
  /** Resolves with the device's copy or a signed URL, or with null if neither is available. Never rejects. */
  getPhotoUri: (photoKey: string) => Promise<string | null>;
  /** Deletes the photo from the device and the media store, unless a saved meal uses it. Never rejects. */
  discardPhoto: (photoKey: string) => Promise<void>;
};

export function createPhotoStore({
  photoFiles,
}: UserStoreDependencies & { diaryStore: StoreApi<DiaryState> }): StoreApi<PhotoState> {
  return createStore<PhotoState>(() => ({
    retryPhotoKeys: [],
    getPhotoUri: photoFiles.getPhotoUri,
    discardPhoto: photoFiles.deletePhoto,
  }));
}
