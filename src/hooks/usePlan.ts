import { FREE_HISTORY_DAY_COUNT, FREE_QUOTA_LIMITS, isPremiumActive, type QuotaKind } from '@gallwise/core';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useAccount } from '@/stores/hooks';
import { useCurrentTime } from './useCurrentTime';

export function useIsPremium(): boolean {
  return isPremiumActive(
    useAccount((state) => state.entitlement),
    useCurrentTime(),
  );
}

/** Returns the earliest instant, in epoch milliseconds, that history views may show on the user's plan. */
export function useHistoryStartMs(): number {
  const freeStartMs = startOfDay(subDays(useCurrentTime(), FREE_HISTORY_DAY_COUNT - 1)).getTime();
  return useIsPremium() ? -Infinity : freeStartMs;
}

export type Quota = {
  usedCount: number;
  /** Null on Premium. */
  limit: number | null;
  isExhausted: boolean;
  /** Null until the server has reported the current period. */
  resetsAt: string | null;
};

export function useQuota(kind: QuotaKind): Quota {
  const currentTimeMs = useCurrentTime();
  const limit = useIsPremium() ? null : FREE_QUOTA_LIMITS[kind];
  const mirroredUsage = useAccount((state) => state.usage?.[kind]);
  const usage = mirroredUsage && Date.parse(mirroredUsage.resetsAt) > currentTimeMs ? mirroredUsage : undefined;
  // Scans made on Premium can exceed the free limit in the period in which Premium ends.
  const usedCount = Math.min(usage?.usedCount ?? 0, limit ?? Infinity);
  return { usedCount, limit, isExhausted: limit !== null && usedCount >= limit, resetsAt: usage?.resetsAt ?? null };
}
