import { useMemo, useState } from 'react';
import { useDiary } from '@/stores/hooks';

/** Returns the latest `createdAt` of any attack, in epoch milliseconds. Deleting that attack does not lower it. */
export function useNewestAttackTime(): number {
  const attacks = useDiary((state) => state.attacks);
  const timeMs = useMemo(() => Math.max(0, ...attacks.map(({ createdAt }) => Date.parse(createdAt))), [attacks]);
  const [maxTimeMs, setMaxTimeMs] = useState(timeMs);
  if (timeMs > maxTimeMs) setMaxTimeMs(timeMs);
  return maxTimeMs;
}
