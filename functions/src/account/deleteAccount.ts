import { deleteClaims } from '../billing/claims';
import type { Dependencies } from '../dependencies';
import { forEachConcurrently } from '../forEachConcurrently';
import { isUserNotFoundError } from '../http/authenticate';
import { getPhotoKeyPrefix } from '../photos/photoKeys';
import { getUserReference } from './userDocument';

export async function deleteUserPhotos({ mediaStore }: Dependencies, userId: string): Promise<void> {
  for await (const objects of mediaStore.listPages(getPhotoKeyPrefix(userId))) {
    await forEachConcurrently(objects, ({ key }) => mediaStore.delete(key));
  }
}

async function deleteDocuments({ firestore }: Dependencies, userId: string): Promise<void> {
  await deleteClaims(firestore, userId);
  const collections = await getUserReference(firestore, userId).listCollections();
  // The default writer starts at 500 deletions a second, which is too slow for a ten-year diary.
  const writer = firestore.bulkWriter({ throttling: false });
  await forEachConcurrently(collections, (collection) => firestore.recursiveDelete(collection, writer)).finally(() =>
    writer.close(),
  );
}

/** Removes everything of `userId`. Each step can be repeated. `runUserTransaction` relies on their order. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { auth, firestore, getCurrentTimeMs } = dependencies;
  const user = getUserReference(firestore, userId);
  await user.set({ deletionStartedAt: new Date(getCurrentTimeMs()).toISOString() });
  await forEachConcurrently([deleteUserPhotos, deleteDocuments], (deletePart) => deletePart(dependencies, userId));
  await auth.deleteUser(userId).catch((error: unknown) => {
    if (!isUserNotFoundError(error)) throw error;
  });
  await user.delete();
}

/** Finishes the deletions that failed part-way and that their users did not repeat. */
export async function resumeAccountDeletions(dependencies: Dependencies): Promise<void> {
  const { docs } = await dependencies.firestore.collection('users').orderBy('deletionStartedAt').get();
  await forEachConcurrently(docs, ({ id }) => deleteAccount(dependencies, id));
}
