import {
  countAttacksByDelay,
  countAttacksByOnset,
  findSafeMeals,
  summarizePeriod,
  summarizeTrends,
} from '@gallwise/core';
import type { DayRange, PeriodSummary, SafeMeal, StoredDiaryIndex, Task, Trends } from '@gallwise/core';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, SegmentedControl } from '@/components/kit';
import { useIsPremium } from '@/hooks/usePlan';
import { formatDayRange, formatTotals } from '../formatters';
import { usePatterns } from '../hooks/usePatterns';
import { useRecentRange } from '../hooks/useRecentRange';
import { useTaskResult } from '../hooks/useTaskResult';
import { DelayCard } from './DelayCard';
import { LockedPreview } from './LockedPreview';
import { OnsetCard } from './OnsetCard';
import { SafeMealsSection } from './SafeMealsSection';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';
import { TriggerTrendCard } from './TriggerTrendCard';

const RANGE_NAMES = ['month', 'quarter', 'year', 'all'] as const;

type Period = { summary: PeriodSummary; trends: Trends; safeMeals: SafeMeal[] };

function* analyzePeriod(index: StoredDiaryIndex, range: DayRange): Task<Period> {
  const summary = yield* summarizePeriod(index, range);
  return {
    summary,
    trends: yield* summarizeTrends(index, range),
    safeMeals: yield* findSafeMeals(index, summary.meals),
  };
}

/** The range switch and everything that depends on it. */
export function PeriodSections(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { index } = usePatterns();
  const { rangeName, range, selectRange } = useRecentRange(index, 'history');
  const { result: period } = useTaskResult(useCallback(() => analyzePeriod(index, range), [index, range]));
  if (!period) return null;
  const { summary, trends, safeMeals } = period;
  return (
    <>
      <Section title={t('patterns.period.title')} hint={formatDayRange(summary.range)} testID="period-section">
        <SegmentedControl
          accessibilityLabel={t('patterns.period.rangeLabel')}
          options={RANGE_NAMES.map((value) => ({ value, label: t(`patterns.ranges.${value}`) }))}
          value={rangeName}
          onChange={selectRange}
        />
        <TotalsCard totals={formatTotals(summary)} />
        <DelayCard delayMinutes={summary.delayMinutes} attackCountsByHour={countAttacksByDelay(summary.attacks)} />
        {isPremium && (
          <>
            <TrendCard trends={trends} />
            {summary.attacks.length > 0 && <OnsetCard attackCounts={countAttacksByOnset(summary.attacks)} />}
            <TriggerTrendCard trends={trends} />
          </>
        )}
      </Section>
      <SafeMealsSection safeMeals={safeMeals} />
      {!isPremium && (
        <LockedPreview
          title={t('patterns.lockedTools.title')}
          message={t('patterns.lockedTools.message')}
          testID="locked-tools"
        />
      )}
    </>
  );
}
