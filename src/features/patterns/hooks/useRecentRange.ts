import {
  createTimestamp,
  FREE_HISTORY_DAY_COUNT,
  getDayKey,
  getRecentRange,
  type DayRange,
  type StoredDiaryIndex,
} from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsPremium } from '@/hooks/usePlan';
import type { PaywallReason } from '@/navigation/routes';

/** `custom` starts from the free range. */
const DAY_COUNTS = { month: FREE_HISTORY_DAY_COUNT, quarter: 90, year: 365, all: null, custom: FREE_HISTORY_DAY_COUNT };
export type RangeName = keyof typeof DAY_COUNTS;

type RecentRange = { rangeName: RangeName; range: DayRange; selectRange: (name: RangeName) => void };

/** On the free plan, the range is always the last 30 days, and selecting another opens the Paywall. */
export function useRecentRange(index: StoredDiaryIndex, paywallReason: PaywallReason): RecentRange {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const today = getDayKey(createTimestamp(useCurrentTime()));
  const [selectedName, setSelectedName] = useState<RangeName>('month');
  const rangeName = isPremium ? selectedName : 'month';
  return {
    rangeName,
    range: useMemo(() => getRecentRange(index, today, DAY_COUNTS[rangeName]), [index, today, rangeName]),
    selectRange: (name) => {
      setSelectedName(name);
      if (!isPremium && name !== 'month') navigation.navigate('Paywall', { reason: paywallReason });
    },
  };
}
