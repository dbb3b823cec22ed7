import { quotaKindSchema, type AccountExport } from '@gallwise/core';
import { readEntitlement } from '../billing/entitlement';
import type { Dependencies } from '../dependencies';
import type { Counter } from '../quota/counter';
import { listCounterReferences } from '../quota/usage';

/** Returns the entitlement and the stored counts. The server keeps only the last used period of each quota. */
export async function readAccountExport(dependencies: Dependencies, userId: string): Promise<AccountExport> {
  const { firestore } = dependencies;
  const [snapshots, entitlement] = await Promise.all([
    firestore.getAll(...listCounterReferences(firestore, userId)),
    readEntitlement(dependencies, userId),
  ]);
  const countersByPeriod = new Map<string, AccountExport['usageCounters'][number]>();
  for (const snapshot of snapshots.filter(({ exists }) => exists)) {
    const { period, usedCount } = snapshot.data() as Counter;
    const counter = countersByPeriod.get(period.key) ?? {
      period: period.key,
      photoScans: 0,
      barcodeScans: 0,
      modifications: 0,
    };
    countersByPeriod.set(period.key, { ...counter, [quotaKindSchema.parse(snapshot.id)]: usedCount });
  }
  return { usageCounters: [...countersByPeriod.values()], entitlement };
}
