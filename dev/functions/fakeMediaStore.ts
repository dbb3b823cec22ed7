import { createHmac } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  PHOTO_CONTENT_TYPE,
  SIGNED_URL_LIFETIME_SECONDS,
  type MediaStore,
  type StoredObject,
} from '../../functions/src/media/MediaStore';

type FakeMediaStoreOptions = {
  directory: string;
  /** Address at which `serveRequest` is reachable. */
  baseUrl: string;
  getCurrentTimeMs: () => number;
};

export type FakeMediaStore = MediaStore & {
  /** Answers a request to a signed URL. */
  serveRequest: (method: string, url: string, body?: Uint8Array) => Promise<{ status: number; body?: Uint8Array }>;
};

function createSignature(...fields: (string | number)[]): string {
  return createHmac('sha256', 'development').update(fields.join('\n')).digest('hex');
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Keeps each object as one file of `directory`, named by its URL-encoded key. */
export function createFakeMediaStore({ directory, baseUrl, getCurrentTimeMs }: FakeMediaStoreOptions): FakeMediaStore {
  const getFilePath = (key: string): string => path.join(directory, encodeURIComponent(key));

  function signUrl(method: string, key: string, byteCount: number): string {
    const expiresAtMs = String(getCurrentTimeMs() + SIGNED_URL_LIFETIME_SECONDS * 1000);
    const signature = createSignature(method, key, byteCount, expiresAtMs);
    return `${baseUrl}?${new URLSearchParams({ key, expiresAtMs, signature }).toString()}`;
  }

  const store: FakeMediaStore = {
    put: async (key, bytes) => {
      await mkdir(directory, { recursive: true });
      await writeFile(getFilePath(key), bytes);
    },
    get: (key) => readFile(getFilePath(key)).catch(ignoreMissingFile),
    hasObject: async (key) => (await stat(getFilePath(key)).catch(ignoreMissingFile)) !== null,
    getUrl: (key) => Promise.resolve(signUrl('GET', key, 0)),
    createUploadTarget: (key, byteCount) =>
      Promise.resolve({ uploadUrl: signUrl('PUT', key, byteCount), headers: { 'Content-Type': PHOTO_CONTENT_TYPE } }),
    delete: (key) => rm(getFilePath(key), { force: true }),

    async *listPages(prefix) {
      const keys = ((await readdir(directory).catch(ignoreMissingFile)) ?? []).map(decodeURIComponent);
      const objects: StoredObject[] = [];
      for (const key of keys.filter((candidate) => candidate.startsWith(prefix))) {
        const status = await stat(getFilePath(key)).catch(ignoreMissingFile);
        if (status) objects.push({ key, modifiedAtMs: status.mtimeMs });
      }
      yield objects;
    },

    serveRequest: async (method, url, body = new Uint8Array()) => {
      const { key = '', expiresAtMs = '', signature } = Object.fromEntries(new URL(url, baseUrl).searchParams);
      const isSigned = signature === createSignature(method, key, body.length, expiresAtMs);
      if (!isSigned || Number(expiresAtMs) < Date.now()) return { status: 403 };
      if (method === 'PUT') return store.put(key, body).then(() => ({ status: 200 }));
      const bytes = await store.get(key);
      return bytes ? { status: 200, body: bytes } : { status: 404 };
    },
  };
  return store;
}
