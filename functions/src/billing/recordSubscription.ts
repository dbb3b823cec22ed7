import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getUserReference, isDeletionStarted, runUserTransaction } from '../account/userDocument';
import type { Dependencies } from '../dependencies';
import {
  createClaim,
  createEntitlement,
  getClaimReference,
  grantsPremium,
  queryUserClaims,
  type Claim,
} from './claims';
import { getEntitlementReference } from './entitlement';
import type { Subscription } from './PurchaseVerifier';

async function findPurchaserId(
  firestore: Firestore,
  transaction: Transaction,
  accountToken: string | null,
): Promise<string | undefined> {
  if (accountToken === null) return undefined;
  const users = firestore.collection('users').where('purchaseAccountToken', '==', accountToken).limit(1);
  return (await transaction.get(users)).docs[0]?.id;
}

/**
 * Stores `subscription` as the claim of exactly one account and rewrites each entitlement that this affects. The owner
 * is the account that made the latest purchase, else the one that already holds the claim, else `claimantId`.
 */
export function recordSubscription(
  dependencies: Dependencies,
  claimantId: string,
  subscription: Subscription,
): Promise<Claim> {
  const { firestore, getCurrentTimeMs } = dependencies;
  const { store, reference, replacedReference, accountToken } = subscription;
  const claimReference = getClaimReference(firestore, store, reference);
  const replacedReferences =
    replacedReference && grantsPremium(subscription) ? [getClaimReference(firestore, store, replacedReference)] : [];
  const references = [claimReference, ...replacedReferences];

  return runUserTransaction(dependencies, claimantId, references, async (transaction, snapshots) => {
    const currentTimeMs = getCurrentTimeMs();
    const holderIds = snapshots.filter(({ exists }) => exists).map((snapshot) => (snapshot.data() as Claim).userId);
    const ownerId = (await findPurchaserId(firestore, transaction, accountToken)) ?? holderIds[0] ?? claimantId;
    const claim = createClaim(subscription, ownerId, currentTimeMs);

    const claimsByUserId = new Map<string, Claim[]>();
    for (const userId of new Set([ownerId, ...holderIds])) {
      if (userId !== claimantId && isDeletionStarted(await transaction.get(getUserReference(firestore, userId))))
        continue;
      const { docs } = await transaction.get(queryUserClaims(firestore, userId));
      const otherClaims = docs
        .filter((snapshot) => !references.some(({ id }) => id === snapshot.id))
        .map((snapshot) => snapshot.data() as Claim);
      claimsByUserId.set(userId, userId === ownerId ? [claim, ...otherClaims] : otherClaims);
    }

    transaction.set(claimReference, claim);
    for (const replaced of replacedReferences) transaction.delete(replaced);
    for (const [userId, claims] of claimsByUserId) {
      transaction.set(getEntitlementReference(firestore, userId), createEntitlement(claims, currentTimeMs));
    }
    return claim;
  });
}
