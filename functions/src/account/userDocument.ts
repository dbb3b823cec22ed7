import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { isUserNotFoundError } from '../http/authenticate';
import { HttpError } from '../http/HttpError';

/** A burst of one user's requests can exhaust the default of 5. */
const MAX_ATTEMPT_COUNT = 10;

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export function isDeletionStarted(userSnapshot: DocumentSnapshot | undefined): boolean {
  return userSnapshot?.get('deletionStartedAt') !== undefined;
}

/**
 * Runs `update` on the snapshots of `references`, in a transaction that cannot commit once the account's deletion has
 * started. Every write of a user's data goes through here.
 *
 * Deletion marks the user document first and removes it last, after the sign-in. So a missing document means a new
 * account or a deleted one, and only then is Firebase Authentication asked which.
 */
export function runUserTransaction<Result>(
  { auth, firestore }: Pick<Dependencies, 'auth' | 'firestore'>,
  userId: string,
  references: DocumentReference[],
  update: (transaction: Transaction, snapshots: DocumentSnapshot[]) => Result | Promise<Result>,
): Promise<Result> {
  const user = getUserReference(firestore, userId);
  return firestore.runTransaction(
    async (transaction) => {
      const [userSnapshot, ...snapshots] = await transaction.getAll(user, ...references);
      if (isDeletionStarted(userSnapshot)) {
        throw new HttpError('accountDeleted', 'The account is being deleted.');
      }
      if (userSnapshot?.exists) return update(transaction, snapshots);

      await auth.getUser(userId).catch((error: unknown) => {
        throw isUserNotFoundError(error) ? new HttpError('accountDeleted', 'The account has been deleted.') : error;
      });
      const result = await update(transaction, snapshots);
      transaction.set(user, {}, { merge: true });
      return result;
    },
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
}
