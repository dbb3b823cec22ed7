/** Photos on the device, outside the cache directory, by photo key (`<userId>/<photoId>.jpg`). */
export type PhotoFileStore = {
  savePhoto: (photoKey: string, sourceUri: string) => Promise<void>;
  /** Resolves with null if the device has no such photo. */
  getPhotoUri: (photoKey: string) => Promise<string | null>;
  readPhoto: (photoKey: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  deletePhoto: (photoKey: string) => Promise<void>;
  deleteUserPhotos: (userId: string) => Promise<void>;
};
