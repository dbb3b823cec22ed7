import { entitlementSchema, type Entitlement } from '@gallwise/core';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { getUserReference } from '../account/userDocument';
import type { Dependencies } from '../dependencies';

export function getEntitlementReference(firestore: Firestore, userId: string): DocumentReference {
  return getUserReference(firestore, userId).collection('entitlements').doc('current');
}

export function parseEntitlement(snapshot: DocumentSnapshot | undefined, currentTimeMs: number): Entitlement {
  return snapshot?.exists
    ? entitlementSchema.parse(snapshot.data())
    : { premium: false, checkedAt: new Date(currentTimeMs).toISOString() };
}

/** Returns the stored entitlement without asking a store. */
export async function readEntitlement(
  { firestore, getCurrentTimeMs }: Pick<Dependencies, 'firestore' | 'getCurrentTimeMs'>,
  userId: string,
): Promise<Entitlement> {
  // Taken before the read, so that a purchase which commits meanwhile has the later `checkedAt`.
  const currentTimeMs = getCurrentTimeMs();
  return parseEntitlement(await getEntitlementReference(firestore, userId).get(), currentTimeMs);
}
