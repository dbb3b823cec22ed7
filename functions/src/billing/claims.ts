import { createHash } from 'node:crypto';
import type { Entitlement, StoreName, SubscriptionStatus } from '@gallwise/core';
import { millisecondsInHour } from 'date-fns/constants';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import type { Subscription } from './PurchaseVerifier';

/** Bounds how long a refunded purchase keeps Premium. */
const RECHECK_INTERVAL_MS = 12 * millisecondsInHour;
/** Delay between checks while a renewal is overdue. */
const RENEWAL_RECHECK_DELAY_MS = 60_000;

const STATUS_RANKS: Record<SubscriptionStatus, number> = {
  active: 2,
  gracePeriod: 2,
  pending: 1,
  onHold: 1,
  expired: 0,
  refunded: 0,
};

/** The document `purchases/{id}`, which ties one subscription to one account. */
export type Claim = Subscription & {
  userId: string;
  /** Null once the subscription has ended. */
  nextCheckAtMs: number | null;
};

export function grantsPremium({ status }: Subscription): boolean {
  return status === 'active' || status === 'gracePeriod';
}

export function createClaim(subscription: Subscription, userId: string, currentTimeMs: number): Claim {
  const { status, expiresAtMs } = subscription;
  const claim = { ...subscription, userId, nextCheckAtMs: currentTimeMs + RECHECK_INTERVAL_MS };
  if (status === 'expired' || status === 'refunded') return { ...claim, nextCheckAtMs: null };
  if (!grantsPremium(subscription)) return claim;
  return expiresAtMs > currentTimeMs
    ? { ...claim, nextCheckAtMs: Math.min(claim.nextCheckAtMs, expiresAtMs) }
    : { ...claim, status: 'expired', nextCheckAtMs: currentTimeMs + RENEWAL_RECHECK_DELAY_MS };
}

/** Derives an account's entitlement from the best of its claims. */
export function createEntitlement(claims: Claim[], currentTimeMs: number): Entitlement {
  const checkedAt = new Date(currentTimeMs).toISOString();
  const [best] = [...claims].sort(
    (first, second) =>
      STATUS_RANKS[second.status] - STATUS_RANKS[first.status] || second.expiresAtMs - first.expiresAtMs,
  );
  if (!best) return { premium: false, checkedAt };
  const { store, planId, status, willRenew, expiresAtMs } = best;
  return {
    premium: grantsPremium(best),
    ...(expiresAtMs > 0 && { expiresAt: new Date(expiresAtMs).toISOString() }),
    checkedAt,
    subscription: { store, planId, status, willRenew },
  };
}

export function getClaimReference(firestore: Firestore, store: StoreName, reference: string): DocumentReference {
  return firestore.collection('purchases').doc(createHash('sha256').update(`${store}:${reference}`).digest('hex'));
}

export function queryUserClaims(firestore: Firestore, userId: string): Query {
  return firestore.collection('purchases').where('userId', '==', userId);
}

export function queryDueClaims(firestore: Firestore, currentTimeMs: number): Query {
  return firestore.collection('purchases').where('nextCheckAtMs', '<=', currentTimeMs);
}

/** Uses a transaction, so that a claim which moves to another account meanwhile is kept. */
export function deleteClaims(firestore: Firestore, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryUserClaims(firestore, userId));
    for (const { ref } of docs) transaction.delete(ref);
  });
}
