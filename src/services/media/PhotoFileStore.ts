/** Photos on the device, outside the cache directory, by photo key (`<userId>/<photoId>.jpg`). */
export type PhotoFileStore = {
  /** Stores a copy of the image at `sourceUri`. */
  savePhoto: (photoKey: string, sourceUri: string) => Promise<void>;
  /** Resolves with null if the device has no such photo. */
  getPhotoUri: (photoKey: string) => Promise<string | null>;
  readPhoto: (photoKey: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  listPhotoKeys: (userId: string) => Promise<string[]>;
  deletePhoto: (photoKey: string) => Promise<void>;
  deleteUserPhotos: (userId: string) => Promise<void>;
  /** Deletes an image that the camera, the picker or `reencodePhoto` wrote to the cache. Ignores any other `uri`. */
  deleteTemporaryImage: (uri: string) => Promise<void>;
};
