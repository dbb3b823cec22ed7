import type { Distribution } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Text } from '@/components/kit';
import { formatDuration } from '@/locales/formatters';
import { formatDelayBasis } from '../formatters';
import { BarChart } from './BarChart';

const MIN_CHART_ATTACK_COUNT = 3;

type DelayCardProps = { delayMinutes: Distribution | null; attackCountsByHour: number[] };

export function DelayCard({ delayMinutes, attackCountsByHour }: DelayCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="median-delay">
      <Column gap="xxs">
        <Text variant="bodyStrong" role="heading">
          {t('patterns.delay.title')}
        </Text>
        {delayMinutes && <Text variant="title">{formatDuration(delayMinutes.median)}</Text>}
        <Text variant="small" color="muted">
          {delayMinutes ? formatDelayBasis(delayMinutes) : t('patterns.delay.missing')}
        </Text>
      </Column>
      {delayMinutes && delayMinutes.count >= MIN_CHART_ATTACK_COUNT && (
        <BarChart
          bars={attackCountsByHour.map((count, hour) => ({
            label: t('patterns.span', { from: hour, to: formatDuration((hour + 1) * 60) }),
            values: [count],
            valueText: t('patterns.attackCount', { count }),
          }))}
          tones={['accent']}
          valueAxisLabel={t('patterns.totals.attacks')}
          categoryAxisLabel={t('patterns.delay.axis')}
          categoryTicks={[0, 1, 2, 3, 4].map((quarter) => String((quarter * attackCountsByHour.length) / 4))}
          testID="delay-chart"
        />
      )}
    </Card>
  );
}
