import { ONSET_BIN_HOURS } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/kit';
import { formatTime } from '@/locales/formatters';
import { BarChart } from './BarChart';

function formatHour(hour: number): string {
  return formatTime(new Date(Date.UTC(2000, 0, 1, hour)).toISOString());
}

export function OnsetCard({ attackCounts }: { attackCounts: number[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {t('patterns.onset.title')}
      </Text>
      <BarChart
        bars={attackCounts.map((count, bin) => ({
          label: t('patterns.span', {
            from: formatHour(bin * ONSET_BIN_HOURS),
            to: formatHour((bin + 1) * ONSET_BIN_HOURS),
          }),
          values: [count],
          valueText: t('patterns.attackCount', { count }),
        }))}
        tones={['accent']}
        valueAxisLabel={t('patterns.totals.attacks')}
        categoryAxisLabel={t('patterns.onset.axis')}
        categoryTicks={[t('patterns.onset.midnight'), t('patterns.onset.noon'), t('patterns.onset.midnight')]}
        testID="onset-chart"
      />
    </Card>
  );
}
