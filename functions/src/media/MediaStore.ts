export const SIGNED_URL_LIFETIME_SECONDS = 10 * 60;
export const PHOTO_CONTENT_TYPE = 'image/jpeg';

export type StoredObject = { key: string; modifiedAtMs: number };

export type UploadTarget = { uploadUrl: string; headers: Record<string, string> };

/** Private object storage. It does not check who owns a key; its callers do. */
export type MediaStore = {
  put: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves with null if `key` does not exist. */
  get: (key: string) => Promise<Uint8Array | null>;
  hasObject: (key: string) => Promise<boolean>;
  /** Returns a short-lived URL for GET, whether or not `key` exists. */
  getUrl: (key: string) => Promise<string>;
  /** Returns a short-lived target for a PUT of exactly `byteCount` bytes. */
  createUploadTarget: (key: string, byteCount: number) => Promise<UploadTarget>;
  /** Also resolves if `key` does not exist. */
  delete: (key: string) => Promise<void>;
  /** Yields the objects whose keys start with `prefix`, a page at a time. */
  listPages: (prefix: string) => AsyncIterable<StoredObject[]>;
};
