import { quotaKindSchema, type Usage } from '@gallwise/core';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { getUserReference } from '../account/userDocument';
import type { Dependencies } from '../dependencies';
import { advanceCounter, getQuotaUsage, type Counter } from './counter';

export function getUsageReference(firestore: Firestore, userId: string, documentId: string): DocumentReference {
  return getUserReference(firestore, userId).collection('usage').doc(documentId);
}

export function listCounterReferences(firestore: Firestore, userId: string): DocumentReference[] {
  return quotaKindSchema.options.map((kind) => getUsageReference(firestore, userId, kind));
}

/** `snapshots` are those of `listCounterReferences`. */
export function parseUsage(snapshots: DocumentSnapshot[], timeZone: string, currentTimeMs: number): Usage {
  const entries = quotaKindSchema.options.map((kind, index) => {
    const stored = snapshots[index]?.data() as Counter | undefined;
    return [kind, getQuotaUsage(advanceCounter(stored, kind, timeZone, currentTimeMs))];
  });
  return Object.fromEntries(entries) as Usage;
}

/** Returns the current counts and writes nothing. `timeZone` applies only to a period that has not been used yet. */
export async function readUsage(
  { firestore, getCurrentTimeMs }: Pick<Dependencies, 'firestore' | 'getCurrentTimeMs'>,
  userId: string,
  timeZone: string,
): Promise<Usage> {
  return parseUsage(await firestore.getAll(...listCounterReferences(firestore, userId)), timeZone, getCurrentTimeMs());
}
