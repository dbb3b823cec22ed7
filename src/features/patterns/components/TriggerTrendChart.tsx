import type { TriggerTrend, Trends } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/kit';
import { useTheme } from '@/theme';
import { formatMealCounts } from '../formatters';
import { formatInterval, getTrendAxis } from '../trendAxis';
import { BarChart } from './BarChart';

const SERIES = [
  { tone: 'accent', labelKey: 'patterns.outcomes.painful' },
  { tone: 'neutral', labelKey: 'patterns.outcomes.safe' },
] as const;

export function TriggerTrendChart({ trends, triggerTrend }: { trends: Trends; triggerTrend: TriggerTrend }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <>
      <Column gap="xxs">
        {(['firstHalf', 'secondHalf'] as const).map((half) => (
          <Row key={half} accessible justify="space-between" gap="none" wrap>
            <Text variant="small" color="muted">
              {t(`patterns.triggerTrend.${half}`)}
            </Text>
            <Text variant="label">{formatMealCounts(triggerTrend[half])}</Text>
          </Row>
        ))}
      </Column>
      <Row aria-hidden wrap>
        {SERIES.map(({ tone, labelKey }) => (
          <Row key={tone} gap="xs">
            <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: tones[tone].solid }} />
            <Text variant="caption" color="muted">
              {t(labelKey)}
            </Text>
          </Row>
        ))}
      </Row>
      <BarChart
        {...getTrendAxis(trends)}
        bars={triggerTrend.intervals.map((counts, index) => ({
          label: formatInterval(trends.intervals[index]!, trends.unit),
          values: [counts.painfulMealCount, counts.mealCount - counts.painfulMealCount],
          valueText: formatMealCounts(counts),
        }))}
        tones={SERIES.map(({ tone }) => tone)}
        valueAxisLabel={t('patterns.triggerTrend.axis')}
        testID="trigger-trend-chart"
      />
    </>
  );
}
