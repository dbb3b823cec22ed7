import { FREE_QUOTA_LIMITS, type QuotaKind } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Text } from '@/components/kit';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useQuota } from '@/hooks/usePlan';
import { formatQuotaReset } from '../formatQuotaReset';

export function QuotaMeter({ kind }: { kind: QuotaKind }): ReactNode {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  const { usedCount, isExhausted, resetsAt } = useQuota(kind);
  const limit = FREE_QUOTA_LIMITS[kind];
  const name = t(`premium.comparison.${kind}.name`);
  return (
    <Column gap="xs" testID={`quota-${kind}`}>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small">{t('premium.subscription.used', { usedCount, limit })}</Text>
      </Row>
      <ProgressBar accessibilityLabel={name} fraction={usedCount / limit} tone={isExhausted ? 'warning' : 'primary'} />
      {resetsAt && (
        <Text variant="small" color="muted">
          {t('premium.subscription.resets', { reset: formatQuotaReset(resetsAt, currentTimeMs) })}
        </Text>
      )}
    </Column>
  );
}
