import { FREE_RANKING_ROW_COUNT } from '@gallwise/core';
import { useMemo } from 'react';
import { useIsPremium } from '@/hooks/usePlan';
import type { Patterns } from '@/stores/analysisStore';
import { useAnalysis } from '@/stores/hooks';

export type VisiblePatterns = Patterns & { lockedRowCount: number };

/** Returns the part of the analysis that the user's plan may show. Call it inside `PatternsGate`. */
export function usePatterns(): VisiblePatterns {
  const patterns = useAnalysis((state) => state.patterns);
  const isPremium = useIsPremium();
  return useMemo(() => {
    if (!patterns) throw new Error('usePatterns requires a completed analysis.');
    if (isPremium) return { ...patterns, lockedRowCount: 0 };
    const rows = patterns.rows.slice(0, FREE_RANKING_ROW_COUNT);
    return { ...patterns, rows, lockedRowCount: patterns.rows.length - rows.length, fatTolerance: null };
  }, [patterns, isPremium]);
}
