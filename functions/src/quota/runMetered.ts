import { createHash, randomUUID } from 'node:crypto';
import { isPremiumActive, type QuotaKind, type Usage } from '@gallwise/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { runUserTransaction } from '../account/userDocument';
import { getEntitlementReference, parseEntitlement } from '../billing/entitlement';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../http/handler';
import { logFailure } from '../http/logFailure';
import { rejectOnAbort } from '../http/rejectOnAbort';
import {
  addReservation,
  advanceCounter,
  getQuotaUsage,
  releaseReservation,
  settleReservation,
  type Counter,
} from './counter';
import { getUsageReference, listCounterReferences, parseUsage } from './usage';

export type MeteredOperation<Result> = {
  kind: QuotaKind;
  requestId: string;
  timeZone: string;
  /** Everything that determines the result, as bytes or a JSON value. A repeated id is free only with equal input. */
  input: unknown;
  run: () => Promise<Result>;
  /** Whether `result` counts. By default every result does; a rejection never does. */
  isChargeable?: (result: Result) => boolean;
};

function createChargeKey(requestId: string, input: unknown): string {
  const content = input instanceof Uint8Array ? input : JSON.stringify([input]);
  return createHash('sha256').update(requestId).update(content).digest('base64url');
}

/**
 * Reserves one unit of the caller's quota, runs the operation, then settles or releases the reservation.
 * Rejects with `quotaExceeded` or `rateLimited` before `run` starts.
 */
export async function runMetered<Result>(
  dependencies: Pick<Dependencies, 'auth' | 'firestore' | 'getCurrentTimeMs'>,
  { userId, signal }: Caller,
  { kind, requestId, timeZone, input, run, isChargeable = () => true }: MeteredOperation<Result>,
): Promise<{ result: Result; usage: Usage }> {
  const { firestore, getCurrentTimeMs } = dependencies;
  const counterReference = getUsageReference(firestore, userId, kind);
  const attempt = { attemptId: randomUUID(), chargeKey: createChargeKey(requestId, input) };
  const parseCounter = (snapshot: DocumentSnapshot | undefined): Counter =>
    advanceCounter(snapshot?.data() as Counter | undefined, kind, timeZone, getCurrentTimeMs());

  const reservedPeriodKey = await runUserTransaction(
    dependencies,
    userId,
    [counterReference, getEntitlementReference(firestore, userId)],
    (transaction, [counterSnapshot, entitlementSnapshot]) => {
      signal.throwIfAborted();
      const currentTimeMs = getCurrentTimeMs();
      const isPremium = isPremiumActive(parseEntitlement(entitlementSnapshot, currentTimeMs), currentTimeMs);
      const counter = addReservation(parseCounter(counterSnapshot), attempt, { kind, isPremium, currentTimeMs });
      transaction.set(counterReference, counter);
      return counter.period.key;
    },
  );

  const endReservation = (isCharged: boolean): Promise<Usage> =>
    runUserTransaction(dependencies, userId, listCounterReferences(firestore, userId), (transaction, snapshots) => {
      if (isCharged) signal.throwIfAborted();
      const reserved = parseCounter(snapshots.find(({ id }) => id === kind));
      const counter = isCharged
        ? settleReservation(reserved, attempt, reservedPeriodKey)
        : releaseReservation(reserved, attempt);
      transaction.set(counterReference, counter);
      return { ...parseUsage(snapshots, timeZone, getCurrentTimeMs()), [kind]: getQuotaUsage(counter) };
    });

  try {
    const result = await rejectOnAbort(run(), signal);
    return { result, usage: await endReservation(isChargeable(result)) };
  } catch (error) {
    // A reservation that cannot be released expires.
    await endReservation(false).catch((releaseError: unknown) => logFailure('releaseReservation', releaseError));
    throw error;
  }
}
