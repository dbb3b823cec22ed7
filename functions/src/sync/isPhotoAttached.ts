import type { Firestore } from 'firebase-admin/firestore';
import { getUserReference } from '../account/userDocument';

/** Returns whether a synced meal of `userId` that is not deleted refers to `photoKey`. */
export async function isPhotoAttached(firestore: Firestore, userId: string, photoKey: string): Promise<boolean> {
  const meals = getUserReference(firestore, userId).collection('meals');
  const { empty } = await meals.where('record.photoKey', '==', photoKey).select().limit(1).get();
  return !empty;
}
