import { runUserTransaction } from '../account/userDocument';
import type { Dependencies } from '../dependencies';
import { countRequest, REQUEST_LIMITS, type RequestWindow } from './abuseLimits';
import { getUsageReference } from './usage';

/** Counts one request of `userId` to the function `name`. Rejects with `rateLimited` past its daily limit. */
export function enforceRequestLimit(
  dependencies: Pick<Dependencies, 'auth' | 'firestore' | 'getCurrentTimeMs'>,
  userId: string,
  name: keyof typeof REQUEST_LIMITS,
): Promise<void> {
  const reference = getUsageReference(dependencies.firestore, userId, name);
  return runUserTransaction(dependencies, userId, [reference], (transaction, [snapshot]) => {
    const window = snapshot?.data() as RequestWindow | undefined;
    transaction.set(reference, countRequest(window, REQUEST_LIMITS[name], dependencies.getCurrentTimeMs()));
  });
}
