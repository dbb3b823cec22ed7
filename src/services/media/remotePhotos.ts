import { REQUEST_TIMEOUT_MS } from '@gallwise/core';
import { ApiError, getApiFailureCode, type ApiClient } from '../api/ApiClient';
import { runWithDeadline } from '../api/runWithDeadline';

/** Well inside the lifetime of a signed URL. */
const URL_CACHE_DURATION_MS = 5 * 60_000;

/** The user's photos in the media store. Each function rejects with `ApiError` only. */
export type RemotePhotos = {
  uploadPhoto: (photoKey: string, jpeg: Uint8Array<ArrayBuffer>, signal?: AbortSignal) => Promise<void>;
  getPhotoUrl: (photoKey: string) => Promise<string>;
  hasPhoto: (photoKey: string) => Promise<boolean>;
  deletePhoto: (photoKey: string) => Promise<void>;
};

async function putObject(url: string, request: RequestInit, signal: AbortSignal): Promise<void> {
  const { ok, status } = await runWithDeadline({ signal, timeoutMs: REQUEST_TIMEOUT_MS }, (requestSignal) =>
    fetch(url, { ...request, method: 'PUT', signal: requestSignal }).catch(() => {
      throw new ApiError('offline', 'The upload did not reach the media store.');
    }),
  );
  if (!ok) throw new ApiError('internal', `The media store answered the upload with ${status}.`);
}

export function createRemotePhotos(api: ApiClient, sessionSignal: AbortSignal): RemotePhotos {
  const cachedUrls = new Map<string, { url: Promise<string>; requestedAtMs: number }>();

  function getPhotoUrl(photoKey: string): Promise<string> {
    const cached = cachedUrls.get(photoKey);
    if (cached && Math.abs(Date.now() - cached.requestedAtMs) < URL_CACHE_DURATION_MS) return cached.url;
    const url = api.call('getPhotoUrl', { photoKey }, { signal: sessionSignal }).then((reply) => reply.url);
    cachedUrls.set(photoKey, { url, requestedAtMs: Date.now() });
    url.catch(() => cachedUrls.delete(photoKey));
    return url;
  }

  return {
    getPhotoUrl,
    uploadPhoto: async (photoKey, jpeg, signal = sessionSignal) => {
      const photoId = photoKey.slice(photoKey.indexOf('/') + 1, -'.jpg'.length);
      const { uploadUrl, headers } = await api.call(
        'issueUploadTarget',
        { photoId, byteCount: jpeg.length },
        { signal },
      );
      await putObject(uploadUrl, { headers, body: jpeg }, signal);
    },
    hasPhoto: async (photoKey) => {
      cachedUrls.delete(photoKey);
      try {
        await getPhotoUrl(photoKey);
        return true;
      } catch (error) {
        if (getApiFailureCode(error) !== 'notFound') throw error;
        return false;
      }
    },
    deletePhoto: async (photoKey) => {
      cachedUrls.delete(photoKey);
      await api.call('deletePhoto', { photoKey }, { signal: sessionSignal });
    },
  };
}
