import { photoKeySchema } from '@gallwise/core';
import { millisecondsInDay } from 'date-fns/constants';
import type { Dependencies } from '../dependencies';
import { forEachConcurrently } from '../forEachConcurrently';
import { isPhotoAttached } from '../sync/isPhotoAttached';
import { getPhotoOwnerId } from './photoKeys';

export const UNATTACHED_PHOTO_LIFETIME_MS = millisecondsInDay;

/** Resolves with false if a meal refers to the photo, which is then kept. */
export async function removePhotoUnlessAttached(
  { firestore, mediaStore }: Dependencies,
  key: string,
): Promise<boolean> {
  if (await isPhotoAttached(firestore, getPhotoOwnerId(key), key)) return false;
  await mediaStore.delete(key);
  return true;
}

/**
 * Removes the photos, from 24 hours to `maxAgeMs` old, that no meal refers to. It starts from the bucket's listing, so
 * it also finds an upload that finished after its account was deleted.
 */
export function removeUnattachedPhotos(dependencies: Dependencies, maxAgeMs: number): Promise<void> {
  const currentTimeMs = dependencies.getCurrentTimeMs();

  async function* listDueKeys(): AsyncIterable<string> {
    for await (const objects of dependencies.mediaStore.listPages('')) {
      for (const { key, modifiedAtMs } of objects) {
        const ageMs = currentTimeMs - modifiedAtMs;
        if (ageMs >= UNATTACHED_PHOTO_LIFETIME_MS && ageMs < maxAgeMs && photoKeySchema.safeParse(key).success)
          yield key;
      }
    }
  }

  return forEachConcurrently(listDueKeys(), (key) => removePhotoUnlessAttached(dependencies, key));
}
