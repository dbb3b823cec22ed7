import type { Trends } from '@gallwise/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SegmentedControl, Text } from '@/components/kit';
import { formatGrams } from '@/locales/formatters';
import { formatInterval, getTrendAxis } from '../trendAxis';
import { BarChart } from './BarChart';

const METRICS = ['attackCount', 'maxPain', 'dailyFatGrams'] as const;
const MAX_PAIN = 10;

export function TrendCard({ trends }: { trends: Trends }): ReactNode {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('attackCount');
  const formatValue = {
    attackCount: (count: number | null) => t('patterns.attackCount', { count: count ?? 0 }),
    maxPain: (pain: number | null) =>
      pain === null ? t('patterns.attackCount', { count: 0 }) : t('patterns.painLevel', { pain }),
    dailyFatGrams: (grams: number | null) => (grams === null ? t('patterns.notRecorded') : formatGrams(grams)),
  }[metric];
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {t(`patterns.trends.titles.${trends.unit}`)}
      </Text>
      <SegmentedControl
        accessibilityLabel={t('patterns.trends.metricLabel')}
        options={METRICS.map((value) => ({ value, label: t(`patterns.trends.metrics.${value}.name`) }))}
        value={metric}
        onChange={setMetric}
      />
      <BarChart
        {...getTrendAxis(trends)}
        bars={trends.intervals.map((interval) => ({
          label: formatInterval(interval, trends.unit),
          values: [interval[metric] ?? 0],
          valueText: formatValue(interval[metric]),
        }))}
        tones={[metric === 'dailyFatGrams' ? 'warning' : 'accent']}
        valueAxisLabel={t(`patterns.trends.metrics.${metric}.axis`)}
        minAxisValue={metric === 'maxPain' ? MAX_PAIN : undefined}
        testID="trend-chart"
      />
    </Card>
  );
}
