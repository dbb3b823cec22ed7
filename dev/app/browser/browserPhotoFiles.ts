import type { PhotoFileStore } from '@/services/media/PhotoFileStore';

function getCacheName(userId: string): string {
  return `photos/${userId}`;
}

async function findPhoto(photoKey: string): Promise<Blob | undefined> {
  return (await caches.match(`/${photoKey}`))?.blob();
}

function openCache(photoKey: string): Promise<Cache> {
  return caches.open(getCacheName(photoKey.slice(0, photoKey.indexOf('/'))));
}

/** Keeps photos in the browser's Cache Storage, one cache per user. */
export const browserPhotoFiles: PhotoFileStore = {
  savePhoto: async (photoKey, sourceUri) => (await openCache(photoKey)).put(`/${photoKey}`, await fetch(sourceUri)),
  getPhotoUri: async (photoKey) => {
    const photo = await findPhoto(photoKey);
    return photo ? URL.createObjectURL(photo) : null;
  },
  readPhoto: async (photoKey) => {
    const photo = await findPhoto(photoKey);
    return photo ? new Uint8Array(await photo.arrayBuffer()) : null;
  },
  listPhotoKeys: async (userId) => {
    if (!(await caches.has(getCacheName(userId)))) return [];
    const requests = await (await caches.open(getCacheName(userId))).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  deleteTemporaryImage: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
  deletePhoto: async (photoKey) => {
    await (await openCache(photoKey)).delete(`/${photoKey}`);
  },
  deleteUserPhotos: async (userId) => {
    await caches.delete(getCacheName(userId));
  },
};
