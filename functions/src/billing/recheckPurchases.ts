import type { Entitlement } from '@gallwise/core';
import type { Query } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { forEachConcurrently } from '../forEachConcurrently';
import { logFailure } from '../http/logFailure';
import { rejectOnAbort } from '../http/rejectOnAbort';
import { queryDueClaims, queryUserClaims, type Claim } from './claims';
import { readEntitlement } from './entitlement';
import { queryStore } from './queryStore';
import { recordSubscription } from './recordSubscription';

/** How long a status request waits for a store before it answers with the stored entitlement. */
const STATUS_RECHECK_TIMEOUT_MS = 5000;

async function readClaims(query: Query): Promise<Claim[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data() as Claim);
}

function recheckClaims(dependencies: Dependencies, claims: Claim[]): Promise<void> {
  return forEachConcurrently(claims, async (claim) => {
    const subscription = await queryStore(dependencies, claim.store, (verifier) =>
      verifier.recheckSubscription(claim.reference),
    );
    await recordSubscription(dependencies, claim.userId, subscription ?? { ...claim, status: 'expired' });
  });
}

export async function recheckUserPurchases(dependencies: Dependencies, userId: string): Promise<void> {
  await recheckClaims(dependencies, await readClaims(queryUserClaims(dependencies.firestore, userId)));
}

/** Finds renewals and refunds of all accounts, so that neither depends on a request from the app. */
export async function recheckDuePurchases(dependencies: Dependencies): Promise<void> {
  const { firestore, getCurrentTimeMs } = dependencies;
  await recheckClaims(dependencies, await readClaims(queryDueClaims(firestore, getCurrentTimeMs())));
}

/** Returns the entitlement after any check that is due. If a store fails, the stored one holds until it expires. */
export async function getCurrentEntitlement(dependencies: Dependencies, userId: string): Promise<Entitlement> {
  const { firestore, getCurrentTimeMs } = dependencies;
  const stored = await readEntitlement(dependencies, userId);
  if (!stored.subscription) return stored;
  const claims = await readClaims(queryUserClaims(firestore, userId));
  const dueClaims = claims.filter(({ nextCheckAtMs }) => nextCheckAtMs !== null && nextCheckAtMs <= getCurrentTimeMs());
  if (dueClaims.length === 0) return stored;
  await rejectOnAbort(recheckClaims(dependencies, dueClaims), AbortSignal.timeout(STATUS_RECHECK_TIMEOUT_MS)).catch(
    (error: unknown) => logFailure('recheckClaims', error),
  );
  return readEntitlement(dependencies, userId);
}
