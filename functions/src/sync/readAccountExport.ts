import { entitlementSchema, type AccountExport } from '@gallwise/core';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';

const countSchema = z.int().default(0);
const usageCounterSchema = z.object({
  period: z.string(),
  photoScans: countSchema,
  barcodeScans: countSchema,
  modifications: countSchema,
});

export async function readAccountExport(
  { firestore, getCurrentTimeMs }: Dependencies,
  userId: string,
): Promise<AccountExport> {
  const user = firestore.collection('users').doc(userId);
  const [usage, entitlement] = await Promise.all([
    user.collection('usage').get(),
    user.collection('entitlements').doc('current').get(),
  ]);
  return {
    usageCounters: usage.docs.flatMap((snapshot) => usageCounterSchema.safeParse(snapshot.data()).data ?? []),
    entitlement: entitlementSchema.parse(
      entitlement.data() ?? { premium: false, checkedAt: new Date(getCurrentTimeMs()).toISOString() },
    ),
  };
}
