import { FREE_HISTORY_DAY_COUNT, getSortTimestamp } from '@gallwise/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Text } from '@/components/kit';
import { useHistoryStartMs } from '@/hooks/usePlan';
import { useDiary } from '@/stores/hooks';

export function ImportSummary({ importedCount }: { importedCount: number }): ReactNode {
  const { t } = useTranslation();
  const historyStartMs = useHistoryStartMs();
  const hasHiddenEntries = useDiary(({ meals, attacks }) =>
    [meals.at(-1), attacks.at(-1)].some((oldest) => oldest && Date.parse(getSortTimestamp(oldest)) < historyStartMs),
  );
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('dataTransfer.import.doneTitle')}
      message={t('dataTransfer.import.done', { count: importedCount })}
    >
      {hasHiddenEntries && (
        <Text variant="small" color="muted" align="center">
          {t('dataTransfer.import.olderHidden', { dayCount: FREE_HISTORY_DAY_COUNT })}
        </Text>
      )}
    </EmptyState>
  );
}
