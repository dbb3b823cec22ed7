import type { Entitlement, QuotaKind } from '../schemas';

/** Free results per period: a calendar day for photo scans, a calendar month for the others. */
export const FREE_QUOTA_LIMITS: Record<QuotaKind, number> = { photoScans: 3, barcodeScans: 30, modifications: 3 };
export const FREE_HISTORY_DAY_COUNT = 30;
export const FREE_RANKING_ROW_COUNT = 3;

/** Returns whether the last known `entitlement` grants Premium at `currentTimeMs`. */
export function isPremiumActive(entitlement: Entitlement | null, currentTimeMs: number): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === undefined || currentTimeMs < Date.parse(entitlement.expiresAt);
}
